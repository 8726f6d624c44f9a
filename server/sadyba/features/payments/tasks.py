from datetime import timedelta

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.messaging.jobs import run_periodically
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Payment, PaymentStatus
from sadyba.features.ledger.status import match_open_checkouts
from sadyba.features.payments.checkouts import abandon_checkout


@run_periodically(timedelta(minutes=1))
def expire_checkouts() -> None:
    statement = select(Payment).where(
        Payment.status == PaymentStatus.PENDING, ~match_open_checkouts()
    )
    for payment in db.session.scalars(statement).all():
        lock_ledger(payment.town_id)
        db.session.refresh(payment)
        abandon_checkout(payment, PaymentStatus.EXPIRED)
        commit_transaction()
