"""The records that the console's choosers and filters offer."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, or_, select

from walkdown.extensions import db
from walkdown.models import Account, Group, Resource, Template
from walkdown.services.search import build_search_condition

MAX_ACCOUNT_MATCHES = 50


def search_accounts(search_text: str, include_inactive: bool) -> Sequence[Account]:
    """Return the first matches by name. An exact code comes first, so it is never cut off."""
    is_exact_code = func.lower(Account.code) == func.lower(search_text)
    statement = (
        select(Account)
        .where(build_search_condition(search_text, Account.name, Account.code))
        .order_by(is_exact_code.desc(), func.lower(Account.name), Account.code)
        .limit(MAX_ACCOUNT_MATCHES)
    )
    if not include_inactive:
        statement = statement.where(Account.active)
    return db.session.scalars(statement).all()


def list_accounts_by_id(account_ids: Sequence[UUID]) -> Sequence[Account]:
    statement = select(Account).where(Account.id.in_(account_ids))
    return db.session.scalars(statement.order_by(func.lower(Account.name))).all()


def list_assignable_resources(current_resource_id: UUID | None) -> Sequence[Resource]:
    statement = select(Resource).where(or_(Resource.active, Resource.id == current_resource_id))
    return db.session.scalars(statement.order_by(func.lower(Resource.name))).all()


def list_assignable_groups(current_group_id: UUID | None) -> Sequence[Group]:
    statement = select(Group).where(or_(Group.active, Group.id == current_group_id))
    return db.session.scalars(statement.order_by(func.lower(Group.name))).all()


def list_all_templates() -> Sequence[Template]:
    return db.session.scalars(select(Template).order_by(func.lower(Template.name))).all()
