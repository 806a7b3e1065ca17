from tests.factories import (
    create_account,
    create_inspection,
    create_interested_party,
    create_tenant,
    create_work_order,
    list_records,
)
from tests.notices.steps import close_work_order
from walkdown.domain.enums import NoticeEvent, WorkOrderStatus
from walkdown.extensions import db
from walkdown.models import CompletionNotice
from walkdown.services.notices.creation import create_work_order_notices


def list_notice_events():
    return [notice.event for notice in list_records(CompletionNotice)]


def test_completion_creates_one_notice_for_each_party(email_party, sms_party):
    create_inspection()

    party_ids = [notice.interested_party_id for notice in list_records(CompletionNotice)]
    assert sorted(party_ids) == sorted([email_party.id, sms_party.id])


def test_party_of_one_account_is_notified_about_that_account_only(account):
    create_interested_party(account=account)

    expected_inspection = create_inspection(account=account)
    create_inspection(account=create_account("Bus Depot"))

    [notice] = list_records(CompletionNotice)
    assert notice.inspection_id == expected_inspection.id


def test_party_can_exclude_inspections(api_client):
    create_interested_party(notify_on_inspection=False)

    create_inspection()
    close_work_order(api_client)

    assert list_notice_events() == [NoticeEvent.WORK_ORDER_COMPLETED]


def test_party_can_exclude_work_orders(api_client):
    create_interested_party(notify_on_work_order=False)

    create_inspection()
    close_work_order(api_client)

    assert list_notice_events() == [NoticeEvent.INSPECTION_COMPLETED]


def test_deactivated_party_is_not_notified(tenant):
    create_interested_party(active=False)

    create_inspection()

    assert list_records(CompletionNotice) == []


def test_party_of_another_site_is_not_notified(email_party, outbox):
    create_tenant("other.example.com")

    create_inspection()

    assert outbox == []


def test_rolled_back_completion_sends_nothing(email_party, outbox):
    create_work_order_notices(create_work_order(status=WorkOrderStatus.COMPLETED), photo_ids=[])

    db.session.rollback()
    db.session.commit()

    assert outbox == []
