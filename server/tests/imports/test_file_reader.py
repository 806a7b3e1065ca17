from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.imports.spreadsheets import build_workbook, read_lines, read_workbook, serialize_workbook
from walkdown.services.imports.file_reader import read_sheets
from walkdown.services.imports.sheets import UnreadableFileError
from walkdown.services.imports.xlsx_reader import MAX_UNCOMPRESSED_BYTES

CSV_DIALECTS = {
    "commas": 'Name,Code\n"Café, north",007',
    "semicolons": "Name;Code\nCafé, north;007",
    "tabs": "Name\tCode\nCafé, north\t007",
    "vertical bars": "Name|Code\nCafé, north|007",
    "byte order mark": '\ufeffName,Code\n"Café, north",007',
    "Windows line endings": 'Name,Code\r\n"Café, north",007\r\n',
    "carriage returns": 'Name,Code\r"Café, north",007',
    "empty rows": '\nName,Code\n,\n\n"Café, north",007\n,\n',
    "padded cells": 'Name , Code\n "Café,\u00a0north", 007 ',
    "line break in a cell": 'Name,Code\n"Café,\nnorth",007',
    "decomposed accents": 'Name,Code\n"Cafe\u0301, north",007',
    "text formula": 'Name,Code\n"Café, north",="007"',
    "NUL character": 'Name,Code\n"Café, north",007\x00',
}


@pytest.mark.parametrize("text", CSV_DIALECTS.values(), ids=CSV_DIALECTS)
def test_csv_dialect_gives_the_same_cells(text):
    assert list(read_lines(text).rows.values()) == [["Name", "Code"], ["Café, north", "007"]]


def test_row_numbers_count_empty_rows():
    assert list(read_lines("Name,Code", "", "Depot,D1").rows) == [1, 3]


def test_unclosed_quote_names_its_row():
    with pytest.raises(UnreadableFileError, match=r"Row 2 .* quotation mark"):
        read_lines("Name,Code", '"Depot,D1', "Gym,G1")


def test_other_encoding_asks_for_utf8():
    with pytest.raises(UnreadableFileError, match="CSV UTF-8"):
        read_sheets("list.csv", "Café".encode("cp1252"))


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (1200, "1200"),
        (3.0, "3"),
        (0.1 + 0.2, "0.3"),
        (123456789012, "123456789012"),
        (True, "TRUE"),
        ("Hill_x000D_\nRoad", "Hill Road"),
    ],
)
def test_workbook_value_reads_as_displayed(value, expected_text):
    [sheet] = read_workbook(build_workbook([value]))

    assert sheet.rows == {1: [expected_text]}


def test_workbook_number_keeps_the_zeros_of_its_format():
    workbook = build_workbook([42])
    workbook.active["A1"].number_format = "00000"

    assert read_workbook(workbook)[0].rows == {1: ["00042"]}


def test_hidden_sheet_is_skipped():
    workbook = build_workbook(["Name"])
    hidden_sheet = workbook.create_sheet("Lookups")
    hidden_sheet.append(["Code"])
    hidden_sheet.sheet_state = "hidden"

    assert [sheet.name for sheet in read_workbook(workbook)] == ["Sheet"]


def test_truncated_workbook_is_refused():
    content = serialize_workbook(build_workbook(["Name"]))

    with pytest.raises(UnreadableFileError, match="can’t be opened"):
        read_sheets("list.xlsx", content[:500])


def test_workbook_over_the_uncompressed_limit_is_refused():
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", " " * (MAX_UNCOMPRESSED_BYTES + 1))

    with pytest.raises(UnreadableFileError, match="too much data"):
        read_sheets("list.xlsx", content.getvalue())


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        pytest.param("list.csv", b",\n\n", "is empty", id="empty CSV"),
        pytest.param("list.xlsx", b"", "is empty", id="empty workbook"),
        pytest.param("list.xls", b"Name", "CSV or XLSX", id="other format"),
        pytest.param("list.csv", b"x" * 5_000_001, "larger than 5 MB", id="too large"),
        pytest.param("list.csv", b"x\n" * 20_002, "more than 20,000 rows", id="too many rows"),
        pytest.param("list.csv", b"x," * 101, "more than 100 columns", id="too many columns"),
    ],
)
def test_refusal_names_its_cause(file_name, content, expected_message):
    with pytest.raises(UnreadableFileError, match=expected_message):
        read_sheets(file_name, content)
