"""A phone resends an upload whenever it has not seen the response."""

import pytest

from tests.factories import create_interested_party, create_template, list_records
from tests.payloads import (
    build_close_payload,
    build_comment_payload,
    build_inspection_payload,
    build_mutation_payload,
    build_photo_form,
    build_work_order_payload,
    create_id,
)
from tests.sync_helpers import list_values, run_concurrently, upload_json, upload_photo
from walkdown.models import Comment, CompletionNotice, Inspection, Photo, WorkOrder


@pytest.fixture(params=["one after the other", "concurrently"])
def repeat_upload(request):
    """Calls a function several times and returns its results."""
    if request.param == "concurrently":
        return lambda upload: run_concurrently(lambda _: upload(), range(10))
    return lambda upload: [upload(), upload()]


@pytest.fixture
def parties(tenant):
    return [create_interested_party(address=f"{name}@example.com") for name in ("ann", "bob")]


def assert_stored_once(model, results):
    [record] = list_records(model)
    assert set(list_values(results, "serverId")) == {str(record.id)}


def list_notice_addresses():
    return sorted(notice.address for notice in list_records(CompletionNotice))


def test_photo_is_stored_once(api_client, repeat_upload):
    owner_id, photo_id = create_id(), create_id()

    results = repeat_upload(
        lambda: upload_photo(api_client, build_photo_form(owner_id, id=photo_id))
    )

    assert_stored_once(Photo, results)


def test_comment_is_stored_once(api_client, work_order, repeat_upload):
    payload = build_comment_payload(work_order.id)

    results = repeat_upload(lambda: upload_json(api_client, "/comments", payload))

    assert_stored_once(Comment, results)


def test_work_order_is_stored_once(api_client, account, repeat_upload):
    payload = build_work_order_payload(account)

    results = repeat_upload(lambda: upload_json(api_client, "/workorders", payload))

    assert_stored_once(WorkOrder, results)


def test_inspection_is_stored_once(api_client, account, repeat_upload):
    payload = build_inspection_payload(create_template(), account)

    results = repeat_upload(lambda: upload_json(api_client, "/inspections", payload))

    assert_stored_once(Inspection, results)


def test_close_creates_one_notice_for_each_party(api_client, work_order, parties, repeat_upload):
    payload = build_close_payload(work_order)

    repeat_upload(lambda: upload_json(api_client, "/workorders", payload))

    assert list_notice_addresses() == [party.address for party in parties]


def test_inspection_creates_one_notice_for_each_party(api_client, account, parties, repeat_upload):
    payload = build_inspection_payload(create_template(), account)

    repeat_upload(lambda: upload_json(api_client, "/inspections", payload))

    assert list_notice_addresses() == [party.address for party in parties]


def test_last_allowed_photo_can_be_resent(api_client):
    answer_id = create_id()
    for _ in range(5):
        result = upload_photo(api_client, build_photo_form(answer_id, ownerType="answer"))

    form = build_photo_form(answer_id, ownerType="answer", id=result["serverId"])

    assert upload_photo(api_client, form) == result


def test_replay_does_not_undo_a_later_change(api_client, second_api_client, work_order):
    payload = build_mutation_payload(work_order, title="Earlier")
    upload_json(api_client, "/workorders", payload)
    upload_json(second_api_client, "/workorders", build_mutation_payload(work_order, title="Later"))

    result = upload_json(api_client, "/workorders", payload)

    assert (result["hasConflict"], result["workOrder"]["title"]) == (False, "Later")


def test_replay_reports_the_original_conflict(api_client, second_api_client, work_order):
    payload = build_close_payload(work_order)
    upload_json(second_api_client, "/workorders", build_close_payload(work_order))
    first_result = upload_json(api_client, "/workorders", payload)

    assert upload_json(api_client, "/workorders", payload) == first_result | {"hasConflict": True}


def test_replay_is_recognised_before_validation(api_client, work_order):
    payload = build_mutation_payload(work_order, title="Applied")
    upload_json(api_client, "/workorders", payload)

    result = upload_json(api_client, "/workorders", {**payload, "title": ""})

    assert result["workOrder"]["title"] == "Applied"
