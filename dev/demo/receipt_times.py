"""Backdates the times that the services take from the server's clock."""

from sqlalchemy import case, func, update

from walkdown.extensions import db
from walkdown.models import Inspection, Revision, WorkOrder
from walkdown.services.changes import commit_changes


def backdate_receipt_times() -> None:
    """Make the current tenant's records appear to have been uploaded when the work was done."""
    last_change_time = func.coalesce(WorkOrder.completed_at, WorkOrder.created_at)
    revision_time = case((Revision.version == 1, WorkOrder.created_at), else_=last_change_time)
    db.session.execute(update(Inspection).values(received_at=Inspection.completed_at))
    db.session.execute(update(WorkOrder).values(updated_at=last_change_time))
    db.session.execute(
        update(Revision)
        .where(Revision.tenant_id == WorkOrder.tenant_id, Revision.work_order_id == WorkOrder.id)
        .values(created_at=revision_time)
    )
    commit_changes()
