from datetime import UTC, datetime
from io import BytesIO

import pytest
import time_machine
from bs4 import BeautifulSoup
from pypdf import PdfReader

from tests.factories import (
    build_question,
    create_inspection,
    create_photo,
    create_template,
    create_work_order,
    update_record,
)
from tests.notices.steps import (
    close_work_order,
    get_html_part,
    get_notice,
    get_text_part,
    run_periodic_delivery,
)
from walkdown.services.notices.emails import MAX_INLINE_PHOTOS, MAX_LISTED_FAILURES
from walkdown.services.work_orders.actions import reopen_work_order

pytestmark = pytest.mark.usefixtures("email_party")
for_each_part = pytest.mark.parametrize("get_part", [get_text_part, get_html_part])


def close_work_order_with_photos(api_client, photo_count):
    work_order = create_work_order()
    photo_ids = [create_photo(work_order.id).id for _ in range(photo_count)]
    close_work_order(api_client, work_order, photoIds=photo_ids)


def list_image_parts(message):
    return [part for part in message.walk() if part.get_content_type() == "image/jpeg"]


@for_each_part
def test_inspection_email_has_the_account_inspector_and_score(smtp_sink, get_part):
    create_inspection(create_template([build_question(), build_question()]), [True, False])

    content = get_part(smtp_sink.messages[0])
    assert "Northside Middle School" in content
    assert "Dana Reyes" in content
    assert "50.0%" in content


@for_each_part
def test_inspection_email_lists_failed_answers_only(smtp_sink, get_part):
    freezer = build_question(text="Freezer", type="number", unit="°C", maxValue=-18)
    template = create_template([freezer, build_question(text="Is the floor dry?")])

    create_inspection(template, [{"value": -9, "note": "The door was ajar."}, True])

    content = get_part(smtp_sink.messages[0])
    assert "-9 °C" in content
    assert "The door was ajar." in content
    assert "Is the floor dry?" not in content


@for_each_part
def test_inspection_email_counts_the_failures_that_it_omits(smtp_sink, get_part):
    questions = [build_question() for _ in range(MAX_LISTED_FAILURES + 3)]

    create_inspection(create_template(questions), [False] * len(questions))

    assert "3 more failed answers" in get_part(smtp_sink.messages[0])


def test_inspection_email_has_the_report_attached(smtp_sink):
    create_inspection()

    [attachment] = smtp_sink.messages[0].iter_attachments()
    first_page = PdfReader(BytesIO(attachment.get_content())).pages[0]
    assert "Monthly fire safety check" in first_page.extract_text()


@for_each_part
def test_completion_time_is_in_the_site_time_zone(smtp_sink, tenant, get_part):
    update_record(tenant, time_zone="America/Chicago")

    with time_machine.travel(datetime(2027, 1, 10, 2, 30, tzinfo=UTC)):
        create_inspection()

    assert "Jan 9, 2027 at 8:30 PM CST" in get_part(smtp_sink.messages[0])


@for_each_part
def test_email_links_to_the_record_in_the_console(smtp_sink, get_part):
    inspection = create_inspection()

    expected_url = f"https://localhost/console/inspections/{inspection.id}"
    assert expected_url in get_part(smtp_sink.messages[0])


@for_each_part
def test_work_order_email_has_the_resolution(api_client, smtp_sink, get_part):
    close_work_order(api_client, resolution="Replaced the trap.")

    assert "Replaced the trap." in get_part(smtp_sink.messages[0])


def test_work_order_email_shows_its_photo_inline(api_client, smtp_sink):
    close_work_order_with_photos(api_client, photo_count=1)

    [message] = smtp_sink.messages
    [image_part] = list_image_parts(message)
    image = BeautifulSoup(get_html_part(message), "html.parser").img
    assert image["src"] == f"cid:{image_part['Content-ID'].strip('<>')}"


def test_work_order_email_limits_its_photos(api_client, smtp_sink):
    close_work_order_with_photos(api_client, photo_count=MAX_INLINE_PHOTOS + 1)

    assert len(list_image_parts(smtp_sink.messages[0])) == MAX_INLINE_PHOTOS


def test_delayed_email_has_the_resolution_of_a_reopened_order(
    api_client, smtp_sink, user, email_party
):
    work_order = create_work_order()
    smtp_sink.stop()
    close_work_order(api_client, work_order, resolution="Replaced the trap.")
    reopen_work_order(user, work_order.id, work_order.version)
    smtp_sink.start()

    run_periodic_delivery(current_time=get_notice(email_party).next_attempt_at)

    assert "Replaced the trap." in get_text_part(smtp_sink.messages[0])


def test_markup_in_user_text_stays_text(api_client, smtp_sink, tenant):
    update_record(tenant, name="<b>Lakeview</b>")
    work_order = create_work_order(title="<b>Leak</b>")

    close_work_order(api_client, work_order, resolution="<b>Fixed</b>\n<b>Tested</b>")

    assert "<b>" not in get_html_part(smtp_sink.messages[0])


@pytest.mark.parametrize("title", ["Leak\nCc: a@example.com", "=?utf-8?q?=0ACc:_a@example.com?="])
def test_title_cannot_add_a_header(api_client, smtp_sink, title):
    close_work_order(api_client, create_work_order(title=title))

    assert smtp_sink.messages[0]["Cc"] is None


def test_sender_is_named_after_the_site(smtp_sink, tenant):
    update_record(tenant, name="Müller, Söhne <Nord>")

    create_inspection()

    [sender] = smtp_sink.messages[0]["From"].addresses
    assert sender.display_name == "Müller, Söhne <Nord>"
    assert sender.addr_spec == "notices@walkdown.example"


def test_longest_resolution_is_delivered_whole(api_client, smtp_sink):
    resolution = "é" * 2000

    close_work_order(api_client, resolution=resolution)

    assert resolution in get_text_part(smtp_sink.messages[0])
