from datetime import timedelta

from sadyba.core.time.clock import get_now
from tests.features.bookings.factories import BookingFactory, FacilityFactory
from tests.support.access import MEMBERS, RESIDENTS, AccessCase

BOOKING_READERS = ("owner", "manager")
FACILITY_FIELDS = {"name": "Gazebo", "slotMinutes": 60, "openFrom": "08:00", "openTo": "22:00"}


def create_facility(community):
    return FacilityFactory(town=community.town)


def create_booking(community):
    return BookingFactory(facility=create_facility(community), user=community.owner.user)


def format_future_noon(day_offset):
    return f"{get_now().date() + timedelta(days=day_offset)}T12:00:00Z"


CASES = [
    AccessCase("listFacilities", MEMBERS, create_facility),
    AccessCase(
        "createFacility", ("manager",), build_request=lambda _record: {"json": FACILITY_FIELDS}
    ),
    AccessCase("getFacility", MEMBERS, create_facility),
    AccessCase(
        "updateFacility",
        ("manager",),
        create_facility,
        build_request=lambda _facility: {"json": {"name": "A"}},
    ),
    AccessCase(
        "listSlots",
        MEMBERS,
        create_facility,
        build_request=lambda _facility: {"query_string": {"date": "2027-05-12"}},
    ),
    AccessCase(
        "createMaintenanceBlock",
        ("manager",),
        create_facility,
        build_request=lambda _facility: {
            "json": {"start": format_future_noon(1), "end": format_future_noon(2), "reason": "A"}
        },
    ),
    AccessCase("listBookings", BOOKING_READERS, create_booking),
    AccessCase(
        "createBooking",
        RESIDENTS,
        create_facility,
        build_request=lambda facility: {
            "json": {"facilityId": facility.id, "start": format_future_noon(1)}
        },
        is_record_in_request=True,
    ),
    AccessCase("getBooking", BOOKING_READERS, create_booking),
    AccessCase(
        "cancelBooking",
        BOOKING_READERS,
        create_booking,
        build_request=lambda _booking: {"json": {"reason": "A"}},
    ),
]
