"""One inspection with its answers, photos and work orders, for the report page and the PDF."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from walkdown.domain.answers import format_answer
from walkdown.domain.enums import QuestionType
from walkdown.domain.formatting import format_count
from walkdown.domain.scoring import calculate_score_percent
from walkdown.domain.templates import Question, list_questions
from walkdown.extensions import db
from walkdown.models import Answer, Inspection, Photo, Tenant, WorkOrder
from walkdown.services.records import get_record


@dataclass(frozen=True)
class ReportItem:
    """One question and what was recorded for it."""

    number: int
    question: Question
    answer: Answer
    photos: list[Photo]
    work_orders: list[WorkOrder]

    @property
    def answer_text(self) -> str:
        if text := format_answer(self.question, self.answer.value, self.answer.na):
            return text
        if self.question["type"] == QuestionType.PHOTO and self.answer.photo_ids:
            return format_count(len(self.answer.photo_ids), "photo")
        return "Not answered"

    @property
    def has_free_text(self) -> bool:
        return self.question["type"] == QuestionType.TEXT and bool(self.answer.value)

    @property
    def tone(self) -> str:
        if self.answer.is_failed:
            return "error"
        if self.answer.value is None:
            return "neutral"
        return "success" if self.answer.value is True else "primary"

    @property
    def allowed_range_text(self) -> str:
        minimum = format_answer(self.question, self.question["minValue"])
        maximum = format_answer(self.question, self.question["maxValue"])
        if minimum and maximum:
            return f"{minimum} to {maximum}"
        if minimum:
            return f"{minimum} or more"
        return f"up to {maximum}" if maximum else ""

    @property
    def missing_photo_count(self) -> int:
        """The number of listed photos that the phone has not uploaded yet."""
        return len(self.answer.photo_ids) - len(self.photos)


@dataclass(frozen=True)
class ReportSection:
    title: str
    items: list[ReportItem]

    @property
    def score_percent(self) -> float | None:
        return calculate_score_percent((item.question, item.answer.value) for item in self.items)


@dataclass(frozen=True)
class InspectionReport:
    tenant: Tenant
    inspection: Inspection
    sections: list[ReportSection]
    work_orders: list[WorkOrder]

    @property
    def title(self) -> str:
        return f"{self.inspection.version.name} · {self.inspection.account.name}"

    @property
    def items(self) -> list[ReportItem]:
        return [item for section in self.sections for item in section.items]

    @property
    def failed_items(self) -> list[ReportItem]:
        return [item for item in self.items if item.answer.is_failed]

    @property
    def photos(self) -> list[Photo]:
        return [photo for item in self.items for photo in item.photos]


def load_inspection_report(tenant: Tenant, inspection_id: UUID) -> InspectionReport:
    inspection = get_record(Inspection, inspection_id)
    statement = select(WorkOrder).filter_by(source_inspection_id=inspection_id)
    work_orders = list(db.session.scalars(statement.order_by(WorkOrder.number)))
    items_by_question_id = _build_items(inspection, work_orders)
    sections = [
        ReportSection(
            section["title"],
            [items_by_question_id[question["id"]] for question in section["questions"]],
        )
        for section in inspection.version.sections
    ]
    return InspectionReport(tenant, inspection, sections, work_orders)


def _build_items(inspection: Inspection, work_orders: list[WorkOrder]) -> dict[str, ReportItem]:
    answers_by_question_id = {str(answer.question_id): answer for answer in inspection.answers}
    # An optional question that was skipped has no Answer row.
    empty_answer = Answer(na=False, is_failed=False, photo_ids=[])
    photos_by_id = _load_photos(inspection)
    work_orders_by_question_id = defaultdict(list)
    for work_order in work_orders:
        work_orders_by_question_id[str(work_order.source_question_id)].append(work_order)

    items_by_question_id = {}
    for number, question in enumerate(list_questions(inspection.version.sections), start=1):
        answer = answers_by_question_id.get(question["id"], empty_answer)
        photos = [
            photos_by_id[photo_id] for photo_id in answer.photo_ids if photo_id in photos_by_id
        ]
        items_by_question_id[question["id"]] = ReportItem(
            number, question, answer, photos, work_orders_by_question_id[question["id"]]
        )
    return items_by_question_id


def _load_photos(inspection: Inspection) -> dict[UUID, Photo]:
    photo_ids = [photo_id for answer in inspection.answers for photo_id in answer.photo_ids]
    photos = db.session.scalars(select(Photo).where(Photo.id.in_(photo_ids)))
    return {photo.id: photo for photo in photos}
