"""The columns of a template import, and the rules for its rows."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import count
from pathlib import PurePath
from typing import Any

from walkdown.domain.enums import QuestionType
from walkdown.domain.limits import (
    MAX_CHOICE_LENGTH,
    MAX_QUESTIONS_PER_TEMPLATE,
    MAX_SECTION_TITLE_LENGTH,
    MAX_TEMPLATE_NAME_LENGTH,
)
from walkdown.schemas.template_content import QuestionContentSchema
from walkdown.services.imports.columns import ColumnMapping, ImportField
from walkdown.services.imports.records import (
    CellError,
    ParsedRows,
    Record,
    check_length,
    parse_rows,
)
from walkdown.services.imports.sheets import Sheet

DEFAULT_SECTION_TITLE = "General"
DEFAULT_MAX_SCORE = 5

TEMPLATE_FIELDS = (
    ImportField(
        "text",
        "Question",
        names=[
            "question",
            "questions",
            "question text",
            "checklist item",
            "check",
            "description",
            "item",
            "task",
        ],
        keywords=["summary", "question", "text", "item", "description"],
        is_required=True,
    ),
    ImportField(
        "section",
        "Section",
        names=["section", "category", "area", "heading", "group"],
        keywords=["section", "category"],
    ),
    ImportField(
        "type", "Answer type", names=["answer type", "type", "question type", "response type"]
    ),
    ImportField("required", "Required", names=["required", "is required", "mandatory"]),
    ImportField("weight", "Weight", names=["weight", "weighting"]),
    ImportField(
        "maxScore", "Top score", names=["top score", "max score", "maximum score", "out of"]
    ),
    ImportField("choices", "Choices", names=["choices", "options"]),
    ImportField("failedChoices", "Failed choices", names=["failed choices", "failing choices"]),
    ImportField("unit", "Unit", names=["unit", "units"]),
    ImportField("minValue", "Minimum", names=["minimum", "min", "min value", "minimum value"]),
    ImportField("maxValue", "Maximum", names=["maximum", "max", "max value", "maximum value"]),
)

QUESTION_TYPE_NAMES = {
    QuestionType.YES_NO: ("yesno", "yesnona", "yesorno", "yn", "passfail", "boolean", "checkbox"),
    QuestionType.SCORE: ("score", "rating", "scale"),
    QuestionType.TEXT: ("text", "freetext", "comment"),
    QuestionType.NUMBER: ("number", "numeric", "reading"),
    QuestionType.CHOICE: ("choice", "singlechoice", "multiplechoice", "dropdown", "list", "select"),
    QuestionType.PHOTO: ("photo", "picture", "image"),
}

question_schema = QuestionContentSchema()


@dataclass(frozen=True)
class QuestionRow:
    section_title: str
    question: dict[str, Any]


def parse_question_rows(sheet: Sheet, mapping: ColumnMapping) -> ParsedRows[QuestionRow]:
    """A section applies until the next one, as under a heading row or a merged cell."""
    section_title = DEFAULT_SECTION_TITLE
    question_numbers = count(start=1)

    def parse_record(record: Record) -> QuestionRow | None:
        nonlocal section_title
        new_section_title = record.get_optional_text("section")
        check_length(new_section_title, "Section", MAX_SECTION_TITLE_LENGTH)
        section_title = new_section_title or section_title
        is_heading = not any(text for key, text in record.cells.items() if key != "section")
        if is_heading:
            return None
        if next(question_numbers) > MAX_QUESTIONS_PER_TEMPLATE:
            raise CellError(
                f"A template holds up to {MAX_QUESTIONS_PER_TEMPLATE:,} questions. Split the file."
            )
        return QuestionRow(section_title, _parse_question(record))

    return parse_rows(sheet, mapping, parse_record)


def build_template_content(file_name: str, rows: Iterable[QuestionRow]) -> dict[str, Any]:
    """Name the template after its file: "fire_safety.csv" gives "Fire safety"."""
    words = PurePath(file_name).stem.replace("_", " ")[:MAX_TEMPLATE_NAME_LENGTH]
    return {"name": words[:1].upper() + words[1:], "sections": _group_into_sections(rows)}


def _group_into_sections(rows: Iterable[QuestionRow]) -> list[dict[str, Any]]:
    """Return one section for each title, ignoring case, in order of first appearance."""
    sections: dict[str, dict[str, Any]] = {}
    for row in rows:
        empty_section = {"title": row.section_title, "questions": []}
        section = sections.setdefault(row.section_title.casefold(), empty_section)
        section["questions"].append(row.question)
    return list(sections.values())


def _parse_question(record: Record) -> dict[str, Any]:
    choices, failed_choices = _parse_choices(record)
    question = {
        "text": record.get_required_text("text", "Question"),
        "type": _parse_question_type(record, has_choices=bool(choices)),
        "required": record.get_boolean("required", "Required") or False,
        "weight": record.get_number("weight", "Weight", default=1),
        "maxScore": record.get_number("maxScore", "Top score", default=DEFAULT_MAX_SCORE),
        "choices": choices,
        "failedChoices": failed_choices,
        "unit": record.get_optional_text("unit"),
        "minValue": record.get_number("minValue", "Minimum"),
        "maxValue": record.get_number("maxValue", "Maximum"),
    }
    _validate_question(question)
    return question


def _validate_question(question: dict[str, Any]) -> None:
    errors = question_schema.validate(question)
    for field in TEMPLATE_FIELDS:
        if field.key in errors:
            raise CellError(f"{field.label}: {errors[field.key][0]}")


def _parse_question_type(record: Record, *, has_choices: bool) -> QuestionType:
    text = record.get_optional_text("type")
    if text is None:
        return QuestionType.CHOICE if has_choices else QuestionType.YES_NO
    letters = re.sub(r"[\W_]", "", text.casefold())
    for question_type, names in QUESTION_TYPE_NAMES.items():
        if letters in names:
            return question_type
    raise CellError(f"Answer type is “{text}”. Use Yes/No, Score, Text, Number, Choice or Photo.")


def _parse_choices(record: Record) -> tuple[list[str], list[str]]:
    """Split at "|" or ";", or at commas when the choices have neither."""
    choices_text = record.get_optional_text("choices") or ""
    separator = "[|;]" if re.search("[|;]", choices_text) else ","

    def split_choices(text: str) -> list[str]:
        return [choice.strip() for choice in re.split(separator, text) if choice.strip()]

    choices = split_choices(choices_text)
    spellings = {choice.casefold(): choice for choice in choices}
    # "None" marks an empty cell unless it is one of the choices.
    failed_text = spellings.get(record.get_text("failedChoices").casefold())
    failed_choices = split_choices(failed_text or record.get_optional_text("failedChoices") or "")
    for choice in [*choices, *failed_choices]:
        check_length(choice, "A choice", MAX_CHOICE_LENGTH)
    return choices, [spellings.get(choice.casefold(), choice) for choice in failed_choices]
