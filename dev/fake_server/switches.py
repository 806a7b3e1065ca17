"""The faults that the fake server can inject."""

from dataclasses import dataclass
from uuid import UUID

from marshmallow import RAISE, fields, validate

from walkdown.errors import ValidationFailedError
from walkdown.schemas.base import CamelCaseSchema

REJECTION_MESSAGE = "This account is not accepting work orders."


@dataclass
class Switches:
    reject_work_order: bool = False
    unauthorized: bool = False
    delay_seconds: float = 0
    rejected_work_order_id: UUID | None = None

    def check_work_order(self, work_order_id: UUID) -> None:
        """While `reject_work_order` is on, refuse the first order to arrive, and its retries."""
        if not self.reject_work_order:
            return
        self.rejected_work_order_id = self.rejected_work_order_id or work_order_id
        if work_order_id == self.rejected_work_order_id:
            raise ValidationFailedError(REJECTION_MESSAGE)


class SwitchesSchema(CamelCaseSchema):
    class Meta:
        unknown = RAISE

    reject_work_order = fields.Boolean()
    unauthorized = fields.Boolean()
    delay_seconds = fields.Float(validate=validate.Range(0, 600))
