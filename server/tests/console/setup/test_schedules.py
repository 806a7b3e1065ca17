from uuid import uuid4

import pytest

from tests.console.pages import get_text, list_field_errors, list_texts, read_form
from tests.factories import (
    create_account,
    create_group,
    create_resource,
    create_schedule,
    create_template,
    list_records,
)
from walkdown.models import Occurrence


@pytest.fixture
def add_schedule(admin_client, account, tenant):
    valid_form = {
        "template_id": create_template().id,
        "account_ids": [account.id],
        "frequency": "yearly",
        "start_date": tenant.today.isoformat(),
    }
    return lambda **values: admin_client.post("/console/schedules/new", data=valid_form | values)


def preview_due_dates(client, **arguments):
    return client.get("/console/schedules/due-dates", query_string=arguments)


def test_new_schedule_reaches_phones_as_occurrences(add_schedule, api_client, tenant):
    group = create_group()

    add_schedule(assignee=f"group:{group.id}")

    [item] = api_client.get("/sync/occurrences").json["items"]
    assert (item["dueDate"], item["assigneeGroupId"]) == (str(tenant.today), str(group.id))


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"template_id": ""}, "Choose a template."),
        ({"account_ids": []}, "Choose at least one account."),
        ({"account_ids": [uuid4()]}, "Choose an account from the list."),
        ({"frequency": "weekly"}, "Choose at least one day."),
        ({"start_date": ""}, "Choose a start date."),
    ],
)
def test_invalid_value_names_the_fix(add_schedule, values, expected_message):
    assert expected_message in list_field_errors(add_schedule(**values))


def test_edit_keeps_the_values_that_were_not_changed(admin_client):
    resource = create_resource()
    schedule = create_schedule(assignee_resource=resource)
    url = f"/console/schedules/{schedule.id}"

    admin_client.post(url, data={**read_form(admin_client.get(url)), "frequency": "monthly"})

    assert (schedule.frequency, schedule.assignee_resource) == ("monthly", resource)


def test_deactivated_template_has_no_active_occurrences(add_schedule, admin_client):
    add_schedule()
    [occurrence] = list_records(Occurrence)

    admin_client.post(f"/console/templates/{occurrence.template_id}/deactivate")

    assert not occurrence.active


def test_list_warns_of_an_inactive_assignee(admin_client):
    create_schedule(assignee_resource=create_resource(active=False))

    assert list_texts(admin_client.get("/console/schedules"), "td .tag") == ["Assignee inactive"]


def test_site_without_templates_is_asked_to_publish_one(admin_client):
    assert "Publish a template first" in get_text(admin_client.get("/console/schedules/new"))


def test_preview_lists_the_next_due_dates(admin_client):
    response = preview_due_dates(admin_client, frequency="monthly", start_date="2099-01-31")

    assert list_texts(response, ".strong")[:2] == ["Jan 31, 2099", "Feb 28, 2099"]


@pytest.mark.parametrize(
    ("frequency", "weekdays", "expected_text"),
    [
        ("daily", [], "Every day"),
        ("weekly", [5], "Every Saturday"),
        ("weekly", [4, 0], "Every Mon, Fri"),
        ("weekly", [0, 1, 2, 3, 4], "Monday to Friday"),
        ("weekly", [], "Choose the days and a start date to see when it’s due."),
        ("monthly", [], "Monthly on the 22nd"),
        ("quarterly", [], "Every 3 months on the 22nd"),
        ("yearly", [], "Every year on Mar 22"),
    ],
)
def test_preview_describes_the_recurrence(admin_client, frequency, weekdays, expected_text):
    response = preview_due_dates(
        admin_client, frequency=frequency, weekdays=weekdays, start_date="2027-03-22"
    )

    assert get_text(response, "p") == expected_text


def test_account_set_has_the_active_accounts_of_a_group(admin_client):
    group = create_group()
    create_account("Depot", group=group)
    create_account("Old depot", group=group, active=False)
    create_account("Gym")

    response = admin_client.get(f"/console/schedules/accounts?group={group.id}")

    assert [account["name"] for account in response.json["accounts"]] == ["Depot"]
