"""Requests generated from openapi.json, valid and invalid, with a fixed seed."""

from contextvars import Context
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.factories import build_question, create_template
from tests.payloads import build_inspection_payload, create_id
from tests.sync_helpers import list_values
from walkdown.api.openapi import render_openapi_document

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
seeded_examples = settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture
def check_case(app, api_client):
    """Returns a function that sends a case with a valid token and checks the response."""
    headers = {
        "Authorization": api_client.environ_base["HTTP_AUTHORIZATION"],
        # The WSGI transport does not decompress responses.
        "Accept-Encoding": "identity",
    }
    return lambda case: case.validate_response(
        Context().run(case.call, app=app, headers=headers), checks=CHECKS
    )


@pytest.fixture
def inspection_payload(account):
    questions = [build_question(type=name) for name in ("yesNo", "number", "text")]
    return build_inspection_payload(create_template(questions), account)


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi_document() + "\n"


@schema.parametrize()
@seeded_examples
def test_generated_request_gets_a_documented_response(check_case, case):
    check_case(case)


# Generated references never exist, so the next tests replace them to reach the database.
@given(case=schema["/workorders"]["POST"].as_strategy())
@seeded_examples
def test_generated_work_order_gets_a_documented_response(check_case, work_order, case):
    references = ["assigneeResourceId", "assigneeGroupId", "sourceTemplateId"]
    case.body |= {
        **dict.fromkeys(references),
        "id": str(work_order.id),
        "mutationId": create_id(),
        "accountId": str(work_order.account_id),
    }

    check_case(case)


@given(case=schema["/inspections"]["POST"].as_strategy())
@seeded_examples
def test_generated_answers_get_a_documented_response(check_case, inspection_payload, case):
    yes_no_id, number_id, text_id = list_values(inspection_payload["answers"], "questionId")
    question_ids_by_type = {bool: yes_no_id, str: text_id}
    answers = [
        answer
        | {
            "id": create_id(),
            "questionId": question_ids_by_type.get(type(answer.get("value")), number_id),
        }
        for answer in case.body["answers"][:1]
    ]
    case.body = inspection_payload | {"id": create_id(), "answers": answers}

    check_case(case)
