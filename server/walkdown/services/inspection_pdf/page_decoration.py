"""The header and footer of every page."""

from reportlab.lib.colors import white
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate

from walkdown.domain.formatting import truncate_text
from walkdown.services.inspection_pdf import theme
from walkdown.services.inspection_pdf.elements import build_cell_text
from walkdown.services.inspection_reports import InspectionReport

LOGO_SIZE = 22
LOGO_VIEW_BOX_SIZE = 64
MAX_LINE_LENGTH = 70
ROUND_LINE_CAP = 1

BRAND = theme.HEADING.clone("brand", textColor=white, leftIndent=LOGO_SIZE + 8)
SITE_NAME = theme.BODY.clone("site name", textColor=white, alignment=TA_RIGHT, leftIndent=120)
FOOTER = theme.CAPTION.clone("footer", fontSize=8, rightIndent=60)
PAGE_NUMBER = theme.CAPTION.clone("page number", fontSize=8, alignment=TA_RIGHT)


def draw_header_and_footer(
    report: InspectionReport, canvas: Canvas, document: BaseDocTemplate
) -> None:
    page_width, page_height = theme.PAGE_SIZE
    header_center_y = page_height - theme.HEADER_HEIGHT / 2
    canvas.setFillColor(theme.HEADER_COLOR)
    canvas.rect(0, page_height, page_width, -theme.HEADER_HEIGHT, stroke=0, fill=1)
    _draw_logo(canvas, header_center_y)
    _draw_line(canvas, "Walkdown", BRAND, header_center_y)
    _draw_line(canvas, report.tenant.name, SITE_NAME, header_center_y)
    _draw_line(canvas, report.title, FOOTER, theme.FOOTER_HEIGHT / 2)
    _draw_line(canvas, f"Page {document.page}", PAGE_NUMBER, theme.FOOTER_HEIGHT / 2)


def _draw_line(canvas: Canvas, text: str, style: ParagraphStyle, center_y: float) -> None:
    paragraph = build_cell_text(truncate_text(text, MAX_LINE_LENGTH), style)
    _, height = paragraph.wrapOn(canvas, theme.CONTENT_WIDTH, theme.HEADER_HEIGHT)
    paragraph.drawOn(canvas, theme.MARGIN, center_y - height / 2)


def _draw_logo(canvas: Canvas, center_y: float) -> None:
    """Draw the shapes of logo.svg in that file's coordinates, where y points down."""
    scale = LOGO_SIZE / LOGO_VIEW_BOX_SIZE
    canvas.saveState()
    canvas.transform(scale, 0, 0, -scale, theme.MARGIN, center_y + LOGO_SIZE / 2)
    canvas.setFillColor(white)
    canvas.roundRect(0, 0, LOGO_VIEW_BOX_SIZE, LOGO_VIEW_BOX_SIZE, 16, stroke=0, fill=1)
    canvas.setLineWidth(7)
    canvas.setLineCap(ROUND_LINE_CAP)
    canvas.setStrokeColor(theme.TONE_COLORS["primary"])
    canvas.lines([(12, 27, 20, 45), (20, 45, 29, 31)])
    canvas.setStrokeColor(theme.ACCENT_COLOR)
    canvas.lines([(29, 31, 37, 45), (37, 45, 52, 18)])
    canvas.restoreState()
