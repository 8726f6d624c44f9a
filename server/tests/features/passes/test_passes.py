from datetime import datetime, timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import IntegrityError

from sadyba.core.db.transaction import commit_transaction
from sadyba.core.time.clock import get_now
from sadyba.features.passes import operations
from sadyba.features.passes.models import PassStatus, PassType
from sadyba.features.passes.summary import PassSummary, select_pass_summary
from sadyba.features.passes.tasks import record_expired_passes
from tests.features.households.factories import sell_house
from tests.features.passes.factories import PassEntryFactory, PassFactory
from tests.support.client import run_concurrently
from tests.support.recorders import run_periodic_task
from tests.support.summaries import fetch_summary

ONE_TIME = {"type": "one_time", "guestName": "Тарас Мельник"}
PERMANENT = {**ONE_TIME, "type": "permanent"}


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-06-10T09:00Z"), tick=False)


def list_pass_ids(client, **query):
    return {item["id"] for item in client.list_items("/passes", **query)}


def test_one_time_pass_lasts_24_hours_by_default(owner):
    assert owner.post("/passes", ONE_TIME).json["validTo"] == "2027-06-11T09:00:00Z"


def test_permanent_pass_is_open_ended_by_default(owner):
    assert owner.post("/passes", PERMANENT).json["validTo"] is None


def test_pass_has_a_six_digit_code_and_a_long_token(owner):
    guest_pass = owner.post("/passes", ONE_TIME).json

    assert len(guest_pass["code"]) == 6
    assert guest_pass["code"].isdigit()
    assert len(guest_pass["token"]) == 32


def test_plate_needs_no_pattern(owner):
    assert owner.post("/passes", {**ONE_TIME, "plate": " Бджілка 1 "}).json["plate"] == "Бджілка 1"


@pytest.mark.parametrize(
    ("field", "length", "status_code"),
    [("plate", 20, 201), ("plate", 21, 422), ("guestName", 200, 201), ("guestName", 201, 422)],
)
def test_text_length_is_limited(owner, field, length, status_code):
    assert owner.post("/passes", {**ONE_TIME, field: "Я" * length}).status_code == status_code


def test_house_has_at_most_500_active_passes(owner):
    PassFactory.create_batch(499, issuer=owner.user)

    assert owner.post("/passes", ONE_TIME).status_code == 201
    assert owner.post("/passes", ONE_TIME).json["code"] == "pass_limit"


def test_pass_is_accepted_through_the_365th_day(owner):
    assert owner.post("/passes", {**PERMANENT, "validThrough": "2028-06-09"}).status_code == 201


@pytest.mark.parametrize(
    ("validity", "field"),
    [
        ({"validThrough": "2028-06-10"}, "validThrough"),
        ({"validTo": "2028-06-10T09:00:00Z"}, "validTo"),
        ({"validFrom": "2028-06-10T09:00:00Z"}, "validFrom"),
        ({"validTo": "2027-06-10T08:00:00Z", "validFrom": "2027-06-09T08:00:00Z"}, "validTo"),
        ({"validTo": "2027-06-11T08:00:00Z", "validFrom": "2027-06-12T08:00:00Z"}, "validTo"),
        ({"validTo": "2027-06-11T08:00:00Z", "validThrough": "2027-06-12"}, "validThrough"),
    ],
)
def test_invalid_validity_period_returns_422(owner, validity, field):
    assert list(owner.post("/passes", {**PERMANENT, **validity}).json["fields"]) == [field]


def test_concurrent_retries_create_one_pass(owner):
    run_concurrently([lambda: owner.post("/passes", {**ONE_TIME, "clientId": "form-1"})] * 6)

    assert len(list_pass_ids(owner)) == 1


def test_concurrent_creates_respect_the_house_limit(owner, monkeypatch):
    monkeypatch.setattr(operations, "MAX_ACTIVE_PASSES", 2)

    responses = run_concurrently([lambda: owner.post("/passes", ONE_TIME)] * 5)

    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409, 409]


def test_database_refuses_a_duplicate_active_code(owner, neighbour):
    PassFactory(issuer=neighbour.user, code="111111")

    with pytest.raises(IntegrityError):
        PassFactory(issuer=owner.user, code="111111")


def test_colliding_code_is_generated_again(owner, neighbour, monkeypatch):
    PassFactory(issuer=neighbour.user, code="111111")
    monkeypatch.setattr(operations, "generate_code", Mock(side_effect=["111111", "222222"]))

    assert owner.post("/passes", ONE_TIME).json["code"] == "222222"


