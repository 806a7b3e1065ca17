"""The demo's notice log. Its notices are recorded as delivered, so none is sent."""

from datetime import timedelta

from sqlalchemy import select

from walkdown.domain.enums import NoticeChannel, NoticeStatus
from walkdown.extensions import db
from walkdown.models import CompletionNotice, Inspection, WorkOrder
from walkdown.models.base import get_current_time
from walkdown.services.notices.creation import (
    create_inspection_notices,
    create_work_order_notices,
)

HISTORY_DURATION = timedelta(days=7)
SMS_ERROR = "The message was refused: 550 Subscriber is not accepting messages"


def create_notice_history() -> None:
    """Add the notices of recent completions. The latest SMS has failed, so it can be resent."""
    start_time = get_current_time() - HISTORY_DURATION
    for model, create_notices in [
        (Inspection, create_inspection_notices),
        (WorkOrder, create_work_order_notices),
    ]:
        for record in db.session.scalars(select(model).where(model.completed_at > start_time)):
            create_notices(record, photo_ids=[])

    notices = db.session.scalars(
        select(CompletionNotice).order_by(CompletionNotice.completed_at.desc())
    ).all()
    failed_notice = next(notice for notice in notices if notice.channel == NoticeChannel.SMS)
    for notice in notices:
        notice.created_at = notice.completed_at
        notice.attempt_count = 1
        if notice is failed_notice:
            notice.status = NoticeStatus.FAILED
            notice.last_error = SMS_ERROR
        else:
            notice.status = NoticeStatus.SENT
            notice.sent_at = notice.completed_at
    db.session.commit()
