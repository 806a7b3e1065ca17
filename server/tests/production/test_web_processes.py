import subprocess

import pytest
import requests
from socketio import exceptions

from tests.payloads import build_work_order_payload
from tests.production.phone import Phone, sign_in
from tests.production.processes import TIMEOUT_SECONDS, WebServer


@pytest.fixture
def second_web_server(web_server, environment, tmp_path):
    """Another gunicorn worker. Its own port lets a test choose which worker gets a request."""
    with WebServer(tmp_path, environment) as server:
        server.start()
        yield server


def test_changed_event_reaches_a_phone_on_another_worker(phone, second_web_server, user, account):
    with Phone(second_web_server.url, user).connect_socket() as socket:
        phone.upload("/workorders", build_work_order_payload(account))

        assert socket.receive(timeout=TIMEOUT_SECONDS) == ["changed"]


def test_socket_from_another_origin_is_refused(phone):
    with pytest.raises(exceptions.ConnectionError), phone.connect_socket("https://other.example"):
        pass


def test_sign_in_limit_is_shared_by_workers(web_server, second_web_server, user):
    for _ in range(10):
        sign_in(web_server.url, user.username, "wrong password")

    assert sign_in(second_web_server.url, user.username).status_code == 429


def test_only_the_address_added_by_the_trusted_proxy_is_used(web_server):
    requests.get(f"{web_server.url}/missing", headers={"X-Forwarded-For": "192.0.2.1, 203.0.113.7"})

    assert "client=203.0.113.7" in web_server.read_log()


def test_server_refuses_to_start_without_a_secret(environment, tmp_path):
    server = WebServer(tmp_path, {**environment, "SECRET_KEY": ""})

    result = subprocess.run(
        server.command, env=server.environment, capture_output=True, timeout=TIMEOUT_SECONDS
    )

    assert result.returncode != 0
    assert b"SECRET_KEY is not set" in result.stderr
