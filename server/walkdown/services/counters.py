"""Per-tenant counters. An increment locks the counter's row until the transaction ends."""

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from walkdown.extensions import db
from walkdown.models import Counter
from walkdown.models.tenant_scope import get_current_tenant_id

CHANGE_COUNTER = "change"
WORK_ORDER_COUNTER = "work_order"

# It names every column, because SQLAlchemy applies no Python defaults inside a WITH clause.
INCREMENT_STATEMENT = (
    insert(Counter)
    .values(
        tenant_id=bindparam("counter_tenant_id", callable_=get_current_tenant_id),
        id=func.gen_random_uuid(),
        name=bindparam("counter_name"),
        value=1,
    )
    .on_conflict_do_update(index_elements=["tenant_id", "name"], set_={"value": Counter.value + 1})
    .returning(Counter.value)
)
_VALUE_QUERY = select(Counter.value).where(Counter.name == bindparam("counter_name"))


def increment_counter(name: str) -> int:
    return db.session.scalars(INCREMENT_STATEMENT, {"counter_name": name}).one()


def get_counter_value(name: str) -> int:
    return db.session.scalar(_VALUE_QUERY, {"counter_name": name}) or 0
