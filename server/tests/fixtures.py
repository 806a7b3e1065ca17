"""Records that most tests need."""

import pytest

from tests.factories import create_account, create_api_client, create_tenant, create_user
from walkdown.models.tenant_scope import set_current_tenant_id


@pytest.fixture
def tenant(app):
    """The current tenant, whose host name is the test client's default."""
    return create_tenant()


@pytest.fixture
def other_tenant(tenant):
    """A second tenant. `tenant` stays the current one."""
    other_tenant = create_tenant("other.localhost", name="Harbour Coffee")
    set_current_tenant_id(tenant.id)
    return other_tenant


@pytest.fixture
def user(tenant):
    return create_user(username="dana")


@pytest.fixture
def account(tenant):
    return create_account()


@pytest.fixture
def api_client(app, user):
    return create_api_client(app, user)
