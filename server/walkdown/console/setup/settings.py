from flask import Blueprint, flash, redirect, url_for
from flask.typing import ResponseReturnValue
from wtforms import Field, SelectField, ValidationError
from wtforms.fields.choices import SelectChoice
from wtforms.validators import URL, Optional, Regexp

from walkdown.console.access import get_tenant
from walkdown.console.fields import TextField, limit_length, render_form
from walkdown.console.setup.fields import INVALID_EMAIL_MESSAGE, NAME_VALIDATORS, is_email_address
from walkdown.console.setup.record_form import RecordForm
from walkdown.services.setup.site_settings import SiteSettings, save_site_settings
from walkdown.services.tenants import list_time_zone_names

MAX_URL_LENGTH = 2_000
INVALID_URL_MESSAGE = "Enter a link that starts with https://."

blueprint = Blueprint("settings", __name__, url_prefix="/settings")


def list_time_zone_choices() -> list[SelectChoice]:
    """Label each zone with its city first, so that typing a city in the select finds it."""
    choices = []
    for zone_name in list_time_zone_names():
        *regions, city = zone_name.replace("_", " ").split("/")
        label = f"{city} ({', '.join(regions)})" if regions else city
        choices.append(SelectChoice(zone_name, label))
    return sorted(choices, key=lambda choice: choice.label)


class SettingsForm(RecordForm):
    name = TextField("Organisation name", NAME_VALIDATORS)
    time_zone = SelectField("Time zone", choices=list_time_zone_choices)
    support_email = TextField("Support address (optional)")
    survey_url = TextField(
        "Survey link (optional)",
        [
            Optional(),
            limit_length(MAX_URL_LENGTH),
            Regexp(r"https?://\S+$", message=INVALID_URL_MESSAGE),
            URL(message=INVALID_URL_MESSAGE),
        ],
    )
    sms_gateway_domain = TextField("SMS gateway domain (optional)")

    def validate_support_email(self, field: Field) -> None:
        if field.data and not is_email_address(field.data):
            raise ValidationError(INVALID_EMAIL_MESSAGE)

    def validate_sms_gateway_domain(self, field: Field) -> None:
        if field.data and not is_email_address(f"0@{field.data}"):
            raise ValidationError("Enter only the part after the @, such as sms.example.com.")

    def build_values(self) -> SiteSettings:
        data = self.data
        return SiteSettings(
            name=data["name"],
            time_zone=data["time_zone"],
            support_email=data["support_email"] or None,
            survey_url=data["survey_url"] or None,
            sms_gateway_domain=data["sms_gateway_domain"] or None,
        )


@blueprint.route("", methods=["GET", "POST"])
def edit_settings() -> ResponseReturnValue:
    form = SettingsForm(get_tenant())
    if form.validate_on_submit():
        save_site_settings(get_tenant(), form.build_values())
        flash("Saved the settings.")
        return redirect(url_for(".edit_settings"))
    return render_form("setup/settings.html", form)
