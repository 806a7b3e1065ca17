from datetime import date

import pytest

from tests.console.pages import get_text, list_row_titles, list_texts, parse_page
from tests.factories import create_account, create_group, create_work_order
from walkdown.domain.enums import Priority, WorkOrderStatus
from walkdown.services.paging import PAGE_SIZE


def open_list(client, **query):
    return client.get("/console/work-orders", query_string=query)


def list_titles(client, **query):
    return list_row_titles(open_list(client, **query))


def test_empty_list_says_what_to_do(supervisor_client):
    assert "Choose New work order" in get_text(open_list(supervisor_client))


def test_list_is_sorted_by_priority_then_due_date(supervisor_client):
    create_work_order(title="Low", priority=Priority.LOW, due_date=date(2020, 1, 1))
    create_work_order(title="Undated")
    create_work_order(title="Dated", due_date=date(2090, 1, 1))
    create_work_order(title="Urgent", priority=Priority.URGENT)

    assert list_titles(supervisor_client) == ["Urgent", "Dated", "Undated", "Low"]


@pytest.mark.parametrize(
    ("view", "expected_titles"),
    [
        ("unfinished", ["Overdue", "Started"]),
        ("overdue", ["Overdue"]),
        ("in_progress", ["Started"]),
        ("closed", ["Closed"]),
        ("all", ["Closed", "Started", "Overdue"]),
    ],
)
def test_view_selects_work_orders_by_status(supervisor_client, view, expected_titles):
    create_work_order(title="Overdue", due_date=date(2020, 1, 1))
    create_work_order(title="Started", status=WorkOrderStatus.IN_PROGRESS)
    create_work_order(title="Closed", status=WorkOrderStatus.COMPLETED)

    assert list_titles(supervisor_client, view=view) == expected_titles


def test_tab_counts_follow_the_filters(supervisor_client):
    create_work_order(priority=Priority.HIGH)
    create_work_order(priority=Priority.LOW)

    tabs = list_texts(open_list(supervisor_client, priority="high"), ".tab")

    assert tabs == ["Unfinished 1", "Overdue 0", "In progress 0", "Closed 0", "All 1"]


@pytest.mark.parametrize("search_text", ["GATE", "depot", "{number}"])
def test_search_matches_title_account_or_number(supervisor_client, search_text):
    create_work_order()
    work_order = create_work_order(create_account("Bus Depot"), title="Fix the gate")

    titles = list_titles(supervisor_client, q=search_text.format(number=work_order.display_number))

    assert titles == ["Fix the gate"]


@pytest.mark.parametrize(
    ("assignee", "expected_title"), [("group:{group_id}", "Assigned"), ("none", "Unassigned")]
)
def test_list_is_filtered_by_assignee(supervisor_client, assignee, expected_title):
    group = create_group()
    create_work_order(title="Assigned", assignee_group_id=group.id)
    create_work_order(title="Unassigned")

    titles = list_titles(supervisor_client, assignee=assignee.format(group_id=group.id))

    assert titles == [expected_title]


def test_search_points_to_a_match_in_another_tab(supervisor_client):
    create_work_order(title="Fix the gate", status=WorkOrderStatus.COMPLETED)

    response = open_list(supervisor_client, q="gate")

    assert "The other tabs have 1 match." in get_text(response, ".empty-state")


def test_next_page_keeps_the_filters(supervisor_client):
    for index in range(PAGE_SIZE + 1):
        create_work_order(title=f"Gate {index}")
    create_work_order(title="Boiler")
    next_link = parse_page(open_list(supervisor_client, q="gate")).find("a", string="Next")

    assert list_row_titles(supervisor_client.get(next_link["href"])) == [f"Gate {PAGE_SIZE}"]


@pytest.mark.parametrize("page_number", [-1, 10**30])
def test_page_number_out_of_range_gives_the_nearest_page(supervisor_client, page_number):
    create_work_order(title="Fix the gate")

    assert list_titles(supervisor_client, page=page_number) == ["Fix the gate"]
