"""The opaque `since` value of a download."""

import re
from dataclasses import dataclass
from uuid import UUID

from walkdown.errors import CursorExpiredError

MAX_UUID = UUID(int=2**128 - 1)
CURSOR_PATTERN = re.compile(r"([0-9a-f]{32})\.([0-9]{1,18})\.([0-9]{1,18})\.([0-9a-f]{32})")


@dataclass(frozen=True)
class Cursor:
    epoch: UUID
    # The latest change number when the full download began. Obsolete rows are skipped up to this
    # number. Every later change is sent, because the phone may hold the row that it replaces.
    baseline: int
    # The phone has every row up to and including this (change number, id).
    position: tuple[int, UUID] = (0, MAX_UUID)


def format_cursor(cursor: Cursor) -> str:
    change_number, record_id = cursor.position
    return f"{cursor.epoch.hex}.{cursor.baseline}.{change_number}.{record_id.hex}"


def parse_cursor(since: str | None, epoch: UUID, latest_change_number: int) -> Cursor:
    """Return the cursor in `since`, or one that starts a full download if `since` is empty."""
    if not since:
        return Cursor(epoch, baseline=latest_change_number)
    match = CURSOR_PATTERN.fullmatch(since)
    if match is None:
        raise CursorExpiredError
    epoch_hex, baseline, change_number, record_id = match.groups()
    if epoch_hex != epoch.hex or int(change_number) > latest_change_number:
        raise CursorExpiredError
    return Cursor(epoch, int(baseline), (int(change_number), UUID(record_id)))
