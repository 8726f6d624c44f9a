"""An SMTP server that keeps the mail it receives."""

import email
import email.policy
from collections import deque

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Blueprint, render_template, request

from dev.server.stand_ins import StandIn
from sadyba.features.towns.models import Town

blueprint = Blueprint("mail", __name__, url_prefix="/mail")
# Newest first.
messages: deque[dict[str, str]] = deque(maxlen=500)


class InboxHandler:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        messages.appendleft(
            {
                "to": envelope.rcpt_tos[0],
                "subject": message["subject"],
                "text": message.get_content(),
            }
        )
        return "250 OK"


def start_smtp_server(port: int) -> None:
    Controller(InboxHandler(), hostname="127.0.0.1", port=port).start()


@blueprint.get("/messages")
def list_messages() -> list[dict[str, str]]:
    return [message for message in list(messages) if message["to"] == request.args["to"]]


def render_panel(_town: Town) -> str:
    return render_template("mail.html", messages=list(messages)[:5])


stand_in = StandIn(blueprint, render_panel)
