"""Jinja filters and globals. Instants are shown in the site's time zone."""

from datetime import date, datetime, timedelta
from functools import partial

from flask import Flask

from walkdown.console.access import get_tenant
from walkdown.console.last_list import build_return_url
from walkdown.console.request_arguments import build_list_url
from walkdown.console.review.period_filter import PERIOD_LABELS
from walkdown.domain import formatting
from walkdown.models.base import get_current_time

# A date this close to today is unambiguous without its year.
IMPLIED_YEAR_RANGE = timedelta(days=120)


def register_template_helpers(app: Flask) -> None:
    app.jinja_env.globals.update(
        build_list_url=build_list_url,
        build_return_url=build_return_url,
        period_labels=PERIOD_LABELS,
    )
    app.jinja_env.filters.update(
        count_of=formatting.format_count,
        date_time=format_local_date_time,
        day=format_local_day,
        day_without_year=partial(formatting.format_day, include_year=False),
        duration=formatting.format_duration,
        number="{:,}".format,
        relative_time=format_relative_time,
        score=formatting.format_score,
        score_tone=formatting.get_score_tone,
        status_label=formatting.format_status,
    )


def format_local_day(value: date | datetime) -> str:
    tenant = get_tenant()
    day = value.astimezone(tenant.zone_info).date() if isinstance(value, datetime) else value
    return formatting.format_day(day, include_year=abs(day - tenant.today) > IMPLIED_YEAR_RANGE)


def format_local_date_time(instant: datetime) -> str:
    local_time = instant.astimezone(get_tenant().zone_info)
    return f"{format_local_day(instant)}, {formatting.format_time(local_time)}"


def format_relative_time(instant: datetime) -> str:
    minute_count = int((get_current_time() - instant).total_seconds() // 60)
    if minute_count < 1:
        return "just now"
    if minute_count < 60:
        return f"{minute_count} min ago"
    if minute_count < 24 * 60:
        return f"{formatting.format_count(minute_count // 60, 'hour')} ago"
    return format_local_day(instant)
