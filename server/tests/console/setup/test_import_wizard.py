from io import BytesIO
from urllib.parse import urlencode

import pytest

from tests.console.pages import get_text, list_field_errors, list_texts
from tests.factories import list_records
from tests.imports.spreadsheets import build_workbook, serialize_workbook
from walkdown.models import Account, TemplateDraft
from walkdown.services.setup.templates import publish_template

ACCOUNTS_CSV = b"Site ID,Building\n007,Depot\n008,Gym\n"


def upload_file(client, kind, content, file_name="list.csv"):
    return client.post(f"/console/{kind}/import", data={"file": (BytesIO(content), file_name)})


def build_preview_url(upload_response, **choices):
    return f"{upload_response.location}/preview?{urlencode(choices)}"


def get_names_by_code():
    return {account.code: account.name for account in list_records(Account)}


def test_likely_columns_are_preselected(admin_client):
    response = admin_client.get(upload_file(admin_client, "accounts", ACCOUNTS_CSV).location)

    assert list_texts(response, ".column-match [selected]") == ["Building", "Site ID"]


def test_preview_imports_nothing(admin_client):
    response = admin_client.get(
        build_preview_url(upload_file(admin_client, "accounts", ACCOUNTS_CSV))
    )

    assert "2 rows are ready" in get_text(response)
    assert get_names_by_code() == {}


def test_confirmation_imports_every_row(admin_client):
    admin_client.post(build_preview_url(upload_file(admin_client, "accounts", ACCOUNTS_CSV)))

    assert get_names_by_code() == {"007": "Depot", "008": "Gym"}


def test_workbook_is_imported(admin_client):
    content = serialize_workbook(build_workbook(["Name", "Code"], [1200, "007"]))

    admin_client.post(build_preview_url(upload_file(admin_client, "accounts", content, "A.XLSX")))

    assert get_names_by_code() == {"007": "1200"}


def test_file_without_a_header_is_imported_by_the_chosen_columns(admin_client):
    upload_response = upload_file(admin_client, "accounts", b"007,Depot\n008,Gym\n")

    admin_client.post(build_preview_url(upload_response, header=0, code=0, name=1))

    assert get_names_by_code() == {"007": "Depot", "008": "Gym"}


def test_one_invalid_row_prevents_the_whole_import(admin_client):
    admin_client.post(
        build_preview_url(upload_file(admin_client, "accounts", ACCOUNTS_CSV + b",Library"))
    )

    assert get_names_by_code() == {}


def test_preview_lists_errors_by_row(admin_client):
    upload_response = upload_file(admin_client, "accounts", ACCOUNTS_CSV + b",Library")

    response = admin_client.get(build_preview_url(upload_response))

    assert list_texts(response, "td") == ["4", "Code is empty.", "Library"]


def test_required_column_must_be_matched(admin_client):
    upload_response = upload_file(admin_client, "accounts", ACCOUNTS_CSV)

    response = admin_client.get(build_preview_url(upload_response, name=1, code=""))

    assert list_field_errors(response) == ["Choose the column that holds the code."]


def test_unreadable_file_is_reported_beside_the_input(admin_client):
    assert list_field_errors(upload_file(admin_client, "accounts", b"")) == ["The file is empty."]


def test_repeated_confirmation_creates_one_draft(admin_client):
    preview_url = build_preview_url(upload_file(admin_client, "templates", b"Question\nDoors"))

    admin_client.post(preview_url)
    response = admin_client.post(preview_url, follow_redirects=True)

    assert "finished or expired" in get_text(response)
    assert len(list_records(TemplateDraft)) == 1


@pytest.mark.parametrize("kind", ["accounts", "templates"])
def test_example_file_has_no_errors(admin_client, kind):
    example = admin_client.get(f"/console/{kind}/import/example.csv").data

    response = admin_client.get(build_preview_url(upload_file(admin_client, kind, example)))

    assert "rows are ready" in get_text(response)


def test_imported_draft_can_be_published_unchanged(admin_client):
    example = admin_client.get("/console/templates/import/example.csv").data
    admin_client.post(build_preview_url(upload_file(admin_client, "templates", example)))

    template = publish_template(list_records(TemplateDraft)[0].content)

    assert template.latest_version.question_count == 3
