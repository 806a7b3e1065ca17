"""The `flask site` commands, with which an operator manages the sites of a server."""

import re
from datetime import datetime

import click
from flask.cli import AppGroup

from walkdown.domain import limits
from walkdown.domain.enums import Role
from walkdown.domain.text import normalize_host_name, trim_text
from walkdown.errors import ValidationFailedError
from walkdown.extensions import db
from walkdown.models import Tenant
from walkdown.models.tenant_scope import set_current_tenant_id
from walkdown.services import logins, restores, tenants
from walkdown.services.setup.people import LoginValues, PersonValues, save_person
from walkdown.services.site_urls import build_site_url

HOST_NAME_LABEL_PATTERN = re.compile(r"[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?")

site_commands = AppGroup("site", help="Manage the sites of this server.")


def _validate_host_name(context: click.Context, parameter: click.Parameter, value: str) -> str:
    host_name = normalize_host_name(value)
    if not all(HOST_NAME_LABEL_PATTERN.fullmatch(label) for label in host_name.split(".")):
        raise click.BadParameter(f"{value!r} is not a host name such as walkdown.example.org.")
    return host_name


def _validate_name(context: click.Context, parameter: click.Parameter, value: str) -> str:
    name = trim_text(value)
    if not 1 <= len(name) <= limits.MAX_NAME_LENGTH:
        raise click.BadParameter(f"must have 1 to {limits.MAX_NAME_LENGTH} characters.")
    return name


def _validate_time_zone(context: click.Context, parameter: click.Parameter, value: str) -> str:
    if value not in tenants.list_time_zone_names():
        raise click.BadParameter(f"{value!r} is not an IANA time zone such as America/Chicago.")
    return value


def _validate_password(context: click.Context, parameter: click.Parameter, value: str) -> str:
    min_length, max_length = limits.MIN_PASSWORD_LENGTH, limits.MAX_PASSWORD_LENGTH
    if not min_length <= len(value) <= max_length:
        raise click.BadParameter(f"must have {min_length} to {max_length} characters.")
    return value


def _select_tenant(host_name: str) -> Tenant:
    tenant = tenants.find_tenant_by_host_name(host_name)
    if tenant is None:
        raise click.ClickException(f"No site has the host name {host_name}. See `flask site list`.")
    set_current_tenant_id(tenant.id)
    return tenant


def _describe_subscription(tenant: Tenant) -> str:
    if tenant.subscription_end_date is None:
        return "subscription has no end date"
    verb = "ends" if tenant.has_subscription else "ended"
    return f"subscription {verb} on {tenant.subscription_end_date}"


@site_commands.command("create")
@click.argument("host_name", callback=_validate_host_name)
@click.option("--name", prompt="Organisation name", callback=_validate_name)
@click.option("--time-zone", prompt=True, default="UTC", callback=_validate_time_zone)
@click.option("--admin-name", prompt="Admin's full name", callback=_validate_name)
@click.option("--admin-username", prompt="Admin's user name", callback=_validate_name)
@click.password_option(callback=_validate_password)
def create_site(
    host_name: str, name: str, time_zone: str, admin_name: str, admin_username: str, password: str
) -> None:
    """Create the site HOST_NAME with its first admin."""
    try:
        tenant = tenants.create_tenant(host_name, name, time_zone)
    except ValidationFailedError as error:
        raise click.ClickException(error.message) from error
    set_current_tenant_id(tenant.id)
    save_person(PersonValues(admin_name, login=LoginValues(admin_username, Role.ADMIN, password)))
    click.echo(f"Created {name}. Sign in as {admin_username} at {build_site_url(tenant)}/console")


@site_commands.command("list")
def list_sites() -> None:
    """List the sites and their subscriptions."""
    for tenant in tenants.list_tenants():
        click.echo(f"{tenant.host_name}\t{tenant.name}\t{_describe_subscription(tenant)}")


@site_commands.command("reset-password")
@click.argument("host_name")
@click.argument("username")
@click.password_option(prompt="New password", callback=_validate_password)
def reset_password(host_name: str, username: str, password: str) -> None:
    """Set the password of USERNAME, and sign that user out everywhere."""
    _select_tenant(host_name)
    user = logins.find_user_by_username(username)
    if user is None:
        raise click.ClickException(f"The site {host_name} has no user {username}.")
    logins.set_password(user, password)
    db.session.commit()
    click.echo(f"Changed the password of {user.username}.")


@site_commands.command("set-subscription")
@click.argument("host_name")
@click.option(
    "--end-date",
    type=click.DateTime(["%Y-%m-%d"]),
    help="The last subscribed day, in the site's time zone.",
)
@click.option("--no-end-date", is_flag=True, help="Remove the end date.")
def set_subscription(host_name: str, end_date: datetime | None, no_end_date: bool) -> None:
    """Set or remove the end of a site's subscription."""
    if no_end_date == (end_date is not None):
        raise click.UsageError("Pass either --end-date or --no-end-date.")
    tenant = _select_tenant(host_name)
    tenant.subscription_end_date = end_date.date() if end_date else None
    db.session.commit()
    click.echo(f"{tenant.host_name}: {_describe_subscription(tenant)}.")


@site_commands.command("invalidate-cursors")
def invalidate_cursors() -> None:
    """Make the phones of every site download everything again. Run this after a restore."""
    for tenant in tenants.list_tenants():
        restores.invalidate_cursors(tenant)
        click.echo(f"Invalidated the cursors of {tenant.host_name}.")
