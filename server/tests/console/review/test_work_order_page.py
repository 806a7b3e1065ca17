from io import BytesIO

import pytest

from tests.console.pages import get_card_text, get_text, list_field_errors, list_texts, parse_page
from tests.factories import (
    create_group,
    create_photo,
    create_resource,
    create_tenant,
    create_work_order,
)
from tests.payloads import build_jpeg, build_mutation_payload, build_photo_form
from walkdown.domain.enums import WorkOrderStatus
from walkdown.services.photo_files import get_photo_path


def open_page(client, work_order):
    return client.get(f"/console/work-orders/{work_order.id}")


def submit_action(client, work_order, path="", **fields):
    return client.post(
        f"/console/work-orders/{work_order.id}{path}",
        data={"base_version": work_order.version, **fields},
        follow_redirects=True,
    )


@pytest.fixture
def work_order(tenant):
    return create_work_order()


def test_comment_is_shown_as_text_with_its_author(supervisor_client, work_order):
    response = submit_action(supervisor_client, work_order, body="<b>Urgent</b>")

    assert "Site Supervisor" in get_text(response, ".comment")
    assert get_text(response, ".comment .prose") == "<b>Urgent</b>"


def test_long_comment_is_refused_and_kept(supervisor_client, work_order):
    response = submit_action(supervisor_client, work_order, body="x" * 1001)

    assert list_field_errors(response) == ["Use 1,000 characters or fewer."]
    assert get_text(response, "textarea") == "x" * 1001


def test_assigning_a_group_replaces_the_person(supervisor_client):
    group = create_group()
    work_order = create_work_order(assignee_resource_id=create_resource().id)

    submit_action(supervisor_client, work_order, "/assign", assignee=f"group:{group.id}")

    assert (work_order.assignee_resource_id, work_order.assignee_group_id) == (None, group.id)


def test_stale_assignment_is_refused(supervisor_client, api_client, work_order):
    fields = {"base_version": work_order.version, "assignee": f"group:{create_group().id}"}
    api_client.post("/workorders", json=build_mutation_payload(work_order, priority="high"))

    response = submit_action(supervisor_client, work_order, "/assign", **fields)

    assert "The assignment was not saved" in get_text(response, "[role=alert]")
    assert work_order.assignee_group_id is None


def test_assignment_with_an_invalid_version_is_refused(supervisor_client, work_order):
    fields = {"base_version": "x", "assignee": f"group:{create_group().id}"}

    response = submit_action(supervisor_client, work_order, "/assign", **fields)

    assert (response.status_code, work_order.assignee_group_id) == (200, None)


def test_reopen_makes_a_closed_work_order_open(supervisor_client):
    work_order = create_work_order(status=WorkOrderStatus.COMPLETED)

    submit_action(supervisor_client, work_order, "/reopen")

    assert work_order.status == WorkOrderStatus.OPEN


def test_history_keeps_the_resolution_of_a_reopened_work_order(supervisor_client):
    work_order = create_work_order(status=WorkOrderStatus.COMPLETED, resolution="Oiled.")

    response = submit_action(supervisor_client, work_order, "/reopen")

    assert list_texts(response, ".timeline del") == ["Oiled."]


def test_history_shows_a_reassignment_as_one_change(supervisor_client):
    group = create_group("Plumbing")
    work_order = create_work_order(assignee_resource_id=create_resource("Sam Okafor").id)

    response = submit_action(supervisor_client, work_order, "/assign", assignee=f"group:{group.id}")

    assert list_texts(response, ".change") == ["Assigned to Sam Okafor Plumbing (group)"]


def test_history_starts_with_the_latest_change(supervisor_client, api_client, work_order):
    api_client.post("/workorders", json=build_mutation_payload(work_order, status="inProgress"))

    history_text = get_card_text(open_page(supervisor_client, work_order), "History")

    assert history_text.startswith("History Dana Reyes started it")


def test_photo_from_a_phone_is_displayed(supervisor_client, api_client, work_order):
    api_client.post("/photos", data=build_photo_form(work_order.id))

    link = parse_page(open_page(supervisor_client, work_order)).select_one("a.photo")

    assert supervisor_client.get(link["href"]).mimetype == "image/jpeg"


def test_several_photos_are_added_at_once(supervisor_client, work_order):
    files = [(BytesIO(build_jpeg()), "before.jpg"), (BytesIO(build_jpeg()), "after.jpg")]

    submit_action(supervisor_client, work_order, "/photos", photos=files)

    assert len(work_order.photos) == 2


def test_resubmitted_photo_is_stored_once(supervisor_client, work_order):
    for _ in range(2):
        file = (BytesIO(build_jpeg()), "gate.jpg")
        submit_action(supervisor_client, work_order, "/photos", photos=file)

    assert len(work_order.photos) == 1


def test_photo_whose_file_is_missing_is_not_found(supervisor_client, work_order):
    photo = create_photo(work_order.id)
    get_photo_path(photo).unlink()

    assert supervisor_client.get(f"/console/photos/{photo.id}").status_code == 404


def test_unreadable_photo_is_named_and_the_others_are_added(supervisor_client, work_order):
    files = [(BytesIO(b"text"), "notes.txt"), (BytesIO(build_jpeg()), "after.jpg")]

    response = submit_action(supervisor_client, work_order, "/photos", photos=files)

    assert "notes.txt was not added" in get_text(response, "[role=alert]")
    assert len(work_order.photos) == 1


@pytest.mark.parametrize("path", ["", "/edit", "/close", "/assign", "/reopen", "/photos"])
def test_work_order_of_another_site_is_not_found(supervisor_client, path):
    create_tenant("second.localhost")

    assert submit_action(supervisor_client, create_work_order(), path).status_code == 404
