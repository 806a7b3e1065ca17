import json
from pathlib import Path

import pytest

from tests.factories import build_question
from walkdown.domain.answers import format_answer, is_answered, is_failed_answer, is_valid_value
from walkdown.domain.scoring import calculate_score_percent

# The app's tests read the same file.
CASES = json.loads((Path(__file__).parents[1] / "answer_rule_cases.json").read_bytes())


def parametrize_cases(group_name):
    return pytest.mark.parametrize("case", CASES[group_name], ids=lambda case: case["name"])


@parametrize_cases("scoring")
def test_score_matches_the_shared_case(case):
    questions = [build_question(**question) for question in case["questions"]]
    values = [answer.get("value") if answer else None for answer in case["answers"]]

    score_percent = calculate_score_percent(zip(questions, values, strict=True))

    assert score_percent == case["expectedScorePercent"]


@parametrize_cases("failure")
def test_failure_matches_the_shared_case(case):
    question, answer = build_question(**case["question"]), case["answer"]

    is_failed = is_failed_answer(question, answer.get("value"), answer.get("na", False))

    assert is_failed == case["expectedIsFailed"]


@parametrize_cases("answered")
def test_answered_state_matches_the_shared_case(case):
    question, answer = build_question(**case["question"]), case["answer"]

    result = is_answered(
        question, answer.get("value"), answer.get("na", False), answer.get("photoCount", 0)
    )

    assert result == case["expectedIsAnswered"]


@pytest.mark.parametrize(
    ("question", "value"),
    [
        ({"type": "yesNo"}, 1),
        ({"type": "yesNo"}, "yes"),
        ({"type": "score", "maxScore": 5}, 6),
        ({"type": "score", "maxScore": 5}, -1),
        ({"type": "score", "maxScore": 5}, 2.5),
        ({"type": "score", "maxScore": 5}, True),
        ({"type": "number"}, "4"),
        ({"type": "text"}, 4),
        ({"type": "choice", "choices": ["Dry", "Wet"]}, "Damp"),
        ({"type": "photo"}, "photo.jpg"),
    ],
)
def test_value_that_the_question_does_not_offer_is_invalid(question, value):
    assert not is_valid_value(build_question(**question), value)


@pytest.mark.parametrize(
    ("question", "value", "expected_text"),
    [
        ({"type": "yesNo"}, False, "No"),
        ({"type": "score", "maxScore": 100}, 100, "100 of 100"),
        ({"type": "number", "unit": "°C"}, -18.0, "-18 °C"),
        ({"type": "number"}, 0.00001, "0.00001"),
        ({"type": "text"}, None, ""),
    ],
)
def test_answer_is_formatted_for_its_question_type(question, value, expected_text):
    assert format_answer(build_question(**question), value) == expected_text
