from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from walkdown.domain.answers import AnswerValue
from walkdown.models.base import (
    build_cursor_index,
    build_foreign_key,
    build_index,
    build_reference,
    get_current_time,
)
from walkdown.models.organisation import Account
from walkdown.models.schedule import Occurrence
from walkdown.models.template import Template, TemplateVersion
from walkdown.models.tenant_scope import SyncedModel, TenantModel
from walkdown.models.user import User


class Inspection(TenantModel):
    """A completed inspection. Drafts exist only on phones."""

    __tablename__ = "inspections"
    __table_args__ = (
        ForeignKeyConstraint(
            ["tenant_id", "template_id", "template_version"],
            [f"template_versions.{name}" for name in ("tenant_id", "template_id", "version")],
        ),
        build_foreign_key("account_id", "accounts"),
        build_foreign_key("inspector_id", "users"),
        build_foreign_key("occurrence_id", "occurrences"),
        build_index("completed_at"),
        build_index("received_at"),
        build_index("account_id", "completed_at"),
        build_index("template_id", "completed_at"),
    )

    template_id: Mapped[UUID]
    template_version: Mapped[int]
    account_id: Mapped[UUID]
    inspector_id: Mapped[UUID]
    occurrence_id: Mapped[UUID | None]
    started_at: Mapped[datetime]
    completed_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
    score_percent: Mapped[float | None]
    failed_answer_count: Mapped[int] = mapped_column(default=0)

    template: Mapped[Template] = build_reference("Inspection.template_id", "Template")
    version: Mapped[TemplateVersion] = relationship(viewonly=True)
    account: Mapped[Account] = build_reference("Inspection.account_id", "Account")
    inspector: Mapped[User] = build_reference("Inspection.inspector_id", "User")
    occurrence: Mapped[Occurrence | None] = build_reference(
        "Inspection.occurrence_id", "Occurrence"
    )
    answers: Mapped[list["Answer"]] = relationship(order_by="Answer.position", viewonly=True)


class Answer(TenantModel):
    __tablename__ = "answers"
    __table_args__ = (
        build_foreign_key("inspection_id", "inspections"),
        UniqueConstraint("tenant_id", "inspection_id", "position"),
        Index(
            "ix_answers_failed", "tenant_id", "inspection_id", postgresql_where=text("is_failed")
        ),
    )

    inspection_id: Mapped[UUID]
    question_id: Mapped[UUID]
    # The question's index and text in the template version, so that reports need not unpack it.
    position: Mapped[int]
    question_text: Mapped[str]
    value: Mapped[AnswerValue] = mapped_column(JSONB(none_as_null=True), nullable=True)
    na: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str | None]
    # The listed photos may arrive after the inspection.
    photo_ids: Mapped[list[UUID]] = mapped_column(default=list)
    is_failed: Mapped[bool] = mapped_column(default=False)

    inspection: Mapped[Inspection] = build_reference("Answer.inspection_id", "Inspection")


class PreviousInspection(SyncedModel):
    """Points to the latest inspection of one template at one account."""

    __tablename__ = "previous_inspections"
    __table_args__ = (
        build_foreign_key("inspection_id", "inspections"),
        UniqueConstraint("tenant_id", "template_id", "account_id"),
        build_cursor_index(),
    )

    template_id: Mapped[UUID]
    account_id: Mapped[UUID]
    inspection_id: Mapped[UUID]
    completed_at: Mapped[datetime]

    inspection: Mapped[Inspection] = build_reference(
        "PreviousInspection.inspection_id", "Inspection"
    )
