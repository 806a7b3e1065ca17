"""The server is killed with uploads in flight. The phone then resends the unacknowledged ones."""

from concurrent.futures import ThreadPoolExecutor

import requests

from tests.factories import create_interested_party, create_template, list_records
from tests.payloads import (
    build_comment_payload,
    build_inspection_payload,
    build_photo_form,
    build_work_order_payload,
)
from walkdown.models import Comment, CompletionNotice, Inspection, Photo, WorkOrder
from walkdown.services.photo_files import get_photo_path

RECORD_COUNT = 20
CONCURRENT_REQUEST_COUNT = 5


def build_uploads(template, account):
    uploads = []
    for _ in range(RECORD_COUNT):
        work_order = build_work_order_payload(account)
        uploads += [
            ("/photos", build_photo_form(work_order["id"])),
            ("/comments", build_comment_payload(work_order["id"])),
            ("/workorders", work_order),
            ("/inspections", build_inspection_payload(template, account)),
        ]
    return uploads


def upload_and_kill_server(phone, web_server, uploads):
    """Kill the server after a quarter of `uploads`, and return the unacknowledged ones."""
    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        futures = [executor.submit(phone.upload, *upload) for upload in uploads]
        futures[len(uploads) // 4].result()
        web_server.kill()
    return [
        upload
        for upload, future in zip(uploads, futures, strict=True)
        if isinstance(future.exception(), requests.RequestException)
    ]


def test_every_upload_is_stored_once_after_a_crash(phone, web_server, account):
    create_interested_party()
    uploads = build_uploads(create_template(), account)
    unacknowledged_uploads = upload_and_kill_server(phone, web_server, uploads)

    web_server.start()
    for upload in unacknowledged_uploads:
        phone.upload(*upload).raise_for_status()

    assert unacknowledged_uploads
    for model in (Photo, Comment, WorkOrder, Inspection, CompletionNotice):
        assert len(list_records(model)) == RECORD_COUNT, model
    assert all(get_photo_path(photo).stat().st_size for photo in list_records(Photo))
