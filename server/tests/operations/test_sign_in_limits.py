from datetime import timedelta

import pytest
import time_machine
from limits import parse

from tests.factories import PASSWORD, create_tenant, create_user
from walkdown.services import sign_in_limits

pytestmark = pytest.mark.usefixtures("user")

OFFICE_ADDRESS = "203.0.113.7"


def sign_in(client, username="dana", password=PASSWORD, address=OFFICE_ADDRESS, host="localhost"):
    credentials = {"hostName": host, "username": username, "password": password}
    return client.post("/auth/login", json=credentials, environ_base={"REMOTE_ADDR": address})


def fail_sign_ins(client, attempt_count, username="dana"):
    for _ in range(attempt_count):
        sign_in(client, username, "wrong password")


def test_nine_failures_do_not_block_the_user(client):
    fail_sign_ins(client, 9)

    assert sign_in(client).status_code == 200


def test_ten_failures_block_even_the_right_password(client):
    fail_sign_ins(client, 10)

    response = sign_in(client)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_block_ends_after_the_retry_after_time(client):
    fail_sign_ins(client, 10)
    retry_after_seconds = int(sign_in(client).headers["Retry-After"])

    with time_machine.travel(timedelta(seconds=retry_after_seconds)):
        assert sign_in(client).status_code == 200


def test_successful_sign_ins_are_not_counted(client):
    status_codes = {sign_in(client).status_code for _ in range(12)}

    assert status_codes == {200}


def test_letter_case_does_not_avoid_the_limit(client):
    fail_sign_ins(client, 10)

    assert sign_in(client, "DANA").status_code == 429


def test_unknown_user_is_limited_like_a_known_one(client):
    fail_sign_ins(client, 10, username="nobody")

    assert sign_in(client, "nobody").status_code == 429


def test_blocked_user_does_not_block_a_colleague_at_the_same_address(client, monkeypatch):
    monkeypatch.setattr(sign_in_limits, "ADDRESS_LIMIT", parse("11 per 15 minutes"))
    create_user("frank")

    fail_sign_ins(client, 20)

    assert sign_in(client, "frank").status_code == 200


def test_blocked_user_can_sign_in_from_another_address(client):
    fail_sign_ins(client, 10)

    assert sign_in(client, address="198.51.100.9").status_code == 200


def test_same_user_name_on_another_site_is_not_blocked(client):
    create_tenant("other.example.com")
    create_user("dana")

    fail_sign_ins(client, 10)

    assert sign_in(client, host="other.example.com").status_code == 200


def test_failures_of_one_user_are_limited_across_addresses(client, monkeypatch):
    monkeypatch.setattr(sign_in_limits, "USER_LIMIT", parse("3 per 15 minutes"))
    for index in range(3):
        sign_in(client, password="wrong password", address=f"198.51.100.{index}")

    assert sign_in(client).status_code == 429


def test_failures_of_one_address_are_limited_across_users(client, monkeypatch):
    monkeypatch.setattr(sign_in_limits, "ADDRESS_LIMIT", parse("3 per 15 minutes"))
    for index in range(3):
        sign_in(client, f"unknown{index}")

    assert sign_in(client).status_code == 429
