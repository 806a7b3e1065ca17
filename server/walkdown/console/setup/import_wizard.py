"""The steps that every import shares: choosing a file and matching its columns.

The query string holds the choices: `sheet`, `header`, and a column index for each field key.
"""

import csv
import io
from collections.abc import Sequence
from dataclasses import dataclass
from urllib.parse import urlencode
from uuid import UUID

from flask import Blueprint, abort, flash, redirect, render_template, request, send_file, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.file import FileField, FileRequired

from walkdown.console.fields import ConsoleForm, render_form
from walkdown.services.imports.columns import (
    NO_HEADER_ROW,
    ColumnMapping,
    ImportField,
    list_columns,
    list_header_candidates,
    suggest_mapping,
    suggest_sheet_index,
)
from walkdown.services.imports.import_files import Upload, find_upload, store_upload
from walkdown.services.imports.sheets import MAX_FILE_MEGABYTES, Sheet, UnreadableFileError


@dataclass(frozen=True)
class ImportKind:
    """`name` is also the sidebar section, and `sample_rows` starts with the header."""

    name: str
    title: str
    list_endpoint: str
    fields: Sequence[ImportField]
    max_row_count: int
    notes: Sequence[str]
    sample_rows: Sequence[Sequence[str]]


@dataclass(frozen=True)
class ImportChoices:
    kind: ImportKind
    upload: Upload
    sheet_index: int
    mapping: ColumnMapping

    @property
    def sheet(self) -> Sheet:
        return self.upload.sheets[self.sheet_index]

    @property
    def columns_step_url(self) -> str:
        arguments = {
            "sheet": self.sheet_index,
            "header": self.mapping.header_row_number,
            **self.mapping.column_indexes,
        }
        return f"{url_for('.match_columns', upload_id=self.upload.id)}?{urlencode(arguments)}"

    @property
    def is_complete(self) -> bool:
        required_keys = {field.key for field in self.kind.fields if field.is_required}
        return required_keys <= self.mapping.column_indexes.keys()


class UploadForm(ConsoleForm):
    file = FileField("Spreadsheet", [FileRequired("Choose a file.")])


def create_import_blueprint(name: str, kind: ImportKind) -> Blueprint:
    """Return a blueprint with the shared steps. The caller adds the `preview_import` route."""
    blueprint = Blueprint(name, __name__, url_prefix=f"/{kind.name}/import")

    @blueprint.route("", methods=["GET", "POST"])
    def choose_file() -> ResponseReturnValue:
        return _handle_file_step(kind)

    @blueprint.get("/example.csv")
    def download_example() -> ResponseReturnValue:
        return _send_sample_file(kind)

    @blueprint.get("/<uuid:upload_id>")
    def match_columns(upload_id: UUID) -> ResponseReturnValue:
        return render_columns_step(get_import_choices(kind, upload_id))

    return blueprint


def _handle_file_step(kind: ImportKind) -> ResponseReturnValue:
    form = UploadForm()
    if form.validate_on_submit():
        try:
            upload_id = store_upload(kind.name, form.file.data.filename, form.file.data.read())
        except UnreadableFileError as error:
            form.file.errors.append(str(error))
        else:
            return redirect(url_for(".match_columns", upload_id=upload_id))
    return render_form("setup/import_file.html", form, kind=kind, max_megabytes=MAX_FILE_MEGABYTES)


def _send_sample_file(kind: ImportKind) -> ResponseReturnValue:
    text = io.StringIO()
    csv.writer(text).writerows(kind.sample_rows)
    content = io.BytesIO(text.getvalue().encode("utf-8-sig"))
    return send_file(content, as_attachment=True, download_name=f"{kind.name}-example.csv")


def render_columns_step(choices: ImportChoices, *, has_errors: bool = False) -> ResponseReturnValue:
    html = render_template(
        "setup/import_columns.html",
        kind=choices.kind,
        choices=choices,
        columns=list_columns(choices.sheet, choices.mapping.header_row_number),
        header_candidates=list_header_candidates(choices.sheet),
        has_errors=has_errors,
    )
    return html, 422 if has_errors else 200


def get_import_choices(kind: ImportKind, upload_id: UUID) -> ImportChoices:
    """Read the choices from the query string, with suggestions for those that it lacks."""
    upload = find_upload(kind.name, upload_id)
    if upload is None:
        flash("That import has finished or expired. Choose a file to start another.", "error")
        abort(redirect(url_for(".choose_file")))
    sheet_index = request.args.get("sheet", -1, type=int)
    if sheet_index not in range(len(upload.sheets)):
        sheet_index = suggest_sheet_index(upload.sheets, kind.fields)
    return ImportChoices(
        kind, upload, sheet_index, _get_mapping(upload.sheets[sheet_index], kind.fields)
    )


def _get_mapping(sheet: Sheet, fields: Sequence[ImportField]) -> ColumnMapping:
    header_row_number = request.args.get("header", type=int)
    if header_row_number != NO_HEADER_ROW and header_row_number not in sheet.rows:
        header_row_number = None
    suggestion = suggest_mapping(sheet, fields, header_row_number)
    if not any(field.key in request.args for field in fields):
        return suggestion
    column_indexes = {field.key: request.args.get(field.key, -1, type=int) for field in fields}
    return ColumnMapping(
        suggestion.header_row_number,
        {key: index for key, index in column_indexes.items() if index >= 0},
    )
