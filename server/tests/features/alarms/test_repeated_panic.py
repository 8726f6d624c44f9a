import pytest

from tests.support.client import run_concurrently
from tests.support.recorders import run_due_jobs
from tests.support.stub_servers import list_pushes


def press_panic(client, client_id):
    return client.post("/security/panic", {"clientId": client_id}).json


@pytest.fixture
def panic_path(owner, guard):
    """Requests `guard`, who must exist before the press in order to be notified of it."""
    return f"/security/events/{press_panic(owner, 'press-1')['id']}"


def test_three_presses_make_one_incident_and_one_company_report(security_company, owner, guard):
    run_concurrently([lambda index=index: press_panic(owner, f"p{index}") for index in range(3)])

    run_due_jobs()

    assert len(guard.list_items("/security/open-incidents")) == 1
    assert len(security_company.requests) == 1


def test_another_member_opens_a_separate_incident(panic_path, resident, guard):
    press_panic(resident, "press-2")

    assert len(guard.list_items("/security/open-incidents")) == 2


def test_press_after_the_resolution_opens_a_new_incident(panic_path, owner, guard):
    guard.post(f"{panic_path}/resolve", {"note": "Checked"})

    assert press_panic(owner, "press-2")["status"] == "open"


def test_repeat_alerts_the_guard_again(push_gateway, panic_path, owner, guard):
    guard.patch("/me", {"pushToken": "guard-phone", "pushPlatform": "android"})
    guard.post(f"{panic_path}/acknowledge")
    run_due_jobs()

    press_panic(owner, "press-2")
    run_due_jobs()

    assert guard.get(panic_path).json["isRepeatUnanswered"] is True
    assert len(list_pushes(push_gateway)) == 2


def test_household_still_reads_that_a_guard_is_responding(panic_path, owner, guard):
    guard.post(f"{panic_path}/acknowledge")

    press_panic(owner, "press-2")

    assert owner.get("/alarm").json["activeIncident"]["status"] == "acknowledged"


def test_guard_answers_a_repeat_and_the_first_response_is_kept(panic_path, owner, guard):
    acknowledged_at = guard.post(f"{panic_path}/acknowledge").json["acknowledgedAt"]
    press_panic(owner, "press-2")

    incident = guard.post(f"{panic_path}/acknowledge").json

    assert (incident["isRepeatUnanswered"], incident["acknowledgedAt"]) == (False, acknowledged_at)


def test_repeat_clears_the_false_alarm_flag(panic_path, owner):
    owner.post(f"{panic_path}/false-alarm")

    assert press_panic(owner, "press-2")["falseAlarmAt"] is None


def test_retry_of_a_repeat_keeps_a_later_false_alarm_flag(panic_path, owner):
    press_panic(owner, "press-2")
    owner.post(f"{panic_path}/false-alarm")

    assert press_panic(owner, "press-2")["falseAlarmAt"] is not None


def test_retry_of_a_repeat_opens_no_incident_after_the_resolution(panic_path, owner, guard):
    press_panic(owner, "press-2")
    guard.post(f"{panic_path}/resolve", {"note": "Checked"})

    assert press_panic(owner, "press-2")["status"] == "resolved"
