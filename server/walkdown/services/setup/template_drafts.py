"""Unpublished template content.

Each write names the revision that the editor started from: the draft's `revision_id`, else the
latest version's id, else None. A write from any other revision is refused.
"""

from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import defer

from walkdown.domain.limits import MAX_TEMPLATE_NAME_LENGTH
from walkdown.errors import NotFoundError, ServiceError
from walkdown.extensions import db
from walkdown.models import Template, TemplateDraft, TemplateVersion, User
from walkdown.models.base import get_current_time
from walkdown.services.records import find_record, lock_record_id
from walkdown.services.setup.templates import publish_template, validate_template_content

Content = dict[str, Any]

COPY_SUFFIX = " (copy)"
RECENT_VERSION_COUNT = 3


@dataclass(frozen=True)
class EditableTemplate:
    """A published template, its draft, both, or neither while it is new."""

    id: UUID
    template: Template | None = None
    draft: TemplateDraft | None = None

    @property
    def revision_id(self) -> UUID | None:
        if self.draft:
            return self.draft.revision_id
        return self.template.latest_version.id if self.template else None

    @property
    def content(self) -> Content:
        if self.draft:
            return self.draft.content
        if self.template:
            return {"name": self.template.name, "sections": self.template.latest_version.sections}
        return {"name": "", "sections": [{"title": "General", "questions": [{}]}]}


class StaleDraftError(ServiceError):
    status_code = 409
    code = "stale_draft"

    def __init__(self, current: EditableTemplate) -> None:
        editor_name = current.draft.updated_by_name if current.draft else "Someone"
        super().__init__(f"{editor_name} changed this template after you opened it.")
        self.revision_id = current.revision_id


def get_editable_template(template_id: UUID) -> EditableTemplate:
    editable = _load_editable_template(template_id)
    if editable.revision_id is None:
        raise NotFoundError
    return editable


def list_recent_versions(template_id: UUID) -> list[TemplateVersion]:
    statement = (
        select(TemplateVersion)
        .options(defer(TemplateVersion.sections))
        .where(TemplateVersion.template_id == template_id)
        .order_by(TemplateVersion.version.desc())
        .limit(RECENT_VERSION_COUNT)
    )
    return list(db.session.scalars(statement))


def save_draft(
    user: User, template_id: UUID, base_revision_id: UUID | None, content: Content
) -> TemplateDraft:
    """Store `content`, which may be incomplete or invalid."""
    draft = _lock_revision(template_id, base_revision_id).draft or TemplateDraft(id=template_id)
    draft.content = content
    draft.revision_id = uuid4()
    draft.updated_at = get_current_time()
    draft.updated_by_name = user.display_name
    db.session.add(draft)
    db.session.commit()
    return draft


def create_draft(user: User, content: Content) -> TemplateDraft:
    return save_draft(user, uuid4(), None, content)


def create_draft_copy(user: User, content: Content) -> TemplateDraft:
    """Start a new template from `content`. Its questions get their own ids when published."""
    name = content["name"][: MAX_TEMPLATE_NAME_LENGTH - len(COPY_SUFFIX)] + COPY_SUFFIX
    sections = [
        {"title": section["title"], "questions": list(map(_omit_id, section["questions"]))}
        for section in content["sections"]
    ]
    return create_draft(user, {"name": name, "sections": sections})


def publish_draft(template_id: UUID, base_revision_id: UUID | None, content: Content) -> Template:
    validate_template_content(content)
    _delete_draft(template_id, base_revision_id)
    return publish_template(content, template_id)


def discard_draft(template_id: UUID, base_revision_id: UUID | None) -> None:
    _delete_draft(template_id, base_revision_id)
    db.session.commit()


def _omit_id(question: Content) -> Content:
    return {key: value for key, value in question.items() if key != "id"}


def _delete_draft(template_id: UUID, base_revision_id: UUID | None) -> None:
    if draft := _lock_revision(template_id, base_revision_id).draft:
        db.session.delete(draft)


def _load_editable_template(template_id: UUID) -> EditableTemplate:
    return EditableTemplate(
        template_id, find_record(Template, template_id), find_record(TemplateDraft, template_id)
    )


def _lock_revision(template_id: UUID, base_revision_id: UUID | None) -> EditableTemplate:
    lock_record_id(template_id)
    editable = _load_editable_template(template_id)
    if editable.revision_id != base_revision_id:
        raise StaleDraftError(editable)
    return editable
