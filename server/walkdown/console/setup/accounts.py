from uuid import UUID

from flask import Blueprint, flash, redirect, render_template
from flask.typing import ResponseReturnValue

from walkdown.console.fields import TextField, limit_length, render_form, require_value
from walkdown.console.last_list import build_return_url, remember_list_url
from walkdown.console.setup.fields import NAME_VALIDATORS, GroupField, catch_field_errors
from walkdown.console.setup.list_query import get_list_query
from walkdown.console.setup.messages import flash_status_change
from walkdown.console.setup.record_form import RecordForm
from walkdown.domain.limits import MAX_ACCOUNT_CODE_LENGTH, MAX_ADDRESS_LENGTH
from walkdown.models import Account
from walkdown.services.records import get_record
from walkdown.services.setup import lists
from walkdown.services.setup.accounts import AccountValues, save_account, set_account_active

blueprint = Blueprint("accounts", __name__, url_prefix="/accounts")


class AccountForm(RecordForm):
    name = TextField("Name", NAME_VALIDATORS)
    code = TextField(
        "Code", [require_value("Enter a code."), limit_length(MAX_ACCOUNT_CODE_LENGTH)]
    )
    address = TextField("Address (optional)", [limit_length(MAX_ADDRESS_LENGTH)])
    group_id = GroupField("Group")

    def build_values(self) -> AccountValues:
        data = self.data
        return AccountValues(data["name"], data["code"], data["address"] or None, data["group_id"])


@blueprint.get("")
def list_accounts() -> ResponseReturnValue:
    remember_list_url()
    query = get_list_query()
    page = lists.list_accounts(query)
    return render_template("setup/account_list.html", query=query, page=page)


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:account_id>", methods=["GET", "POST"])
def edit_account(account_id: UUID | None = None) -> ResponseReturnValue:
    account = get_record(Account, account_id) if account_id else None
    form = AccountForm(account)
    if form.validate_on_submit():
        with catch_field_errors(form):
            account = save_account(form.build_values(), account)
            flash(f"Saved {account.name}.")
            return redirect(build_return_url(".list_accounts"))
    return render_form("setup/account_form.html", form, account=account)


@blueprint.post("/<uuid:account_id>/activate", defaults={"active": True})
@blueprint.post("/<uuid:account_id>/deactivate", defaults={"active": False})
def change_status(account_id: UUID, active: bool) -> ResponseReturnValue:
    account = get_record(Account, account_id)
    set_account_active(account, active)
    flash_status_change(account.name, active)
    return redirect(build_return_url(".list_accounts"))
