"""Numbers as spreadsheets of different locales write them."""

import re
import unicodedata

# (decimal separator, thousands separators)
POINT_NOTATION = (".", ", '")
COMMA_NOTATION = (",", ". '")


def list_number_readings(text: str, delimiter: str | None) -> list[float]:
    """Return the values that `text` can mean: none, one, or two for an ambiguous "1,500"."""
    plain_text = unicodedata.normalize("NFKC", text).replace("−", "-")
    point_reading = _read_number(plain_text, *POINT_NOTATION)
    comma_reading = _read_number(plain_text, *COMMA_NOTATION)
    # Locales in which "1.500" means 1500 separate CSV cells with semicolons.
    if point_reading is not None and "," not in plain_text and delimiter != ";":
        return [point_reading]
    return sorted({reading for reading in (point_reading, comma_reading) if reading is not None})


def _read_number(text: str, decimal_separator: str, thousands_separators: str) -> float | None:
    whole_part = rf"[0-9]{{0,15}}|[1-9][0-9]{{0,2}}([{thousands_separators}][0-9]{{3}}){{1,4}}"
    if not re.fullmatch(rf"[+-]?({whole_part})([{decimal_separator}][0-9]+)?(?<=[0-9])", text):
        return None
    number = float(re.sub(f"[{thousands_separators}]", "", text).replace(decimal_separator, "."))
    return int(number) if number.is_integer() else number
