from flask import Blueprint, render_template

from walkdown.console.access import get_tenant
from walkdown.console.request_arguments import get_record_argument
from walkdown.console.review.period_filter import get_period_choice_or_default
from walkdown.models import Account
from walkdown.services.review.dashboard import load_dashboard

blueprint = Blueprint("dashboard", __name__)


@blueprint.get("/")
def show_dashboard() -> str:
    return _render_dashboard("console/dashboard/page.html")


@blueprint.get("/dashboard-panels")
def show_panels() -> str:
    """The fragment that an open dashboard fetches after each `changed` event."""
    return _render_dashboard("console/dashboard/panels.html")


def _render_dashboard(template_name: str) -> str:
    account = get_record_argument(Account, "account")
    period_choice = get_period_choice_or_default()
    dashboard = load_dashboard(
        period_choice.period, account.id if account else None, get_tenant().today
    )
    return render_template(
        template_name, dashboard=dashboard, account=account, period_choice=period_choice
    )
