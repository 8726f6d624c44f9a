from datetime import timedelta

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.features.service_orders.announcements import announce_lateness
from sadyba.features.service_orders.models import ServiceOrder

BATCH_SIZE = 500


@run_periodically(timedelta(minutes=1))
def announce_late_orders() -> None:
    statement = (
        select(ServiceOrder)
        .where(ServiceOrder.is_late, ~ServiceOrder.is_late_notified)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for order in db.session.scalars(statement).all():
        order.is_late_notified = True
        announce_lateness(order)
