"""Filtering, sorting and counting work orders."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select, true
from sqlalchemy.orm import selectinload

from walkdown.domain.enums import Priority, WorkOrderStatus
from walkdown.domain.periods import Period
from walkdown.domain.work_orders import NUMBER_PREFIX
from walkdown.extensions import db
from walkdown.models import Account, WorkOrder
from walkdown.services.paging import Page, paginate_scalars
from walkdown.services.search import build_search_condition

DISPLAY_NUMBER = func.concat(NUMBER_PREFIX, WorkOrder.number)
PRIORITY_RANK = case(
    {priority.value: rank for rank, priority in enumerate(Priority)}, value=WorkOrder.priority
)


class WorkOrderView(StrEnum):
    UNFINISHED = "unfinished"
    OVERDUE = "overdue"
    IN_PROGRESS = "in_progress"
    CLOSED = "closed"
    ALL = "all"


@dataclass(frozen=True)
class WorkOrderFilter:
    today: date
    view: WorkOrderView = WorkOrderView.UNFINISHED
    search_text: str = ""
    account_id: UUID | None = None
    priority: Priority | None = None
    # (resource id, group id). (None, None) matches unassigned orders.
    assignee: tuple[UUID | None, UUID | None] | None = None
    creation_period: Period | None = None


def list_work_orders(
    work_order_filter: WorkOrderFilter, page_number: int, total_count: int
) -> Page[WorkOrder]:
    """`total_count` is the view's count from `count_work_orders_by_view`."""
    statement = (
        select(WorkOrder)
        .join(WorkOrder.account, isouter=True)
        .where(*build_conditions(work_order_filter))
        .order_by(*build_ordering(work_order_filter.view))
        .options(
            selectinload(WorkOrder.account),
            selectinload(WorkOrder.assignee_resource),
            selectinload(WorkOrder.assignee_group),
        )
    )
    return paginate_scalars(statement, page_number, total_count)


def count_work_orders_by_view(work_order_filter: WorkOrderFilter) -> dict[WorkOrderView, int]:
    view_conditions = _build_view_conditions(work_order_filter.today)
    statement = (
        select(*(func.count().filter(condition) for condition in view_conditions.values()))
        .select_from(WorkOrder)
        .join(WorkOrder.account, isouter=True)
        .where(*_build_field_conditions(work_order_filter))
    )
    return dict(zip(view_conditions, db.session.execute(statement).one(), strict=True))


def build_conditions(work_order_filter: WorkOrderFilter) -> list[ColumnElement[bool]]:
    """The statement must join Account. PostgreSQL skips an outer join that nothing reads."""
    view_condition = _build_view_conditions(work_order_filter.today)[work_order_filter.view]
    return [view_condition, *_build_field_conditions(work_order_filter)]


def build_ordering(view: WorkOrderView) -> list[ColumnElement[Any]]:
    if view == WorkOrderView.ALL:
        return [WorkOrder.number.desc()]
    if view == WorkOrderView.CLOSED:
        return [WorkOrder.completed_at.desc(), WorkOrder.number.desc()]
    return [PRIORITY_RANK.desc(), WorkOrder.due_date.asc().nulls_last(), WorkOrder.number.asc()]


def _build_view_conditions(today: date) -> dict[WorkOrderView, ColumnElement[bool]]:
    is_unfinished = WorkOrder.status.in_([WorkOrderStatus.OPEN, WorkOrderStatus.IN_PROGRESS])
    return {
        WorkOrderView.UNFINISHED: is_unfinished,
        WorkOrderView.OVERDUE: is_unfinished & (WorkOrder.due_date < today),
        WorkOrderView.IN_PROGRESS: WorkOrder.status == WorkOrderStatus.IN_PROGRESS,
        WorkOrderView.CLOSED: WorkOrder.status == WorkOrderStatus.COMPLETED,
        WorkOrderView.ALL: true(),
    }


def _build_field_conditions(work_order_filter: WorkOrderFilter) -> list[ColumnElement[bool]]:
    conditions = [
        build_search_condition(
            work_order_filter.search_text, WorkOrder.title, DISPLAY_NUMBER, Account.name
        )
    ]
    if work_order_filter.account_id:
        conditions.append(WorkOrder.account_id == work_order_filter.account_id)
    if work_order_filter.priority:
        conditions.append(WorkOrder.priority == work_order_filter.priority)
    if work_order_filter.assignee is not None:
        resource_id, group_id = work_order_filter.assignee
        conditions.append(WorkOrder.assignee_resource_id == resource_id)
        conditions.append(WorkOrder.assignee_group_id == group_id)
    if work_order_filter.creation_period:
        conditions.append(WorkOrder.created_at.between(*work_order_filter.creation_period.bounds))
    return conditions
