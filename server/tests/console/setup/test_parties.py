import pytest

from tests.console.pages import get_text, list_field_errors, read_form
from tests.factories import create_account, create_inspection, create_interested_party, list_records
from walkdown.models import InterestedParty

VALID_FORM = {
    "name": "Pat Lee",
    "channel": "email",
    "email_address": "pat@example.com",
    "notify_on_inspection": "y",
}


def add_party(client, **values):
    return client.post("/console/parties/new", data={**VALID_FORM, **values})


def send_test_message(client, party):
    return client.post(f"/console/parties/{party.id}/test-message", follow_redirects=True)


def test_new_party_is_notified_of_the_next_inspection(admin_client, outbox):
    add_party(admin_client)

    create_inspection()

    assert [message.recipients for message in outbox] == [["pat@example.com"]]


def test_sms_party_stores_the_phone_number(admin_client):
    add_party(admin_client, channel="sms", phone_number="+1 (555) 010-0199")

    assert list_records(InterestedParty)[0].address == "+1 (555) 010-0199"


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"email_address": "pat"}, "Enter an email address"),
        ({"email_address": "pat@example.com, lee@example.com"}, "Enter an email address"),
        ({"channel": "sms", "phone_number": "555"}, "7 to 15 digits"),
        ({"notify_on_inspection": ""}, "Choose at least one."),
    ],
)
def test_invalid_value_names_the_fix(admin_client, values, expected_message):
    [message] = list_field_errors(add_party(admin_client, **values))

    assert expected_message in message


def test_clearing_the_account_subscribes_to_all_accounts(admin_client):
    party = create_interested_party(account=create_account())
    url = f"/console/parties/{party.id}"
    values = read_form(admin_client.get(url))
    del values["account_id"]

    admin_client.post(url, data=values)

    assert party.account_id is None


def test_test_message_goes_to_the_party(admin_client, outbox):
    send_test_message(admin_client, create_interested_party(address="pat@example.com"))

    assert [message.recipients for message in outbox] == [["pat@example.com"]]


def test_failed_test_message_shows_the_reason(admin_client):
    party = create_interested_party(channel="sms", address="5550100199")

    assert "gateway" in get_text(send_test_message(admin_client, party), ".toast")
