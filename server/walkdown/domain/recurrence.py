"""Due dates of a schedule. Pure calendar arithmetic: the caller supplies the site's dates."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time

from dateutil import rrule

from walkdown.domain.enums import Frequency

MONTH_INTERVALS = {Frequency.MONTHLY: 1, Frequency.QUARTERLY: 3, Frequency.YEARLY: 12}


@dataclass(frozen=True)
class Recurrence:
    """`weekdays` (0 is Monday) applies to the weekly frequency only."""

    frequency: Frequency
    start_date: date
    weekdays: Sequence[int] = ()


def list_due_dates(recurrence: Recurrence, first_date: date, last_date: date) -> list[date]:
    """Return the due dates from `first_date` to `last_date`, both included."""
    midnights = _build_rule(recurrence).between(
        datetime.combine(first_date, time.min), datetime.combine(last_date, time.min), inc=True
    )
    return [midnight.date() for midnight in midnights]


def list_next_due_dates(recurrence: Recurrence, first_date: date, count: int) -> list[date]:
    """Return the first `count` due dates on or after `first_date`."""
    midnights = _build_rule(recurrence).xafter(
        datetime.combine(first_date, time.min), count=count, inc=True
    )
    return [midnight.date() for midnight in midnights]


def _build_rule(recurrence: Recurrence) -> rrule.rrule:
    start_date = recurrence.start_date
    if recurrence.frequency == Frequency.DAILY:
        return rrule.rrule(rrule.DAILY, dtstart=start_date)
    if recurrence.frequency == Frequency.WEEKLY:
        return rrule.rrule(rrule.WEEKLY, dtstart=start_date, byweekday=recurrence.weekdays)
    # The earlier of the start's day and the month's last day: rrule alone skips shorter months.
    return rrule.rrule(
        rrule.MONTHLY,
        dtstart=start_date,
        interval=MONTH_INTERVALS[recurrence.frequency],
        bymonthday=(start_date.day, -1),
        bysetpos=1,
    )
