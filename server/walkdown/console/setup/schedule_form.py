from wtforms import Field, RadioField, SelectField, SelectMultipleField, ValidationError
from wtforms.widgets import CheckboxInput

from walkdown.console.access import get_tenant
from walkdown.console.fields import (
    AccountListField,
    Assignee,
    AssigneeField,
    ConsoleForm,
    DayField,
    require_value,
)
from walkdown.console.setup.fields import parse_optional_id
from walkdown.console.setup.record_form import RecordForm
from walkdown.console.setup.recurrence_text import SHORT_WEEKDAY_NAMES
from walkdown.domain.enums import Frequency
from walkdown.domain.recurrence import Recurrence
from walkdown.models import Schedule
from walkdown.services.choices import list_all_templates
from walkdown.services.setup.schedules import ScheduleValues


class RecurrenceForm(ConsoleForm):
    frequency = RadioField(
        "Repeats",
        choices={frequency.value: frequency.capitalize() for frequency in Frequency},
        coerce=Frequency,
        default=Frequency.MONTHLY,
    )
    weekdays = SelectMultipleField(
        "On these days",
        choices={str(index): name for index, name in enumerate(SHORT_WEEKDAY_NAMES)},
        coerce=int,
        option_widget=CheckboxInput(),
    )
    start_date = DayField("Starts on", [require_value("Choose a start date.")])

    def validate_weekdays(self, field: Field) -> None:
        if self.frequency.data == Frequency.WEEKLY and not field.data:
            raise ValidationError("Choose at least one day.")

    def build_recurrence(self) -> Recurrence:
        data = self.data
        return Recurrence(data["frequency"], data["start_date"], data["weekdays"] or [])


class ScheduleForm(RecordForm, RecurrenceForm):
    template_id = SelectField(
        "Template", [require_value("Choose a template.")], coerce=parse_optional_id
    )
    account_ids = AccountListField("Accounts", [require_value("Choose at least one account.")])
    assignee = AssigneeField("Assigned to")

    def __init__(self, schedule: Schedule | None) -> None:
        assignee = schedule and Assignee(schedule.assignee_resource_id, schedule.assignee_group_id)
        super().__init__(schedule, assignee=assignee, start_date=get_tenant().today)
        self.template_names = {
            str(template.id): template.name
            for template in list_all_templates()
            if template.active or (schedule and schedule.template_id == template.id)
        }
        self.template_id.choices = {"": "Choose a template", **self.template_names}

    def build_values(self) -> ScheduleValues:
        recurrence = self.build_recurrence()
        return ScheduleValues(
            template_id=self.template_id.data,
            account_ids=self.account_ids.data,
            frequency=recurrence.frequency,
            start_date=recurrence.start_date,
            weekdays=recurrence.weekdays,
            assignee_resource_id=self.assignee.data.resource_id,
            assignee_group_id=self.assignee.data.group_id,
        )
