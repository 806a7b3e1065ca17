import pytest
import requests

from tests.factories import (
    create_account,
    create_interested_party,
    create_template,
    list_records,
)
from tests.payloads import build_inspection_payload
from tests.production.phone import sign_in
from tests.production.processes import TIMEOUT_SECONDS
from tests.sync_helpers import wait_until
from walkdown.domain.enums import NoticeStatus
from walkdown.extensions import db
from walkdown.models import CompletionNotice


@pytest.fixture
def upload_inspections(phone):
    """Return a function that uploads inspections, each of which creates one notice."""
    create_interested_party()
    template, account = create_template(), create_account()

    def upload(inspection_count):
        for _ in range(inspection_count):
            payload = build_inspection_payload(template, account)
            phone.upload("/inspections", payload).raise_for_status()

    return upload


def list_notices():
    db.session.expire_all()
    return list_records(CompletionNotice)


def wait_until_notices_are_sent():
    wait_until(
        lambda: {notice.status for notice in list_notices()} == {NoticeStatus.SENT}, TIMEOUT_SECONDS
    )


def test_two_workers_send_each_notice_once(celery_worker, smtp_sink, upload_inspections):
    upload_inspections(20)

    wait_until_notices_are_sent()
    assert len(smtp_sink.messages) == 20


def test_notices_arrive_after_redis_recovers(
    celery_worker, redis_server, smtp_sink, upload_inspections
):
    upload_inspections(7)
    redis_server.kill()
    upload_inspections(3)

    redis_server.start()

    wait_until_notices_are_sent()
    assert len(smtp_sink.messages) == 10


def test_notices_arrive_after_the_mail_server_recovers(
    celery_worker, smtp_sink, upload_inspections
):
    smtp_sink.stop()
    upload_inspections(3)
    wait_until(lambda: all(notice.last_error for notice in list_notices()))

    smtp_sink.start()

    wait_until_notices_are_sent()
    assert len(smtp_sink.messages) == 3


def test_notices_arrive_after_the_worker_restarts(celery_worker, smtp_sink, upload_inspections):
    celery_worker.kill()
    upload_inspections(3)

    celery_worker.start()

    wait_until_notices_are_sent()
    assert len(smtp_sink.messages) == 3


def test_uploads_succeed_while_redis_is_unresponsive(redis_server, upload_inspections, request):
    request.addfinalizer(redis_server.kill)
    redis_server.suspend()

    upload_inspections(3)

    assert len(list_notices()) == 3


def test_sign_in_succeeds_without_redis(web_server, redis_server, user):
    redis_server.kill()

    assert sign_in(web_server.url, user.username).status_code == 200


def test_failed_sign_ins_are_limited_without_redis(web_server, redis_server, user):
    redis_server.kill()

    for _ in range(10):
        sign_in(web_server.url, user.username, "wrong password")

    assert sign_in(web_server.url, user.username).status_code == 429


def test_server_stays_ready_without_redis(web_server, redis_server):
    redis_server.kill()

    response = requests.get(f"{web_server.url}/ready")

    assert (response.status_code, response.json()["status"]) == (200, "degraded")
