from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import create_photo, create_work_order
from tests.notices.steps import close_work_order, get_notice, run_periodic_delivery

PHOTO_IDS = [uuid4(), uuid4()]


@pytest.fixture
def work_order(api_client, email_party, outbox):
    """A work order that was closed before either of its two photos arrived."""
    work_order = create_work_order()
    close_work_order(api_client, work_order, photoIds=PHOTO_IDS)
    return work_order


def test_notice_waits_while_a_listed_photo_is_missing(work_order, outbox):
    create_photo(work_order.id, id=PHOTO_IDS[0])

    run_periodic_delivery()

    assert outbox == []


def test_notice_is_sent_when_the_last_listed_photo_arrives(work_order, outbox):
    for photo_id in PHOTO_IDS:
        create_photo(work_order.id, id=photo_id)

    [message] = outbox
    assert len(message.jpegs_by_content_id) == 2


def test_notice_is_sent_without_its_photos_after_15_minutes(work_order, email_party, outbox):
    run_periodic_delivery(current_time=get_notice(email_party).created_at + timedelta(minutes=15))

    [message] = outbox
    assert "Not shown here: 2 photos." in message.html
