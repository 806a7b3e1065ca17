import pytest

from tests.console.pages import create_console_client
from tests.factories import create_user
from walkdown.domain.enums import Role


@pytest.fixture
def supervisor(tenant):
    return create_user("supervisor", "Site Supervisor", role=Role.SUPERVISOR)


@pytest.fixture
def admin(tenant):
    return create_user("admin", "Site Admin", role=Role.ADMIN)


@pytest.fixture
def supervisor_client(app, supervisor):
    return create_console_client(app, supervisor)


@pytest.fixture
def admin_client(app, admin):
    return create_console_client(app, admin)
