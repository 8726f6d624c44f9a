from datetime import timedelta

import pytest

from tests.features.bookings.factories import NOW, book_slot

FACILITY_FIELDS = {"name": "Gazebo", "slotMinutes": 60, "openFrom": "00:00", "openTo": "00:00"}


def create_block(manager, facility, duration=timedelta(hours=1), reason="Repair"):
    body = {"start": NOW.isoformat(), "end": (NOW + duration).isoformat(), "reason": reason}
    return manager.post(f"/facilities/{facility.id}/blocks", body)


@pytest.mark.parametrize(("length", "expected_status"), [(200, 201), (201, 422)])
def test_facility_name_length_limit(manager, length, expected_status):
    response = manager.post("/facilities", {**FACILITY_FIELDS, "name": "я" * length})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("minutes", "expected_status"), [(14, 422), (15, 201), (1440, 201), (1441, 422)]
)
def test_slot_duration_limits(manager, minutes, expected_status):
    response = manager.post("/facilities", {**FACILITY_FIELDS, "slotMinutes": minutes})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("excess_seconds", "expected_status"), [(0, 201), (1, 422)])
def test_block_duration_limit(manager, facility, excess_seconds, expected_status):
    duration = timedelta(days=31, seconds=excess_seconds)

    assert create_block(manager, facility, duration).status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(200, 201), (201, 422)])
def test_block_reason_length_limit(manager, facility, length, expected_status):
    assert create_block(manager, facility, reason="я" * length).status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(200, 200), (201, 422)])
def test_cancellation_reason_length_limit(owner, manager, facility, length, expected_status):
    booking_id = book_slot(owner, facility).json["id"]

    response = manager.post(f"/bookings/{booking_id}/cancel", {"reason": "я" * length})

    assert response.status_code == expected_status
