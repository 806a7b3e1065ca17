"""Publishing inspection templates."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from marshmallow import ValidationError

from walkdown.domain.templates import list_questions
from walkdown.errors import ValidationFailedError
from walkdown.extensions import db
from walkdown.models import Template, TemplateVersion
from walkdown.models.base import get_current_time
from walkdown.schemas.template_content import TemplateContentSchema
from walkdown.services.changes import commit_changes
from walkdown.services.records import find_locked_record
from walkdown.services.setup.lock import lock_site_setup
from walkdown.services.setup.occurrences import generate_occurrences


def validate_template_content(content: Mapping[str, Any]) -> dict[str, Any]:
    """Return `{name, sections}` as a version stores them. Missing ids are generated."""
    try:
        validated_content: dict[str, Any] = TemplateContentSchema().load(content)
    except ValidationError as error:
        raise ValidationFailedError.for_errors(error.messages_dict) from error
    return validated_content


def publish_template(content: Mapping[str, Any], template_id: UUID | None = None) -> Template:
    """Publish `content` as the next version of `template_id`, creating the template if needed."""
    content = validate_template_content(content)
    template_id = template_id or uuid4()
    template = find_locked_record(Template, template_id) or Template(id=template_id, version=0)
    template.name = content["name"]
    template.version += 1
    template.updated_at = get_current_time()
    db.session.add(
        TemplateVersion(
            template=template,
            version=template.version,
            name=content["name"],
            sections=content["sections"],
            question_count=len(list_questions(content["sections"])),
        )
    )
    commit_changes()
    return template


def set_template_active(template: Template, active: bool) -> None:
    """Also deactivate or reactivate the template's occurrences, and commit."""
    lock_site_setup()
    template.active = active
    template.updated_at = get_current_time()
    generate_occurrences()
