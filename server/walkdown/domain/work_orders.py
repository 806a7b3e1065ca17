"""How a phone's mutation merges into a work order."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import Any, Protocol
from uuid import UUID

from walkdown.domain.enums import Priority, WorkOrderStatus
from walkdown.errors import ValidationFailedError

NUMBER_PREFIX = "WO-"
NUMBER_OFFSET = 1000

SERVER_WINS_FIELDS = ("description", "assignee_resource_id", "assignee_group_id")
PHONE_WINS_FIELDS = ("title", "account_id", "priority", "due_date")
EDITABLE_FIELDS = PHONE_WINS_FIELDS + SERVER_WINS_FIELDS
REVISED_FIELDS = (*EDITABLE_FIELDS, "status", "resolution")
# Set when a work order is created, and never changed.
SOURCE_FIELDS = ("source_inspection_id", "source_question_id", "source_template_id")
DEFAULT_VALUES = {"description": "", "priority": Priority.NORMAL, "status": WorkOrderStatus.OPEN}
STATUS_ORDER = list(WorkOrderStatus)


class RevisionRecord(Protocol):
    @property
    def installation_id(self) -> UUID | None: ...

    @property
    def changes(self) -> Mapping[str, Mapping[str, Any]]: ...


@dataclass(frozen=True)
class MergeResult:
    values: dict[str, Any]
    has_conflict: bool
    # The resolution of a close that came second. The caller stores it as a comment.
    unapplied_resolution: str | None = None


def pick_fields(values: Mapping[str, Any], field_names: Iterable[str]) -> dict[str, Any]:
    return {name: values[name] for name in field_names if name in values}


def merge_mutation(
    mutation: Mapping[str, Any],
    installation_id: UUID,
    current_status: WorkOrderStatus,
    revisions_after_base: Iterable[RevisionRecord],
) -> MergeResult:
    """Decide which of the values in `mutation` the work order takes."""
    conflicting_changes = [
        revision.changes
        for revision in revisions_after_base
        if revision.changes and revision.installation_id != installation_id
    ]
    has_conflict = bool(conflicting_changes)
    values = pick_fields(mutation, PHONE_WINS_FIELDS if has_conflict else EDITABLE_FIELDS)

    new_status = mutation.get("status")
    if new_status is None:
        return MergeResult(values, has_conflict)

    is_second_close = new_status == current_status == WorkOrderStatus.COMPLETED
    if is_second_close or any(is_closing(changes) for changes in conflicting_changes):
        resolution = mutation.get("resolution")
        return MergeResult(values, has_conflict=True, unapplied_resolution=resolution)

    if STATUS_ORDER.index(new_status) >= STATUS_ORDER.index(current_status):
        values |= pick_fields(mutation, ("status", "resolution"))
    elif not has_conflict:
        raise ValidationFailedError.for_field("status", "A work order's status cannot move back.")
    return MergeResult(values, has_conflict)


def describe_changes(
    old_values: Mapping[str, Any], new_values: Mapping[str, Any]
) -> dict[str, dict[str, Any]]:
    """Return a revision's `changes`: the old and new text of each value that differs."""
    return {
        name: {"old": _format_value(old_values.get(name)), "new": _format_value(new_value)}
        for name, new_value in new_values.items()
        if new_value != old_values.get(name)
    }


def is_closing(changes: Mapping[str, Mapping[str, Any]]) -> bool:
    return "status" in changes and changes["status"]["new"] == WorkOrderStatus.COMPLETED


def _format_value(value: object) -> str | None:
    return None if value is None else str(value)
