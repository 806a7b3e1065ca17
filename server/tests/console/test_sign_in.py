from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from tests.console.pages import (
    get_text,
    is_signed_in,
    parse_page,
    submit_sign_in,
)
from tests.factories import create_tenant, update_record
from walkdown.domain.enums import Role


def test_visitor_is_redirected_to_sign_in(client, tenant):
    response = client.get("/console/notices")

    assert response.location == "/console/sign-in?next=/console/notices"


def test_sign_in_returns_to_the_requested_page(client, supervisor):
    response = submit_sign_in(client, "supervisor", next="/console/notices?status=failed")

    assert response.location == "/console/notices?status=failed"


@pytest.mark.parametrize(
    "next_url", ["https://example.com/console/", "//example.com", "/console/\n"]
)
def test_sign_in_ignores_a_next_url_outside_the_console(client, supervisor, next_url):
    assert submit_sign_in(client, "supervisor", next=next_url).location == "/console/"


@pytest.mark.parametrize("username", ["supervisor", "unknown"])
def test_wrong_password_and_unknown_user_get_the_same_message(client, supervisor, username):
    response = submit_sign_in(client, username, "wrong")

    assert get_text(response, "[role=alert]") == "The user name or password is incorrect."


def test_failed_sign_in_keeps_the_user_name(client, supervisor):
    response = submit_sign_in(client, "supervisor", "wrong")

    assert parse_page(response).select_one("#username")["value"] == "supervisor"


def test_field_worker_is_directed_to_the_app(client, user):
    response = submit_sign_in(client, user.username)

    assert "Use the Walkdown app" in get_text(response)
    assert not is_signed_in(client)


def test_repeated_failures_are_rate_limited(client, supervisor):
    for _ in range(10):
        submit_sign_in(client, "supervisor", "wrong")

    response = submit_sign_in(client, "supervisor")

    assert "Too many failed attempts" in get_text(response)


def test_sign_out_revokes_the_session_cookie(supervisor_client):
    cookie_value = supervisor_client.get_cookie("session").value

    supervisor_client.post("/console/sign-out")
    supervisor_client.set_cookie("session", cookie_value)

    assert not is_signed_in(supervisor_client)


def test_session_is_not_valid_on_another_site(supervisor_client):
    create_tenant("second.localhost")
    cookie_value = supervisor_client.get_cookie("session").value
    supervisor_client.set_cookie("session", cookie_value, domain="second.localhost")

    response = supervisor_client.get("http://second.localhost/console/")

    assert response.location.startswith("/console/sign-in")


def test_session_endpoint_reports_an_ended_session(supervisor_client):
    supervisor_client.delete_cookie("session")

    assert supervisor_client.get("/console/session").json["isSignedIn"] is False


def test_session_endpoint_gives_a_token_for_a_later_sign_in(supervisor_client):
    supervisor_client.delete_cookie("session")
    submit_sign_in(supervisor_client, "supervisor")
    csrf_token = supervisor_client.get("/console/session").json["csrfToken"]

    supervisor_client.post("/console/sign-out", data={"csrf_token": csrf_token})

    assert not is_signed_in(supervisor_client)


def test_session_expires_after_a_week(supervisor_client):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=8)):
        assert not is_signed_in(supervisor_client)


@pytest.mark.parametrize("change", [{"active": False}, {"role": Role.FIELD_WORKER}])
def test_losing_console_access_ends_the_session(supervisor_client, supervisor, change):
    update_record(supervisor, **change)

    assert not is_signed_in(supervisor_client)


def test_ended_subscription_blocks_the_console(supervisor_client, tenant):
    update_record(tenant, subscription_end_date=date(2020, 1, 1))

    response = supervisor_client.get("/console/")

    assert (response.status_code, get_text(response, "h1")) == (403, "This subscription has ended")
