from datetime import date
from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, request
from flask.typing import ResponseReturnValue

from walkdown.console.access import get_tenant
from walkdown.console.account_search import serialize_accounts
from walkdown.console.fields import render_form
from walkdown.console.last_list import build_return_url, remember_list_url
from walkdown.console.setup.fields import catch_field_errors
from walkdown.console.setup.list_query import get_list_query
from walkdown.console.setup.messages import flash_status_change
from walkdown.console.setup.recurrence_text import describe_recurrence
from walkdown.console.setup.schedule_form import RecurrenceForm, ScheduleForm
from walkdown.domain.formatting import format_day
from walkdown.domain.limits import MAX_ACCOUNTS_PER_SCHEDULE
from walkdown.domain.recurrence import list_next_due_dates
from walkdown.models import Schedule
from walkdown.services.records import get_record
from walkdown.services.setup import lists
from walkdown.services.setup.accounts import list_active_accounts
from walkdown.services.setup.groups import list_group_summaries
from walkdown.services.setup.occurrences import get_recurrence
from walkdown.services.setup.schedules import (
    TOO_MANY_ACCOUNTS_MESSAGE,
    save_schedule,
    set_schedule_active,
)

PREVIEW_DATE_COUNT = 5

blueprint = Blueprint("schedules", __name__, url_prefix="/schedules")


@blueprint.app_template_filter("recurrence_text")
def describe_schedule(schedule: Schedule) -> str:
    return describe_recurrence(get_recurrence(schedule))


@blueprint.app_template_filter("next_due_date")
def get_next_due_date(schedule: Schedule) -> date:
    return list_next_due_dates(get_recurrence(schedule), get_tenant().today, count=1)[0]


@blueprint.get("")
def list_schedules() -> ResponseReturnValue:
    remember_list_url()
    query = get_list_query()
    page = lists.list_schedules(query)
    return render_template("setup/schedule_list.html", query=query, page=page)


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:schedule_id>", methods=["GET", "POST"])
def edit_schedule(schedule_id: UUID | None = None) -> ResponseReturnValue:
    schedule = get_record(Schedule, schedule_id) if schedule_id else None
    form = ScheduleForm(schedule)
    if form.validate_on_submit():
        with catch_field_errors(form):
            save_schedule(form.build_values(), schedule)
            flash("Saved the schedule.")
            return redirect(build_return_url(".list_schedules"))
    return render_form(
        "setup/schedule_form.html", form, schedule=schedule, group_summaries=list_group_summaries()
    )


@blueprint.get("/due-dates")
def preview_due_dates() -> ResponseReturnValue:
    """Return the HTML fragment that lists the next due dates of the form's current values."""
    form = RecurrenceForm(formdata=request.args)
    if not form.validate():
        return render_template("setup/due_dates.html", due_dates=[])
    recurrence = form.build_recurrence()
    return render_template(
        "setup/due_dates.html",
        format_day=format_day,
        description=describe_recurrence(recurrence),
        due_dates=list_next_due_dates(recurrence, get_tenant().today, PREVIEW_DATE_COUNT),
    )


@blueprint.get("/accounts")
def list_accounts_to_add() -> ResponseReturnValue:
    group_id = request.args.get("group", type=UUID)
    accounts = list_active_accounts(group_id, max_count=MAX_ACCOUNTS_PER_SCHEDULE + 1)
    if len(accounts) > MAX_ACCOUNTS_PER_SCHEDULE:
        return {"message": TOO_MANY_ACCOUNTS_MESSAGE}, 422
    return {"accounts": serialize_accounts(accounts)}


@blueprint.post("/<uuid:schedule_id>/activate", defaults={"active": True})
@blueprint.post("/<uuid:schedule_id>/deactivate", defaults={"active": False})
def change_status(schedule_id: UUID, active: bool) -> ResponseReturnValue:
    set_schedule_active(get_record(Schedule, schedule_id), active)
    flash_status_change("the schedule", active)
    return redirect(build_return_url(".list_schedules"))
