from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import (
    create_account,
    create_group,
    create_template,
    create_work_order,
    list_records,
)
from tests.payloads import (
    build_close_payload,
    build_mutation_payload,
    build_work_order_payload,
    create_id,
)
from tests.sync_helpers import get_invalid_fields, run_concurrently, upload_json
from walkdown.domain.enums import WorkOrderStatus
from walkdown.models import WorkOrder


def upload_work_order(client, payload):
    return upload_json(client, "/workorders", payload)["workOrder"]


def test_concurrent_work_orders_get_consecutive_numbers(api_client, account):
    payloads = [build_work_order_payload(account) for _ in range(10)]

    work_orders = run_concurrently(lambda payload: upload_work_order(api_client, payload), payloads)

    numbers = sorted(work_order["number"] for work_order in work_orders)
    assert numbers == [f"WO-{number}" for number in range(1001, 1011)]


def test_source_inspection_need_not_have_arrived(api_client, account):
    source = {
        "sourceInspectionId": create_id(),
        "sourceQuestionId": create_id(),
        "sourceTemplateId": str(create_template(name="Roof survey").id),
    }

    work_order = upload_work_order(api_client, build_work_order_payload(account, **source))

    assert work_order.items() >= {**source, "sourceTemplateName": "Roof survey"}.items()


def test_deactivated_account_and_assignee_are_accepted(api_client):
    group_id = str(create_group(active=False).id)
    payload = build_work_order_payload(create_account(active=False), assigneeGroupId=group_id)

    assert upload_work_order(api_client, payload)["assigneeGroupId"] == group_id


def test_revision_records_the_author_and_both_values(second_api_client, work_order):
    upload_work_order(second_api_client, build_mutation_payload(work_order, dueDate="2027-02-01"))

    revision = work_order.revisions[-1]
    assert revision.author.display_name == "Sam Okafor"
    assert revision.changes == {"due_date": {"old": None, "new": "2027-02-01"}}


def test_mutation_that_changes_nothing_keeps_the_version(api_client, work_order):
    payload = build_mutation_payload(work_order, title=work_order.title)

    assert upload_work_order(api_client, payload)["version"] == 1


def test_null_clears_the_due_date(api_client):
    payload = build_mutation_payload(create_work_order(due_date="2027-02-01"), dueDate=None)

    assert upload_work_order(api_client, payload)["dueDate"] is None


def test_assigning_a_group_clears_the_resource(api_client, user):
    work_order = create_work_order(assignee_resource_id=user.resource_id)
    payload = build_mutation_payload(work_order, assigneeGroupId=str(create_group().id))

    assert upload_work_order(api_client, payload)["assigneeResourceId"] is None


def test_close_records_who_did_the_work_and_when(second_api_client, work_order):
    completed_at = datetime.now(UTC) - timedelta(days=2)

    upload_work_order(
        second_api_client, build_close_payload(work_order, completedAt=completed_at.isoformat())
    )

    assert work_order.completed_by.display_name == "Sam Okafor"
    assert work_order.completed_at == completed_at


@pytest.mark.parametrize(
    ("status", "new_status"),
    [("inProgress", "open"), ("completed", "open"), ("completed", "inProgress")],
)
def test_status_cannot_move_back(api_client, status, new_status):
    work_order = create_work_order(status=WorkOrderStatus(status))

    response = api_client.post(
        "/workorders", json=build_mutation_payload(work_order, status=new_status)
    )

    assert get_invalid_fields(response) == ["status"]


def test_longest_allowed_texts_are_accepted(api_client, work_order):
    texts = {"title": "🔧" * 120, "description": "🔧" * 5000, "resolution": "🔧" * 2000}

    result = upload_work_order(api_client, build_close_payload(work_order, **texts))

    assert result.items() >= texts.items()


@pytest.mark.parametrize(
    ("field_name", "overrides"),
    [
        ("title", {"title": " ab "}),
        ("title", {"title": "x" * 121}),
        ("description", {"description": "x" * 5001}),
        ("priority", {"priority": "critical"}),
        ("dueDate", {"dueDate": "2027-02-30"}),
        ("status", {"status": "closedSynced"}),
        ("accountId", {"accountId": create_id()}),
        ("assigneeResourceId", {"assigneeResourceId": create_id()}),
        ("assigneeGroupId", {"assigneeResourceId": create_id(), "assigneeGroupId": create_id()}),
        ("resolution", {"status": "completed"}),
        ("resolution", {"status": "completed", "resolution": "  "}),
        ("resolution", {"status": "completed", "resolution": "x" * 2001}),
        ("resolution", {"resolution": "Fixed, but not closed."}),
    ],
)
def test_invalid_value_is_refused_and_nothing_is_stored(api_client, account, field_name, overrides):
    response = api_client.post("/workorders", json=build_work_order_payload(account, **overrides))

    assert get_invalid_fields(response) == [field_name]
    assert list_records(WorkOrder) == []


@pytest.mark.parametrize("field_name", ["title", "accountId", "mutationId", "baseVersion"])
def test_new_work_order_without_a_required_field_is_refused(api_client, account, field_name):
    payload = build_work_order_payload(account)
    del payload[field_name]

    assert get_invalid_fields(api_client.post("/workorders", json=payload)) == [field_name]
