"""A local SMTP server that accepts every message and relays none."""

import socket
from collections.abc import Callable
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

LOOPBACK_ADDRESS = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return listener.getsockname()[1]


class SmtpSink:
    """Listens on a free loopback port, and keeps that port when it is stopped and started again.

    `messages` holds what was accepted. `replies_by_recipient` maps an address to the SMTP reply
    that refuses it, such as "550 Unknown subscriber". `server_options` are passed to aiosmtpd.
    """

    def __init__(
        self, on_message: Callable[[EmailMessage], None] | None = None, **server_options: object
    ) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []
        self.replies_by_recipient: dict[str, str] = {}
        self._on_message = on_message
        self._server_options = server_options
        self._controller: Controller | None = None

    def start(self) -> None:
        self._controller = Controller(
            self,
            LOOPBACK_ADDRESS,
            self.port,
            server_hostname="localhost",
            ready_timeout=30,
            **self._server_options,
        )
        self._controller.start()

    def stop(self) -> None:
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stop()

    async def handle_RCPT(  # noqa: N802 (aiosmtpd's hook name)
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if address in self.replies_by_recipient:
            return self.replies_by_recipient[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(  # noqa: N802 (aiosmtpd's hook name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        message = message_from_bytes(envelope.original_content, policy=policy.default)
        self.messages.append(message)
        if self._on_message is not None:
            self._on_message(message)
        return "250 OK"
