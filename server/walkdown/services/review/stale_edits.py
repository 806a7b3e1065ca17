"""Combining a stale edit form with the changes made since it was opened."""

from typing import Any

from walkdown.models import WorkOrder

ASSIGNEE_COLUMN_NAMES = {"assignee_resource_id", "assignee_group_id"}


def rebase_values(
    work_order: WorkOrder, base_version: int, values: dict[str, Any]
) -> dict[str, Any]:
    """Keep the `values` that differ from `base_version`, and take the rest from `work_order`."""
    edited_names = {
        name
        for name, value in values.items()
        if str(value) != str(_get_value_at_version(work_order, name, base_version))
    }
    if edited_names & ASSIGNEE_COLUMN_NAMES:
        edited_names |= ASSIGNEE_COLUMN_NAMES
    return {
        name: value if name in edited_names else getattr(work_order, name)
        for name, value in values.items()
    }


def _get_value_at_version(work_order: WorkOrder, column_name: str, version: int) -> object:
    for revision in work_order.revisions:
        if revision.version > version and column_name in revision.changes:
            return revision.changes[column_name]["old"]
    return getattr(work_order, column_name)
