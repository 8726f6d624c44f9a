from datetime import timedelta

import pytest

from sadyba.core.db.transaction import commit_transaction
from sadyba.core.messaging import jobs
from sadyba.core.time.clock import get_now
from sadyba.features.alarms.hub_reports import build_hub_event
from sadyba.features.alarms.incidents import open_incident
from sadyba.features.alarms.models import IncidentKind, SecurityEventType
from sadyba.features.alarms.tasks import repeat_emergency_pushes
from tests.features.alarms.factories import send_hub_report
from tests.features.notifications.factories import register_token, send_notification
from tests.support.recorders import run_due_jobs, run_periodic_task
from tests.support.stub_servers import list_pushes


@pytest.fixture
def list_channels(push_gateway, owner, resident, guard):
    """Return a function that runs the worker and lists the channel of each push to a client."""
    for client in (owner, resident, guard):
        register_token(client, str(client.id))

    def list_client_channels(client):
        run_due_jobs()
        return [
            push["android"]["notification"]["channel_id"]
            for push in list_pushes(push_gateway)
            if push["tokens"] == [str(client.id)]
        ]

    return list_client_channels


@pytest.fixture
def dispatched_queues(monkeypatch):
    queues = []
    monkeypatch.setattr(jobs, "dispatch_job", lambda _job_id, queue: queues.append(queue))
    return queues


def press_panic(client):
    return client.post("/security/panic", {}).json["id"]


def respond_to_panic(guard, panic_id):
    guard.post(f"/security/events/{panic_id}/acknowledge")
    guard.post(f"/security/events/{panic_id}/resolve", {"note": "Checked"})


@pytest.mark.parametrize(
    ("event_name", "expected_channel"),
    [("alarm", "alarms"), ("tamper", "alarms"), ("offline", "default")],
)
def test_hub_incident_sounds_by_its_type(list_channels, house, owner, event_name, expected_channel):
    send_hub_report(house, event_name)

    assert list_channels(owner) == [expected_channel]


def test_only_the_opening_of_a_panic_sounds_the_siren(list_channels, owner, resident, guard):
    respond_to_panic(guard, press_panic(owner))

    assert list_channels(resident) == ["alarms", "default", "default"]


def test_repeated_push_sounds_the_siren(list_channels, owner, guard, time_machine):
    press_panic(owner)

    time_machine.move_to(get_now() + timedelta(seconds=31))
    run_periodic_task(repeat_emergency_pushes)

    assert list_channels(guard) == ["alarms", "alarms"]


def test_news_of_a_panic_is_silent_for_the_presser(list_channels, owner, guard):
    respond_to_panic(guard, press_panic(owner))

    assert list_channels(owner) == ["silent", "silent"]


@pytest.mark.parametrize(
    ("kind", "expected_channel"), [(None, "silent"), (IncidentKind.MEDICAL, "alarms")]
)
def test_panic_button_of_a_hub_is_silent_in_the_house_unless_medical(
    list_channels, house, owner, guard, kind, expected_channel
):
    incident = build_hub_event(house, SecurityEventType.PANIC, get_now())
    incident.kind = kind

    open_incident(incident)
    commit_transaction()

    assert (list_channels(owner), list_channels(guard)) == ([expected_channel], ["alarms"])


def test_every_other_push_is_silent_for_the_presser(list_channels, house, owner):
    press_panic(owner)

    send_hub_report(house, "alarm")
    send_notification(owner.user)

    assert list_channels(owner) == ["silent", "silent"]


def test_sound_returns_after_the_panic_is_resolved(list_channels, owner, guard, time_machine):
    respond_to_panic(guard, press_panic(owner))

    time_machine.move_to(get_now() + timedelta(minutes=6))
    send_notification(owner.user)

    assert list_channels(owner) == ["silent", "silent", "default"]


def test_silent_ios_push_has_no_sound_and_leaves_the_screen_dark(push_gateway, owner, guard):
    register_token(owner, platform="ios")

    guard.post(f"/security/events/{press_panic(owner)}/acknowledge")
    run_due_jobs()

    [push] = list_pushes(push_gateway)
    assert (push.get("sound"), push["interruption_level"]) == (None, "passive")


@pytest.mark.parametrize(
    ("is_critical", "expected_sound"),
    [(False, "siren.wav"), (True, {"critical": 1, "name": "siren.wav", "volume": 1.0})],
)
def test_ios_siren_follows_the_critical_alerts_setting(
    push_gateway, settings, owner, guard, is_critical, expected_sound
):
    settings.ios_critical_alerts = is_critical
    register_token(guard, platform="ios")

    press_panic(owner)
    run_due_jobs()

    assert [push["sound"] for push in list_pushes(push_gateway)] == [expected_sound]


def test_pushes_about_one_incident_share_a_collapse_id(push_gateway, owner, resident, guard):
    register_token(resident, platform="ios")

    respond_to_panic(guard, press_panic(owner))
    run_due_jobs()

    assert len({push["collapse_id"] for push in list_pushes(push_gateway)}) == 1


def test_jobs_of_a_panic_use_the_emergency_queue(
    dispatched_queues, security_company, push_gateway, owner, guard
):
    press_panic(owner)

    assert dispatched_queues == ["emergency", "emergency"]


def test_offline_hub_stays_off_the_emergency_queue(dispatched_queues, push_gateway, house, owner):
    send_hub_report(house, "offline")

    assert dispatched_queues == ["celery"]
