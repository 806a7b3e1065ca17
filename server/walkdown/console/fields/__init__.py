"""The base form, fields and validators that the console's forms share."""

from walkdown.console.fields.accounts import AccountField, AccountListField
from walkdown.console.fields.assignees import Assignee, AssigneeField
from walkdown.console.fields.form import ConsoleForm, render_form
from walkdown.console.fields.inputs import DayField, MultilineTextField, TextField, clean_text
from walkdown.console.fields.validators import (
    PASSWORD_HINT,
    PASSWORD_VALIDATORS,
    limit_length,
    require_value,
)

__all__ = [
    "PASSWORD_HINT",
    "PASSWORD_VALIDATORS",
    "AccountField",
    "AccountListField",
    "Assignee",
    "AssigneeField",
    "ConsoleForm",
    "DayField",
    "MultilineTextField",
    "TextField",
    "clean_text",
    "limit_length",
    "render_form",
    "require_value",
]
