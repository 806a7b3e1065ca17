from uuid import UUID

from flask import Blueprint, flash, redirect, render_template
from flask.typing import ResponseReturnValue

from walkdown.console.fields import render_form
from walkdown.console.last_list import build_return_url, remember_list_url
from walkdown.console.setup.list_query import get_list_query
from walkdown.console.setup.messages import flash_status_change
from walkdown.console.setup.party_form import PartyForm
from walkdown.models import InterestedParty
from walkdown.services.notices.delivery import NoticeDeliveryError, send_test_message
from walkdown.services.records import get_record
from walkdown.services.setup import lists
from walkdown.services.setup.interested_parties import save_party, set_party_active

blueprint = Blueprint("parties", __name__, url_prefix="/parties")


@blueprint.get("")
def list_parties() -> ResponseReturnValue:
    remember_list_url()
    query = get_list_query()
    page = lists.list_parties(query)
    return render_template("setup/party_list.html", query=query, page=page)


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<uuid:party_id>", methods=["GET", "POST"])
def edit_party(party_id: UUID | None = None) -> ResponseReturnValue:
    party = get_record(InterestedParty, party_id) if party_id else None
    form = PartyForm(party)
    if form.validate_on_submit():
        party = save_party(form.build_values(), party)
        flash(f"Saved {party.name}.")
        return redirect(build_return_url(".list_parties"))
    return render_form("setup/party_form.html", form, party=party)


@blueprint.post("/<uuid:party_id>/test-message")
def send_test(party_id: UUID) -> ResponseReturnValue:
    party = get_record(InterestedParty, party_id)
    try:
        send_test_message(party)
    except NoticeDeliveryError as error:
        flash(f"The test message wasn’t sent. {error}", "error")
    else:
        flash(f"Sent a test message to {party.address}.")
    return redirect(build_return_url(".list_parties"))


@blueprint.post("/<uuid:party_id>/activate", defaults={"active": True})
@blueprint.post("/<uuid:party_id>/deactivate", defaults={"active": False})
def change_status(party_id: UUID, active: bool) -> ResponseReturnValue:
    party = get_record(InterestedParty, party_id)
    set_party_active(party, active)
    flash_status_change(party.name, active)
    return redirect(build_return_url(".list_parties"))
