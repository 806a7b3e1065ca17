import re

from wtforms import BooleanField, Field, RadioField, ValidationError

from walkdown.console.fields import (
    AccountField,
    TextField,
)
from walkdown.console.setup.fields import INVALID_EMAIL_MESSAGE, NAME_VALIDATORS, is_email_address
from walkdown.console.setup.record_form import RecordForm
from walkdown.domain.enums import NoticeChannel
from walkdown.models import InterestedParty
from walkdown.services.setup.interested_parties import PartyValues

CHANNEL_LABELS: dict[str, str] = {NoticeChannel.EMAIL: "Email", NoticeChannel.SMS: "SMS"}
ADDRESS_FIELD_NAMES = {NoticeChannel.EMAIL: "email_address", NoticeChannel.SMS: "phone_number"}

# 7 to 15 digits, with the punctuation that people write between them.
PHONE_NUMBER_PATTERN = re.compile(r"[+(]{0,2}([0-9][ ()./-]{0,3}){7,15}")


class PartyForm(RecordForm):
    name = TextField("Name", NAME_VALIDATORS)
    channel = RadioField(
        "Send by", choices=CHANNEL_LABELS, coerce=NoticeChannel, default=NoticeChannel.EMAIL
    )
    email_address = TextField("Email address")
    phone_number = TextField("Mobile number")
    account_id = AccountField("Account")
    notify_on_inspection = BooleanField("An inspection is completed", default=True)
    notify_on_work_order = BooleanField("A work order is closed", default=True)

    def __init__(self, party: InterestedParty | None) -> None:
        address_data = {ADDRESS_FIELD_NAMES[party.channel]: party.address} if party else {}
        super().__init__(party, **address_data)

    def validate_email_address(self, field: Field) -> None:
        if self.channel.data == NoticeChannel.EMAIL and not is_email_address(field.data or ""):
            raise ValidationError(INVALID_EMAIL_MESSAGE)

    def validate_phone_number(self, field: Field) -> None:
        if self.channel.data == NoticeChannel.SMS and not PHONE_NUMBER_PATTERN.fullmatch(
            field.data or ""
        ):
            raise ValidationError("Enter a mobile number of 7 to 15 digits.")

    def validate_notify_on_work_order(self, field: Field) -> None:
        if not field.data and not self.notify_on_inspection.data:
            raise ValidationError("Choose at least one.")

    def build_values(self) -> PartyValues:
        data = self.data
        return PartyValues(
            name=data["name"],
            channel=data["channel"],
            address=data[ADDRESS_FIELD_NAMES[data["channel"]]],
            account_id=data["account_id"],
            notify_on_inspection=data["notify_on_inspection"],
            notify_on_work_order=data["notify_on_work_order"],
        )
