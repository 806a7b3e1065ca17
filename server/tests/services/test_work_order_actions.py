from uuid import uuid4

import pytest

from tests import factories
from tests.payloads import build_mutation_payload
from tests.sync_helpers import download_cursor, download_items, list_values, upload_json
from walkdown.domain.enums import WorkOrderStatus
from walkdown.errors import NotFoundError, StaleWorkOrderError, ValidationFailedError
from walkdown.models import CompletionNotice
from walkdown.services.work_orders.actions import (
    close_work_order,
    create_work_order,
    edit_work_order,
    reopen_work_order,
)


@pytest.fixture
def work_order(user):
    return factories.create_work_order()


@pytest.fixture
def closed_work_order(user):
    return factories.create_work_order(status=WorkOrderStatus.COMPLETED)


def test_created_work_order_is_open_at_version_1(user, account):
    work_order = create_work_order(user, {"title": "Fix the door", "account_id": account.id})

    assert (work_order.status, work_order.version) == ("open", 1)


def test_edit_reaches_the_phones(api_client, user, work_order):
    cursor = download_cursor(api_client, "workorders")

    edit_work_order(user, work_order.id, 1, {"title": "Edited"})

    assert list_values(download_items(api_client, "workorders", cursor), "title") == ["Edited"]


def test_stale_edit_does_not_overwrite_a_change_from_a_phone(api_client, user, work_order):
    upload_json(api_client, "/workorders", build_mutation_payload(work_order, title="From a phone"))

    with pytest.raises(StaleWorkOrderError):
        edit_work_order(user, work_order.id, 1, {"title": "From the console"})

    assert work_order.title == "From a phone"


def test_edit_of_an_unknown_work_order_is_not_found(user):
    with pytest.raises(NotFoundError):
        edit_work_order(user, uuid4(), 1, {"title": "Edited"})


def test_closed_work_order_cannot_be_closed_again(user, closed_work_order):
    with pytest.raises(ValidationFailedError, match="already closed"):
        close_work_order(user, closed_work_order.id, 1, "Again")


def test_open_work_order_cannot_be_reopened(user, work_order):
    with pytest.raises(ValidationFailedError, match="not closed"):
        reopen_work_order(user, work_order.id, 1)


def test_reopening_clears_the_completion(user, closed_work_order):
    reopen_work_order(user, closed_work_order.id, 1)

    assert closed_work_order.resolution is None
    assert closed_work_order.completed_at is None
    assert closed_work_order.completed_by is None


def test_reopening_keeps_the_resolution_in_the_history(user, closed_work_order):
    reopen_work_order(user, closed_work_order.id, 1)

    assert closed_work_order.revisions[-1].changes["resolution"]["old"] == "Replaced the washer."


def test_each_completion_has_its_own_notice(user, work_order):
    factories.create_interested_party()

    close_work_order(user, work_order.id, 1, "First")
    reopen_work_order(user, work_order.id, 2)
    close_work_order(user, work_order.id, 3, "Second")

    notices = factories.list_records(CompletionNotice)
    assert sorted(notice.resolution for notice in notices) == ["First", "Second"]
