import pytest

from tests.sync_helpers import build_bearer_header, get_error, sign_in
from walkdown.schemas.auth import SessionSchema


def download_accounts(client, session):
    return client.get("/sync/accounts", headers=build_bearer_header(session["accessToken"]))


def test_sign_in_returns_a_session(client):
    assert SessionSchema().load(sign_in(client).json)["display_name"] == "Dana Reyes"


def test_host_name_ignores_case_and_port(client):
    assert sign_in(client, hostName="LocalHost:8000").status_code == 200


def test_user_name_ignores_case_and_surrounding_spaces(client):
    assert sign_in(client, username=" DANA ").json["username"] == "dana"


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"hostName": "unknown.localhost"}, (404, "site_not_found")),
        ({"hostName": "expired.localhost"}, (403, "subscription_ended")),
        ({"password": "wrong"}, (401, "invalid_credentials")),
        ({"username": ""}, (422, "validation_failed")),
    ],
)
def test_refused_sign_in_has_its_own_code(client, overrides, expected_error):
    assert get_error(sign_in(client, **overrides)) == expected_error


def test_request_without_a_token_is_refused(client):
    assert get_error(client.get("/sync/accounts")) == (401, "invalid_token")


def test_refresh_returns_a_working_session(client):
    session = client.post("/auth/refresh", json=sign_in(client).json).json

    assert download_accounts(client, session).status_code == 200


def test_sign_out_revokes_both_tokens(client):
    session = sign_in(client).json

    client.post("/auth/logout", json=session)

    assert get_error(download_accounts(client, session)) == (401, "invalid_token")
    assert get_error(client.post("/auth/refresh", json=session)) == (401, "invalid_token")


def test_sign_out_can_be_repeated(client):
    session = sign_in(client).json
    client.post("/auth/logout", json=session)

    assert client.post("/auth/logout", json=session).json == {}
