"""The editor's requests. Only the shape is checked, because a draft may be unfinished."""

from typing import Any

from marshmallow import Schema, fields

from walkdown.domain.enums import QuestionType
from walkdown.domain.text import UNSTORABLE_CHARACTER_PATTERN


class DraftText(fields.String):
    def _deserialize(self, *arguments: Any, **options: Any) -> str:
        return UNSTORABLE_CHARACTER_PATTERN.sub("", super()._deserialize(*arguments, **options))


class DraftNumber(fields.Field[float | str]):
    """A number, or the text that the admin typed in its place."""

    def _deserialize(self, value: object, *arguments: Any, **options: Any) -> float | str:
        if isinstance(value, str):
            return DraftText().deserialize(value)
        number = fields.Float().deserialize(value)
        return value if isinstance(value, int) else number


class DraftQuestionSchema(Schema):
    id = DraftText()
    text = DraftText(required=True)
    type = fields.Enum(QuestionType, by_value=True, required=True)
    required = fields.Boolean()
    weight = DraftNumber(allow_none=True)
    choices = fields.List(DraftText())
    unit = DraftText(allow_none=True)
    # Drafts are stored with the camelCase keys of published content.
    max_score = DraftNumber(allow_none=True, data_key="maxScore", attribute="maxScore")
    min_value = DraftNumber(allow_none=True, data_key="minValue", attribute="minValue")
    max_value = DraftNumber(allow_none=True, data_key="maxValue", attribute="maxValue")
    failed_choices = fields.List(DraftText(), data_key="failedChoices", attribute="failedChoices")


class DraftSectionSchema(Schema):
    id = DraftText()
    title = DraftText(required=True)
    questions = fields.List(fields.Nested(DraftQuestionSchema), required=True)


class DraftContentSchema(Schema):
    name = DraftText(required=True)
    sections = fields.List(fields.Nested(DraftSectionSchema), required=True)


class DraftRequestSchema(Schema):
    revision_id = fields.UUID(data_key="revisionId", required=True, allow_none=True)
    content = fields.Nested(DraftContentSchema, required=True)
