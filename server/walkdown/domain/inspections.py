"""Checks an uploaded inspection against its template version, and scores it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, NoReturn

from walkdown.domain.answers import is_answered, is_failed_answer, is_valid_value
from walkdown.domain.enums import QuestionType
from walkdown.domain.scoring import calculate_score_percent
from walkdown.domain.templates import Question, Section, list_questions
from walkdown.errors import ValidationFailedError

EMPTY_ANSWER: Mapping[str, Any] = {"value": None, "na": False, "photo_ids": []}


@dataclass(frozen=True)
class InspectionResult:
    # The uploaded answers in question order, with `position`, `question_text` and `is_failed`.
    answers: list[dict[str, Any]]
    score_percent: float | None


def evaluate_inspection(
    sections: Sequence[Section], answers: Sequence[Mapping[str, Any]]
) -> InspectionResult:
    questions = list_questions(sections)
    answers_by_question_id = {str(answer["question_id"]): answer for answer in answers}
    if answers_by_question_id.keys() - {question["id"] for question in questions}:
        _refuse_answers("An answer belongs to a question that is not in this template version.")

    evaluated_answers = []
    for position, question in enumerate(questions):
        answer = answers_by_question_id.get(question["id"])
        _validate_answer(question, answer or EMPTY_ANSWER, position + 1)
        if answer is not None:
            evaluated_answers.append(
                {
                    **answer,
                    "position": position,
                    "question_text": question["text"],
                    "is_failed": is_failed_answer(question, answer["value"], answer["na"]),
                }
            )

    score_percent = calculate_score_percent(
        (questions[answer["position"]], answer["value"]) for answer in evaluated_answers
    )
    return InspectionResult(evaluated_answers, score_percent)


def _validate_answer(question: Question, answer: Mapping[str, Any], question_number: int) -> None:
    if not is_valid_value(question, answer["value"]):
        _refuse_answers(f"The answer to question {question_number} is not one that it allows.")
    # A user may remove an unreadable photo from a completed inspection so that it can upload.
    is_required = question["required"] and question["type"] != QuestionType.PHOTO
    photo_count = len(answer["photo_ids"])
    if is_required and not is_answered(question, answer["value"], answer["na"], photo_count):
        _refuse_answers(f"Question {question_number} is required and has no answer.")


def _refuse_answers(message: str) -> NoReturn:
    raise ValidationFailedError.for_field("answers", message)
