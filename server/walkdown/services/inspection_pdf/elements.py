"""Paragraphs, tags and rows. All of the PDF's text passes through `build_text`."""

import re
import unicodedata
from collections.abc import Sequence
from xml.sax.saxutils import escape

from reportlab.lib.enums import TA_CENTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph, Table

from walkdown.services.inspection_pdf import theme

TAG_WIDTH = 112
# The scripts that Inter lacks.
FALLBACK_PATTERNS_BY_FONT = {
    theme.CHINESE_FONT: re.compile("[\u3000-\u303f\u3400-\u9fff\uff00-\uff60]+"),
    theme.JAPANESE_FONT: re.compile("[\u3040-\u30ff\uff61-\uff9f]+"),
    theme.KOREAN_FONT: re.compile("[\u3130-\u318f\uac00-\ud7af]+"),
}


def build_text(text: str, style: ParagraphStyle = theme.BODY) -> Paragraph:
    """Build a paragraph in which `text` is literal, never ReportLab markup."""
    markup = escape(unicodedata.normalize("NFC", text)).replace("\n", "<br/>")
    for font_name, pattern in FALLBACK_PATTERNS_BY_FONT.items():
        markup = pattern.sub(rf'<font name="{font_name}">\g<0></font>', markup)
    return Paragraph(markup, style)


def build_cell_text(text: str, style: ParagraphStyle = theme.BODY) -> Paragraph:
    """Build a paragraph without line breaks, because a table row must fit on one page."""
    return build_text(" ".join(text.split()), style)


def build_tag(text: str, tone: str, font_size: float = 9) -> Table:
    style = theme.STRONG.clone(
        "tag",
        alignment=TA_CENTER,
        fontSize=font_size,
        leading=font_size * 1.3,
        textColor=theme.TONE_COLORS[tone],
    )
    return Table(
        [[build_cell_text(text, style)]],
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), theme.TONE_CONTAINER_COLORS[tone]),
            ("TOPPADDING", (0, 0), (-1, -1), font_size * 0.4),
            ("BOTTOMPADDING", (0, 0), (-1, -1), font_size * 0.4),
        ],
        cornerRadii=[font_size / 2] * 4,
    )


def build_row(
    cells: Sequence[Flowable | Sequence[Flowable]],
    column_widths: Sequence[float | str],
    has_rule: bool = False,
) -> Table:
    """Lay out `cells` side by side. A width of "*" takes the remaining space."""
    row = Table(
        [list(cells)],
        colWidths=list(column_widths),
        hAlign="LEFT",
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 9),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 0),
        ],
    )
    if has_rule:
        row.setStyle(
            [
                ("LINEABOVE", (0, 0), (-1, 0), 0.6, theme.BORDER_COLOR),
                # Aligns the text of the tag in the last cell with that of the other cells.
                ("TOPPADDING", (-1, 0), (-1, -1), 6),
            ]
        )
    return row
