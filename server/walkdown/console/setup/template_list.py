from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from walkdown.console.access import get_user
from walkdown.console.last_list import build_return_url, remember_list_url
from walkdown.console.setup.list_query import get_list_query
from walkdown.console.setup.messages import flash_status_change
from walkdown.models import Template
from walkdown.services.records import get_record
from walkdown.services.setup import lists
from walkdown.services.setup.template_drafts import create_draft_copy, get_editable_template
from walkdown.services.setup.templates import set_template_active

blueprint = Blueprint("templates", __name__, url_prefix="/templates")


@blueprint.get("")
def list_templates() -> ResponseReturnValue:
    remember_list_url()
    query = get_list_query()
    page = lists.list_templates(query)
    return render_template("setup/template_list.html", query=query, page=page)


@blueprint.post("/<uuid:template_id>/duplicate")
def duplicate_template(template_id: UUID) -> ResponseReturnValue:
    draft = create_draft_copy(get_user(), get_editable_template(template_id).content)
    flash("This is your copy. Publish it when it’s ready.")
    return redirect(url_for("console.setup.template_editor.edit_template", template_id=draft.id))


@blueprint.post("/<uuid:template_id>/activate", defaults={"active": True})
@blueprint.post("/<uuid:template_id>/deactivate", defaults={"active": False})
def change_status(template_id: UUID, active: bool) -> ResponseReturnValue:
    template = get_record(Template, template_id)
    set_template_active(template, active)
    flash_status_change(template.name, active)
    return redirect(build_return_url(".list_templates"))
