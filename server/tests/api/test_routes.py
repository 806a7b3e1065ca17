"""Checks that hold for every route, so that a new route cannot miss them."""

from datetime import timedelta
from uuid import uuid4

from werkzeug.routing import AnyConverter, IntegerConverter

from tests.factories import update_record

PUBLIC_ENDPOINTS = {
    "auth.sign_in",
    "auth.refresh_session",
    "auth.sign_out",
    "health.get_liveness",
    "health.get_readiness",
    "redirect_to_console",
    "console.static",
    "console.auth.sign_in",
    "console.auth.get_session",
    "console.show_not_found",
}


def build_path_value(converter):
    if isinstance(converter, AnyConverter):
        return min(converter.items)
    return 1 if isinstance(converter, IntegerConverter) else uuid4()


def list_protected_requests(app):
    """Return a (method, path) pair for each method of each route that is not public."""
    requests = []
    for rule in app.url_map.iter_rules():
        if rule.endpoint not in PUBLIC_ENDPOINTS:
            values = {name: build_path_value(item) for name, item in rule._converters.items()}
            _, path = rule.build(values)
            requests += [(method, path) for method in rule.methods - {"HEAD", "OPTIONS"}]
    return requests


def is_sign_in_required(response):
    return response.status_code == 401 or (response.location or "").startswith("/console/sign-in")


def test_every_route_is_authenticated_or_listed_as_public(app, client, tenant):
    open_requests = [
        (method, path)
        for method, path in list_protected_requests(app)
        if not is_sign_in_required(client.open(path, method=method))
    ]

    assert open_requests == []


def test_public_list_names_only_existing_routes(app):
    assert app.view_functions.keys() >= PUBLIC_ENDPOINTS


def test_ended_subscription_blocks_every_protected_route(app, api_client, tenant):
    update_record(tenant, subscription_end_date=tenant.today - timedelta(days=1))

    status_codes = {
        api_client.open(path, method=method).status_code
        for method, path in list_protected_requests(app)
    }

    assert status_codes == {403}
