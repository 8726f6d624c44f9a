from datetime import timedelta

from sqlalchemy import update

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.bookings.announcements import notify_upcoming_start
from sadyba.features.bookings.models import Booking, BookingStatus


@run_periodically(timedelta(minutes=1))
def send_booking_reminders() -> None:
    now = get_now()
    statement = update(Booking).where(Booking.remind_at <= now).values(remind_at=None)
    for booking in db.session.scalars(statement.returning(Booking)).all():
        if booking.status is BookingStatus.BOOKED and booking.start > now:
            notify_upcoming_start(booking)
