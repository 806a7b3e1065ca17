from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import create_comment, create_inspection, create_template, list_records
from tests.payloads import (
    build_close_payload,
    build_comment_payload,
    build_inspection_payload,
    build_photo_form,
)
from tests.sync_helpers import download_items, list_values, upload_json, upload_photo
from walkdown.models import Inspection

IMPLAUSIBLE_TIMES = {
    "1970": "1970-01-01T00:00:00.000Z",
    "next year": (datetime.now(UTC) + timedelta(days=365)).isoformat(),
    "year 1": "0001-01-01T00:00:00+14:00",
    "year 9999": "9999-12-31T23:59:59-12:00",
}

pytestmark = pytest.mark.parametrize(
    "implausible_time", IMPLAUSIBLE_TIMES.values(), ids=IMPLAUSIBLE_TIMES
)


def upload_inspection(client, template, account, time):
    payload = build_inspection_payload(template, account, startedAt=time, completedAt=time)
    upload_json(client, "/inspections", payload)


def test_inspection_takes_the_time_of_receipt(api_client, account, implausible_time):
    upload_inspection(api_client, create_template(), account, implausible_time)

    [inspection] = list_records(Inspection)
    assert inspection.started_at == inspection.completed_at == inspection.received_at


def test_next_inspection_still_becomes_the_previous_one(api_client, account, implausible_time):
    template = create_template()
    upload_inspection(api_client, template, account, implausible_time)

    next_inspection = create_inspection(template, account=account)

    items = download_items(api_client, "previousinspections")
    assert list_values(items, "inspectionId") == [str(next_inspection.id)]


def test_closed_work_order_is_in_a_full_download(api_client, work_order, implausible_time):
    upload_json(
        api_client, "/workorders", build_close_payload(work_order, completedAt=implausible_time)
    )

    assert list_values(download_items(api_client, "workorders"), "status") == ["completed"]


def test_comment_is_ordered_by_its_time_of_receipt(api_client, work_order, implausible_time):
    payload = build_comment_payload(work_order.id, body="Second", createdAt=implausible_time)

    create_comment(work_order, "First")
    upload_json(api_client, "/comments", payload)
    create_comment(work_order, "Third")

    assert [comment.body for comment in work_order.comments] == ["First", "Second", "Third"]


def test_photo_is_accepted(api_client, work_order, implausible_time):
    upload_photo(api_client, build_photo_form(work_order.id, takenAt=implausible_time))

    assert len(work_order.photos) == 1
