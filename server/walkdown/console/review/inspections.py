"""The inspection list, its exports, and each inspection's report."""

import io
from uuid import UUID

from flask import Blueprint, Response, render_template, request, send_file

from walkdown.console.access import get_tenant
from walkdown.console.last_list import remember_list_url
from walkdown.console.request_arguments import get_page_number, get_record_argument, get_search_text
from walkdown.console.review.csv_response import build_csv_response
from walkdown.console.review.period_filter import get_period_choice
from walkdown.models import Account
from walkdown.services.choices import list_all_templates
from walkdown.services.inspection_pdf import build_pdf_file_name, render_inspection_pdf
from walkdown.services.inspection_reports import load_inspection_report
from walkdown.services.review import exports, inspection_lists
from walkdown.services.review.inspection_lists import InspectionFilter

HAS_FAILED_ANSWERS_BY_RESULT = {"failed": True, "passed": False}

blueprint = Blueprint("inspections", __name__, url_prefix="/inspections")


@blueprint.get("")
def list_inspections() -> str:
    remember_list_url()
    inspection_filter = _get_filter()
    question_id = inspection_filter.failed_question_id
    return render_template(
        "console/inspections/list.html",
        page=inspection_lists.list_inspections(inspection_filter, get_page_number()),
        is_filtered=inspection_filter != InspectionFilter(),
        account=get_record_argument(Account, "account"),
        template_options=[(template.id, template.name) for template in list_all_templates()],
        period_choice=get_period_choice(),
        failed_question_text=question_id
        and inspection_lists.find_failed_question_text(question_id),
    )


@blueprint.get("/inspections.csv")
def export_inspections() -> Response:
    rows = exports.export_inspections(_get_filter(), get_tenant().time_zone)
    return build_csv_response("inspections", rows)


@blueprint.get("/answers.csv")
def export_answers() -> Response:
    rows = exports.export_answers(_get_filter(), get_tenant().time_zone)
    return build_csv_response("answers", rows)


@blueprint.get("/<uuid:inspection_id>")
def show_report(inspection_id: UUID) -> str:
    report = load_inspection_report(get_tenant(), inspection_id)
    return render_template(
        "console/inspections/report.html", report=report, inspection=report.inspection
    )


@blueprint.get("/<uuid:inspection_id>/report.pdf")
def download_pdf(inspection_id: UUID) -> Response:
    report = load_inspection_report(get_tenant(), inspection_id)
    return send_file(
        io.BytesIO(render_inspection_pdf(report)),
        as_attachment=True,
        download_name=build_pdf_file_name(report),
    )


def _get_filter() -> InspectionFilter:
    period_choice = get_period_choice()
    return InspectionFilter(
        search_text=get_search_text(),
        account_id=request.args.get("account", type=UUID),
        template_id=request.args.get("template", type=UUID),
        period=period_choice.period if period_choice else None,
        has_failed_answers=HAS_FAILED_ANSWERS_BY_RESULT.get(request.args.get("result", "")),
        failed_question_id=request.args.get("question", type=UUID),
    )
