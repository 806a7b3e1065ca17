"""Applies a column mapping to a sheet and converts its cells, collecting errors by row."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Generic, TypeVar

from walkdown.services.imports.cell_numbers import has_comma_notation, parse_number_candidates
from walkdown.services.imports.columns import ColumnMapping
from walkdown.services.imports.sheets import Sheet

RowT = TypeVar("RowT")

TRUE_WORDS = {"yes", "y", "true", "t", "1", "x", "✓", "✔", "required", "mandatory", "active"}
FALSE_WORDS = {"no", "n", "false", "f", "0", "optional", "inactive", "deactivated"}
BLANK_MARKERS = {"", "-", "–", "—", "n/a", "na", "none", "null"}
SPREADSHEET_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"}


class CellError(Exception):
    """A cell cannot be imported. The message is shown beside its row."""


@dataclass(frozen=True)
class Record:
    """One row of the sheet. `cells` has a key for each mapped field."""

    row_number: int
    cells: dict[str, str]
    is_comma_locale: bool

    def get_text(self, key: str) -> str:
        text = self.cells.get(key, "")
        if text in SPREADSHEET_ERRORS:
            raise CellError(f"A cell holds the spreadsheet error {text}.")
        return text

    def get_required_text(self, key: str, label: str) -> str:
        if text := self.get_text(key):
            return text
        raise CellError(f"{label} is empty.")

    def get_optional_text(self, key: str) -> str | None:
        """Return None for an empty cell and for a marker such as "-" or "N/A"."""
        text = self.get_text(key)
        return None if text.casefold() in BLANK_MARKERS else text

    def get_boolean(self, key: str, label: str) -> bool | None:
        text = self.get_optional_text(key)
        if text is None:
            return None
        if text.casefold() not in TRUE_WORDS | FALSE_WORDS:
            raise CellError(f"{label} is “{text}”. Use Yes or No.")
        return text.casefold() in TRUE_WORDS

    def get_number(self, key: str, label: str, default: float | None = None) -> float | None:
        text = self.get_optional_text(key)
        if text is None:
            return default
        candidates = parse_number_candidates(text, is_comma_locale=self.is_comma_locale)
        if not candidates:
            raise CellError(f"{label} is “{text}”. Use a plain number, such as -18 or 2.5.")
        if len(candidates) > 1:
            raise CellError(
                f"{label} “{text}” could be a decimal or thousands. "
                "Remove the separator, or use another number of decimal places."
            )
        return candidates[0]


def check_length(text: str | None, label: str, max_length: int) -> None:
    if text and len(text) > max_length:
        raise CellError(f"{label} has {len(text):,} characters. The limit is {max_length:,}.")


@dataclass(frozen=True)
class RowError:
    record: Record
    message: str


@dataclass(frozen=True)
class ParsedRows(Generic[RowT]):
    """`rows` maps the number of each valid row to its parsed value."""

    rows: dict[int, RowT]
    errors: list[RowError]

    @property
    def is_importable(self) -> bool:
        return bool(self.rows) and not self.errors


def parse_rows(
    sheet: Sheet, mapping: ColumnMapping, parse_record: Callable[[Record], RowT | None]
) -> ParsedRows[RowT]:
    """Parse the rows below the header. `parse_record` returns None to skip a row."""
    headers = sheet.rows.get(mapping.header_row_number, [])
    is_comma_locale = has_comma_notation(sheet)
    parsed: ParsedRows[RowT] = ParsedRows({}, [])
    for row_number, cells in sheet.rows.items():
        # Printed reports repeat the header on each page.
        if row_number <= mapping.header_row_number or cells == headers:
            continue
        mapped_cells = {
            key: cells[index] if index < len(cells) else ""
            for key, index in mapping.column_indexes.items()
        }
        record = Record(row_number, mapped_cells, is_comma_locale)
        try:
            if sheet.delimiter and headers and any(cells[len(headers) :]):
                raise CellError(
                    "The row has more cells than there are column names. "
                    f"Put quotation marks around text that contains “{sheet.delimiter}”."
                )
            if any(mapped_cells.values()) and (row := parse_record(record)) is not None:
                parsed.rows[row_number] = row
        except CellError as error:
            parsed.errors.append(RowError(record, str(error)))
    return parsed
