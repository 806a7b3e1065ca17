"""Keeps each Socket.IO connection in its tenant's room for as long as its login is valid."""

from collections.abc import Callable
from uuid import UUID

from flask import current_app, request
from flask.ctx import AppContext
from flask_login import current_user
from flask_socketio import disconnect, join_room, rooms
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy.exc import SQLAlchemyError

from walkdown.api.tokens import verify_token
from walkdown.errors import InvalidTokenError, ServiceError
from walkdown.extensions import socketio
from walkdown.services.live_updates import get_tenant_room
from walkdown.services.logins import resume_login

LOGIN_CHECK_INTERVAL_SECONDS = 30
NAMESPACE = "/"


def accept_connection(auth: object = None) -> None:
    try:
        tenant_id, login_id = _authenticate_connection(auth)
    except ServiceError as error:
        raise ConnectionRefusedError(error.code) from error
    join_room(get_tenant_room(tenant_id))
    socket_id = request.sid  # type: ignore[attr-defined]
    socketio.start_background_task(
        _disconnect_when_revoked, current_app.app_context, socket_id, tenant_id, login_id
    )


def _authenticate_connection(auth: object) -> tuple[UUID, UUID]:
    """Return the tenant id and login id of the access token, or else of the session cookie."""
    if isinstance(auth, dict) and isinstance(auth.get("token"), str):
        login = resume_login(*verify_token(auth["token"], "access"))
        return login.tenant_id, login.id
    if not current_user.is_authenticated:
        raise InvalidTokenError
    return current_user.tenant_id, current_user.id


def _disconnect_when_revoked(
    create_app_context: Callable[[], AppContext], socket_id: str, tenant_id: UUID, login_id: UUID
) -> None:
    """Poll the login, because another process or the end of a subscription can invalidate it."""
    while True:
        socketio.sleep(LOGIN_CHECK_INTERVAL_SECONDS)
        with create_app_context():
            is_connected = bool(rooms(socket_id, NAMESPACE))
            if not is_connected:
                return
            try:
                resume_login(tenant_id, login_id)
            except (ServiceError, SQLAlchemyError):
                disconnect(socket_id, NAMESPACE)
                return
