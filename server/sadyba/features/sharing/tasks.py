from datetime import timedelta

from sqlalchemy import update

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.sharing.announcements import announce_expiry, announce_late_return
from sadyba.features.sharing.models import Borrow
from sadyba.features.sharing.operations import cancel_borrows
from sadyba.features.sharing.queries import IS_EXPIRED, IS_LATE


@run_periodically(timedelta(minutes=5))
def cancel_expired_requests() -> None:
    for borrow in cancel_borrows(IS_EXPIRED):
        announce_expiry(borrow)


@run_periodically(timedelta(minutes=5))
def report_late_returns() -> None:
    now = get_now()
    statement = (
        update(Borrow)
        .where(IS_LATE, Borrow.late_notified_at.is_(None))
        .values(late_notified_at=now)
    )
    for borrow in db.session.scalars(statement.returning(Borrow), {"now": now}).all():
        announce_late_return(borrow)
