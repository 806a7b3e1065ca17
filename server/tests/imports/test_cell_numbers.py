import pytest

from walkdown.services.imports.cell_numbers import list_number_readings


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("2.5", 2.5),
        ("2,5", 2.5),
        (".5", 0.5),
        ("0,125", 0.125),
        ("1.125", 1.125),
        ("−18", -18),
        ("1 200", 1200),
        ("2,500.5", 2500.5),
        ("2.500,5", 2500.5),
    ],
)
def test_unambiguous_number_has_one_reading(text, expected_number):
    assert list_number_readings(text, delimiter=",") == [expected_number]


@pytest.mark.parametrize(("text", "delimiter"), [("1,500", ","), ("1.500", ";")])
def test_separator_before_three_digits_is_ambiguous(text, delimiter):
    assert list_number_readings(text, delimiter) == [1.5, 1500]


@pytest.mark.parametrize("text", ["NaN", "inf", "about 2", "+", ".", "1,2,3", "9" * 400])
def test_other_text_has_no_reading(text):
    assert list_number_readings(text, delimiter=",") == []
