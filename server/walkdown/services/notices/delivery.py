"""Sends completion notices, and records the result of each attempt."""

import logging
import smtplib
from datetime import timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import ColumnElement, and_, any_, func, or_, select

from walkdown.domain.enums import NoticeChannel, NoticeStatus
from walkdown.extensions import db
from walkdown.mail import SiteMessage, send_message
from walkdown.models import CompletionNotice, InterestedParty, Photo, Tenant
from walkdown.models.base import get_current_time
from walkdown.services.notices.emails import build_notice_email, build_test_email
from walkdown.services.notices.sms import build_notice_sms, build_test_sms
from walkdown.services.tenants import get_current_tenant

PHOTO_TIMEOUT = timedelta(minutes=15)
MAX_RETRY_DELAY_SECONDS = 15 * 60
# About three days of retries at the longest delay.
MAX_ATTEMPT_COUNT = 300

logger = logging.getLogger(__name__)


class NoticeDeliveryError(Exception):
    """A message was not sent. The exception's text is shown in the console."""

    def __init__(self, message: str, *, is_permanent: bool = False) -> None:
        super().__init__(message)
        self.is_permanent = is_permanent


def list_due_notice_keys() -> list[tuple[UUID, UUID]]:
    """Return `(tenant_id, notice_id)` of every tenant's notices that can be sent now."""
    rows = db.session.execute(
        select(CompletionNotice.tenant_id, CompletionNotice.id)
        .where(_build_due_condition())
        .order_by(CompletionNotice.next_attempt_at)
        .execution_options(all_tenants=True)
    )
    return [(tenant_id, notice_id) for tenant_id, notice_id in rows]


def deliver_notice(notice_id: UUID) -> None:
    """Make one attempt to send the notice, if it is due.

    The row stays locked until the result is committed, so any other worker skips it.
    """
    notice = db.session.scalar(
        select(CompletionNotice)
        .where(CompletionNotice.id == notice_id, _build_due_condition())
        .with_for_update(skip_locked=True)
    )
    if notice is None:
        return

    notice.attempt_count += 1
    try:
        _submit_message(_build_notice_message(notice))
    except NoticeDeliveryError as error:
        logger.warning("Attempt %d of notice %s failed: %s", notice.attempt_count, notice_id, error)
        _record_failure(notice, error)
    except Exception:
        logger.exception("Cannot build the message of notice %s", notice_id)
        _record_failure(notice, NoticeDeliveryError("The site could not prepare the message."))
    else:
        notice.status = NoticeStatus.SENT
        notice.sent_at = get_current_time()
        notice.last_error = None
    db.session.commit()


def send_test_message(party: InterestedParty) -> None:
    """Send a test message to `party` now, or raise NoticeDeliveryError."""
    tenant = get_current_tenant()
    if party.channel == NoticeChannel.SMS:
        _require_sms_gateway(tenant)
        _submit_message(build_test_sms(tenant, party))
    else:
        _submit_message(build_test_email(tenant, party))


def _build_due_condition() -> ColumnElement[bool]:
    now = get_current_time()
    received_photo_count = (
        select(func.count(Photo.id))
        .where(Photo.tenant_id == CompletionNotice.tenant_id)
        .where(Photo.id == any_(CompletionNotice.photo_ids))
        .scalar_subquery()
    )
    return and_(
        CompletionNotice.status == NoticeStatus.PENDING,
        CompletionNotice.next_attempt_at <= now,
        or_(
            received_photo_count == func.cardinality(CompletionNotice.photo_ids),
            CompletionNotice.created_at <= now - PHOTO_TIMEOUT,
        ),
    )


def _build_notice_message(notice: CompletionNotice) -> SiteMessage:
    tenant = get_current_tenant()
    if notice.channel == NoticeChannel.SMS:
        _require_sms_gateway(tenant)
        message = build_notice_sms(tenant, notice)
    else:
        message = build_notice_email(tenant, notice)
    # Every attempt has the same Message-ID, so that a mail system can discard a repeat. A resend
    # has a new one, so that it is not discarded.
    message.msgId = f"<{notice.id}.{notice.resend_count}@{tenant.host_name}>"
    return message


def _require_sms_gateway(tenant: Tenant) -> None:
    if not tenant.sms_gateway_domain:
        raise NoticeDeliveryError(
            "This site has no SMS gateway. An admin can add one in Settings.", is_permanent=True
        )


def _submit_message(message: SiteMessage) -> None:
    try:
        send_message(message)
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, reply_text)] = error.recipients.values()
        raise _build_refusal_error(reply_code, reply_text) from error
    except smtplib.SMTPDataError as error:
        raise _build_refusal_error(error.smtp_code, error.smtp_error) from error
    except smtplib.SMTPResponseException as error:
        # The login or the sender was refused. The notice can go once the settings are corrected.
        reply = _format_reply(error.smtp_code, error.smtp_error)
        raise NoticeDeliveryError(f"The mail server refused this site: {reply}") from error
    except OSError as error:
        reason = error.strerror or error
        raise NoticeDeliveryError(f"The mail server could not be reached: {reason}") from error


def _build_refusal_error(reply_code: int, reply_text: bytes | str) -> NoticeDeliveryError:
    return NoticeDeliveryError(
        f"The message was refused: {_format_reply(reply_code, reply_text)}",
        is_permanent=reply_code >= 500,
    )


def _format_reply(reply_code: int, reply_text: bytes | str) -> str:
    text = reply_text.decode(errors="replace") if isinstance(reply_text, bytes) else reply_text
    return f"{reply_code} {text}"


def _record_failure(notice: CompletionNotice, error: NoticeDeliveryError) -> None:
    notice.last_error = str(error)
    if error.is_permanent or notice.attempt_count >= MAX_ATTEMPT_COUNT:
        notice.status = NoticeStatus.FAILED
        return
    delay_seconds = current_app.config["NOTICE_RETRY_SECONDS"] * 2 ** (notice.attempt_count - 1)
    delay = timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
    notice.next_attempt_at = get_current_time() + delay
