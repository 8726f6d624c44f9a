from datetime import timedelta

from sadyba.core.time.clock import get_now
from tests.features.notifications.factories import register_token
from tests.support.client import sign_in
from tests.support.recorders import run_due_jobs
from tests.support.stub_servers import list_pushes


def get_status(client):
    return client.get("/me/push-status").json


def test_status_reports_a_missing_gateway_and_token(guard):
    assert get_status(guard) == {
        "hasGateway": False,
        "hasToken": False,
        "unreachableGuardNames": [],
    }


def test_manager_sees_a_guard_without_a_token(manager, guard):
    assert get_status(manager)["unreachableGuardNames"] == [guard.user.display_name]


def test_guard_with_a_token_on_any_phone_is_reachable(manager, guard):
    register_token(sign_in(guard.user))

    assert get_status(manager)["unreachableGuardNames"] == []


def test_test_alarm_sounds_the_siren_on_the_calling_phone_only(guard, push_gateway, time_machine):
    register_token(guard, "calling-phone")
    register_token(sign_in(guard.user), "other-phone")

    guard.post("/me/test-alarm")
    time_machine.move_to(get_now() + timedelta(seconds=5))
    run_due_jobs()

    [push] = list_pushes(push_gateway)
    assert push["tokens"] == ["calling-phone"]
    assert push["android"]["notification"]["channel_id"] == "alarms"


def test_test_alarm_waits_for_the_guard_to_lock_the_phone(guard, push_gateway, time_machine):
    time_machine.move_to(get_now(), tick=False)
    register_token(guard)

    guard.post("/me/test-alarm")
    run_due_jobs()

    assert list_pushes(push_gateway) == []


def test_test_alarm_without_a_gateway_returns_409(guard):
    assert guard.post("/me/test-alarm").json["code"] == "push_gateway_missing"


def test_test_alarm_without_a_token_returns_409(guard, push_gateway):
    assert guard.post("/me/test-alarm").json["code"] == "push_token_missing"
