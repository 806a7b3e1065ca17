"""A site's public address, for links that are built outside a request."""

from flask import current_app

from walkdown.models import Tenant


def build_site_url(tenant: Tenant) -> str:
    url_template: str = current_app.config["SITE_URL_TEMPLATE"]
    return url_template.format(host_name=tenant.host_name)
