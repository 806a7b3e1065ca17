"""Reads the visible sheets of an Excel workbook as the text that Excel displays."""

import io
import re
import zipfile
import zlib
from datetime import datetime
from itertools import islice
from typing import TYPE_CHECKING, cast
from xml.etree.ElementTree import ParseError

from openpyxl import load_workbook
from openpyxl.cell.read_only import EmptyCell, ReadOnlyCell
from openpyxl.utils.escape import unescape

from walkdown.services.imports.sheets import (
    MAX_COLUMN_COUNT,
    Sheet,
    UnreadableFileError,
    collect_rows,
)

if TYPE_CHECKING:
    from openpyxl.worksheet._read_only import ReadOnlyWorksheet

EXCEL_ROW_COUNT = 1_048_576
MAX_UNCOMPRESSED_BYTES = 40_000_000
ZERO_PADDED_FORMAT_PATTERN = re.compile("0{2,}")

# openpyxl has no error type of its own for a damaged workbook.
DAMAGED_WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    ParseError,
    LookupError,
    EOFError,
    OSError,
    RuntimeError,
    TypeError,
    ValueError,
)


def read_xlsx(content: bytes) -> list[Sheet]:
    try:
        _check_uncompressed_size(content)
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        return [
            _read_worksheet(cast("ReadOnlyWorksheet", worksheet))
            for worksheet in workbook.worksheets
            if worksheet.sheet_state == "visible"
        ]
    except DAMAGED_WORKBOOK_ERRORS as error:
        raise UnreadableFileError(
            "The workbook can’t be opened. Save it again as “Excel Workbook (.xlsx)”, "
            "without a password."
        ) from error


def _check_uncompressed_size(content: bytes) -> None:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise UnreadableFileError(
                "The workbook holds too much data. Copy the rows that you need into a new one."
            )


def _read_worksheet(worksheet: "ReadOnlyWorksheet") -> Sheet:
    # Some exporters declare a wrong range, which read-only mode would trust.
    worksheet.reset_dimensions()
    rows = collect_rows(
        [_format_cell(cell) for cell in cells[: MAX_COLUMN_COUNT + 1]]
        for cells in islice(worksheet.iter_rows(), EXCEL_ROW_COUNT)
    )
    return Sheet(name=worksheet.title, rows=rows)


def _format_cell(cell: ReadOnlyCell | EmptyCell) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, bool):
        return str(value).upper()
    if isinstance(value, int | float):
        # Excel displays 15 significant digits.
        digits = f"{value:.15g}"
        if cell.number_format and ZERO_PADDED_FORMAT_PATTERN.fullmatch(cell.number_format):
            return digits.zfill(len(cell.number_format))
        return digits
    if isinstance(value, datetime):
        return value.date().isoformat()
    # Excel stores a control character as an escape, such as _x000D_ for a carriage return.
    return unescape(str(value))
