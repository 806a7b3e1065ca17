from datetime import date, datetime
from uuid import UUID

from sqlalchemy import SmallInteger, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from walkdown.domain.enums import Frequency
from walkdown.models.base import (
    build_cursor_index,
    build_foreign_key,
    build_index,
    build_reference,
)
from walkdown.models.organisation import Account, Group, Resource
from walkdown.models.template import Template
from walkdown.models.tenant_scope import SyncedModel, TenantModel


class Schedule(TenantModel):
    """A rule that repeats an inspection at some accounts."""

    __tablename__ = "schedules"
    __table_args__ = (
        build_foreign_key("template_id", "templates"),
        build_foreign_key("assignee_resource_id", "resources"),
        build_foreign_key("assignee_group_id", "groups"),
    )

    template_id: Mapped[UUID]
    account_ids: Mapped[list[UUID]]
    frequency: Mapped[Frequency]
    # 0 is Monday.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)
    start_date: Mapped[date]
    assignee_resource_id: Mapped[UUID | None]
    assignee_group_id: Mapped[UUID | None]
    active: Mapped[bool] = mapped_column(default=True)

    template: Mapped[Template] = build_reference("Schedule.template_id", "Template")
    assignee_resource: Mapped[Resource | None] = build_reference(
        "Schedule.assignee_resource_id", "Resource"
    )
    assignee_group: Mapped[Group | None] = build_reference("Schedule.assignee_group_id", "Group")


class Occurrence(SyncedModel):
    """One due date of a schedule at one account."""

    __tablename__ = "occurrences"
    __table_args__ = (
        build_foreign_key("schedule_id", "schedules"),
        build_foreign_key("template_id", "templates"),
        build_foreign_key("account_id", "accounts"),
        build_foreign_key("assignee_resource_id", "resources"),
        build_foreign_key("assignee_group_id", "groups"),
        UniqueConstraint("tenant_id", "schedule_id", "account_id", "due_date"),
        build_cursor_index(),
        build_index("due_date"),
    )

    schedule_id: Mapped[UUID]
    template_id: Mapped[UUID]
    account_id: Mapped[UUID]
    due_date: Mapped[date]
    assignee_resource_id: Mapped[UUID | None]
    assignee_group_id: Mapped[UUID | None]
    # The earliest completion, when several people inspected.
    completed_at: Mapped[datetime | None]
    active: Mapped[bool] = mapped_column(default=True)
    # Distinguishes an occurrence that was cancelled in time from one that was already missed.
    deactivation_date: Mapped[date | None]

    schedule: Mapped[Schedule] = build_reference("Occurrence.schedule_id", "Schedule")
    template: Mapped[Template] = build_reference("Occurrence.template_id", "Template")
    account: Mapped[Account] = build_reference("Occurrence.account_id", "Account")
