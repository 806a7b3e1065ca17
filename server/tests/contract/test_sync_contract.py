import pytest

from tests import payloads
from tests.sync_helpers import (
    build_bearer_header,
    download_cursor,
    download_items,
    download_page,
    get_error,
    get_invalid_fields,
    list_values,
    sign_in,
    upload_json,
    upload_photo,
)
from walkdown.schemas.downloads import PAGE_SCHEMAS


def upload_from_another_phone(client, payload):
    headers = build_bearer_header(sign_in(client).json["accessToken"])
    assert client.post("/workorders", json=payload, headers=headers).status_code == 200


@pytest.mark.parametrize("entity_name", PAGE_SCHEMAS)
def test_page_matches_its_schema(api_client, work_order, entity_name):
    assert PAGE_SCHEMAS[entity_name]().validate(download_page(api_client, entity_name)) == {}


def test_only_a_full_download_has_a_total_count(api_client):
    first_page = download_page(api_client, "accounts")
    next_page = download_page(api_client, "accounts", first_page["nextCursor"])

    assert (first_page["totalCount"], next_page.get("totalCount")) == (1, None)


def test_download_has_only_the_changes_after_the_cursor(api_client, account, work_order):
    cursor = download_cursor(api_client, "workorders")

    upload_json(api_client, "/workorders", payloads.build_work_order_payload(account, title="New"))

    assert list_values(download_items(api_client, "workorders", cursor), "title") == ["New"]


def test_time_is_not_a_cursor(api_client):
    response = api_client.get("/sync/workorders?since=2027-01-09T10:00:00Z")

    assert get_error(response) == (410, "cursor_expired")


def test_new_work_order_gets_a_number_and_version_1(work_order):
    assert (work_order.number, work_order.version) == ("WO-1001", 1)


def test_edit_changes_only_the_sent_fields(api_client, work_order):
    payload = payloads.build_mutation_payload(work_order, dueDate="2027-02-01")

    result = upload_json(api_client, "/workorders", payload)["workOrder"]

    expected_changes = {"dueDate": "2027-02-01", "version": 2, "updatedAt": result["updatedAt"]}
    assert result == vars(work_order) | expected_changes


def test_order_closed_before_its_first_sync_has_its_earlier_children(api_client, account):
    payload = payloads.build_work_order_payload(account, status="completed", resolution="Done")
    upload_photo(api_client, payloads.build_photo_form(payload["id"]))
    upload_json(api_client, "/comments", payloads.build_comment_payload(payload["id"]))

    result = upload_json(api_client, "/workorders", payload)["workOrder"]

    assert (result["status"], len(result["photos"]), len(result["comments"])) == ("completed", 1, 1)


def test_resent_comment_is_downloaded_once(api_client, work_order):
    cursor = download_cursor(api_client, "workorders")
    payload = payloads.build_comment_payload(work_order.id)

    upload_json(api_client, "/comments", payload)
    upload_json(api_client, "/comments", payload)

    [item] = download_items(api_client, "workorders", cursor)
    assert list_values(item["comments"], "id") == [payload["id"]]


def test_resent_close_returns_the_same_result(api_client, work_order):
    payload = payloads.build_close_payload(work_order)
    first_result = upload_json(api_client, "/workorders", payload)

    assert upload_json(api_client, "/workorders", payload) == first_result


def test_description_of_the_site_wins_a_conflict(api_client, work_order):
    other_payload = payloads.build_mutation_payload(work_order, description="Theirs")
    upload_from_another_phone(api_client, other_payload)

    payload = payloads.build_mutation_payload(work_order, description="Mine")
    result = upload_json(api_client, "/workorders", payload)

    assert (result["hasConflict"], result["workOrder"]["description"]) == (True, "Theirs")


def test_second_resolution_is_downloaded_as_a_comment(api_client, work_order):
    upload_from_another_phone(api_client, payloads.build_close_payload(work_order))
    cursor = download_cursor(api_client, "workorders")

    payload = payloads.build_close_payload(work_order, resolution="Second")
    upload_json(api_client, "/workorders", payload)

    [item] = download_items(api_client, "workorders", cursor)
    assert list_values(item["comments"], "body") == ["Second"]


def test_phone_does_not_conflict_with_itself(api_client, work_order):
    for description in ("First", "Second"):
        payload = payloads.build_mutation_payload(work_order, description=description)
        result = upload_json(api_client, "/workorders", payload)

    assert (result["hasConflict"], result["workOrder"]["description"]) == (False, "Second")


def test_edit_of_a_missing_work_order_has_its_own_code(api_client, account):
    payload = payloads.build_work_order_payload(account, baseVersion=3)

    assert get_error(api_client.post("/workorders", json=payload)) == (422, "work_order_not_found")


def test_unknown_account_is_refused(api_client, account):
    payload = payloads.build_work_order_payload(account, accountId=payloads.create_id())

    assert get_invalid_fields(api_client.post("/workorders", json=payload)) == ["accountId"]


def test_inspection_is_scored(api_client, template, account):
    payload = payloads.build_inspection_payload(template, account, [True, False, {"na": True}])

    result = upload_json(api_client, "/inspections", payload)

    assert result == {"serverId": payload["id"], "scorePercent": 50}


def test_inspection_becomes_the_previous_inspection(api_client, template, account):
    payload = payloads.build_inspection_payload(template, account, [True, False, True])

    upload_json(api_client, "/inspections", payload)

    [item] = download_items(api_client, "previousinspections")
    assert (item["inspectionId"], len(item["failedAnswers"])) == (payload["id"], 1)


def test_photo_is_served_at_its_remote_url(api_client, work_order):
    result = upload_photo(api_client, payloads.build_photo_form(work_order.id))

    assert api_client.get(result["remoteUrl"]).mimetype == "image/jpeg"


def test_empty_photo_has_its_own_code(api_client, work_order):
    response = api_client.post("/photos", data=payloads.build_photo_form(work_order.id, b""))

    assert get_error(response) == (422, "photo_unreadable")
