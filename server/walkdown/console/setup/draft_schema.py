"""The editor's requests. Only the shape is checked, because a draft may be unfinished."""

from contextlib import suppress
from typing import Any

from marshmallow import Schema, fields, pre_load
from werkzeug.exceptions import RequestEntityTooLarge

from walkdown.domain.enums import QuestionType
from walkdown.domain.limits import MAX_QUESTIONS_PER_TEMPLATE
from walkdown.domain.text import UNSTORABLE_CHARACTER_PATTERN

# Sections and questions. A draft may exceed a template's limit, so that a long paste is not lost.
MAX_DRAFT_ITEM_COUNT = 5 * MAX_QUESTIONS_PER_TEMPLATE


class DraftText(fields.String):
    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return UNSTORABLE_CHARACTER_PATTERN.sub("", super()._deserialize(*args, **kwargs))


class DraftNumber(fields.Field[float | str]):
    """A number, or the text that the admin typed in its place."""

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> float | str:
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

    @pre_load
    def refuse_oversized_content(self, content: dict[str, Any], **_: object) -> dict[str, Any]:
        # Field validation reports malformed content.
        with suppress(TypeError, KeyError):
            item_count = sum(1 + len(section["questions"]) for section in content["sections"])
            if item_count > MAX_DRAFT_ITEM_COUNT:
                raise RequestEntityTooLarge
        return content


class DraftRequestSchema(Schema):
    revision_id = fields.UUID(data_key="revisionId", required=True, allow_none=True)
    content = fields.Nested(DraftContentSchema, required=True)
