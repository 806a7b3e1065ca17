"""Creates accounts from imported rows, and updates those whose code the site already has."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from walkdown.extensions import db
from walkdown.models import Account, Group
from walkdown.services.imports.account_rows import ADDRESS_KEYS, AccountRow
from walkdown.services.setup.lock import lock_site_setup
from walkdown.services.setup.occurrences import generate_occurrences

IMPORTED_COLUMNS = (Account.name, Account.code, Account.address, Account.group_id, Account.active)


class Outcome(StrEnum):
    NEW = "new"
    UPDATED = "updated"
    UNCHANGED = "unchanged"


@dataclass(frozen=True)
class AccountImportPlan:
    outcomes_by_row_number: dict[int, Outcome]
    changed_accounts: list[dict[str, Any]]
    new_groups: list[Group]

    def count_rows(self, outcome: Outcome) -> int:
        return list(self.outcomes_by_row_number.values()).count(outcome)


def plan_account_import(
    rows: dict[int, AccountRow], field_keys: Collection[str]
) -> AccountImportPlan:
    """Compute the changes without writing. Fields outside `field_keys` keep their values."""
    group_ids, new_groups = _resolve_groups(rows.values())
    accounts_by_code = {
        account["code"].lower(): dict(account)
        for account in db.session.execute(select(Account.id, *IMPORTED_COLUMNS)).mappings()
    }
    plan = AccountImportPlan({}, [], new_groups)
    for row_number, row in rows.items():
        existing = accounts_by_code.get(row.code.lower())
        current = existing or {"id": uuid4(), "address": None, "group_id": None, "active": True}
        account = current | _build_imported_values(row, field_keys, group_ids)
        if account == existing:
            plan.outcomes_by_row_number[row_number] = Outcome.UNCHANGED
        else:
            plan.outcomes_by_row_number[row_number] = Outcome.UPDATED if existing else Outcome.NEW
            plan.changed_accounts.append(account)
    return plan


def import_accounts(rows: dict[int, AccountRow], field_keys: Collection[str]) -> AccountImportPlan:
    """Apply all of the rows in one transaction."""
    lock_site_setup()
    plan = plan_account_import(rows, field_keys)
    db.session.add_all(plan.new_groups)
    if plan.changed_accounts:
        _upsert_accounts(plan.changed_accounts)
    # Commits, after deactivating the occurrences of accounts that became inactive.
    generate_occurrences()
    return plan


def _resolve_groups(rows: Collection[AccountRow]) -> tuple[dict[str, UUID], list[Group]]:
    """Return group ids by lower-case name, and the groups among them that are not stored yet."""
    group_ids = {group.name.lower(): group.id for group in db.session.scalars(select(Group))}
    new_groups = []
    for row in rows:
        if row.group_name and row.group_name.lower() not in group_ids:
            group = Group(id=uuid4(), name=row.group_name)
            group_ids[row.group_name.lower()] = group.id
            new_groups.append(group)
    return group_ids, new_groups


def _build_imported_values(
    row: AccountRow, field_keys: Collection[str], group_ids: dict[str, UUID]
) -> dict[str, Any]:
    values: dict[str, Any] = {"name": row.name, "code": row.code}
    if any(key in field_keys for key in ADDRESS_KEYS):
        values["address"] = row.address
    if "group" in field_keys:
        values["group_id"] = group_ids[row.group_name.lower()] if row.group_name else None
    if row.active is not None:
        values["active"] = row.active
    return values


def _upsert_accounts(accounts: list[dict[str, Any]]) -> None:
    statement = insert(Account)
    new_values = {column.key: statement.excluded[column.key] for column in IMPORTED_COLUMNS}
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Account.tenant_id, Account.id],
            set_={**new_values, "change_number": None},
        ),
        accounts,
        # Without this, rows with nulls in different columns are sent as separate batches.
        execution_options={"render_nulls": True},
    )
