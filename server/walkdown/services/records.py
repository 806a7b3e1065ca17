"""Lookups and locks by record id, within the current tenant."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from walkdown.errors import NotFoundError, ValidationFailedError
from walkdown.extensions import db
from walkdown.models import TenantModel
from walkdown.models.tenant_scope import get_current_tenant_id

RecordT = TypeVar("RecordT", bound=TenantModel)

_LOCK_STATEMENT = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))


def find_record(model: type[RecordT], record_id: UUID) -> RecordT | None:
    return db.session.get(model, (get_current_tenant_id(), record_id))


def get_record(model: type[RecordT], record_id: UUID) -> RecordT:
    record = find_record(model, record_id)
    if record is None:
        raise NotFoundError
    return record


def get_referenced_record(model: type[RecordT], record_id: UUID, field_name: str) -> RecordT:
    """Return the record that the input field `field_name` names, or refuse the input."""
    record = find_record(model, record_id)
    if record is None:
        message = f"The site does not have this {model.__name__.lower()}."
        raise ValidationFailedError.for_field(field_name, message)
    return record


def lock_record_id(record_id: UUID) -> None:
    """Lock `record_id` until the transaction ends. The record need not exist yet."""
    db.session.execute(_LOCK_STATEMENT, {"key": f"{get_current_tenant_id()}/{record_id}"})


def find_locked_record(model: type[RecordT], record_id: UUID) -> RecordT | None:
    """Lock `record_id`, then read the record's latest committed state."""
    lock_record_id(record_id)
    return db.session.get(model, (get_current_tenant_id(), record_id), populate_existing=True)


def insert_if_absent(model: type[TenantModel], **values: object) -> bool:
    """Insert a row unless its id exists, and return whether it was inserted.

    A concurrent insert of the same id waits here until the first transaction ends.
    """
    statement = insert(model).on_conflict_do_nothing().returning(model.id)
    return db.session.scalar(statement, values) is not None
