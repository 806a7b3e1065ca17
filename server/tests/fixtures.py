"""Records that most tests need."""

import pytest

from tests.factories import create_account, create_api_client, create_tenant, create_user


@pytest.fixture
def tenant(app):
    """The current tenant, whose host name is the test client's default."""
    return create_tenant()


@pytest.fixture
def user(tenant):
    return create_user(username="dana")


@pytest.fixture
def account(tenant):
    return create_account()


@pytest.fixture
def api_client(app, user):
    return create_api_client(app, user)
