from urllib.parse import urlsplit

import pytest

from tests.features.bookings.factories import NOW, FacilityFactory, book_slot
from tests.features.cameras.factories import CameraFactory


@pytest.fixture(autouse=True)
def _set_time(time_machine):
    time_machine.move_to(NOW)


def test_booking_quota_counts_the_account(town, resident, resident_next_door):
    facility = FacilityFactory(town=town)
    for time_of_day in ("16:00", "17:00"):
        book_slot(resident, facility, time_of_day)

    assert book_slot(resident_next_door, facility).json["code"] == "booking_limit"


def test_stream_link_ends_with_the_membership_that_got_it(
    resident_elsewhere, other_community, anonymous
):
    camera = CameraFactory(town=other_community.town)
    stream_ref = resident_elsewhere.get(f"/cameras/{camera.id}").json["streamRef"]
    # The town has no gateway, so a link that is accepted answers 502.
    assert anonymous.get(urlsplit(stream_ref).path).status_code == 502

    other_community.manager.delete(f"/members/{resident_elsewhere.id}")

    assert anonymous.get(urlsplit(stream_ref).path).status_code == 401
