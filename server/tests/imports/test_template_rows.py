import pytest

from tests.imports.spreadsheets import get_messages_by_row, parse_questions
from walkdown.services.imports.template_rows import build_template_content


def parse_question(header, line):
    return parse_questions(header, line).rows[2].question


def build_outline(*lines):
    content = build_template_content("checks.csv", parse_questions(*lines).rows.values())
    return {
        section["title"]: [question["text"] for question in section["questions"]]
        for section in content["sections"]
    }


@pytest.mark.parametrize(
    ("text", "expected_type"),
    [
        ("", "yesNo"),
        ("YES / NO", "yesNo"),
        ("Pass-fail", "yesNo"),
        ("rating", "score"),
        ("Photo.", "photo"),
    ],
)
def test_answer_type_spelling_is_parsed(text, expected_type):
    assert parse_question("Question,Type", f"Doors,{text}")["type"] == expected_type


def test_choices_imply_a_choice_question():
    assert parse_question("Question,Choices", "Doors,Good|Worn")["type"] == "choice"


@pytest.mark.parametrize("text", ["Good|Worn", "Good; Worn", '"Good, Worn"'])
def test_choice_separator_is_parsed(text):
    assert parse_question("Question,Choices", f"Doors,{text}")["choices"] == ["Good", "Worn"]


def test_failed_choice_takes_the_spelling_of_its_choice():
    question = parse_question("Question,Choices,Failed choices", "Soap,Full|None,NONE")

    assert question["failedChoices"] == ["None"]


def test_weight_of_zero_is_kept():
    assert parse_question("Question,Weight", "Doors,0")["weight"] == 0


def test_single_column_keeps_its_punctuation():
    lines = ["Clean; dry", "Doors, frames", "Locks"]

    assert build_outline("Question", *lines) == {"General": lines}


def test_rows_of_one_section_are_grouped():
    outline = build_outline("Section,Question", "Exits,Signs", "Roof,Gutters", "EXITS,Doors")

    assert outline == {"Exits": ["Signs", "Doors"], "Roof": ["Gutters"]}


def test_section_applies_until_the_next_one():
    outline = build_outline("Section,Question", "Exits,", ",Signs", "Roof,Gutters", ",Tiles")

    assert outline == {"Exits": ["Signs"], "Roof": ["Gutters", "Tiles"]}


def test_template_is_named_after_the_file():
    assert build_template_content("fire_safety.xlsx", [])["name"] == "Fire safety"


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        (",Number,,,", "Question is empty."),
        ("Doors,Signature,,,", "Answer type is “Signature”."),
        ("Doors,Choice,Good,,", "Choices: Enter at least 2 choices."),
        (f"Doors,Choice,Good|{'x' * 121},,", "A choice has 121 characters."),
        ("Fridge,Number,,5,1", "Maximum: The maximum cannot be below the minimum."),
        ("Fridge,Number,,cold,", "Minimum is “cold”."),
        ('Fridge,Number,,"1,500",', "could be a decimal or thousands"),
    ],
)
def test_invalid_row_names_its_cause(line, expected_message):
    parsed = parse_questions("Question,Type,Choices,Min,Max", line)

    assert expected_message in get_messages_by_row(parsed)[2]


def test_question_past_the_limit_is_refused():
    parsed = parse_questions("Question", *["Doors"] * 1001)

    assert list(get_messages_by_row(parsed)) == [1002]
