from datetime import date

import pytest

from tests.factories import PASSWORD, list_records, update_record
from tests.sync_helpers import sign_in
from walkdown.domain.enums import Role
from walkdown.models import Tenant, User

NEW_PASSWORD = "a different password"


@pytest.fixture
def run_site_command(app):
    def run(*arguments, typed_lines=()):
        return app.test_cli_runner().invoke(args=["site", *arguments], input="\n".join(typed_lines))

    return run


@pytest.fixture
def create_site(run_site_command):
    def create(host_name="harbour.example.com", time_zone="Europe/London", password=PASSWORD):
        return run_site_command(
            *["create", host_name, "--name=Harbour Coffee", f"--time-zone={time_zone}"],
            *["--admin-name=Priya Raman", "--admin-username=priya", f"--password={password}"],
        )

    return create


def test_first_user_of_a_site_is_an_admin(create_site):
    create_site()

    [user] = list_records(User)
    assert (user.display_name, user.role) == ("Priya Raman", Role.ADMIN)


def test_site_created_from_prompts_accepts_its_admin(run_site_command, client):
    typed_lines = ["Harbour Coffee", "Europe/London", "Priya Raman", "priya", PASSWORD, PASSWORD]

    run_site_command("create", "Harbour.Example.com", typed_lines=typed_lines)

    assert sign_in(client, hostName="harbour.example.com", username="priya").status_code == 200


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"host_name": "https://harbour.example.com/"}, "is not a host name"),
        ({"time_zone": "Central"}, "is not an IANA time zone"),
        ({"time_zone": "CET"}, "is not an IANA time zone"),
        ({"password": "short"}, "must have 10 to 200 characters"),
    ],
)
def test_invalid_value_creates_no_site(create_site, arguments, expected_message):
    result = create_site(**arguments)

    assert expected_message in result.stderr
    assert list_records(Tenant) == []


def test_host_name_cannot_be_used_twice(create_site, tenant):
    result = create_site(host_name="localhost")

    assert (result.exit_code, result.stderr) == (1, "Error: localhost is already a site.\n")


def test_list_shows_each_site_with_its_subscription(run_site_command, tenant):
    update_record(tenant, subscription_end_date=date(2020, 6, 30))

    result = run_site_command("list")

    assert result.stdout == "localhost\tLakeview Schools\tsubscription ended on 2020-06-30\n"


def test_reset_password_sets_the_new_password(run_site_command, client, user):
    run_site_command("reset-password", "localhost", "DANA", typed_lines=[NEW_PASSWORD] * 2)

    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_password_revokes_logins(run_site_command, api_client):
    run_site_command("reset-password", "localhost", "dana", typed_lines=[NEW_PASSWORD] * 2)

    assert api_client.get("/sync/accounts").status_code == 401


def test_reset_password_names_an_unknown_user(run_site_command, tenant):
    result = run_site_command("reset-password", "localhost", "sam", typed_lines=[NEW_PASSWORD] * 2)

    assert "The site localhost has no user sam." in result.stderr


def test_past_end_date_blocks_the_site(run_site_command, api_client):
    run_site_command("set-subscription", "localhost", "--end-date=2020-06-30")

    assert api_client.get("/sync/accounts").status_code == 403


def test_removing_the_end_date_restores_the_site(run_site_command, tenant, api_client):
    update_record(tenant, subscription_end_date=date(2020, 6, 30))

    run_site_command("set-subscription", "localhost", "--no-end-date")

    assert api_client.get("/sync/accounts").status_code == 200


def test_set_subscription_requires_an_option(run_site_command, tenant):
    result = run_site_command("set-subscription", "localhost")

    assert "Pass either --end-date or --no-end-date." in result.stderr


def test_set_subscription_names_an_unknown_site(run_site_command):
    result = run_site_command("set-subscription", "typo.example.com", "--no-end-date")

    assert "No site has the host name typo.example.com." in result.stderr


def test_invalidated_cursor_is_refused(run_site_command, api_client):
    cursor = api_client.get("/sync/accounts").json["nextCursor"]

    run_site_command("invalidate-cursors")

    assert api_client.get("/sync/accounts", query_string={"since": cursor}).status_code == 410
