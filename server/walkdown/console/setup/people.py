from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from walkdown.console.access import get_user
from walkdown.console.fields import PASSWORD_HINT, render_form
from walkdown.console.last_list import build_return_url, remember_list_url
from walkdown.console.setup.fields import catch_field_errors
from walkdown.console.setup.list_query import get_list_query
from walkdown.console.setup.messages import flash_status_change
from walkdown.console.setup.person_form import ROLE_LABELS, PersonForm
from walkdown.domain.enums import Role
from walkdown.errors import ValidationFailedError
from walkdown.models import Resource
from walkdown.services.records import get_record
from walkdown.services.setup import lists, people

blueprint = Blueprint("people", __name__, url_prefix="/people")


@blueprint.get("")
def list_people() -> ResponseReturnValue:
    remember_list_url()
    query = get_list_query()
    page = lists.list_people(query)
    return render_template(
        "setup/person_list.html", query=query, page=page, role_labels=ROLE_LABELS
    )


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:resource_id>", methods=["GET", "POST"])
def edit_person(resource_id: UUID | None = None) -> ResponseReturnValue:
    resource = get_record(Resource, resource_id) if resource_id else None
    user = people.find_user_of_resource(resource) if resource else None
    form = PersonForm(resource, user)
    if form.validate_on_submit():
        with catch_field_errors(form):
            resource = people.save_person(form.build_values(), resource)
            flash(f"Saved {resource.name}.")
            if get_user().role != Role.ADMIN:
                return redirect(url_for("console.dashboard.show_dashboard"))
            return redirect(build_return_url(".list_people"))
    return render_form(
        "setup/person_form.html",
        form,
        resource=resource,
        is_last_admin=user is not None and people.is_last_admin(user),
        password_hint=PASSWORD_HINT,
    )


@blueprint.post("/<uuid:resource_id>/activate", defaults={"active": True})
@blueprint.post("/<uuid:resource_id>/deactivate", defaults={"active": False})
def change_status(resource_id: UUID, active: bool) -> ResponseReturnValue:
    resource = get_record(Resource, resource_id)
    try:
        people.set_person_active(resource, active)
    except ValidationFailedError as error:
        flash(error.message, "error")
    else:
        flash_status_change(resource.name, active)
    return redirect(build_return_url(".list_people"))
