from typing import Any

from marshmallow import ValidationError, fields, post_load, validates_schema

from walkdown.domain import limits
from walkdown.domain.answers import AnswerValue
from walkdown.schemas.base import (
    BoundedList,
    CamelCaseSchema,
    TrimmedString,
    UploadResultSchema,
    VersionNumber,
)


class AnswerValueField(fields.Field[AnswerValue]):
    """Any JSON scalar. Its type is checked later, against the question."""

    text_field = TrimmedString(max_length=limits.MAX_TEXT_ANSWER_LENGTH)

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> AnswerValue:
        if isinstance(value, bool | int | float):
            return value
        return self.text_field.deserialize(value) or None


class AnswerUploadSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    question_id = fields.UUID(required=True)
    value = AnswerValueField(load_default=None, metadata={"type": ["boolean", "number", "string"]})
    na = fields.Boolean(load_default=False, truthy={True}, falsy={False})
    note = TrimmedString(max_length=limits.MAX_NOTE_LENGTH, load_default=None)
    photo_ids = BoundedList(fields.UUID(), limits.MAX_PHOTOS_PER_ANSWER, load_default=list)

    @post_load
    def clear_unused_values(self, answer: dict[str, Any], **_: object) -> dict[str, Any]:
        value = None if answer["na"] else answer["value"]
        return {**answer, "value": value, "note": answer["note"] or None}


class InspectionUploadSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    template_id = fields.UUID(required=True)
    template_version = VersionNumber(required=True)
    account_id = fields.UUID(required=True)
    occurrence_id = fields.UUID(load_default=None)
    started_at = fields.AwareDateTime(required=True)
    completed_at = fields.AwareDateTime(required=True)
    answers = BoundedList(
        fields.Nested(AnswerUploadSchema), limits.MAX_QUESTIONS_PER_TEMPLATE, required=True
    )

    @validates_schema
    def validate_unique_questions(self, inspection: dict[str, Any], **_: object) -> None:
        answers = inspection["answers"]
        if len({answer["question_id"] for answer in answers}) < len(answers):
            raise ValidationError("A question has more than one answer.", "answers")


class InspectionUploadResultSchema(UploadResultSchema):
    score_percent = fields.Float(required=True, allow_none=True)


class FailedAnswerSchema(CamelCaseSchema):
    question_id = fields.UUID(required=True)
    note = fields.String(required=True, allow_none=True)


class PreviousInspectionSchema(CamelCaseSchema):
    inspection_id = fields.UUID(required=True)
    template_id = fields.UUID(required=True)
    account_id = fields.UUID(required=True)
    score_percent = fields.Float(required=True, allow_none=True)
    completed_at = fields.AwareDateTime(required=True)
    inspector_name = fields.String(required=True)
    failed_answers = fields.List(fields.Nested(FailedAnswerSchema), required=True)
