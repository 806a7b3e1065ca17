"""The searchable lists of the set-up pages. Active records come first."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select, true, union
from sqlalchemy.dialects.postgresql import JSONPATH
from sqlalchemy.orm import contains_eager, joinedload
from sqlalchemy.sql.expression import cast

from walkdown.models import (
    Account,
    InterestedParty,
    Resource,
    Schedule,
    Template,
    TemplateDraft,
    TemplateVersion,
    User,
)
from walkdown.services.paging import Page, paginate, paginate_scalars
from walkdown.services.search import build_search_condition


@dataclass(frozen=True)
class ListQuery:
    """An `active` of None matches active and inactive records."""

    search_text: str = ""
    active: bool | None = None
    page_number: int = 1

    @property
    def is_filtered(self) -> bool:
        return bool(self.search_text) or self.active is not None

    def build_condition(
        self, active_column: SQLColumnExpression[bool], *text_columns: SQLColumnExpression[Any]
    ) -> ColumnElement[bool]:
        has_status = true() if self.active is None else active_column == self.active
        return and_(has_status, build_search_condition(self.search_text, *text_columns))


def list_accounts(query: ListQuery) -> Page[Account]:
    statement = (
        select(Account)
        .options(joinedload(Account.group))
        .where(query.build_condition(Account.active, Account.name, Account.code, Account.address))
        .order_by(Account.active.desc(), func.lower(Account.name), Account.code)
    )
    return paginate_scalars(statement, query.page_number)


def list_people(query: ListQuery) -> Page[tuple[Resource, User | None]]:
    statement = (
        select(Resource, User)
        .outerjoin(User, User.resource_id == Resource.id)
        .options(joinedload(Resource.group))
        .where(query.build_condition(Resource.active, Resource.name, User.username))
        .order_by(Resource.active.desc(), func.lower(Resource.name), Resource.id)
    )
    return paginate(statement, query.page_number)


def list_parties(query: ListQuery) -> Page[InterestedParty]:
    statement = (
        select(InterestedParty)
        .options(joinedload(InterestedParty.account))
        .where(
            query.build_condition(
                InterestedParty.active, InterestedParty.name, InterestedParty.address
            )
        )
        .order_by(
            InterestedParty.active.desc(), func.lower(InterestedParty.name), InterestedParty.id
        )
    )
    return paginate_scalars(statement, query.page_number)


def list_schedules(query: ListQuery) -> Page[tuple[Schedule, str]]:
    """Return each schedule with the name of its first account."""
    statement = (
        select(Schedule, Account.name)
        .join(Schedule.template)
        .join(Account, Account.id == Schedule.account_ids[1])
        .options(
            contains_eager(Schedule.template),
            joinedload(Schedule.assignee_resource),
            joinedload(Schedule.assignee_group),
        )
        .where(query.build_condition(Schedule.active, Template.name))
        .order_by(Schedule.active.desc(), func.lower(Template.name), Schedule.id)
    )
    return paginate(statement, query.page_number)


def list_templates(query: ListQuery) -> Page[Any]:
    """Return rows of `id`, `name`, `question_count`, `Template` and the last change.

    `Template` is None for a draft that was never published.
    """
    ids = union(select(Template.id), select(TemplateDraft.id)).subquery()
    name = func.coalesce(Template.name, TemplateDraft.content["name"].astext)
    is_active = func.coalesce(Template.active, true())
    draft_questions = func.jsonb_path_query_array(
        TemplateDraft.content, cast("$.sections[*].questions[*]", JSONPATH)
    )
    question_count = func.coalesce(
        TemplateVersion.question_count, func.jsonb_array_length(draft_questions)
    )
    statement = (
        select(
            ids.c.id,
            name.label("name"),
            question_count.label("question_count"),
            Template,
            TemplateVersion.published_at,
            TemplateDraft.updated_at.label("draft_updated_at"),
            TemplateDraft.updated_by_name.label("draft_updated_by_name"),
        )
        .select_from(ids)
        .outerjoin(Template, Template.id == ids.c.id)
        .outerjoin(Template.latest_version)
        .outerjoin(TemplateDraft, TemplateDraft.id == ids.c.id)
        .where(query.build_condition(is_active, name))
        .order_by(is_active.desc(), func.lower(name), ids.c.id)
    )
    return paginate(statement, query.page_number)
