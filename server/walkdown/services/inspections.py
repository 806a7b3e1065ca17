"""Inspection uploads."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from walkdown.domain.inspections import evaluate_inspection
from walkdown.domain.phone_time import resolve_phone_time
from walkdown.domain.templates import Section
from walkdown.errors import ValidationFailedError
from walkdown.extensions import db
from walkdown.models import (
    Account,
    Answer,
    Inspection,
    Occurrence,
    PreviousInspection,
    TemplateVersion,
    User,
)
from walkdown.models.base import get_current_time
from walkdown.services.changes import commit_changes
from walkdown.services.notices.creation import create_inspection_notices
from walkdown.services.records import find_locked_record, get_referenced_record


def store_inspection(user: User, upload: Mapping[str, Any]) -> float | None:
    """Store a loaded `InspectionUploadSchema` once, and return its `score_percent`."""
    if stored_inspection := find_locked_record(Inspection, upload["id"]):
        return stored_inspection.score_percent

    get_referenced_record(Account, upload["account_id"], "accountId")
    sections = _get_sections(upload["template_id"], upload["template_version"])
    result = evaluate_inspection(sections, upload["answers"])

    now = get_current_time()
    completed_at = resolve_phone_time(upload["completed_at"], now)
    inspection = Inspection(
        id=upload["id"],
        template_id=upload["template_id"],
        template_version=upload["template_version"],
        account_id=upload["account_id"],
        inspector_id=user.id,
        occurrence_id=_complete_occurrence(upload, completed_at),
        started_at=resolve_phone_time(upload["started_at"], completed_at),
        completed_at=completed_at,
        received_at=now,
        score_percent=result.score_percent,
        failed_answer_count=sum(answer["is_failed"] for answer in result.answers),
    )
    db.session.add(inspection)
    db.session.flush()
    _insert_answers(inspection, result.answers)
    _update_previous_inspection(inspection)
    photo_ids = [photo_id for answer in result.answers for photo_id in answer["photo_ids"]]
    create_inspection_notices(inspection, photo_ids)
    commit_changes()
    return result.score_percent


def _get_sections(template_id: UUID, version: int) -> list[Section]:
    sections = db.session.scalar(
        select(TemplateVersion.sections).filter_by(template_id=template_id, version=version)
    )
    if sections is None:
        message = f"The site does not have version {version} of this template."
        raise ValidationFailedError.for_field("templateId", message)
    return sections


def _complete_occurrence(upload: Mapping[str, Any], completed_at: datetime) -> UUID | None:
    """Return the id of the completed occurrence. One that does not match is ignored."""
    if upload["occurrence_id"] is None:
        return None
    return db.session.scalar(
        update(Occurrence)
        .filter_by(
            id=upload["occurrence_id"],
            template_id=upload["template_id"],
            account_id=upload["account_id"],
        )
        .values(completed_at=func.least(Occurrence.completed_at, completed_at))
        .returning(Occurrence.id)
    )


def _insert_answers(inspection: Inspection, answers: list[dict[str, Any]]) -> None:
    if not answers:
        return
    # Without `render_nulls`, rows with different null columns are sent in separate batches.
    statement = insert(Answer).execution_options(render_nulls=True)
    try:
        db.session.execute(
            statement, [{**answer, "inspection_id": inspection.id} for answer in answers]
        )
    except IntegrityError as error:
        db.session.rollback()
        raise ValidationFailedError.for_field("answers", "An answer's id is in use.") from error


def _update_previous_inspection(inspection: Inspection) -> None:
    latest_values = {"inspection_id": inspection.id, "completed_at": inspection.completed_at}
    db.session.execute(
        insert(PreviousInspection)
        .values(
            template_id=inspection.template_id, account_id=inspection.account_id, **latest_values
        )
        .on_conflict_do_update(
            index_elements=["tenant_id", "template_id", "account_id"],
            set_={**latest_values, "change_number": None},
            where=PreviousInspection.completed_at <= inspection.completed_at,
        )
    )
