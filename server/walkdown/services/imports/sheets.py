"""The text of a spreadsheet, independent of its file format, and the import limits."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

MAX_FILE_MEGABYTES = 5
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100

# Non-whitespace control characters, lone surrogates, the zero-width space and the byte order mark.
INVISIBLE_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0e-\x1b\x7f\ud800-\udfff\u200b\ufeff]")


class UnreadableFileError(Exception):
    """The file cannot be imported. The message is shown to the admin."""


@dataclass(frozen=True)
class Sheet:
    """`rows` maps the row number that a spreadsheet shows to its cells, without empty rows."""

    name: str
    rows: dict[int, list[str]]
    delimiter: str | None = None


def collect_rows(raw_rows: Iterable[Sequence[str]]) -> dict[int, list[str]]:
    """Number the rows from 1, normalise their cells and drop the empty rows."""
    rows = {}
    for row_number, raw_cells in enumerate(raw_rows, start=1):
        cells = [normalize_cell(cell) for cell in raw_cells]
        if any(cells[MAX_COLUMN_COUNT:]):
            raise UnreadableFileError(
                f"Row {row_number} has more than {MAX_COLUMN_COUNT} columns. "
                "Delete the columns that you don’t need."
            )
        if any(cells):
            rows[row_number] = cells[:MAX_COLUMN_COUNT]
        # The limit does not count the header row.
        if len(rows) > MAX_ROW_COUNT + 1:
            raise UnreadableFileError(
                f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
            )
    return rows


def normalize_cell(text: str) -> str:
    """Return `text` as one NFC line with single spaces and no invisible characters."""
    return " ".join(INVISIBLE_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFC", text)).split())
