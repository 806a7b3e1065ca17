import gzip
import json
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import insert, update

from tests import factories
from tests.payloads import build_comment_payload
from tests.sync_helpers import (
    download_all,
    download_cursor,
    download_items,
    download_page,
    get_error,
    list_values,
    upload_json,
)
from walkdown.domain.enums import WorkOrderStatus
from walkdown.extensions import db
from walkdown.models import Counter, Group
from walkdown.models.tenant_scope import tenant_scope
from walkdown.schemas.downloads import PAGE_SCHEMAS
from walkdown.services import downloads
from walkdown.services.changes import commit_changes
from walkdown.services.restores import invalidate_cursors


def insert_groups(group_count):
    db.session.execute(insert(Group), [{"name": f"Group {index}"} for index in range(group_count)])
    commit_changes()


def create_closed_work_order(age_in_days):
    completed_at = datetime.now(UTC) - timedelta(days=age_in_days)
    return factories.create_work_order(
        title=f"Closed {age_in_days} days ago",
        status=WorkOrderStatus.COMPLETED,
        completed_at=completed_at,
    )


@pytest.mark.parametrize("entity_name", PAGE_SCHEMAS)
def test_items_have_exactly_the_documented_fields(api_client, entity_name):
    factories.create_record_of_each_entity()
    schema = PAGE_SCHEMAS[entity_name]()

    page = download_page(api_client, entity_name)

    assert page["items"][0].keys() == schema.dump(schema.load(page))["items"][0].keys()


def test_times_are_utc_with_milliseconds(api_client):
    factories.create_work_order(created_at=datetime.fromisoformat("2027-01-09T08:30:00-06:00"))

    assert download_items(api_client, "workorders")[0]["createdAt"] == "2027-01-09T14:30:00.000Z"


def test_template_has_its_latest_version(api_client):
    template = factories.create_template()
    factories.create_template([factories.build_question(text="New?")], template_id=template.id)

    [item] = download_items(api_client, "templates")

    assert (item["version"], item["sections"][0]["questions"][0]["text"]) == (2, "New?")


def test_resource_of_the_signed_in_user_is_marked(second_api_client):
    items = download_items(second_api_client, "resources")

    flags_by_name = {item["name"]: item["isCurrentUser"] for item in items}
    assert flags_by_name == {"Dana Reyes": False, "Sam Okafor": True}


def test_deactivation_arrives_as_a_change(api_client, account):
    cursor = download_cursor(api_client, "accounts")

    factories.update_record(account, active=False)

    assert list_values(download_items(api_client, "accounts", cursor), "active") == [False]


def test_bulk_update_arrives_as_changes(api_client):
    insert_groups(3)
    cursor = download_cursor(api_client, "groups")

    db.session.execute(update(Group).where(Group.name != "Group 0").values(active=False))
    commit_changes()

    assert len(download_items(api_client, "groups", cursor)) == 2


def test_first_page_has_1000_items_and_the_total_count(api_client):
    insert_groups(1001)

    page = download_page(api_client, "groups")

    assert (len(page["items"]), page["totalCount"], page["hasMore"]) == (1000, 1001, True)


def test_commit_larger_than_a_page_is_downloaded_exactly_once(api_client):
    insert_groups(2500)

    ids = list_values(download_items(api_client, "groups"), "id")

    assert len(ids) == len(set(ids)) == 2500


def test_page_is_compressed(api_client):
    insert_groups(100)

    response = api_client.get("/sync/groups", headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.data))["items"]) == 100


def test_every_page_of_a_full_download_omits_old_closed_work_orders(api_client, monkeypatch):
    monkeypatch.setattr(downloads, "PAGE_SIZE", 1)
    for age_in_days in (40, 1, 31, 29, 50):
        create_closed_work_order(age_in_days)

    titles = list_values(download_items(api_client, "workorders"), "title")

    assert titles == ["Closed 1 days ago", "Closed 29 days ago"]


def test_later_download_has_a_change_to_an_old_closed_work_order(api_client):
    work_order = create_closed_work_order(90)
    cursor = download_cursor(api_client, "workorders")

    upload_json(api_client, "/comments", build_comment_payload(work_order.id))

    assert len(download_items(api_client, "workorders", cursor)) == 1


def test_invalidated_cursor_is_refused(api_client, tenant):
    cursor = download_cursor(api_client, "groups")

    invalidate_cursors(tenant)

    assert get_error(api_client.get(f"/sync/groups?since={cursor}")) == (410, "cursor_expired")


def test_cursor_ahead_of_a_restored_database_is_refused(api_client):
    cursor = download_cursor(api_client, "groups")

    db.session.execute(update(Counter).values(value=Counter.value - 1))
    db.session.commit()

    assert get_error(api_client.get(f"/sync/groups?since={cursor}")) == (410, "cursor_expired")


def test_transaction_that_starts_first_and_commits_last_is_not_missed(app, api_client, tenant):
    tenant_id = tenant.id
    db.session.add(Group(name="Slow"))
    db.session.flush()
    with app.app_context(), tenant_scope(tenant_id):
        factories.create_group("Fast")
    cursor = download_cursor(api_client, "groups")

    commit_changes()

    assert list_values(download_items(api_client, "groups", cursor), "name") == ["Slow"]


def test_paging_reader_misses_no_change_under_16_writers(app, api_client, tenant, monkeypatch):
    monkeypatch.setattr(downloads, "PAGE_SIZE", 7)
    tenant_id = tenant.id

    def write_groups():
        with app.app_context(), tenant_scope(tenant_id):
            for _ in range(15):
                factories.update_record(factories.create_group("Created"), name="Renamed")

    names_by_id, cursor = {}, None
    with ThreadPoolExecutor(16) as executor:
        writers = [executor.submit(write_groups) for _ in range(16)]
        is_writing = True
        while is_writing:
            is_writing = not all(writer.done() for writer in writers)
            items, cursor = download_all(api_client, "groups", cursor)
            names_by_id |= {item["id"]: item["name"] for item in items}

    assert [writer.exception() for writer in writers] == [None] * 16
    assert list(names_by_id.values()) == ["Renamed"] * 16 * 15
