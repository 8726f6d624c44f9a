from datetime import datetime, timedelta

import pytest

from sadyba.core.time.clock import get_now
from sadyba.features.outages.summary import select_outage_summary
from sadyba.features.outages.tasks import end_expired_outages
from tests.features.notifications.factories import list_notification_titles
from tests.features.outages.factories import OutageFactory, build_outage_fields
from tests.support.recorders import run_periodic_task
from tests.support.summaries import fetch_summary


def get_instant(hours):
    return get_now() + timedelta(hours=hours)


def test_outage_without_a_start_is_current(manager):
    assert manager.post("/outages", build_outage_fields()).json["status"] == "current"


def test_planned_outage_becomes_current_at_its_start(owner, town, time_machine):
    outage = OutageFactory(town=town, starts_at=get_instant(5))
    assert owner.get(f"/outages/{outage.id}").json["status"] == "planned"

    time_machine.move_to(outage.starts_at)

    assert owner.get(f"/outages/{outage.id}").json["status"] == "current"


@pytest.mark.parametrize(("start_hours", "end_hours"), [(5, 4), (-5, -1)])
def test_invalid_expected_end_returns_422(manager, start_hours, end_hours):
    fields = build_outage_fields(
        startsAt=get_instant(start_hours).isoformat(),
        expectedEndAt=get_instant(end_hours).isoformat(),
    )

    assert list(manager.post("/outages", fields).json["fields"]) == ["expectedEndAt"]


def test_retried_announcement_notifies_once(manager, owner):
    for _attempt in range(2):
        manager.post("/outages", build_outage_fields(clientId="form-1"))

    assert list_notification_titles(owner) == ["Water outage"]


@pytest.mark.parametrize(
    ("start", "end", "expected_body"),
    [
        (
            "2027-03-28T00:00Z",
            "2027-03-28T02:00Z",
            "From 28 March, 02:00 until about 28 March, 05:00.",
        ),
        (
            "2027-10-30T23:00Z",
            "2027-10-31T03:00Z",
            "From 31 October, 02:00 until about 31 October, 05:00.",
        ),
    ],
)
def test_notification_uses_town_time_across_a_clock_change(
    community, time_machine, start, end, expected_body
):
    time_machine.move_to(datetime.fromisoformat(start) - timedelta(days=1))
    owner = community.owner

    community.manager.post("/outages", build_outage_fields(startsAt=start, expectedEndAt=end))

    assert owner.list_items("/notifications")[0]["body"] == expected_body


def test_repeated_update_notifies_once(manager, owner, town):
    outage = OutageFactory(town=town)
    changes = {"expectedEndAt": get_instant(9).isoformat()}

    for _attempt in range(2):
        manager.patch(f"/outages/{outage.id}", changes)

    assert list_notification_titles(owner) == ["Power outage: update"]


def test_repeated_end_notifies_once(manager, owner, town):
    outage = OutageFactory(town=town)

    for _attempt in range(2):
        assert manager.post(f"/outages/{outage.id}/end").json["status"] == "ended"

    assert list_notification_titles(owner) == ["Power outage is over"]


def test_ending_a_planned_outage_cancels_it(manager, owner, town):
    outage = OutageFactory(town=town, starts_at=get_instant(5))

    assert manager.post(f"/outages/{outage.id}/end").json["status"] == "cancelled"
    assert list_notification_titles(owner) == ["Power outage cancelled"]


def test_updating_an_ended_outage_returns_409(manager, town):
    outage = OutageFactory(town=town, ended_at=get_now())

    assert manager.patch(f"/outages/{outage.id}", {"description": "A"}).status_code == 409


def test_overrunning_outage_stays_current_and_editable(manager, town):
    outage = OutageFactory(town=town, starts_at=get_instant(-27))

    assert manager.patch(f"/outages/{outage.id}", {"description": "A"}).json["status"] == "current"


def test_outage_expires_a_day_after_its_expected_end(owner, town):
    OutageFactory(town=town, starts_at=get_instant(-29))

    assert owner.list_items("/outages", period="active") == []
    assert [outage["status"] for outage in owner.list_items("/outages", period="past")] == ["ended"]


def test_expiry_is_recorded_once_without_a_notification(town, socket_events):
    OutageFactory(town=town, starts_at=get_instant(-29))
    OutageFactory(town=town)

    run_periodic_task(end_expired_outages)
    run_periodic_task(end_expired_outages)

    assert [event.name for event in socket_events] == ["outage:changed"]


def test_summary_lists_current_then_planned_outages(owner, town):
    OutageFactory(town=town, starts_at=get_instant(5))
    OutageFactory(town=town)
    OutageFactory(town=town, ended_at=get_now())

    outages = fetch_summary(owner, select_outage_summary)

    assert [outage["status"] for outage in outages] == ["current", "planned"]


@pytest.mark.parametrize(("length", "expected"), [(1000, 201), (1001, 422)])
def test_description_length_limit(manager, length, expected):
    fields = build_outage_fields(description="я" * length)

    assert manager.post("/outages", fields).status_code == expected
