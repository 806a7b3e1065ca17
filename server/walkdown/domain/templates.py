"""The content of a template version, which is stored and sent as the same JSON."""

from collections.abc import Iterable
from typing import TypedDict


class Question(TypedDict):
    id: str
    text: str
    type: str
    required: bool
    weight: float
    maxScore: int | None
    choices: list[str] | None
    failedChoices: list[str] | None
    unit: str | None
    minValue: float | None
    maxValue: float | None


class Section(TypedDict):
    id: str
    title: str
    order: int
    questions: list[Question]


def list_questions(sections: Iterable[Section]) -> list[Question]:
    return [question for section in sections for question in section["questions"]]
