"""Scheduled inspections that were due in a period, by how they ended."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Date, cast, func, select
from sqlalchemy.orm import selectinload

from walkdown.domain.periods import Period
from walkdown.extensions import db
from walkdown.models import Group, Inspection, Occurrence, Resource
from walkdown.services.paging import Page, paginate
from walkdown.services.setup.occurrences import WAS_DUE


class OccurrenceOutcome(StrEnum):
    ON_TIME = "on_time"
    LATE = "late"
    MISSED = "missed"


@dataclass(frozen=True)
class OccurrenceFilter:
    """An `account_id` of None means every account."""

    today: date
    period: Period
    account_id: UUID | None


def count_occurrences_by_outcome(
    occurrence_filter: OccurrenceFilter,
) -> dict[OccurrenceOutcome, int]:
    conditions = _build_outcome_conditions(occurrence_filter)
    statement = select(
        *(func.count(Occurrence.id).filter(condition) for condition in conditions.values())
    ).where(_build_filter_condition(occurrence_filter))
    return dict(zip(conditions, db.session.execute(statement).one(), strict=True))


def list_occurrences(
    occurrence_filter: OccurrenceFilter, outcome: OccurrenceOutcome, page_number: int
) -> Page[tuple[Occurrence, Resource | None, Group | None]]:
    """Return each occurrence with its assignee, latest due date first."""
    statement = (
        select(Occurrence, Resource, Group)
        .outerjoin(Resource, Resource.id == Occurrence.assignee_resource_id)
        .outerjoin(Group, Group.id == Occurrence.assignee_group_id)
        .where(
            _build_filter_condition(occurrence_filter),
            _build_outcome_conditions(occurrence_filter)[outcome],
        )
        .order_by(Occurrence.due_date.desc(), Occurrence.id)
        .options(selectinload(Occurrence.template), selectinload(Occurrence.account))
    )
    return paginate(statement, page_number)


def find_first_inspection_ids(occurrences: Iterable[Occurrence]) -> dict[UUID | None, UUID]:
    """Return the id of the inspection that completed each occurrence, by the occurrence's id."""
    statement = (
        select(Inspection.occurrence_id, Inspection.id)
        .where(Inspection.occurrence_id.in_([occurrence.id for occurrence in occurrences]))
        # When several people inspected, the earliest row comes last and stays in the dictionary.
        .order_by(Inspection.completed_at.desc())
    )
    return dict(db.session.execute(statement).all())


def _build_filter_condition(occurrence_filter: OccurrenceFilter) -> ColumnElement[bool]:
    period, account_id = occurrence_filter.period, occurrence_filter.account_id
    is_in_period = Occurrence.due_date.between(period.first_day, period.last_day)
    return is_in_period & (Occurrence.account_id == account_id) if account_id else is_in_period


def _build_outcome_conditions(
    occurrence_filter: OccurrenceFilter,
) -> dict[OccurrenceOutcome, ColumnElement[bool]]:
    """An uncompleted occurrence that is due today has no outcome yet."""
    time_zone = occurrence_filter.period.zone_info.key
    completed_day = cast(func.timezone(time_zone, Occurrence.completed_at), Date)
    is_past_due = Occurrence.due_date < occurrence_filter.today
    return {
        OccurrenceOutcome.ON_TIME: completed_day <= Occurrence.due_date,
        OccurrenceOutcome.LATE: completed_day > Occurrence.due_date,
        OccurrenceOutcome.MISSED: WAS_DUE & Occurrence.completed_at.is_(None) & is_past_due,
    }
