from datetime import datetime, timedelta
from functools import partial

import pytest

from sadyba.core.db.transaction import commit_transaction
from sadyba.core.time.clock import get_now
from sadyba.features.entry_requests.operations import erase_member_entry_requests
from sadyba.features.entry_requests.tasks import record_expired_entry_requests
from tests.support.client import run_concurrently
from tests.support.factories import UserFactory
from tests.support.recorders import run_periodic_task

VISITOR = {"guestName": "Courier", "plate": "KA 4821 BI"}


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-06-10T09:00Z"), tick=False)


@pytest.fixture
def request_path(guard, house, owner, resident):
    response = guard.post("/entry-requests", {**VISITOR, "houseId": str(house.id)})
    return f"/entry-requests/{response.json['id']}"


def send_decision(client, request_path, approved):
    return client.put(f"{request_path}/decision", {"approved": approved})


def test_request_notifies_everyone_in_the_household(owner, resident, neighbour, request_path):
    for member in (owner, resident):
        assert [item["path"] for item in member.list_items("/notifications")] == [request_path]
    assert neighbour.list_items("/notifications") == []


def test_house_without_members_returns_409(guard, house):
    response = guard.post("/entry-requests", {**VISITOR, "houseId": str(house.id)})

    assert (response.status_code, response.json["code"]) == (409, "house_has_no_members")


def test_retry_creates_one_request(guard, house, owner):
    fields = {**VISITOR, "houseId": str(house.id), "clientId": "form-1"}

    run_concurrently([lambda: guard.post("/entry-requests", fields)] * 4)

    assert len(owner.list_items("/entry-requests", isPending=True)) == 1


def test_approved_visit_is_in_the_entry_log(owner, guard, request_path):
    send_decision(owner, request_path, True)

    [entry] = guard.list_items("/pass-entries")
    assert (entry["guestName"], entry["plate"], entry["passId"]) == ("Courier", "KA 4821 BI", None)


def test_declined_visit_is_not_in_the_entry_log(owner, guard, request_path):
    assert send_decision(owner, request_path, False).json["status"] == "declined"
    assert guard.list_items("/pass-entries") == []


@pytest.mark.parametrize("approved", [True, False])
def test_later_answer_returns_409_naming_who_answered(owner, resident, request_path, approved):
    send_decision(owner, request_path, True)

    response = send_decision(resident, request_path, approved)

    assert response.status_code == 409
    assert owner.user.display_name in response.json["message"]


def test_one_of_two_concurrent_answers_wins(owner, resident, request_path):
    responses = run_concurrently(
        [
            partial(send_decision, owner, request_path, True),
            partial(send_decision, resident, request_path, False),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_repeated_answer_succeeds_without_a_second_entry(owner, request_path):
    send_decision(owner, request_path, True)

    assert send_decision(owner, request_path, True).status_code == 200
    assert len(owner.list_items("/pass-entries")) == 1


def test_answer_is_published_to_guards_and_the_household(owner, house, request_path, socket_events):
    send_decision(owner, request_path, True)

    [event] = [event for event in socket_events if event.name == "entry-request:changed"]
    assert event.rooms == [f"household:{house.household_id}", f"town:{house.town_id}:guard"]


def test_answer_notifies_the_guard(owner, guard, request_path):
    send_decision(owner, request_path, False)

    assert guard.list_items("/notifications")[0]["title"] == "House 12 declined the visitor"


def test_call_is_offered_after_60_seconds(guard, request_path):
    assert guard.get(request_path).json["callOfferedAt"] == "2027-06-10T09:01:00Z"


def test_guard_sees_the_phones_of_current_members(guard, house, request_path):
    UserFactory(house=house, display_name="Olena", phone="+380670000010")
    UserFactory(house=house, phone="+380670000011", removed_at=get_now())

    contacts = guard.get(request_path).json["contacts"]

    assert contacts == [{"displayName": "Olena", "phone": "+380670000010"}]


def test_phones_are_hidden_once_the_request_is_answered(owner, guard, house, request_path):
    UserFactory(house=house, phone="+380670000010")

    send_decision(owner, request_path, True)

    assert guard.get(request_path).json["contacts"] == []


def test_request_expires_after_10_minutes(owner, request_path, time_machine):
    time_machine.shift(timedelta(minutes=9, seconds=59))
    assert owner.get(request_path).json["status"] == "pending"

    time_machine.shift(timedelta(seconds=1))
    assert owner.get(request_path).json["status"] == "expired"


def test_expired_request_refuses_an_answer(owner, request_path, time_machine):
    time_machine.shift(timedelta(minutes=10))

    assert send_decision(owner, request_path, True).json["code"] == "entry_request_expired"


def test_expired_request_leaves_the_pending_list(owner, request_path, time_machine):
    time_machine.shift(timedelta(minutes=10))

    assert owner.list_items("/entry-requests", isPending=True) == []


def test_expiry_is_published_once(request_path, time_machine, socket_events):
    time_machine.shift(timedelta(minutes=10))

    run_periodic_task(record_expired_entry_requests)
    run_periodic_task(record_expired_entry_requests)

    assert [event.name for event in socket_events] == ["entry-request:changed"]


def test_cancelled_request_refuses_an_answer(owner, guard, request_path):
    guard.post(f"{request_path}/cancel")

    assert send_decision(owner, request_path, True).json["code"] == "entry_request_cancelled"


def test_answered_request_cannot_be_cancelled(owner, guard, request_path):
    send_decision(owner, request_path, True)

    assert guard.post(f"{request_path}/cancel").status_code == 409


@pytest.mark.parametrize("path", ["/entry-requests", "/pass-entries", "/notifications"])
def test_erasure_removes_the_visitor_name(owner, guard, request_path, path):
    send_decision(owner, request_path, True)

    erase_member_entry_requests(owner.id)
    commit_transaction()

    assert "Courier" not in guard.get(path).text


@pytest.mark.parametrize(
    ("field", "length", "status_code"),
    [("plate", 20, 201), ("plate", 21, 422), ("guestName", 200, 201), ("guestName", 201, 422)],
)
def test_text_length_is_limited(guard, house, owner, field, length, status_code):
    fields = {**VISITOR, "houseId": str(house.id), field: "Я" * length}

    assert guard.post("/entry-requests", fields).status_code == status_code
