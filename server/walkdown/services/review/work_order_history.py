"""A work order's revisions, as sentences and display values."""

from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from walkdown.domain.enums import WorkOrderStatus
from walkdown.domain.formatting import format_day
from walkdown.models import Account, Group, Resource, Revision, WorkOrder
from walkdown.services.records import get_record

LABELS_BY_COLUMN_NAME = {
    "title": "Title",
    "description": "Description",
    "account_id": "Account",
    "priority": "Priority",
    "due_date": "Due date",
    "assignee_resource_id": "Assigned to",
    "assignee_group_id": "Assigned to",
    "resolution": "Resolution",
}
ACTIONS_BY_NEW_STATUS = {
    WorkOrderStatus.OPEN: "reopened",
    WorkOrderStatus.IN_PROGRESS: "started",
    WorkOrderStatus.COMPLETED: "closed",
}


class FieldChange(NamedTuple):
    old_text: str = ""
    new_text: str = ""


class HistoryEntry(NamedTuple):
    author_name: str
    action: str
    is_from_console: bool
    created_at: datetime
    changes_by_label: dict[str, FieldChange]


def list_history(work_order: WorkOrder, after_version: int = 0) -> list[HistoryEntry]:
    """List the revisions after `after_version` that changed something, newest first."""
    return [
        HistoryEntry(
            author_name=revision.author.display_name,
            action=_describe_action(revision),
            is_from_console=revision.installation_id is None,
            created_at=revision.created_at,
            changes_by_label=_describe_changes(revision) if revision.version > 1 else {},
        )
        for revision in reversed(work_order.revisions)
        if revision.changes and revision.version > after_version
    ]


def _describe_action(revision: Revision) -> str:
    if revision.version == 1:
        return "created"
    if "status" in revision.changes:
        return ACTIONS_BY_NEW_STATUS[revision.changes["status"]["new"]]
    return "edited"


def _describe_changes(revision: Revision) -> dict[str, FieldChange]:
    changes_by_label: dict[str, FieldChange] = {}
    for column_name, label in LABELS_BY_COLUMN_NAME.items():
        if change := revision.changes.get(column_name):
            # The two assignee columns share a label, and at most one has a value at a time.
            earlier = changes_by_label.get(label, FieldChange())
            changes_by_label[label] = FieldChange(
                earlier.old_text or _format_value(column_name, change["old"]),
                earlier.new_text or _format_value(column_name, change["new"]),
            )
    return changes_by_label


def _format_value(column_name: str, value: str | None) -> str:
    if value is None:
        return ""
    match column_name:
        case "account_id":
            return get_record(Account, UUID(value)).name
        case "assignee_resource_id":
            return get_record(Resource, UUID(value)).name
        case "assignee_group_id":
            return f"{get_record(Group, UUID(value)).name} (group)"
        case "due_date":
            return format_day(date.fromisoformat(value))
        case "priority":
            return value.capitalize()
        case _:
            return value
