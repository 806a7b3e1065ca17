"""The forms that create, edit and close a work order."""

from uuid import UUID

from flask import Blueprint, flash, render_template
from flask.typing import ResponseReturnValue

from walkdown.console.access import get_user
from walkdown.console.fields import render_form
from walkdown.console.request_arguments import get_record_argument
from walkdown.console.review.photo_uploads import store_uploaded_photos
from walkdown.console.review.work_order_forms import CloseForm, VersionedForm, WorkOrderForm
from walkdown.console.review.work_order_page import get_assignee, redirect_to_work_order
from walkdown.domain.enums import WorkOrderStatus
from walkdown.domain.limits import MAX_TITLE_LENGTH
from walkdown.errors import StaleWorkOrderError, ValidationFailedError
from walkdown.models import Account, Answer, WorkOrder
from walkdown.services.records import get_record
from walkdown.services.review.stale_edits import rebase_values
from walkdown.services.review.work_order_history import list_history
from walkdown.services.work_orders import actions

EDIT_TEMPLATE = "console/work_orders/edit.html"
CLOSE_TEMPLATE = "console/work_orders/close.html"

blueprint = Blueprint("work_order_editing", __name__, url_prefix="/work-orders")


@blueprint.route("/new", methods=["GET", "POST"])
def create_work_order() -> ResponseReturnValue:
    answer = get_record_argument(Answer, "answer")
    form = WorkOrderForm(data=_build_prefill(answer, get_record_argument(Account, "account")))
    if form.validate_on_submit():
        values = form.get_values()
        if answer:
            values.update(
                source_inspection_id=answer.inspection_id,
                source_question_id=answer.question_id,
                source_template_id=answer.inspection.template_id,
            )
        work_order = actions.create_work_order(get_user(), values)
        flash(f"{work_order.display_number} created.")
        return redirect_to_work_order(work_order.id)
    return render_form(EDIT_TEMPLATE, form, answer=answer)


@blueprint.route("/<uuid:work_order_id>/edit", methods=["GET", "POST"])
def edit_work_order(work_order_id: UUID) -> ResponseReturnValue:
    work_order = get_record(WorkOrder, work_order_id)
    form = WorkOrderForm(obj=work_order, assignee=get_assignee(work_order))
    if not form.is_submitted():
        form.base_version.data = work_order.version
    elif form.validate():
        base_version, values = form.data["base_version"], form.get_values()
        try:
            actions.edit_work_order(get_user(), work_order_id, base_version, values)
        except StaleWorkOrderError:
            form.set_values(rebase_values(work_order, base_version, values))
            return _render_stale_form(EDIT_TEMPLATE, form, work_order)
        else:
            flash("Changes saved.")
            return redirect_to_work_order(work_order_id)
    return render_form(EDIT_TEMPLATE, form, work_order=work_order)


@blueprint.route("/<uuid:work_order_id>/close", methods=["GET", "POST"])
def close_work_order(work_order_id: UUID) -> ResponseReturnValue:
    work_order = get_record(WorkOrder, work_order_id)
    form = CloseForm()
    if not form.is_submitted():
        if work_order.status == WorkOrderStatus.COMPLETED:
            return redirect_to_work_order(work_order_id)
        form.base_version.data = work_order.version
    elif form.validate():
        try:
            store_uploaded_photos(work_order_id)
            actions.close_work_order(
                get_user(), work_order_id, form.data["base_version"], form.data["resolution"]
            )
        except StaleWorkOrderError:
            return _render_stale_form(CLOSE_TEMPLATE, form, work_order)
        except ValidationFailedError as error:
            form.form_errors.append(error.message)
        else:
            flash(f"{work_order.display_number} closed.")
            return redirect_to_work_order(work_order_id)
    return render_form(CLOSE_TEMPLATE, form, work_order=work_order)


def _build_prefill(answer: Answer | None, account: Account | None) -> dict[str, object]:
    if answer is None:
        return {"account_id": account.id} if account else {}
    return {
        "account_id": answer.inspection.account_id,
        "title": answer.question_text[:MAX_TITLE_LENGTH],
        "description": "\n\n".join(filter(None, [answer.question_text, answer.note])),
    }


def _render_stale_form(
    template_name: str, form: VersionedForm, work_order: WorkOrder
) -> ResponseReturnValue:
    """Show what changed since the form was opened. Submitting it again then applies it."""
    concurrent_history = list_history(work_order, after_version=form.data["base_version"])
    form.base_version.raw_data = [str(work_order.version)]
    html = render_template(
        template_name, form=form, work_order=work_order, concurrent_history=concurrent_history
    )
    return html, 409
