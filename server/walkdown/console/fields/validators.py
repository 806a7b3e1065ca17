"""Validators whose messages tell the user what to do."""

from collections.abc import Callable

from wtforms import Field
from wtforms.form import BaseForm
from wtforms.validators import Length, StopValidation

from walkdown.domain.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH


def require_value(message: str) -> Callable[[BaseForm, Field], None]:
    """Like DataRequired, but an input that could not be parsed keeps its own message."""

    def validate_presence(form: BaseForm, field: Field) -> None:
        if not field.data:
            raise StopValidation("" if field.errors else message)

    return validate_presence


def limit_length(max_length: int) -> Length:
    return Length(max=max_length, message=f"Use {max_length:,} characters or fewer.")


PASSWORD_HINT = f"Use at least {MIN_PASSWORD_LENGTH} characters."
PASSWORD_VALIDATORS = [
    Length(min=MIN_PASSWORD_LENGTH, message=PASSWORD_HINT),
    limit_length(MAX_PASSWORD_LENGTH),
]
