from tests.factories import PASSWORD
from tests.sync_helpers import sign_in


def test_request_is_logged_with_its_path_and_status(api_client, caplog):
    api_client.get("/sync/accounts")

    assert "method=GET host=localhost path=/sync/accounts status=200" in caplog.text


def test_response_has_the_logged_request_id(api_client, caplog):
    response = api_client.get("/sync/accounts")

    assert f"request_id={response.headers['X-Request-Id']}" in caplog.text


def test_log_has_no_password_or_token(client, user, caplog):
    access_token = sign_in(client).json["accessToken"]

    client.get(
        "/sync/accounts",
        query_string={"token": access_token},
        headers={"Authorization": f"Bearer {access_token}"},
    )

    assert len(caplog.messages) == 2
    assert PASSWORD not in caplog.text
    assert access_token not in caplog.text


def test_path_cannot_add_a_log_line(client, caplog):
    client.get("/missing%0Amethod=POST")

    assert len(caplog.text.splitlines()) == 1


def test_forwarded_address_is_ignored_by_default(client, caplog):
    client.get("/missing", headers={"X-Forwarded-For": "203.0.113.7"})

    assert "client=127.0.0.1" in caplog.text


def test_successful_health_check_is_not_logged(client, caplog):
    client.get("/health")

    assert caplog.messages == []
