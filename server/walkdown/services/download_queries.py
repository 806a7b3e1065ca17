"""One query for each downloaded entity, whose columns are the keys of its JSON items.

PostgreSQL formats ids, times and nested lists, so that Python only copies strings into a page.
"""

from typing import Any

import orjson
from sqlalchemy import (
    ColumnElement,
    Dialect,
    Select,
    SQLColumnExpression,
    Text,
    TypeDecorator,
    bindparam,
    cast,
    func,
    literal,
    select,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from walkdown.domain.enums import PhotoOwnerType
from walkdown.domain.photos import PHOTO_URL_PREFIX
from walkdown.domain.work_orders import NUMBER_PREFIX
from walkdown.models import (
    Account,
    Answer,
    Comment,
    Group,
    Inspection,
    Occurrence,
    Photo,
    PreviousInspection,
    Resource,
    Template,
    TemplateVersion,
    User,
    WorkOrder,
)

ItemQuery = Select[*tuple[Any, ...]]


class JsonFragment(TypeDecorator[orjson.Fragment]):
    """JSON text that orjson embeds without parsing it. An aggregate of no rows becomes `[]`."""

    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, dialect: Dialect) -> orjson.Fragment:
        return orjson.Fragment(value or "[]")


def _format_id(column: SQLColumnExpression[Any]) -> ColumnElement[str]:
    return cast(column, Text)


def _format_time(column: SQLColumnExpression[Any]) -> ColumnElement[str]:
    return func.to_char(func.timezone("UTC", column), 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')


def _select_item(**columns: SQLColumnExpression[Any]) -> ItemQuery:
    return select(*(column.label(key) for key, column in columns.items()))


def _select_list(
    order_by: list[SQLColumnExpression[Any]], **columns: SQLColumnExpression[Any]
) -> Select[orjson.Fragment]:
    item = func.json_build_object(*(part for pair in columns.items() for part in pair))
    return select(cast(func.json_agg(aggregate_order_by(item, *order_by)), JsonFragment))


TEMPLATE_QUERY = _select_item(
    id=_format_id(Template.id),
    name=Template.name,
    version=Template.version,
    updatedAt=_format_time(Template.updated_at),
    active=Template.active,
    sections=cast(TemplateVersion.sections, JsonFragment),
).join_from(Template, Template.latest_version)

ACCOUNT_QUERY = _select_item(
    id=_format_id(Account.id),
    name=Account.name,
    code=Account.code,
    address=Account.address,
    groupId=_format_id(Account.group_id),
    active=Account.active,
)

GROUP_QUERY = _select_item(id=_format_id(Group.id), name=Group.name, active=Group.active)

RESOURCE_QUERY = _select_item(
    id=_format_id(Resource.id),
    name=Resource.name,
    groupId=_format_id(Resource.group_id),
    isCurrentUser=Resource.id.is_not_distinct_from(bindparam("current_resource_id")),
    active=Resource.active,
)

_COMMENT_LIST = (
    _select_list(
        order_by=[Comment.created_at, Comment.id],
        id=Comment.id,
        authorId=Comment.author_id,
        authorName=User.display_name,
        body=Comment.body,
        createdAt=_format_time(Comment.created_at),
    )
    .join_from(Comment, Comment.author)
    .where(Comment.work_order_id == WorkOrder.id)
    .correlate(WorkOrder)
)

_PHOTO_LIST = _select_list(
    order_by=[Photo.taken_at, Photo.id],
    id=Photo.id,
    remoteUrl=literal(PHOTO_URL_PREFIX) + _format_id(Photo.id),
    width=Photo.width,
    height=Photo.height,
    takenAt=_format_time(Photo.taken_at),
).where(Photo.owner_id == WorkOrder.id, Photo.owner_type == PhotoOwnerType.WORK_ORDER)

WORK_ORDER_QUERY = (
    _select_item(
        id=_format_id(WorkOrder.id),
        number=literal(NUMBER_PREFIX) + cast(WorkOrder.number, Text),
        version=WorkOrder.version,
        title=WorkOrder.title,
        description=WorkOrder.description,
        accountId=_format_id(WorkOrder.account_id),
        priority=type_coerce(WorkOrder.priority, Text),
        dueDate=WorkOrder.due_date,
        assigneeResourceId=_format_id(WorkOrder.assignee_resource_id),
        assigneeGroupId=_format_id(WorkOrder.assignee_group_id),
        status=type_coerce(WorkOrder.status, Text),
        resolution=WorkOrder.resolution,
        completedAt=_format_time(WorkOrder.completed_at),
        completedByName=User.display_name,
        sourceInspectionId=_format_id(WorkOrder.source_inspection_id),
        sourceQuestionId=_format_id(WorkOrder.source_question_id),
        sourceTemplateId=_format_id(WorkOrder.source_template_id),
        sourceTemplateName=Template.name,
        createdBy=_format_id(WorkOrder.created_by_id),
        createdAt=_format_time(WorkOrder.created_at),
        updatedAt=_format_time(WorkOrder.updated_at),
        comments=_COMMENT_LIST.scalar_subquery(),
        photos=_PHOTO_LIST.scalar_subquery(),
    )
    .select_from(WorkOrder)
    .outerjoin(WorkOrder.completed_by)
    .outerjoin(WorkOrder.source_template)
)

OCCURRENCE_QUERY = _select_item(
    id=_format_id(Occurrence.id),
    scheduleId=_format_id(Occurrence.schedule_id),
    templateId=_format_id(Occurrence.template_id),
    accountId=_format_id(Occurrence.account_id),
    dueDate=Occurrence.due_date,
    assigneeResourceId=_format_id(Occurrence.assignee_resource_id),
    assigneeGroupId=_format_id(Occurrence.assignee_group_id),
    completedAt=_format_time(Occurrence.completed_at),
    active=Occurrence.active,
)

_FAILED_ANSWER_LIST = _select_list(
    order_by=[Answer.position], questionId=Answer.question_id, note=Answer.note
).where(Answer.inspection_id == Inspection.id, Answer.is_failed)

PREVIOUS_INSPECTION_QUERY = (
    _select_item(
        inspectionId=_format_id(Inspection.id),
        templateId=_format_id(Inspection.template_id),
        accountId=_format_id(Inspection.account_id),
        scorePercent=Inspection.score_percent,
        completedAt=_format_time(Inspection.completed_at),
        inspectorName=User.display_name,
        failedAnswers=_FAILED_ANSWER_LIST.scalar_subquery(),
    )
    .join_from(PreviousInspection, PreviousInspection.inspection)
    .join(Inspection.inspector)
)
