import pytest

from tests.factories import create_account
from walkdown.services import choices


def search_names(client, **query):
    response = client.get("/console/account-search", query_string=query)
    return [account["name"] for account in response.json]


@pytest.mark.parametrize("search_text", ["CEDAR", "cp-1", "park cedar"])
def test_search_matches_words_of_the_name_or_code(supervisor_client, search_text):
    create_account("Cedar Park", "CP-1")
    create_account("Bus Depot")

    assert search_names(supervisor_client, q=search_text) == ["Cedar Park"]


def test_percent_sign_is_not_a_wildcard(supervisor_client):
    create_account("100% Fitness")
    create_account("Bus Depot")

    assert search_names(supervisor_client, q="%") == ["100% Fitness"]


def test_matches_are_limited_to_the_first_by_name(supervisor_client, monkeypatch):
    monkeypatch.setattr(choices, "MAX_ACCOUNT_MATCHES", 2)
    for name in ("Cedar", "birch", "Ash"):
        create_account(name)

    assert search_names(supervisor_client) == ["Ash", "birch"]


def test_exact_code_comes_first(supervisor_client):
    create_account("Annex", "120")
    create_account("Zoo", "12")

    assert search_names(supervisor_client, q="12") == ["Zoo", "Annex"]


def test_deactivated_account_is_not_offered_to_forms(supervisor_client):
    create_account("Old Annex", active=False)

    assert search_names(supervisor_client) == []


def test_deactivated_account_is_offered_to_filters(supervisor_client):
    create_account("Old Annex", active=False)

    assert search_names(supervisor_client, scope="all") == ["Old Annex"]
