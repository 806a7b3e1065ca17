from uuid import uuid4

import pytest

from tests.console.pages import list_row_titles
from tests.factories import (
    create_account,
    create_group,
    create_interested_party,
    create_resource,
    create_schedule,
    create_template,
    create_tenant,
)

FACTORIES_BY_PATH = {
    "/console/accounts": create_account,
    "/console/groups": create_group,
    "/console/parties": create_interested_party,
    "/console/people": create_resource,
    "/console/schedules": create_schedule,
    "/console/templates": create_template,
}


def test_supervisor_is_refused_by_every_setup_route(app, supervisor_client):
    rules = [
        rule for rule in app.url_map.iter_rules() if rule.endpoint.startswith("console.setup.")
    ]

    status_codes = {
        supervisor_client.open(
            rule.build(dict.fromkeys(rule.arguments, uuid4()), append_unknown=False)[1],
            method=method,
        ).status_code
        for rule in rules
        for method in rule.methods & {"GET", "POST"}
    }

    assert status_codes == {403}


@pytest.mark.parametrize("path", FACTORIES_BY_PATH)
def test_record_of_another_tenant_is_not_found(admin_client, path):
    create_tenant("second.localhost")
    record = FACTORIES_BY_PATH[path]()

    assert admin_client.get(f"{path}/{record.id}").status_code == 404


@pytest.mark.parametrize("path", FACTORIES_BY_PATH)
def test_record_of_another_tenant_is_not_listed(admin_client, path):
    titles_before = list_row_titles(admin_client.get(path))
    create_tenant("second.localhost")
    FACTORIES_BY_PATH[path]()

    assert list_row_titles(admin_client.get(path)) == titles_before


@pytest.mark.parametrize("path", FACTORIES_BY_PATH)
def test_admin_can_deactivate_a_record(admin_client, path):
    record = FACTORIES_BY_PATH[path]()

    admin_client.post(f"{path}/{record.id}/deactivate")

    assert not record.active


@pytest.mark.parametrize("path", FACTORIES_BY_PATH)
def test_admin_can_reactivate_a_record(admin_client, path):
    record = FACTORIES_BY_PATH[path]()
    admin_client.post(f"{path}/{record.id}/deactivate")

    admin_client.post(f"{path}/{record.id}/activate")

    assert record.active
