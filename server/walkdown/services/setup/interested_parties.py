"""Interested parties: the people who get completion notices."""

from dataclasses import dataclass
from uuid import UUID

from walkdown.domain.enums import NoticeChannel
from walkdown.extensions import db
from walkdown.models import InterestedParty


@dataclass(frozen=True)
class PartyValues:
    """An `account_id` of None subscribes the party to every account."""

    name: str
    channel: NoticeChannel
    address: str
    account_id: UUID | None = None
    notify_on_inspection: bool = True
    notify_on_work_order: bool = True


def save_party(values: PartyValues, party: InterestedParty | None = None) -> InterestedParty:
    party = party or InterestedParty()
    party.name = values.name
    party.channel = values.channel
    party.address = values.address
    party.account_id = values.account_id
    party.notify_on_inspection = values.notify_on_inspection
    party.notify_on_work_order = values.notify_on_work_order
    db.session.add(party)
    db.session.commit()
    return party


def set_party_active(party: InterestedParty, active: bool) -> None:
    party.active = active
    db.session.commit()
