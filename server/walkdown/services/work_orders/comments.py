"""Comments on work orders."""

from datetime import datetime
from uuid import UUID, uuid4

from walkdown.domain.phone_time import resolve_phone_time
from walkdown.extensions import db
from walkdown.models import Comment, User
from walkdown.models.base import get_current_time
from walkdown.services.changes import commit_changes
from walkdown.services.records import insert_if_absent, lock_record_id
from walkdown.services.work_orders.revisions import mark_work_order_changed


def add_comment(
    author: User,
    work_order_id: UUID,
    body: str,
    comment_id: UUID | None = None,
    created_at: datetime | None = None,
) -> UUID:
    """Store the comment once, even if its work order has not arrived, and return its id."""
    comment_id = comment_id or uuid4()
    lock_record_id(work_order_id)
    is_inserted = insert_if_absent(
        Comment,
        id=comment_id,
        work_order_id=work_order_id,
        author_id=author.id,
        body=body,
        created_at=resolve_phone_time(created_at, get_current_time()),
    )
    if is_inserted and mark_work_order_changed(work_order_id):
        commit_changes()
    else:
        db.session.commit()
    return comment_id
