"""Completion notices as text messages, addressed to the site's SMTP-to-SMS gateway."""

import re

from walkdown.domain.formatting import format_score, truncate_text
from walkdown.mail import SiteMessage
from walkdown.models import CompletionNotice, Inspection, InterestedParty, Tenant

MAX_SMS_LENGTH = 160
MAX_ACCOUNT_NAME_LENGTH = 36
MAX_PERSON_NAME_LENGTH = 24
# The single-character ellipsis is not in the GSM alphabet, and would limit an SMS to 70 characters.
ELLIPSIS = "..."


def build_notice_sms(tenant: Tenant, notice: CompletionNotice) -> SiteMessage:
    """Build the SMS. A long title is truncated, so that the outcome is always complete."""
    if notice.inspection is not None:
        title = notice.inspection.version.name
        attribution = _format_attribution(notice.inspection.account.name, notice.completed_by_name)
        outcome = f": completed {attribution}. {_format_inspection_result(notice.inspection)}."
    elif notice.work_order is not None:
        title = f"{notice.work_order.display_number} {notice.work_order.title}"
        attribution = _format_attribution(notice.work_order.account.name, notice.completed_by_name)
        outcome = f": closed {attribution}."
    else:
        raise ValueError(f"Notice {notice.id} has neither inspection_id nor work_order_id")
    text = _format_line(title, MAX_SMS_LENGTH - len(outcome)) + outcome
    return _build_sms(tenant, notice.address, text)


def build_test_sms(tenant: Tenant, party: InterestedParty) -> SiteMessage:
    text = f"Test message from Walkdown. This number gets completion notices from {tenant.name}."
    return _build_sms(tenant, party.address, _format_line(text, MAX_SMS_LENGTH))


def _build_sms(tenant: Tenant, phone_number: str, text: str) -> SiteMessage:
    digits = re.sub(r"[^0-9]", "", phone_number)
    return SiteMessage(
        sender_name=tenant.name,
        recipient=f"{digits}@{tenant.sms_gateway_domain}",
        # Gateways put the subject in front of the text, where it would count towards the limit.
        subject="",
        body=text,
    )


def _format_attribution(account_name: str, person_name: str) -> str:
    return (
        f"at {_format_line(account_name, MAX_ACCOUNT_NAME_LENGTH)}"
        f" by {_format_line(person_name, MAX_PERSON_NAME_LENGTH)}"
    )


def _format_inspection_result(inspection: Inspection) -> str:
    return f"{format_score(inspection.score_percent)}, {inspection.failed_answer_count} failed"


def _format_line(text: str, max_length: int) -> str:
    return truncate_text(" ".join(text.split()), max_length, ELLIPSIS)
