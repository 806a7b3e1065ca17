"""Steps that the PDF tests share."""

from io import BytesIO

from pypdf import PdfReader

from walkdown.services.inspection_pdf import render_inspection_pdf
from walkdown.services.inspection_reports import load_inspection_report


def render_pdf(tenant, inspection):
    return render_inspection_pdf(load_inspection_report(tenant, inspection.id))


def extract_text(pdf):
    return " ".join(" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(pdf)).pages)
