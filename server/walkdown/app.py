"""The application factory."""

import logging
from pathlib import Path
from typing import Any

from flask import Flask
from socketio import RedisManager
from werkzeug.middleware.proxy_fix import ProxyFix

from walkdown import health
from walkdown.api import register_api
from walkdown.cli import site_commands
from walkdown.config import REDIS_CLIENT_OPTIONS, Settings, build_flask_config
from walkdown.console import register_console
from walkdown.extensions import compress, db, jwt, limiter, mail, migrate, socketio
from walkdown.request_logging import register_request_logging
from walkdown.tasks import register_tasks

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings) -> Flask:
    app = Flask("walkdown", static_folder=None)
    app.config.update(build_flask_config(settings))
    logging.getLogger(app.name).setLevel(settings.log_level)

    register_request_logging(app)
    _init_extensions(app, settings)
    register_tasks(app)
    register_api(app)
    register_console(app)
    app.register_blueprint(health.blueprint)
    app.cli.add_command(site_commands)

    # Wrapped last, so that Socket.IO's middleware also sees the client's address and scheme.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app


def _init_extensions(app: Flask, settings: Settings) -> None:
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    mail.init_app(app)
    limiter.init_app(app)
    compress.init_app(app)
    socketio.init_app(app, **_build_socketio_options(settings))


def _build_socketio_options(settings: Settings) -> dict[str, Any]:
    client_manager = None
    if settings.redis_url is not None:
        client_manager = RedisManager(settings.redis_url, redis_options=REDIS_CLIENT_OPTIONS)
    return {
        "async_mode": settings.socketio_async_mode,
        "client_manager": client_manager,
        "cors_allowed_origins": settings.is_socketio_origin_allowed,
        # Long polling needs sticky sessions, which gunicorn's workers do not have.
        "transports": ["websocket"],
    }
