"""Form parts that several set-up pages use."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from wtforms import SelectField

from walkdown.console.fields import ConsoleForm, limit_length, require_value
from walkdown.domain.limits import MAX_NAME_LENGTH
from walkdown.errors import ValidationFailedError
from walkdown.extensions import db
from walkdown.services.choices import list_assignable_groups

NAME_VALIDATORS = [require_value("Enter a name."), limit_length(MAX_NAME_LENGTH)]
INVALID_EMAIL_MESSAGE = "Enter an email address, such as name@example.com."


def parse_optional_id(value: UUID | str) -> UUID | None:
    return UUID(str(value)) if value else None


def is_email_address(text: str) -> bool:
    try:
        validate_email(text, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError:
        return False
    return True


class GroupField(SelectField):
    data: UUID | None

    def process_data(self, value: UUID | None) -> None:
        self.data = value
        self.coerce = parse_optional_id
        group_names = {str(group.id): group.name for group in list_assignable_groups(value)}
        self.choices = {"": "No group", **group_names}


@contextmanager
def catch_field_errors(form: ConsoleForm) -> Iterator[None]:
    """End the block when a service refuses a value, and put the message on that field."""
    try:
        yield
    except ValidationFailedError as error:
        db.session.rollback()
        for field_name, messages in error.errors.items():
            form[field_name].errors.extend(messages)
