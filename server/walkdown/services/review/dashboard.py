"""Everything that the dashboard shows. An `account_id` of None means every account."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from walkdown.domain.periods import Period
from walkdown.extensions import db
from walkdown.models import Inspection, WorkOrder
from walkdown.services.review import inspection_statistics as statistics
from walkdown.services.review.occurrence_lists import (
    OccurrenceFilter,
    OccurrenceOutcome,
    count_occurrences_by_outcome,
)
from walkdown.services.review.work_order_lists import (
    WorkOrderFilter,
    WorkOrderView,
    count_work_orders_by_view,
)

RECENT_ACTIVITY_LENGTH = 6


class ClosedTotals(NamedTuple):
    closed_count: int
    median_time_to_close: timedelta | None


class Activity(NamedTuple):
    received_at: datetime
    inspection: Inspection | None = None
    work_order: WorkOrder | None = None


@dataclass(frozen=True)
class Dashboard:
    inspection_totals: statistics.InspectionTotals
    previous_inspection_totals: statistics.InspectionTotals
    work_order_counts: dict[WorkOrderView, int]
    closed_totals: ClosedTotals
    occurrence_counts: dict[OccurrenceOutcome, int]
    score_trend: statistics.ScoreTrend
    lowest_scoring_accounts: list[statistics.AccountScore]
    most_failed_questions: list[statistics.FailedQuestion]
    recent_activity: list[Activity]


def load_dashboard(period: Period, account_id: UUID | None, today: date) -> Dashboard:
    return Dashboard(
        inspection_totals=statistics.calculate_inspection_totals(period, account_id),
        previous_inspection_totals=statistics.calculate_inspection_totals(
            period.previous, account_id
        ),
        work_order_counts=count_work_orders_by_view(WorkOrderFilter(today, account_id=account_id)),
        closed_totals=calculate_closed_totals(period, account_id),
        occurrence_counts=count_occurrences_by_outcome(OccurrenceFilter(today, period, account_id)),
        score_trend=statistics.calculate_score_trend(period, account_id),
        lowest_scoring_accounts=statistics.list_lowest_scoring_accounts(period, account_id),
        most_failed_questions=statistics.list_most_failed_questions(period, account_id),
        recent_activity=list_recent_activity(account_id),
    )


def calculate_closed_totals(period: Period, account_id: UUID | None) -> ClosedTotals:
    time_to_close = WorkOrder.completed_at - WorkOrder.created_at
    statement = select(
        func.count(WorkOrder.id), func.percentile_cont(0.5).within_group(time_to_close)
    ).where(WorkOrder.completed_at.between(*period.bounds))
    if account_id:
        statement = statement.where(WorkOrder.account_id == account_id)
    return ClosedTotals(*db.session.execute(statement).one())


def list_recent_activity(account_id: UUID | None) -> list[Activity]:
    """List what reached the site last, however long ago the work itself was done."""
    account_filter = {"account_id": account_id} if account_id else {}
    inspections = db.session.scalars(
        select(Inspection)
        .filter_by(**account_filter)
        .options(selectinload(Inspection.account), selectinload(Inspection.template))
        .order_by(Inspection.received_at.desc())
        .limit(RECENT_ACTIVITY_LENGTH)
    )
    work_orders = db.session.scalars(
        select(WorkOrder)
        .filter_by(**account_filter)
        .options(selectinload(WorkOrder.account))
        .order_by(WorkOrder.updated_at.desc())
        .limit(RECENT_ACTIVITY_LENGTH)
    )
    activities = [
        *(Activity(inspection.received_at, inspection=inspection) for inspection in inspections),
        *(Activity(work_order.updated_at, work_order=work_order) for work_order in work_orders),
    ]
    activities.sort(key=lambda activity: activity.received_at, reverse=True)
    return activities[:RECENT_ACTIVITY_LENGTH]
