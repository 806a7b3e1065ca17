"""Reads one tenant's rows and delivered mail as JSON, for tests to assert on."""

from datetime import date
from email.message import EmailMessage
from typing import Any

from flask import current_app
from sqlalchemy import select

from walkdown import models
from walkdown.extensions import db
from walkdown.schemas.base import convert_to_camel_case

MODELS_BY_KEY = {
    "accounts": models.Account,
    "answers": models.Answer,
    "comments": models.Comment,
    "completionNotices": models.CompletionNotice,
    "groups": models.Group,
    "inspections": models.Inspection,
    "occurrences": models.Occurrence,
    "parties": models.InterestedParty,
    "photos": models.Photo,
    "resources": models.Resource,
    "revisions": models.Revision,
    "templates": models.Template,
    "workOrders": models.WorkOrder,
}


def serialize_record(record: models.Base) -> dict[str, Any]:
    values = {column.key: getattr(record, column.key) for column in record.__table__.columns}
    if isinstance(record, models.WorkOrder):
        values["number"] = record.display_number
    if isinstance(record, models.Template):
        values["sections"] = record.latest_version.sections
    return {
        convert_to_camel_case(name): value.isoformat() if isinstance(value, date) else value
        for name, value in values.items()
    }


def serialize_message(message: EmailMessage) -> dict[str, Any]:
    text = message.get_body(preferencelist=["plain"]).get_content()
    return {"to": message["To"], "subject": message["Subject"], "text": text}


def read_site_state() -> dict[str, Any]:
    state = {
        key: [serialize_record(record) for record in db.session.scalars(select(model))]
        for key, model in MODELS_BY_KEY.items()
    }
    mailboxes = {party["address"].partition("@")[0] for party in state["parties"]}
    state["mail"] = [
        serialize_message(message)
        for message in current_app.extensions["smtp_sink"].messages
        if message["To"].addresses[0].username in mailboxes
    ]
    return state
