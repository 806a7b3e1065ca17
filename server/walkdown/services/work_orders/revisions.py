"""The one write path for work orders, shared by phones and the console."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, update

from walkdown.domain.phone_time import resolve_phone_time
from walkdown.domain.work_orders import (
    DEFAULT_VALUES,
    NUMBER_OFFSET,
    REVISED_FIELDS,
    SOURCE_FIELDS,
    describe_changes,
    is_closing,
    pick_fields,
)
from walkdown.extensions import db
from walkdown.models import (
    Account,
    Group,
    Resource,
    Revision,
    Template,
    TenantModel,
    User,
    WorkOrder,
)
from walkdown.models.base import get_current_time
from walkdown.schemas.base import convert_to_camel_case
from walkdown.services.counters import WORK_ORDER_COUNTER, increment_counter
from walkdown.services.notices.creation import create_work_order_notices
from walkdown.services.records import get_referenced_record

REFERENCED_MODELS: dict[str, type[TenantModel]] = {
    "account_id": Account,
    "assignee_resource_id": Resource,
    "assignee_group_id": Group,
    "source_template_id": Template,
}

_MARK_CHANGED_STATEMENT = (
    update(WorkOrder)
    .where(WorkOrder.id == bindparam("work_order_id"))
    .values(updated_at=bindparam("current_time"))
    .returning(WorkOrder.id)
    .execution_options(synchronize_session=False)
)


@dataclass(frozen=True)
class WorkOrderChange:
    """New column values, and their origin. A console change has only the first two fields."""

    author: User
    values: Mapping[str, Any]
    mutation_id: UUID | None = None
    installation_id: UUID | None = None
    has_conflict: bool = False
    completed_at: datetime | None = None
    photo_ids: list[UUID] = field(default_factory=list)


def insert_work_order(
    work_order_id: UUID, change: WorkOrderChange, created_at: datetime | None = None
) -> WorkOrder:
    """Add a work order with the tenant's next number. The caller commits."""
    _validate_references(change.values)
    work_order = WorkOrder(
        id=work_order_id,
        number=NUMBER_OFFSET + increment_counter(WORK_ORDER_COUNTER),
        version=0,
        created_by_id=change.author.id,
        created_at=resolve_phone_time(created_at, get_current_time()),
        **pick_fields(change.values, SOURCE_FIELDS),
    )
    _write_revision(work_order, DEFAULT_VALUES | pick_fields(change.values, REVISED_FIELDS), change)
    return work_order


def update_work_order(work_order: WorkOrder, change: WorkOrderChange) -> None:
    """Apply `change` to a work order that the caller has locked. The caller commits."""
    _validate_references(change.values)
    _write_revision(work_order, pick_fields(change.values, REVISED_FIELDS), change)


def mark_work_order_changed(work_order_id: UUID) -> bool:
    """Make phones download the work order again. Return False if it has not arrived yet."""
    parameters = {"work_order_id": work_order_id, "current_time": get_current_time()}
    return db.session.scalar(_MARK_CHANGED_STATEMENT, parameters) is not None


def _validate_references(values: Mapping[str, Any]) -> None:
    for column_name, model in REFERENCED_MODELS.items():
        if values.get(column_name) is not None:
            get_referenced_record(model, values[column_name], convert_to_camel_case(column_name))


def _write_revision(
    work_order: WorkOrder, values: Mapping[str, Any], change: WorkOrderChange
) -> None:
    now = get_current_time()
    author_id = change.author.id
    changes = describe_changes({name: getattr(work_order, name) for name in values}, values)
    for name in changes:
        setattr(work_order, name, values[name])
    if changes:
        work_order.version += 1
        work_order.updated_at = now
    if is_closing(changes):
        work_order.completed_at = resolve_phone_time(change.completed_at, now)
        work_order.completed_by_id = author_id
    elif "status" in changes:
        work_order.completed_at = work_order.completed_by_id = None

    db.session.add(
        Revision(
            work_order=work_order,
            version=work_order.version,
            author_id=author_id,
            mutation_id=change.mutation_id,
            installation_id=change.installation_id,
            changes=changes,
            has_conflict=change.has_conflict,
        )
    )
    db.session.flush()
    if is_closing(changes):
        create_work_order_notices(work_order, change.photo_ids)
