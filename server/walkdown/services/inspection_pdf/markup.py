"""Users' text as ReportLab paragraph markup, in fonts that have its characters."""

import re
import unicodedata
from collections.abc import Iterator
from functools import lru_cache
from itertools import groupby
from operator import itemgetter
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle

from walkdown.services.inspection_pdf import theme

# Inter's own placeholder glyph is blank, which would hide that text is missing.
MISSING_GLYPH = "\N{WHITE SQUARE}"
# Joiners, direction controls, variation selectors, keycaps, skin tones and emoji tags. They only
# modify other characters, but ReportLab would draw a glyph for each.
MODIFIER_PATTERN = re.compile(
    "[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\u20e3\ufe00-\ufe0f\ufeff"
    "\U0001f3fb-\U0001f3ff\U000e0020-\U000e007f]"
)


def convert_to_markup(text: str, font_name: str) -> str:
    parts = [
        escape(run) if run_font_name == font_name else _format_font_tag(run, run_font_name)
        for run_font_name, run in _split_by_font(text, font_name)
    ]
    return "".join(parts).replace("\n", "<br/>")


def measure_text_width(text: str, style: ParagraphStyle) -> float:
    return sum(
        theme.load_font(font_name).stringWidth(run, style.fontSize)
        for font_name, run in _split_by_font(text, style.fontName)
    )


def _format_font_tag(text: str, font_name: str) -> str:
    return f'<font name="{font_name}">{escape(text)}</font>'


def _split_by_font(text: str, preferred_font_name: str) -> Iterator[tuple[str, str]]:
    """Yield `(font name, text)` for each run of characters that share a font."""
    characters = MODIFIER_PATTERN.sub("", unicodedata.normalize("NFC", text))
    font_names = _list_font_names(characters, preferred_font_name)
    for font_name, pairs in groupby(zip(font_names, characters, strict=True), itemgetter(0)):
        run = "".join(character for _, character in pairs)
        yield (font_name, run) if font_name else (preferred_font_name, MISSING_GLYPH * len(run))


def _list_font_names(text: str, preferred_font_name: str) -> list[str | None]:
    """Return the font of each character, or None where no font has it."""
    font_names = [_find_font_name(character, preferred_font_name) for character in text]
    # A space joins the run around it, because ReportLab is slow on a paragraph with many runs.
    for index in range(1, len(text) - 1):
        previous_font_name, next_font_name = font_names[index - 1], font_names[index + 1]
        if text[index] == " " and previous_font_name and previous_font_name == next_font_name:
            font_names[index] = previous_font_name
    return font_names


@lru_cache(maxsize=4096)
def _find_font_name(character: str, preferred_font_name: str) -> str | None:
    if character.isascii():
        return preferred_font_name
    for font_name in (preferred_font_name, *theme.FALLBACK_FONTS):
        if ord(character) in theme.load_font(font_name).face.charToGlyph:
            return font_name
    return None
