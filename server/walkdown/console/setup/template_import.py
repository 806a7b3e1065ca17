from uuid import UUID

from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from walkdown.console.access import get_user
from walkdown.console.setup import import_wizard
from walkdown.console.setup.question_types import QUESTION_TYPE_LABELS
from walkdown.domain.limits import MAX_QUESTIONS_PER_TEMPLATE
from walkdown.services.imports.import_files import delete_upload
from walkdown.services.imports.template_rows import (
    TEMPLATE_FIELDS,
    build_template_content,
    parse_question_rows,
)
from walkdown.services.setup.template_drafts import create_draft

TEMPLATE_IMPORT = import_wizard.ImportKind(
    name="templates",
    title="Import a template",
    list_endpoint="console.setup.templates.list_templates",
    fields=TEMPLATE_FIELDS,
    max_row_count=MAX_QUESTIONS_PER_TEMPLATE,
    notes=(
        "Each row is one question. Without an answer type, it is a Yes / No question.",
        "The import makes a draft, which you can edit before phones get it.",
        "Columns can have any name and order. You match them in the next step.",
    ),
    sample_rows=(
        ("Section", "Question", "Answer type", "Required", "Choices", "Min", "Max", "Unit"),
        ("Exits", "Are all exit signs lit?", "Yes/No", "Yes", "", "", "", ""),
        ("Exits", "State of the doors", "Choice", "No", "Good | Worn | Broken", "", "", ""),
        ("Kitchen", "Refrigerator temperature", "Number", "Yes", "", "1", "5", "°C"),
    ),
)

blueprint = import_wizard.create_import_blueprint("template_import", TEMPLATE_IMPORT)


@blueprint.route("/<uuid:upload_id>/preview", methods=["GET", "POST"])
def preview_import(upload_id: UUID) -> ResponseReturnValue:
    choices = import_wizard.get_import_choices(TEMPLATE_IMPORT, upload_id)
    if not choices.is_complete:
        return import_wizard.render_columns_step(choices, has_errors=True)
    parsed = parse_question_rows(choices.sheet, choices.mapping)
    content = build_template_content(choices.upload.file_name, parsed.rows.values())

    if request.method == "POST" and parsed.is_importable:
        draft = create_draft(get_user(), content)
        delete_upload(choices.upload)
        flash("Imported as a draft. Check it, then publish.")
        return redirect(
            url_for("console.setup.template_editor.edit_template", template_id=draft.id)
        )

    return render_template(
        "setup/import_template.html",
        kind=TEMPLATE_IMPORT,
        choices=choices,
        parsed=parsed,
        content=content,
        type_labels=QUESTION_TYPE_LABELS,
    )
