"""Groups: the teams that resources and accounts belong to."""

from dataclasses import dataclass

from sqlalchemy import func, select

from walkdown.errors import ValidationFailedError
from walkdown.extensions import db
from walkdown.models import Account, Group, Resource
from walkdown.services.changes import commit_changes
from walkdown.services.setup.lock import lock_site_setup


@dataclass(frozen=True)
class GroupSummary:
    group: Group
    member_count: int
    account_count: int


def list_group_summaries() -> list[GroupSummary]:
    member_count = select(func.count(Resource.id)).where(
        Resource.group_id == Group.id, Resource.active
    )
    account_count = select(func.count(Account.id)).where(
        Account.group_id == Group.id, Account.active
    )
    statement = select(
        Group, member_count.scalar_subquery(), account_count.scalar_subquery()
    ).order_by(Group.active.desc(), func.lower(Group.name))
    return [GroupSummary(*row) for row in db.session.execute(statement)]


def list_active_members(group: Group) -> list[Resource]:
    statement = select(Resource).where(Resource.group_id == group.id, Resource.active)
    return list(db.session.scalars(statement.order_by(func.lower(Resource.name))))


def save_group(name: str, group: Group | None = None) -> Group:
    lock_site_setup()
    name_owner = db.session.scalar(select(Group).where(func.lower(Group.name) == func.lower(name)))
    if name_owner not in (None, group):
        raise ValidationFailedError.for_field("name", "Another group has this name.")
    group = group or Group()
    group.name = name
    db.session.add(group)
    commit_changes()
    return group


def set_group_active(group: Group, active: bool) -> None:
    group.active = active
    commit_changes()
