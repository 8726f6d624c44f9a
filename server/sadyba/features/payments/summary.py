from sqlalchemy import ColumnElement

from sadyba.core.access import Actor
from sadyba.core.db.queries import select_count
from sadyba.features.payments.models import PaymentConfirmation


def select_payment_review_count(actor: Actor) -> ColumnElement[int]:
    """Count the confirmations that wait for the office."""
    return select_count(
        PaymentConfirmation.town_id == actor.town_id, PaymentConfirmation.match_open_reviews()
    )
