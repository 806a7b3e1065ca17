"""Returns the user to a list with the filters and the page that they left it on."""

from flask import request, session, url_for

SESSION_KEY = "last_list_url"
# The session is a cookie, which browsers drop above 4 kB.
MAX_URL_LENGTH = 1000


def remember_list_url() -> None:
    url = request.full_path.removesuffix("?")
    session[SESSION_KEY] = url if len(url) <= MAX_URL_LENGTH else request.path


def build_return_url(list_endpoint: str) -> str:
    """Return the remembered URL if it belongs to `list_endpoint`, else the unfiltered list's."""
    path = url_for(list_endpoint)
    last_url: str = session.get(SESSION_KEY, path)
    return last_url if last_url.partition("?")[0] == path else path
