"""The columns of an account import, and the rules for its rows."""

import re
from dataclasses import dataclass

from walkdown.domain.limits import MAX_ACCOUNT_CODE_LENGTH, MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH
from walkdown.services.imports.columns import ColumnMapping, ImportField
from walkdown.services.imports.records import (
    CellError,
    ParsedRows,
    Record,
    check_length,
    parse_rows,
)
from walkdown.services.imports.sheets import Sheet

ACCOUNT_SYNONYMS = (
    "account",
    "site",
    "building",
    "property",
    "facility",
    "development",
    "school",
    "store",
    "location",
    "client",
    "customer",
)
CODE_SYNONYMS = ("code", "id", "number", "no", "ref", "reference")
ADDRESS_KEYS = ("address", "city", "region", "postcode")

# Excel saves a long number to CSV as displayed, which loses its last digits.
ROUNDED_NUMBER_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)

ACCOUNT_FIELDS = (
    ImportField(
        "name",
        "Name",
        names=[*(f"{noun} name" for noun in ACCOUNT_SYNONYMS), "name", *ACCOUNT_SYNONYMS],
        keywords=["name"],
        is_required=True,
    ),
    ImportField(
        "code",
        "Code",
        names=[
            "code",
            *(f"{noun} {code}" for code in CODE_SYNONYMS for noun in ACCOUNT_SYNONYMS),
            *CODE_SYNONYMS,
        ],
        keywords=["id"],
        is_required=True,
    ),
    ImportField(
        "address",
        "Address",
        names=[
            "address",
            "street address",
            "address 1",
            "address line 1",
            "street",
            *(f"{noun} address" for noun in ACCOUNT_SYNONYMS),
        ],
    ),
    ImportField("city", "City", names=["city", "town", "suburb"]),
    ImportField("region", "State or region", names=["state", "state name", "province"]),
    ImportField(
        "postcode",
        "Postcode",
        names=["postcode", "post code", "postal code", "zipcode"],
        keywords=["zip"],
    ),
    ImportField("group", "Group", names=["group", "group name", "team", "crew"]),
    ImportField("active", "Active", names=["active", "is active"]),
)


@dataclass(frozen=True)
class AccountRow:
    name: str
    code: str
    address: str | None
    group_name: str | None
    active: bool | None


def parse_account_rows(sheet: Sheet, mapping: ColumnMapping) -> ParsedRows[AccountRow]:
    row_numbers_by_code: dict[str, int] = {}

    def parse_unique_record(record: Record) -> AccountRow:
        row = _parse_record(record)
        first_row_number = row_numbers_by_code.setdefault(row.code.lower(), record.row_number)
        if first_row_number != record.row_number:
            raise CellError(f"Code “{row.code}” is also in row {first_row_number}.")
        return row

    return parse_rows(sheet, mapping, parse_unique_record)


def _parse_record(record: Record) -> AccountRow:
    row = AccountRow(
        name=record.get_required_text("name", "Name"),
        code=record.get_required_text("code", "Code"),
        address=_join_address(record),
        group_name=record.get_optional_text("group"),
        active=record.get_boolean("active", "Active"),
    )
    if ROUNDED_NUMBER_PATTERN.fullmatch(row.code):
        raise CellError(
            f"The spreadsheet shortened the code to “{row.code}”. Format that column as text."
        )
    check_length(row.name, "Name", MAX_NAME_LENGTH)
    check_length(row.code, "Code", MAX_ACCOUNT_CODE_LENGTH)
    check_length(row.address, "Address", MAX_ADDRESS_LENGTH)
    check_length(row.group_name, "Group", MAX_NAME_LENGTH)
    return row


def _join_address(record: Record) -> str | None:
    street, city, region, postcode = (record.get_optional_text(key) for key in ADDRESS_KEYS)
    region_and_postcode = " ".join(filter(None, [region, postcode]))
    return ", ".join(filter(None, [street, city, region_and_postcode])) or None
