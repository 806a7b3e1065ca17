import re
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from pypdf import PdfReader

from tests.factories import (
    build_question,
    create_inspection,
    create_photo,
    create_template,
    create_work_order,
)
from tests.payloads import build_jpeg
from walkdown.domain import limits
from walkdown.domain.enums import PhotoOwnerType
from walkdown.services.inspection_pdf import (
    MAX_PDF_BYTES,
    photos,
    render_inspection_pdf,
    text_budget,
    theme,
)
from walkdown.services.inspection_reports import load_inspection_report


def render_pdf(tenant, inspection):
    return render_inspection_pdf(load_inspection_report(tenant, inspection.id))


def extract_text(pdf):
    return " ".join(" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(pdf)).pages)


def list_images(pdf):
    return [image.image for page in PdfReader(BytesIO(pdf)).pages for image in page.images]


def create_photo_answer(photo_count, content):
    answer_id = uuid4()
    photo_ids = [
        str(create_photo(answer_id, PhotoOwnerType.ANSWER, content=content).id)
        for _ in range(photo_count)
    ]
    return {"id": str(answer_id), "value": True, "photoIds": photo_ids}


def build_noisy_jpeg():
    """Noise compresses worse than any real photo of the same size."""
    buffer = BytesIO()
    Image.effect_noise((480, 360), 80).convert("RGB").save(buffer, "JPEG", quality=80)
    return buffer.getvalue()


def test_pdf_names_the_inspection_and_its_score(tenant):
    text = extract_text(render_pdf(tenant, create_inspection()))

    assert "Monthly fire safety check Northside Middle School" in text
    assert "100.0% Inspector Dana Reyes" in text


def test_pdf_shows_a_failed_answer_with_its_note_and_work_order(tenant):
    inspection = create_inspection(values=[{"value": False, "note": "East door"}])
    work_order = create_work_order(
        source_inspection_id=inspection.id, source_question_id=inspection.answers[0].question_id
    )

    text = extract_text(render_pdf(tenant, inspection))

    assert f"No · Failed Note: East door {work_order.display_number} {work_order.title}" in text


@pytest.mark.parametrize(
    "note",
    ["Łódź Straße Việt", "Проверка", "Έλεγχος", "厨房", "チェック", "점검", "<b>a</b> &amp;"],
)
def test_note_is_rendered_literally(tenant, note):
    inspection = create_inspection(values=[{"value": True, "note": note}])

    assert note in extract_text(render_pdf(tenant, inspection))


def test_character_without_a_glyph_is_shown_as_a_box(tenant):
    inspection = create_inspection(values=[{"value": True, "note": "Fixed 👍"}])

    assert "Fixed □" in extract_text(render_pdf(tenant, inspection))


def test_long_text_without_spaces_is_wrapped(tenant):
    inspection = create_inspection(values=[{"value": True, "note": "厨" * limits.MAX_NOTE_LENGTH}])

    lines = re.findall("厨+", extract_text(render_pdf(tenant, inspection)))

    assert len(lines) > 1
    assert len("".join(lines)) == limits.MAX_NOTE_LENGTH


def test_text_taller_than_a_page_is_split(tenant):
    question = build_question(type="text", text="?\n" * (limits.MAX_QUESTION_TEXT_LENGTH // 2))
    inspection = create_inspection(create_template([question]), ["line\n" * 300])

    assert extract_text(render_pdf(tenant, inspection)).count("line") == 300


def test_few_photos_keep_their_full_size(tenant):
    inspection = create_inspection(values=[create_photo_answer(1, build_jpeg(1600, 1200))])

    assert [image.size for image in list_images(render_pdf(tenant, inspection))] == [(1600, 1200)]


def test_one_hundred_photos_fit_the_size_limit(tenant):
    content = build_noisy_jpeg()
    template = create_template([build_question() for _ in range(20)])
    inspection = create_inspection(template, [create_photo_answer(5, content) for _ in range(20)])

    pdf = render_pdf(tenant, inspection)

    assert len(pdf) <= MAX_PDF_BYTES < 100 * len(content)
    assert len(list_images(pdf)) == 100


def test_photos_beyond_the_budget_are_counted_in_the_text(tenant, monkeypatch):
    monkeypatch.setattr(photos, "PHOTO_BUDGET_BYTES", 0)
    inspection = create_inspection(values=[create_photo_answer(2, build_jpeg())])

    assert "2 photos not included" in extract_text(render_pdf(tenant, inspection))


def test_text_beyond_the_budget_is_truncated_and_the_answer_is_kept(tenant, monkeypatch):
    monkeypatch.setattr(text_budget, "TEXT_BUDGET_BYTES", 200)
    inspection = create_inspection(values=[{"value": False, "note": "dark " * 400}])

    text = extract_text(render_pdf(tenant, inspection))

    assert re.search(r"Long text is shortened .* No · Failed Note: (dark ){24}dark…", text)


def test_pdf_over_the_size_limit_omits_its_photos(tenant, monkeypatch):
    max_bytes = 60_000
    monkeypatch.setattr("walkdown.services.inspection_pdf.MAX_PDF_BYTES", max_bytes)
    inspection = create_inspection(values=[create_photo_answer(1, build_noisy_jpeg())])

    pdf = render_pdf(tenant, inspection)

    assert len(pdf) <= max_bytes
    assert "1 photo not included" in extract_text(pdf)


@pytest.mark.parametrize("note", ["检查", "チェック", "점검"])
def test_cjk_text_embeds_its_font(tenant, note):
    pdf = render_pdf(tenant, create_inspection(values=[{"value": True, "note": note}]))

    # A subset's name has a prefix that ends with a plus sign.
    assert f"+{theme.CJK_FONT}".encode() in pdf
