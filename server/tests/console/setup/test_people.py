from concurrent.futures import ThreadPoolExecutor

from tests.console.pages import create_console_client, get_text, list_field_errors, read_form
from tests.factories import PASSWORD, create_resource, create_user, list_records
from tests.sync_helpers import sign_in
from walkdown.domain.enums import Role
from walkdown.extensions import db
from walkdown.models import Resource, User

NEW_LOGIN = {"has_login": "y", "username": "kim", "password": PASSWORD, "role": "fieldWorker"}
LAST_ADMIN_MESSAGE = "Site Admin is the only admin. Make someone else an admin first."


def add_person(client, **values):
    return client.post("/console/people/new", data={"name": "Kim Park", **values})


def edit_person(client, resource, **changes):
    url = f"/console/people/{resource.id}"
    return client.post(url, data={**read_form(client.get(url)), **changes})


def can_sign_in_to_app(client, username):
    return sign_in(client, username=username).status_code == 200


def test_new_person_can_sign_in_to_the_app(admin_client, client):
    add_person(admin_client, **NEW_LOGIN)

    assert can_sign_in_to_app(client, "kim")


def test_person_without_a_login_is_only_a_resource(admin_client, admin):
    add_person(admin_client)

    assert "Kim Park" in [resource.name for resource in list_records(Resource)]
    assert list_records(User) == [admin]


def test_resource_can_be_given_a_login_later(admin_client, client):
    edit_person(admin_client, create_resource(), **NEW_LOGIN)

    assert can_sign_in_to_app(client, "kim")


def test_user_name_is_unique_in_any_letter_case(admin_client):
    response = add_person(admin_client, **{**NEW_LOGIN, "username": "ADMIN"})

    assert list_field_errors(response) == ["Site Admin already has this user name."]


def test_short_password_is_refused(admin_client):
    response = add_person(admin_client, **{**NEW_LOGIN, "password": "short"})

    assert list_field_errors(response) == ["Use at least 10 characters."]


def test_new_name_applies_to_the_resource_and_the_user(admin_client, user):
    edit_person(admin_client, user.resource, name="Dana Cole")

    assert (user.resource.name, user.display_name) == ("Dana Cole", "Dana Cole")


def test_edit_without_a_password_keeps_the_phone_signed_in(admin_client, user, api_client):
    edit_person(admin_client, user.resource, role="supervisor")

    assert api_client.get("/sync/groups").status_code == 200


def test_new_password_signs_the_phone_out(admin_client, user, api_client):
    edit_person(admin_client, user.resource, password="another long password")

    assert api_client.get("/sync/groups").status_code == 401


def test_reactivation_does_not_restore_old_logins(admin_client, user, api_client):
    admin_client.post(f"/console/people/{user.resource_id}/deactivate")
    admin_client.post(f"/console/people/{user.resource_id}/activate")

    assert api_client.get("/sync/groups").status_code == 401


def test_deactivated_person_cannot_sign_in(admin_client, user, client):
    admin_client.post(f"/console/people/{user.resource_id}/deactivate")

    assert not can_sign_in_to_app(client, user.username)


def test_last_admin_cannot_be_deactivated(admin_client, admin):
    url = f"/console/people/{admin.resource_id}/deactivate"

    response = admin_client.post(url, follow_redirects=True)

    assert LAST_ADMIN_MESSAGE in get_text(response, ".toast")
    assert admin.active


def test_last_active_admin_cannot_be_demoted(admin_client, admin):
    create_user(role=Role.ADMIN, active=False)

    response = edit_person(admin_client, admin.resource, role="supervisor")

    assert list_field_errors(response) == [LAST_ADMIN_MESSAGE]


def test_admin_who_demotes_themselves_is_redirected_to_the_dashboard(admin_client, admin):
    create_user(role=Role.ADMIN)

    response = edit_person(admin_client, admin.resource, role="supervisor")

    assert get_text(admin_client.get(response.location), "h1") == "Dashboard"


def test_two_admins_who_deactivate_themselves_concurrently_leave_one(app, admin):
    admins = [admin, create_user(role=Role.ADMIN)]
    clients = [create_console_client(app, user) for user in admins]
    urls = [f"/console/people/{user.resource_id}/deactivate" for user in admins]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda client, url: client.post(url), clients, urls))

    db.session.expire_all()
    assert sorted(user.active for user in admins) == [False, True]
