"""Reconciles phones with a database that was restored from a backup."""

from uuid import uuid4

from sqlalchemy import select, update

from walkdown.extensions import db
from walkdown.models import Template, TemplateVersion, Tenant, WorkOrder
from walkdown.models.tenant_scope import tenant_scope
from walkdown.services.changes import commit_changes

# More versions than one work order or template can have gained since the backup.
SKIPPED_WORK_ORDER_VERSION_COUNT = 10_000
SKIPPED_TEMPLATE_VERSION_COUNT = 100


def invalidate_cursors(tenant: Tenant) -> None:
    """Make the tenant's phones download everything again, and skip the lost version numbers."""
    with tenant_scope(tenant.id):
        tenant.cursor_epoch = uuid4()
        _skip_work_order_versions()
        _skip_template_versions()
        commit_changes()


def _skip_work_order_versions() -> None:
    """A pending edit of a lost version would not conflict with a revision that reused it."""
    db.session.execute(
        update(WorkOrder).values(version=WorkOrder.version + SKIPPED_WORK_ORDER_VERSION_COUNT)
    )


def _skip_template_versions() -> None:
    """A reused number would replace the questions of a phone's inspection of the lost version."""
    for template in db.session.scalars(select(Template)).all():
        latest_version = template.latest_version
        template.version += SKIPPED_TEMPLATE_VERSION_COUNT
        db.session.add(
            TemplateVersion(
                template=template,
                version=template.version,
                name=latest_version.name,
                sections=latest_version.sections,
                question_count=latest_version.question_count,
                published_at=latest_version.published_at,
            )
        )
