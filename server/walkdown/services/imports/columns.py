"""Finds a sheet's header row and suggests a column for each imported field."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice, zip_longest

from openpyxl.utils import get_column_letter

from walkdown.services.imports.sheets import Sheet

HEADER_SEARCH_ROW_COUNT = 30
NO_HEADER_ROW = 0
SAMPLE_ROW_COUNT = 50
SAMPLE_CELL_COUNT = 3


@dataclass(frozen=True)
class ImportField:
    """A header matches when it equals one of `names` or, less well, holds one of `keywords`.

    Both are in order of preference and in the form that `normalize_header` returns.
    """

    key: str
    label: str
    names: Sequence[str]
    keywords: Sequence[str] = ()
    is_required: bool = False


@dataclass(frozen=True)
class ColumnMapping:
    """`column_indexes` maps a field's key to a column, and omits fields that are not imported."""

    header_row_number: int
    column_indexes: dict[str, int]


@dataclass(frozen=True)
class Column:
    index: int
    title: str
    sample_cells: list[str]


def list_columns(sheet: Sheet, header_row_number: int) -> list[Column]:
    """Return the columns that have a header or a value in the first rows."""
    data_rows = (cells for number, cells in sheet.rows.items() if number > header_row_number)
    first_rows = [sheet.rows.get(header_row_number, []), *islice(data_rows, SAMPLE_ROW_COUNT)]
    columns = []
    for index, (header, *cells) in enumerate(zip_longest(*first_rows, fillvalue="")):
        sample_cells = list(dict.fromkeys(filter(None, cells)))[:SAMPLE_CELL_COUNT]
        if header or sample_cells:
            title = header or f"Column {get_column_letter(index + 1)}"
            columns.append(Column(index, title, sample_cells))
    return columns


def suggest_sheet_index(sheets: Sequence[Sheet], fields: Sequence[ImportField]) -> int:
    """Return the sheet with the most recognised columns, and among those the longest."""
    scores = [
        (len(suggest_mapping(sheet, fields).column_indexes), len(sheet.rows)) for sheet in sheets
    ]
    return scores.index(max(scores))


def suggest_mapping(
    sheet: Sheet, fields: Sequence[ImportField], header_row_number: int | None = None
) -> ColumnMapping:
    if header_row_number is None:
        header_row_number = _find_header_row_number(sheet, fields)
    headers = sheet.rows.get(header_row_number, [])
    return ColumnMapping(header_row_number, _match_columns(headers, fields))


def list_header_candidates(sheet: Sheet) -> dict[int, list[str]]:
    return dict(islice(sheet.rows.items(), HEADER_SEARCH_ROW_COUNT))


def normalize_header(header: str) -> str:
    """Return lower-case words: "maxScore", "MAX_SCORE" and "Max. score*" become "max score"."""
    separated_header = re.sub("(?<=[a-z])(?=[A-Z])", " ", header)
    return " ".join(re.findall(r"[^\W_]+", separated_header.casefold()))


def _find_header_row_number(sheet: Sheet, fields: Sequence[ImportField]) -> int:
    """Prefer the row with the most known names, then the first row that is wider than a title."""
    candidates = list_header_candidates(sheet)
    known_names = {name for field in fields for name in field.names}
    required_names = {name for field in fields if field.is_required for name in field.names}
    max_cell_count = max(_count_filled_cells(cells) for cells in candidates.values())

    def score_row(row_number: int) -> tuple[int, bool]:
        cells = candidates[row_number]
        names = {normalize_header(cell) for cell in cells}
        known_name_count = len(names & known_names) if names & required_names else 0
        return known_name_count, _count_filled_cells(cells) > max_cell_count / 2

    return max(candidates, key=score_row)


def _count_filled_cells(cells: Sequence[str]) -> int:
    return sum(1 for cell in cells if cell)


def _match_columns(headers: Sequence[str], fields: Sequence[ImportField]) -> dict[str, int]:
    matches = sorted(
        (rank, column_index, field.key)
        for field in fields
        for column_index, header in enumerate(headers)
        if (rank := _rank_match(normalize_header(header), field)) is not None
    )
    column_indexes: dict[str, int] = {}
    for _, column_index, field_key in matches:
        if field_key not in column_indexes and column_index not in column_indexes.values():
            column_indexes[field_key] = column_index
    return column_indexes


def _rank_match(header: str, field: ImportField) -> tuple[int, int] | None:
    """Return a sort key, where lower is better, or None if `header` does not match."""
    if header in field.names:
        return 0, field.names.index(header)
    for keyword_index, keyword in enumerate(field.keywords):
        if keyword in header.split():
            return 1, keyword_index
    return None
