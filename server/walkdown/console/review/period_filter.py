"""The `period`, `from` and `to` query string arguments."""

from typing import NamedTuple

from flask import request

from walkdown.console.access import get_tenant
from walkdown.console.fields.inputs import parse_day
from walkdown.domain.periods import Period

CUSTOM_KEY = "custom"
DEFAULT_DAY_COUNT = 90
DEFAULT_CUSTOM_DAY_COUNT = 30
# Every key but the custom one is a number of days that ends today.
PERIOD_LABELS = {
    "7": "Last 7 days",
    "30": "Last 30 days",
    "90": "Last 90 days",
    "365": "Last 12 months",
    CUSTOM_KEY: "Custom dates",
}


class PeriodChoice(NamedTuple):
    key: str
    period: Period


def get_period_choice() -> PeriodChoice | None:
    key = request.args.get("period", "")
    if key == CUSTOM_KEY:
        return PeriodChoice(key, _get_custom_period())
    return _choose_recent_days(int(key)) if key in PERIOD_LABELS else None


def get_period_choice_or_default() -> PeriodChoice:
    return get_period_choice() or _choose_recent_days(DEFAULT_DAY_COUNT)


def _choose_recent_days(day_count: int) -> PeriodChoice:
    tenant = get_tenant()
    period = Period.from_last_day(tenant.today, day_count, tenant.zone_info)
    return PeriodChoice(str(day_count), period)


def _get_custom_period() -> Period:
    default = _choose_recent_days(DEFAULT_CUSTOM_DAY_COUNT).period
    from_day = request.args.get("from", default.first_day, type=parse_day)
    to_day = request.args.get("to", default.last_day, type=parse_day)
    return Period(min(from_day, to_day), max(from_day, to_day), default.zone_info)
