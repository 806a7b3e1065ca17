import re
from io import BytesIO
from uuid import uuid4

from PIL import Image
from pypdf import PdfReader

from tests.factories import (
    build_question,
    create_inspection,
    create_photo,
    create_template,
    create_work_order,
)
from tests.inspection_pdf.steps import extract_text, render_pdf
from tests.payloads import build_jpeg
from walkdown.domain.enums import PhotoOwnerType
from walkdown.services.inspection_pdf import (
    MAX_PDF_BYTES,
    photos,
    text_budget,
)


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
