"""Times reported by a phone, whose clock may be wrong."""

from datetime import datetime, timedelta

MAX_OFFLINE_DURATION = timedelta(days=365)


def resolve_phone_time(reported_at: datetime | None, received_at: datetime) -> datetime:
    """Return `reported_at` if it is plausible, and otherwise `received_at`.

    Work dated 1970 would be missing from every report, and work dated next year would stay the
    latest result until then.
    """
    if reported_at is not None and received_at - MAX_OFFLINE_DURATION <= reported_at <= received_at:
        return reported_at
    return received_at
