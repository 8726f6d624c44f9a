from datetime import datetime, timedelta

import pytest

from sadyba.core.access import Role
from tests.features.entry_requests.factories import EntryRequestFactory
from tests.features.passes.factories import PassFactory
from tests.support.client import sign_in
from tests.support.community import Community
from tests.support.factories import UserFactory


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-06-10T09:00Z"), tick=False)


@pytest.fixture
def next_guard(town):
    return sign_in(UserFactory(town=town, role=Role.GUARD, display_name="Ігор Савчук"))


def log_entry(guard, **fields):
    return guard.post("/pass-entries", {"reason": "other", "guestName": "Іван", **fields}).json


def log_exit(guard, entry, **fields):
    return guard.post(f"/pass-entries/{entry['id']}/exit", fields).json


def list_visitors(guard):
    return [entry["guestName"] for entry in guard.list_items("/pass-entries/inside")]


def list_titles(member):
    return [notification["title"] for notification in member.list_items("/notifications")]


def test_entry_needs_no_house(guard):
    assert log_entry(guard, reason="emergency")["houseId"] is None


@pytest.mark.parametrize("reader", ["owner", "accountant", "technician"])
def test_entry_without_a_house_is_hidden_from_others(community, guard, reader):
    entry = log_entry(guard)

    assert entry["id"] not in getattr(community, reader).get("/pass-entries").text


@pytest.mark.parametrize("reason", ["pass", "resident", "app_approval"])
def test_reason_of_another_route_returns_422(guard, reason):
    assert "reason" in log_entry(guard, reason=reason)["fields"]


def test_house_is_told_of_an_emergency(guard, owner, house):
    log_entry(guard, reason="emergency", houseId=str(house.id))

    assert list_titles(owner) == ["Emergency services are on their way to your house"]


def test_house_named_later_is_told_once(guard, owner, house):
    entry = log_entry(guard, reason="emergency")

    for _attempt in range(2):
        guard.put(f"/pass-entries/{entry['id']}/house", {"houseId": str(house.id)})

    assert len(list_titles(owner)) == 1


def test_house_of_an_entry_cannot_be_replaced(community, guard, house):
    entry = log_entry(guard, houseId=str(house.id))
    fields = {"houseId": str(community.neighbour_house.id)}

    assert guard.put(f"/pass-entries/{entry['id']}/house", fields).status_code == 409


def test_visitors_are_listed_longest_inside_first(guard):
    log_entry(guard, guestName="Later")
    log_entry(guard, guestName="Earlier", isOffline=True, enteredAt="2027-06-10T07:00Z")

    assert list_visitors(guard) == ["Earlier", "Later"]


def test_exit_ends_the_visit(guard):
    assert log_exit(guard, log_entry(guard))["exitedAt"] == "2027-06-10T09:00:00Z"
    assert list_visitors(guard) == []


def test_second_exit_keeps_the_first(guard, time_machine):
    entry = log_exit(guard, log_entry(guard))
    time_machine.shift(timedelta(hours=1))

    assert log_exit(guard, entry) == entry


def test_exit_is_never_before_its_entry(guard):
    entry = log_exit(guard, log_entry(guard), isOffline=True, exitedAt="2027-06-09T09:00Z")

    assert entry["exitedAt"] == entry["enteredAt"]


def test_sync_reports_an_exit(guard):
    entry = log_entry(guard)
    token = guard.get("/pass-entries/inside").json["syncToken"]
    log_exit(guard, entry)

    [change] = guard.list_items("/pass-entries/inside", changedSince=token)
    assert change["isInside"] is False


def test_new_entry_of_a_plate_ends_its_earlier_visit(guard, time_machine):
    log_entry(guard, guestName="Monday", plate="АА 1234 ВВ")
    time_machine.shift(timedelta(days=1))
    log_entry(guard, guestName="Tuesday", plate="aa1234bb")

    assert list_visitors(guard) == ["Tuesday"]


def test_exit_without_an_entry_is_logged_and_not_inside(guard):
    entry = guard.post("/pass-exits", {"plate": "AA 1234 BB"}).json

    assert (entry["isExitOnly"], entry["isInside"]) == (True, False)


def test_exit_without_a_name_or_plate_returns_422(guard):
    assert guard.post("/pass-exits", {}).status_code == 422


def test_entry_sent_by_the_next_guard_names_its_maker(guard, next_guard):
    assert log_entry(guard, guardId=str(next_guard.id))["guardName"] == "Ігор Савчук"


def test_entry_sent_by_both_guards_is_stored_once(owner, guard, next_guard):
    path = f"/passes/{PassFactory(issuer=owner.user).id}/entries"
    entry = guard.post(path, {"clientId": "tap-1"}).json

    retry = {"clientId": "tap-1", "isOffline": True, "guardId": str(guard.id)}
    assert next_guard.post(path, retry).json == entry


def test_maker_may_be_a_former_guard(manager, guard, next_guard):
    manager.delete(f"/members/{next_guard.id}")

    assert log_entry(guard, guardId=str(next_guard.id))["guardName"] == "Ігор Савчук"


def test_maker_must_be_a_guard(guard, manager):
    assert "guardId" in log_entry(guard, guardId=str(manager.id))["fields"]


def test_maker_must_be_of_the_same_town(guard):
    assert "guardId" in log_entry(guard, guardId=str(Community().guard.id))["fields"]


def test_entry_withdraws_its_unanswered_request(guard, owner, house):
    request = EntryRequestFactory(house=house, guard_id=guard.id)
    log_entry(guard, entryRequestId=str(request.id))

    assert owner.list_items("/entry-requests", isPending=True) == []


def test_entry_for_a_request_approved_meanwhile_is_not_doubled(guard, owner, house):
    request = EntryRequestFactory(house=house, guard_id=guard.id)
    owner.put(f"/entry-requests/{request.id}/decision", {"approved": True})

    entry = log_entry(guard, entryRequestId=str(request.id))

    assert guard.list_items("/pass-entries") == [entry]


@pytest.mark.parametrize(("minutes", "contact_count"), [(11, 1), (31, 0)])
def test_expired_request_shows_phones_for_a_while(
    guard, house, time_machine, minutes, contact_count
):
    UserFactory(house=house, phone="+380501112233")
    request = EntryRequestFactory(house=house, guard_id=guard.id)
    time_machine.shift(timedelta(minutes=minutes))

    assert len(guard.get(f"/entry-requests/{request.id}").json["contacts"]) == contact_count


def test_next_guard_reads_the_handover_note(guard, next_guard):
    note = guard.post("/handover-notes", {"text": "Шлагбаум заїдає"}).json

    assert next_guard.list_items("/handover-notes") == [note]
