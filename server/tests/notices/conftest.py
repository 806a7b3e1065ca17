import pytest

from dev.smtp_sink import SmtpSink
from tests.factories import create_interested_party, update_record
from walkdown.domain.enums import NoticeChannel


@pytest.fixture
def smtp_sink(app, monkeypatch):
    """A real SMTP server that receives the application's mail."""
    with SmtpSink() as sink:
        monkeypatch.setattr(app.extensions["mail"], "suppress", False)
        monkeypatch.setattr(app.extensions["mail"], "port", sink.port)
        yield sink


@pytest.fixture
def email_party(tenant):
    return create_interested_party(address="pat@example.com")


@pytest.fixture
def sms_party(tenant):
    update_record(tenant, sms_gateway_domain="sms.example.com")
    return create_interested_party(channel=NoticeChannel.SMS, address="+1 (312) 555-0142")
