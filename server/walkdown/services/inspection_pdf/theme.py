"""The PDF's page size, colours and fonts. Lengths are in points."""

from functools import cache
from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

PAGE_SIZE = A4
MARGIN = 44
CONTENT_WIDTH = PAGE_SIZE[0] - 2 * MARGIN
HEADER_HEIGHT = 50
FOOTER_HEIGHT = 52

HEADER_COLOR = HexColor("#0D2240")
ACCENT_COLOR = HexColor("#F2A516")
BORDER_COLOR = HexColor("#DFE4EC")
TONE_COLORS = {
    "neutral": HexColor("#566377"),
    "primary": HexColor("#0B55A8"),
    "success": HexColor("#13743F"),
    "warning": HexColor("#8F4E00"),
    "error": HexColor("#BC2A1E"),
}
TONE_CONTAINER_COLORS = {
    "neutral": HexColor("#F1F3F8"),
    "primary": HexColor("#E5EFFB"),
    "success": HexColor("#E2F5EA"),
    "warning": HexColor("#FFF1D6"),
    "error": HexColor("#FDEAE7"),
}

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "Inter-Regular"
SEMIBOLD_FONT = "Inter-SemiBold"
CJK_FONT = "WenQuanYiMicroHei"
# Each is loaded only when those before it lack a character, so the largest is last.
FALLBACK_FONTS = ("NotoSansHebrew-Regular", "NotoSansArabic-Regular", "NotoEmoji-Regular", CJK_FONT)

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=10, leading=14, textColor=HexColor("#121A26")
)
STRONG = BODY.clone("strong", fontName=SEMIBOLD_FONT)
CAPTION = BODY.clone("caption", fontSize=9, leading=13, textColor=TONE_COLORS["neutral"])
HEADING = STRONG.clone("heading", fontSize=13, leading=17)
TITLE = STRONG.clone("title", fontSize=21, leading=26)


@cache
def load_font(font_name: str) -> TTFont:
    """Read the font and register it with ReportLab, which embeds only the glyphs in use."""
    [path] = FONT_DIRECTORY.glob(f"{font_name}.tt[cf]")
    font = TTFont(font_name, path)
    registerFont(font)
    return font
