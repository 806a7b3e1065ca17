"""Chooses the reader for an uploaded file."""

from pathlib import PurePath

from walkdown.services.imports.csv_reader import read_csv
from walkdown.services.imports.sheets import MAX_FILE_MEGABYTES, Sheet, UnreadableFileError
from walkdown.services.imports.xlsx_reader import read_xlsx

TEXT_SUFFIXES = (".csv", ".tsv", ".txt")
WORKBOOK_SUFFIXES = (".xlsx", ".xlsm")


def read_sheets(file_name: str, content: bytes) -> list[Sheet]:
    """Return the sheets that have rows, or raise `UnreadableFileError`."""
    suffix = PurePath(file_name).suffix.lower()
    if suffix not in TEXT_SUFFIXES + WORKBOOK_SUFFIXES:
        raise UnreadableFileError(
            "Choose a CSV or XLSX file. Your spreadsheet can make one with Save As."
        )
    if len(content) > MAX_FILE_MEGABYTES * 1_000_000:
        raise UnreadableFileError(
            f"The file is larger than {MAX_FILE_MEGABYTES} MB. Split it into smaller files."
        )
    is_workbook = bool(content) and suffix in WORKBOOK_SUFFIXES
    sheets = read_xlsx(content) if is_workbook else [read_csv(content)]
    filled_sheets = [sheet for sheet in sheets if sheet.rows]
    if not filled_sheets:
        raise UnreadableFileError("The file is empty.")
    return filled_sheets
