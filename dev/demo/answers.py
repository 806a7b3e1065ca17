"""Plausible answers to the demo's questions."""

from random import Random
from uuid import uuid4

from dev.demo.data_files import Definition
from walkdown.domain.answers import AnswerValue
from walkdown.domain.enums import QuestionType


def build_answer(question: Definition, is_failed: bool, random: Random) -> Definition:
    """Return an answer as a phone uploads it. A failed one has the question's finding as a note."""
    choose_value = _choose_failing_value if is_failed else _choose_passing_value
    return {
        "id": uuid4(),
        "questionId": question["id"],
        "value": choose_value(question, random),
        "na": False,
        "note": question.get("finding") if is_failed else None,
        "photoIds": [],
    }


def _choose_passing_value(question: Definition, random: Random) -> AnswerValue:
    match question["type"]:
        case QuestionType.YES_NO:
            return True
        case QuestionType.SCORE:
            return question["maxScore"] - random.choice([0, 0, 0, 1])
        case QuestionType.NUMBER:
            return round(random.uniform(question["minValue"], question["maxValue"]), 1)
        case QuestionType.CHOICE:
            return question["choices"][0]
        case _:
            return None


def _choose_failing_value(question: Definition, random: Random) -> AnswerValue:
    match question["type"]:
        case QuestionType.YES_NO:
            return False
        case QuestionType.SCORE:
            return (question["maxScore"] - 1) // 2
        case QuestionType.NUMBER:
            range_width = question["maxValue"] - question["minValue"]
            return round(question["maxValue"] + range_width * random.uniform(0.2, 0.5), 1)
        case QuestionType.CHOICE:
            return random.choice(question["failedChoices"])
        case _:
            return None
