"""Validates a template before it is published. The messages are shown in the editor."""

from typing import Any
from uuid import uuid4

from marshmallow import ValidationError, fields, post_load, pre_load, validate, validates_schema

from walkdown.domain import limits
from walkdown.domain.enums import QuestionType
from walkdown.domain.templates import Question, Section, list_questions
from walkdown.schemas.base import BoundedList, CamelCaseSchema, TrimmedString

QUESTION_TYPES_BY_SETTING = {
    "maxScore": QuestionType.SCORE,
    "choices": QuestionType.CHOICE,
    "failedChoices": QuestionType.CHOICE,
    "unit": QuestionType.NUMBER,
    "minValue": QuestionType.NUMBER,
    "maxValue": QuestionType.NUMBER,
}
MIN_CHOICE_COUNT = 2
WEIGHT_ERROR = f"Enter a weight from 0 to {limits.MAX_WEIGHT:,}."
MAX_SCORE_ERROR = f"Enter a whole number from 1 to {limits.MAX_SCORE}."
NUMBER_ERRORS: dict[str, Any] = dict.fromkeys(
    ["invalid", "special", "too_large"], "Enter a number."
)


def _create_choice_list_field() -> BoundedList:
    choice_field = TrimmedString(min_length=1, max_length=limits.MAX_CHOICE_LENGTH)
    return BoundedList(choice_field, limits.MAX_CHOICES_PER_QUESTION, load_default=None)


class QuestionContentSchema(CamelCaseSchema):
    id = fields.UUID(load_default=None)
    text = TrimmedString(min_length=1, max_length=limits.MAX_QUESTION_TEXT_LENGTH, required=True)
    type = fields.Enum(QuestionType, by_value=fields.String, required=True)
    required = fields.Boolean(load_default=False)
    weight = fields.Float(
        load_default=1.0,
        validate=validate.Range(0, limits.MAX_WEIGHT, error=WEIGHT_ERROR),
        error_messages=dict.fromkeys([*NUMBER_ERRORS, "null"], WEIGHT_ERROR),
    )
    max_score = fields.Integer(
        strict=True,
        load_default=None,
        validate=validate.Range(1, limits.MAX_SCORE, error=MAX_SCORE_ERROR),
        error_messages={"invalid": MAX_SCORE_ERROR},
    )
    choices = _create_choice_list_field()
    failed_choices = _create_choice_list_field()
    unit = TrimmedString(max_length=limits.MAX_UNIT_LENGTH, load_default=None)
    min_value = fields.Float(load_default=None, error_messages=NUMBER_ERRORS)
    max_value = fields.Float(load_default=None, error_messages=NUMBER_ERRORS)

    @pre_load
    def drop_settings_of_other_types(self, question: object, **_: object) -> object:
        if not isinstance(question, dict):
            return question
        question_type = question.get("type")
        return {
            key: value
            for key, value in question.items()
            if QUESTION_TYPES_BY_SETTING.get(key, question_type) == question_type
        }

    @validates_schema
    def validate_max_score(self, question: dict[str, Any], **_: object) -> None:
        if question["type"] == QuestionType.SCORE and question["max_score"] is None:
            raise ValidationError(MAX_SCORE_ERROR, "maxScore")

    @validates_schema
    def validate_choices(self, question: dict[str, Any], **_: object) -> None:
        choices = question["choices"] or []
        if question["type"] == QuestionType.CHOICE and len(choices) < MIN_CHOICE_COUNT:
            raise ValidationError(f"Enter at least {MIN_CHOICE_COUNT} choices.", "choices")
        if len(set(choices)) < len(choices):
            raise ValidationError("Each choice must be different.", "choices")
        if not set(question["failed_choices"] or []) <= set(choices):
            raise ValidationError("A failing choice must be one of the choices.", "failedChoices")

    @validates_schema
    def validate_range(self, question: dict[str, Any], **_: object) -> None:
        minimum, maximum = question["min_value"], question["max_value"]
        if minimum is not None and maximum is not None and minimum > maximum:
            raise ValidationError("The maximum cannot be below the minimum.", "maxValue")

    @post_load
    def build_question(self, question: dict[str, Any], **_: object) -> Question:
        return Question(
            id=str(question["id"] or uuid4()),
            text=question["text"],
            type=question["type"].value,
            required=question["required"],
            weight=question["weight"],
            maxScore=question["max_score"],
            choices=question["choices"],
            failedChoices=question["failed_choices"] or None,
            unit=question["unit"] or None,
            minValue=question["min_value"],
            maxValue=question["max_value"],
        )


class SectionContentSchema(CamelCaseSchema):
    id = fields.UUID(load_default=None)
    title = TrimmedString(min_length=1, max_length=limits.MAX_SECTION_TITLE_LENGTH, required=True)
    questions = fields.List(
        fields.Nested(QuestionContentSchema),
        required=True,
        validate=validate.Length(min=1, error="Add a question to this section, or remove it."),
    )


class TemplateContentSchema(CamelCaseSchema):
    name = TrimmedString(min_length=1, max_length=limits.MAX_TEMPLATE_NAME_LENGTH, required=True)
    sections = fields.List(
        fields.Nested(SectionContentSchema),
        required=True,
        validate=validate.Length(min=1, error="Add at least one section."),
    )

    @validates_schema
    def validate_questions(self, template: dict[str, Any], **_: object) -> None:
        questions = list_questions(template["sections"])
        if len(questions) > limits.MAX_QUESTIONS_PER_TEMPLATE:
            raise ValidationError(
                f"A template can have at most {limits.MAX_QUESTIONS_PER_TEMPLATE:,} questions.",
                "sections",
            )
        ids = [str(item["id"]) for item in [*template["sections"], *questions] if item["id"]]
        if len(set(ids)) < len(ids):
            raise ValidationError("Two sections or questions have the same id.", "sections")

    @post_load
    def build_content(self, template: dict[str, Any], **_: object) -> dict[str, Any]:
        sections = [
            Section(
                id=str(section["id"] or uuid4()),
                title=section["title"],
                order=index,
                questions=section["questions"],
            )
            for index, section in enumerate(template["sections"])
        ]
        return {"name": template["name"], "sections": sections}
