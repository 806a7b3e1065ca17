import json
from datetime import UTC, datetime

import pytest

from tests.console.pages import get_text, parse_page
from tests.factories import create_template, create_tenant, create_user, list_records, update_record
from walkdown.console.setup.draft_schema import MAX_DRAFT_ITEM_COUNT
from walkdown.domain.templates import list_questions
from walkdown.models import Template, TemplateDraft, TemplateVersion
from walkdown.services.setup.template_drafts import save_draft


def build_content(name="Roof check", **question_values):
    question = {"text": "Are the gutters clear?", "type": "yesNo", **question_values}
    return {"name": name, "sections": [{"title": "Roof", "questions": [question]}]}


def read_editor_data(response):
    return json.loads(parse_page(response).select_one("#template-editor-data").string)


def open_editor(client, template_id="new"):
    return read_editor_data(client.get(f"/console/templates/{template_id}"))


def submit_content(client, editor, action, content):
    body = {"revisionId": editor["revisionId"], "content": content}
    return client.post(editor["urls"][action], json=body)


def test_published_template_reaches_phones(admin_client, api_client):
    submit_content(admin_client, open_editor(admin_client), "publish", build_content())

    [item] = api_client.get("/sync/templates").json["items"]
    assert (item["name"], item["version"]) == ("Roof check", 1)


def test_draft_does_not_reach_phones(admin_client, api_client):
    submit_content(admin_client, open_editor(admin_client), "save", build_content())

    assert api_client.get("/sync/templates").json["items"] == []


def test_draft_keeps_invalid_input_as_typed(admin_client):
    editor = open_editor(admin_client)
    content = build_content(name="</script>", text="", type="number", minValue="about 2")

    submit_content(admin_client, editor, "save", content)

    assert read_editor_data(admin_client.get(editor["urls"]["edit"]))["content"] == content


def test_publishing_reports_each_error_at_its_question(admin_client):
    content = build_content(type="number", minValue="about 2")

    response = submit_content(admin_client, open_editor(admin_client), "publish", content)

    question_errors = response.json["errors"]["sections"]["0"]["questions"]["0"]
    assert question_errors == {"minValue": ["Enter a number."]}


def test_publishing_removes_the_draft(admin_client):
    editor = open_editor(admin_client)
    editor |= submit_content(admin_client, editor, "save", build_content()).json

    submit_content(admin_client, editor, "publish", build_content())

    assert list_records(TemplateDraft) == []


def test_publishing_leaves_the_earlier_version_unchanged(admin_client):
    editor = open_editor(admin_client, create_template(name="Fire check").id)

    submit_content(admin_client, editor, "publish", build_content("Roof check"))

    names_by_version = {version.version: version.name for version in list_records(TemplateVersion)}
    assert names_by_version == {1: "Fire check", 2: "Roof check"}


@pytest.mark.parametrize("first_action", ["save", "publish"])
@pytest.mark.parametrize("second_action", ["save", "publish", "discard"])
def test_editor_opened_before_another_change_is_refused(admin_client, first_action, second_action):
    editor = open_editor(admin_client, create_template().id)
    submit_content(admin_client, editor, first_action, build_content("First"))

    response = submit_content(admin_client, editor, second_action, build_content("Second"))

    assert response.status_code == 409
    assert read_editor_data(admin_client.get(editor["urls"]["edit"]))["content"]["name"] == "First"


def test_discarding_returns_to_the_published_version(admin_client):
    template = create_template(name="Fire check")
    editor = open_editor(admin_client, template.id)
    editor |= submit_content(admin_client, editor, "save", build_content()).json

    submit_content(admin_client, editor, "discard", build_content())

    assert open_editor(admin_client, template.id)["content"]["name"] == "Fire check"


def test_duplicate_is_a_draft_named_as_a_copy(admin_client):
    template = create_template(name="Fire check")

    admin_client.post(f"/console/templates/{template.id}/duplicate")

    assert list_records(Template) == [template]
    assert list_records(TemplateDraft)[0].content["name"] == "Fire check (copy)"


def test_duplicate_shares_no_question_id(admin_client):
    admin_client.post(f"/console/templates/{create_template().id}/duplicate")

    [question] = list_questions(list_records(TemplateDraft)[0].content["sections"])
    assert "id" not in question


@pytest.mark.parametrize(
    "content", [None, {"name": 1}, build_content(type="signature"), build_content(weight=[1])]
)
def test_malformed_content_is_refused(admin_client, content):
    response = submit_content(admin_client, open_editor(admin_client), "save", content)

    assert response.status_code == 400


def test_deeply_nested_json_is_refused(admin_client):
    url = open_editor(admin_client)["urls"]["save"]

    response = admin_client.post(url, data="[" * 100_000, content_type="application/json")

    assert response.status_code == 400


def test_oversized_draft_is_refused_before_its_questions_are_validated(admin_client):
    content = {"name": "", "sections": [{"title": "", "questions": [{}] * MAX_DRAFT_ITEM_COUNT}]}

    response = submit_content(admin_client, open_editor(admin_client), "save", content)

    assert response.status_code == 413


def test_unstorable_character_is_removed_from_a_draft(admin_client):
    submit_content(admin_client, open_editor(admin_client), "save", build_content("Roof\x00"))

    assert list_records(TemplateDraft)[0].content["name"] == "Roof"


def test_list_shows_an_unpublished_draft(admin_client):
    submit_content(admin_client, open_editor(admin_client), "save", build_content())

    row_text = get_text(admin_client.get("/console/templates"), "tbody tr")

    assert row_text.startswith("Roof check 1 question Draft")


def test_list_ignores_a_draft_of_another_tenant_with_the_same_id(admin_client):
    template_id = create_template().id
    create_tenant("second.localhost")
    save_draft(create_user(), template_id, None, build_content())

    assert get_text(admin_client.get("/console/templates"), "tbody .tag") == "Active"


def test_list_keeps_the_publication_date_after_deactivation(admin_client):
    template = create_template()
    update_record(template.latest_version, published_at=datetime(2020, 6, 30, tzinfo=UTC))

    admin_client.post(f"/console/templates/{template.id}/deactivate")

    assert "Published Jun 30, 2020" in get_text(admin_client.get("/console/templates"))
