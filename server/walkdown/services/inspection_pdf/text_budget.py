"""Limits the text of a PDF, which bounds both its size and the time to render it."""

from dataclasses import replace

from walkdown.domain import limits
from walkdown.domain.formatting import truncate_text
from walkdown.models import Answer
from walkdown.services.inspection_reports import InspectionReport, ReportItem

TEXT_BUDGET_BYTES = 400_000
# A line break takes as much of a page as a full line of text.
LINE_BREAK_BYTES = 100


def truncate_long_texts(report: InspectionReport) -> InspectionReport:
    """Return `report` itself if it fits the budget, and otherwise a copy that does."""
    max_length = max(limits.MAX_NOTE_LENGTH, limits.MAX_TEXT_ANSWER_LENGTH)
    while sum(map(_measure_item, report.items)) > TEXT_BUDGET_BYTES and max_length > 1:
        max_length //= 2
        sections = [
            replace(section, items=[_truncate_item(item, max_length) for item in section.items])
            for section in report.sections
        ]
        report = replace(report, sections=sections)
    return report


def _measure_item(item: ReportItem) -> int:
    text = item.question["text"] + item.answer_text + (item.answer.note or "")
    return len(text.encode()) + text.count("\n") * LINE_BREAK_BYTES


def _truncate_item(item: ReportItem, max_length: int) -> ReportItem:
    question = item.question.copy()
    question["text"] = truncate_text(question["text"], max_length)
    value = truncate_text(item.answer_text, max_length) if item.has_free_text else item.answer.value
    answer = Answer(
        value=value,
        na=item.answer.na,
        note=truncate_text(item.answer.note or "", max_length),
        photo_ids=item.answer.photo_ids,
        is_failed=item.answer.is_failed,
    )
    return replace(item, question=question, answer=answer)
