"""The scheduled inspections behind the dashboard's counts."""

from flask import Blueprint, render_template, request

from walkdown.console.access import get_tenant
from walkdown.console.request_arguments import get_page_number, get_record_argument
from walkdown.console.review.period_filter import get_period_choice_or_default
from walkdown.models import Account
from walkdown.services.review import occurrence_lists
from walkdown.services.review.occurrence_lists import OccurrenceFilter, OccurrenceOutcome

blueprint = Blueprint("occurrences", __name__)


@blueprint.get("/scheduled-inspections")
def list_occurrences() -> str:
    account = get_record_argument(Account, "account")
    period_choice = get_period_choice_or_default()
    outcome = request.args.get("outcome", OccurrenceOutcome.MISSED, type=OccurrenceOutcome)
    occurrence_filter = OccurrenceFilter(
        get_tenant().today, period_choice.period, account.id if account else None
    )
    page = occurrence_lists.list_occurrences(occurrence_filter, outcome, get_page_number())
    return render_template(
        "console/occurrences/list.html",
        page=page,
        counts=occurrence_lists.count_occurrences_by_outcome(occurrence_filter),
        inspection_ids=occurrence_lists.find_first_inspection_ids(row[0] for row in page.items),
        outcome=outcome,
        account=account,
        period_choice=period_choice,
    )
