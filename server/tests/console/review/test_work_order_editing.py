from datetime import date
from io import BytesIO
from uuid import uuid4

import pytest

from tests.console.pages import get_text, list_field_errors, parse_page, read_form
from tests.factories import (
    build_question,
    create_group,
    create_inspection,
    create_interested_party,
    create_resource,
    create_template,
    create_work_order,
    list_records,
)
from tests.payloads import build_close_payload, build_jpeg, build_mutation_payload
from walkdown.domain.enums import Priority, WorkOrderStatus
from walkdown.models import CompletionNotice, WorkOrder

NEW_PATH = "/console/work-orders/new"


def submit_new_form(client, account, **overrides):
    form = {"title": "Fix the gate", "account_id": account.id, "priority": "normal", "assignee": ""}
    return client.post(NEW_PATH, data={**form, **overrides})


def create_from_first_answer(client, inspection):
    path = f"{NEW_PATH}?answer={inspection.answers[0].id}"
    client.post(path, data=read_form(client.get(path)))
    [work_order] = list_records(WorkOrder)
    return work_order


def open_form(client, work_order, action):
    return read_form(client.get(f"/console/work-orders/{work_order.id}/{action}"))


def submit_form(client, work_order, action, form, **changes):
    return client.post(f"/console/work-orders/{work_order.id}/{action}", data={**form, **changes})


@pytest.fixture
def work_order(tenant):
    return create_work_order(description="Original")


def test_created_work_order_reaches_phones(supervisor_client, api_client, account):
    group = create_group()

    submit_new_form(supervisor_client, account, due_date="2030-02-01", assignee=f"group:{group.id}")

    [item] = api_client.get("/sync/workorders").json["items"]
    assert (item["title"], item["dueDate"]) == ("Fix the gate", "2030-02-01")
    assert item["assigneeGroupId"] == str(group.id)


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"title": " ab "}, "Enter a title of at least 3 characters."),
        ({"title": "x" * 121}, "Use 120 characters or fewer."),
        ({"description": "x" * 5001}, "Use 5,000 characters or fewer."),
        ({"account_id": ""}, "Choose an account."),
        ({"account_id": "x"}, "Choose an account from the list."),
        ({"account_id": uuid4()}, "Choose an account from the list."),
        ({"due_date": "0027-01-09"}, "Enter a date between 2000 and 2100."),
        ({"assignee": f"group:{uuid4()}"}, "Choose a person or a group from the list."),
    ],
)
def test_invalid_field_names_the_cause(supervisor_client, account, overrides, expected_error):
    response = submit_new_form(supervisor_client, account, **overrides)

    assert (response.status_code, list_field_errors(response)) == (422, [expected_error])


def test_invalid_form_keeps_the_input(supervisor_client, account):
    form = {"title": "ab", "description": "Hinge", "priority": "high", "due_date": "2030-02-01"}

    response = submit_new_form(supervisor_client, account, **form)

    assert read_form(response).items() >= {**form, "account_id": str(account.id)}.items()


def test_line_break_counts_as_one_character(supervisor_client, account):
    submit_new_form(supervisor_client, account, description="x\r\n" * 2500)

    assert len(list_records(WorkOrder)[0].description) == 4999


def test_work_order_from_a_failed_answer_is_linked_to_its_inspection(supervisor_client):
    inspection = create_inspection(values=[False])

    work_order = create_from_first_answer(supervisor_client, inspection)

    assert work_order.source_inspection_id == inspection.id


def test_work_order_from_a_long_question_keeps_the_whole_text(supervisor_client):
    inspection = create_inspection(create_template([build_question(text="x" * 249)]), [False])

    work_order = create_from_first_answer(supervisor_client, inspection)

    assert (work_order.title, work_order.description) == ("x" * 120, "x" * 249)


def test_cancelling_a_work_order_from_an_answer_returns_to_its_question(supervisor_client):
    inspection = create_inspection(values=[False])

    page = parse_page(supervisor_client.get(f"{NEW_PATH}?answer={inspection.answers[0].id}"))

    cancel_url = page.select_one("main").find("a", string="Cancel")["href"]
    assert cancel_url == f"/console/inspections/{inspection.id}#question-1"


