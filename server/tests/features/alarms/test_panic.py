from datetime import timedelta

import pytest
from standardwebhooks.webhooks import Webhook

from sadyba.core.messaging import jobs
from sadyba.core.time.clock import get_now
from sadyba.features.alarms.tasks import repeat_emergency_pushes
from tests.features.alarms.factories import send_hub_report
from tests.support.client import run_concurrently
from tests.support.recorders import run_due_jobs, run_periodic_task
from tests.support.stub_servers import build_json_response, list_pushes


def press_panic(client, **fields):
    return client.post("/security/panic", fields)


@pytest.fixture
def guard_pushes(guard, push_gateway, time_machine):
    """Return a function that advances the clock, runs the worker and lists the guard's pushes."""
    guard.patch("/me", {"pushToken": "guard-phone", "pushPlatform": "android"})

    def list_pushes_after(seconds):
        time_machine.move_to(get_now() + timedelta(seconds=seconds))
        run_periodic_task(repeat_emergency_pushes)
        run_due_jobs()
        return list_pushes(push_gateway)

    return list_pushes_after


def test_concurrent_retries_create_one_panic(owner, guard):
    responses = run_concurrently([lambda: press_panic(owner, clientId="press-1")] * 10)

    assert {response.status_code for response in responses} == {201}
    assert len(guard.list_items("/security/open-incidents")) == 1


def test_queued_panic_keeps_the_time_of_the_press(owner):
    assert press_panic(owner, pressedAt="2026-05-01T08:12:00Z").json["at"] == "2026-05-01T08:12:00Z"


@pytest.mark.parametrize("pressed_at", ["1970-01-01T00:00:00Z", "2099-01-01T00:00:00Z", "", None])
def test_wrong_phone_clock_does_not_refuse_a_panic(owner, time_machine, pressed_at):
    time_machine.move_to(get_now(), tick=False)

    panic = press_panic(owner, pressedAt=pressed_at).json

    assert panic["at"] == panic["receivedAt"]


def test_server_clock_behind_the_sessions_start_does_not_refuse_a_panic(owner, time_machine):
    time_machine.move_to(get_now() - timedelta(seconds=60))

    assert press_panic(owner).status_code == 201


def test_panic_is_exempt_from_the_rate_limit(owner, settings):
    settings.user_requests_per_minute = 1
    owner.get("/alarm")

    assert owner.get("/alarm").status_code == 429
    assert press_panic(owner).status_code == 201


def test_panic_notifies_guards_and_the_rest_of_the_household(owner, resident, neighbour, guard):
    press_panic(owner)

    titles = [
        [item["title"] for item in client.list_items("/notifications")]
        for client in (guard, resident, owner, neighbour)
    ]
    assert titles == [["Panic · House 12"], ["Panic · House 12"], [], []]


def test_push_repeats_every_30_seconds(owner, guard_pushes):
    press_panic(owner)

    assert [len(guard_pushes(seconds)) for seconds in (0, 31, 0, 31)] == [1, 2, 2, 3]


def test_repeated_push_adds_no_inbox_entry(owner, guard, guard_pushes):
    press_panic(owner)

    guard_pushes(31)

    assert len(guard.list_items("/notifications")) == 1


@pytest.mark.parametrize("action", ["acknowledge", "resolve"])
def test_push_stops_once_a_guard_responds(owner, guard, guard_pushes, action):
    panic_id = press_panic(owner).json["id"]

    guard.post(f"/security/events/{panic_id}/{action}", {"note": "Checked"})

    assert len(guard_pushes(31)) == 1


@pytest.mark.parametrize(("event_name", "count"), [("alarm", 2), ("tamper", 1), ("offline", 0)])
def test_guard_push_count_follows_the_incident_type(house, guard_pushes, event_name, count):
    send_hub_report(house, event_name)

    assert len(guard_pushes(31)) == count


def test_panic_is_forwarded_signed_to_the_security_company(security_company, town, owner):
    panic_id = press_panic(owner, pressedAt="2026-05-01T08:12:00Z").json["id"]

    run_due_jobs()

    [request] = security_company.requests
    Webhook(town.security_company_webhook_secret).verify(request.data, dict(request.headers))
    assert request.json["type"] == "security.panic"
    assert request.json["data"] == {
        "eventId": panic_id,
        "houseNumber": "12",
        "occurredAt": "2026-05-01T08:12:00+00:00",
    }


def test_only_an_alarm_is_forwarded_of_the_hubs_incidents(security_company, house):
    for event_name in ("alarm", "tamper", "offline"):
        send_hub_report(house, event_name)

    run_due_jobs()

    assert [request.json["type"] for request in security_company.requests] == ["security.alarm"]


def test_forwarding_repeats_until_the_company_accepts(security_company, owner, time_machine):
    statuses = iter([503, 400, 302, 202])
    security_company.handler = lambda _request: build_json_response({}, next(statuses))
    panic_id = press_panic(owner).json["id"]

    for _attempt in range(6):
        run_due_jobs()
        time_machine.move_to(get_now() + timedelta(days=1))

    assert [request.headers["webhook-id"] for request in security_company.requests] == [
        panic_id
    ] * 4
    assert owner.get(f"/security/events/{panic_id}").json["forwardedAt"] is not None


def test_panic_during_a_broker_outage_is_forwarded_afterwards(security_company, owner, monkeypatch):
    def fail_dispatch(_job_id, _queue):
        raise ConnectionError

    monkeypatch.setattr(jobs, "dispatch_job", fail_dispatch)
    assert press_panic(owner).status_code == 201

    run_due_jobs()

    assert len(security_company.requests) == 1
