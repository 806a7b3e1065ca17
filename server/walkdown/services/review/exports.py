"""The rows of each CSV export. A column's label is its heading."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case, func, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import aliased

from walkdown.domain.formatting import STATUS_LABELS
from walkdown.extensions import db
from walkdown.models import Account, Answer, Group, Inspection, Resource, Template, User, WorkOrder
from walkdown.services.review import work_order_lists
from walkdown.services.review.inspection_lists import InspectionFilter, select_inspections

BATCH_SIZE = 1000


def export_inspections(
    inspection_filter: InspectionFilter, time_zone: str
) -> Iterator[Sequence[object]]:
    statement = select_inspections(inspection_filter).with_only_columns(
        *_build_inspection_columns(time_zone),
        _format_instant(Inspection.started_at, time_zone).label(f"Started ({time_zone})"),
        Inspection.score_percent.label("Score (%)"),
        Inspection.failed_answer_count.label("Failed answers"),
        Inspection.id.label("Inspection ID"),
    )
    return _stream_rows(statement)


def export_answers(
    inspection_filter: InspectionFilter, time_zone: str
) -> Iterator[Sequence[object]]:
    # The result stays JSON, so that a number reaches the spreadsheet as a number.
    answer = case(
        (Answer.na, _build_json("N/A")),
        (Answer.value == _build_json(True), _build_json("Yes")),
        (Answer.value == _build_json(False), _build_json("No")),
        else_=Answer.value,
    )
    statement = (
        select_inspections(inspection_filter)
        .join(Inspection.answers)
        .order_by(Answer.position)
        .with_only_columns(
            *_build_inspection_columns(time_zone),
            (Answer.position + 1).label("Question number"),
            Answer.question_text.label("Question"),
            answer.label("Answer"),
            case((Answer.is_failed, "Yes"), else_="No").label("Failed"),
            Answer.note.label("Note"),
            func.cardinality(Answer.photo_ids).label("Photos"),
            Inspection.id.label("Inspection ID"),
        )
    )
    return _stream_rows(statement)


def export_work_orders(
    work_order_filter: work_order_lists.WorkOrderFilter, time_zone: str
) -> Iterator[Sequence[object]]:
    creator, closer = aliased(User), aliased(User)
    statement = (
        select(
            work_order_lists.DISPLAY_NUMBER.label("Number"),
            WorkOrder.title.label("Title"),
            WorkOrder.description.label("Description"),
            Account.name.label("Account"),
            Account.code.label("Account code"),
            func.initcap(WorkOrder.priority).label("Priority"),
            case(STATUS_LABELS, value=WorkOrder.status).label("Status"),
            WorkOrder.due_date.label("Due date"),
            Resource.name.label("Assigned person"),
            Group.name.label("Assigned group"),
            _format_instant(WorkOrder.created_at, time_zone).label(f"Created ({time_zone})"),
            creator.display_name.label("Created by"),
            _format_instant(WorkOrder.completed_at, time_zone).label(f"Closed ({time_zone})"),
            closer.display_name.label("Closed by"),
            WorkOrder.resolution.label("Resolution"),
            WorkOrder.source_inspection_id.label("Inspection ID"),
        )
        .select_from(WorkOrder)
        .join(WorkOrder.account)
        .join(creator, WorkOrder.created_by)
        .outerjoin(closer, WorkOrder.completed_by)
        .outerjoin(WorkOrder.assignee_resource)
        .outerjoin(WorkOrder.assignee_group)
        .where(*work_order_lists.build_conditions(work_order_filter))
        .order_by(*work_order_lists.build_ordering(work_order_filter.view))
    )
    return _stream_rows(statement)


def _stream_rows(statement: Select[*tuple[Any, ...]]) -> Iterator[Sequence[object]]:
    """Yield the headings, then the rows. A server-side cursor keeps memory constant."""
    with db.session.execute(statement.execution_options(yield_per=BATCH_SIZE)) as result:
        yield list(result.keys())
        yield from result


def _build_inspection_columns(time_zone: str) -> list[ColumnElement[Any]]:
    return [
        _format_instant(Inspection.completed_at, time_zone).label(f"Completed ({time_zone})"),
        Template.name.label("Template"),
        Inspection.template_version.label("Template version"),
        Account.name.label("Account"),
        Account.code.label("Account code"),
        User.display_name.label("Inspector"),
    ]


def _build_json(value: object) -> ColumnElement[Any]:
    return literal(value, JSONB)


def _format_instant(
    column: SQLColumnExpression[datetime | None], time_zone: str
) -> ColumnElement[str]:
    return func.to_char(func.timezone(time_zone, column), "YYYY-MM-DD HH24:MI")
