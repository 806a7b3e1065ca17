"""Runs the fake server with the demo sites. The first line of its output is its URL."""

import argparse
import logging

from werkzeug.serving import make_server

from dev.fake_server.app import create_fake_app
from dev.fake_server.demo_sites import create_demo_sites
from dev.fake_server.switches import Switches
from dev.settings import get_host_name, get_port


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.fake_server", description=__doc__)
    parser.add_argument("--port", type=int, default=get_port(), help="0 selects a free port")
    parser.add_argument(
        "--reject-work-order", action="store_true", help="answer 422 for one work order"
    )
    parser.add_argument("--unauthorized", action="store_true", help="answer 401 for every token")
    parser.add_argument("--delay-seconds", type=float, default=0, help="delay every response")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    switches = Switches(
        arguments.reject_work_order, arguments.unauthorized, arguments.delay_seconds
    )
    app = create_fake_app(create_demo_sites(), switches)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server(get_host_name(), arguments.port, app, threaded=True)
    print(f"http://{get_host_name()}:{server.port}", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    main()
