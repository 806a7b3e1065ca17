"""Socket.IO messages to connected phones and consoles.

Each is sent from its own thread, so that an unreachable Redis neither delays nor fails the caller.
"""

import time
from threading import Thread
from uuid import UUID

from walkdown.extensions import socketio

CHANGED_EVENT = "changed"
# Every event makes each connected phone sync, so the commits within this delay share one.
ANNOUNCEMENT_DELAY_SECONDS = 0.5

_pending_tenant_ids: set[UUID] = set()


def get_tenant_room(tenant_id: UUID) -> str:
    return f"tenant:{tenant_id}"


def announce_change(tenant_id: UUID) -> None:
    """Ensure that a `changed` event follows this call."""
    if tenant_id not in _pending_tenant_ids:
        _pending_tenant_ids.add(tenant_id)
        Thread(target=_emit_after_delay, args=[tenant_id]).start()


def _emit_after_delay(tenant_id: UUID) -> None:
    time.sleep(ANNOUNCEMENT_DELAY_SECONDS)
    _pending_tenant_ids.discard(tenant_id)
    socketio.emit(CHANGED_EVENT, to=get_tenant_room(tenant_id))
