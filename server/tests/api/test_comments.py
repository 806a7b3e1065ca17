import pytest

from tests.payloads import build_comment_payload, create_id
from tests.sync_helpers import download_items, get_invalid_fields, upload_json


def upload_comment(client, work_order, **overrides):
    upload_json(client, "/comments", build_comment_payload(work_order.id, **overrides))


def test_author_comes_from_the_token(api_client, user, work_order):
    upload_comment(api_client, work_order, authorId=create_id())

    [comment] = download_items(api_client, "workorders")[0]["comments"]
    assert (comment["authorId"], comment["authorName"]) == (str(user.id), "Dana Reyes")


def test_comment_leaves_the_version_unchanged(api_client, work_order):
    upload_comment(api_client, work_order)

    assert work_order.version == 1


def test_length_counts_code_points_after_trimming(api_client, work_order):
    upload_comment(api_client, work_order, body=f"\ufeff {'🔧' * 1000}\n")

    assert work_order.comments[0].body == "🔧" * 1000


def test_character_that_only_python_would_trim_is_kept(api_client, work_order):
    upload_comment(api_client, work_order, body="\x1f")

    assert work_order.comments[0].body == "\x1f"


@pytest.mark.parametrize(
    "body", ["  ", "x" * 1001, "a\x00b", None], ids=["blank", "long", "NUL", "null"]
)
def test_invalid_body_is_refused(api_client, work_order, body):
    response = api_client.post("/comments", json=build_comment_payload(work_order.id, body=body))

    assert get_invalid_fields(response) == ["body"]


def test_time_without_an_offset_is_refused(api_client, work_order):
    payload = build_comment_payload(work_order.id, createdAt="2027-01-09T10:00:00")

    assert get_invalid_fields(api_client.post("/comments", json=payload)) == ["createdAt"]
