from datetime import datetime, timedelta

import pytest

from sadyba.core.time.clock import get_now
from sadyba.features.passes.models import PassStatus, PassType
from sadyba.features.passes.tasks import record_expired_passes
from tests.features.passes.factories import PassFactory
from tests.support.client import run_concurrently
from tests.support.recorders import run_periodic_task

NOW = datetime.fromisoformat("2027-06-10T09:00Z")
OFFLINE_ENTRY = {"isOffline": True, "enteredAt": "2027-06-10T07:00:00Z"}


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def guest_pass(owner):
    return PassFactory(issuer=owner.user, code="482915")


def mark_used(guard, guest_pass, **fields):
    return guard.post(f"/passes/{guest_pass.id}/entries", fields)


def get_status(client, guest_pass):
    return client.get(f"/passes/{guest_pass.id}").json["status"]


def test_one_time_pass_becomes_used(guard, guest_pass):
    mark_used(guard, guest_pass)

    assert get_status(guard, guest_pass) == "used"


def test_second_entry_is_refused_with_the_time_of_the_first(guard, guest_pass):
    mark_used(guard, guest_pass)

    response = mark_used(guard, guest_pass)

    assert response.status_code == 409
    assert response.json["message"] == "This pass was already used on 10 June, 12:00."


def test_concurrent_marks_admit_once(guard, guest_pass):
    path = f"/passes/{guest_pass.id}/entries"

    responses = run_concurrently([lambda: guard.post(path, {})] * 8)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_retry_from_the_offline_queue_returns_the_first_entry(guard, guest_pass):
    entry = mark_used(guard, guest_pass, clientId="tap-1").json

    assert mark_used(guard, guest_pass, clientId="tap-1", **OFFLINE_ENTRY).json == entry


def test_permanent_pass_admits_repeatedly(owner, guard):
    guest_pass = PassFactory(issuer=owner.user, type=PassType.PERMANENT, valid_to=None)

    assert [mark_used(guard, guest_pass).status_code for _index in range(2)] == [201, 201]


@pytest.mark.parametrize(
    ("columns", "code", "message"),
    [
        (
            {"status": PassStatus.REVOKED, "revoked_at": NOW},
            "pass_revoked",
            "This pass was revoked on 10 June, 12:00.",
        ),
        ({"valid_to": NOW}, "pass_expired", "This pass expired on 10 June, 11:59."),
        (
            {"valid_from": NOW + timedelta(hours=1)},
            "pass_not_yet_valid",
            "This pass isn't valid until 10 June, 13:00.",
        ),
    ],
)
def test_refusal_states_the_reason(owner, guard, columns, code, message):
    guest_pass = PassFactory(issuer=owner.user, **columns)

    assert mark_used(guard, guest_pass).json == {"code": code, "message": message}


@pytest.mark.parametrize(
    ("last_day", "midnight"),
    [
        ("2027-06-12", "2027-06-13T00:00+03:00"),
        ("2027-03-28", "2027-03-29T00:00+03:00"),
        ("2027-10-31", "2027-11-01T00:00+02:00"),
    ],
)
def test_pass_works_until_town_midnight(community, time_machine, last_day, midnight):
    time_machine.move_to(datetime.fromisoformat(midnight) - timedelta(minutes=1), tick=False)
    fields = {"type": "permanent", "guestName": "Галина", "validThrough": last_day}
    path = f"/passes/{community.owner.post('/passes', fields).json['id']}/entries"

    assert community.guard.post(path, {}).status_code == 201
    time_machine.shift(timedelta(minutes=1))
    assert community.guard.post(path, {}).json["code"] == "pass_expired"


def test_entry_notifies_only_the_house(resident, neighbour, guard, guest_pass):
    mark_used(guard, guest_pass)

    [notification] = resident.list_items("/notifications")
    assert notification["body"] == "Taras Melnyk · 10 June, 12:00"
    assert neighbour.list_items("/notifications") == []


def test_lookup_accepts_a_code_with_spaces(guard, guest_pass):
    result = guard.post("/passes/lookup", {"code": "482 915"}).json

    assert (result["id"], result["refusalReason"]) == (str(guest_pass.id), None)


def test_lookup_explains_a_used_pass(guard, guest_pass):
    refusal_message = [mark_used(guard, guest_pass) for _index in range(2)][1].json["message"]

    result = guard.post("/passes/lookup", {"code": "482915"}).json

    assert (result["refusalReason"], result["refusalMessage"]) == ("used", refusal_message)


