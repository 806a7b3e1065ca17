"""Numbers as spreadsheets of different locales write them."""

import re
import unicodedata

from walkdown.services.imports.sheets import Sheet

DECIMAL_COMMA_NUMBER = re.compile(r"-?[0-9.]+,[0-9]{1,2}")
EXPONENT = "[eE][+-]?[0-9]{1,2}"

# (decimal separator, thousands separators)
POINT_NOTATION = (".", ", '")
COMMA_NOTATION = (",", ". '")


def has_comma_notation(sheet: Sheet) -> bool:
    """Return whether "1.500" may mean 1500. Locales that write it so export CSV with semicolons."""
    cells = (cell for row in sheet.rows.values() for cell in row)
    return sheet.delimiter == ";" or any(DECIMAL_COMMA_NUMBER.fullmatch(cell) for cell in cells)


def parse_number_candidates(text: str, *, is_comma_locale: bool = False) -> list[float]:
    """Return the values that `text` can mean: none, one, or two for an ambiguous "1,500"."""
    plain_text = unicodedata.normalize("NFKC", text).replace("−", "-")
    point_candidate = _parse_number(plain_text, *POINT_NOTATION)
    comma_candidate = _parse_number(plain_text, *COMMA_NOTATION)
    if point_candidate is not None and "," not in plain_text and not is_comma_locale:
        return [point_candidate]
    return sorted(
        {candidate for candidate in (point_candidate, comma_candidate) if candidate is not None}
    )


def _parse_number(text: str, decimal_separator: str, thousands_separators: str) -> float | None:
    whole_part = rf"[0-9]{{0,15}}|[1-9][0-9]{{0,2}}([{thousands_separators}][0-9]{{3}}){{1,4}}"
    fraction = f"[{decimal_separator}][0-9]+"
    if not re.fullmatch(f"[+-]?({whole_part})({fraction})?(?<=[0-9])({EXPONENT})?", text):
        return None
    number = float(re.sub(f"[{thousands_separators}]", "", text).replace(decimal_separator, "."))
    return int(number) if number.is_integer() else number
