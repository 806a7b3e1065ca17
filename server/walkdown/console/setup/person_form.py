from wtforms import BooleanField, Field, RadioField
from wtforms.validators import StopValidation

from walkdown.console.fields import (
    PASSWORD_VALIDATORS,
    TextField,
    limit_length,
    require_value,
)
from walkdown.console.setup.fields import NAME_VALIDATORS, GroupField
from walkdown.console.setup.record_form import RecordForm
from walkdown.domain.enums import Role
from walkdown.domain.limits import MAX_USERNAME_LENGTH
from walkdown.models import Resource, User
from walkdown.services.setup.people import LoginValues, PersonValues

ROLE_LABELS: dict[str, str] = {
    Role.FIELD_WORKER: "Field worker",
    Role.SUPERVISOR: "Supervisor",
    Role.ADMIN: "Admin",
}


def skip_without_login(form: "PersonForm", field: Field) -> None:
    if not form.is_login_submitted:
        raise StopValidation


def skip_unchanged_password(form: "PersonForm", field: Field) -> None:
    if form.existing_user and not field.data:
        raise StopValidation


class PersonForm(RecordForm):
    name = TextField("Name", NAME_VALIDATORS)
    group_id = GroupField("Group")
    has_login = BooleanField("Can sign in")
    username = TextField(
        "User name",
        [
            skip_without_login,
            require_value("Enter a user name."),
            limit_length(MAX_USERNAME_LENGTH),
        ],
    )
    # Shown as text, because the admin passes it on to someone else.
    password = TextField(
        "Password", [skip_without_login, skip_unchanged_password, *PASSWORD_VALIDATORS]
    )
    role = RadioField("Role", choices=ROLE_LABELS, coerce=Role, default=Role.FIELD_WORKER)

    def __init__(self, resource: Resource | None, user: User | None) -> None:
        login_data = {"username": user.username, "role": user.role} if user else {}
        super().__init__(resource, has_login=resource is None, **login_data)
        self.existing_user = user
        if user:
            self.password.label.text = "New password (optional)"

    @property
    def is_login_submitted(self) -> bool:
        return self.existing_user is not None or self.has_login.data

    def build_values(self) -> PersonValues:
        data = self.data
        login = LoginValues(data["username"], data["role"], data["password"] or None)
        return PersonValues(
            data["name"], data["group_id"], login if self.is_login_submitted else None
        )
