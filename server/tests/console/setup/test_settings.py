import pytest

from tests.console.pages import list_field_errors, read_form
from tests.sync_helpers import sign_in


def submit_settings(client, **changes):
    url = "/console/settings"
    return client.post(url, data={**read_form(client.get(url)), **changes})


def test_phone_gets_the_settings_at_sign_in(admin_client, client):
    submit_settings(
        admin_client,
        name="Hill District",
        support_email="help@example.com",
        survey_url="https://example.com/survey",
    )

    assert sign_in(client, username="admin").json["tenant"] == {
        "name": "Hill District",
        "supportEmail": "help@example.com",
        "surveyUrl": "https://example.com/survey",
    }


def test_time_zone_is_saved(admin_client, tenant):
    submit_settings(admin_client, time_zone="Pacific/Auckland")

    assert tenant.time_zone == "Pacific/Auckland"


def test_blank_setting_is_stored_as_null(admin_client, tenant):
    submit_settings(admin_client, sms_gateway_domain="sms.example.com")

    submit_settings(admin_client, sms_gateway_domain=" ")

    assert tenant.sms_gateway_domain is None


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"name": ""}, "Enter a name."),
        ({"time_zone": "Mars/Olympus"}, "Not a valid choice."),
        ({"time_zone": "CET"}, "Not a valid choice."),
        ({"support_email": "help"}, "Enter an email address"),
        ({"survey_url": "example.com/survey"}, "starts with https://"),
        ({"survey_url": "ftp://example.com/survey"}, "starts with https://"),
        ({"sms_gateway_domain": "number@sms.example.com"}, "only the part after the @"),
    ],
)
def test_invalid_setting_names_the_fix(admin_client, changes, expected_message):
    [message] = list_field_errors(submit_settings(admin_client, **changes))

    assert expected_message in message
