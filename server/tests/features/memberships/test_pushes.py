import pytest

from tests.features.notifications.factories import register_token, send_notification
from tests.support.recorders import run_due_jobs
from tests.support.stub_servers import list_pushes


@pytest.fixture
def receive_pushes(resident, push_gateway):
    register_token(resident)

    def run_worker():
        run_due_jobs()
        return list_pushes(push_gateway)

    return run_worker


def test_push_of_another_membership_names_it(resident_elsewhere, receive_pushes):
    send_notification(resident_elsewhere.user)

    [push] = receive_pushes()

    assert push["data"]["userId"] == str(resident_elsewhere.id)
    assert push["message"].startswith("House 12 · Лісове Озеро\n")


def test_notification_to_two_memberships_is_pushed_once(
    resident, resident_next_door, receive_pushes
):
    send_notification(resident.user, resident_next_door.user)

    assert len(receive_pushes()) == 1


def test_panic_does_not_sound_on_the_phone_of_a_guard_who_pressed_it(
    resident, resident_as_guard, receive_pushes
):
    resident.post("/security/panic", {})

    assert [push["android"]["notification"]["channel_id"] for push in receive_pushes()] == [
        "silent"
    ]


@pytest.mark.usefixtures("receive_pushes")
def test_guard_is_reachable_on_a_device_signed_in_as_a_resident(resident_as_guard, manager):
    assert manager.get("/me/push-status").json["unreachableGuardNames"] == []


def test_open_incidents_silence_only_the_guard_who_pressed(resident, resident_as_guard, guard):
    resident.post("/security/panic", {})

    assert resident_as_guard.get("/security/open-incidents").json["isSilenced"]
    assert not guard.get("/security/open-incidents").json["isSilenced"]
