"""Reads delimited text as spreadsheets of any locale export it."""

import csv
import io
import re
from collections import Counter
from collections.abc import Iterator
from itertools import islice

from walkdown.services.imports.sheets import Sheet, UnreadableFileError, collect_rows

DELIMITERS = ("\t", ";", ",", "|")
SAMPLE_ROW_COUNT = 50
MIN_SPLIT_ROW_RATIO = 1 / 3

# Exports write ="007" so that Excel keeps the leading zeros.
TEXT_FORMULA_PATTERN = re.compile(r'^="([^"]*)"$')


def read_csv(content: bytes) -> Sheet:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise UnreadableFileError(
            "The file isn’t UTF-8 text. In your spreadsheet, choose Save As, then "
            "“CSV UTF-8” or “Excel Workbook (.xlsx)”."
        ) from error
    delimiter = _choose_delimiter(text)
    raw_rows = _parse_rows(text, delimiter, is_strict=True)
    rows = collect_rows(
        [TEXT_FORMULA_PATTERN.sub(r"\1", cell) for cell in cells] for cells in raw_rows
    )
    return Sheet(name="", rows=rows, delimiter=delimiter)


def _choose_delimiter(text: str) -> str:
    """Return the delimiter that splits most rows evenly. `csv.Sniffer` fails on title rows."""
    row_counts = {delimiter: _count_even_rows(text, delimiter) for delimiter in DELIMITERS}
    # A file of one column gets the first delimiter, the tab, which leaves its punctuation intact.
    return max(DELIMITERS, key=lambda delimiter: row_counts[delimiter])


def _count_even_rows(text: str, delimiter: str) -> int:
    """Count the first rows that `delimiter` splits into the most common number of cells."""
    rows = filter(None, _parse_rows(text, delimiter, is_strict=False))
    cell_counts = [len(cells) for cells in islice(rows, SAMPLE_ROW_COUNT)]
    frequencies = Counter(cell_count for cell_count in cell_counts if cell_count > 1)
    if frequencies.total() <= len(cell_counts) * MIN_SPLIT_ROW_RATIO:
        return 0
    return max(frequencies.values())


def _parse_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    """With `is_strict`, an unclosed quote is an error instead of a cell that spans rows."""
    lines = (line.rstrip(" \r\n") + "\n" for line in io.StringIO(text, newline=""))
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise UnreadableFileError(
            f"Row {row_number} can’t be read. Check it for a missing or extra quotation mark."
        ) from error
