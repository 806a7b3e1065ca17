"""The dashboard's figures about inspections. An `account_id` of None means every account."""

from datetime import date
from typing import Literal, NamedTuple
from uuid import UUID

from dateutil.rrule import DAILY, MONTHLY, WEEKLY, rrule
from sqlalchemy import ColumnElement, Date, Double, Numeric, Text, cast, func, select

from walkdown.domain.periods import Period
from walkdown.extensions import db
from walkdown.models import Account, Answer, Inspection, Template

ACCOUNT_RANKING_LENGTH = 5
QUESTION_RANKING_LENGTH = 3
MAX_DAYS_BY_TREND_UNIT = {"day": 31, "week": 183}
FREQUENCIES_BY_TREND_UNIT: dict[str, Literal[1, 2, 3]] = {
    "day": DAILY,
    "week": WEEKLY,
    "month": MONTHLY,
}

# Numeric rounds half up, as the score of one inspection does.
AVERAGE_SCORE = cast(func.round(func.avg(cast(Inspection.score_percent, Numeric)), 1), Double)


class InspectionTotals(NamedTuple):
    inspection_count: int
    average_score: float | None


class ScoreTrend(NamedTuple):
    unit: str
    # (first day of the day, week or month; its average score, or None if it has no score)
    points: list[tuple[date, float | None]]


class AccountScore(NamedTuple):
    account_id: UUID
    account_name: str
    average_score: float


class FailedQuestion(NamedTuple):
    template_id: UUID
    template_name: str
    question_id: UUID
    question_text: str
    failed_count: int
    answer_count: int


def calculate_inspection_totals(period: Period, account_id: UUID | None) -> InspectionTotals:
    statement = select(func.count(Inspection.id), AVERAGE_SCORE).where(
        _build_condition(period, account_id)
    )
    return InspectionTotals(*db.session.execute(statement).one())


def calculate_score_trend(period: Period, account_id: UUID | None) -> ScoreTrend:
    unit = _choose_trend_unit(period)
    local_time = func.timezone(period.zone_info.key, Inspection.completed_at)
    first_day = cast(func.date_trunc(unit, local_time), Date).label("first_day")
    statement = (
        select(first_day, AVERAGE_SCORE)
        .where(_build_condition(period, account_id), Inspection.score_percent.is_not(None))
        .group_by(first_day)
        .order_by(first_day)
    )
    scores = dict(db.session.execute(statement).all())
    if not scores:
        return ScoreTrend(unit, [])
    starts = rrule(FREQUENCIES_BY_TREND_UNIT[unit], dtstart=min(scores), until=max(scores))
    return ScoreTrend(unit, [(start.date(), scores.get(start.date())) for start in starts])


def list_lowest_scoring_accounts(period: Period, account_id: UUID | None) -> list[AccountScore]:
    statement = (
        select(Inspection.account_id, Account.name, AVERAGE_SCORE)
        .join(Inspection.account)
        .where(_build_condition(period, account_id), Inspection.score_percent.is_not(None))
        .group_by(Inspection.account_id, Account.name)
        .order_by(AVERAGE_SCORE, Account.name)
        .limit(ACCOUNT_RANKING_LENGTH)
    )
    return [AccountScore(*row) for row in db.session.execute(statement)]


def list_most_failed_questions(period: Period, account_id: UUID | None) -> list[FailedQuestion]:
    """Rank questions by id, which is the same in every version of their template."""
    failed_count = func.count().filter(Answer.is_failed)
    # An aggregate with ORDER BY would make PostgreSQL sort every answer of the period.
    texts_by_version = func.jsonb_object_agg(Inspection.template_version, Answer.question_text)
    newest_version = cast(func.max(Inspection.template_version).filter(Answer.is_failed), Text)
    statement = (
        select(
            Template.id,
            Template.name,
            Answer.question_id,
            func.jsonb_extract_path_text(texts_by_version.filter(Answer.is_failed), newest_version),
            failed_count,
            func.count(),
        )
        .select_from(Answer)
        .join(Answer.inspection)
        .join(Inspection.template)
        .where(_build_condition(period, account_id), Answer.value.is_not(None))
        .group_by(Template.id, Template.name, Answer.question_id)
        .having(failed_count > 0)
        .order_by(failed_count.desc(), func.count(), Answer.question_id)
        .limit(QUESTION_RANKING_LENGTH)
    )
    return [FailedQuestion(*row) for row in db.session.execute(statement)]


def _choose_trend_unit(period: Period) -> str:
    for unit, max_day_count in MAX_DAYS_BY_TREND_UNIT.items():
        if period.day_count <= max_day_count:
            return unit
    return "month"


def _build_condition(period: Period, account_id: UUID | None) -> ColumnElement[bool]:
    is_in_period = Inspection.completed_at.between(*period.bounds)
    return is_in_period & (Inspection.account_id == account_id) if account_id else is_in_period
