"""The fake server's application factory."""

from threading import Lock
from time import sleep

from flask import Flask, request
from flask.typing import ResponseReturnValue
from flask_cors import CORS

from dev.fake_server.routes import api_blueprint, switches_blueprint
from dev.fake_server.site import FakeSite
from dev.fake_server.state import ServerState, get_state
from dev.fake_server.switches import Switches
from walkdown.api.errors import register_error_handlers


class SerialFlask(Flask):
    """Runs one view at a time, because the dictionaries have no transactions."""

    view_lock = Lock()

    def dispatch_request(self) -> ResponseReturnValue:
        with self.view_lock:
            return super().dispatch_request()


def delay_api_request() -> None:
    if request.blueprint == api_blueprint.name and request.method != "OPTIONS":
        sleep(get_state().switches.delay_seconds)


def create_fake_app(sites: list[FakeSite], switches: Switches | None = None) -> Flask:
    app = SerialFlask(__name__, static_folder=None)
    app.extensions["fake_server"] = ServerState(
        {site.host_name: site for site in sites}, switches or Switches()
    )
    app.before_request(delay_api_request)
    app.register_blueprint(api_blueprint)
    app.register_blueprint(switches_blueprint)
    register_error_handlers(app)
    CORS(app)
    return app
