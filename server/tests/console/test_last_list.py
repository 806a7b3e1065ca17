from tests.console.pages import parse_page, read_form
from tests.factories import create_work_order
from walkdown.console.last_list import MAX_URL_LENGTH


def get_back_url(client, work_order):
    page = parse_page(client.get(f"/console/work-orders/{work_order.id}"))
    return page.select_one(".back-link")["href"]


def test_back_link_keeps_the_filters_of_the_list(supervisor_client):
    supervisor_client.get("/console/work-orders?view=overdue&page=2")

    back_url = get_back_url(supervisor_client, create_work_order())

    assert back_url == "/console/work-orders?view=overdue&page=2"


def test_back_link_ignores_the_filters_of_another_list(supervisor_client):
    supervisor_client.get("/console/inspections?q=roof")

    assert get_back_url(supervisor_client, create_work_order()) == "/console/work-orders"


def test_url_that_is_too_long_for_the_session_is_not_remembered(supervisor_client):
    supervisor_client.get("/console/work-orders", query_string={"q": "x" * MAX_URL_LENGTH})

    assert get_back_url(supervisor_client, create_work_order()) == "/console/work-orders"


def test_saving_a_record_returns_to_the_search(admin_client, account):
    url = f"/console/accounts/{account.id}"
    admin_client.get("/console/accounts?q=school")

    response = admin_client.post(url, data=read_form(admin_client.get(url)))

    assert response.location == "/console/accounts?q=school"
