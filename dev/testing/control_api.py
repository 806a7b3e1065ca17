"""Endpoints through which tests do what an admin does in the console, on the same services."""

import re
from datetime import date
from typing import Any
from uuid import UUID

from flask import Blueprint, request
from sqlalchemy import select

from dev.demo import load_demo_site
from dev.testing.site_state import read_site_state, serialize_record
from walkdown.domain.enums import Frequency, NoticeChannel, Priority, Role
from walkdown.extensions import db
from walkdown.models import Account, Template, User, WorkOrder
from walkdown.models.tenant_scope import set_current_tenant_id
from walkdown.services import logins, restores, tenants
from walkdown.services.records import get_record
from walkdown.services.setup import (
    accounts,
    groups,
    interested_parties,
    people,
    schedules,
    templates,
)
from walkdown.services.work_orders import actions, comments

Json = dict[str, Any]

PARSERS_BY_KEY_SUFFIX = {
    "_id": UUID,
    "_ids": lambda values: [UUID(value) for value in values],
    "_date": date.fromisoformat,
    "channel": NoticeChannel,
    "frequency": Frequency,
    "priority": Priority,
    "role": Role,
}

control_blueprint = Blueprint("control", __name__, url_prefix="/test-control")


def parse_value(key: str, value: object) -> object:
    for suffix, parse in PARSERS_BY_KEY_SUFFIX.items():
        if key.endswith(suffix) and value is not None:
            return parse(value)
    return value


def read_values() -> Json:
    """Return the JSON body with snake_case keys and typed values."""
    values = {re.sub("([A-Z])", r"_\1", key).lower(): value for key, value in request.json.items()}
    return {key: parse_value(key, value) for key, value in values.items()}


def get_supervisor() -> User:
    return logins.find_user_by_username("supervisor")


def get_action_arguments(work_order_id: UUID) -> tuple[User, UUID, int]:
    return get_supervisor(), work_order_id, get_record(WorkOrder, work_order_id).version


@control_blueprint.before_request
def select_tenant() -> None:
    if tenant := tenants.find_tenant_by_host_name(request.host):
        set_current_tenant_id(tenant.id)


@control_blueprint.post("/tenant")
def create_tenant() -> Json:
    tenant = tenants.create_tenant(request.host, request.json["name"])
    db.session.commit()
    return serialize_record(tenant)


@control_blueprint.post("/demo-tenant")
def create_demo_tenant() -> Json:
    load_demo_site(request.host)
    return {}


@control_blueprint.post("/tenant/update")
def update_tenant() -> Json:
    tenant = tenants.get_current_tenant()
    for name, value in read_values().items():
        setattr(tenant, name, value)
    db.session.commit()
    return serialize_record(tenant)


@control_blueprint.get("/state")
def get_state() -> Json:
    return read_site_state()


@control_blueprint.post("/groups")
def create_group() -> Json:
    return serialize_record(groups.save_group(request.json["name"]))


@control_blueprint.post("/users")
def create_user() -> Json:
    values = read_values()
    login = people.LoginValues(values["username"], values["role"], values["password"])
    resource = people.save_person(people.PersonValues(values["name"], values["group_id"], login))
    user = people.find_user_of_resource(resource)
    return {"id": user.id, "username": user.username, "resourceId": resource.id}


@control_blueprint.post("/accounts")
def create_account() -> Json:
    return serialize_record(accounts.save_account(accounts.AccountValues(**read_values())))


@control_blueprint.post("/accounts/<uuid:account_id>/deactivate")
def deactivate_account(account_id: UUID) -> Json:
    accounts.set_account_active(get_record(Account, account_id), False)
    return {}


@control_blueprint.post("/parties")
def create_party() -> Json:
    values = interested_parties.PartyValues(**read_values())
    return serialize_record(interested_parties.save_party(values))


@control_blueprint.post("/schedules")
def create_schedule() -> Json:
    return serialize_record(schedules.save_schedule(schedules.ScheduleValues(**read_values())))


@control_blueprint.post("/templates")
def publish_template() -> Json:
    template_id = request.json.get("id")
    template = templates.publish_template(request.json, template_id and UUID(template_id))
    return serialize_record(template)


@control_blueprint.post("/templates/<uuid:template_id>/deactivate")
def deactivate_template(template_id: UUID) -> Json:
    templates.set_template_active(get_record(Template, template_id), False)
    return {}


@control_blueprint.post("/workorders")
def create_work_order() -> Json:
    return serialize_record(actions.create_work_order(get_supervisor(), read_values()))


@control_blueprint.post("/workorders/<uuid:work_order_id>/edit")
def edit_work_order(work_order_id: UUID) -> Json:
    actions.edit_work_order(*get_action_arguments(work_order_id), read_values())
    return {}


@control_blueprint.post("/workorders/<uuid:work_order_id>/close")
def close_work_order(work_order_id: UUID) -> Json:
    resolution = request.json["resolution"]
    actions.close_work_order(*get_action_arguments(work_order_id), resolution)
    return {}


@control_blueprint.post("/workorders/<uuid:work_order_id>/reopen")
def reopen_work_order(work_order_id: UUID) -> Json:
    actions.reopen_work_order(*get_action_arguments(work_order_id))
    return {}


@control_blueprint.post("/workorders/<uuid:work_order_id>/comments")
def add_comment(work_order_id: UUID) -> Json:
    return {"id": comments.add_comment(get_supervisor(), work_order_id, request.json["body"])}


@control_blueprint.post("/logins/revoke")
def revoke_logins() -> Json:
    for user in db.session.scalars(select(User)).all():
        logins.revoke_user_logins(user)
    db.session.commit()
    return {}


@control_blueprint.post("/cursors/invalidate")
def invalidate_cursors() -> Json:
    restores.invalidate_cursors(tenants.get_current_tenant())
    return {}
