"""Filtering and sorting completed inspections."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from walkdown.domain.periods import Period
from walkdown.extensions import db
from walkdown.models import Account, Answer, Inspection, Template, User
from walkdown.services.paging import Page, paginate_scalars
from walkdown.services.search import build_search_condition


@dataclass(frozen=True)
class InspectionFilter:
    search_text: str = ""
    account_id: UUID | None = None
    template_id: UUID | None = None
    period: Period | None = None
    has_failed_answers: bool | None = None
    failed_question_id: UUID | None = None


def list_inspections(inspection_filter: InspectionFilter, page_number: int) -> Page[Inspection]:
    statement = select_inspections(inspection_filter).options(
        contains_eager(Inspection.template),
        contains_eager(Inspection.account),
        contains_eager(Inspection.inspector),
    )
    return paginate_scalars(statement, page_number)


def select_inspections(inspection_filter: InspectionFilter) -> Select[Inspection]:
    """Select the matching inspections, newest first, joined to Template, Account and User."""
    search_columns = (Template.name, Account.name, Account.code, User.display_name)
    statement = (
        select(Inspection)
        .join(Inspection.template)
        .join(Inspection.account)
        .join(Inspection.inspector)
        .where(build_search_condition(inspection_filter.search_text, *search_columns))
        .order_by(Inspection.completed_at.desc(), Inspection.id)
    )
    if inspection_filter.account_id:
        statement = statement.where(Inspection.account_id == inspection_filter.account_id)
    if inspection_filter.template_id:
        statement = statement.where(Inspection.template_id == inspection_filter.template_id)
    if inspection_filter.period:
        statement = statement.where(
            Inspection.completed_at.between(*inspection_filter.period.bounds)
        )
    if inspection_filter.has_failed_answers is not None:
        has_failed_answers = Inspection.failed_answer_count > 0
        statement = statement.where(has_failed_answers == inspection_filter.has_failed_answers)
    if inspection_filter.failed_question_id:
        failing_inspection_ids = select(Answer.inspection_id).where(
            Answer.is_failed, Answer.question_id == inspection_filter.failed_question_id
        )
        statement = statement.where(Inspection.id.in_(failing_inspection_ids))
    return statement


def find_failed_question_text(question_id: UUID) -> str | None:
    """Return the question's wording in the newest template version where it failed."""
    return db.session.scalar(
        select(Answer.question_text)
        .join(Answer.inspection)
        .where(Answer.is_failed, Answer.question_id == question_id)
        .order_by(Inspection.template_version.desc())
        .limit(1)
    )
