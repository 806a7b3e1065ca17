from uuid import UUID

from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from walkdown.console.setup import import_wizard
from walkdown.domain.formatting import format_count
from walkdown.services.imports.account_import import Outcome, import_accounts, plan_account_import
from walkdown.services.imports.account_rows import ACCOUNT_FIELDS, parse_account_rows
from walkdown.services.imports.import_files import delete_upload
from walkdown.services.imports.sheets import MAX_ROW_COUNT

ACCOUNT_IMPORT = import_wizard.ImportKind(
    name="accounts",
    title="Import accounts",
    list_endpoint="console.setup.accounts.list_accounts",
    fields=ACCOUNT_FIELDS,
    max_row_count=MAX_ROW_COUNT,
    notes=(
        "Each row is one account, with a name and a code of its own.",
        "A code that you already have updates that account. Nothing is deleted.",
        "Columns can have any name and order. You match them in the next step.",
    ),
    sample_rows=(
        ("Name", "Code", "Address", "Group"),
        ("North Campus", "NC-01", "12 Hill Road", "Facilities"),
        ("Riverside Depot", "RD-02", "480 Quay Street", "Grounds"),
    ),
)

blueprint = import_wizard.create_import_blueprint("account_import", ACCOUNT_IMPORT)


@blueprint.route("/<uuid:upload_id>/preview", methods=["GET", "POST"])
def preview_import(upload_id: UUID) -> ResponseReturnValue:
    choices = import_wizard.get_import_choices(ACCOUNT_IMPORT, upload_id)
    if not choices.is_complete:
        return import_wizard.render_columns_step(choices, has_errors=True)
    parsed = parse_account_rows(choices.sheet, choices.mapping)
    field_keys = choices.mapping.column_indexes.keys()

    if request.method == "POST" and parsed.is_importable:
        plan = import_accounts(parsed.rows, field_keys)
        delete_upload(choices.upload)
        flash(
            f"Imported {format_count(len(parsed.rows), 'account')}: "
            f"{plan.count_rows(Outcome.NEW):,} new, {plan.count_rows(Outcome.UPDATED):,} updated."
        )
        return redirect(url_for(ACCOUNT_IMPORT.list_endpoint))

    plan = plan_account_import(parsed.rows, field_keys)
    return render_template(
        "setup/import_accounts.html", kind=ACCOUNT_IMPORT, choices=choices, parsed=parsed, plan=plan
    )
