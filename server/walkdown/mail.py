"""Outgoing mail, through Flask-Mail."""

import smtplib
import ssl
from contextlib import suppress
from email import policy
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate

from flask import current_app
from flask_mail import Connection, Message, sanitize_address

SMTP_TIMEOUT_SECONDS = 20
SEVEN_BIT_POLICY = policy.SMTP.clone(cte_type="7bit")


class SiteMessage(Message):
    """A message from a site to one recipient."""

    def __init__(self, *, sender_name: str, recipient: str, subject: str, body: str) -> None:
        super().__init__(_clean_header_text(subject), [recipient], body)
        self.sender_name = _clean_header_text(sender_name)
        # The HTML part shows each image with src="cid:<content id>".
        self.jpegs_by_content_id: dict[str, bytes] = {}

    def as_bytes(self) -> bytes:
        """Serialise with the standard library.

        Flask-Mail's serialiser has no multipart/related, and exceeds SMTP's limit of 998
        characters on a line when a paragraph is long.
        """
        mime_message = EmailMessage(SEVEN_BIT_POLICY)
        self._set_headers(mime_message)
        mime_message.set_content(self.body)
        if self.html is not None:
            mime_message.add_alternative(self.html, subtype="html")
            _, html_part = mime_message.iter_parts()
            for content_id, jpeg in self.jpegs_by_content_id.items():
                html_part.add_related(jpeg, "image", "jpeg", cid=f"<{content_id}>")
        for attachment in self.attachments:
            mime_message.add_attachment(
                attachment.data, *attachment.content_type.split("/"), filename=attachment.filename
            )
        return mime_message.as_bytes()

    def _set_headers(self, mime_message: EmailMessage) -> None:
        mime_message["From"] = Address(self.sender_name, addr_spec=sanitize_address(self.sender))
        mime_message["To"] = sanitize_address(self.recipients[0])
        if self.reply_to:
            mime_message["Reply-To"] = sanitize_address(self.reply_to)
        if self.subject:
            mime_message["Subject"] = self.subject
        mime_message["Date"] = formatdate(self.date)
        mime_message["Message-ID"] = self.msgId
        mime_message["Auto-Submitted"] = "auto-generated"


class VerifiedConnection(Connection):
    """Adds what Flask-Mail's connection lacks: a timeout and certificate verification."""

    def configure_host(self) -> smtplib.SMTP:
        server, port = self.mail.server, self.mail.port
        host: smtplib.SMTP
        if self.mail.use_ssl:
            host = smtplib.SMTP_SSL(
                server, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
        else:
            host = smtplib.SMTP(server, port, timeout=SMTP_TIMEOUT_SECONDS)
        try:
            if self.mail.use_tls:
                host.starttls(context=ssl.create_default_context())
            if self.mail.username:
                host.login(self.mail.username, self.mail.password or "")
        except OSError:
            host.close()
            raise
        return host

    def __exit__(self, *exception_info: object) -> None:
        if self.host is None:
            return
        # A failed QUIT must not cause a retry of a message that the server has accepted.
        with suppress(OSError):
            self.host.quit()
        self.host.close()


def send_message(message: SiteMessage) -> None:
    """Send `message`. Every failure is an OSError, which includes smtplib's exceptions."""
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)


def _clean_header_text(text: str) -> str:
    # "=?" starts an RFC 2047 encoded word, which could decode to a line break.
    return " ".join(text.split()).replace("=?", "= ?")
