"""Creates a demo site's master data from a file in sites/."""

from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

from dev.demo.data_files import Definition, read_passwords_by_username, read_template_content
from walkdown.domain.enums import NoticeChannel, Role
from walkdown.domain.templates import list_questions
from walkdown.models import Tenant, User
from walkdown.models.tenant_scope import set_current_tenant_id
from walkdown.services.setup.accounts import AccountValues, save_account
from walkdown.services.setup.groups import save_group
from walkdown.services.setup.interested_parties import PartyValues, save_party
from walkdown.services.setup.people import (
    LoginValues,
    PersonValues,
    find_user_of_resource,
    save_person,
)
from walkdown.services.setup.site_settings import SiteSettings, save_site_settings
from walkdown.services.setup.templates import publish_template
from walkdown.services.tenants import create_tenant


@dataclass(frozen=True)
class DemoTemplate:
    id: UUID
    # The published questions, with the demo's own keys: finding, photo and failureFactor.
    questions: list[Definition]


@dataclass
class DemoSite:
    """A site's records, by the names that the data files use for them."""

    tenant: Tenant
    group_ids: dict[str, UUID] = field(default_factory=dict)
    resource_ids: dict[str, UUID] = field(default_factory=dict)
    account_ids: dict[str, UUID] = field(default_factory=dict)
    users: dict[str, User] = field(default_factory=dict)
    templates: dict[str, DemoTemplate] = field(default_factory=dict)


def create_site(definition: Definition, host_name: str) -> DemoSite:
    """Create everything but the interested parties, and make the site the current tenant."""
    site = DemoSite(_create_tenant(definition, host_name))
    for group_name in definition.get("groups", []):
        site.group_ids[group_name] = save_group(group_name).id
    for account in definition.get("accounts", []):
        site.account_ids[account["code"]] = save_account(AccountValues(**account)).id
    for template_name in definition.get("templates", []):
        site.templates[template_name] = _create_template(template_name)
    _create_people(site, definition)
    return site


def create_interested_parties(definition: Definition) -> None:
    for party in definition.get("interestedParties", []):
        save_party(PartyValues(party["name"], NoticeChannel(party["channel"]), party["address"]))


def _create_tenant(definition: Definition, host_name: str) -> Tenant:
    tenant = create_tenant(host_name, definition["name"])
    set_current_tenant_id(tenant.id)
    if "subscriptionEndedDaysAgo" in definition:
        elapsed_time = timedelta(days=definition["subscriptionEndedDaysAgo"])
        tenant.subscription_end_date = tenant.today - elapsed_time
    settings = SiteSettings(
        name=definition["name"],
        time_zone=definition["timeZone"],
        support_email=definition.get("supportEmail"),
        survey_url=definition.get("surveyUrl"),
        sms_gateway_domain=definition.get("smsGatewayDomain"),
    )
    save_site_settings(tenant, settings)
    return tenant


def _create_template(template_name: str) -> DemoTemplate:
    content = read_template_content(template_name)
    questions = list_questions(content["sections"])
    template = publish_template(content)
    published_questions = list_questions(template.latest_version.sections)
    question_pairs = zip(questions, published_questions, strict=True)
    return DemoTemplate(template.id, [source | published for source, published in question_pairs])


def _create_people(site: DemoSite, definition: Definition) -> None:
    passwords = read_passwords_by_username(definition["hostName"])
    for person in definition["people"]:
        login = None
        if username := person.get("username"):
            login = LoginValues(username, Role(person["role"]), passwords[username])
        group_id = site.group_ids.get(person.get("group"))
        resource = save_person(PersonValues(person["name"], group_id, login))
        site.resource_ids[person["name"]] = resource.id
        if username:
            site.users[username] = find_user_of_resource(resource)
