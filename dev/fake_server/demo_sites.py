"""Fills fake sites with the demo's master data and unfinished work orders."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from dev.demo.data_files import (
    Definition,
    read_data_file,
    read_passwords_by_username,
    read_template_content,
)
from dev.fake_server.site import FakeLogin, FakeSite, FakeUser
from dev.fake_server.uploads import store_mutation
from dev.settings import get_host_name
from walkdown.domain.enums import Priority, WorkOrderStatus


def create_demo_sites() -> list[FakeSite]:
    lakeview, *other_sites = [
        _create_site(read_data_file(f"sites/{name}"))
        for name in ("lakeview", "harbour", "millbrook")
    ]
    lakeview.host_name = get_host_name()
    login = FakeLogin(lakeview, lakeview.users_by_username["supervisor"], uuid4())
    for definition in read_data_file("work_orders")["workOrders"]:
        if "resolution" not in definition:
            _add_work_order(login, definition)
    return [lakeview, *other_sites]


def _create_site(definition: Definition) -> FakeSite:
    tenant = {
        "name": definition["name"],
        "support_email": definition.get("supportEmail"),
        "survey_url": definition.get("surveyUrl"),
    }
    has_subscription = "subscriptionEndedDaysAgo" not in definition
    site = FakeSite(definition["hostName"], tenant, has_subscription)
    for name in definition.get("groups", []):
        site.save_record("groups", {"name": name, "active": True})
    for account in definition.get("accounts", []):
        site.save_record("accounts", {**account, "group_id": None, "active": True})
    for template_name in definition.get("templates", []):
        site.add_template(read_template_content(template_name))

    passwords = read_passwords_by_username(definition["hostName"])
    for person in definition["people"]:
        group_id = _find_id(site, "groups", "name", person.get("group"))
        resource = site.save_record(
            "resources", {"name": person["name"], "group_id": group_id, "active": True}
        )
        if username := person.get("username"):
            user = FakeUser(username, passwords[username], person["name"], resource["id"])
            site.users_by_username[username] = user
    return site


def _add_work_order(login: FakeLogin, definition: Definition) -> None:
    site = login.site
    mutation = {
        "id": uuid4(),
        "mutation_id": uuid4(),
        "base_version": None,
        "title": definition["title"],
        "description": definition["description"],
        "account_id": _find_id(site, "accounts", "code", definition["account"]),
        "priority": Priority(definition["priority"]),
        "status": WorkOrderStatus(definition.get("status", "open")),
        "assignee_resource_id": _find_id(site, "resources", "name", definition.get("assignee")),
        "assignee_group_id": _find_id(site, "groups", "name", definition.get("assignee")),
    }
    if "dueInDays" in definition:
        mutation["due_date"] = datetime.now(UTC).date() + timedelta(days=definition["dueInDays"])
    store_mutation(login, mutation)


def _find_id(site: FakeSite, entity_name: str, key: str, value: str | None) -> UUID | None:
    records = site.records_by_entity[entity_name].values()
    return next((record["id"] for record in records if record[key] == value), None)
