"""Committed records in the current tenant. Keyword overrides are column or relationship names."""

from io import BytesIO
from itertools import count
from uuid import uuid4

from sqlalchemy import select

from tests.payloads import build_inspection_payload, build_jpeg, create_id
from walkdown import models
from walkdown.api.tokens import create_session
from walkdown.domain.enums import Frequency, NoticeChannel, PhotoOwnerType, WorkOrderStatus
from walkdown.extensions import db
from walkdown.models.base import get_current_time
from walkdown.models.tenant_scope import set_current_tenant_id
from walkdown.schemas.inspections import InspectionUploadSchema
from walkdown.services.changes import commit_changes
from walkdown.services.inspections import store_inspection
from walkdown.services.logins import create_login, hash_password
from walkdown.services.photos import store_photo
from walkdown.services.records import get_record
from walkdown.services.setup.templates import publish_template
from walkdown.services.work_orders import actions
from walkdown.services.work_orders.comments import add_comment

PASSWORD = "a password for pytest"

_sequence = count(1)


def save_record(record):
    db.session.add(record)
    commit_changes()
    return record


def update_record(record, **values):
    for name, value in values.items():
        setattr(record, name, value)
    return save_record(record)


def list_records(model):
    return db.session.scalars(select(model)).all()


def create_tenant(host_name="localhost", name="Lakeview Schools", **overrides):
    """Create a tenant and make it the current one."""
    tenant = models.Tenant(host_name=host_name, name=name, **overrides)
    db.session.add(tenant)
    db.session.commit()
    set_current_tenant_id(tenant.id)
    return tenant


def create_group(name="Maintenance", **overrides):
    return save_record(models.Group(name=name, **overrides))


def create_resource(name="Sam Okafor", **overrides):
    return save_record(models.Resource(name=name, **overrides))


def create_account(name="Northside Middle School", code=None, **overrides):
    return save_record(models.Account(name=name, code=code or f"A-{next(_sequence)}", **overrides))


def create_user(username=None, display_name="Dana Reyes", password=PASSWORD, **overrides):
    if not overrides.keys() & {"resource", "resource_id"}:
        overrides["resource"] = create_resource(display_name)
    user = models.User(
        username=username or f"user{next(_sequence)}",
        display_name=display_name,
        password_hash=hash_password(password),
        **overrides,
    )
    return save_record(user)


def get_default_user():
    return db.session.scalar(select(models.User).order_by(models.User.created_at)) or create_user()


def get_default_account():
    return db.session.scalar(select(models.Account).limit(1)) or create_account()


def create_api_client(app, user, installation_id=None):
    """Return a test client that is one signed-in phone of `user`."""
    access_token = create_session(create_login(user, installation_id))["access_token"]
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
    return client


def build_question(**overrides):
    """Keyword overrides are camelCase JSON keys."""
    return {
        "id": create_id(),
        "text": "Are all exit signs lit?",
        "type": "yesNo",
        "required": False,
        "weight": 1,
        **dict.fromkeys(["maxScore", "choices", "failedChoices", "unit", "minValue", "maxValue"]),
        **overrides,
    }


def build_template_content(questions=None, name="Monthly fire safety check"):
    questions = [build_question()] if questions is None else questions
    return {"name": name, "sections": [{"title": "General", "questions": questions}]}


def create_template(questions=None, name="Monthly fire safety check", template_id=None):
    return publish_template(build_template_content(questions, name), template_id)


def create_work_order(account=None, created_by=None, **overrides):
    """Create a work order at version 1. No completion notice is written."""
    user = created_by or get_default_user()
    account_id = overrides.get("account_id") or (account or get_default_account()).id
    values = {"title": "Repair the kitchen tap", "account_id": account_id, **overrides}
    work_order = actions.create_work_order(user, values)
    if overrides.get("status") == WorkOrderStatus.COMPLETED:
        overrides = {
            "resolution": "Replaced the washer.",
            "completed_at": get_current_time(),
            "completed_by_id": user.id,
            **overrides,
        }
    return update_record(work_order, **overrides)


def create_comment(work_order, body="Parts are on order.", author=None, created_at=None):
    author = author or get_default_user()
    comment_id = add_comment(author, work_order.id, body, created_at=created_at)
    return get_record(models.Comment, comment_id)


def create_photo(owner_id, owner_type=PhotoOwnerType.WORK_ORDER, id=None, content=None):
    photo_id = id or uuid4()
    file = BytesIO(content or build_jpeg())
    store_photo(get_default_user(), photo_id, owner_type, owner_id, get_current_time(), file)
    return get_record(models.Photo, photo_id)


def create_inspection(
    template=None, values=None, account=None, inspector=None, completed_at=None, **overrides
):
    """Store an upload. `values` and `overrides` are those of `build_inspection_payload`."""
    if completed_at is not None:
        overrides = {"completedAt": completed_at.isoformat(), **overrides}
    payload = build_inspection_payload(
        template or create_template(), account or get_default_account(), values, **overrides
    )
    upload = InspectionUploadSchema().load(payload)
    store_inspection(inspector or get_default_user(), upload)
    return get_record(models.Inspection, upload["id"])


def create_interested_party(**overrides):
    defaults = {"name": "Pat Lee", "channel": NoticeChannel.EMAIL, "address": "pat@example.com"}
    return save_record(models.InterestedParty(**{**defaults, **overrides}))


def create_schedule(template=None, **overrides):
    defaults = {
        "template_id": overrides.get("template_id") or (template or create_template()).id,
        "account_ids": [get_default_account().id],
        "frequency": Frequency.DAILY,
        "start_date": get_current_time().date(),
    }
    return save_record(models.Schedule(**{**defaults, **overrides}))


def create_occurrence(schedule=None, **overrides):
    schedule = schedule or create_schedule()
    defaults = {
        "schedule_id": schedule.id,
        "template_id": schedule.template_id,
        "account_id": schedule.account_ids[0],
        "due_date": get_current_time().date(),
    }
    return save_record(models.Occurrence(**{**defaults, **overrides}))


def create_record_of_each_entity():
    """Give every download endpoint an item, with all of its nested lists filled."""
    create_group()
    create_resource()
    create_occurrence()
    create_inspection(values=[False])
    work_order = create_work_order()
    create_comment(work_order)
    create_photo(work_order.id)
