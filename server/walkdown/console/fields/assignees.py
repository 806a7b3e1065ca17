"""One select for the two assignee columns."""

from typing import NamedTuple
from uuid import UUID

from wtforms import SelectField
from wtforms.fields.choices import SelectChoice

from walkdown.services.choices import list_assignable_groups, list_assignable_resources

UNKNOWN_ASSIGNEE_MESSAGE = "Choose a person or a group from the list."


class Assignee(NamedTuple):
    """At most one of the ids is set."""

    resource_id: UUID | None = None
    group_id: UUID | None = None


def parse_assignee(value: Assignee | str) -> Assignee:
    """Parse an option value: "resource:<id>", "group:<id>", or anything else for nobody."""
    if isinstance(value, Assignee):
        return value
    match value.split(":"):
        case ["resource", resource_id]:
            return Assignee(resource_id=UUID(resource_id))
        case ["group", group_id]:
            return Assignee(group_id=UUID(group_id))
        case _:
            return Assignee()


def build_assignee_choices(current: Assignee) -> list[SelectChoice]:
    """List the active resources and groups, and `current` even if it is deactivated."""
    return [
        *(
            SelectChoice(f"resource:{resource.id}", resource.name, optgroup="People")
            for resource in list_assignable_resources(current.resource_id)
        ),
        *(
            SelectChoice(f"group:{group.id}", f"{group.name} (group)", optgroup="Groups")
            for group in list_assignable_groups(current.group_id)
        ),
    ]


class AssigneeField(SelectField):
    data: Assignee

    def process_data(self, value: Assignee | None) -> None:
        self.data = value or Assignee()
        self.coerce = parse_assignee
        self.invalid_choice_message = self.invalid_value_message = UNKNOWN_ASSIGNEE_MESSAGE
        self.choices = [SelectChoice("", "Unassigned"), *build_assignee_choices(self.data)]
