"""The base of the set-up forms, which keeps one admin from overwriting another's changes.

A form carries the values that its record had when it was opened. If the record has changed since,
the first submit saves nothing and shows those changes, merged with the admin's input.
"""

from typing import Any
from urllib.parse import parse_qsl, urlencode

from flask import request
from wtforms import BooleanField, Field, HiddenField
from wtforms.fields.choices import SelectFieldBase

from walkdown.console.fields import ConsoleForm
from walkdown.extensions import db
from walkdown.services.setup.lock import lock_site_setup

STALE_FORM_MESSAGE = "Someone else changed this while you had it open"


def lock_submitted_record() -> None:
    """Keep a submitted form's record unchanged between the comparison and the commit."""
    if "base_values" in request.form:
        lock_site_setup()
        # The tenant and the user were read before the lock.
        db.session.expire_all()


class RecordForm(ConsoleForm):
    # A query string of each field's stored value. It is empty for a new record.
    base_values = HiddenField()

    def __init__(self, record: object | None, **data: Any) -> None:
        super().__init__(obj=record, **data)
        self.concurrent_changes: dict[str, str] = {}
        if record is not None and not self.is_submitted():
            self._reset_base_values()

    def validate(self, extra_validators: object = None) -> bool:
        self._merge_concurrent_changes()
        if self.concurrent_changes:
            self._reset_base_values()
            self.form_errors.append(STALE_FORM_MESSAGE)
            return False
        return bool(super().validate(extra_validators))

    def _list_record_fields(self) -> list[Field]:
        return [field for field in self if field is not self.base_values]

    def _reset_base_values(self) -> None:
        self.base_values.data = urlencode(
            {
                field.name: _serialize_value(field.object_data)
                for field in self._list_record_fields()
            }
        )

    def _merge_concurrent_changes(self) -> None:
        """Fill `concurrent_changes` by label, and give unedited fields their newly stored value."""
        base_values = dict(parse_qsl(self.base_values.data or "", keep_blank_values=True))
        for field in self._list_record_fields():
            stored_value = _serialize_value(field.object_data)
            submitted_value = _serialize_value(field.data)
            base_value = base_values.get(field.name, stored_value)
            if stored_value in (base_value, submitted_value):
                continue
            # A field renders `raw_data` in preference to `data`.
            field.raw_data = None
            field.process(None, field.object_data)
            self.concurrent_changes[str(field.label.text)] = _describe_value(field)
            if submitted_value != base_value:
                field.process(request.form, field.object_data)


def _serialize_value(value: object) -> str:
    """Return comparable text. Every empty value is "", and a list's order does not count."""
    if isinstance(value, list):
        return ",".join(sorted(map(str, value)))
    return str(value or "")


def _describe_value(field: Field) -> str:
    if isinstance(field, SelectFieldBase):
        return ", ".join(label for _, label, is_selected, _ in field.iter_choices() if is_selected)
    if isinstance(field, BooleanField):
        return "Yes" if field.data else "No"
    return str(field.data or "")
