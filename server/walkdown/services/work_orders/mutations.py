"""Work order uploads from phones."""

from collections.abc import Mapping
from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy import select

from walkdown.domain.work_orders import merge_mutation
from walkdown.errors import WorkOrderNotFoundError
from walkdown.extensions import db
from walkdown.models import Comment, Revision, User, WorkOrder
from walkdown.services.changes import commit_changes
from walkdown.services.records import find_locked_record
from walkdown.services.work_orders.revisions import (
    WorkOrderChange,
    insert_work_order,
    mark_work_order_changed,
    update_work_order,
)


def find_mutation_revision(work_order_id: UUID, mutation_id: UUID) -> Revision | None:
    return db.session.scalar(
        select(Revision).filter_by(work_order_id=work_order_id, mutation_id=mutation_id)
    )


def apply_mutation(user: User, installation_id: UUID, mutation: Mapping[str, Any]) -> bool:
    """Apply a loaded `WorkOrderMutationSchema` once, and return whether it had a conflict."""
    work_order = find_locked_record(WorkOrder, mutation["id"])
    change = WorkOrderChange(
        author=user,
        values=mutation,
        mutation_id=mutation["mutation_id"],
        installation_id=installation_id,
        completed_at=mutation.get("completed_at"),
        photo_ids=mutation.get("photo_ids") or [],
    )

    if work_order is None:
        if mutation["base_version"] is not None:
            raise WorkOrderNotFoundError
        insert_work_order(mutation["id"], change, mutation.get("created_at"))
        commit_changes()
        return False

    if revision := find_mutation_revision(work_order.id, mutation["mutation_id"]):
        return revision.has_conflict

    revisions_after_base = db.session.scalars(
        select(Revision).where(
            Revision.work_order_id == work_order.id,
            Revision.version > (mutation["base_version"] or 0),
        )
    ).all()
    merge = merge_mutation(mutation, installation_id, work_order.status, revisions_after_base)
    update_work_order(
        work_order, replace(change, values=merge.values, has_conflict=merge.has_conflict)
    )
    if merge.unapplied_resolution is not None:
        db.session.add(
            Comment(work_order_id=work_order.id, author_id=user.id, body=merge.unapplied_resolution)
        )
        mark_work_order_changed(work_order.id)
    commit_changes()
    return merge.has_conflict
