from datetime import timedelta

import pytest

from tests.features.bookings.factories import FacilityFactory, book_slot, list_slots


def test_slots_cover_the_opening_hours(owner, facility):
    slots = list_slots(owner, facility)

    assert len(slots) == 14
    assert (slots[0]["start"], slots[-1]["end"]) == ("2027-05-12T05:00:00Z", "2027-05-12T19:00:00Z")


def test_closing_time_of_zero_is_midnight(owner, town):
    facility = FacilityFactory(town=town, open_to="00:00")

    assert list_slots(owner, facility)[-1]["end"] == "2027-05-12T21:00:00Z"


def test_slot_that_would_end_after_closing_is_omitted(owner, town):
    facility = FacilityFactory(town=town, slot_minutes=90, open_to="12:00")

    assert len(list_slots(owner, facility)) == 2


@pytest.mark.parametrize(
    ("day", "expected_time"),
    [
        ("2027-03-27", "16:00"),
        ("2027-03-28", "15:00"),
        ("2027-10-30", "15:00"),
        ("2027-10-31", "16:00"),
    ],
)
def test_slot_at_18_follows_the_clock_change(owner, town, day, expected_time):
    facility = FacilityFactory(town=town, open_from="18:00")

    assert list_slots(owner, facility, day)[0]["start"] == f"{day}T{expected_time}:00Z"


@pytest.mark.parametrize(("day", "expected_count"), [("2027-03-28", 23), ("2027-10-31", 25)])
def test_day_of_a_clock_change_has_one_slot_per_elapsed_hour(owner, town, day, expected_count):
    facility = FacilityFactory(town=town, open_from="00:00", open_to="00:00")

    assert len(list_slots(owner, facility, day)) == expected_count


def test_taken_slot_does_not_identify_its_user(owner, neighbour, facility):
    book_slot(owner, facility)

    assert [slot for slot in list_slots(neighbour, facility) if slot["isTaken"]] == [
        {
            "start": "2027-05-12T15:00:00Z",
            "end": "2027-05-12T16:00:00Z",
            "isTaken": True,
            "isMine": False,
            "isMaintenance": False,
            "isPast": False,
        }
    ]


def test_own_slot_is_marked(owner, facility):
    book_slot(owner, facility, "08:00")

    assert list_slots(owner, facility)[0]["isMine"]


def test_started_slots_are_marked_past(owner, facility, time_machine):
    time_machine.shift(timedelta(days=1))

    assert [slot["isPast"] for slot in list_slots(owner, facility)[:3]] == [True, True, False]


def test_booking_on_an_earlier_grid_takes_each_slot_it_overlaps(owner, manager, facility):
    book_slot(owner, facility, "09:00")

    manager.patch(f"/facilities/{facility.id}", {"openFrom": "08:30"})

    assert [slot["isTaken"] for slot in list_slots(owner, facility)[:3]] == [True, True, False]


@pytest.mark.parametrize("day", ["2027-03-28", "2027-10-31"])
@pytest.mark.parametrize("slot_minutes", [90, 360, 720, 1440])
def test_long_slots_fill_the_day_of_a_clock_change(owner, town, day, slot_minutes):
    facility = FacilityFactory(
        town=town, open_from="00:00", open_to="00:00", slot_minutes=slot_minutes
    )

    slots = list_slots(owner, facility, day)

    assert len(slots) == 1440 // slot_minutes
    assert slots[-1]["end"] in ("2027-03-28T21:00:00Z", "2027-10-31T22:00:00Z")


@pytest.mark.parametrize(
    ("day", "expected_code"),
    [("2027-06-07", None), ("2027-06-08", "slot_too_far"), ("2031-06-01", "slot_too_far")],
)
def test_only_the_next_28_days_can_be_booked(owner, facility, day, expected_code):
    response = book_slot(owner, facility, start=f"{day}T18:00:00+03:00")

    assert response.json.get("code") == expected_code