def test_reused_code_finds_the_active_pass(owner, guard, guest_pass):
    PassFactory(issuer=owner.user, code="482915", status=PassStatus.USED, used_at=NOW)

    assert guard.post("/passes/lookup", {"code": "482915"}).json["id"] == str(guest_pass.id)


def test_old_token_does_not_match_a_new_pass_with_the_same_code(owner, guard, guest_pass):
    mark_used(guard, guest_pass)
    PassFactory(issuer=owner.user, code="482915")

    assert guard.post("/passes/lookup", {"token": guest_pass.token}).json["status"] == "used"


def test_lookup_of_an_unrelated_qr_code_returns_404(guard):
    response = guard.post("/passes/lookup", {"token": "https://sadyba.test/menu"})

    assert (response.status_code, response.json["code"]) == (404, "pass_not_found")


def test_empty_lookup_returns_422(guard):
    assert guard.post("/passes/lookup", {}).status_code == 422


def test_offline_entry_keeps_its_time(guard, guest_pass):
    entry = mark_used(guard, guest_pass, **OFFLINE_ENTRY).json

    assert (entry["enteredAt"], entry["flagReason"]) == (OFFLINE_ENTRY["enteredAt"], None)


def test_offline_entry_dated_in_the_future_gets_the_current_time(guard, guest_pass):
    entry = mark_used(guard, guest_pass, isOffline=True, enteredAt="2027-06-10T12:00:00Z").json

    assert entry["enteredAt"] == "2027-06-10T09:00:00Z"


def test_online_entry_cannot_be_backdated(owner, guard):
    guest_pass = PassFactory(issuer=owner.user, valid_to=get_now())

    assert mark_used(guard, guest_pass, enteredAt="2027-06-10T07:00:00Z").status_code == 409


def test_pass_that_expired_after_the_offline_entry_counts_as_used(owner, guard):
    guest_pass = PassFactory(issuer=owner.user, valid_to=get_now())
    run_periodic_task(record_expired_passes)

    assert mark_used(guard, guest_pass, **OFFLINE_ENTRY).json["flagReason"] is None
    assert get_status(owner, guest_pass) == "used"


def test_offline_entry_on_a_pass_used_elsewhere_is_flagged(guard, guest_pass):
    mark_used(guard, guest_pass)

    assert mark_used(guard, guest_pass, **OFFLINE_ENTRY).json["flagReason"] == "used"


def test_offline_entry_on_a_revoked_pass_is_flagged_and_leaves_it_revoked(owner, guard, guest_pass):
    owner.post(f"/passes/{guest_pass.id}/revoke")

    assert mark_used(guard, guest_pass, isOffline=True).json["flagReason"] == "revoked"
    assert get_status(owner, guest_pass) == "revoked"


def test_offline_entry_before_the_revocation_is_ordinary(owner, guard, guest_pass):
    owner.post(f"/passes/{guest_pass.id}/revoke")

    assert mark_used(guard, guest_pass, **OFFLINE_ENTRY).json["flagReason"] is None
    assert owner.list_items("/notifications")[0]["title"] == "Your guest has arrived"


@pytest.mark.parametrize("reader", ["owner", "guard"])
def test_flagged_entry_is_shown_to_the_house_and_guards(community, guard, guest_pass, reader):
    client = getattr(community, reader)
    mark_used(guard, guest_pass)

    entry = mark_used(guard, guest_pass, **OFFLINE_ENTRY).json

    assert client.list_items("/pass-entries", isFlagged=True) == [entry]
    assert "Check an offline entry to house 12" in client.get("/notifications").text


def test_entry_log_is_ordered_by_entry_time(owner, guard, guest_pass):
    online_entry = mark_used(guard, guest_pass).json
    offline_entry = mark_used(guard, PassFactory(issuer=owner.user), **OFFLINE_ENTRY).json

    assert guard.list_items("/pass-entries") == [online_entry, offline_entry]


def test_entry_log_filters_by_pass(owner, guard, guest_pass):
    entry = mark_used(guard, guest_pass).json
    mark_used(guard, PassFactory(issuer=owner.user))

    assert owner.list_items("/pass-entries", passId=guest_pass.id) == [entry]
