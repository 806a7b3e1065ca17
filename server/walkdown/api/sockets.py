"""Authenticates Socket.IO connections, and puts each in its tenant's room."""

from uuid import UUID

from flask_login import current_user
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError

from walkdown.api.tokens import verify_token
from walkdown.errors import InvalidTokenError, ServiceError
from walkdown.services.live_updates import get_tenant_room
from walkdown.services.logins import resume_login


def accept_connection(auth: object = None) -> None:
    try:
        tenant_id = _authenticate_connection(auth)
    except ServiceError as error:
        raise ConnectionRefusedError(error.code) from error
    join_room(get_tenant_room(tenant_id))


def _authenticate_connection(auth: object) -> UUID:
    """Return the tenant of the phone's access token, or else of the console's session cookie."""
    if isinstance(auth, dict) and isinstance(auth.get("token"), str):
        return resume_login(*verify_token(auth["token"], "access")).tenant_id
    if not current_user.is_authenticated:
        raise InvalidTokenError
    tenant_id: UUID = current_user.tenant_id
    return tenant_id
