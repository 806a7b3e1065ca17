"""The real server on a temporary database, plus the endpoints that tests use to arrange data.

From the repository root: `server/.venv/bin/python -m dev.testing.server`. It prints its URL, and
stops when its standard input closes, so it cannot outlive the process that started it.
"""

import logging
import sys
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread

from dev.database import create_temporary_database, migrate_database
from dev.server import create_development_app, create_http_server
from dev.smtp_sink import LOOPBACK_ADDRESS, SmtpSink, find_free_port
from dev.testing.control_api import control_blueprint


def main() -> None:
    port = find_free_port()
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory(prefix="walkdown-media-") as media_root,
        SmtpSink() as smtp_sink,
        suppress(KeyboardInterrupt),
    ):
        app = create_development_app(
            database_url=database_url,
            media_root=Path(media_root),
            mail_port=smtp_sink.port,
            site_url_template=f"http://{{host_name}}:{port}",
        )
        app.extensions["smtp_sink"] = smtp_sink
        app.register_blueprint(control_blueprint)
        logging.disable(logging.INFO)
        # Tests cause failed notices on purpose, and read the reasons from the database.
        logging.getLogger("walkdown.services.notices.delivery").setLevel(logging.ERROR)
        migrate_database(app)

        http_server = create_http_server(app, port)
        Thread(target=http_server.serve_forever, daemon=True).start()
        print(f"http://{LOOPBACK_ADDRESS}:{port}", flush=True)
        sys.stdin.read()
        http_server.shutdown()


if __name__ == "__main__":
    main()
