"""Each payload is built before the other party's change, as on a phone that is offline."""

from uuid import uuid4

from tests.factories import create_api_client, create_group, create_interested_party, list_records
from tests.payloads import (
    build_close_payload,
    build_comment_payload,
    build_mutation_payload,
    build_photo_form,
)
from tests.sync_helpers import upload_json, upload_photo
from walkdown.models import CompletionNotice
from walkdown.services.restores import invalidate_cursors
from walkdown.services.work_orders.actions import (
    close_work_order,
    edit_work_order,
    reopen_work_order,
)


def upload_mutation(client, payload):
    return upload_json(client, "/workorders", payload)


def test_conflict_applies_the_other_changed_fields(api_client, second_api_client, work_order):
    payload = build_mutation_payload(work_order, description="Mine", priority="urgent")
    upload_mutation(second_api_client, build_mutation_payload(work_order, description="Theirs"))

    upload_mutation(api_client, payload)

    assert (work_order.description, work_order.priority) == ("Theirs", "urgent")


def test_assignment_of_the_site_wins(api_client, user, work_order):
    group = create_group()
    payload = build_mutation_payload(work_order, assigneeResourceId=str(user.resource_id))
    edit_work_order(user, work_order.id, 1, {"assignee_group_id": group.id})

    upload_mutation(api_client, payload)

    assert (work_order.assignee_group, work_order.assignee_resource) == (group, None)


def test_console_edit_by_the_same_user_is_a_conflict(api_client, user, work_order):
    payload = build_mutation_payload(work_order, description="From the phone")
    edit_work_order(user, work_order.id, 1, {"description": "From the console"})

    assert upload_mutation(api_client, payload)["hasConflict"] is True


def test_close_and_reassignment_are_both_applied(api_client, second_api_client, work_order):
    group = create_group()
    payload = build_close_payload(work_order)
    upload_mutation(
        second_api_client, build_mutation_payload(work_order, assigneeGroupId=str(group.id))
    )

    upload_mutation(api_client, payload)

    assert (work_order.status, work_order.assignee_group) == ("completed", group)


def test_second_resolution_becomes_a_whole_comment(api_client, second_api_client, user, work_order):
    payload = build_close_payload(work_order, resolution="x" * 2000)
    upload_mutation(second_api_client, build_close_payload(work_order, resolution="First"))

    upload_mutation(api_client, payload)

    [comment] = work_order.comments
    assert (work_order.resolution, comment.body, comment.author) == ("First", "x" * 2000, user)


def test_second_close_creates_no_notice(api_client, second_api_client, work_order):
    create_interested_party()
    payload = build_close_payload(work_order)
    upload_mutation(second_api_client, build_close_payload(work_order))

    upload_mutation(api_client, payload)

    assert len(list_records(CompletionNotice)) == 1


def test_stale_close_does_not_undo_a_reopening(api_client, user, work_order):
    payload = build_close_payload(work_order, resolution="Late")
    close_work_order(user, work_order.id, 1, "First")
    reopen_work_order(user, work_order.id, 2)

    upload_mutation(api_client, payload)

    assert (work_order.status, work_order.comments[0].body) == ("open", "Late")


def test_stale_start_leaves_a_closed_order_closed(api_client, second_api_client, work_order):
    payload = build_mutation_payload(work_order, status="inProgress")
    upload_mutation(second_api_client, build_close_payload(work_order))

    assert upload_mutation(api_client, payload)["workOrder"]["status"] == "completed"


def test_phone_does_not_conflict_with_itself_after_signing_in_again(app, user, work_order):
    installation_id = uuid4()
    first_payload = build_mutation_payload(work_order, description="First")
    second_payload = build_mutation_payload(work_order, description="Second")
    upload_mutation(create_api_client(app, user, installation_id), first_payload)

    result = upload_mutation(create_api_client(app, user, installation_id), second_payload)

    assert (result["hasConflict"], work_order.description) == (False, "Second")


def test_two_phones_of_one_user_conflict(app, api_client, user, work_order):
    payload = build_mutation_payload(work_order, description="Phone")
    upload_mutation(
        create_api_client(app, user), build_mutation_payload(work_order, description="Tablet")
    )

    assert upload_mutation(api_client, payload)["hasConflict"] is True


def test_comments_and_photos_cause_no_conflict(api_client, second_api_client, work_order):
    payload = build_mutation_payload(work_order, description="Mine")
    upload_json(second_api_client, "/comments", build_comment_payload(work_order.id))
    upload_photo(second_api_client, build_photo_form(work_order.id))

    assert upload_mutation(api_client, payload)["hasConflict"] is False


def test_discarded_edit_of_another_phone_causes_no_conflict(
    api_client, second_api_client, work_order
):
    first, discarded, last = [
        build_mutation_payload(work_order, description=text) for text in ("A", "B", "C")
    ]
    upload_mutation(api_client, first)
    upload_mutation(second_api_client, discarded)

    assert upload_mutation(api_client, last)["hasConflict"] is False


def test_edit_of_a_version_lost_in_a_restore_conflicts_with_a_later_change(
    api_client, tenant, user, work_order
):
    payload = build_mutation_payload(work_order, description="Mine") | {"baseVersion": 5}
    invalidate_cursors(tenant)
    edit_work_order(user, work_order.id, work_order.version, {"description": "Theirs"})

    assert upload_mutation(api_client, payload)["hasConflict"] is True


def test_restore_alone_is_no_conflict(api_client, tenant, work_order):
    payload = build_mutation_payload(work_order, description="Mine")
    invalidate_cursors(tenant)

    assert upload_mutation(api_client, payload)["hasConflict"] is False
