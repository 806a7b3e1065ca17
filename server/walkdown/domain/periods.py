from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo


@dataclass(frozen=True)
class Period:
    """Whole calendar days in one time zone, from `first_day` to `last_day` inclusive."""

    first_day: date
    last_day: date
    zone_info: ZoneInfo

    @classmethod
    def from_last_day(cls, last_day: date, day_count: int, zone_info: ZoneInfo) -> "Period":
        return cls(last_day - timedelta(days=day_count - 1), last_day, zone_info)

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    @property
    def bounds(self) -> tuple[datetime, datetime]:
        """The first and last instants, for SQL's BETWEEN."""
        return (
            datetime.combine(self.first_day, time.min, self.zone_info),
            datetime.combine(self.last_day, time.max, self.zone_info),
        )

    @property
    def previous(self) -> "Period":
        """The period of the same length that ends the day before this one starts."""
        last_day = self.first_day - timedelta(days=1)
        return Period.from_last_day(last_day, self.day_count, self.zone_info)
