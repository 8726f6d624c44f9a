"""The socket events and notifications of bookings."""

from collections.abc import Callable

from flask_babel import gettext as _

from sadyba.core.db.database import db
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.core.text.formatting import format_instant
from sadyba.features.bookings.models import Booking, Facility
from sadyba.features.notifications.audiences import match_users
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.towns.timezones import get_town_timezone


def publish_facility_change(facility: Facility) -> None:
    publish_event("booking:changed", [get_town_room(facility.town_id)], facilityId=facility.id)


def publish_booking_change(booking: Booking) -> None:
    publish_facility_change(db.session.get_one(Facility, booking.facility_id))


def notify_booking_user(booking: Booking, path: str, render_title: Callable[[], str]) -> None:
    facility = db.session.get_one(Facility, booking.facility_id)
    timezone = get_town_timezone(booking.town_id)

    def render_body() -> str:
        summary = f"{facility.name}, {format_instant(booking.start, timezone)}"
        return ". ".join(filter(None, [summary, booking.cancellation_reason]))

    content = NotificationContent(
        NotificationCategory.RESERVATIONS, path, render_title, render_body
    )
    notify_users(booking.town_id, match_users([booking.user_id]), content)


def notify_cancellation(booking: Booking) -> None:
    notify_booking_user(booking, "/bookings?section=past", lambda: _("Your booking was cancelled"))


def notify_upcoming_start(booking: Booking) -> None:
    notify_booking_user(
        booking, "/bookings?section=upcoming", lambda: _("Your booking starts soon")
    )
