"""An SMTP server that delivers nothing, and a web page that shows what it received."""

import email
import email.policy
from collections.abc import Callable
from dataclasses import asdict, dataclass

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, render_template_string, request

from dev.ports import find_free_port

_MAILBOX_PAGE = """<!doctype html>
<meta charset="utf-8"><meta http-equiv="refresh" content="3"><title>Tillfinch mail</title>
<body style="font-family: system-ui; max-width: 36rem; margin: 2rem auto">
{% for message in messages | reverse %}
  <h2>{{ message.subject }}</h2><p>To {{ message.to }}</p><p>{{ message.body }}</p><hr>
{% else %}<p>No mail yet. Ask for a sign-in code in the app.</p>{% endfor %}
"""


@dataclass(frozen=True)
class ReceivedMessage:
    to: str
    subject: str
    body: str


class MailSink:
    def __init__(
        self, port: int | None = None, on_message: Callable[[ReceivedMessage], None] | None = None
    ) -> None:
        self.port = port or find_free_port()
        self.messages: list[ReceivedMessage] = []
        self._on_message = on_message
        self._controller = Controller(self, hostname="127.0.0.1", port=self.port, ready_timeout=30)

    def start(self) -> None:
        self._controller.start()

    def stop(self) -> None:
        self._controller.stop()

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        parsed = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        message = ReceivedMessage(envelope.rcpt_tos[0], parsed["Subject"], parsed.get_content())
        self.messages.append(message)
        if self._on_message:
            self._on_message(message)
        return "250 OK"


def create_mailbox_app(sink: MailSink) -> Flask:
    app = Flask(__name__)

    @app.get("/")
    def show_mailbox() -> str:
        return render_template_string(_MAILBOX_PAGE, messages=sink.messages)

    @app.get("/messages")
    def list_messages() -> list[dict[str, str]]:
        """Oldest first, for the recipient in the `to` query parameter."""
        return [asdict(message) for message in sink.messages if message.to == request.args["to"]]

    return app
