"""Schedules: rules that repeat an inspection at some accounts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from walkdown.domain.enums import Frequency
from walkdown.domain.limits import MAX_ACCOUNTS_PER_SCHEDULE
from walkdown.errors import ValidationFailedError
from walkdown.extensions import db
from walkdown.models import Schedule
from walkdown.services.changes import commit_changes
from walkdown.services.setup.lock import lock_site_setup
from walkdown.services.setup.occurrences import update_occurrences

TOO_MANY_ACCOUNTS_MESSAGE = (
    f"A schedule covers up to {MAX_ACCOUNTS_PER_SCHEDULE} accounts. Use several schedules for more."
)


@dataclass(frozen=True)
class ScheduleValues:
    """`weekdays` (0 is Monday) applies to the weekly frequency only."""

    template_id: UUID
    account_ids: Sequence[UUID]
    frequency: Frequency
    start_date: date
    weekdays: Sequence[int] = ()
    assignee_resource_id: UUID | None = None
    assignee_group_id: UUID | None = None


def save_schedule(values: ScheduleValues, schedule: Schedule | None = None) -> Schedule:
    if len(values.account_ids) > MAX_ACCOUNTS_PER_SCHEDULE:
        raise ValidationFailedError.for_field("account_ids", TOO_MANY_ACCOUNTS_MESSAGE)
    lock_site_setup()
    schedule = schedule or Schedule()
    schedule.template_id = values.template_id
    schedule.account_ids = list(dict.fromkeys(values.account_ids))
    schedule.frequency = values.frequency
    schedule.weekdays = sorted(set(values.weekdays)) if values.frequency == Frequency.WEEKLY else []
    schedule.start_date = values.start_date
    schedule.assignee_resource_id = values.assignee_resource_id
    schedule.assignee_group_id = values.assignee_group_id
    db.session.add(schedule)
    db.session.flush()
    update_occurrences(schedule)
    commit_changes()
    return schedule


def set_schedule_active(schedule: Schedule, active: bool) -> None:
    lock_site_setup()
    schedule.active = active
    update_occurrences(schedule)
    commit_changes()
