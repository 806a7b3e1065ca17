"""Accounts: the buildings and clients that are inspected."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from walkdown.errors import ValidationFailedError
from walkdown.extensions import db
from walkdown.models import Account
from walkdown.services.changes import commit_changes
from walkdown.services.setup.lock import lock_site_setup
from walkdown.services.setup.occurrences import generate_occurrences


@dataclass(frozen=True)
class AccountValues:
    name: str
    code: str
    address: str | None = None
    group_id: UUID | None = None


def list_active_accounts(group_id: UUID | None, max_count: int) -> list[Account]:
    """Return the first accounts by name, from one group or, with None, from all."""
    statement = select(Account).where(Account.active).order_by(func.lower(Account.name))
    if group_id:
        statement = statement.where(Account.group_id == group_id)
    return list(db.session.scalars(statement.limit(max_count)))


def save_account(values: AccountValues, account: Account | None = None) -> Account:
    lock_site_setup()
    code_owner = db.session.scalar(
        select(Account).where(func.lower(Account.code) == func.lower(values.code))
    )
    if code_owner is not None and code_owner is not account:
        raise ValidationFailedError.for_field("code", f"{code_owner.name} already has this code.")
    account = account or Account()
    account.name = values.name
    account.code = values.code
    account.address = values.address
    account.group_id = values.group_id
    db.session.add(account)
    commit_changes()
    return account


def set_account_active(account: Account, active: bool) -> None:
    """Also deactivate or reactivate the account's occurrences, and commit."""
    lock_site_setup()
    account.active = active
    generate_occurrences()
