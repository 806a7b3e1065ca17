"""The start of the PDF: what was inspected, the score and the failed answers."""

from reportlab.platypus import Flowable, Spacer

from walkdown.domain.formatting import format_instant, format_score, get_score_tone
from walkdown.services.inspection_pdf import theme
from walkdown.services.inspection_pdf.answers import build_heading, build_question_row
from walkdown.services.inspection_pdf.elements import build_cell_text, build_row, build_tag
from walkdown.services.inspection_reports import InspectionReport

SCORE_WIDTH = 136
TRUNCATION_TEXT = "Long text is shortened in this file. The console has all of it."


def build_summary(report: InspectionReport, is_truncated: bool) -> list[Flowable]:
    flowables = [_build_title_row(report), Spacer(0, 8), _build_fact_row(report), Spacer(0, 6)]
    if is_truncated:
        flowables.append(build_cell_text(TRUNCATION_TEXT, theme.CAPTION))
    if failed_items := report.failed_items:
        count_text = f"{len(failed_items)} of {len(report.items)}"
        flowables += build_heading("Failed answers", count_text, "error")
        for item in failed_items:
            flowables += [build_question_row(item), Spacer(0, 6)]
    return flowables


def _build_title_row(report: InspectionReport) -> Flowable:
    inspection = report.inspection
    account = inspection.account
    title = [
        build_cell_text(inspection.version.name, theme.TITLE),
        Spacer(0, 4),
        build_cell_text(account.name, theme.STRONG),
        build_cell_text(" · ".join(filter(None, [account.code, account.address])), theme.CAPTION),
    ]
    score = inspection.score_percent
    score_tag = build_tag(format_score(score), get_score_tone(score), font_size=22)
    return build_row([title, score_tag], ["*", SCORE_WIDTH])


def _build_fact_row(report: InspectionReport) -> Flowable:
    inspection = report.inspection
    facts = {
        "Inspector": inspection.inspector.display_name,
        "Started": format_instant(inspection.started_at, report.tenant.zone_info),
        "Completed": format_instant(inspection.completed_at, report.tenant.zone_info),
        "Template": f"Version {inspection.template_version}",
    }
    cells = [
        [build_cell_text(label, theme.CAPTION), build_cell_text(value, theme.STRONG)]
        for label, value in facts.items()
    ]
    return build_row(cells, ["*", 166, 166, 60])
