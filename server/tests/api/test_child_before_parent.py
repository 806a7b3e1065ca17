"""A comment or photo arrives while the transaction that creates its work order is open."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.payloads import build_comment_payload, build_photo_form
from tests.sync_helpers import upload_json, upload_photo, wait_until
from walkdown.extensions import db
from walkdown.services.changes import commit_changes
from walkdown.services.counters import CHANGE_COUNTER, get_counter_value
from walkdown.services.records import lock_record_id
from walkdown.services.work_orders.revisions import WorkOrderChange, insert_work_order

CHILD_UPLOADS = {
    "comment": lambda client, id: upload_json(client, "/comments", build_comment_payload(id)),
    "photo": lambda client, id: upload_photo(client, build_photo_form(id)),
}
BLOCKED_SESSION_QUERY = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.mark.parametrize("upload_child", CHILD_UPLOADS.values(), ids=CHILD_UPLOADS)
def test_child_gives_the_work_order_a_later_change_number(api_client, user, account, upload_child):
    work_order_id = uuid4()
    creation_change_number = get_counter_value(CHANGE_COUNTER) + 1
    lock_record_id(work_order_id)
    change = WorkOrderChange(user, {"title": "Fix the door", "account_id": account.id})
    work_order = insert_work_order(work_order_id, change)

    with ThreadPoolExecutor() as executor:
        upload = executor.submit(upload_child, api_client, work_order_id)
        wait_until(lambda: upload.done() or db.session.scalar(BLOCKED_SESSION_QUERY))
        commit_changes()
        upload.result()

    assert work_order.change_number > creation_change_number
