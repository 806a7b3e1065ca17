from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.factories import update_record
from tests.sync_helpers import build_bearer_header, get_error, sign_in
from walkdown.extensions import db
from walkdown.services.logins import set_password

INVALID_TOKEN = (401, "invalid_token")


@pytest.fixture
def session(client, user):
    return sign_in(client).json


def download_groups(client, token):
    return client.get("/sync/groups", headers=build_bearer_header(token))


def refresh_session(client, token):
    return client.post("/auth/refresh", json={"refreshToken": token})


def advance_clock(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


def test_session_describes_the_user_and_the_site(client, tenant, user):
    update_record(tenant, support_email="help@example.com")

    session = sign_in(client).json

    assert (session["userId"], session["tenantId"]) == (str(user.id), str(tenant.id))
    assert session["tenant"] == {
        "name": "Lakeview Schools",
        "supportEmail": "help@example.com",
        "surveyUrl": None,
    }


def test_unknown_user_and_wrong_password_get_the_same_response(client, user):
    unknown_user_response = sign_in(client, username="nobody")
    wrong_password_response = sign_in(client, password="wrong")

    assert unknown_user_response.status_code == wrong_password_response.status_code == 401
    assert unknown_user_response.data == wrong_password_response.data


def test_password_keeps_its_surrounding_spaces(client, user):
    set_password(user, " padded password ")
    db.session.commit()

    assert sign_in(client, password=" padded password ").status_code == 200


def test_deactivated_user_cannot_sign_in(client, user):
    update_record(user, active=False)

    assert get_error(sign_in(client)) == (401, "invalid_credentials")


def test_rate_limit_is_a_json_error_with_retry_after(client, user):
    responses = [sign_in(client, password="wrong") for _ in range(11)]

    assert get_error(responses[-1]) == (429, "rate_limited")
    assert int(responses[-1].headers["Retry-After"]) > 0


def test_subscription_includes_its_last_day_in_the_time_zone_of_the_site(client, tenant, user):
    with time_machine.travel(datetime(2027, 3, 2, 5, tzinfo=UTC)):
        update_record(tenant, time_zone="Pacific/Honolulu", subscription_end_date="2027-03-01")

        assert sign_in(client).status_code == 200


def test_access_token_expires_after_15_minutes(client, session):
    with advance_clock(minutes=16):
        assert get_error(download_groups(client, session["accessToken"])) == INVALID_TOKEN


def test_refresh_replaces_an_expired_access_token(client, session):
    with advance_clock(days=30):
        access_token = refresh_session(client, session["refreshToken"]).json["accessToken"]

        assert download_groups(client, access_token).status_code == 200


def test_refresh_token_still_works_after_a_lost_response(client, session):
    refresh_session(client, session["refreshToken"])

    assert refresh_session(client, session["refreshToken"]).status_code == 200


def test_refresh_token_expires_after_90_unused_days(client, session):
    with advance_clock(days=91):
        assert get_error(refresh_session(client, session["refreshToken"])) == INVALID_TOKEN


def test_refresh_restarts_the_90_days(client, session):
    with advance_clock(days=89):
        refresh_session(client, session["refreshToken"])

    with advance_clock(days=178):
        assert refresh_session(client, session["refreshToken"]).status_code == 200


def test_refresh_token_is_not_an_access_token(client, session):
    assert get_error(download_groups(client, session["refreshToken"])) == INVALID_TOKEN


def test_access_token_is_not_a_refresh_token(client, session):
    assert get_error(refresh_session(client, session["accessToken"])) == INVALID_TOKEN


@pytest.mark.parametrize("token", ["", "garbage", "a.b.c", "é"])
def test_malformed_token_is_401(client, token):
    assert get_error(download_groups(client, token)) == INVALID_TOKEN


def test_token_signed_with_another_key_is_refused(app, client, session, monkeypatch):
    monkeypatch.setitem(app.config, "JWT_SECRET_KEY", "another key of at least 32 characters")

    assert get_error(download_groups(client, session["accessToken"])) == INVALID_TOKEN


def test_sign_out_leaves_the_other_phones_of_the_user_signed_in(client, session):
    other_session = sign_in(client).json

    client.post("/auth/logout", json={"refreshToken": session["refreshToken"]})

    assert download_groups(client, other_session["accessToken"]).status_code == 200


def test_password_change_revokes_both_tokens(client, user, session):
    set_password(user, "a different password")
    db.session.commit()

    assert get_error(download_groups(client, session["accessToken"])) == INVALID_TOKEN
    assert get_error(refresh_session(client, session["refreshToken"])) == INVALID_TOKEN


def test_deactivation_revokes_both_tokens(client, user, session):
    update_record(user, active=False)

    assert get_error(download_groups(client, session["accessToken"])) == INVALID_TOKEN
    assert get_error(refresh_session(client, session["refreshToken"])) == INVALID_TOKEN


def test_ended_subscription_blocks_a_refresh(client, tenant, session):
    update_record(tenant, subscription_end_date=tenant.today - timedelta(days=1))

    assert get_error(refresh_session(client, session["refreshToken"])) == (
        403,
        "subscription_ended",
    )
