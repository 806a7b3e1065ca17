from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from walkdown.domain.templates import Section
from walkdown.models.base import (
    build_cursor_index,
    build_foreign_key,
    build_reference,
    get_current_time,
)
from walkdown.models.tenant_scope import SyncedModel, TenantModel


class Template(SyncedModel):
    """A published checklist. `name` and `version` are those of its latest version."""

    __tablename__ = "templates"
    __table_args__ = (build_cursor_index(),)

    name: Mapped[str]
    version: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    latest_version: Mapped["TemplateVersion"] = relationship(
        primaryjoin=(
            "and_(Template.tenant_id == foreign(TemplateVersion.tenant_id),"
            " Template.id == foreign(TemplateVersion.template_id),"
            " Template.version == foreign(TemplateVersion.version))"
        ),
        viewonly=True,
    )


class TemplateVersion(TenantModel):
    """The content of a template when it was published. Rows are never updated."""

    __tablename__ = "template_versions"
    __table_args__ = (
        build_foreign_key("template_id", "templates"),
        UniqueConstraint("tenant_id", "template_id", "version"),
    )

    template_id: Mapped[UUID]
    version: Mapped[int]
    name: Mapped[str]
    sections: Mapped[list[Section]] = mapped_column(JSONB)
    question_count: Mapped[int]
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)

    template: Mapped[Template] = build_reference("TemplateVersion.template_id", "Template")


class TemplateDraft(TenantModel):
    """The editor's unpublished content. `id` is the id that the template has or will have."""

    __tablename__ = "template_drafts"

    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # New on every save, so that an editor can tell whether the draft changed since it loaded.
    revision_id: Mapped[UUID]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_by_name: Mapped[str]
