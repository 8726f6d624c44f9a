"""Verifies incoming Standard Webhooks deliveries and detects repeats."""

from datetime import datetime, timedelta
from uuid import UUID

from flask import request
from flask_babel import gettext as _
from sqlalchemy import ForeignKey, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column
from standardwebhooks.webhooks import Webhook, WebhookVerificationError

from sadyba.core.db.database import Base, db
from sadyba.core.errors import ApiError, InvalidFieldError
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now

# The id is part of an index key, which PostgreSQL limits to about 2,700 bytes.
MAX_WEBHOOK_ID_LENGTH = 500
# Standard Webhooks senders stop retrying after about three days.
DELIVERY_RETENTION = timedelta(days=30)


class WebhookDelivery(Base):
    __tablename__ = "webhook_deliveries"

    town_id: Mapped[UUID] = mapped_column(ForeignKey("towns.id"), primary_key=True)
    source: Mapped[str] = mapped_column(primary_key=True)
    webhook_id: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[datetime] = mapped_column(default=get_now)


class InvalidSignatureError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("invalid_signature", _("The signature isn't valid."))


def accept_delivery(town_id: UUID, source: str, secret: str) -> bool:
    """Verify the current request against `secret`. Return False if it was already processed."""
    try:
        Webhook(secret).verify(request.get_data(), dict(request.headers), json_parse=False)
    except (WebhookVerificationError, ValueError):
        raise InvalidSignatureError from None
    webhook_id = request.headers["webhook-id"]
    if len(webhook_id) > MAX_WEBHOOK_ID_LENGTH:
        message = _("The limit is %(limit)s characters.", limit=MAX_WEBHOOK_ID_LENGTH)
        raise InvalidFieldError("webhook-id", message)
    statement = (
        insert(WebhookDelivery)
        .values(town_id=town_id, source=source, webhook_id=webhook_id)
        .on_conflict_do_nothing()
        .returning(WebhookDelivery.webhook_id)
    )
    return db.session.scalar(statement) is not None


@run_periodically(timedelta(hours=1))
def delete_old_deliveries() -> None:
    is_old = WebhookDelivery.received_at < get_now() - DELIVERY_RETENTION
    db.session.execute(delete(WebhookDelivery).where(is_old))
