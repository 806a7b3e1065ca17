"""A recurrence in an admin's words."""

from walkdown.domain.enums import Frequency
from walkdown.domain.formatting import format_day
from walkdown.domain.recurrence import Recurrence

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
SHORT_WEEKDAY_NAMES = [name[:3] for name in WEEKDAY_NAMES]
WORKING_DAYS = [0, 1, 2, 3, 4]
ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd"}


def describe_recurrence(recurrence: Recurrence) -> str:
    day = recurrence.start_date.day
    day_of_month = "last day" if day == 31 else f"{day}{ORDINAL_SUFFIXES.get(day, 'th')}"
    weekdays = sorted(set(recurrence.weekdays))
    match recurrence.frequency:
        case Frequency.DAILY:
            return "Every day"
        case Frequency.WEEKLY if weekdays == WORKING_DAYS:
            return "Monday to Friday"
        case Frequency.WEEKLY if len(weekdays) == 1:
            return f"Every {WEEKDAY_NAMES[weekdays[0]]}"
        case Frequency.WEEKLY:
            return f"Every {', '.join(SHORT_WEEKDAY_NAMES[weekday] for weekday in weekdays)}"
        case Frequency.MONTHLY:
            return f"Monthly on the {day_of_month}"
        case Frequency.QUARTERLY:
            return f"Every 3 months on the {day_of_month}"
        case Frequency.YEARLY:
            return f"Every year on {format_day(recurrence.start_date, include_year=False)}"
