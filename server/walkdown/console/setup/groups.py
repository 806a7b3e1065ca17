from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from walkdown.console.fields import TextField, render_form
from walkdown.console.setup.fields import NAME_VALIDATORS, catch_field_errors
from walkdown.console.setup.messages import flash_status_change
from walkdown.console.setup.record_form import RecordForm
from walkdown.models import Group
from walkdown.services.records import get_record
from walkdown.services.setup.groups import (
    list_active_members,
    list_group_summaries,
    save_group,
    set_group_active,
)

blueprint = Blueprint("groups", __name__, url_prefix="/groups")


class GroupForm(RecordForm):
    name = TextField("Name", NAME_VALIDATORS)


@blueprint.get("")
def list_groups() -> ResponseReturnValue:
    return render_template("setup/group_list.html", summaries=list_group_summaries())


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:group_id>", methods=["GET", "POST"])
def edit_group(group_id: UUID | None = None) -> ResponseReturnValue:
    group = get_record(Group, group_id) if group_id else None
    form = GroupForm(group)
    if form.validate_on_submit():
        with catch_field_errors(form):
            group = save_group(form.data["name"], group)
            flash(f"Saved {group.name}.")
            return redirect(url_for(".list_groups"))
    members = list_active_members(group) if group else []
    return render_form("setup/group_form.html", form, group=group, members=members)


@blueprint.post("/<uuid:group_id>/activate", defaults={"active": True})
@blueprint.post("/<uuid:group_id>/deactivate", defaults={"active": False})
def change_status(group_id: UUID, active: bool) -> ResponseReturnValue:
    group = get_record(Group, group_id)
    set_group_active(group, active)
    flash_status_change(group.name, active)
    return redirect(url_for(".list_groups"))
