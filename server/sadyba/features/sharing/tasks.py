from datetime import timedelta

from sqlalchemy import update

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.sharing.announcements import announce_expiry, announce_late_return
from sadyba.features.sharing.models import Borrow
from sadyba.features.sharing.operations import cancel_borrows
from sadyba.features.sharing.queries import match_awaiting_return


@run_periodically(timedelta(minutes=5))
def cancel_expired_requests() -> None:
    for borrow in cancel_borrows(Borrow.is_expired):
        announce_expiry(borrow)


@run_periodically(timedelta(minutes=5))
def report_late_returns() -> None:
    now = get_now()
    statement = (
        update(Borrow)
        .where(Borrow.is_late, Borrow.late_notified_at.is_(None), ~match_awaiting_return())
        .values(late_notified_at=now)
    )
    for borrow in db.session.scalars(statement.returning(Borrow)).all():
        announce_late_return(borrow)
