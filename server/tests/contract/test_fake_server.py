import json

import pytest

from dev.demo.data_files import LOGINS_PATH
from dev.fake_server import app as fake_app
from dev.fake_server.demo_sites import create_demo_sites
from tests.payloads import build_work_order_payload
from tests.sync_helpers import build_bearer_header, get_error, sign_in
from walkdown.schemas.downloads import PAGE_SCHEMAS


@pytest.fixture
def client(fake_client):
    return fake_client


def test_reject_switch_refuses_one_work_order_and_its_retries(api_client, account):
    first, second = build_work_order_payload(account), build_work_order_payload(account)
    api_client.put("/switches", json={"rejectWorkOrder": True})

    responses = [api_client.post("/workorders", json=payload) for payload in (first, second, first)]

    assert [response.status_code for response in responses] == [422, 200, 422]


def test_rejected_work_order_uploads_once_the_switch_is_off(api_client, account):
    payload = build_work_order_payload(account)
    api_client.put("/switches", json={"rejectWorkOrder": True})
    api_client.post("/workorders", json=payload)

    api_client.put("/switches", json={})

    assert api_client.post("/workorders", json=payload).status_code == 200


def test_unauthorized_switch_refuses_both_tokens(api_client):
    session = sign_in(api_client).json

    api_client.put("/switches", json={"unauthorized": True})

    assert get_error(api_client.get("/sync/accounts")) == (401, "invalid_token")
    assert get_error(api_client.post("/auth/refresh", json=session)) == (401, "invalid_token")


def test_delay_switch_delays_api_requests_only(api_client, monkeypatch):
    delays = []
    monkeypatch.setattr(fake_app, "sleep", delays.append)

    api_client.put("/switches", json={"delaySeconds": 25})
    api_client.get("/sync/accounts")
    api_client.put("/switches", json={})

    assert delays == [25]


def test_unknown_switch_is_refused(client):
    assert client.put("/switches", json={"slow": True}).status_code == 422


@pytest.mark.parametrize(
    "entity_name", ["templates", "accounts", "groups", "resources", "workorders"]
)
def test_demo_login_downloads_demo_data(entity_name):
    client = fake_app.create_fake_app(create_demo_sites()).test_client()
    session = sign_in(client, **json.loads(LOGINS_PATH.read_bytes())[0]).json

    response = client.get(
        f"/sync/{entity_name}", headers=build_bearer_header(session["accessToken"])
    )

    assert PAGE_SCHEMAS[entity_name]().load(response.json)["items"] != []
