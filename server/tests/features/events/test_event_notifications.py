from datetime import datetime, timedelta

import pytest

from sadyba.core.time.clock import get_now
from sadyba.features.events.tasks import send_event_reminders
from tests.features.events.factories import build_event_fields, update_attendance
from tests.features.notifications.factories import list_notification_titles
from tests.support.recorders import run_periodic_task


@pytest.fixture
def event_path(manager, owner):
    """An event in 24 hours to which `owner` is going."""
    event_id = manager.post("/events", build_event_fields()).json["id"]
    update_attendance(owner, event_id)
    return f"/events/{event_id}"


@pytest.fixture
def send_reminders_after(time_machine):
    def send_reminders(hours):
        time_machine.move_to(get_now() + timedelta(hours=hours))
        run_periodic_task(send_event_reminders)

    return send_reminders


@pytest.mark.usefixtures("event_path")
def test_reminder_goes_once_to_those_going(owner, neighbour, send_reminders_after):
    send_reminders_after(22.5)
    send_reminders_after(0.5)

    assert list_notification_titles(owner) == ["Starting soon: Fair"]
    assert list_notification_titles(neighbour) == []


@pytest.mark.usefixtures("event_path")
def test_late_reminder_is_dropped(owner, send_reminders_after):
    send_reminders_after(25)

    assert list_notification_titles(owner) == []


def test_new_start_notifies_and_postpones_the_reminder(
    event_path, manager, owner, send_reminders_after
):
    manager.patch(event_path, build_event_fields(get_now() + timedelta(days=3)))

    send_reminders_after(23)

    assert list_notification_titles(owner) == ["Event moved: Fair"]


def test_new_place_notifies(event_path, manager, owner):
    manager.patch(event_path, {"place": "Clubhouse"})

    assert owner.list_items("/notifications")[0]["body"].endswith("Clubhouse")


def test_new_description_notifies_nobody(event_path, manager, owner):
    manager.patch(event_path, {"description": "Bring a blanket."})

    assert list_notification_titles(owner) == []


def test_cancellation_notifies_once_and_stops_the_reminder(
    event_path, manager, owner, send_reminders_after
):
    for _attempt in range(2):
        assert manager.post(f"{event_path}/cancel").json["status"] == "cancelled"

    send_reminders_after(23)

    assert list_notification_titles(owner) == ["Event cancelled: Fair"]


@pytest.mark.parametrize(
    ("starts_at", "expected_time"),
    [("2027-03-28T15:00Z", "28 March, 18:00"), ("2027-10-31T16:00Z", "31 October, 18:00")],
)
def test_notice_uses_town_time_after_a_clock_change(
    community, time_machine, starts_at, expected_time
):
    new_start = datetime.fromisoformat(starts_at)
    time_machine.move_to(new_start - timedelta(days=3))
    event_id = community.manager.post("/events", build_event_fields()).json["id"]
    update_attendance(community.owner, event_id)

    community.manager.patch(f"/events/{event_id}", build_event_fields(new_start))

    assert community.owner.list_items("/notifications")[0]["body"] == f"{expected_time} · Lake"
