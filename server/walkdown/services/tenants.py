"""Sites: finding, creating and selecting them."""

from datetime import date
from functools import cache
from zoneinfo import available_timezones

from sqlalchemy import select, text

from walkdown.domain.text import normalize_host_name
from walkdown.errors import SiteNotFoundError, SubscriptionEndedError, ValidationFailedError
from walkdown.extensions import db
from walkdown.models import Tenant
from walkdown.models.tenant_scope import get_current_tenant_id


def find_tenant_by_host_name(host_name: str) -> Tenant | None:
    """Find a site by its host name, ignoring case and port."""
    return db.session.scalar(select(Tenant).filter_by(host_name=normalize_host_name(host_name)))


def get_tenant_by_host_name(host_name: str) -> Tenant:
    tenant = find_tenant_by_host_name(host_name)
    if tenant is None:
        raise SiteNotFoundError
    return tenant


def get_current_tenant() -> Tenant:
    return db.session.get_one(Tenant, get_current_tenant_id())


def list_tenants() -> list[Tenant]:
    return list(db.session.scalars(select(Tenant).order_by(Tenant.host_name)))


@cache
def list_time_zone_names() -> frozenset[str]:
    """Return the zones that Python and PostgreSQL both know, and interpret in the same way."""
    database_names = db.session.scalars(text("SELECT name FROM pg_timezone_names"))
    names = available_timezones().intersection(database_names)
    # PostgreSQL reads a name such as "CET" as a fixed offset, without daylight saving time.
    return frozenset(name for name in names if "/" in name or name == "UTC")


def create_tenant(
    host_name: str, name: str, time_zone: str = "UTC", subscription_end_date: date | None = None
) -> Tenant:
    """Add a site. The caller commits, together with the site's first admin."""
    if find_tenant_by_host_name(host_name) is not None:
        raise ValidationFailedError.for_field("hostName", f"{host_name} is already a site.")
    tenant = Tenant(
        host_name=normalize_host_name(host_name),
        name=name,
        time_zone=time_zone,
        subscription_end_date=subscription_end_date,
    )
    db.session.add(tenant)
    db.session.flush()
    return tenant


def require_subscription(tenant: Tenant) -> None:
    if not tenant.has_subscription:
        raise SubscriptionEndedError
