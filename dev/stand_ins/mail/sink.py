"""An SMTP server that keeps what it receives."""

import email.policy
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.environment import LOOPBACK_HOST


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Inbox:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        self.mails.insert(0, Mail(envelope.rcpt_tos[0], message["Subject"], message.get_content()))
        return "250 OK"


@contextmanager
def run_smtp_sink(inbox: Inbox, port: int) -> Iterator[None]:
    controller = Controller(
        inbox, hostname=LOOPBACK_HOST, port=port, server_hostname="localhost", ready_timeout=60
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()
