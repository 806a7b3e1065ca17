from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from walkdown.models.base import build_cursor_index, build_foreign_key, build_reference
from walkdown.models.tenant_scope import SyncedModel


class Group(SyncedModel):
    """A team of resources."""

    __tablename__ = "groups"
    __table_args__ = (build_cursor_index(),)

    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)


class Resource(SyncedModel):
    """A person or contractor that work can be assigned to."""

    __tablename__ = "resources"
    __table_args__ = (build_foreign_key("group_id", "groups"), build_cursor_index())

    name: Mapped[str]
    group_id: Mapped[UUID | None]
    active: Mapped[bool] = mapped_column(default=True)

    group: Mapped[Group | None] = build_reference("Resource.group_id", "Group")


class Account(SyncedModel):
    """A building or client that is inspected and maintained."""

    __tablename__ = "accounts"
    __table_args__ = (
        build_foreign_key("group_id", "groups"),
        build_cursor_index(),
        Index("uq_accounts_code", "tenant_id", text("lower(code)"), unique=True),
    )

    name: Mapped[str]
    code: Mapped[str]
    address: Mapped[str | None]
    group_id: Mapped[UUID | None]
    active: Mapped[bool] = mapped_column(default=True)

    group: Mapped[Group | None] = build_reference("Account.group_id", "Group")
