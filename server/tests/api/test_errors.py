from uuid import uuid4

import pytest

from tests.payloads import build_comment_payload
from tests.sync_helpers import get_error
from walkdown.api import comments
from walkdown.domain.limits import MAX_JSON_BYTES

JSON_PATHS = ["/auth/login", "/auth/refresh", "/comments", "/workorders", "/inspections"]
UNREADABLE_BODIES = {
    "empty": b"",
    "truncated": b'{"id":',
    "not an object": b"[]",
    "not UTF-8": b'{"body": "\xff"}',
    "lone surrogate": b'{"body": "\\ud800"}',
    "NaN": b'{"body": NaN}',
    "deeply nested": b"[" * 100_000,
}


@pytest.mark.parametrize("path", JSON_PATHS)
def test_json_over_5_mb_is_refused(api_client, path):
    response = api_client.post(path, json={"padding": "x" * MAX_JSON_BYTES})

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("body", UNREADABLE_BODIES.values(), ids=UNREADABLE_BODIES)
def test_unreadable_json_is_a_bad_request(api_client, body):
    response = api_client.post("/comments", data=body, content_type="application/json")

    assert get_error(response) == (400, "bad_request")


def test_validation_error_names_the_field(api_client):
    response = api_client.post("/comments", json=build_comment_payload(uuid4(), body=""))

    assert response.json == {
        "code": "validation_failed",
        "message": "body: Enter 1 to 1,000 characters.",
        "errors": {"body": ["Enter 1 to 1,000 characters."]},
    }


def test_unknown_path_is_a_json_error(client):
    assert get_error(client.get("/sync/invoices")) == (404, "not_found")


def test_unexpected_exception_is_a_json_error_without_details(app, api_client, monkeypatch):
    def raise_error(*args, **kwargs):
        raise RuntimeError("internal detail")

    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(comments, "add_comment", raise_error)

    response = api_client.post("/comments", json=build_comment_payload(uuid4()))

    assert get_error(response) == (500, "server_error")
    assert "internal detail" not in response.text
