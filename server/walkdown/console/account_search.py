"""The JSON endpoint behind the account choosers."""

from collections.abc import Iterable

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from walkdown.console.request_arguments import get_search_text
from walkdown.models import Account
from walkdown.services import choices

blueprint = Blueprint("account_search", __name__)


@blueprint.get("/account-search")
def search_accounts() -> ResponseReturnValue:
    accounts = choices.search_accounts(
        get_search_text(), include_inactive=request.args.get("scope") == "all"
    )
    return serialize_accounts(accounts)


def serialize_accounts(accounts: Iterable[Account]) -> list[dict[str, object]]:
    return [{"id": account.id, "name": account.name, "code": account.code} for account in accounts]
