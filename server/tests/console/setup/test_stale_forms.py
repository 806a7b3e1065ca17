from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.console.pages import create_console_client, list_texts, read_form
from tests.factories import (
    create_account,
    create_group,
    create_interested_party,
    create_resource,
    create_schedule,
    create_user,
    update_record,
)
from walkdown.domain.enums import Role

FACTORIES_BY_PATH = {
    "/console/accounts": create_account,
    "/console/groups": create_group,
    "/console/parties": create_interested_party,
    "/console/people": create_resource,
}


def submit_stale_form(client, url, record, other_changes, **own_changes):
    """Open the form at `url`, apply `other_changes` to `record`, then submit the form."""
    form = read_form(client.get(url))
    update_record(record, **other_changes)
    return client.post(url, data=form | own_changes)


@pytest.fixture
def account_url(account):
    return f"/console/accounts/{account.id}"


@pytest.mark.parametrize("path", FACTORIES_BY_PATH)
def test_stale_form_saves_nothing(admin_client, path):
    record = FACTORIES_BY_PATH[path]()

    submit_stale_form(admin_client, f"{path}/{record.id}", record, {"name": "Theirs"}, name="Mine")

    assert record.name == "Theirs"


def test_stale_settings_form_saves_nothing(admin_client, tenant):
    submit_stale_form(admin_client, "/console/settings", tenant, {"name": "Theirs"}, name="Mine")

    assert tenant.name == "Theirs"


def test_stale_form_shows_the_new_values(admin_client, account, account_url):
    other_changes = {"name": "Theirs", "group": create_group("Grounds")}

    response = submit_stale_form(admin_client, account_url, account, other_changes, name="Mine")

    assert list_texts(response, "[role=alert] .change") == ["Name Theirs", "Group Grounds"]


def test_second_submit_applies_only_the_edited_fields(admin_client, account, account_url):
    other_changes = {"name": "Theirs", "address": "9 Quay St"}
    response = submit_stale_form(admin_client, account_url, account, other_changes, name="Mine")

    admin_client.post(account_url, data=read_form(response))

    assert (account.name, account.address) == ("Mine", "9 Quay St")


def test_second_submit_of_a_schedule_keeps_the_other_changes(admin_client):
    schedule = create_schedule()
    url = f"/console/schedules/{schedule.id}"
    other_changes = {
        "account_ids": [create_account("Gym").id],
        "assignee_group_id": create_group().id,
        "start_date": schedule.start_date.replace(year=2040, day=1),
    }
    response = submit_stale_form(admin_client, url, schedule, other_changes, frequency="yearly")

    admin_client.post(url, data=read_form(response))

    assert schedule.frequency == "yearly"
    assert {name: getattr(schedule, name) for name in other_changes} == other_changes


def test_stale_form_does_not_restore_a_role(admin_client):
    user = create_user(role=Role.ADMIN)
    url = f"/console/people/{user.resource_id}"
    response = submit_stale_form(admin_client, url, user, {"role": Role.FIELD_WORKER}, name="Mine")

    admin_client.post(url, data=read_form(response))

    assert (user.display_name, user.role) == ("Mine", Role.FIELD_WORKER)


def test_repeated_submit_is_not_stale(admin_client, account_url):
    form = read_form(admin_client.get(account_url)) | {"name": "Mine"}
    admin_client.post(account_url, data=form)

    assert admin_client.post(account_url, data=form).status_code == 302


def test_one_of_two_concurrent_edits_is_saved(app, admin, account_url):
    clients = [create_console_client(app, admin) for _ in range(2)]
    forms = [
        read_form(client.get(account_url)) | {"name": name}
        for client, name in zip(clients, ["Mine", "Theirs"], strict=True)
    ]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda client, form: client.post(account_url, data=form), clients, forms
        )

    assert sorted(response.status_code for response in responses) == [302, 422]
