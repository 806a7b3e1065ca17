"""Text and date fields."""

from datetime import date
from typing import Any

from markupsafe import Markup
from wtforms import DateField, StringField
from wtforms.widgets import TextArea

from walkdown.domain.text import UNSTORABLE_CHARACTER_PATTERN, trim_text

VALID_YEARS = range(2000, 2101)


def clean_text(text: str) -> str:
    """Normalise submitted text, so that its length is counted as the phone counts it."""
    return trim_text(UNSTORABLE_CHARACTER_PATTERN.sub("", text).replace("\r\n", "\n"))


def parse_day(text: str) -> date:
    """Parse the value of a date input, which turns a year typed as "27" into 0027."""
    day = date.fromisoformat(text)
    if day.year not in VALID_YEARS:
        raise ValueError(f"year {day.year} is outside {VALID_YEARS}")
    return day


class TextField(StringField):
    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = clean_text(str(valuelist[0])) if valuelist else ""

    def __call__(self, **attributes: object) -> Markup:
        # A browser silently truncates pasted text at `maxlength`. The validator explains instead.
        return super().__call__(**{"maxlength": False, **attributes})


class MultilineTextField(TextField):
    widget = TextArea()


class DayField(DateField):
    """A calendar date. `data` is None when the input is empty."""

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = None
        if valuelist and valuelist[0]:
            try:
                self.data = parse_day(str(valuelist[0]))
            except ValueError as error:
                message = f"Enter a date between {VALID_YEARS[0]} and {VALID_YEARS[-1]}."
                raise ValueError(message) from error
