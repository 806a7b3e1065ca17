"""Users' text as ReportLab paragraph markup, in fonts that have its characters."""

import unicodedata
from functools import partial
from itertools import groupby
from xml.sax.saxutils import escape

from walkdown.services.inspection_pdf import theme

# Inter's own placeholder glyph is blank, which would hide that text is missing.
MISSING_GLYPH = "\N{WHITE SQUARE}"


def convert_to_markup(text: str, font_name: str) -> str:
    parts = []
    runs = groupby(unicodedata.normalize("NFC", text), partial(_find_font_name, font_name))
    for run_font_name, characters in runs:
        run = escape("".join(characters))
        if run_font_name is None:
            parts.append(MISSING_GLYPH * len(run))
        elif run_font_name == font_name:
            parts.append(run)
        else:
            parts.append(f'<font name="{run_font_name}">{run}</font>')
    return "".join(parts).replace("\n", "<br/>")


def _find_font_name(preferred_font_name: str, character: str) -> str | None:
    if character.isascii():
        return preferred_font_name
    for font_name in (preferred_font_name, theme.CJK_FONT):
        if ord(character) in theme.load_font(font_name).face.charToGlyph:
            return font_name
    return None
