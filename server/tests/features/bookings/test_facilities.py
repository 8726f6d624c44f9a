import pytest

from tests.features.bookings.factories import (
    TOMORROW,
    FacilityFactory,
    book_slot,
    format_tomorrow,
    list_slots,
)

FIELDS = {"name": "Альтанка", "slotMinutes": 180, "openFrom": "10:00", "openTo": "22:00"}


def block_time(manager, facility, start="17:30", end="19:30", **fields):
    period = {"start": format_tomorrow(start), "end": format_tomorrow(end)}
    body = {**period, "reason": "New net", **fields}
    return manager.post(f"/facilities/{facility.id}/blocks", body)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("openTo", "09:00"),
        ("openTo", "10:00"),
        ("openFrom", "24:00"),
        ("slotMinutes", 0),
        ("slotMinutes", 721),
    ],
)
def test_invalid_opening_hours_return_422(manager, field, value):
    assert list(manager.post("/facilities", {**FIELDS, field: value}).json["fields"]) == [field]


def test_update_is_validated_against_the_stored_hours(manager, facility):
    assert manager.patch(f"/facilities/{facility.id}", {"openFrom": "23:00"}).status_code == 422


def test_retry_creates_one_facility(manager):
    for _attempt in range(2):
        manager.post("/facilities", {**FIELDS, "clientId": "form-1"})

    assert len(manager.list_items("/facilities")) == 1


def test_inactive_facility_is_listed_only_for_managers(owner, manager, town):
    FacilityFactory(town=town, active=False)

    assert owner.list_items("/facilities") == []
    assert len(manager.list_items("/facilities")) == 1


def test_inactive_facility_cannot_be_booked(owner, town):
    facility = FacilityFactory(town=town, active=False)

    assert book_slot(owner, facility).json["code"] == "facility_inactive"


def test_deactivation_cancels_future_bookings_and_notifies(owner, manager, facility):
    book_slot(owner, facility)

    manager.patch(f"/facilities/{facility.id}", {"active": False})

    assert owner.list_items("/bookings")[0]["status"] == "cancelled"
    assert owner.list_items("/notifications")[0]["title"] == "Your booking was cancelled"


def test_schedule_lists_one_day_in_order_with_names(owner, neighbour, manager, facility):
    book_slot(owner, facility, "18:00")
    book_slot(neighbour, facility, "09:00")
    book_slot(owner, facility, start="2027-05-13T09:00:00+03:00")

    schedule = manager.list_items("/bookings", date=TOMORROW)

    assert [(booking["userName"], booking["houseNumber"]) for booking in schedule] == [
        (neighbour.user.display_name, "14"),
        (owner.user.display_name, "12"),
    ]


def test_schedule_is_filtered_by_facility(owner, manager, facility, town):
    book_slot(owner, FacilityFactory(town=town))

    assert manager.list_items("/bookings", date=TOMORROW, facilityId=facility.id) == []


def test_schedule_includes_a_block_that_started_earlier(manager, facility):
    manager.post(
        f"/facilities/{facility.id}/blocks",
        {"start": format_tomorrow("08:00"), "end": "2027-05-30T08:00:00Z", "reason": "Resurfacing"},
    )

    assert manager.list_items("/bookings", date="2027-05-29")[0]["blockReason"] == "Resurfacing"


def test_block_marks_each_slot_it_overlaps(owner, manager, facility):
    block_time(manager, facility)

    assert sum(slot["isMaintenance"] for slot in list_slots(owner, facility)) == 3


def test_blocked_slot_cannot_be_booked(owner, manager, facility):
    block_time(manager, facility)

    assert book_slot(owner, facility).json["code"] == "slot_taken"


def test_cancelled_block_frees_its_slots(owner, manager, facility):
    block_id = block_time(manager, facility).json["id"]

    manager.post(f"/bookings/{block_id}/cancel", {})

    assert book_slot(owner, facility).status_code == 201


def test_block_over_a_booking_returns_409(owner, manager, facility):
    book_slot(owner, facility)

    assert block_time(manager, facility).json["code"] == "has_bookings"


def test_block_cancels_only_overlapping_bookings_on_request(owner, manager, facility):
    book_slot(owner, facility, "18:00")
    book_slot(owner, facility, "20:00")

    block_time(manager, facility, cancelBookings=True)

    reasons = [booking["cancellationReason"] for booking in owner.list_items("/bookings")]
    assert reasons == [None, "New net"]


def test_block_over_another_block_returns_409(manager, facility):
    block_time(manager, facility)

    assert block_time(manager, facility, cancelBookings=True).json["code"] == "already_blocked"


@pytest.mark.parametrize(
    ("start", "end"),
    [("05-13", "05-12"), ("05-01", "05-02"), ("05-12", "06-13")],
    ids=["reversed", "past", "too_long"],
)
def test_invalid_block_period_returns_422(manager, facility, start, end):
    body = {"start": f"2027-{start}T08:00:00Z", "end": f"2027-{end}T08:00:00Z", "reason": "Repair"}

    assert list(manager.post(f"/facilities/{facility.id}/blocks", body).json["fields"]) == ["end"]
