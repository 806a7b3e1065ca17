"""The PDF's sections: every question with its answer, note, work orders and photos."""

from collections.abc import Mapping
from pathlib import Path
from uuid import UUID

from reportlab.lib.enums import TA_RIGHT
from reportlab.platypus import Flowable, KeepTogether, Spacer

from walkdown.domain.formatting import format_count, format_score, format_status, get_score_tone
from walkdown.services.inspection_pdf import theme
from walkdown.services.inspection_pdf.bidirectional_text import has_right_to_left_text
from walkdown.services.inspection_pdf.elements import (
    TAG_WIDTH,
    build_cell_text,
    build_row,
    build_tag,
    build_text,
)
from walkdown.services.inspection_pdf.photos import build_photo_rows
from walkdown.services.inspection_reports import ReportItem, ReportSection

NUMBER_WIDTH = 32

NUMBER = theme.BODY.clone("number", textColor=theme.TONE_COLORS["neutral"])
FREE_TEXT = theme.STRONG.clone("free text", leftIndent=NUMBER_WIDTH, spaceBefore=2)
NOTE = theme.CAPTION.clone("note", leftIndent=NUMBER_WIDTH, spaceBefore=2)
WORK_ORDER = NOTE.clone(
    "work order", fontName=theme.SEMIBOLD_FONT, textColor=theme.TONE_COLORS["primary"]
)


def build_section(section: ReportSection, photo_paths: Mapping[UUID, Path]) -> list[Flowable]:
    score = section.score_percent
    score_text = "" if score is None else format_score(score)
    groups = [_build_item(item, photo_paths) for item in section.items] or [[]]
    groups[0] = build_heading(section.title, score_text, get_score_tone(score)) + groups[0]
    return [KeepTogether(group) for group in groups]


def build_heading(title: str, result_text: str, tone: str) -> list[Flowable]:
    result_style = theme.HEADING.clone(
        "result", alignment=TA_RIGHT, textColor=theme.TONE_COLORS[tone]
    )
    cells = [build_cell_text(title, theme.HEADING), build_cell_text(result_text, result_style)]
    return [Spacer(0, 10), build_row(cells, ["*", TAG_WIDTH]), Spacer(0, 8)]


def build_question_row(item: ReportItem) -> Flowable:
    answer_text = f"{item.answer_text} · Failed" if item.answer.is_failed else item.answer_text
    cells = [
        build_cell_text(str(item.number), NUMBER),
        build_cell_text(item.question["text"]),
        Spacer(0, 0) if item.has_free_text else build_tag(answer_text, item.tone),
    ]
    return build_row(cells, [NUMBER_WIDTH, "*", TAG_WIDTH], has_rule=True)


def _build_item(item: ReportItem, photo_paths: Mapping[UUID, Path]) -> list[Flowable]:
    flowables = [build_question_row(item)]
    if item.has_free_text:
        flowables.append(build_text(item.answer_text, FREE_TEXT))
    if item.allowed_range_text:
        flowables.append(build_text(f"Allowed: {item.allowed_range_text}", NOTE))
    if note := item.answer.note:
        # A line takes its direction from its first word, which must not be the label.
        separator = "\n" if has_right_to_left_text(note) else " "
        flowables.append(build_text(f"Note:{separator}{note}", NOTE))
    for order in item.work_orders:
        order_text = f"{order.display_number} {order.title} ({format_status(order.status)})"
        flowables.append(build_text(order_text, WORK_ORDER))

    included_photos = [photo for photo in item.photos if photo.id in photo_paths]
    flowables += build_photo_rows(included_photos, photo_paths, indent=NUMBER_WIDTH)
    if omitted_count := len(item.answer.photo_ids) - len(included_photos):
        omitted_text = f"{format_count(omitted_count, 'photo')} not included. See the console."
        flowables.append(build_text(omitted_text, NOTE))
    return [*flowables, Spacer(0, 6)]
