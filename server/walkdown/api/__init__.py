"""The HTTP and Socket.IO API that phones call."""

from flask import Flask
from flask_smorest import Api

from walkdown.api import auth, comments, downloads, inspections, photos, work_orders
from walkdown.api.errors import register_error_handlers
from walkdown.api.sockets import accept_connection
from walkdown.extensions import socketio
from walkdown.schemas.base import ErrorSchema


class WalkdownApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def register_api(app: Flask) -> None:
    register_routes(app)
    register_error_handlers(app)
    socketio.on_event("connect", accept_connection)


def register_routes(app: Flask) -> WalkdownApi:
    app.config.update(API_TITLE="Walkdown API", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = WalkdownApi(app, spec_kwargs={"security": [{"accessToken": []}]})
    api.spec.components.security_scheme(
        "accessToken", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    for module in (auth, downloads, photos, comments, work_orders, inspections):
        api.register_blueprint(module.blueprint)
    return api
