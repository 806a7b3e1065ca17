"""Paragraphs, tags and rows. All of the PDF's text passes through `build_text`."""

from collections.abc import Sequence

from reportlab.lib.enums import TA_CENTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph, Table

from walkdown.services.inspection_pdf import theme
from walkdown.services.inspection_pdf.bidirectional_text import (
    BidirectionalParagraph,
    has_right_to_left_text,
)
from walkdown.services.inspection_pdf.markup import convert_to_markup

TAG_WIDTH = 112


def build_text(text: str, style: ParagraphStyle = theme.BODY) -> Flowable:
    if has_right_to_left_text(text):
        return BidirectionalParagraph(text, style)
    return Paragraph(convert_to_markup(text, style.fontName), style)


def build_cell_text(text: str, style: ParagraphStyle = theme.BODY) -> Flowable:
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
