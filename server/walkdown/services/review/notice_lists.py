"""The log of completion notices."""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import contains_eager, selectinload

from walkdown.domain.enums import NoticeStatus
from walkdown.extensions import db
from walkdown.models import CompletionNotice, Inspection, InterestedParty, WorkOrder
from walkdown.services.paging import Page, paginate_scalars
from walkdown.services.search import build_search_condition


def list_notices(
    status: NoticeStatus | None, search_text: str, page_number: int
) -> Page[CompletionNotice]:
    statement = (
        select(CompletionNotice)
        .join(CompletionNotice.interested_party)
        .where(_build_condition(search_text))
        .order_by(CompletionNotice.created_at.desc(), CompletionNotice.id)
        .options(
            contains_eager(CompletionNotice.interested_party),
            selectinload(CompletionNotice.inspection).joinedload(Inspection.template),
            selectinload(CompletionNotice.inspection).joinedload(Inspection.account),
            selectinload(CompletionNotice.work_order).joinedload(WorkOrder.account),
        )
    )
    if status:
        statement = statement.where(CompletionNotice.status == status)
    return paginate_scalars(statement, page_number)


def count_notices_by_status(search_text: str) -> dict[str, int]:
    statement = (
        select(CompletionNotice.status, func.count())
        .join(CompletionNotice.interested_party)
        .where(_build_condition(search_text))
        .group_by(CompletionNotice.status)
    )
    counts = dict(db.session.execute(statement).all())
    return {status: counts.get(status, 0) for status in NoticeStatus}


def _build_condition(search_text: str) -> ColumnElement[bool]:
    return build_search_condition(search_text, InterestedParty.name, CompletionNotice.address)
