"""Builds spreadsheet files, and parses them with the suggested columns."""

from io import BytesIO

from openpyxl import Workbook

from walkdown.services.imports.account_rows import ACCOUNT_FIELDS, parse_account_rows
from walkdown.services.imports.columns import suggest_mapping
from walkdown.services.imports.file_reader import read_sheets
from walkdown.services.imports.template_rows import TEMPLATE_FIELDS, parse_question_rows


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def serialize_workbook(workbook):
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


def read_workbook(workbook):
    return read_sheets("list.xlsx", serialize_workbook(workbook))


def read_lines(*lines):
    return read_sheets("list.csv", "\n".join(lines).encode())[0]


def parse_accounts(*lines):
    sheet = read_lines(*lines)
    return parse_account_rows(sheet, suggest_mapping(sheet, ACCOUNT_FIELDS))


def parse_questions(*lines):
    sheet = read_lines(*lines)
    return parse_question_rows(sheet, suggest_mapping(sheet, TEMPLATE_FIELDS))


def get_messages_by_row(parsed):
    return {error.record.row_number: error.message for error in parsed.errors}
