"""Steps that the completion notice tests share."""

import time_machine
from sqlalchemy import select

from tests.factories import create_work_order
from tests.payloads import build_close_payload
from walkdown.extensions import db
from walkdown.models import CompletionNotice
from walkdown.models.base import get_current_time
from walkdown.tasks.notices import enqueue_due_notices

SMS_GATEWAY_ADDRESS = "13125550142@sms.example.com"


def close_work_order(api_client, work_order=None, **overrides):
    payload = build_close_payload(work_order or create_work_order(), **overrides)
    return api_client.post("/workorders", json=payload)


def get_notice(party):
    db.session.expire_all()
    return db.session.scalars(
        select(CompletionNotice).filter_by(interested_party_id=party.id)
    ).one()


def run_periodic_delivery(current_time=None):
    with time_machine.travel(current_time or get_current_time(), tick=False):
        enqueue_due_notices()


def get_text_part(message):
    return message.get_body("plain").get_content().strip()


def get_html_part(message):
    return message.get_body("html").get_content()
