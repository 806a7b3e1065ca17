from collections.abc import Mapping
from typing import Any

from flask_wtf.file import MultipleFileField
from wtforms import IntegerField, RadioField
from wtforms.fields.choices import SelectChoice
from wtforms.validators import Length
from wtforms.widgets import HiddenInput

from walkdown.console.fields import (
    AccountField,
    Assignee,
    AssigneeField,
    ConsoleForm,
    DayField,
    MultilineTextField,
    TextField,
    limit_length,
    require_value,
)
from walkdown.domain import limits
from walkdown.domain.enums import Priority

COLUMN_FIELD_NAMES = ("title", "description", "account_id", "priority", "due_date")
SHORT_TITLE_MESSAGE = f"Enter a title of at least {limits.MIN_TITLE_LENGTH} characters."


class VersionedForm(ConsoleForm):
    # The work order's version when the form was rendered.
    base_version = IntegerField(widget=HiddenInput(), filters=[lambda version: version or 0])


class AssignForm(VersionedForm):
    assignee = AssigneeField("Assigned to")

    def get_values(self) -> dict[str, Any]:
        """Return the input by work order column name."""
        resource_id, group_id = self.assignee.data
        return {"assignee_resource_id": resource_id, "assignee_group_id": group_id}


class WorkOrderForm(AssignForm):
    title = TextField(
        "Title",
        [
            Length(min=limits.MIN_TITLE_LENGTH, message=SHORT_TITLE_MESSAGE),
            limit_length(limits.MAX_TITLE_LENGTH),
        ],
    )
    description = MultilineTextField(
        "Description (optional)", [limit_length(limits.MAX_DESCRIPTION_LENGTH)]
    )
    account_id = AccountField("Account", [require_value("Choose an account.")])
    priority = RadioField(
        "Priority",
        choices=[SelectChoice(priority.value, priority.capitalize()) for priority in Priority],
        coerce=Priority,
        default=Priority.NORMAL,
    )
    due_date = DayField("Due date (optional)")

    def get_values(self) -> dict[str, Any]:
        return {**{name: self[name].data for name in COLUMN_FIELD_NAMES}, **super().get_values()}

    def set_values(self, values: Mapping[str, Any]) -> None:
        for name in COLUMN_FIELD_NAMES:
            self[name].data = values[name]
        # A date field renders its submitted text in preference to its data.
        self.due_date.raw_data = None
        self.assignee.process_data(
            Assignee(values["assignee_resource_id"], values["assignee_group_id"])
        )


class CloseForm(VersionedForm):
    resolution = MultilineTextField(
        "Resolution",
        [require_value("Describe what was done."), limit_length(limits.MAX_RESOLUTION_LENGTH)],
    )
    photos = MultipleFileField("Photos of the finished work")


class CommentForm(ConsoleForm):
    body = MultilineTextField(
        "Add comment",
        [require_value("Write a comment first."), limit_length(limits.MAX_COMMENT_LENGTH)],
    )
