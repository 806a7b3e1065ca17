"""Runs a test against the real server and against the fake one, with the same data."""

from datetime import date
from types import SimpleNamespace

import pytest

from dev.fake_server.app import create_fake_app
from dev.fake_server.site import FakeSite, FakeUser
from tests import factories
from tests.payloads import build_work_order_payload
from tests.sync_helpers import download_items, sign_in, upload_json

ACCOUNT_VALUES = {"name": "Bus Depot", "code": "BUS", "address": None, "group_id": None}
TENANT_VALUES = {"name": "Lakeview Schools", "support_email": None, "survey_url": None}
QUESTIONS = [factories.build_question(required=True) for _ in range(3)]


@pytest.fixture
def real_client(app):
    factories.create_tenant("expired.localhost", subscription_end_date=date(2020, 1, 1))
    factories.create_tenant(**TENANT_VALUES)
    factories.create_user("dana")
    factories.create_account(**ACCOUNT_VALUES)
    factories.create_template(QUESTIONS)
    return app.test_client()


@pytest.fixture
def fake_client():
    site = FakeSite("localhost", TENANT_VALUES)
    site.users_by_username["dana"] = FakeUser("dana", factories.PASSWORD, "Dana Reyes")
    site.save_record("accounts", {**ACCOUNT_VALUES, "active": True})
    site.add_template(factories.build_template_content(QUESTIONS))
    expired_site = FakeSite("expired.localhost", TENANT_VALUES, has_subscription=False)
    return create_fake_app([site, expired_site]).test_client()


@pytest.fixture(params=["real_client", "fake_client"])
def client(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def api_client(client):
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {sign_in(client).json['accessToken']}"
    return client


@pytest.fixture
def account(api_client):
    """The downloaded account, with the attributes that the payload builders read."""
    return SimpleNamespace(**download_items(api_client, "accounts")[0])


@pytest.fixture
def template(api_client):
    [item] = download_items(api_client, "templates")
    return SimpleNamespace(**item, latest_version=SimpleNamespace(**item))


@pytest.fixture
def work_order(api_client, account):
    result = upload_json(api_client, "/workorders", build_work_order_payload(account))
    return SimpleNamespace(**result["workOrder"])
