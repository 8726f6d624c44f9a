from datetime import timedelta

import pytest
from sqlalchemy import update

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.passes.models import Pass, PassStatus
from sadyba.features.passes.tasks import record_expired_passes
from tests.support.recorders import run_periodic_task


def create_pass(client):
    return client.post("/passes", {"type": "one_time", "guestName": "Taras"}).json


def get_token(client):
    return client.get("/passes").json["syncToken"]


def list_changes(client, token, field="status"):
    page = client.get(f"/passes?changedSince={token}").json
    assert page["isDelta"]
    return {item["id"]: item[field] for item in page["items"]}


@pytest.fixture
def guest_pass(owner):
    return create_pass(owner)


@pytest.fixture
def token(guard, guest_pass):
    return get_token(guard)


def test_new_pass_is_a_change(owner, guard, token):
    pass_id = create_pass(owner)["id"]

    assert list_changes(guard, token)[pass_id] == "active"


def test_pass_of_a_transaction_before_the_token_is_no_change(guard, token):
    db.session.execute(update(Pass).values(transaction_id=token - 1))
    db.session.commit()

    assert list_changes(guard, token) == {}


def test_revoked_pass_is_a_change(owner, guard, guest_pass, token):
    owner.post(f"/passes/{guest_pass['id']}/revoke")

    assert list_changes(guard, token) == {guest_pass["id"]: "revoked"}


def test_used_pass_is_a_change(guard, guest_pass, token):
    guard.post(f"/passes/{guest_pass['id']}/entries", {})

    assert list_changes(guard, token) == {guest_pass["id"]: "used"}


def test_expired_pass_is_a_change(guard, guest_pass, token, time_machine):
    time_machine.move_to(get_now() + timedelta(days=2))
    run_periodic_task(record_expired_passes)

    assert list_changes(guard, token) == {guest_pass["id"]: "expired"}


def test_pass_of_a_sold_house_is_a_change(manager, guard, guest_pass, token):
    manager.post(f"/houses/{guest_pass['houseId']}/transfer")

    assert list_changes(guard, token) == {guest_pass["id"]: "revoked"}


def test_pass_of_a_renumbered_house_is_a_change(manager, guard, guest_pass, token):
    manager.patch(f"/houses/{guest_pass['houseId']}", {"number": "777"})

    assert list_changes(guard, token, "houseNumber") == {guest_pass["id"]: "777"}


def test_change_that_commits_after_a_later_one_is_not_missed(neighbour, guard, guest_pass):
    with db.engine.begin() as slow_transaction:
        slow_transaction.execute(update(Pass).values(status=PassStatus.REVOKED))
        create_pass(neighbour)
        token = get_token(guard)

    assert list_changes(guard, token)[guest_pass["id"]] == "revoked"


def test_changes_of_another_house_are_hidden(neighbour, guest_pass):
    assert list_changes(neighbour, 0) == {}


def test_token_of_another_cluster_gets_the_whole_list(guard, guest_pass):
    page = guard.get(f"/passes?changedSince={2**52}").json

    assert not page["isDelta"]
    assert [item["id"] for item in page["items"]] == [guest_pass["id"]]
