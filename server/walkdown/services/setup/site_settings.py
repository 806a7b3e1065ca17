"""The settings that a site's admins control."""

from dataclasses import dataclass

from walkdown.models import Tenant
from walkdown.services.changes import commit_changes


@dataclass(frozen=True)
class SiteSettings:
    name: str
    time_zone: str
    support_email: str | None = None
    survey_url: str | None = None
    sms_gateway_domain: str | None = None


def save_site_settings(tenant: Tenant, settings: SiteSettings) -> None:
    tenant.name = settings.name
    tenant.time_zone = settings.time_zone
    tenant.support_email = settings.support_email
    tenant.survey_url = settings.survey_url
    tenant.sms_gateway_domain = settings.sms_gateway_domain
    commit_changes()
