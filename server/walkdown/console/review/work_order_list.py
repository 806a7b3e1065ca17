"""The work order list and its export."""

from uuid import UUID

from flask import Blueprint, Response, render_template, request

from walkdown.console.access import get_tenant
from walkdown.console.fields.assignees import Assignee, build_assignee_choices, parse_assignee
from walkdown.console.last_list import remember_list_url
from walkdown.console.request_arguments import get_page_number, get_record_argument, get_search_text
from walkdown.console.review.csv_response import build_csv_response
from walkdown.console.review.period_filter import get_period_choice
from walkdown.domain.enums import Priority
from walkdown.models import Account
from walkdown.services.review import exports, work_order_lists
from walkdown.services.review.work_order_lists import WorkOrderFilter, WorkOrderView

blueprint = Blueprint("work_orders", __name__, url_prefix="/work-orders")


@blueprint.get("")
def list_work_orders() -> str:
    remember_list_url()
    work_order_filter = _get_filter()
    empty_filter = WorkOrderFilter(work_order_filter.today, work_order_filter.view)
    assignee_choices = build_assignee_choices(_get_assignee() or Assignee())
    counts = work_order_lists.count_work_orders_by_view(work_order_filter)
    return render_template(
        "console/work_orders/list.html",
        page=work_order_lists.list_work_orders(
            work_order_filter, get_page_number(), counts[work_order_filter.view]
        ),
        counts=counts,
        view=work_order_filter.view,
        is_filtered=work_order_filter != empty_filter,
        account=get_record_argument(Account, "account"),
        assignee_options=[(choice.value, choice.label) for choice in assignee_choices],
        period_choice=get_period_choice(),
    )


@blueprint.get("/work-orders.csv")
def export_work_orders() -> Response:
    rows = exports.export_work_orders(_get_filter(), get_tenant().time_zone)
    return build_csv_response("work-orders", rows)


def _get_filter() -> WorkOrderFilter:
    period_choice = get_period_choice()
    return WorkOrderFilter(
        today=get_tenant().today,
        view=request.args.get("view", WorkOrderView.UNFINISHED, type=WorkOrderView),
        search_text=get_search_text(),
        account_id=request.args.get("account", type=UUID),
        priority=request.args.get("priority", type=Priority),
        assignee=_get_assignee(),
        creation_period=period_choice.period if period_choice else None,
    )


def _get_assignee() -> Assignee | None:
    if not request.args.get("assignee"):
        return None
    return request.args.get("assignee", type=parse_assignee)
