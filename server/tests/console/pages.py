"""Signing in to the console, and reading its pages as a user would."""

import csv
import io

from bs4 import BeautifulSoup

from tests.factories import PASSWORD


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def list_texts(response, selector):
    return [
        " ".join(element.get_text().split()) for element in parse_page(response).select(selector)
    ]


def get_text(response, selector="body"):
    return " ".join(list_texts(response, selector))


def get_card_text(response, title):
    return get_text(response, f'section[aria-label="{title}"]')


def list_row_titles(response):
    return list_texts(response, "tbody .row-link")


def list_field_errors(response):
    return list_texts(response, ".field-error")


def read_form(response):
    """Return what a browser would submit for the first form of the page's content."""
    form = parse_page(response).select_one("main form")
    inputs = form.select("input[checked], input:not([type=radio], [type=checkbox], [type=file])")
    return {
        **{field["name"]: field.get("value", "") for field in inputs},
        **{field["name"]: field.get_text().lstrip("\r\n") for field in form.select("textarea")},
        **{
            option.find_parent("select")["name"]: option["value"]
            for option in form.select("option[selected]")
        },
    }


def parse_csv(response):
    return list(csv.DictReader(io.StringIO(response.data.decode("utf-8-sig"), newline="")))


def store_csrf_token(client):
    """Make `client` send its session's CSRF token with every request."""
    page = parse_page(client.get("/console/password", follow_redirects=True))
    client.environ_base["HTTP_X_CSRFTOKEN"] = page.select_one("[name=csrf_token]")["value"]


def submit_sign_in(client, username, password=PASSWORD, **query):
    store_csrf_token(client)
    credentials = {"username": username, "password": password}
    return client.post("/console/sign-in", data=credentials, query_string=query)


def create_console_client(app, user):
    client = app.test_client()
    submit_sign_in(client, user.username)
    store_csrf_token(client)
    return client


def is_signed_in(client):
    return client.get("/console/password").status_code == 200
