import socket
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest

from tests.factories import create_inspection, create_photo, create_work_order, update_record
from tests.notices.steps import (
    SMS_GATEWAY_ADDRESS,
    close_work_order,
    get_notice,
    run_periodic_delivery,
)
from walkdown import mail
from walkdown.domain.enums import NoticeStatus
from walkdown.extensions import db
from walkdown.models.base import get_current_time
from walkdown.services.notices.creation import resend_notice
from walkdown.services.notices.delivery import (
    MAX_ATTEMPT_COUNT,
    NoticeDeliveryError,
    send_test_message,
)
from walkdown.services.photo_files import get_photo_path
from walkdown.tasks.notices import deliver_notice


@pytest.fixture
def undelivered_notice(smtp_sink, email_party):
    """A notice whose first attempt failed. The SMTP server is still stopped."""
    smtp_sink.stop()
    create_inspection()
    return get_notice(email_party)


def list_recipients(smtp_sink):
    return [message["To"] for message in smtp_sink.messages]


def test_sent_notice_is_not_sent_again(smtp_sink, email_party):
    create_inspection()

    run_periodic_delivery()

    assert list_recipients(smtp_sink) == ["pat@example.com"]


def test_unreachable_mail_server_leaves_the_notice_pending(undelivered_notice):
    assert undelivered_notice.status == NoticeStatus.PENDING
    assert undelivered_notice.last_error.startswith("The mail server could not be reached")


def test_retry_succeeds_after_the_mail_server_recovers(undelivered_notice, smtp_sink, email_party):
    smtp_sink.start()

    run_periodic_delivery(current_time=undelivered_notice.next_attempt_at)

    notice = get_notice(email_party)
    assert (notice.status, notice.attempt_count, notice.last_error) == (NoticeStatus.SENT, 2, None)


def test_retry_waits_for_its_delay(undelivered_notice, email_party):
    run_periodic_delivery()

    assert get_notice(email_party).attempt_count == 1


def test_retry_delay_doubles_up_to_15_minutes(undelivered_notice, email_party):
    delays_in_minutes = []
    for _ in range(6):
        attempt_time = get_notice(email_party).next_attempt_at
        run_periodic_delivery(current_time=attempt_time)
        delay = get_notice(email_party).next_attempt_at - attempt_time
        delays_in_minutes.append(delay.total_seconds() / 60)

    assert delays_in_minutes == [1, 2, 4, 8, 15, 15]


def test_notice_fails_after_its_last_attempt(undelivered_notice, email_party):
    update_record(undelivered_notice, attempt_count=MAX_ATTEMPT_COUNT - 1)

    run_periodic_delivery(current_time=undelivered_notice.next_attempt_at)

    assert get_notice(email_party).status == NoticeStatus.FAILED


def test_temporary_refusal_leaves_the_notice_pending(smtp_sink, email_party):
    smtp_sink.replies_by_recipient["pat@example.com"] = "451 Try again later"

    create_inspection()

    assert get_notice(email_party).status == NoticeStatus.PENDING


def test_unresponsive_mail_server_times_out(smtp_sink, email_party, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.05)
    smtp_sink.stop()

    with socket.create_server(("127.0.0.1", smtp_sink.port)):
        create_inspection()

    assert "timed out" in get_notice(email_party).last_error


def test_sms_refusal_is_recorded_with_the_gateway_reply(smtp_sink, sms_party):
    smtp_sink.replies_by_recipient[SMS_GATEWAY_ADDRESS] = "550 Unknown subscriber"

    create_inspection()

    notice = get_notice(sms_party)
    assert notice.status == NoticeStatus.FAILED
    assert notice.last_error == "The message was refused: 550 Unknown subscriber"


def test_sms_refusal_affects_neither_upload_nor_email(
    api_client, smtp_sink, sms_party, email_party
):
    smtp_sink.replies_by_recipient[SMS_GATEWAY_ADDRESS] = "550 Unknown subscriber"

    response = close_work_order(api_client)

    assert response.status_code == 200
    assert list_recipients(smtp_sink) == ["pat@example.com"]


def test_sms_without_a_gateway_fails_and_names_the_setting(tenant, sms_party):
    update_record(tenant, sms_gateway_domain=None)

    create_inspection()

    notice = get_notice(sms_party)
    assert notice.status == NoticeStatus.FAILED
    assert "no SMS gateway" in notice.last_error


def test_failure_to_build_the_message_is_recorded(api_client, email_party):
    work_order = create_work_order()
    photo = create_photo(work_order.id)
    get_photo_path(photo, is_thumbnail=True).unlink()

    close_work_order(api_client, work_order, photoIds=[photo.id])

    assert get_notice(email_party).last_error == "The site could not prepare the message."


def test_concurrent_workers_send_a_notice_once(undelivered_notice, smtp_sink):
    smtp_sink.start()
    update_record(undelivered_notice, next_attempt_at=get_current_time())
    notice_key = (undelivered_notice.tenant_id, undelivered_notice.id)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: deliver_notice(*notice_key), range(8)))

    assert list_recipients(smtp_sink) == ["pat@example.com"]


def test_resend_uses_the_corrected_address(smtp_sink, email_party):
    smtp_sink.replies_by_recipient["pat@example.com"] = "550 No such mailbox"
    create_inspection()
    update_record(email_party, address="pat.lee@example.com")

    resend_notice(get_notice(email_party))

    assert list_recipients(smtp_sink) == ["pat.lee@example.com"]


def test_repeat_after_a_worker_crash_has_the_same_message_id(undelivered_notice, smtp_sink):
    smtp_sink.start()
    retry_time = undelivered_notice.next_attempt_at
    with patch.object(db.session, "commit", side_effect=SystemExit), pytest.raises(SystemExit):
        run_periodic_delivery(current_time=retry_time)

    run_periodic_delivery(current_time=retry_time)

    first_message, repeated_message = smtp_sink.messages
    assert repeated_message["Message-ID"] == first_message["Message-ID"]


def test_resend_has_a_new_message_id(smtp_sink, email_party):
    create_inspection()

    resend_notice(get_notice(email_party))

    first_message, resent_message = smtp_sink.messages
    assert resent_message["Message-ID"] != first_message["Message-ID"]


def test_test_message_reaches_either_channel(smtp_sink, email_party, sms_party):
    send_test_message(email_party)
    send_test_message(sms_party)

    assert list_recipients(smtp_sink) == ["pat@example.com", SMS_GATEWAY_ADDRESS]


def test_refused_test_message_raises_with_the_reply(smtp_sink, email_party):
    smtp_sink.replies_by_recipient["pat@example.com"] = "550 No such mailbox"

    with pytest.raises(NoticeDeliveryError, match="550 No such mailbox"):
        send_test_message(email_party)
