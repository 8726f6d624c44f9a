from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from sadyba.core.db.audit import AuditEntry
from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.service_requests.tasks import announce_late_requests
from tests.features.notifications.factories import list_notification_titles
from tests.features.service_requests.factories import (
    create_request,
    get_field,
    list_numbers,
    send_message,
    set_status,
)
from tests.support.recorders import run_periodic_task

HOUR = timedelta(hours=1)


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to(get_now().replace(microsecond=0), tick=False)


def get_hours_left(client, request):
    return (datetime.fromisoformat(get_field(client, request, "dueAt")) - get_now()) / HOUR


def move_deadline(client, request, hours, reason="Waiting for a part"):
    due_at = (get_now() + hours * HOUR).isoformat()
    return client.put(f"{request.path}/deadline", {"dueAt": due_at, "reason": reason})


def count_late_notifications(client):
    run_periodic_task(announce_late_requests)
    return list_notification_titles(client).count("Request № 1 is late")


@pytest.mark.parametrize(("priority", "expected_hours"), [("normal", 48), ("urgent", 2)])
def test_deadline_follows_the_towns_hours(owner, manager, priority, expected_hours):
    manager.patch("/town", {"normalRequestHours": 48, "urgentRequestHours": 2})

    assert get_hours_left(owner, create_request(owner, priority=priority)) == expected_hours


def test_change_of_the_towns_hours_is_audited(manager):
    manager.patch("/town", {"urgentRequestHours": 2})

    entry = db.session.scalars(select(AuditEntry)).one()

    assert (entry.before, entry.after) == ({"urgentRequestHours": 4}, {"urgentRequestHours": 2})


def test_reply_does_not_meet_the_deadline(service_request, manager, time_machine):
    send_message(manager, service_request)

    time_machine.shift(72 * HOUR)

    assert list_numbers(manager, isLate="true") == [1]


def test_waiting_for_the_resident_pauses_the_deadline(
    service_request, owner, manager, time_machine
):
    time_machine.shift(2 * HOUR)
    set_status(manager, service_request, "waiting_resident")
    time_machine.shift(100 * HOUR)
    assert get_field(manager, service_request, "isLate") is False

    send_message(owner, service_request)

    assert get_hours_left(owner, service_request) == 70


def test_waiting_does_not_hide_late_work(service_request, manager, time_machine):
    time_machine.shift(73 * HOUR)

    assert set_status(manager, service_request, "waiting_resident").json["isLate"] is True


def test_reopening_keeps_the_deadline(service_request, owner, manager, time_machine):
    set_status(manager, service_request, "resolved")
    time_machine.shift(80 * HOUR)

    set_status(owner, service_request, "in_progress")

    assert get_hours_left(owner, service_request) == -8


def test_household_learns_why_the_deadline_moved(service_request, owner, manager):
    move_deadline(manager, service_request, 100)

    assert get_hours_left(owner, service_request) == 100
    assert owner.list_items("/notifications")[0]["body"] == "Waiting for a part"


@pytest.mark.parametrize(("hours", "reason"), [(-1, "A"), (1, " ")])
def test_deadline_needs_a_future_time_and_a_reason(service_request, manager, hours, reason):
    assert move_deadline(manager, service_request, hours, reason).status_code == 422


def test_deadline_moved_during_a_pause_gains_only_the_rest_of_it(
    service_request, manager, time_machine
):
    set_status(manager, service_request, "waiting_resident")
    time_machine.shift(50 * HOUR)
    move_deadline(manager, service_request, 10)
    time_machine.shift(5 * HOUR)

    set_status(manager, service_request, "in_progress")

    assert get_hours_left(manager, service_request) == 10


@pytest.mark.parametrize(("age_hours", "expected_hours"), [(10, 4), (71, 1)])
def test_raising_the_priority_never_postpones(
    service_request, manager, time_machine, age_hours, expected_hours
):
    time_machine.shift(age_hours * HOUR)

    manager.put(f"{service_request.path}/priority", {"priority": "urgent"})

    assert get_hours_left(manager, service_request) == expected_hours


def test_queue_pages_list_late_then_urgent_then_recent(owner, manager, time_machine):
    create_request(owner)
    time_machine.shift(72 * HOUR)
    create_request(owner, priority="urgent")
    time_machine.shift(HOUR)
    create_request(owner)

    first_page = manager.get("/requests?isOpen=true&limit=1").json

    assert first_page["items"][0]["number"] == 1
    assert list_numbers(manager, isOpen="true", cursor=first_page["nextCursor"]) == [2, 3]


def test_managers_are_told_once(service_request, manager, time_machine):
    assert count_late_notifications(manager) == 0

    time_machine.shift(72 * HOUR)

    assert [count_late_notifications(manager) for _run in range(2)] == [1, 1]


def test_missed_new_deadline_is_announced_again(service_request, manager, time_machine):
    time_machine.shift(72 * HOUR)
    count_late_notifications(manager)
    move_deadline(manager, service_request, 1)

    time_machine.shift(HOUR)

    assert count_late_notifications(manager) == 2
