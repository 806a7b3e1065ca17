"""A work order's page, and the actions that are submitted from it."""

from uuid import UUID

from flask import Blueprint, flash, redirect, url_for
from flask.typing import ResponseReturnValue

from walkdown.console.access import get_user
from walkdown.console.fields import Assignee, render_form
from walkdown.console.fields.assignees import UNKNOWN_ASSIGNEE_MESSAGE
from walkdown.console.review.photo_uploads import store_uploaded_photos
from walkdown.console.review.work_order_forms import AssignForm, CommentForm, VersionedForm
from walkdown.errors import StaleWorkOrderError, ValidationFailedError
from walkdown.models import WorkOrder
from walkdown.services.records import get_record
from walkdown.services.review.work_order_history import list_history
from walkdown.services.work_orders import actions, comments

blueprint = Blueprint("work_order_page", __name__, url_prefix="/work-orders/<uuid:work_order_id>")


@blueprint.route("", methods=["GET", "POST"])
def show_work_order(work_order_id: UUID) -> ResponseReturnValue:
    """A POST adds a comment."""
    work_order = get_record(WorkOrder, work_order_id)
    form = CommentForm()
    if form.validate_on_submit():
        comments.add_comment(get_user(), work_order_id, form.data["body"])
        flash("Comment added.")
        return redirect_to_work_order(work_order_id)
    return render_form(
        "console/work_orders/page.html",
        form,
        work_order=work_order,
        assign_form=AssignForm(formdata=None, assignee=get_assignee(work_order)),
        history=list_history(work_order),
    )


@blueprint.post("/assign")
def assign_work_order(work_order_id: UUID) -> ResponseReturnValue:
    form = AssignForm(assignee=get_assignee(get_record(WorkOrder, work_order_id)))
    if not form.validate():
        flash(UNKNOWN_ASSIGNEE_MESSAGE, "error")
        return redirect_to_work_order(work_order_id)
    try:
        actions.edit_work_order(
            get_user(), work_order_id, form.data["base_version"], form.get_values()
        )
        flash("Assignment saved.")
    except (StaleWorkOrderError, ValidationFailedError) as error:
        flash(f"The assignment was not saved. {error.message}", "error")
    return redirect_to_work_order(work_order_id)


@blueprint.post("/reopen")
def reopen_work_order(work_order_id: UUID) -> ResponseReturnValue:
    try:
        base_version = VersionedForm().data["base_version"]
        actions.reopen_work_order(get_user(), work_order_id, base_version)
        flash("Work order reopened.")
    except (StaleWorkOrderError, ValidationFailedError) as error:
        flash(f"The work order was not reopened. {error.message}", "error")
    return redirect_to_work_order(work_order_id)


@blueprint.post("/photos")
def add_photos(work_order_id: UUID) -> ResponseReturnValue:
    work_order = get_record(WorkOrder, work_order_id)
    try:
        store_uploaded_photos(work_order.id)
        flash("Photos saved.")
    except ValidationFailedError as error:
        flash(error.message, "error")
    return redirect_to_work_order(work_order_id)


def redirect_to_work_order(work_order_id: UUID) -> ResponseReturnValue:
    return redirect(url_for("console.work_order_page.show_work_order", work_order_id=work_order_id))


def get_assignee(work_order: WorkOrder) -> Assignee:
    return Assignee(work_order.assignee_resource_id, work_order.assignee_group_id)
