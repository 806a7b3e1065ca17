"""Tasks that keep scheduled inspections stored ahead of time."""

from uuid import UUID

from celery import shared_task

from walkdown.models.tenant_scope import tenant_scope
from walkdown.services.setup import occurrences
from walkdown.services.tenants import list_tenants


@shared_task(name="walkdown.generate_occurrences")
def generate_occurrences(tenant_id: UUID) -> None:
    with tenant_scope(tenant_id):
        occurrences.generate_occurrences()


@shared_task(name="walkdown.enqueue_occurrence_generation")
def enqueue_occurrence_generation() -> None:
    for tenant in list_tenants():
        generate_occurrences.delay(tenant.id)
