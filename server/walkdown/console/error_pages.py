"""HTML responses for errors under /console. The API's errors are JSON."""

from typing import NamedTuple, NoReturn

from flask import Blueprint, abort, g, render_template
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError
from werkzeug.exceptions import HTTPException

from walkdown.errors import ServiceError, SiteNotFoundError, SubscriptionEndedError


class ErrorPage(NamedTuple):
    icon_name: str
    title: str
    text: str
    has_dashboard_link: bool = True


PAGES_BY_ERROR_TYPE = {
    SiteNotFoundError: ErrorPage(
        "globe",
        "Site not found",
        "No organisation uses this address. Check it for typing mistakes.",
        has_dashboard_link=False,
    ),
    SubscriptionEndedError: ErrorPage(
        "time",
        "This subscription has ended",
        "Your organisation’s data is kept. Renew the subscription to use the site again.",
        has_dashboard_link=False,
    ),
    CSRFError: ErrorPage(
        "refresh",
        "This form has expired",
        "Nothing was saved. Go back and copy what you typed, then reload the form.",
    ),
}
PAGES_BY_STATUS_CODE = {
    400: ErrorPage("alert-circle", "That did not work", "Go back, reload the page and try again."),
    403: ErrorPage(
        "lock-closed", "This page is for admins", "Ask an admin of your organisation for help."
    ),
    404: ErrorPage(
        "compass",
        "Page not found",
        "The link may be wrong, or the record may still be on a phone that has not synced.",
    ),
    413: ErrorPage(
        "cloud-upload",
        "That upload is too large",
        "Nothing was saved. Go back and choose fewer or smaller files.",
    ),
    500: ErrorPage(
        "warning", "Something went wrong", "The fault is on the site. Try again in a moment."
    ),
}


def register_error_pages(console: Blueprint) -> None:
    console.register_error_handler(HTTPException, render_http_error)
    console.register_error_handler(ServiceError, render_service_error)
    # A blueprint's handlers do not see routing errors, so unknown paths need a route.
    console.add_url_rule("/<path:path>", view_func=show_not_found)


def show_not_found(path: str) -> NoReturn:
    abort(404)


def render_http_error(error: HTTPException) -> ResponseReturnValue:
    return _render_error_page(error, error.code or 500)


def render_service_error(error: ServiceError) -> ResponseReturnValue:
    return _render_error_page(error, error.status_code)


def _render_error_page(error: Exception, status_code: int) -> ResponseReturnValue:
    status_page = PAGES_BY_STATUS_CODE.get(status_code, PAGES_BY_STATUS_CODE[400])
    html = render_template(
        "console/error.html",
        error_page=PAGES_BY_ERROR_TYPE.get(type(error), status_page),
        # The sidebar reads the database, which may be the cause of a 500.
        has_sidebar="user" in g and status_code < 500,
    )
    return html, status_code
