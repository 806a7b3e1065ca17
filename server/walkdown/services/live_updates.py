"""Socket.IO messages to connected phones and consoles.

Each is sent from its own thread, so that an unreachable Redis neither delays nor fails the caller.
"""

from threading import Thread
from uuid import UUID

from walkdown.extensions import socketio

CHANGED_EVENT = "changed"


def get_tenant_room(tenant_id: UUID) -> str:
    return f"tenant:{tenant_id}"


def announce_change(tenant_id: UUID) -> None:
    room = get_tenant_room(tenant_id)
    Thread(target=socketio.emit, args=[CHANGED_EVENT], kwargs={"to": room}).start()
