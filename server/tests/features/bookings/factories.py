from datetime import UTC, datetime, timedelta

from factory import LazyAttribute, LazyFunction

from sadyba.core.time.clock import get_now
from sadyba.features.bookings.models import Booking, Facility
from tests.support.factories import RecordFactory

# 09:00 in Kyiv, which is UTC+3 in May.
NOW = datetime(2027, 5, 11, 6, tzinfo=UTC)
TOMORROW = "2027-05-12"


def format_tomorrow(time_of_day):
    return f"{TOMORROW}T{time_of_day}:00+03:00"


def book_slot(client, facility, time_of_day="18:00", **fields):
    body = {"facilityId": facility.id, "start": format_tomorrow(time_of_day), **fields}
    return client.post("/bookings", body)


def list_slots(client, facility, day=TOMORROW):
    return client.list_items(f"/facilities/{facility.id}/slots", date=day)


class FacilityFactory(RecordFactory):
    """Takes `town`."""

    class Meta:
        model = Facility

    class Params:
        town = None

    town_id = LazyAttribute(lambda facility: facility.town.id)
    name = "Tennis court"
    slot_minutes = 60
    open_from = "08:00"
    open_to = "22:00"


class BookingFactory(RecordFactory):
    """Takes `facility` and `user`."""

    class Meta:
        model = Booking

    class Params:
        facility = None
        user = None

    town_id = LazyAttribute(lambda booking: booking.facility.town_id)
    facility_id = LazyAttribute(lambda booking: booking.facility.id)
    user_id = LazyAttribute(lambda booking: booking.user.id)
    start = LazyFunction(lambda: get_now() + timedelta(days=1))
    end = LazyAttribute(lambda booking: booking.start + timedelta(hours=1))
