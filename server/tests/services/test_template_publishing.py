import pytest

from tests.factories import build_question, build_template_content, list_records
from walkdown.domain.templates import list_questions
from walkdown.errors import ValidationFailedError
from walkdown.models import TemplateVersion
from walkdown.services.setup.templates import publish_template, validate_template_content


def validate_question(question):
    content = validate_template_content(build_template_content([question]))
    return list_questions(content["sections"])[0]


def get_errors(content):
    with pytest.raises(ValidationFailedError) as error_info:
        validate_template_content(content)
    return error_info.value.errors


def test_publishing_adds_a_version_and_leaves_the_old_one(tenant):
    template = publish_template(build_template_content([build_question(text="Old?")]))

    publish_template(build_template_content([build_question(text="New?")]), template.id)

    texts_by_version = {
        version.version: list_questions(version.sections)[0]["text"]
        for version in list_records(TemplateVersion)
    }
    assert texts_by_version == {1: "Old?", 2: "New?"}


def test_question_keeps_its_id():
    question = build_question()

    assert validate_question(question)["id"] == question["id"]


def test_minimal_question_gets_an_id_and_defaults():
    question = validate_question({"text": " Is it dry? ", "type": "yesNo"})

    assert question == build_question(id=question["id"], text="Is it dry?")


def test_settings_of_other_question_types_are_cleared():
    question = validate_question(build_question(maxScore=0, choices=[""], unit="bar"))

    assert (question["maxScore"], question["choices"], question["unit"]) == (None, None, None)


@pytest.mark.parametrize(
    ("field_name", "overrides"),
    [
        ("text", {"text": " "}),
        ("type", {"type": "signature"}),
        ("weight", {"weight": -1}),
        ("weight", {"weight": float("nan")}),
        ("maxScore", {"type": "score"}),
        ("maxScore", {"type": "score", "maxScore": 101}),
        ("maxScore", {"type": "score", "maxScore": 2.5}),
        ("choices", {"type": "choice", "choices": ["Dry"]}),
        ("choices", {"type": "choice", "choices": ["Dry", " Dry"]}),
        ("failedChoices", {"type": "choice", "choices": ["Dry", "Wet"], "failedChoices": ["Icy"]}),
        ("maxValue", {"type": "number", "minValue": 5, "maxValue": 1}),
    ],
)
def test_invalid_question_has_its_error_under_the_field(field_name, overrides):
    errors = get_errors(build_template_content([build_question(), build_question(**overrides)]))

    assert list(errors["sections"][0]["questions"][1]) == [field_name]


def test_section_needs_a_question():
    assert list(get_errors(build_template_content([]))["sections"][0]) == ["questions"]


def test_duplicate_question_id_is_refused():
    errors = get_errors(build_template_content([build_question()] * 2))

    assert errors == {"sections": ["Two sections or questions have the same id."]}


def test_1001_questions_are_refused():
    errors = get_errors(build_template_content([build_question() for _ in range(1001)]))

    assert errors == {"sections": ["A template can have at most 1,000 questions."]}
