import pytest

from tests.factories import (
    create_account,
    create_inspection,
    create_template,
    create_user,
    create_work_order,
)
from tests.notices.steps import SMS_GATEWAY_ADDRESS, close_work_order, get_text_part

pytestmark = pytest.mark.usefixtures("sms_party")


def test_sms_is_addressed_to_the_digits_at_the_gateway(smtp_sink):
    create_inspection()

    assert smtp_sink.messages[0]["To"] == SMS_GATEWAY_ADDRESS


def test_sms_is_plain_text_without_a_subject(smtp_sink):
    create_inspection()

    [message] = smtp_sink.messages
    assert (message.get_content_type(), message["Subject"]) == ("text/plain", None)


def test_inspection_sms_states_the_result(smtp_sink):
    create_inspection()

    assert get_text_part(smtp_sink.messages[0]) == (
        "Monthly fire safety check: completed at Northside Middle School by Dana Reyes."
        " 100.0%, 0 failed."
    )


def test_work_order_sms_states_who_closed_it(api_client, smtp_sink):
    work_order = create_work_order(title="Repair the kitchen tap")

    close_work_order(api_client, work_order)

    assert get_text_part(smtp_sink.messages[0]) == (
        f"{work_order.display_number} Repair the kitchen tap:"
        " closed at Northside Middle School by Dana Reyes."
    )


def test_longest_names_fit_in_160_characters_with_the_result(smtp_sink):
    create_inspection(
        create_template(name="T" * 120),
        account=create_account("A" * 120),
        inspector=create_user(display_name="P" * 120),
    )

    text = get_text_part(smtp_sink.messages[0])
    assert len(text) == 160
    assert text.endswith("100.0%, 0 failed.")