def test_recorded_expiry_releases_the_code(owner, monkeypatch):
    PassFactory(issuer=owner.user, code="111111", valid_to=get_now())
    monkeypatch.setattr(operations, "generate_code", lambda: "111111")

    run_periodic_task(record_expired_passes)

    assert owner.post("/passes", ONE_TIME).status_code == 201


def test_pass_reads_as_expired_without_the_periodic_task(owner):
    guest_pass = PassFactory(issuer=owner.user, valid_to=get_now())

    assert owner.get(f"/passes/{guest_pass.id}").json["status"] == "expired"


def test_lists_separate_active_and_past_passes(owner):
    active = PassFactory(issuer=owner.user, type=PassType.PERMANENT, valid_to=None)
    expired = PassFactory(issuer=owner.user, valid_to=get_now())
    revoked = PassFactory(issuer=owner.user, status=PassStatus.REVOKED, valid_to=None)

    assert list_pass_ids(owner, state="active") == {str(active.id)}
    assert list_pass_ids(owner, state="past") == {str(expired.id), str(revoked.id)}


def test_guard_list_has_a_future_pass_with_its_token_and_period(owner, guard):
    future_pass = owner.post("/passes", {**ONE_TIME, "validFrom": "2027-06-20T09:00:00Z"}).json

    assert guard.list_items("/passes") == [future_pass]


def test_guard_list_omits_past_passes(owner, guard):
    PassFactory(issuer=owner.user, valid_to=get_now())
    PassFactory(issuer=owner.user, status=PassStatus.USED)

    assert list_pass_ids(guard) == set()


def test_another_member_can_revoke_a_pass(owner, resident):
    guest_pass = PassFactory(issuer=owner.user)

    assert resident.post(f"/passes/{guest_pass.id}/revoke").json["status"] == "revoked"


def test_repeated_revoke_succeeds(owner):
    guest_pass = PassFactory(issuer=owner.user, status=PassStatus.REVOKED)

    assert owner.post(f"/passes/{guest_pass.id}/revoke").status_code == 200


def test_revoking_a_used_pass_returns_409(owner):
    guest_pass = PassFactory(issuer=owner.user, status=PassStatus.USED)

    assert owner.post(f"/passes/{guest_pass.id}/revoke").status_code == 409


def test_pass_event_reaches_only_the_household_and_guards(owner, house, socket_events):
    pass_id = owner.post("/passes", ONE_TIME).json["id"]

    rooms = [f"household:{house.household_id}", f"town:{house.town_id}:guard"]
    assert socket_events == [("pass:changed", {"passId": pass_id}, rooms)]


def test_next_household_sees_no_passes_or_entries(owner, manager, guard, house):
    PassFactory(issuer=owner.user)
    PassEntryFactory(house=house, guard_id=guard.id)

    buyer = sell_house(manager, house)

    assert buyer.list_items("/passes") == []
    assert buyer.list_items("/pass-entries") == []


def test_ending_a_membership_revokes_only_that_members_passes(owner, resident):
    owner_pass = PassFactory(issuer=owner.user)
    PassFactory(issuer=resident.user)

    operations.end_member_passes([resident.id])
    commit_transaction()

    assert list_pass_ids(owner, state="active") == {str(owner_pass.id)}


@pytest.mark.parametrize("path", ["/passes", "/pass-entries", "/notifications"])
def test_erasure_removes_the_guest_name_and_plate(owner, resident, guard, path):
    guest_pass = PassFactory(issuer=resident.user, plate="KA 4821 BI")
    guard.post(f"/passes/{guest_pass.id}/entries", {})

    operations.erase_member_passes(resident.id)
    commit_transaction()

    body = owner.get(path).text
    assert "Taras Melnyk" not in body
    assert "KA 4821 BI" not in body


def test_summary_has_the_active_count_and_last_entry(owner, neighbour, guard, house):
    PassFactory(issuer=owner.user)
    PassFactory(issuer=owner.user, valid_to=get_now())
    PassFactory(issuer=neighbour.user)
    PassEntryFactory(house=house, guard_id=guard.id, entered_at=get_now() - timedelta(hours=1))
    PassEntryFactory(house=house, guard_id=guard.id)

    summary = fetch_summary(owner, select_pass_summary)

    assert PassSummary(**summary) == PassSummary(active_count=1, last_entry_at=get_now())
