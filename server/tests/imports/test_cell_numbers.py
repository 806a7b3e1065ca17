import pytest

from tests.imports.spreadsheets import read_lines
from walkdown.services.imports.cell_numbers import has_comma_notation, parse_number_candidates


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("2.5", 2.5),
        ("2,5", 2.5),
        ("2.5E-05", 0.000025),
        (".5", 0.5),
        ("0,125", 0.125),
        ("1.125", 1.125),
        ("−18", -18),
        ("1 200", 1200),
        ("2,500.5", 2500.5),
        ("2.500,5", 2500.5),
    ],
)
def test_unambiguous_number_has_one_candidate(text, expected_number):
    assert parse_number_candidates(text) == [expected_number]


@pytest.mark.parametrize(("text", "is_comma_locale"), [("1,500", False), ("1.500", True)])
def test_separator_before_three_digits_is_ambiguous(text, is_comma_locale):
    assert parse_number_candidates(text, is_comma_locale=is_comma_locale) == [1.5, 1500]


@pytest.mark.parametrize("line", ["Min;Max", "1.200\t2.500,5"])
def test_semicolons_or_a_decimal_comma_show_comma_notation(line):
    assert has_comma_notation(read_lines(line))


@pytest.mark.parametrize("text", ["NaN", "inf", "about 2", "+", ".", "1,2,3", "9" * 400])
def test_other_text_has_no_candidate(text):
    assert parse_number_candidates(text) == []
