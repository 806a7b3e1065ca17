"""Query string arguments of list pages. A value that cannot be parsed counts as absent."""

from urllib.parse import urlencode
from uuid import UUID

from flask import request, url_for

from walkdown.console.fields import clean_text
from walkdown.services.records import RecordT, get_record

MAX_SEARCH_LENGTH = 200


def get_page_number() -> int:
    return request.args.get("page", 1, type=int)


def get_search_text() -> str:
    return clean_text(request.args.get("q", ""))[:MAX_SEARCH_LENGTH]


def get_record_argument(model: type[RecordT], argument_name: str) -> RecordT | None:
    record_id = request.args.get(argument_name, type=UUID)
    return get_record(model, record_id) if record_id else None


def build_list_url(endpoint: str | None = None, **overrides: object) -> str:
    """Return a URL with the current filters and `overrides`, by default to the current page."""
    arguments = {**request.args.to_dict(), "page": None, **overrides}
    query = urlencode({name: value for name, value in arguments.items() if value})
    path = url_for(endpoint) if endpoint else request.path
    return f"{path}?{query}" if query else path
