from tests.factories import create_schedule, create_tenant, list_records
from walkdown.models import Occurrence
from walkdown.models.tenant_scope import tenant_scope
from walkdown.tasks.occurrences import enqueue_occurrence_generation


def create_scheduled_tenant(host_name):
    tenant = create_tenant(host_name)
    create_schedule()
    return tenant


def count_occurrences(tenant):
    with tenant_scope(tenant.id):
        return len(list_records(Occurrence))


def test_occurrences_are_generated_for_every_site(app):
    tenants = [create_scheduled_tenant("a.example.com"), create_scheduled_tenant("b.example.com")]

    enqueue_occurrence_generation()

    assert [count_occurrences(tenant) for tenant in tenants] == [61, 61]
