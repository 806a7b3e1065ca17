"""Values as the console, reports and exports show them."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from walkdown.domain.enums import WorkOrderStatus

GOOD_SCORE_PERCENT = 90
FAIR_SCORE_PERCENT = 70
STATUS_LABELS = {
    WorkOrderStatus.OPEN: "Open",
    WorkOrderStatus.IN_PROGRESS: "In progress",
    WorkOrderStatus.COMPLETED: "Closed",
}


def format_day(day: date, include_year: bool = True) -> str:
    return f"{day:%b} {day.day}, {day.year}" if include_year else f"{day:%b} {day.day}"


def format_time(local_time: datetime) -> str:
    return f"{local_time:%I:%M %p}".removeprefix("0")


def format_instant(instant: datetime, zone_info: ZoneInfo) -> str:
    """Include the year and the time zone, for text that is read outside the console."""
    local_time = instant.astimezone(zone_info)
    return f"{format_day(local_time)} at {format_time(local_time)} {local_time:%Z}"


def truncate_text(text: str, max_length: int, ellipsis: str = "…") -> str:
    if len(text) <= max_length:
        return text
    return text[: max_length - len(ellipsis)].rstrip() + ellipsis


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    return f"{count:,} {singular if count == 1 else plural or f'{singular}s'}"


def format_duration(duration: timedelta) -> str:
    if duration < timedelta(hours=1):
        return f"{max(duration // timedelta(minutes=1), 1)} min"
    if duration < timedelta(days=1):
        return f"{duration / timedelta(hours=1):.1f} hours"
    return f"{duration / timedelta(days=1):.1f} days"


def format_score(score_percent: float | None) -> str:
    return "Not scored" if score_percent is None else f"{score_percent:.1f}%"


def format_status(status: str) -> str:
    return STATUS_LABELS[WorkOrderStatus(status)]


def get_score_tone(score_percent: float | None) -> str:
    """Return the name of the colour in which a score is shown."""
    if score_percent is None:
        return "neutral"
    if score_percent >= GOOD_SCORE_PERCENT:
        return "success"
    return "warning" if score_percent >= FAIR_SCORE_PERCENT else "error"
