"""Creates notices in the transaction of the completion that they report, and queues them."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import or_, select

from walkdown.domain.enums import NoticeEvent, NoticeStatus
from walkdown.extensions import db
from walkdown.models import CompletionNotice, Inspection, InterestedParty, User, WorkOrder
from walkdown.models.base import get_current_time
from walkdown.models.tenant_scope import get_current_tenant_id
from walkdown.services.records import get_record
from walkdown.task_queue import enqueue_after_commit

DELIVER_NOTICE_TASK_NAME = "walkdown.deliver_notice"

SUBSCRIPTION_COLUMNS_BY_EVENT = {
    NoticeEvent.INSPECTION_COMPLETED: InterestedParty.notify_on_inspection,
    NoticeEvent.WORK_ORDER_COMPLETED: InterestedParty.notify_on_work_order,
}


def create_inspection_notices(inspection: Inspection, photo_ids: Sequence[UUID]) -> None:
    """Add a notice for each party that is interested in `inspection`. The caller commits."""
    _create_notices(
        NoticeEvent.INSPECTION_COMPLETED,
        account_id=inspection.account_id,
        completed_by_id=inspection.inspector_id,
        photo_ids=photo_ids,
        inspection_id=inspection.id,
        completed_at=inspection.completed_at,
    )


def create_work_order_notices(work_order: WorkOrder, photo_ids: Sequence[UUID]) -> None:
    """Add a notice for each party that is interested in `work_order`. The caller commits."""
    if work_order.completed_by_id is None:
        raise ValueError("work_order.completed_by_id must be set before notices are created")
    _create_notices(
        NoticeEvent.WORK_ORDER_COMPLETED,
        account_id=work_order.account_id,
        completed_by_id=work_order.completed_by_id,
        photo_ids=photo_ids,
        work_order_id=work_order.id,
        completed_at=work_order.completed_at,
        resolution=work_order.resolution,
    )


def release_notices_waiting_for_photo(photo_id: UUID) -> None:
    """Queue the pending notices that list `photo_id`. The caller commits."""
    notice_ids = db.session.scalars(
        select(CompletionNotice.id).where(
            CompletionNotice.status == NoticeStatus.PENDING,
            CompletionNotice.photo_ids.contains([photo_id]),
        )
    )
    for notice_id in notice_ids:
        _enqueue_delivery(notice_id)


def resend_notice(notice: CompletionNotice) -> None:
    """Deliver `notice` again, to its party's current address."""
    notice.channel = notice.interested_party.channel
    notice.address = notice.interested_party.address
    notice.status = NoticeStatus.PENDING
    notice.resend_count += 1
    notice.attempt_count = 0
    notice.last_error = None
    notice.sent_at = None
    notice.next_attempt_at = get_current_time()
    _enqueue_delivery(notice.id)
    db.session.commit()


def _create_notices(
    event: NoticeEvent,
    *,
    account_id: UUID,
    completed_by_id: UUID,
    photo_ids: Sequence[UUID],
    **column_values: object,
) -> None:
    parties = db.session.scalars(
        select(InterestedParty).where(
            InterestedParty.active,
            SUBSCRIPTION_COLUMNS_BY_EVENT[event],
            or_(InterestedParty.account_id.is_(None), InterestedParty.account_id == account_id),
        )
    )
    for party in parties.all():
        notice = CompletionNotice(
            id=uuid4(),
            event=event,
            interested_party_id=party.id,
            channel=party.channel,
            address=party.address,
            completed_by_name=get_record(User, completed_by_id).display_name,
            photo_ids=list(dict.fromkeys(photo_ids)),
            **column_values,
        )
        db.session.add(notice)
        _enqueue_delivery(notice.id)


def _enqueue_delivery(notice_id: UUID) -> None:
    enqueue_after_commit(DELIVER_NOTICE_TASK_NAME, get_current_tenant_id(), notice_id)
