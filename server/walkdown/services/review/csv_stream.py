"""CSV that a spreadsheet opens as plain values."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence

CHUNK_LENGTH = 64 * 1024
# Without this mark, Excel reads UTF-8 as the computer's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
# Text that a spreadsheet would turn into a date, or into a number that loses digits.
CONVERTIBLE_TEXT_PATTERN = re.compile(r"0\d+|\d{12,}|\d+[eE]\d+|\d+([-/]\d+){1,2}")


def stream_csv(rows: Iterable[Sequence[object]]) -> Iterator[str]:
    buffer = io.StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    for row in rows:
        writer.writerow([_escape_text(value) for value in row])
        if buffer.tell() >= CHUNK_LENGTH:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()


def _escape_text(value: object) -> object:
    """Put an apostrophe before a string that a spreadsheet would evaluate or convert."""
    if isinstance(value, str) and (
        value.startswith(FORMULA_PREFIXES) or CONVERTIBLE_TEXT_PATTERN.fullmatch(value)
    ):
        return f"'{value}"
    return value
