"""Reconciles phones with a database that was restored from a backup."""

from uuid import uuid4

from sqlalchemy import update

from walkdown.extensions import db
from walkdown.models import Tenant, WorkOrder
from walkdown.models.tenant_scope import tenant_scope
from walkdown.services.changes import commit_changes

# More versions than one work order can have gained since the backup.
SKIPPED_VERSION_COUNT = 10_000


def invalidate_cursors(tenant: Tenant) -> None:
    """Make the tenant's phones download everything again.

    Work orders also skip the version numbers that the restore lost. A phone's pending edit may be
    based on one of those, and would not conflict with a revision that reused it.
    """
    with tenant_scope(tenant.id):
        tenant.cursor_epoch = uuid4()
        db.session.execute(
            update(WorkOrder).values(version=WorkOrder.version + SKIPPED_VERSION_COUNT)
        )
        commit_changes()
