"""Pages of the records that changed after a cursor."""

from dataclasses import replace
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, true, tuple_
from sqlalchemy.orm import aliased

from walkdown.domain.cursors import MAX_UUID, Cursor, format_cursor, parse_cursor
from walkdown.extensions import db
from walkdown.models import (
    Account,
    Group,
    Occurrence,
    PreviousInspection,
    Resource,
    SyncedModel,
    Template,
    User,
    WorkOrder,
)
from walkdown.models.base import get_current_time
from walkdown.services import download_queries as queries
from walkdown.services.counters import CHANGE_COUNTER, get_counter_value

PAGE_SIZE = 1_000
HISTORY_DURATION = timedelta(days=30)

ENTITIES: dict[str, tuple[type[SyncedModel], queries.ItemQuery]] = {
    "templates": (Template, queries.TEMPLATE_QUERY),
    "accounts": (Account, queries.ACCOUNT_QUERY),
    "groups": (Group, queries.GROUP_QUERY),
    "resources": (Resource, queries.RESOURCE_QUERY),
    "workorders": (WorkOrder, queries.WORK_ORDER_QUERY),
    "occurrences": (Occurrence, queries.OCCURRENCE_QUERY),
    "previousinspections": (PreviousInspection, queries.PREVIOUS_INSPECTION_QUERY),
}

# Creating an alias takes longer than running the query, so requests share this one.
_Successor = aliased(Occurrence)


def get_download_page(user: User, entity_name: str, since: str | None) -> dict[str, Any]:
    """Return the page after `since`, with camelCase keys and values that orjson serialises."""
    # Read before the rows: every change up to this number has committed, so the query sees it.
    latest_change_number = get_counter_value(CHANGE_COUNTER)
    latest_position = (latest_change_number, MAX_UUID)
    cursor = parse_cursor(since, user.tenant.cursor_epoch, latest_change_number)

    items = _list_items(user, entity_name, cursor) if cursor.position < latest_position else []
    has_more = len(items) > PAGE_SIZE
    del items[PAGE_SIZE:]
    positions = [(item.pop("cursor_number"), item.pop("cursor_id")) for item in items]
    next_position = positions[-1] if has_more else max([latest_position, *positions[-1:]])

    page = {
        "items": items,
        "nextCursor": format_cursor(replace(cursor, position=next_position)),
        "hasMore": has_more,
        "serverTime": get_current_time(),
    }
    if not since:
        page["totalCount"] = _count_items(entity_name, cursor) if has_more else len(items)
    return page


def get_work_order_item(work_order_id: UUID) -> dict[str, Any]:
    """Return one work order as a download would."""
    statement = queries.WORK_ORDER_QUERY.where(WorkOrder.id == work_order_id)
    return db.session.execute(statement).one()._asdict()


def _list_items(user: User, entity_name: str, cursor: Cursor) -> list[dict[str, Any]]:
    """Return up to PAGE_SIZE + 1 items, each with its `cursor_number` and `cursor_id`."""
    model, query = ENTITIES[entity_name]
    result = db.session.execute(
        query.add_columns(model.change_number.label("cursor_number"), model.id.label("cursor_id"))
        .where(_build_cursor_condition(model, cursor))
        .order_by(model.change_number, model.id)
        .limit(PAGE_SIZE + 1),
        {"current_resource_id": user.resource_id},
    )
    keys = [str(key) for key in result.keys()]  # noqa: SIM118
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


def _count_items(entity_name: str, cursor: Cursor) -> int:
    model, _ = ENTITIES[entity_name]
    statement = select(func.count(model.id)).where(_build_cursor_condition(model, cursor))
    return db.session.scalars(statement).one()


def _build_cursor_condition(model: type[SyncedModel], cursor: Cursor) -> ColumnElement[bool]:
    is_after_cursor = tuple_(model.change_number, model.id) > cursor.position
    is_needed = or_(model.change_number > cursor.baseline, _build_full_download_condition(model))
    return is_after_cursor & is_needed


def _build_full_download_condition(model: type[SyncedModel]) -> ColumnElement[bool]:
    """Match the rows that a phone with no data needs."""
    history_start = get_current_time() - HISTORY_DURATION
    if model is WorkOrder:
        return or_(WorkOrder.completed_at.is_(None), WorkOrder.completed_at >= history_start)
    if model is Occurrence:
        # The last occurrence before `history_start` is kept: a yearly one may still be overdue.
        old_successors = select(_Successor.id).where(
            _Successor.schedule_id == Occurrence.schedule_id,
            _Successor.account_id == Occurrence.account_id,
            _Successor.due_date > Occurrence.due_date,
            _Successor.due_date <= history_start.date(),
            _Successor.active,
        )
        return Occurrence.active & ~old_successors.exists()
    return true()