def test_edit_records_only_the_changed_field(supervisor_client, work_order):
    form = open_form(supervisor_client, work_order, "edit")

    submit_form(supervisor_client, work_order, "edit", form, priority="urgent")

    assert work_order.revisions[-1].changes == {"priority": {"old": "normal", "new": "urgent"}}


def test_edit_keeps_a_deactivated_assignee(supervisor_client):
    resource = create_resource(active=False)
    work_order = create_work_order(assignee_resource_id=resource.id)
    form = open_form(supervisor_client, work_order, "edit")

    submit_form(supervisor_client, work_order, "edit", form, title="New title")

    assert (work_order.title, work_order.assignee_resource_id) == ("New title", resource.id)


@pytest.fixture
def stale_response(supervisor_client, api_client, work_order):
    """The response to an edit form that was opened before a phone changed the work order."""
    form = open_form(supervisor_client, work_order, "edit")
    changes = {"description": "From the phone", "priority": "high", "dueDate": "2030-02-01"}
    api_client.post("/workorders", json=build_mutation_payload(work_order, **changes))
    return submit_form(supervisor_client, work_order, "edit", form, description="From the console")


def test_stale_edit_saves_nothing(stale_response, work_order):
    assert (stale_response.status_code, work_order.description) == (409, "From the phone")


def test_stale_edit_shows_the_other_change(stale_response):
    alert_text = get_text(stale_response, "[role=alert]")

    assert "Dana Reyes edited it" in alert_text
    assert "From the phone" in alert_text


def test_saving_a_stale_edit_again_applies_only_the_edited_fields(
    supervisor_client, stale_response, work_order
):
    submit_form(supervisor_client, work_order, "edit", read_form(stale_response))

    assert work_order.description == "From the console"
    assert (work_order.priority, work_order.due_date) == (Priority.HIGH, date(2030, 2, 1))


def test_stale_reassignment_leaves_one_assignee(supervisor_client, api_client, user, work_order):
    group = create_group()
    form = open_form(supervisor_client, work_order, "edit")
    assignment = {"assigneeResourceId": str(user.resource_id), "assigneeGroupId": None}
    api_client.post("/workorders", json=build_mutation_payload(work_order, **assignment))

    response = submit_form(
        supervisor_client, work_order, "edit", form, assignee=f"group:{group.id}"
    )

    assert read_form(response)["assignee"] == f"group:{group.id}"


def test_close_requires_a_resolution(supervisor_client, work_order):
    form = open_form(supervisor_client, work_order, "close")

    response = submit_form(supervisor_client, work_order, "close", form, resolution="  ")

    assert list_field_errors(response) == ["Describe what was done."]


def test_close_sends_a_notice_with_the_photo(supervisor_client, work_order):
    create_interested_party()
    form = open_form(supervisor_client, work_order, "close")
    photo = (BytesIO(build_jpeg()), "gate.jpg")

    submit_form(supervisor_client, work_order, "close", form, resolution="Oiled.", photos=photo)

    [notice] = list_records(CompletionNotice)
    assert (notice.resolution, notice.photo_ids) == ("Oiled.", [work_order.photos[0].id])


def test_close_with_an_unreadable_photo_keeps_the_resolution(supervisor_client, work_order):
    form = open_form(supervisor_client, work_order, "close")
    changes = {"resolution": "Oiled.", "photos": (BytesIO(b"text"), "gate.jpg")}

    response = submit_form(supervisor_client, work_order, "close", form, **changes)

    assert read_form(response)["resolution"] == "Oiled."
    assert work_order.status == WorkOrderStatus.OPEN


def test_stale_close_keeps_both_resolutions(supervisor_client, api_client, work_order):
    form = open_form(supervisor_client, work_order, "close")
    api_client.post("/workorders", json=build_close_payload(work_order, resolution="Replaced."))

    response = submit_form(supervisor_client, work_order, "close", form, resolution="Oiled.")

    assert (work_order.resolution, read_form(response)["resolution"]) == ("Replaced.", "Oiled.")
