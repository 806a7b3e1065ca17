"""Account choosers. Only the selected accounts are rendered; the browser searches the rest."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from flask import url_for
from markupsafe import Markup
from wtforms import ValidationError
from wtforms.fields.choices import Choice, SelectFieldBase
from wtforms.form import BaseForm
from wtforms.widgets import Select

from walkdown.services.choices import list_accounts_by_id

UNKNOWN_ACCOUNT_MESSAGE = "Choose an account from the list."


class BaseAccountField(SelectFieldBase):
    css_class = "account-chooser"

    def list_selected_ids(self) -> list[UUID]:
        raise NotImplementedError

    def iter_choices(self) -> Iterator[Choice]:
        for account in list_accounts_by_id(self.list_selected_ids()):
            yield Choice(str(account.id), account.name, True, {"data-code": account.code})

    def pre_validate(self, form: BaseForm) -> None:
        account_ids = self.list_selected_ids()
        if len(list_accounts_by_id(account_ids)) != len(account_ids):
            raise ValidationError(UNKNOWN_ACCOUNT_MESSAGE)

    def __call__(self, **attributes: object) -> Markup:
        search_url = url_for("console.account_search.search_accounts")
        return super().__call__(data_search_url=search_url, **attributes)


class AccountField(BaseAccountField):
    widget = Select()
    data: UUID | None

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = next(iter(_parse_account_ids(valuelist)), None)

    def list_selected_ids(self) -> list[UUID]:
        return [self.data] if self.data else []


class AccountListField(BaseAccountField):
    widget = Select(multiple=True)
    data: list[UUID]

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = _parse_account_ids(valuelist)

    def list_selected_ids(self) -> list[UUID]:
        return self.data or []


def _parse_account_ids(values: list[Any]) -> list[UUID]:
    try:
        return list(dict.fromkeys(UUID(str(value)) for value in values if value))
    except ValueError as error:
        raise ValueError(UNKNOWN_ACCOUNT_MESSAGE) from error
