"""What counts as a valid, an answered and a failed answer."""

from decimal import Decimal
from typing import TypeAlias, TypeGuard

from walkdown.domain.enums import QuestionType
from walkdown.domain.templates import Question
from walkdown.domain.text import trim_text

AnswerValue: TypeAlias = bool | int | float | str | None


def is_number(value: object) -> TypeGuard[int | float]:
    return isinstance(value, int | float) and not isinstance(value, bool)


def is_valid_value(question: Question, value: AnswerValue) -> bool:
    if value is None:
        return True
    match question["type"]:
        case QuestionType.YES_NO:
            return isinstance(value, bool)
        case QuestionType.SCORE:
            return is_number(value) and value in range((question["maxScore"] or 0) + 1)
        case QuestionType.NUMBER:
            return is_number(value)
        case QuestionType.TEXT:
            return isinstance(value, str)
        case QuestionType.CHOICE:
            return value in (question["choices"] or [])
        case _:
            return False


def is_answered(question: Question, value: AnswerValue, na: bool, photo_count: int) -> bool:
    if na:
        return True
    if question["type"] == QuestionType.PHOTO:
        return photo_count > 0
    if isinstance(value, str):
        return trim_text(value) != ""
    return value is not None


def is_failed_answer(question: Question, value: AnswerValue, na: bool = False) -> bool:
    if na:
        return False
    match question["type"]:
        case QuestionType.YES_NO:
            return value is False
        case QuestionType.SCORE:
            return is_number(value) and value * 2 < (question["maxScore"] or 0)
        case QuestionType.NUMBER:
            return is_number(value) and _is_out_of_range(question, value)
        case QuestionType.CHOICE:
            return value in (question["failedChoices"] or [])
        case _:
            return False


def _is_out_of_range(question: Question, value: float) -> bool:
    minimum, maximum = question["minValue"], question["maxValue"]
    return (minimum is not None and value < minimum) or (maximum is not None and value > maximum)


def format_number(value: float) -> str:
    """Return `value` without an exponent or trailing zeros."""
    return f"{Decimal(str(value)).normalize():f}"


def format_answer(question: Question, value: AnswerValue, na: bool = False) -> str:
    """Return the answer as reports and notices show it, or "" when it has no value."""
    if na:
        return "N/A"
    if value is None:
        return ""
    if isinstance(value, str):
        return value
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if question["type"] == QuestionType.SCORE:
        return f"{format_number(value)} of {question['maxScore']}"
    return f"{format_number(value)} {question['unit'] or ''}".rstrip()
