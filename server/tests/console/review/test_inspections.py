from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.console.pages import get_card_text, get_text, list_row_titles, list_texts, parse_page
from tests.factories import (
    build_question,
    create_account,
    create_inspection,
    create_photo,
    create_template,
    create_tenant,
    create_user,
    create_work_order,
)
from walkdown.domain.enums import PhotoOwnerType


def create_named_inspection(template_name, **overrides):
    return create_inspection(create_template(name=template_name), **overrides)


def list_titles(client, **query):
    return list_row_titles(client.get("/console/inspections", query_string=query))


def open_report(client, inspection):
    return client.get(f"/console/inspections/{inspection.id}")


@pytest.fixture
def roof_survey(account):
    """The older of two inspections, which differ in everything that can be filtered."""
    create_named_inspection("Fire check")
    return create_named_inspection(
        "Roof survey",
        values=[False],
        account=create_account("Bus Depot"),
        inspector=create_user(display_name="Mei Tanaka"),
        completed_at=datetime.now(UTC) - timedelta(days=10),
    )


def test_empty_list_says_how_inspections_arrive(supervisor_client):
    assert "No inspections yet" in get_text(supervisor_client.get("/console/inspections"))


def test_list_shows_the_newest_first(supervisor_client, roof_survey):
    assert list_titles(supervisor_client) == ["Fire check", "Roof survey"]


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ({"q": "roof"}, "Roof survey"),
        ({"q": "depot tanaka"}, "Roof survey"),
        ({"result": "failed"}, "Roof survey"),
        ({"result": "passed"}, "Fire check"),
        ({"period": "7"}, "Fire check"),
    ],
)
def test_list_is_filtered(supervisor_client, roof_survey, query, expected_title):
    assert list_titles(supervisor_client, **query) == [expected_title]


def test_list_is_filtered_by_account(supervisor_client, roof_survey):
    assert list_titles(supervisor_client, account=roof_survey.account_id) == ["Roof survey"]


def test_list_is_filtered_by_template(supervisor_client, roof_survey):
    assert list_titles(supervisor_client, template=roof_survey.template_id) == ["Roof survey"]


def test_custom_period_includes_its_last_day(supervisor_client, roof_survey):
    day = roof_survey.completed_at.astimezone(UTC).date()
    query = {"period": "custom", "from": day, "to": day}

    assert list_titles(supervisor_client, **query) == ["Roof survey"]


def test_unparseable_filters_are_ignored(supervisor_client, roof_survey):
    query = {"account": "x", "page": "x", "q": "\x00", "period": "custom", "to": "9999-12-31"}

    assert len(list_titles(supervisor_client, **query)) == 2


def test_no_match_offers_to_clear_the_filters(supervisor_client, roof_survey):
    assert "Clear filters" in get_text(supervisor_client.get("/console/inspections?q=boiler"))


@pytest.mark.parametrize(
    ("question", "value", "expected_text"),
    [
        ({"type": "yesNo"}, True, "Yes"),
        ({"type": "yesNo"}, False, "No · Failed"),
        ({"type": "yesNo"}, {"na": True}, "N/A"),
        ({"type": "score", "maxScore": 5}, 4, "4 of 5"),
        ({"type": "number"}, 0, "0"),
        ({"type": "number", "unit": "°C", "maxValue": 5}, 7, "Allowed: up to 5 °C 7 °C · Failed"),
        ({"type": "number", "minValue": 1, "maxValue": 5}, 2.5, "Allowed: 1 to 5 2.5"),
        ({"type": "number", "minValue": 0}, 2, "Allowed: 0 or more 2"),
        ({"type": "choice", "choices": ["Good", "Worn"]}, "Worn", "Worn"),
        ({"type": "text"}, "<b>Wet</b> floor", "<b>Wet</b> floor"),
        ({"type": "yesNo"}, {"value": True, "note": "Dim"}, "Yes Note:Dim"),
    ],
)
def test_report_shows_the_answer(supervisor_client, question, value, expected_text):
    inspection = create_inspection(
        create_template([build_question(text="Q?", **question)]), [value]
    )

    response = open_report(supervisor_client, inspection)

    assert get_text(response, ".answer-body > :not(:has(.button))") == f"Q? {expected_text}"


def test_report_lists_a_skipped_question(supervisor_client):
    inspection = create_inspection(answers=[])

    assert "Not answered" in get_text(open_report(supervisor_client, inspection), ".answer")


def test_report_keeps_the_wording_of_its_template_version(supervisor_client):
    template = create_template([build_question(text="Old wording?")])
    inspection = create_inspection(template)

    create_template([build_question(text="New wording?")], template_id=template.id)

    assert "Old wording?" in get_text(open_report(supervisor_client, inspection), ".answer")


def test_report_serves_the_photos_of_an_answer(supervisor_client):
    photo = create_photo(uuid4(), PhotoOwnerType.ANSWER)
    answer = {"id": str(photo.owner_id), "value": True, "photoIds": [str(photo.id)]}
    page = parse_page(open_report(supervisor_client, create_inspection(values=[answer])))

    response = supervisor_client.get(page.select_one(".answer img")["src"])

    assert (response.mimetype, response.cache_control.private) == ("image/jpeg", True)


def test_report_says_when_a_photo_has_not_arrived(supervisor_client):
    inspection = create_inspection(values=[{"value": True, "photoIds": [str(uuid4())]}])

    assert "Waiting for 1 photo" in get_text(open_report(supervisor_client, inspection))


def test_report_links_a_work_order_to_its_question(supervisor_client):
    inspection = create_inspection(values=[False])
    work_order = create_work_order(
        source_inspection_id=inspection.id, source_question_id=inspection.answers[0].question_id
    )

    response = open_report(supervisor_client, inspection)

    assert list_texts(response, ".answer a") == [work_order.display_number]
    assert work_order.title in get_card_text(response, "Work orders")


def test_pdf_download_is_named_for_the_inspection(supervisor_client, roof_survey):
    day = roof_survey.completed_at.astimezone(UTC).date()

    response = supervisor_client.get(f"/console/inspections/{roof_survey.id}/report.pdf")

    assert response.mimetype == "application/pdf"
    assert response.headers["Content-Disposition"].endswith(f"=roof-survey-bus-depot-{day}.pdf")


def test_report_of_another_site_is_not_found(supervisor_client):
    create_tenant("second.localhost")

    assert open_report(supervisor_client, create_inspection()).status_code == 404


def test_photo_of_another_site_is_not_found(supervisor_client):
    create_tenant("second.localhost")

    assert supervisor_client.get(f"/console/photos/{create_photo(uuid4()).id}").status_code == 404
