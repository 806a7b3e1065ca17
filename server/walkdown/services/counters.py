"""Per-tenant counters. An increment locks the counter's row until the transaction ends."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from walkdown.extensions import db
from walkdown.models import Counter

CHANGE_COUNTER = "change"
WORK_ORDER_COUNTER = "work_order"

_INCREMENT_STATEMENT = (
    insert(Counter)
    .on_conflict_do_update(index_elements=["tenant_id", "name"], set_={"value": Counter.value + 1})
    .returning(Counter.value)
)


def increment_counter(name: str) -> int:
    return db.session.scalars(_INCREMENT_STATEMENT, {"name": name, "value": 1}).one()


def get_counter_value(name: str) -> int:
    return db.session.scalar(select(Counter.value).where(Counter.name == name)) or 0
