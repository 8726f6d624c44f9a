from collections import Counter
from datetime import datetime, timedelta
from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError

from sadyba.core.db.transaction import commit_transaction
from sadyba.features.bookings.operations import end_member_bookings
from sadyba.features.bookings.tasks import send_booking_reminders
from tests.features.bookings.factories import (
    NOW,
    BookingFactory,
    FacilityFactory,
    book_slot,
    format_tomorrow,
)
from tests.support.client import run_concurrently, sign_in
from tests.support.factories import UserFactory
from tests.support.recorders import run_periodic_task

SLOT_START = datetime.fromisoformat(format_tomorrow("18:00"))


@pytest.fixture
def cancel_path(owner, facility):
    return f"/bookings/{book_slot(owner, facility).json['id']}/cancel"


def test_booking_is_confirmed_at_once(owner, facility):
    booking = book_slot(owner, facility).json

    assert (booking["status"], booking["end"]) == ("booked", "2027-05-12T16:00:00Z")


def test_second_booking_of_same_slot_returns_409(owner, neighbour, facility):
    book_slot(owner, facility)

    response = book_slot(neighbour, facility)

    assert (response.status_code, response.json["code"]) == (409, "slot_taken")


def test_consecutive_slots_do_not_overlap(owner, neighbour, facility):
    book_slot(owner, facility, "18:00")

    assert book_slot(neighbour, facility, "19:00").status_code == 201


@pytest.mark.parametrize("time_of_day", ["18:30", "07:00", "22:00"])
def test_start_that_is_not_a_slot_returns_422(owner, facility, time_of_day):
    assert book_slot(owner, facility, time_of_day).json["code"] == "slot_not_found"


def test_past_start_returns_422(owner, facility):
    assert (
        book_slot(owner, facility, start="2027-05-11T08:00:00+03:00").json["code"] == "slot_in_past"
    )


def test_slot_after_midnight_belongs_to_the_towns_day(owner, town):
    facility = FacilityFactory(town=town, open_from="00:00", open_to="02:00")

    assert book_slot(owner, facility, "01:00").status_code == 201


def test_third_future_booking_returns_409(owner, facility):
    book_slot(owner, facility, "10:00")
    book_slot(owner, facility, "11:00")

    assert book_slot(owner, facility).json["code"] == "booking_limit"


def test_quota_is_per_facility(owner, facility, town):
    book_slot(owner, facility, "10:00")
    book_slot(owner, facility, "11:00")

    assert book_slot(owner, FacilityFactory(town=town)).status_code == 201


def test_started_booking_does_not_count_towards_the_quota(owner, facility):
    BookingFactory(facility=facility, user=owner.user, start=NOW)
    book_slot(owner, facility, "11:00")

    assert book_slot(owner, facility).status_code == 201


def test_retry_returns_the_first_booking_despite_overlap_and_quota(owner, facility):
    book_slot(owner, facility, "11:00")
    first_id = book_slot(owner, facility, clientId="form-1").json["id"]

    assert book_slot(owner, facility, clientId="form-1").json["id"] == first_id


def test_one_of_50_concurrent_bookings_wins(house, facility):
    clients = [sign_in(UserFactory(house=house)) for _index in range(50)]
    body = {"facilityId": facility.id, "start": format_tomorrow("18:00")}

    responses = run_concurrently([partial(client.post, "/bookings", body) for client in clients])

    assert Counter(response.json.get("code") for response in responses) == {
        None: 1,
        "slot_taken": 49,
    }


def test_quota_holds_under_50_concurrent_bookings(owner, facility):
    offsets = [timedelta(days=day, hours=hour) for day in range(25) for hour in range(2)]
    starts = [(SLOT_START + offset).isoformat() for offset in offsets]
    bodies = [{"facilityId": facility.id, "start": start} for start in starts]

    responses = run_concurrently([partial(owner.post, "/bookings", body) for body in bodies])

    assert Counter(response.status_code for response in responses) == {201: 2, 409: 48}


def test_database_refuses_an_overlap_written_without_the_check(owner, facility):
    BookingFactory(facility=facility, user=owner.user)

    with pytest.raises(IntegrityError, match="ex_bookings_overlap"):
        BookingFactory(facility=facility, user=owner.user)


