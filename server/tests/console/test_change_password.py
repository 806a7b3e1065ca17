import pytest

from tests.console.pages import (
    create_console_client,
    is_signed_in,
    list_field_errors,
    submit_sign_in,
)
from tests.factories import PASSWORD, create_api_client

NEW_PASSWORD = "another long password"


def change_password(client, **overrides):
    form = {
        "current_password": PASSWORD,
        "new_password": NEW_PASSWORD,
        "repeated_password": NEW_PASSWORD,
    }
    return client.post("/console/password", data={**form, **overrides})


def test_new_password_signs_in(supervisor_client, client):
    change_password(supervisor_client)

    submit_sign_in(client, "supervisor", NEW_PASSWORD)

    assert is_signed_in(client)


def test_password_change_keeps_the_current_session(supervisor_client):
    change_password(supervisor_client)

    assert is_signed_in(supervisor_client)


def test_password_change_ends_other_sessions(app, supervisor_client, supervisor):
    other_client = create_console_client(app, supervisor)

    change_password(supervisor_client)

    assert not is_signed_in(other_client)


def test_password_change_revokes_phone_tokens(app, supervisor_client, supervisor):
    phone_client = create_api_client(app, supervisor)

    change_password(supervisor_client)

    assert phone_client.get("/sync/accounts").status_code == 401


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"current_password": "wrong"}, "That is not your current password."),
        ({"repeated_password": "different"}, "The two passwords are different."),
        ({"new_password": "short", "repeated_password": "short"}, "Use at least 10 characters."),
    ],
)
def test_invalid_password_change_names_the_cause(supervisor_client, overrides, expected_error):
    assert list_field_errors(change_password(supervisor_client, **overrides)) == [expected_error]
