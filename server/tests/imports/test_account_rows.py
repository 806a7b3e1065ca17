import pytest

from tests.imports.spreadsheets import get_messages_by_row, parse_accounts


def test_address_parts_are_joined():
    parsed = parse_accounts("Name,Code,Street,City,State,ZIP", "Depot,D1,9 Quay St,Salem,MA,01970")

    assert parsed.rows[2].address == "9 Quay St, Salem, MA 01970"


def test_blank_marker_is_not_a_group_name():
    assert parse_accounts("Name,Code,Group", "Depot,D1,N/A").rows[2].group_name is None


def test_repeated_header_is_skipped():
    parsed = parse_accounts("Name,Code", "Depot,D1", "Name,Code", "Gym,G1")

    assert [row.name for row in parsed.rows.values()] == ["Depot", "Gym"]


def test_accounts_may_share_a_name():
    assert parse_accounts("Name,Code", "UNNAMED,D1", "UNNAMED,D2").is_importable


def test_repeated_code_names_the_first_row():
    parsed = parse_accounts("Name,Code", "Depot,D1", "Gym,d1")

    assert get_messages_by_row(parsed) == {3: "Code “d1” is also in row 2."}


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        (",D1,yes", "Name is empty."),
        ("Depot", "Code is empty."),
        ("Depot,D1,perhaps", "Active is “perhaps”. Use Yes or No."),
        ("Depot,1.23E+11,yes", "shortened the code"),
        ("#REF!,D1,yes", "spreadsheet error #REF!"),
        ("Depot, north,D1,yes", "more cells than"),
        (f"Depot,{'9' * 51},yes", "Code has 51 characters. The limit is 50."),
    ],
)
def test_invalid_row_names_its_cause(line, expected_message):
    parsed = parse_accounts("Name,Code,Active", line)

    assert expected_message in get_messages_by_row(parsed)[2]
