"""Tasks that deliver completion notices."""

from uuid import UUID

from celery import shared_task

from walkdown.models.tenant_scope import tenant_scope
from walkdown.services.notices import delivery
from walkdown.services.notices.creation import DELIVER_NOTICE_TASK_NAME


@shared_task(name=DELIVER_NOTICE_TASK_NAME)
def deliver_notice(tenant_id: UUID, notice_id: UUID) -> None:
    with tenant_scope(tenant_id):
        delivery.deliver_notice(notice_id)


@shared_task(name="walkdown.enqueue_due_notices")
def enqueue_due_notices() -> None:
    """Queue retries, notices whose photos timed out, and those that an outage left unqueued."""
    for tenant_id, notice_id in delivery.list_due_notice_keys():
        deliver_notice.delay(tenant_id, notice_id)
