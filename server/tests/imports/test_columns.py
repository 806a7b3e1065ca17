import pytest

from tests.imports.spreadsheets import build_workbook, read_lines, read_workbook
from walkdown.services.imports.account_rows import ACCOUNT_FIELDS
from walkdown.services.imports.columns import (
    NO_HEADER_ROW,
    list_columns,
    suggest_mapping,
    suggest_sheet_index,
)
from walkdown.services.imports.template_rows import TEMPLATE_FIELDS


@pytest.mark.parametrize(
    "header", ["Code,Name", "CODE*,name:", "siteId,siteName", "BUILDING_NO,BUILDING"]
)
def test_header_spelling_is_matched(header):
    mapping = suggest_mapping(read_lines(header), ACCOUNT_FIELDS)

    assert mapping.column_indexes == {"code": 0, "name": 1}


def test_known_name_is_preferred_to_an_earlier_keyword_match():
    sheet = read_lines("VISIT_ID,COUNTY_NAME,PROPERTY_ID,PROPERTY_NAME")

    assert suggest_mapping(sheet, ACCOUNT_FIELDS).column_indexes == {"code": 2, "name": 3}


def test_column_is_suggested_for_one_field_only():
    sheet = read_lines("Category_Description,Defect_Description")

    assert suggest_mapping(sheet, TEMPLATE_FIELDS).column_indexes == {"section": 0, "text": 1}


def test_header_is_found_below_a_title():
    sheet = read_lines("Account", "Exported,2026-05-01", "", "Name,Code", "Depot,D1")

    assert suggest_mapping(sheet, ACCOUNT_FIELDS).header_row_number == 4


def test_unknown_header_is_the_first_row_wider_than_a_title():
    sheet = read_lines("Liste;;", "Gebäude;Kennung;Ort", "Depot;D1;Bern")

    assert suggest_mapping(sheet, ACCOUNT_FIELDS).header_row_number == 2


def test_sheet_with_known_columns_is_suggested():
    workbook = build_workbook(["Read this first"], ["Then this"], ["And this"])
    workbook.create_sheet("Buildings").append(["Name", "Code"])

    assert suggest_sheet_index(read_workbook(workbook), ACCOUNT_FIELDS) == 1


def test_columns_without_a_header_are_named_by_letter():
    columns = list_columns(read_lines("Depot,,D1"), NO_HEADER_ROW)

    assert [column.title for column in columns] == ["Column A", "Column C"]
