from tests.features.bookings.factories import book_slot, format_tomorrow

START, END = format_tomorrow("12:30"), format_tomorrow("15:00")


def list_displaced_ids(manager):
    return [
        item["id"] for item in manager.list_items("/bookings", endsAfter=START, startsBefore=END)
    ]


def block_time(manager, facility, booking_ids):
    fields = {"start": START, "end": END, "reason": "Repair", "cancelBookings": True}
    return manager.post(f"/facilities/{facility.id}/blocks", {**fields, "bookingIds": booking_ids})


def test_period_filter_lists_the_overlapping_bookings(manager, owner, neighbour, facility):
    overlapping_id = book_slot(owner, facility, "12:00").json["id"]
    book_slot(neighbour, facility, "11:00")
    book_slot(neighbour, facility, "15:00")

    assert list_displaced_ids(manager) == [overlapping_id]


def test_block_cancels_the_confirmed_bookings(manager, owner, facility):
    book_slot(owner, facility, "13:00")

    block_time(manager, facility, list_displaced_ids(manager))

    assert owner.list_items("/bookings")[0]["status"] == "cancelled"


def test_booking_made_after_the_confirmation_stops_the_block(manager, owner, neighbour, facility):
    book_slot(owner, facility, "13:00")
    confirmed_ids = list_displaced_ids(manager)
    book_slot(neighbour, facility, "14:00")

    response = block_time(manager, facility, confirmed_ids)

    assert response.json["code"] == "has_bookings"
    assert len(list_displaced_ids(manager)) == 2
