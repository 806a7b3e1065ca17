import pytest

from tests.factories import build_question, create_inspection, create_template, list_records
from tests.payloads import build_inspection_payload, create_id
from tests.sync_helpers import get_invalid_fields, upload_json
from walkdown.models import Inspection
from walkdown.services.setup.templates import set_template_active


@pytest.fixture
def payload(account):
    return build_inspection_payload(create_template([build_question(required=True)]), account)


def store_upload(client, payload):
    upload_json(client, "/inspections", payload)
    [inspection] = list_records(Inspection)
    return inspection


def get_refused_fields(client, payload):
    return get_invalid_fields(client.post("/inspections", json=payload))


def test_every_answer_type_keeps_its_value(api_client, account):
    template = create_template(
        [
            build_question(type="yesNo"),
            build_question(type="score", maxScore=5),
            build_question(type="number"),
            build_question(type="text"),
            build_question(type="choice", choices=["Dry", "Wet"]),
            build_question(type="photo"),
        ]
    )
    values = [False, 0, -2.5, "42", "Wet", None]

    inspection = store_upload(api_client, build_inspection_payload(template, account, values))

    assert repr([answer.value for answer in inspection.answers]) == repr(values)


def test_score_in_the_upload_is_ignored(api_client, payload):
    assert store_upload(api_client, {**payload, "scorePercent": 12}).score_percent == 100


def test_inspector_comes_from_the_token(api_client, user, payload):
    assert store_upload(api_client, {**payload, "inspectorId": create_id()}).inspector == user


def test_value_of_a_not_applicable_answer_is_not_scored(api_client, payload):
    payload["answers"][0] |= {"value": False, "na": True}

    assert store_upload(api_client, payload).score_percent is None


def test_failed_answers_are_marked(api_client, account):
    template = create_template(
        [
            build_question(),
            build_question(type="number", minValue=1, maxValue=5),
            build_question(type="choice", choices=["Dry", "Wet"], failedChoices=["Wet"]),
        ]
    )

    inspection = store_upload(
        api_client, build_inspection_payload(template, account, [True, 7, "Wet"])
    )

    assert [answer.is_failed for answer in inspection.answers] == [False, True, True]
    assert inspection.failed_answer_count == 2


def test_draft_of_a_replaced_and_deactivated_version_scores_as_that_version(api_client, account):
    first_question, second_question = build_question(), build_question()
    template = create_template([first_question, second_question])
    payload = build_inspection_payload(template, account, [True, False])
    create_template([first_question, second_question | {"weight": 9}], template_id=template.id)
    set_template_active(template, False)

    inspection = store_upload(api_client, payload)

    assert (inspection.template_version, inspection.score_percent) == (1, 50)


def test_1000_answers_are_accepted(api_client, account):
    template = create_template([build_question() for _ in range(1000)])

    inspection = store_upload(api_client, build_inspection_payload(template, account))

    assert len(inspection.answers) == 1000


def test_optional_questions_need_no_answer(api_client, account):
    payload = build_inspection_payload(create_template(), account, values=[])

    assert store_upload(api_client, payload).answers == []


def test_required_photo_that_was_removed_does_not_block_the_upload(api_client, account):
    template = create_template([build_question(type="photo", required=True)])

    inspection = store_upload(api_client, build_inspection_payload(template, account, [None]))

    assert inspection.answers[0].photo_ids == []


@pytest.mark.parametrize(
    "answer_overrides",
    [
        {"value": None},
        {"value": "yes"},
        {"value": [True]},
        {"questionId": create_id()},
        {"note": "x" * 2001},
        {"photoIds": [create_id() for _ in range(6)]},
    ],
    ids=["unanswered", "wrong type", "list", "unknown question", "long note", "six photos"],
)
def test_invalid_answer_is_refused_and_nothing_is_stored(api_client, payload, answer_overrides):
    payload["answers"][0] |= answer_overrides

    assert get_refused_fields(api_client, payload) == ["answers"]
    assert list_records(Inspection) == []


def test_two_answers_to_one_question_are_refused(api_client, payload):
    payload["answers"].append(payload["answers"][0] | {"id": create_id()})

    assert get_refused_fields(api_client, payload) == ["answers"]


def test_answer_id_of_another_inspection_is_refused(api_client, payload):
    payload["answers"][0]["id"] = str(create_inspection().answers[0].id)

    assert get_refused_fields(api_client, payload) == ["answers"]


def test_too_many_answers_are_refused_before_they_are_read(api_client, payload):
    response = api_client.post("/inspections", json={**payload, "answers": [{}] * 1001})

    assert response.json["errors"] == {"answers": ["The list can have at most 1,000 items."]}


def test_unpublished_version_is_refused(api_client, payload):
    assert get_refused_fields(api_client, {**payload, "templateVersion": 2}) == ["templateId"]
