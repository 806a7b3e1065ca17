from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from walkdown.domain.enums import Priority, WorkOrderStatus
from walkdown.domain.work_orders import NUMBER_PREFIX
from walkdown.models.base import (
    build_cursor_index,
    build_foreign_key,
    build_index,
    build_reference,
    get_current_time,
)
from walkdown.models.inspection import Inspection
from walkdown.models.organisation import Account, Group, Resource
from walkdown.models.photo import Photo
from walkdown.models.template import Template
from walkdown.models.tenant_scope import SyncedModel, TenantModel
from walkdown.models.user import User


class WorkOrder(SyncedModel):
    __tablename__ = "work_orders"
    __table_args__ = (
        build_foreign_key("account_id", "accounts"),
        build_foreign_key("assignee_resource_id", "resources"),
        build_foreign_key("assignee_group_id", "groups"),
        build_foreign_key("source_template_id", "templates"),
        build_foreign_key("created_by_id", "users"),
        build_foreign_key("completed_by_id", "users"),
        UniqueConstraint("tenant_id", "number"),
        CheckConstraint(
            "assignee_resource_id IS NULL OR assignee_group_id IS NULL", name="one_assignee"
        ),
        build_cursor_index(),
        build_index("status", "due_date"),
        build_index("account_id"),
        build_index("completed_at"),
        Index(
            "ix_work_orders_source_inspection",
            "tenant_id",
            "source_inspection_id",
            postgresql_where=text("source_inspection_id IS NOT NULL"),
        ),
    )

    number: Mapped[int]
    # Increases when a field changes. Comments and photos leave it as it is.
    version: Mapped[int] = mapped_column(default=1)
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    account_id: Mapped[UUID]
    priority: Mapped[Priority] = mapped_column(default=Priority.NORMAL)
    due_date: Mapped[date | None]
    assignee_resource_id: Mapped[UUID | None]
    assignee_group_id: Mapped[UUID | None]
    status: Mapped[WorkOrderStatus] = mapped_column(default=WorkOrderStatus.OPEN)
    resolution: Mapped[str | None]
    completed_at: Mapped[datetime | None]
    completed_by_id: Mapped[UUID | None]
    # No foreign key: the inspection may arrive later, or never.
    source_inspection_id: Mapped[UUID | None]
    source_question_id: Mapped[UUID | None]
    source_template_id: Mapped[UUID | None]
    created_by_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    account: Mapped[Account] = build_reference("WorkOrder.account_id", "Account")
    assignee_resource: Mapped[Resource | None] = build_reference(
        "WorkOrder.assignee_resource_id", "Resource"
    )
    assignee_group: Mapped[Group | None] = build_reference("WorkOrder.assignee_group_id", "Group")
    created_by: Mapped[User] = build_reference("WorkOrder.created_by_id", "User")
    completed_by: Mapped[User | None] = build_reference("WorkOrder.completed_by_id", "User")
    source_inspection: Mapped[Inspection | None] = build_reference(
        "WorkOrder.source_inspection_id", "Inspection"
    )
    source_template: Mapped[Template | None] = build_reference(
        "WorkOrder.source_template_id", "Template"
    )
    revisions: Mapped[list["Revision"]] = relationship(
        order_by="(Revision.version, Revision.created_at)", viewonly=True
    )
    comments: Mapped[list["Comment"]] = relationship(
        primaryjoin=(
            "and_(WorkOrder.tenant_id == foreign(Comment.tenant_id),"
            " WorkOrder.id == foreign(Comment.work_order_id))"
        ),
        order_by="(Comment.created_at, Comment.id)",
        viewonly=True,
    )
    photos: Mapped[list[Photo]] = relationship(
        primaryjoin=(
            "and_(WorkOrder.tenant_id == foreign(Photo.tenant_id),"
            " WorkOrder.id == foreign(Photo.owner_id), Photo.owner_type == 'workOrder')"
        ),
        order_by=(Photo.taken_at, Photo.id),
        viewonly=True,
    )

    @property
    def display_number(self) -> str:
        return f"{NUMBER_PREFIX}{self.number}"


class Revision(TenantModel):
    """One change to a work order: both its history and a mutation's idempotency record."""

    __tablename__ = "revisions"
    __table_args__ = (
        build_foreign_key("work_order_id", "work_orders"),
        build_foreign_key("author_id", "users"),
        UniqueConstraint("tenant_id", "work_order_id", "mutation_id"),
    )

    work_order_id: Mapped[UUID]
    # The work order's version after this revision.
    version: Mapped[int]
    author_id: Mapped[UUID]
    # Both are null for a change made in the console.
    mutation_id: Mapped[UUID | None]
    installation_id: Mapped[UUID | None]
    # {column name: {"old": value, "new": value}}. Empty when a mutation changed nothing.
    changes: Mapped[dict[str, dict[str, Any]]] = mapped_column(JSONB)
    has_conflict: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    work_order: Mapped[WorkOrder] = build_reference("Revision.work_order_id", "WorkOrder")
    author: Mapped[User] = build_reference("Revision.author_id", "User")


class Comment(TenantModel):
    __tablename__ = "comments"
    __table_args__ = (build_foreign_key("author_id", "users"), build_index("work_order_id"))

    # No foreign key: phones upload comments before their work order.
    work_order_id: Mapped[UUID]
    author_id: Mapped[UUID]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    author: Mapped[User] = build_reference("Comment.author_id", "User")
