import ssl

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult

from dev.smtp_sink import SmtpSink
from walkdown.mail import SiteMessage, send_message

# The Flask-Mail attribute that selects a kind of TLS, and the aiosmtpd option that offers it.
SERVER_OPTIONS_BY_TLS_MODE = {"use_tls": "tls_context", "use_ssl": "ssl_context"}
for_each_tls_mode = pytest.mark.parametrize("tls_mode", SERVER_OPTIONS_BY_TLS_MODE)


@pytest.fixture
def create_tls_sink(app, monkeypatch, tmp_path):
    """Return a function that builds the application's mail server, with a trusted certificate."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))

    def create(tls_mode="use_tls", certificate_name="127.0.0.1", **server_options):
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(certificate_name).configure_cert(context)
        sink = SmtpSink(**{SERVER_OPTIONS_BY_TLS_MODE[tls_mode]: context}, **server_options)
        for name, value in {"suppress": False, "port": sink.port, tls_mode: True}.items():
            monkeypatch.setattr(app.extensions["mail"], name, value)
        return sink

    return create


def build_message():
    return SiteMessage(sender_name="Lakeview", recipient="pat@example.com", subject="Hi", body="Hi")


@for_each_tls_mode
def test_message_is_sent_over_tls(create_tls_sink, tls_mode):
    with create_tls_sink(tls_mode) as sink:
        send_message(build_message())

    assert len(sink.messages) == 1


@for_each_tls_mode
def test_certificate_for_another_name_is_refused(create_tls_sink, tls_mode):
    sink = create_tls_sink(tls_mode, certificate_name="other.example.com")

    with sink, pytest.raises(ssl.SSLCertVerificationError):
        send_message(build_message())


def test_configured_credentials_are_sent(app, create_tls_sink, monkeypatch):
    monkeypatch.setattr(app.extensions["mail"], "username", "walkdown")
    monkeypatch.setattr(app.extensions["mail"], "password", "mail password")
    received_credentials = []

    def record_credentials(server, session, envelope, mechanism, credentials):
        received_credentials.append(credentials)
        return AuthResult(success=True)

    with create_tls_sink(authenticator=record_credentials):
        send_message(build_message())

    assert received_credentials == [(b"walkdown", b"mail password")]


def test_connection_lost_after_acceptance_is_not_a_failure(create_tls_sink, monkeypatch):
    async def abort_connection(server, argument):
        server.transport.abort()

    monkeypatch.setattr(SMTP, "smtp_QUIT", abort_connection)

    with create_tls_sink() as sink:
        send_message(build_message())

    assert len(sink.messages) == 1
