"""The commit that makes changes visible to phones."""

from sqlalchemy import select, update

from walkdown.extensions import db
from walkdown.models import SyncedModel
from walkdown.models.tenant_scope import get_current_tenant_id
from walkdown.services.counters import CHANGE_COUNTER, INCREMENT_STATEMENT
from walkdown.services.live_updates import announce_change

_NEXT_CHANGE_NUMBER = select(INCREMENT_STATEMENT.cte("counter").c.value)

# One round trip increments the counter and numbers the new and updated rows of every synced table.
_ASSIGN_CHANGE_NUMBER_STATEMENT = _NEXT_CHANGE_NUMBER.add_cte(
    *(
        update(model)
        .where(model.change_number.is_(None))
        .values(change_number=_NEXT_CHANGE_NUMBER.scalar_subquery())
        .cte(f"numbered_{model.__tablename__}")
        for model in SyncedModel.__subclasses__()
    )
)


def commit_changes() -> None:
    """Give the transaction's rows the next change number, commit, and emit `changed`.

    The counter stays locked from its increment to the commit, so change numbers become visible in
    ascending order and a cursor never passes an uncommitted row. It is the last lock that the
    transaction takes, so a tenant's writers wait for each other only here.
    """
    db.session.flush()
    db.session.execute(_ASSIGN_CHANGE_NUMBER_STATEMENT, {"counter_name": CHANGE_COUNTER})
    db.session.commit()
    announce_change(get_current_tenant_id())
