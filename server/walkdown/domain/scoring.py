"""The inspection score."""

import math
from collections.abc import Iterable
from fractions import Fraction

from walkdown.domain.answers import AnswerValue
from walkdown.domain.enums import QuestionType
from walkdown.domain.templates import Question

SCORED_TYPES = (QuestionType.YES_NO, QuestionType.SCORE)


def calculate_score_percent(
    answered_questions: Iterable[tuple[Question, AnswerValue]],
) -> float | None:
    """Return the weighted score, rounded half up to one decimal, or None if nothing is scored.

    The value of an N/A or unanswered question is None. Fractions keep the halves exact.
    """
    earned_points = possible_points = Fraction(0)
    for question, value in answered_questions:
        if value is None or question["type"] not in SCORED_TYPES:
            continue
        weight = Fraction(str(question["weight"]))
        earned_points += int(value) * weight
        possible_points += (question["maxScore"] or 1) * weight
    if possible_points == 0:
        return None
    return math.floor(earned_points / possible_points * 1000 + Fraction(1, 2)) / 10
