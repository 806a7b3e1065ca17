from uuid import uuid4

from tests.console.pages import get_text, list_field_errors, list_row_titles, read_form
from tests.factories import create_account, create_group


def submit_account(client, **values):
    return client.post("/console/accounts/new", data={"name": "Depot", "code": "D1", **values})


def test_new_account_reaches_phones(admin_client, api_client):
    submit_account(admin_client, name=" Depot ")

    assert [item["name"] for item in api_client.get("/sync/accounts").json["items"]] == ["Depot"]


def test_code_of_another_account_is_refused_in_any_letter_case(admin_client):
    create_account("Gym", "d1")

    assert list_field_errors(submit_account(admin_client)) == ["Gym already has this code."]


def test_refused_form_keeps_the_typed_input(admin_client):
    response = submit_account(admin_client, code="", address="9 Quay St")

    assert read_form(response)["address"] == "9 Quay St"


def test_unknown_group_is_refused(admin_client):
    assert submit_account(admin_client, group_id=uuid4()).status_code == 422


def test_edit_keeps_an_inactive_group(admin_client):
    group = create_group(active=False)
    account = create_account(group=group)
    url = f"/console/accounts/{account.id}"

    admin_client.post(url, data={**read_form(admin_client.get(url)), "name": "Depot"})

    assert (account.name, account.group) == ("Depot", group)


def test_search_matches_the_address(admin_client):
    create_account("Depot", address="9 Quay St")
    create_account("Gym")

    assert list_row_titles(admin_client.get("/console/accounts?q=quay")) == ["Depot"]


def test_status_filter_lists_inactive_accounts(admin_client):
    create_account("Depot", active=False)
    create_account("Gym")

    assert list_row_titles(admin_client.get("/console/accounts?status=inactive")) == ["Depot"]


def test_empty_list_offers_the_import(admin_client):
    assert "Import a spreadsheet" in get_text(admin_client.get("/console/accounts"), ".empty-state")
