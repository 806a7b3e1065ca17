import pytest

from tests.console.pages import get_text, list_texts, parse_page
from tests.factories import create_inspection, create_interested_party, list_records, update_record
from walkdown.domain.enums import NoticeStatus
from walkdown.models import CompletionNotice


@pytest.fixture
def failed_notice(tenant):
    """One of two notices. The other was sent."""
    create_interested_party(name="Pat Lee", address="pat@example.com")
    create_interested_party(name="Jo Park", address="jo@example.com")
    create_inspection()
    notice = list_records(CompletionNotice)[0]
    return update_record(notice, status=NoticeStatus.FAILED, last_error="The mailbox is full.")


def click_resend(client):
    form = parse_page(client.get("/console/notices?status=failed")).select_one("tbody form")
    return client.post(form["action"])


def test_empty_log_explains_notices(supervisor_client):
    assert "No notices yet" in get_text(supervisor_client.get("/console/notices"))


def test_failed_tab_shows_each_failure_with_its_reason(supervisor_client, failed_notice):
    [row_text] = list_texts(supervisor_client.get("/console/notices?status=failed"), "tbody tr")

    assert "The mailbox is full." in row_text


def test_tabs_count_notices_by_status(supervisor_client, failed_notice):
    tabs = list_texts(supervisor_client.get("/console/notices"), ".tab")

    assert tabs == ["All 2", "Failed 1", "Waiting 0", "Sent 1"]


def test_tab_counts_follow_the_search(supervisor_client, failed_notice):
    response = supervisor_client.get("/console/notices", query_string={"q": failed_notice.address})

    assert list_texts(response, ".tab") == ["All 1", "Failed 1", "Waiting 0", "Sent 0"]


def test_search_matches_the_address(supervisor_client, failed_notice):
    [row_text] = list_texts(supervisor_client.get("/console/notices?q=jo@"), "tbody tr")

    assert "Jo Park" in row_text


def test_resend_delivers_the_notice(supervisor_client, failed_notice, outbox):
    click_resend(supervisor_client)

    assert (failed_notice.status, len(outbox)) == (NoticeStatus.SENT, 1)


def test_resend_returns_to_the_same_tab(supervisor_client, failed_notice):
    assert click_resend(supervisor_client).location == "/console/notices?status=failed&page=1"
