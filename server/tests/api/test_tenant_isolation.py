"""A phone of another site uses this site's ids."""

import pytest

from tests import factories, payloads
from tests.sync_helpers import (
    download_cursor,
    download_items,
    get_error,
    get_invalid_fields,
    sign_in,
    upload_json,
    upload_photo,
)
from walkdown.models.tenant_scope import tenant_scope
from walkdown.schemas.downloads import PAGE_SCHEMAS


@pytest.fixture
def foreign_client(app, other_tenant):
    with tenant_scope(other_tenant.id):
        return factories.create_api_client(app, factories.create_user())


@pytest.fixture
def foreign_account(other_tenant):
    with tenant_scope(other_tenant.id):
        return factories.create_account()


def test_credentials_do_not_work_on_another_site(client, user, other_tenant):
    response = sign_in(client, hostName=other_tenant.host_name)

    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize("entity_name", PAGE_SCHEMAS)
def test_download_has_no_foreign_records(foreign_client, entity_name):
    own_items = download_items(foreign_client, entity_name)

    factories.create_record_of_each_entity()

    assert download_items(foreign_client, entity_name) == own_items


def test_foreign_cursor_is_refused(api_client, foreign_client):
    cursor = download_cursor(api_client, "groups")

    assert foreign_client.get(f"/sync/groups?since={cursor}").status_code == 410


def test_foreign_photo_is_not_found(foreign_client, work_order):
    photo = factories.create_photo(work_order.id)

    assert get_error(foreign_client.get(f"/photos/{photo.id}")) == (404, "not_found")


def test_reused_photo_id_does_not_replace_the_file(api_client, foreign_client, work_order):
    photo_id = str(factories.create_photo(work_order.id).id)
    original_content = api_client.get(f"/photos/{photo_id}").data

    content = payloads.build_jpeg(10, 10)
    upload_photo(foreign_client, payloads.build_photo_form(work_order.id, content, id=photo_id))

    assert api_client.get(f"/photos/{photo_id}").data == original_content


def test_foreign_work_order_cannot_be_edited(foreign_client, work_order):
    response = foreign_client.post("/workorders", json=payloads.build_close_payload(work_order))

    assert get_error(response) == (422, "work_order_not_found")
    assert work_order.status == "open"


def test_children_do_not_attach_to_a_foreign_work_order(api_client, foreign_client, work_order):
    original_items = download_items(api_client, "workorders")

    upload_json(foreign_client, "/comments", payloads.build_comment_payload(work_order.id))
    upload_photo(foreign_client, payloads.build_photo_form(work_order.id))

    assert download_items(api_client, "workorders") == original_items


def test_reused_work_order_and_mutation_ids_create_a_separate_order(
    api_client, account, foreign_client, foreign_account
):
    payload = payloads.build_work_order_payload(account, title="Private")
    upload_json(api_client, "/workorders", payload)
    upload_json(api_client, "/comments", payloads.build_comment_payload(payload["id"]))
    upload_photo(api_client, payloads.build_photo_form(payload["id"]))

    foreign_payload = payload | {"title": "Foreign", "accountId": str(foreign_account.id)}
    result = upload_json(foreign_client, "/workorders", foreign_payload)["workOrder"]

    expected_values = {"title": "Foreign", "number": "WO-1001", "comments": [], "photos": []}
    assert {key: result[key] for key in expected_values} == expected_values


@pytest.mark.parametrize(
    ("field_name", "create_record"),
    [
        ("accountId", factories.create_account),
        ("assigneeResourceId", factories.create_resource),
        ("assigneeGroupId", factories.create_group),
        ("sourceTemplateId", factories.create_template),
    ],
)
def test_foreign_reference_is_refused(foreign_client, foreign_account, field_name, create_record):
    reference = {field_name: str(create_record().id)}
    payload = payloads.build_work_order_payload(foreign_account, **reference)

    assert get_invalid_fields(foreign_client.post("/workorders", json=payload)) == [field_name]


def test_inspection_of_a_foreign_template_is_refused(foreign_client, foreign_account):
    payload = payloads.build_inspection_payload(factories.create_template(), foreign_account)

    assert get_invalid_fields(foreign_client.post("/inspections", json=payload)) == ["templateId"]


def test_reused_inspection_id_does_not_reveal_the_score(foreign_client, foreign_account):
    inspection_id = str(factories.create_inspection(values=[True]).id)
    with tenant_scope(foreign_account.tenant_id):
        template = factories.create_template()
    payload = payloads.build_inspection_payload(
        template, foreign_account, [False], id=inspection_id
    )

    assert upload_json(foreign_client, "/inspections", payload)["scorePercent"] == 0


def test_foreign_occurrence_is_not_completed(foreign_client, other_tenant):
    occurrence = factories.create_occurrence()
    with tenant_scope(other_tenant.id):
        template = factories.create_template(template_id=occurrence.template_id)
        account = factories.create_account(id=occurrence.account_id)
    payload = payloads.build_inspection_payload(template, account, occurrenceId=str(occurrence.id))

    upload_json(foreign_client, "/inspections", payload)

    assert occurrence.completed_at is None
