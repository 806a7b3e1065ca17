from contextvars import Context
from threading import Event, Thread

import pytest

from tests.console.pages import create_console_client
from tests.factories import create_group, create_user
from tests.payloads import build_work_order_payload
from tests.sync_helpers import sign_in, upload_json, wait_until
from walkdown.domain.enums import Role
from walkdown.extensions import socketio
from walkdown.models.tenant_scope import tenant_scope
from walkdown.services import live_updates

CHANGED_EVENT = {"name": "changed", "args": [], "namespace": "/"}


@pytest.fixture(autouse=True)
def emit_synchronously(monkeypatch):
    monkeypatch.setattr(live_updates, "Thread", SynchronousThread)
    monkeypatch.setattr(live_updates, "ANNOUNCEMENT_DELAY_SECONDS", 0)


class SynchronousThread(Thread):
    def start(self):
        super().start()
        self.join()


@pytest.fixture
def connect_socket(app):
    """Returns a function that connects in its own application context, as a server does."""
    sockets = []

    def connect(**options):
        sockets.append(Context().run(socketio.test_client, app, **options))
        return sockets[-1]

    yield connect
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


@pytest.fixture
def session(client, user):
    return sign_in(client).json


def test_upload_emits_changed_with_no_data(connect_socket, session, api_client, account):
    socket = connect_socket(auth={"token": session["accessToken"]})

    upload_json(api_client, "/workorders", build_work_order_payload(account))

    assert socket.get_received() == [CHANGED_EVENT]


def test_changes_within_the_delay_share_one_event(connect_socket, session, monkeypatch):
    socket = connect_socket(auth={"token": session["accessToken"]})
    delayed_threads = []
    monkeypatch.setattr(SynchronousThread, "start", lambda thread: delayed_threads.append(thread))

    create_group("Plumbing")
    create_group("Electrical")
    for thread in delayed_threads:
        thread.run()

    assert socket.get_received() == [CHANGED_EVENT]


def test_replayed_upload_emits_nothing(connect_socket, session, api_client, account):
    payload = build_work_order_payload(account)
    upload_json(api_client, "/workorders", payload)
    socket = connect_socket(auth={"token": session["accessToken"]})

    upload_json(api_client, "/workorders", payload)

    assert socket.get_received() == []


def test_change_on_another_site_emits_nothing(connect_socket, session, other_tenant):
    socket = connect_socket(auth={"token": session["accessToken"]})

    with tenant_scope(other_tenant.id):
        create_group()

    assert socket.get_received() == []


def test_console_session_receives_changed(app, connect_socket, tenant):
    console_client = create_console_client(app, create_user(role=Role.SUPERVISOR))
    socket = connect_socket(flask_test_client=console_client)

    create_group()

    assert socket.get_received() == [CHANGED_EVENT]


@pytest.mark.parametrize("auth", [None, "text", {"token": "garbage"}, {"token": 7}])
def test_connection_without_a_valid_token_is_refused(connect_socket, tenant, auth):
    assert not connect_socket(auth=auth).is_connected()


def test_revoked_login_cannot_connect(connect_socket, client, session):
    client.post("/auth/logout", json=session)

    assert not connect_socket(auth={"token": session["accessToken"]}).is_connected()


def test_upload_does_not_wait_for_a_blocked_emit(api_client, account, monkeypatch):
    has_responded = Event()
    wait_results = []
    monkeypatch.setattr(live_updates, "Thread", Thread)
    monkeypatch.setattr(
        socketio, "emit", lambda *args, **kwargs: wait_results.append(has_responded.wait(10))
    )

    upload_json(api_client, "/workorders", build_work_order_payload(account))
    has_responded.set()

    assert wait_until(lambda: wait_results) == [True]


def test_sign_out_closes_the_socket_of_that_login_only(
    connect_socket, client, session, monkeypatch
):
    monkeypatch.setattr("walkdown.api.sockets.LOGIN_CHECK_INTERVAL_SECONDS", 0.05)
    other_socket = connect_socket(auth={"token": sign_in(client).json["accessToken"]})
    socket = connect_socket(auth={"token": session["accessToken"]})

    client.post("/auth/logout", json=session)

    assert wait_until(lambda: not socket.is_connected())
    assert other_socket.is_connected()
