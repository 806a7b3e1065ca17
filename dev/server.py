"""The development server. From the repository root: `server/.venv/bin/python -m dev.server`."""

import logging
import os
import signal
import sys
from contextlib import suppress
from datetime import UTC, datetime
from email.message import EmailMessage

from flask import Flask
from flask_cors import CORS
from werkzeug.serving import BaseWSGIServer, WSGIRequestHandler, make_server

from dev.background_tasks import run_celery_worker, run_periodic_tasks_in_process
from dev.database import (
    PrerequisiteError,
    create_database_if_absent,
    get_database_url,
    migrate_database,
)
from dev.demo import load_demo_data
from dev.settings import (
    DATA_DIRECTORY,
    build_development_settings,
    build_local_origin_pattern,
    get_host_name,
    get_port,
)
from dev.smtp_sink import LOOPBACK_ADDRESS, SmtpSink
from walkdown.app import create_app

MAIL_DIRECTORY = DATA_DIRECTORY / "mail"


class RequestHandler(WSGIRequestHandler):
    def connection_dropped(self, error: BaseException, environ: object = None) -> None:
        # Werkzeug would otherwise parse a closed WebSocket's last frames as another request.
        self.close_connection = True


def create_development_app(**overrides: object) -> Flask:
    """Create the application with CORS for the preview. `overrides` are fields of Settings."""
    settings = build_development_settings(**overrides)
    settings.media_root.mkdir(parents=True, exist_ok=True)
    app = create_app(settings)
    CORS(app, origins=[build_local_origin_pattern()], expose_headers=["Retry-After"], max_age=3600)
    return app


def create_http_server(app: Flask, port: int, host: str = LOOPBACK_ADDRESS) -> BaseWSGIServer:
    """Bind a threaded HTTP and WebSocket server. With `port` 0, `.port` has the chosen one."""
    # The application writes its own request log.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    return make_server(host, port, app, threaded=True, request_handler=RequestHandler)


def save_message(message: EmailMessage) -> None:
    MAIL_DIRECTORY.mkdir(parents=True, exist_ok=True)
    path = MAIL_DIRECTORY / f"{datetime.now(UTC):%Y%m%d-%H%M%S-%f}.eml"
    path.write_bytes(message.as_bytes())
    summary = (message["Subject"] or message.get_content()).strip()
    print(f"Mail to {message['To']}: {summary} ({os.path.relpath(path)})", flush=True)


def print_addresses() -> None:
    site_url = f"http://{get_host_name()}:{get_port()}"
    print(f"Site ready at {site_url}")
    print(f"  Console  {site_url}/console")
    print(f"  Mail     {os.path.relpath(MAIL_DIRECTORY)}", flush=True)


def run_server() -> None:
    redis_url = os.environ.get("REDIS_URL") or None
    run_background_tasks = run_celery_worker if redis_url else run_periodic_tasks_in_process
    create_database_if_absent(get_database_url())

    with SmtpSink(on_message=save_message) as smtp_sink:
        app = create_development_app(redis_url=redis_url, mail_port=smtp_sink.port)
        http_server = create_http_server(app, get_port(), get_host_name())
        migrate_database(app)
        with app.app_context():
            load_demo_data(get_host_name())
        with run_background_tasks(app):
            print_addresses()
            http_server.serve_forever()


def main() -> None:
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        with suppress(KeyboardInterrupt):
            run_server()
    except PrerequisiteError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