def test_booking_is_announced_to_the_town_by_facility_id(owner, facility, town, socket_events):
    book_slot(owner, facility)

    assert socket_events == [
        ("booking:changed", {"facilityId": str(facility.id)}, [f"town:{town.id}"])
    ]


def test_list_separates_upcoming_bookings_from_the_rest(owner, facility):
    ended = BookingFactory(facility=facility, user=owner.user, start=NOW - timedelta(hours=1))
    running = BookingFactory(facility=facility, user=owner.user, start=NOW)

    assert [item["id"] for item in owner.list_items("/bookings", isUpcoming=True)] == [
        str(running.id)
    ]
    assert [item["id"] for item in owner.list_items("/bookings", isUpcoming=False)] == [
        str(ended.id)
    ]


def test_cancelled_slot_can_be_booked_again(owner, neighbour, facility, cancel_path):
    owner.post(cancel_path, {})

    assert book_slot(neighbour, facility).status_code == 201


def test_cancellation_2_hours_before_the_start_succeeds(owner, cancel_path, time_machine):
    time_machine.move_to(SLOT_START - timedelta(hours=2))

    assert owner.post(cancel_path, {}).json["status"] == "cancelled"


def test_later_cancellation_returns_409(owner, cancel_path, time_machine):
    time_machine.move_to(SLOT_START - timedelta(hours=2) + timedelta(seconds=1))

    assert not owner.list_items("/bookings")[0]["canCancel"]
    assert owner.post(cancel_path, {}).json["code"] == "cancellation_too_late"


def test_repeated_cancellation_succeeds(owner, cancel_path):
    owner.post(cancel_path, {})

    assert owner.post(cancel_path, {}).status_code == 200


def test_manager_must_give_a_reason(manager, cancel_path):
    assert list(manager.post(cancel_path, {"reason": " "}).json["fields"]) == ["reason"]


def test_resident_is_told_the_managers_reason(owner, manager, cancel_path):
    manager.post(cancel_path, {"reason": "Flooded"})

    assert owner.list_items("/notifications")[0]["body"] == "Tennis court, 12 May, 18:00. Flooded"


def test_cancellation_notification_opens_past_bookings(owner, manager, cancel_path):
    manager.post(cancel_path, {"reason": "Flooded"})

    assert owner.list_items("/notifications")[0]["path"] == "/bookings?section=past"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(30, 200), (61, 409)])
def test_manager_can_cancel_until_the_end(
    manager, cancel_path, time_machine, elapsed_minutes, expected_status
):
    time_machine.move_to(SLOT_START + timedelta(minutes=elapsed_minutes))

    assert manager.post(cancel_path, {"reason": "Storm"}).status_code == expected_status


@pytest.mark.parametrize(("lead_minutes", "expected_count"), [(181, 0), (180, 1), (-1, 0)])
def test_one_reminder_is_sent_within_3_hours_before_the_start(
    owner, facility, time_machine, lead_minutes, expected_count
):
    book_slot(owner, facility)
    time_machine.move_to(SLOT_START - timedelta(minutes=lead_minutes))

    run_periodic_task(send_booking_reminders)
    run_periodic_task(send_booking_reminders)

    assert len(owner.list_items("/notifications")) == expected_count


def test_reminder_opens_upcoming_bookings(owner, facility, time_machine):
    book_slot(owner, facility)
    time_machine.move_to(SLOT_START - timedelta(hours=3))

    run_periodic_task(send_booking_reminders)

    assert owner.list_items("/notifications")[0]["path"] == "/bookings?section=upcoming"


def test_cancelled_booking_gets_no_reminder(owner, cancel_path, time_machine):
    owner.post(cancel_path, {})
    time_machine.move_to(SLOT_START - timedelta(hours=1))

    run_periodic_task(send_booking_reminders)

    assert owner.list_items("/notifications") == []


def test_member_removal_cancels_only_future_bookings(owner, manager, facility):
    BookingFactory(facility=facility, user=owner.user, start=NOW - timedelta(days=1))
    book_slot(owner, facility)

    end_member_bookings([owner.id])
    commit_transaction()

    assert [item["status"] for item in manager.list_items("/bookings")] == ["cancelled", "booked"]
