"""An inspection's report as a PDF."""

import io
import re
from collections.abc import Mapping
from functools import partial
from pathlib import Path
from uuid import UUID

from reportlab import rl_config
from reportlab.platypus import BaseDocTemplate, Frame, PageTemplate

from walkdown.services.inspection_pdf import theme
from walkdown.services.inspection_pdf.answers import build_section
from walkdown.services.inspection_pdf.page_decoration import draw_header_and_footer
from walkdown.services.inspection_pdf.photos import choose_photo_paths
from walkdown.services.inspection_pdf.summary import build_summary
from walkdown.services.inspection_pdf.text_budget import truncate_long_texts
from walkdown.services.inspection_reports import InspectionReport

MAX_PDF_BYTES = 8 * 1024 * 1024
MAX_FILE_STEM_LENGTH = 80


def render_inspection_pdf(report: InspectionReport) -> bytes:
    """Return at most MAX_PDF_BYTES. The text budget ensures that a PDF without photos fits."""
    pdf = _render_document(report, choose_photo_paths(report.photos))
    return pdf if len(pdf) <= MAX_PDF_BYTES else _render_document(report, photo_paths={})


def build_pdf_file_name(report: InspectionReport) -> str:
    completed_day = report.inspection.completed_at.astimezone(report.tenant.zone_info).date()
    words = re.findall(r"\w+", report.title[:MAX_FILE_STEM_LENGTH].lower())
    return "-".join([*words, f"{completed_day}.pdf"])


def _render_document(report: InspectionReport, photo_paths: Mapping[UUID, Path]) -> bytes:
    # ASCII85 encoding would make every photo a quarter larger.
    rl_config.useA85 = 0
    theme.load_font(theme.REGULAR_FONT)
    theme.load_font(theme.SEMIBOLD_FONT)

    truncated_report = truncate_long_texts(report)
    flowables = build_summary(truncated_report, is_truncated=truncated_report is not report)
    for section in truncated_report.sections:
        flowables += build_section(section, photo_paths)

    output = io.BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=theme.PAGE_SIZE,
        pageTemplates=[_build_page_template(report)],
        title=report.title,
        author=report.tenant.name,
        creator="Walkdown",
    )
    document.build(flowables)
    return output.getvalue()


def _build_page_template(report: InspectionReport) -> PageTemplate:
    frame = Frame(
        0,
        0,
        *theme.PAGE_SIZE,
        leftPadding=theme.MARGIN,
        rightPadding=theme.MARGIN,
        topPadding=theme.HEADER_HEIGHT + 24,
        bottomPadding=theme.FOOTER_HEIGHT,
    )
    return PageTemplate(frames=[frame], onPage=partial(draw_header_and_footer, report))
