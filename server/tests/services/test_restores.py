from tests.factories import create_template
from tests.payloads import build_inspection_payload
from tests.sync_helpers import download_items, upload_json
from walkdown.services.restores import invalidate_cursors


def test_next_template_version_skips_the_numbers_that_a_restore_may_have_lost(tenant):
    template = create_template()

    invalidate_cursors(tenant)

    assert create_template(template_id=template.id).version == 102


def test_template_keeps_its_questions(api_client, tenant):
    create_template()
    [original_item] = download_items(api_client, "templates")

    invalidate_cursors(tenant)

    assert download_items(api_client, "templates") == [original_item | {"version": 101}]


def test_inspection_of_a_version_in_the_backup_is_accepted(api_client, tenant, account):
    payload = build_inspection_payload(create_template(), account)

    invalidate_cursors(tenant)

    assert upload_json(api_client, "/inspections", payload)["scorePercent"] == 100
