import pytest

from tests.factories import create_account, create_group, create_tenant, list_records
from tests.imports.spreadsheets import parse_accounts
from walkdown.models import Account, Group
from walkdown.services.imports.account_import import Outcome, import_accounts, plan_account_import

pytestmark = pytest.mark.usefixtures("tenant")


def import_lines(header, *lines):
    return import_accounts(parse_accounts(header, *lines).rows, field_keys=header.split(","))


def test_new_code_creates_an_account():
    import_lines("name,code,address", "Depot,007,9 Quay St")

    [account] = list_records(Account)
    assert (account.name, account.code, account.address) == ("Depot", "007", "9 Quay St")


def test_known_code_updates_its_account_in_any_letter_case():
    account = create_account("Depot", "d1")

    import_lines("name,code", "Bus Depot,D1")

    assert list_records(Account) == [account]
    assert account.name == "Bus Depot"


def test_field_that_is_not_imported_keeps_its_value():
    account = create_account("Depot", "D1", address="9 Quay St", active=False)

    import_lines("name,code", "Bus Depot,D1")

    assert (account.address, account.active) == ("9 Quay St", False)


def test_empty_cell_clears_an_imported_field():
    account = create_account("Depot", "D1", address="9 Quay St")

    import_lines("name,code,address", "Depot,D1,")

    assert account.address is None


def test_phones_download_only_the_accounts_that_changed(api_client):
    import_lines("name,code", "Depot,D1", "Gym,G1")
    cursor = api_client.get("/sync/accounts").json["nextCursor"]

    import_lines("name,code", "Depot,D1", "Sports Hall,G1")

    items = api_client.get("/sync/accounts", query_string={"since": cursor}).json["items"]
    assert [item["name"] for item in items] == ["Sports Hall"]


def test_group_is_matched_by_name():
    group = create_group("Grounds")

    import_lines("name,code,group", "Depot,D1,GROUNDS")

    assert list_records(Account)[0].group == group


def test_unknown_group_is_created_once():
    import_lines("name,code,group", "Depot,D1,Grounds", "Gym,G1,grounds")

    assert [group.name for group in list_records(Group)] == ["Grounds"]


def test_same_code_in_another_tenant_is_not_updated():
    first_tenant_account = create_account("Depot", "D1")
    create_tenant("second.localhost")

    import_lines("name,code", "Bus Depot,D1")

    assert first_tenant_account.name == "Depot"


def test_plan_gives_the_outcome_of_each_row():
    create_account("Depot", "D1")
    create_account("Gym", "G1")
    parsed = parse_accounts("name,code", "Depot,D1", "Sports Hall,G1", "Library,L1")

    plan = plan_account_import(parsed.rows, ["name", "code"])

    assert plan.outcomes_by_row_number == {2: Outcome.UNCHANGED, 3: Outcome.UPDATED, 4: Outcome.NEW}
