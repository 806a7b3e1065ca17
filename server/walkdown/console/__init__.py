"""The web console: server-rendered pages under /console."""

from datetime import timedelta

from flask import Blueprint, Flask, redirect, url_for
from flask.typing import ResponseReturnValue

from walkdown.console import access, account_search, auth
from walkdown.console.error_pages import register_error_pages
from walkdown.console.review import REVIEW_BLUEPRINTS
from walkdown.console.security_headers import add_security_headers
from walkdown.console.setup import setup_blueprint
from walkdown.console.template_helpers import register_template_helpers

SESSION_LIFETIME = timedelta(days=7)


def register_console(app: Flask) -> None:
    app.config.update(
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        SESSION_COOKIE_SAMESITE="Lax",
        # The API uses bearer tokens, so only `authorize_request` checks CSRF tokens.
        WTF_CSRF_CHECK_DEFAULT=False,
        # A token lasts as long as its session, so that a form left open keeps its input.
        WTF_CSRF_TIME_LIMIT=None,
    )
    access.login_manager.init_app(app)
    access.csrf.init_app(app)
    register_template_helpers(app)
    app.register_blueprint(_create_blueprint())
    app.add_url_rule("/", view_func=redirect_to_console)


def redirect_to_console() -> ResponseReturnValue:
    return redirect(url_for("console.dashboard.show_dashboard"))


def _create_blueprint() -> Blueprint:
    console = Blueprint(
        "console",
        __name__,
        url_prefix="/console",
        template_folder="templates",
        static_folder="dist",
        static_url_path="/static",
    )
    console.before_request(access.authorize_request)
    console.after_request(add_security_headers)
    console.context_processor(access.build_template_context)
    register_error_pages(console)
    for child in (auth.blueprint, account_search.blueprint, *REVIEW_BLUEPRINTS, setup_blueprint):
        console.register_blueprint(child)
    return console
