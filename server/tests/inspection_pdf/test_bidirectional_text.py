"""A display line lists its characters from left to right."""

import re
import unicodedata

from reportlab.lib.enums import TA_RIGHT

from tests.factories import build_question, create_inspection, create_template
from tests.inspection_pdf.steps import extract_text, render_pdf
from walkdown.services.inspection_pdf.elements import build_text

WORD = "שלום"
REVERSED_WORD = WORD[::-1]


def build_paragraph(text, width=500):
    flowable = build_text(text)
    flowable.wrap(width, available_height=1000)
    return flowable.paragraph


def list_display_lines(text, width=500):
    return re.sub("</?font[^>]*>", "", build_paragraph(text, width).text).split("<br/>")


def test_numbers_keep_their_order_in_right_to_left_text():
    assert list_display_lines(f"{WORD} (12).") == [f".(12) {REVERSED_WORD}"]


def test_latin_sentence_keeps_its_direction():
    assert list_display_lines(f"Ask {WORD} today.") == [f"Ask {REVERSED_WORD} today."]


def test_first_words_are_on_the_first_line():
    lines = list_display_lines(f"{WORD} 1 {WORD} 2 {WORD} 3", width=40)

    assert lines == [f"{number} {REVERSED_WORD}" for number in (1, 2, 3)]


def test_wrapped_text_is_aligned_right():
    assert build_paragraph(f"{WORD} " * 10, width=40).style.alignment == TA_RIGHT


def test_arabic_letters_are_joined():
    [line] = list_display_lines("فحص")

    forms = [unicodedata.decomposition(character).split()[0] for character in line]
    assert forms == ["<final>", "<medial>", "<initial>"]


def test_vowel_marks_are_omitted():
    assert list_display_lines("שָׁלוֹם") == [REVERSED_WORD]


def test_text_taller_than_a_page_is_split(tenant):
    template = create_template([build_question(type="text")])
    inspection = create_inspection(template, [f"{WORD}\n" * 300])

    assert extract_text(render_pdf(tenant, inspection)).count(WORD[0]) == 300
