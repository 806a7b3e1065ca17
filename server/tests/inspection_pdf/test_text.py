import re

import pytest

from tests.factories import build_question, create_inspection, create_template
from tests.inspection_pdf.steps import extract_text, render_pdf
from walkdown.domain import limits
from walkdown.services.inspection_pdf.markup import convert_to_markup


@pytest.mark.parametrize(
    "note",
    ["Łódź Straße Việt", "Проверка", "Έλεγχος", "厨房", "チェック", "점검", "<b>a</b> &amp;"],
)
def test_note_is_rendered_literally(tenant, note):
    inspection = create_inspection(values=[{"value": True, "note": note}])

    assert note in extract_text(render_pdf(tenant, inspection))


def test_character_without_a_glyph_is_shown_as_a_box(tenant):
    inspection = create_inspection(values=[{"value": True, "note": "Fixed क"}])

    assert "Fixed □" in extract_text(render_pdf(tenant, inspection))


@pytest.mark.parametrize(
    ("note", "expected_font_name"),
    [
        ("检查", "WenQuanYiMicroHei"),
        ("チェック", "WenQuanYiMicroHei"),
        ("점검", "WenQuanYiMicroHei"),
        ("فحص", "NotoSansArabic"),
        ("בדיקה", "NotoSansHebrew"),
        ("👍", "NotoEmoji"),
    ],
)
def test_note_embeds_the_font_of_its_script(tenant, note, expected_font_name):
    pdf = render_pdf(tenant, create_inspection(values=[{"value": True, "note": note}]))

    # A subset's name has a prefix that ends with a plus sign.
    assert f"+{expected_font_name}".encode() in pdf


def test_emoji_modifiers_are_not_drawn():
    assert convert_to_markup("👍🏽⚠️", "Inter-Regular") == convert_to_markup("👍⚠", "Inter-Regular")


def test_words_in_a_fallback_font_form_one_run():
    assert convert_to_markup("점검 결과 이상 없음", "Inter-Regular").count("<font") == 1


def test_long_text_without_spaces_is_wrapped(tenant):
    inspection = create_inspection(values=[{"value": True, "note": "厨" * limits.MAX_NOTE_LENGTH}])

    lines = re.findall("厨+", extract_text(render_pdf(tenant, inspection)))

    assert len(lines) > 1
    assert len("".join(lines)) == limits.MAX_NOTE_LENGTH


def test_text_taller_than_a_page_is_split(tenant):
    question = build_question(type="text", text="?\n" * (limits.MAX_QUESTION_TEXT_LENGTH // 2))
    inspection = create_inspection(create_template([question]), ["line\n" * 300])

    assert extract_text(render_pdf(tenant, inspection)).count("line") == 300
