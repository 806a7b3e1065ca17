"""Text that has Arabic or Hebrew. ReportLab cannot reorder a paragraph that mixes fonts."""

import textwrap
import unicodedata

from arabic_reshaper import reshape
from bidi import get_base_level, get_display
from reportlab.lib.enums import TA_LEFT, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph

from walkdown.services.inspection_pdf.markup import convert_to_markup, measure_text_width

RIGHT_TO_LEFT_BIDI_CLASSES = ("R", "AL")


def has_right_to_left_text(text: str) -> bool:
    return any(
        unicodedata.bidirectional(character) in RIGHT_TO_LEFT_BIDI_CLASSES for character in text
    )


class BidirectionalParagraph(Flowable):
    """Breaks the lines in reading order, then puts each line's characters in display order."""

    def __init__(self, text: str, style: ParagraphStyle) -> None:
        super().__init__()
        self.text = reshape(_remove_combining_marks(text))
        self.style = style
        self.paragraph_width: float | None = None

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        if available_width != self.paragraph_width:
            self.paragraph = self._build_paragraph(available_width)
            self.paragraph_width = available_width
        return self.paragraph.wrap(available_width, available_height)

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        self.wrap(available_width, available_height)
        return [*self.paragraph.split(available_width, available_height)]

    def draw(self) -> None:
        self.paragraph.drawOn(self.canv, 0, 0)

    def _build_paragraph(self, available_width: float) -> Paragraph:
        style = self.style
        max_width = available_width - style.leftIndent - style.rightIndent
        display_lines = []
        for text in self.text.split("\n"):
            direction = "R" if has_right_to_left_text(text) and get_base_level(text) else "L"
            lines = _break_lines(text, max_width, style)
            display_lines += [get_display(line, base_dir=direction) for line in lines]
            if direction == "R" and len(lines) > 1 and style.alignment == TA_LEFT:
                style = style.clone("right to left", alignment=TA_RIGHT)
        return Paragraph(convert_to_markup("\n".join(display_lines), style.fontName), style)


def _remove_combining_marks(text: str) -> str:
    """Remove vowel marks, which ReportLab would position on the wrong letter."""
    characters = unicodedata.normalize("NFC", text)
    return "".join(character for character in characters if not unicodedata.combining(character))


def _break_lines(text: str, max_width: float, style: ParagraphStyle) -> list[str]:
    text_width = measure_text_width(text, style)
    if text_width <= max_width:
        return [text]
    # `textwrap` counts characters, so start from the mean width and shorten until every line fits.
    max_length = int(len(text) * max_width / text_width) + 1
    while True:
        lines = textwrap.wrap(text, max_length)
        if max_length == 1 or all(measure_text_width(line, style) <= max_width for line in lines):
            return lines
        max_length = max(int(max_length * 0.95), 1)
