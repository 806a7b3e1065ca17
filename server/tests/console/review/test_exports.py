from datetime import UTC, datetime
from itertools import repeat

import pytest

from tests.console.pages import parse_csv
from tests.factories import (
    build_question,
    create_group,
    create_inspection,
    create_template,
    create_tenant,
    create_work_order,
    update_record,
)
from walkdown.domain.enums import Priority, WorkOrderStatus
from walkdown.services.review.csv_stream import CHUNK_LENGTH, stream_csv

INSPECTIONS_PATH = "/console/inspections/inspections.csv"
ANSWERS_PATH = "/console/inspections/answers.csv"
WORK_ORDERS_PATH = "/console/work-orders/work-orders.csv"


def export_column(client, path, heading, **query):
    return [row[heading] for row in parse_csv(client.get(path, query_string=query))]


def test_inspection_export_follows_the_filters(supervisor_client):
    create_inspection(values=[True])
    create_inspection(values=[False])

    scores = export_column(supervisor_client, INSPECTIONS_PATH, "Score (%)", result="failed")

    assert scores == ["0.0"]


def test_answer_export_has_each_value_in_question_order(supervisor_client):
    types = ("yesNo", "yesNo", "yesNo", "number", "number", "text")
    template = create_template([build_question(type=question_type) for question_type in types])
    create_inspection(template, [True, False, {"na": True}, -18, None, "Dry"])

    answers = export_column(supervisor_client, ANSWERS_PATH, "Answer")

    assert answers == ["Yes", "No", "N/A", "-18", "", "Dry"]


def test_answer_export_by_failed_question_has_all_answers_of_those_inspections(supervisor_client):
    question = build_question()
    template = create_template([question, build_question()])
    create_inspection(template, [False, True])
    create_inspection(template, [True, True])

    answers = export_column(supervisor_client, ANSWERS_PATH, "Answer", question=question["id"])

    assert answers == ["No", "Yes"]


def test_work_order_export_uses_display_values(supervisor_client):
    group = create_group("Plumbing")
    create_work_order(status=WorkOrderStatus.COMPLETED, assignee_group_id=group.id)

    [row] = parse_csv(supervisor_client.get(f"{WORK_ORDERS_PATH}?view=closed"))

    assert (row["Status"], row["Priority"]) == ("Closed", "Normal")
    assert (row["Assigned group"], row["Closed by"]) == ("Plumbing", "Site Supervisor")


def test_work_order_export_follows_the_filters(supervisor_client):
    create_work_order(title="High", priority=Priority.HIGH)
    create_work_order(title="Normal")

    assert export_column(supervisor_client, WORK_ORDERS_PATH, "Title", priority="high") == ["High"]


def test_times_are_in_the_site_time_zone(supervisor_client, tenant):
    update_record(tenant, time_zone="Asia/Tokyo")
    create_work_order(created_at=datetime(2027, 1, 9, 20, 0, tzinfo=UTC))

    times = export_column(supervisor_client, WORK_ORDERS_PATH, "Created (Asia/Tokyo)")

    assert times == ["2027-01-10 05:00"]


@pytest.mark.parametrize("title", ["=1+1", "+1 valve", "-5 in freezer", "@SUM(A1)"])
def test_text_that_looks_like_a_formula_stays_text(supervisor_client, title):
    create_work_order(title=title)

    assert export_column(supervisor_client, WORK_ORDERS_PATH, "Title") == [f"'{title}"]


@pytest.mark.parametrize("title", ["007", "3-4", "1/2", "12E3", "4006381333931123"])
def test_text_that_looks_like_a_number_or_date_stays_text(supervisor_client, title):
    create_work_order(title=title)

    assert export_column(supervisor_client, WORK_ORDERS_PATH, "Title") == [f"'{title}"]


def test_quotes_line_breaks_and_accents_are_preserved(supervisor_client):
    description = 'Café "Süd", 厨房\nsecond line'
    create_work_order(description=description)

    assert export_column(supervisor_client, WORK_ORDERS_PATH, "Description") == [description]


@pytest.mark.parametrize("path", [INSPECTIONS_PATH, ANSWERS_PATH, WORK_ORDERS_PATH])
def test_export_has_no_rows_of_another_site(supervisor_client, path):
    create_tenant("second.localhost")
    create_inspection()
    create_work_order()

    assert parse_csv(supervisor_client.get(path)) == []


def test_first_chunk_is_produced_before_the_rows_end():
    first_chunk = next(stream_csv(repeat(["value"])))

    assert len(first_chunk) < 2 * CHUNK_LENGTH
