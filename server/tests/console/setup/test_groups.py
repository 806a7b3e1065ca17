from tests.console.pages import list_field_errors, list_texts
from tests.factories import create_account, create_group, create_resource


def test_renamed_group_reaches_phones(admin_client, api_client):
    group = create_group("Plumbing")

    admin_client.post(f"/console/groups/{group.id}", data={"name": "Water"})

    assert [item["name"] for item in api_client.get("/sync/groups").json["items"]] == ["Water"]


def test_name_of_another_group_is_refused(admin_client):
    create_group("Plumbing")

    response = admin_client.post("/console/groups/new", data={"name": "PLUMBING"})

    assert list_field_errors(response) == ["Another group has this name."]


def test_list_counts_active_members_and_accounts(admin_client):
    group = create_group("Plumbing")
    create_resource(group=group)
    create_resource(group=group, active=False)
    create_account(group=group)
    create_account(group=group)

    cells = list_texts(admin_client.get("/console/groups"), "td")

    assert cells == ["Plumbing", "1 person", "2 accounts", "Active"]


def test_group_page_lists_its_active_members(admin_client):
    group = create_group()
    create_resource("Sam Okafor", group=group)
    create_resource("Kim Park", group=group, active=False)

    response = admin_client.get(f"/console/groups/{group.id}")

    assert list_texts(response, "[aria-label=Members] a") == ["Sam Okafor"]
