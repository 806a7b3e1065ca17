"""What a supervisor does to a work order in the console. `values` is keyed by column name."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from walkdown.domain.enums import WorkOrderStatus
from walkdown.domain.work_orders import EDITABLE_FIELDS, SOURCE_FIELDS, pick_fields
from walkdown.errors import NotFoundError, StaleWorkOrderError, ValidationFailedError
from walkdown.models import User, WorkOrder
from walkdown.services.changes import commit_changes
from walkdown.services.records import find_locked_record
from walkdown.services.work_orders.revisions import (
    WorkOrderChange,
    insert_work_order,
    update_work_order,
)


def create_work_order(user: User, values: Mapping[str, Any]) -> WorkOrder:
    change = WorkOrderChange(user, pick_fields(values, EDITABLE_FIELDS + SOURCE_FIELDS))
    work_order = insert_work_order(uuid4(), change)
    commit_changes()
    return work_order


def edit_work_order(
    user: User, work_order_id: UUID, base_version: int, values: Mapping[str, Any]
) -> None:
    work_order = _lock_work_order(work_order_id, base_version)
    update_work_order(work_order, WorkOrderChange(user, pick_fields(values, EDITABLE_FIELDS)))
    commit_changes()


def close_work_order(user: User, work_order_id: UUID, base_version: int, resolution: str) -> None:
    work_order = _lock_work_order(work_order_id, base_version)
    if work_order.status == WorkOrderStatus.COMPLETED:
        raise ValidationFailedError.for_field("status", "This work order is already closed.")
    values = {"status": WorkOrderStatus.COMPLETED, "resolution": resolution}
    photo_ids = [photo.id for photo in work_order.photos]
    update_work_order(work_order, WorkOrderChange(user, values, photo_ids=photo_ids))
    commit_changes()


def reopen_work_order(user: User, work_order_id: UUID, base_version: int) -> None:
    work_order = _lock_work_order(work_order_id, base_version)
    if work_order.status != WorkOrderStatus.COMPLETED:
        raise ValidationFailedError.for_field("status", "This work order is not closed.")
    values = {"status": WorkOrderStatus.OPEN, "resolution": None}
    update_work_order(work_order, WorkOrderChange(user, values))
    commit_changes()


def _lock_work_order(work_order_id: UUID, base_version: int) -> WorkOrder:
    """Lock and return the work order, provided that it is still at `base_version`."""
    work_order = find_locked_record(WorkOrder, work_order_id)
    if work_order is None:
        raise NotFoundError
    if work_order.version != base_version:
        raise StaleWorkOrderError
    return work_order
