from datetime import datetime, timedelta

import pytest

from sadyba.features.passes.models import PassType
from tests.features.passes.factories import PassFactory

# 11 June 2027 is a Friday.
FRIDAY_DAY = {"weekdays": [5], "startTime": "08:00", "endTime": "18:00"}
FRIDAY_NIGHT = {"weekdays": [5], "startTime": "22:00", "endTime": "06:00"}
FRIDAY = {"weekdays": [5], "startTime": "00:00", "endTime": "00:00"}


@pytest.mark.parametrize(
    ("schedule", "local_time", "code"),
    [
        (FRIDAY_DAY, "11T07:59", "pass_outside_schedule"),
        (FRIDAY_DAY, "11T08:00", None),
        (FRIDAY_DAY, "11T18:00", "pass_outside_schedule"),
        (FRIDAY_DAY, "12T09:00", "pass_outside_schedule"),
        (FRIDAY_NIGHT, "11T05:00", "pass_outside_schedule"),
        (FRIDAY_NIGHT, "11T22:00", None),
        (FRIDAY_NIGHT, "12T05:59", None),
        (FRIDAY_NIGHT, "12T06:00", "pass_outside_schedule"),
        (FRIDAY, "11T23:59", None),
        (FRIDAY, "12T00:00", "pass_outside_schedule"),
    ],
)
def test_schedule_follows_town_time(community, time_machine, schedule, local_time, code):
    time_machine.move_to(datetime.fromisoformat(f"2027-06-{local_time}+03:00"), tick=False)
    fields = {"type": "permanent", "guestName": "Няня", "schedule": schedule}
    pass_id = community.owner.post("/passes", fields).json["id"]

    assert community.guard.post(f"/passes/{pass_id}/entries", {}).json.get("code") == code


def test_one_time_pass_cannot_have_a_schedule(owner):
    fields = {"type": "one_time", "guestName": "A", "schedule": FRIDAY}

    assert "schedule" in owner.post("/passes", fields).json["fields"]


@pytest.mark.parametrize(("kind", "hours"), [("taxi", 2), ("courier", 4)])
def test_quick_pass_is_short(owner, kind, hours):
    created = owner.post("/passes", {"type": "one_time", "kind": kind, "guestName": "A"}).json

    start, end = (datetime.fromisoformat(created[name]) for name in ("validFrom", "validTo"))
    assert end - start == timedelta(hours=hours)


def test_plate_added_later_reaches_the_guard(owner, guard):
    guest_pass = PassFactory(issuer=owner.user, type=PassType.ONE_TIME)
    token = guard.get("/passes").json["syncToken"]

    owner.patch(f"/passes/{guest_pass.id}", {"plate": "AA 1234 BB"})

    assert guard.list_items("/passes", changedSince=token)[0]["plate"] == "AA 1234 BB"


def test_plate_of_a_used_pass_cannot_change(owner, guard):
    guest_pass = PassFactory(issuer=owner.user)
    guard.post(f"/passes/{guest_pass.id}/entries", {})

    assert owner.patch(f"/passes/{guest_pass.id}", {"plate": "A"}).status_code == 409
