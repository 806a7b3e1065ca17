import pytest

from tests.factories import create_api_client, create_user, create_work_order


@pytest.fixture
def second_api_client(app, user):
    """An API client of another user."""
    return create_api_client(app, create_user(display_name="Sam Okafor"))


@pytest.fixture
def work_order(user):
    return create_work_order(description="It drips when closed.")
