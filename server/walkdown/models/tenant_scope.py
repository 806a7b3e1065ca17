"""Tenant isolation. This module is the only place that enforces it.

Every ORM SELECT, UPDATE and DELETE is restricted to the current tenant's rows, and every INSERT
takes the current tenant's id. While no tenant is current, queries match no tenant-owned row.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from flask import g
from sqlalchemy import BigInteger, ForeignKey, Uuid, bindparam, cast, event, null, select
from sqlalchemy.orm import Mapped, ORMExecuteState, Session, mapped_column, with_loader_criteria

from walkdown.models.base import Base

NO_TENANT_ID = UUID(int=0)


def set_current_tenant_id(tenant_id: UUID | None) -> None:
    """Select the tenant for the rest of the application context."""
    g.tenant_id = tenant_id


def get_current_tenant_id() -> UUID:
    tenant_id: UUID | None = g.get("tenant_id")
    if tenant_id is None:
        raise RuntimeError("No current tenant: call set_current_tenant_id or use tenant_scope.")
    return tenant_id


@contextmanager
def tenant_scope(tenant_id: UUID) -> Iterator[None]:
    """Select the tenant for the duration of a `with` block."""
    previous_tenant_id = g.get("tenant_id")
    set_current_tenant_id(tenant_id)
    try:
        yield
    finally:
        set_current_tenant_id(previous_tenant_id)


class TenantModel(Base):
    """A row that belongs to one tenant. Clients choose ids, so the key includes the tenant."""

    __abstract__ = True

    tenant_id: Mapped[UUID] = mapped_column(
        ForeignKey("tenants.id"), primary_key=True, default=get_current_tenant_id, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


class SyncedModel(TenantModel):
    """A row that phones download.

    An INSERT or UPDATE leaves `change_number` null, and `commit_changes` then assigns it.
    """

    __abstract__ = True

    change_number: Mapped[int | None] = mapped_column(BigInteger, onupdate=null())


# SQLAlchemy calls `callable_` each time that it executes a statement with this parameter.
_TENANT_ID_PARAMETER = bindparam(
    "current_tenant_id", callable_=lambda: g.get("tenant_id") or NO_TENANT_ID, type_=Uuid
)
# The subquery makes PostgreSQL plan for a tenant of average size. Given a literal id that its
# statistics lack, it expects one row and can choose a quadratic plan.
_TENANT_ID_SUBQUERY = select(cast(_TENANT_ID_PARAMETER, Uuid)).scalar_subquery()
_TENANT_FILTER = with_loader_criteria(
    TenantModel,
    lambda model: model.tenant_id == _TENANT_ID_SUBQUERY,
    include_aliases=True,
    propagate_to_loaders=False,
)


@event.listens_for(Session, "do_orm_execute")
def restrict_to_current_tenant(state: ORMExecuteState) -> None:
    """Add the tenant filter, unless the statement has `execution_options(all_tenants=True)`."""
    # These loads select by the full key of a row that has already passed the filter.
    if state.is_column_load or state.is_relationship_load:
        return
    if not state.execution_options.get("all_tenants"):
        state.statement = state.statement.options(_TENANT_FILTER)
