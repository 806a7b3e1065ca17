"""Stores the occurrences of schedules ahead of time, so that phones need no recurrence rules.

Rows are deactivated and never deleted, and a schedule, account and due date keep one id. An
offline phone can therefore still complete an occurrence that it downloaded before an edit.
"""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Date, and_, func, literal, not_, or_, select, true, update
from sqlalchemy.dialects.postgresql import ARRAY, insert

from walkdown.domain.recurrence import Recurrence, list_due_dates
from walkdown.extensions import db
from walkdown.models import Account, Occurrence, Schedule, Template
from walkdown.services.changes import commit_changes
from walkdown.services.records import get_record
from walkdown.services.setup.lock import lock_site_setup
from walkdown.services.tenants import get_current_tenant

STORED_PERIOD = timedelta(days=60)

# Excludes the occurrences that were deactivated before they could be missed.
WAS_DUE = or_(
    Occurrence.active,
    Occurrence.completed_at.is_not(None),
    Occurrence.deactivation_date > Occurrence.due_date,
)


def generate_occurrences() -> None:
    """Bring the occurrences of the current tenant's active schedules up to date, and commit."""
    lock_site_setup()
    for schedule in db.session.scalars(select(Schedule).where(Schedule.active)).all():
        update_occurrences(schedule)
    commit_changes()


def get_recurrence(schedule: Schedule) -> Recurrence:
    return Recurrence(schedule.frequency, schedule.start_date, schedule.weekdays)


def update_occurrences(schedule: Schedule) -> None:
    """Make the uncompleted occurrences match `schedule`, writing only the rows that differ."""
    today = get_current_tenant().today
    account_ids = _list_scheduled_account_ids(schedule)
    due_dates = list_due_dates(get_recurrence(schedule), today, today + STORED_PERIOD)
    is_overdue = and_(
        Occurrence.active,
        Occurrence.due_date < today,
        Occurrence.template_id == schedule.template_id,
    )
    is_expected = and_(
        Occurrence.account_id.in_(account_ids), or_(Occurrence.due_date.in_(due_dates), is_overdue)
    )
    _update_uncompleted(
        schedule, and_(Occurrence.active, not_(is_expected)), active=False, deactivation_date=today
    )
    _update_uncompleted(
        schedule,
        and_(is_expected, _build_outdated_condition(schedule)),
        active=True,
        deactivation_date=None,
        template_id=schedule.template_id,
        assignee_resource_id=schedule.assignee_resource_id,
        assignee_group_id=schedule.assignee_group_id,
    )
    _insert_missing(schedule, account_ids, due_dates)


def _list_scheduled_account_ids(schedule: Schedule) -> list[UUID]:
    if not schedule.active or not get_record(Template, schedule.template_id).active:
        return []
    statement = select(Account.id).where(Account.id.in_(schedule.account_ids), Account.active)
    return list(db.session.scalars(statement))


def _build_outdated_condition(schedule: Schedule) -> ColumnElement[bool]:
    return or_(
        not_(Occurrence.active),
        Occurrence.template_id != schedule.template_id,
        Occurrence.assignee_resource_id.is_distinct_from(schedule.assignee_resource_id),
        Occurrence.assignee_group_id.is_distinct_from(schedule.assignee_group_id),
    )


def _update_uncompleted(
    schedule: Schedule, condition: ColumnElement[bool], **values: object
) -> None:
    db.session.execute(
        update(Occurrence)
        .where(Occurrence.schedule_id == schedule.id, Occurrence.completed_at.is_(None), condition)
        .values(values)
        .execution_options(synchronize_session=False)
    )


def _insert_missing(schedule: Schedule, account_ids: list[UUID], due_dates: list[date]) -> None:
    dates = select(func.unnest(literal(due_dates, ARRAY(Date))).label("due_date")).subquery()
    rows = (
        select(
            Schedule.tenant_id,
            func.gen_random_uuid().label("id"),
            Schedule.id.label("schedule_id"),
            Schedule.template_id,
            Schedule.assignee_resource_id,
            Schedule.assignee_group_id,
            Account.id.label("account_id"),
            dates.c.due_date,
        )
        .select_from(Schedule)
        .join(Account, Account.id.in_(account_ids))
        .join(dates, true())
        .where(Schedule.id == schedule.id)
    )
    db.session.execute(
        insert(Occurrence).from_select(rows.selected_columns.keys(), rows).on_conflict_do_nothing()
    )
