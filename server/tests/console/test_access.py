from io import BytesIO
from unittest.mock import Mock
from uuid import uuid4

import pytest

from tests.console.pages import get_text, is_signed_in, list_texts
from walkdown.console import access
from walkdown.console.review import dashboard


def test_root_redirects_to_the_console(client):
    assert client.get("/").location == "/console/"


def test_unknown_host_gets_the_site_not_found_page(client):
    response = client.get("/console/")

    assert (response.status_code, get_text(response, "h1")) == (404, "Site not found")


def test_unknown_path_gets_the_not_found_page(supervisor_client):
    response = supervisor_client.get("/console/work-orders/not-an-id")

    assert (response.status_code, get_text(response, "h1")) == (404, "Page not found")


def test_unhandled_exception_gets_the_error_page(app, supervisor_client, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(dashboard, "load_dashboard", Mock(side_effect=RuntimeError))

    response = supervisor_client.get("/console/")

    assert (response.status_code, get_text(response, "h1")) == (500, "Something went wrong")


def test_supervisor_cannot_open_a_setup_page(supervisor_client):
    response = supervisor_client.get("/console/settings")

    assert (response.status_code, get_text(response, "h1")) == (403, "This page is for admins")


def test_sidebar_offers_setup_to_an_admin(admin_client):
    assert "Settings" in list_texts(admin_client.get("/console/"), "aside a")


def test_sidebar_hides_setup_from_a_supervisor(supervisor_client):
    assert "Settings" not in list_texts(supervisor_client.get("/console/"), "aside a")


def test_sidebar_marks_the_current_section(supervisor_client):
    response = supervisor_client.get("/console/work-orders/new")

    assert list_texts(response, "aside [aria-current]") == ["Work orders"]


def test_post_without_a_csrf_token_has_no_effect(supervisor_client):
    del supervisor_client.environ_base["HTTP_X_CSRFTOKEN"]

    response = supervisor_client.post("/console/sign-out")

    assert (response.status_code, get_text(response, "h1")) == (400, "This form has expired")
    assert is_signed_in(supervisor_client)


@pytest.mark.parametrize("path", ["/console/", "/console/missing"])
def test_content_security_policy_allows_only_the_site(supervisor_client, path):
    policy = supervisor_client.get(path).content_security_policy

    assert (policy.default_src, policy.frame_ancestors) == ("'self'", "'none'")


def test_oversized_upload_is_refused(supervisor_client, monkeypatch):
    monkeypatch.setattr(access, "MAX_UPLOAD_BYTES", 1000)
    form = {"photos": (BytesIO(bytes(1001)), "large.jpg")}

    response = supervisor_client.post(f"/console/work-orders/{uuid4()}/photos", data=form)

    assert (response.status_code, get_text(response, "h1")) == (413, "That upload is too large")


def test_pages_are_not_cached(supervisor_client):
    assert supervisor_client.get("/console/").cache_control.no_store
