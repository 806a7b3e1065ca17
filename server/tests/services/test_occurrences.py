from dataclasses import replace
from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories import (
    create_account,
    create_group,
    create_inspection,
    create_template,
    update_record,
)
from walkdown.domain.enums import Frequency
from walkdown.errors import ValidationFailedError
from walkdown.extensions import db
from walkdown.models import Occurrence
from walkdown.services.setup.accounts import set_account_active
from walkdown.services.setup.occurrences import WAS_DUE, generate_occurrences
from walkdown.services.setup.schedules import ScheduleValues, save_schedule, set_schedule_active

NOW = datetime(2027, 3, 1, 20, tzinfo=UTC)
TODAY = NOW.date()


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(NOW)


@pytest.fixture
def daily(account):
    return ScheduleValues(create_template().id, [account.id], Frequency.DAILY, date(2027, 1, 15))


def list_occurrences(*conditions):
    statement = select(Occurrence).where(*conditions).order_by(Occurrence.due_date)
    return db.session.scalars(statement).all()


def list_active_dates():
    return [occurrence.due_date for occurrence in list_occurrences(Occurrence.active)]


def test_saving_stores_today_and_the_next_60_days(daily):
    save_schedule(daily)

    assert list_active_dates() == [TODAY + timedelta(days=offset) for offset in range(61)]


def test_today_is_the_date_in_the_site_time_zone(tenant, daily):
    update_record(tenant, time_zone="Pacific/Auckland")

    save_schedule(daily)

    assert list_active_dates()[0] == date(2027, 3, 2)


def test_each_account_has_its_own_occurrence(daily):
    account_ids = [create_account().id, create_account().id]

    save_schedule(replace(daily, account_ids=account_ids))

    due_today = list_occurrences(Occurrence.due_date == TODAY)
    assert {occurrence.account_id for occurrence in due_today} == set(account_ids)


def test_periodic_generation_sends_phones_only_the_new_day(daily, api_client):
    save_schedule(daily)
    db.session.delete(list_occurrences()[-1])
    db.session.commit()
    cursor = api_client.get("/sync/occurrences").json["nextCursor"]

    generate_occurrences()

    items = api_client.get("/sync/occurrences", query_string={"since": cursor}).json["items"]
    assert [item["dueDate"] for item in items] == ["2027-04-30"]


def test_periodic_generation_keeps_60_days_ahead(daily, time_machine):
    save_schedule(daily)
    time_machine.shift(timedelta(days=3))

    generate_occurrences()

    assert list_active_dates() == [TODAY + timedelta(days=offset) for offset in range(64)]


def test_new_frequency_deactivates_the_other_dates(daily):
    schedule = save_schedule(daily)

    save_schedule(replace(daily, frequency=Frequency.MONTHLY), schedule)

    assert list_active_dates() == [date(2027, 3, 15), date(2027, 4, 15)]


def test_new_template_applies_to_future_occurrences(daily):
    schedule = save_schedule(daily)
    template = create_template(name="Kitchen hygiene")

    save_schedule(replace(daily, template_id=template.id), schedule)

    assert {occurrence.template for occurrence in list_occurrences()} == {template}


def test_new_assignee_also_gets_the_overdue_occurrences(daily, time_machine):
    schedule = save_schedule(daily)
    group = create_group()
    time_machine.shift(timedelta(days=2))

    save_schedule(replace(daily, assignee_group_id=group.id), schedule)

    assert {occurrence.assignee_group_id for occurrence in list_occurrences()} == {group.id}


def test_deactivation_includes_future_and_overdue_occurrences(daily, time_machine):
    schedule = save_schedule(daily)
    time_machine.shift(timedelta(days=2))

    set_schedule_active(schedule, False)

    assert list_active_dates() == []


def test_deactivation_keeps_the_history_of_missed_days(daily, time_machine):
    schedule = save_schedule(daily)
    time_machine.shift(timedelta(days=1))

    set_schedule_active(schedule, False)

    assert [occurrence.due_date for occurrence in list_occurrences(WAS_DUE)] == [TODAY]


def test_deactivation_keeps_a_completed_occurrence(daily):
    schedule = save_schedule(daily)
    update_record(list_occurrences()[0], completed_at=NOW)

    set_schedule_active(schedule, False)

    assert list_active_dates() == [TODAY]


def test_offline_phone_can_complete_a_deactivated_occurrence(daily, account):
    schedule = save_schedule(daily)
    occurrence = list_occurrences()[0]
    set_schedule_active(schedule, False)

    create_inspection(schedule.template, account=account, occurrenceId=str(occurrence.id))

    assert occurrence.completed_at is not None


def test_reactivation_restores_the_same_occurrences(daily):
    schedule = save_schedule(daily)
    original_occurrences = list_occurrences()
    set_schedule_active(schedule, False)

    set_schedule_active(schedule, True)

    assert list_occurrences(Occurrence.active) == original_occurrences


def test_days_of_an_inactive_period_are_not_missed(daily, time_machine):
    schedule = save_schedule(daily)
    set_schedule_active(schedule, False)
    time_machine.shift(timedelta(days=5))

    set_schedule_active(schedule, True)

    assert list_occurrences(WAS_DUE)[0].due_date == TODAY + timedelta(days=5)


def test_deactivated_account_has_no_active_occurrences(daily, account):
    save_schedule(daily)

    set_account_active(account, False)

    assert list_active_dates() == []


def test_more_than_500_accounts_are_refused(daily):
    with pytest.raises(ValidationFailedError, match="up to 500 accounts"):
        save_schedule(replace(daily, account_ids=[uuid4() for _ in range(501)]))
