from datetime import UTC, datetime, timedelta

import pytest

from tests.console.pages import get_text, list_texts, parse_page
from tests.factories import (
    create_account,
    create_group,
    create_inspection,
    create_occurrence,
    create_schedule,
    create_template,
    create_tenant,
)

PATH = "/console/scheduled-inspections"
DAY = timedelta(days=1)


def create_named_occurrence(template_name, **overrides):
    return create_occurrence(create_schedule(create_template(name=template_name)), **overrides)


def list_template_names(client, **query):
    return list_texts(client.get(PATH, query_string=query), "td.title-cell > :first-child")


@pytest.mark.parametrize("outcome", ["missed", "late", "on_time"])
def test_tab_lists_the_occurrences_of_its_outcome(supervisor_client, tenant, outcome):
    now = datetime.now(UTC)
    create_named_occurrence("missed", due_date=tenant.today - DAY)
    create_named_occurrence("late", due_date=tenant.today - DAY, completed_at=now)
    create_named_occurrence("on_time", due_date=tenant.today, completed_at=now - DAY)

    assert list_template_names(supervisor_client, outcome=outcome) == [outcome]


def test_row_names_the_assignee(supervisor_client, tenant):
    create_occurrence(due_date=tenant.today - DAY, assignee_group_id=create_group("Grounds").id)

    assert "Grounds (group)" in get_text(supervisor_client.get(PATH), "tbody tr")


def test_completed_row_links_to_its_earliest_inspection(supervisor_client, tenant):
    occurrence = create_occurrence(due_date=tenant.today - 5 * DAY)
    earliest_inspection, _ = (
        create_inspection(occurrence.template, occurrenceId=str(occurrence.id), completed_at=time)
        for time in (datetime.now(UTC) - DAY, datetime.now(UTC))
    )

    link = parse_page(supervisor_client.get(f"{PATH}?outcome=late")).select_one(".row-link")

    assert link["href"] == f"/console/inspections/{earliest_inspection.id}"


def test_dashboard_count_links_to_its_rows_with_the_same_filters(supervisor_client, tenant):
    account = create_account("Bus Depot")
    create_named_occurrence("Expected", due_date=tenant.today - DAY, account_id=account.id)
    create_occurrence(due_date=tenant.today - 10 * DAY, account_id=account.id)
    create_occurrence(due_date=tenant.today - DAY, account_id=create_account("Gym").id)
    dashboard = parse_page(supervisor_client.get(f"/console/?account={account.id}&period=7"))

    response = supervisor_client.get(dashboard.select_one("a[href*='outcome=missed']")["href"])

    assert list_texts(response, "td.title-cell") == ["Expected Bus Depot"]


def test_occurrence_of_another_site_is_not_listed(supervisor_client, tenant):
    create_tenant("second.localhost")
    create_occurrence(due_date=tenant.today - DAY)

    assert "None were missed" in get_text(supervisor_client.get(PATH))
