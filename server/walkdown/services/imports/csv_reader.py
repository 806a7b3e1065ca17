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

# Exports write ="007" so that Excel keeps the leading zeros.
TEXT_FORMULA = re.compile(r'^="([^"]*)"$')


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
    rows = collect_rows([TEXT_FORMULA.sub(r"\1", cell) for cell in cells] for cells in raw_rows)
    return Sheet(name="", rows=rows, delimiter=delimiter)


def _choose_delimiter(text: str) -> str:
    """Return the delimiter that splits most rows evenly. `csv.Sniffer` fails on title rows."""
    ratios = {delimiter: _measure_even_row_ratio(text, delimiter) for delimiter in DELIMITERS}
    best_delimiter = max(DELIMITERS, key=lambda delimiter: ratios[delimiter])
    return best_delimiter if ratios[best_delimiter] > 0 else ","


def _measure_even_row_ratio(text: str, delimiter: str) -> float:
    """Return the share of the first rows that have the commonest column count above 1."""
    filled_rows = filter(any, _parse_rows(text, delimiter, is_strict=False))
    column_counts = [len(cells) for cells in islice(filled_rows, SAMPLE_ROW_COUNT)]
    frequencies = Counter(count for count in column_counts if count > 1)
    return max(frequencies.values()) / len(column_counts) if frequencies else 0


def _parse_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    """With `is_strict`, an unclosed quote is an error instead of a cell that swallows rows."""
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
