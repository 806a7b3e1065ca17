"""Users' text as ReportLab paragraph markup, in fonts that have its characters."""

import re
import unicodedata
from xml.sax.saxutils import escape

from walkdown.services.inspection_pdf import theme

# Inter's own placeholder glyph is blank, which would hide that text is missing.
MISSING_GLYPH = "\N{WHITE SQUARE}"
NON_ASCII_PATTERN = re.compile(r"[^\x00-\x7f]")
FALLBACK_PATTERNS_BY_FONT = {
    theme.CHINESE_FONT: re.compile("[\u3000-\u303f\u3400-\u9fff\uff00-\uff60]"),
    theme.JAPANESE_FONT: re.compile("[\u3040-\u30ff\uff61-\uff9f]"),
    theme.KOREAN_FONT: re.compile("[\u3130-\u318f\uac00-\ud7af]"),
}


def convert_to_markup(text: str, font_name: str) -> str:
    markup = escape(unicodedata.normalize("NFC", text)).replace("\n", "<br/>")
    return NON_ASCII_PATTERN.sub(lambda match: _convert_character(match[0], font_name), markup)


def _convert_character(character: str, font_name: str) -> str:
    if ord(character) in theme.load_embedded_font(font_name).face.charToGlyph:
        return character
    for fallback_font_name, pattern in FALLBACK_PATTERNS_BY_FONT.items():
        if pattern.match(character):
            return f'<font name="{fallback_font_name}">{character}</font>'
    return MISSING_GLYPH
