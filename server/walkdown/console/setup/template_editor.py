"""The template editor's page, and the JSON endpoints that its script calls."""

from typing import Any
from uuid import UUID, uuid4

from flask import Blueprint, flash, render_template, request, url_for
from flask.typing import ResponseReturnValue
from marshmallow import ValidationError
from werkzeug.exceptions import RequestEntityTooLarge

from walkdown.console.access import get_user
from walkdown.console.setup.draft_schema import DraftRequestSchema
from walkdown.console.setup.question_types import QUESTION_TYPE_LABELS
from walkdown.console.template_helpers import format_local_day
from walkdown.errors import ValidationFailedError
from walkdown.services.setup import template_drafts
from walkdown.services.setup.template_drafts import Content, EditableTemplate, StaleDraftError

LIST_ENDPOINT = "console.setup.templates.list_templates"

blueprint = Blueprint("template_editor", __name__, url_prefix="/templates")


@blueprint.get("/new")
@blueprint.get("/<uuid:template_id>")
def edit_template(template_id: UUID | None = None) -> ResponseReturnValue:
    editable = (
        template_drafts.get_editable_template(template_id)
        if template_id
        else EditableTemplate(uuid4())
    )
    return render_template("setup/template_editor.html", editor_data=_build_editor_data(editable))


@blueprint.post("/<uuid:template_id>/draft")
def save_draft(template_id: UUID) -> ResponseReturnValue:
    revision_id, content = _load_request()
    draft = template_drafts.save_draft(get_user(), template_id, revision_id, content)
    return {"revisionId": draft.revision_id}


@blueprint.post("/<uuid:template_id>/publish")
def publish_draft(template_id: UUID) -> ResponseReturnValue:
    revision_id, content = _load_request()
    template = template_drafts.publish_draft(template_id, revision_id, content)
    flash(f"Published version {template.version} of {template.name}.")
    return {"nextUrl": url_for(LIST_ENDPOINT)}


@blueprint.post("/<uuid:template_id>/discard")
def discard_draft(template_id: UUID) -> ResponseReturnValue:
    revision_id, _ = _load_request()
    template_drafts.discard_draft(template_id, revision_id)
    flash("Discarded the draft.")
    return {"nextUrl": url_for(LIST_ENDPOINT)}


@blueprint.post("/copies")
def save_copy() -> ResponseReturnValue:
    _, content = _load_request()
    draft = template_drafts.create_draft_copy(get_user(), content)
    flash("Saved your changes as a separate template.")
    return {"nextUrl": url_for(".edit_template", template_id=draft.id)}


@blueprint.errorhandler(StaleDraftError)
def report_stale_draft(error: StaleDraftError) -> ResponseReturnValue:
    return {"message": error.message, "revisionId": error.revision_id}, error.status_code


@blueprint.errorhandler(ValidationFailedError)
def report_invalid_content(error: ValidationFailedError) -> ResponseReturnValue:
    return {"errors": error.errors}, error.status_code


# The JSON parser raises RecursionError for a deeply nested body.
@blueprint.errorhandler(RecursionError)
@blueprint.errorhandler(ValidationError)
def report_malformed_request(error: Exception) -> ResponseReturnValue:
    return {"message": "The site couldn’t read the template."}, 400


@blueprint.errorhandler(RequestEntityTooLarge)
def report_oversized_request(error: RequestEntityTooLarge) -> ResponseReturnValue:
    return {"message": "The template is too large. Remove some questions or text."}, 413


def _load_request() -> tuple[UUID | None, Content]:
    body = DraftRequestSchema().load(request.get_json())
    return body["revision_id"], body["content"]


def _build_editor_data(editable: EditableTemplate) -> dict[str, Any]:
    return {
        "content": editable.content,
        "revisionId": editable.revision_id,
        "hasDraft": editable.draft is not None,
        "isActive": editable.template is None or editable.template.active,
        "versions": [
            {
                "version": version.version,
                "publishedDay": format_local_day(version.published_at),
                "questionCount": version.question_count,
            }
            for version in template_drafts.list_recent_versions(editable.id)
        ],
        "questionTypes": [
            {"type": question_type, "label": label, "iconName": icon_name}
            for question_type, (label, icon_name) in QUESTION_TYPE_LABELS.items()
        ],
        "urls": {
            "list": url_for(LIST_ENDPOINT),
            "copy": url_for(".save_copy"),
            "edit": url_for(".edit_template", template_id=editable.id),
            "save": url_for(".save_draft", template_id=editable.id),
            "publish": url_for(".publish_draft", template_id=editable.id),
            "discard": url_for(".discard_draft", template_id=editable.id),
        },
    }
