from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from tests.console.pages import get_card_text, get_text, list_row_titles, list_texts, parse_page
from tests.factories import (
    build_question,
    create_account,
    create_inspection,
    create_occurrence,
    create_template,
    create_tenant,
    create_work_order,
    update_record,
)
from walkdown.domain.enums import WorkOrderStatus

# A Wednesday.
NOW = datetime(2027, 3, 17, 18, 0, tzinfo=UTC)
TODAY = NOW.date()
DAY = timedelta(days=1)


@pytest.fixture(autouse=True)
def fix_current_time():
    with time_machine.travel(NOW):
        yield


def read_card(client, title, **query):
    return get_card_text(client.get("/console/", query_string=query), title).removeprefix(
        f"{title} "
    )


def test_new_site_shows_its_admin_the_first_steps(admin_client):
    assert "Add your accounts" in get_text(admin_client.get("/console/"))


def test_inspection_count_is_compared_with_the_previous_period(supervisor_client):
    for age_in_days in (0, 1, 6, 7, 14):
        create_inspection(completed_at=NOW - age_in_days * DAY)

    card_text = read_card(supervisor_client, "Inspections completed", period=7)

    assert card_text == "3 2 more than the period before"


def test_average_score_is_compared_with_the_previous_period(supervisor_client):
    create_inspection(values=[True], completed_at=NOW - 100 * DAY)
    create_inspection(values=[True])
    create_inspection(values=[False])

    assert read_card(supervisor_client, "Average score") == "50.0% Down 50.0 points"


def test_average_score_ignores_unscored_inspections(supervisor_client):
    create_inspection(values=[True])
    create_inspection(values=[{"na": True}])

    assert read_card(supervisor_client, "Average score").startswith("100.0%")


def test_work_order_due_today_is_not_overdue(supervisor_client):
    create_work_order(due_date=TODAY)
    create_work_order(due_date=TODAY - DAY, status=WorkOrderStatus.IN_PROGRESS)
    create_work_order(due_date=TODAY - DAY, status=WorkOrderStatus.COMPLETED)

    assert read_card(supervisor_client, "Open work orders") == "2 1 overdue"


def test_time_to_close_is_the_median(supervisor_client):
    for day_count in (1, 2, 30):
        create_work_order(status=WorkOrderStatus.COMPLETED, created_at=NOW - day_count * DAY)

    assert read_card(supervisor_client, "Median time to close") == "2.0 days 3 closed"


def test_trend_keeps_a_point_for_a_week_without_scores(supervisor_client):
    create_inspection(values=[False], completed_at=NOW - 14 * DAY)
    create_inspection(values=[True])

    points = list_texts(supervisor_client.get("/console/"), "[data-score]")

    assert points == ["Mar 1: 0.0%", "Mar 8: Not scored", "Mar 15: 100.0%"]


def test_trend_uses_the_days_of_the_site_time_zone(supervisor_client, tenant):
    update_record(tenant, time_zone="Pacific/Auckland")
    create_inspection(completed_at=NOW)

    assert read_card(supervisor_client, "Average score by day", period=7) == "Mar 18: 100.0%"


def test_accounts_are_ranked_from_the_lowest_score(supervisor_client):
    create_inspection(values=[True], account=create_account("Annex"))
    create_inspection(values=[False], account=create_account("Bus Depot"))

    assert read_card(supervisor_client, "Lowest-scoring accounts") == "Bus Depot 0.0% Annex 100.0%"


def test_failures_of_a_question_are_counted_across_template_versions(supervisor_client):
    question = build_question(text="Old wording?")
    template = create_template([question], "Fire check")
    create_inspection(template, [False])
    create_template([{**question, "text": "New wording?"}], "Fire check", template.id)
    for value in (False, True, {"na": True}):
        create_inspection(template, [value])

    assert read_card(supervisor_client, "Most failed questions") == "New wording? Fire check 2 of 3"


def test_failed_question_links_to_the_inspections_that_failed_it(supervisor_client):
    template = create_template([build_question(), build_question()])
    for values in ([False, True], [False, True], [True, False]):
        create_inspection(template, values)
    page = parse_page(supervisor_client.get("/console/"))

    response = supervisor_client.get(page.select_one('[aria-label^="Most failed"] a')["href"])

    assert len(list_row_titles(response)) == 2


def test_occurrences_are_counted_as_on_time_late_or_missed(supervisor_client):
    create_occurrence(due_date=TODAY, completed_at=NOW)
    create_occurrence(due_date=TODAY, completed_at=NOW - DAY)
    create_occurrence(due_date=TODAY - DAY, completed_at=NOW)
    create_occurrence(due_date=TODAY - DAY)
    create_occurrence(due_date=TODAY)

    assert read_card(supervisor_client, "Scheduled inspections") == "On time 2 Late 1 Missed 1"


def test_occurrence_is_on_time_until_midnight_at_the_site(supervisor_client, tenant):
    update_record(tenant, time_zone="Pacific/Honolulu")
    create_occurrence(due_date=date(2027, 3, 16), completed_at=datetime(2027, 3, 17, 9, tzinfo=UTC))

    assert read_card(supervisor_client, "Scheduled inspections") == "On time 1 Late 0 Missed 0"


def test_recent_activity_is_ordered_by_arrival(supervisor_client):
    work_order = create_work_order(title="Fix the gate")
    create_inspection(create_template(name="Roof survey"), completed_at=NOW - 3 * DAY)

    titles = list_texts(supervisor_client.get("/console/"), '[aria-label^="Just in"] a')

    assert titles == ["Roof survey", f"{work_order.display_number} Fix the gate"]


def create_work_of_every_kind(account):
    create_inspection(values=[False], account=account)
    create_work_order(account)
    create_work_order(account, status=WorkOrderStatus.COMPLETED)
    create_occurrence(account_id=account.id, due_date=TODAY - DAY)


def test_account_filter_applies_to_every_panel(supervisor_client, account):
    path = f"/console/dashboard-panels?account={create_account('Bus Depot').id}"
    empty_text = supervisor_client.get(path).text

    create_work_of_every_kind(account)

    assert supervisor_client.get(path).text == empty_text


def test_no_panel_counts_another_sites_work(supervisor_client):
    empty_text = supervisor_client.get("/console/dashboard-panels").text
    create_tenant("second.localhost")

    create_work_of_every_kind(create_account())

    assert supervisor_client.get("/console/dashboard-panels").text == empty_text
