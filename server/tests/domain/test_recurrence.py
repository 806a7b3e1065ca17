from datetime import date

from walkdown.domain.enums import Frequency
from walkdown.domain.recurrence import Recurrence, list_due_dates, list_next_due_dates


def list_first_dates(frequency, start_text, count, weekdays=()):
    recurrence = Recurrence(frequency, date.fromisoformat(start_text), weekdays)
    return [str(due_date) for due_date in list_next_due_dates(recurrence, date.min, count)]


def test_daily_is_due_from_its_start_date():
    assert list_first_dates(Frequency.DAILY, "2027-01-31", 2) == ["2027-01-31", "2027-02-01"]


def test_weekly_is_due_on_its_weekdays():
    wednesday = "2027-01-06"

    due_dates = list_first_dates(Frequency.WEEKLY, wednesday, 3, weekdays=[0, 4])

    assert due_dates == ["2027-01-08", "2027-01-11", "2027-01-15"]


def test_monthly_on_the_31st_falls_on_the_last_day_of_shorter_months():
    due_dates = list_first_dates(Frequency.MONTHLY, "2027-01-31", 4)

    assert due_dates == ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]


def test_quarterly_returns_to_its_day_after_a_shorter_month():
    due_dates = list_first_dates(Frequency.QUARTERLY, "2026-11-30", 3)

    assert due_dates == ["2026-11-30", "2027-02-28", "2027-05-30"]


def test_yearly_on_a_leap_day_falls_on_february_28_in_other_years():
    due_dates = list_first_dates(Frequency.YEARLY, "2028-02-29", 5)

    assert due_dates == ["2028-02-29", "2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]


def test_period_includes_both_of_its_ends():
    recurrence = Recurrence(Frequency.DAILY, date(2020, 1, 1))
    first_date, last_date = date(2027, 3, 1), date(2027, 3, 2)

    assert list_due_dates(recurrence, first_date, last_date) == [first_date, last_date]
