"""Request handling that the stand-ins share. A control endpoint takes a console form or JSON."""

from uuid import UUID

from flask import abort, redirect, request
from flask.typing import ResponseReturnValue
from standardwebhooks.webhooks import Webhook, WebhookVerificationError

from sadyba.core.db.database import db
from sadyba.features.towns.models import Town


def load_town(town_id: UUID) -> Town:
    """Load the town and release the database connection, since a stand-in may then sleep."""
    town = db.get_or_404(Town, town_id)
    db.session.commit()
    return town


def verify_call(secret: str) -> None:
    try:
        Webhook(secret).verify(request.get_data(), dict(request.headers))
    except WebhookVerificationError:
        abort(401)


def read_fields() -> dict[str, str]:
    fields: dict[str, str] = request.get_json() if request.is_json else request.form.to_dict()
    return fields


def build_control_response() -> ResponseReturnValue:
    return ("", 204) if request.is_json else redirect("/")
