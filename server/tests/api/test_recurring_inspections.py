from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import (
    build_question,
    create_account,
    create_inspection,
    create_occurrence,
    create_schedule,
    create_template,
    list_records,
    update_record,
)
from tests.payloads import build_inspection_payload, create_id
from tests.sync_helpers import download_cursor, download_items, list_values, upload_json
from walkdown.models import Inspection


@pytest.fixture
def occurrence(tenant):
    return create_occurrence()


def upload_inspection(client, occurrence, **overrides):
    overrides = {"occurrenceId": str(occurrence.id), **overrides}
    payload = build_inspection_payload(occurrence.template, occurrence.account, **overrides)
    upload_json(client, "/inspections", payload)


def get_time_days_ago(day_count):
    return datetime.now(UTC) - timedelta(days=day_count)


def test_completed_occurrence_is_downloaded_again(api_client, occurrence):
    cursor = download_cursor(api_client, "occurrences")

    upload_inspection(api_client, occurrence)

    assert download_items(api_client, "occurrences", cursor)[0]["completedAt"] is not None


def test_two_people_keep_their_inspections_of_one_occurrence(
    api_client, second_api_client, occurrence
):
    upload_inspection(api_client, occurrence)
    upload_inspection(second_api_client, occurrence)

    assert [inspection.occurrence for inspection in list_records(Inspection)] == [occurrence] * 2


def test_occurrence_keeps_its_earliest_completion(api_client, occurrence):
    times = [get_time_days_ago(day_count) for day_count in (2, 3, 1)]

    for completed_at in times:
        upload_inspection(api_client, occurrence, completedAt=completed_at.isoformat())

    assert occurrence.completed_at == min(times)


def test_deactivated_occurrence_can_be_completed(api_client, occurrence):
    upload_inspection(api_client, update_record(occurrence, active=False))

    assert occurrence.completed_at is not None


def test_inspection_of_an_unknown_occurrence_is_stored_without_it(api_client, occurrence):
    upload_inspection(api_client, occurrence, occurrenceId=create_id())

    assert [inspection.occurrence for inspection in list_records(Inspection)] == [None]


def test_inspection_of_another_account_does_not_complete_the_occurrence(api_client, occurrence):
    upload_inspection(api_client, occurrence, accountId=str(create_account().id))

    assert occurrence.completed_at is None


def test_full_download_keeps_only_the_last_occurrence_older_than_30_days(api_client):
    schedule = create_schedule()
    due_dates = [get_time_days_ago(day_count).date() for day_count in (200, 100, 20, 10, -10)]
    for due_date in due_dates:
        create_occurrence(schedule, due_date=due_date)

    items = download_items(api_client, "occurrences")

    assert list_values(items, "dueDate") == [str(due_date) for due_date in due_dates[1:]]


def test_previous_inspection_lists_the_failed_answers_with_their_notes(api_client):
    questions = [build_question(), build_question()]
    create_inspection(create_template(questions), [True, {"value": False, "note": "East door"}])

    [item] = download_items(api_client, "previousinspections")

    assert item["failedAnswers"] == [{"questionId": questions[1]["id"], "note": "East door"}]


def test_newer_inspection_replaces_the_previous_one(api_client):
    template = create_inspection().template
    cursor = download_cursor(api_client, "previousinspections")

    newer_inspection = create_inspection(template)

    items = download_items(api_client, "previousinspections", cursor)
    assert list_values(items, "inspectionId") == [str(newer_inspection.id)]


def test_older_inspection_that_arrives_late_does_not_replace_the_previous_one(api_client):
    newer_inspection = create_inspection()

    create_inspection(newer_inspection.template, completed_at=get_time_days_ago(3))

    items = download_items(api_client, "previousinspections")
    assert list_values(items, "inspectionId") == [str(newer_inspection.id)]


def test_each_account_has_its_own_previous_inspection(api_client):
    template = create_template()
    create_inspection(template, [True], account=create_account())
    create_inspection(template, [False], account=create_account())

    items = download_items(api_client, "previousinspections")

    assert list_values(items, "scorePercent") == [100, 0]
