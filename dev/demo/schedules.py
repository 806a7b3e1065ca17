"""The demo's schedules, with the occurrences that were due before today."""

from dataclasses import dataclass
from datetime import date, timedelta
from itertools import product
from uuid import UUID, uuid4

from dev.demo.data_files import Definition
from dev.demo.site import DemoSite
from walkdown.domain.enums import Frequency
from walkdown.domain.recurrence import list_due_dates
from walkdown.extensions import db
from walkdown.models import Occurrence, Schedule
from walkdown.services.changes import commit_changes
from walkdown.services.setup.occurrences import get_recurrence
from walkdown.services.setup.schedules import ScheduleValues, save_schedule


@dataclass(frozen=True)
class PastOccurrence:
    id: UUID
    template_name: str
    account_code: str
    due_date: date


def create_schedules(site: DemoSite, definitions: list[Definition]) -> list[PastOccurrence]:
    past_occurrences = []
    for definition in definitions:
        start_date = site.tenant.today - timedelta(days=definition["startDaysAgo"])
        values = ScheduleValues(
            template_id=site.templates[definition["template"]].id,
            account_ids=[site.account_ids[code] for code in definition["accounts"]],
            frequency=Frequency(definition["frequency"]),
            start_date=start_date,
            weekdays=[start_date.weekday()],
            assignee_resource_id=site.resource_ids.get(definition["assignee"]),
            assignee_group_id=site.group_ids.get(definition["assignee"]),
        )
        past_occurrences += _insert_past_occurrences(site, definition, save_schedule(values))
    return past_occurrences


def _insert_past_occurrences(
    site: DemoSite, definition: Definition, schedule: Schedule
) -> list[PastOccurrence]:
    """Insert the rows directly, because `save_schedule` stores none before today."""
    yesterday = site.tenant.today - timedelta(days=1)
    due_dates = list_due_dates(get_recurrence(schedule), schedule.start_date, yesterday)
    past_occurrences = [
        PastOccurrence(uuid4(), definition["template"], account_code, due_date)
        for account_code, due_date in product(definition["accounts"], due_dates)
    ]
    db.session.add_all(
        Occurrence(
            id=occurrence.id,
            schedule_id=schedule.id,
            template_id=schedule.template_id,
            account_id=site.account_ids[occurrence.account_code],
            due_date=occurrence.due_date,
            assignee_resource_id=schedule.assignee_resource_id,
            assignee_group_id=schedule.assignee_group_id,
        )
        for occurrence in past_occurrences
    )
    commit_changes()
    return past_occurrences
