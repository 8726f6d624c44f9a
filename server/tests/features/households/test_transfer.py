from functools import partial

import pytest

from tests.features.accounts.factories import build_verification, create_invite
from tests.features.alarms.factories import IncidentFactory
from tests.features.bills.factories import BillFactory, record_payment
from tests.features.households.factories import join_house
from tests.features.passes.factories import PassFactory
from tests.features.polls.factories import cast_vote, create_poll, get_poll, list_vote_counts
from tests.features.service_orders.factories import ServiceItemFactory, ServiceOrderFactory
from tests.features.service_requests.factories import create_request
from tests.support.client import run_concurrently


def sell_house(manager, house):
    """Transfer `house` and return the client of its next owner."""
    assert manager.post(f"/houses/{house.id}/transfer").status_code == 200
    return join_house(manager, house)


@pytest.fixture
def household_records(town, house, owner, manager):
    create_request(owner)
    ServiceOrderFactory(service=ServiceItemFactory(town=town), house=house, user=owner.user)
    PassFactory(issuer=owner.user)
    IncidentFactory(house=house)
    record_payment(manager, BillFactory(house=house))


def test_transfer_removes_only_that_household(house, owner, resident, neighbour, manager):
    manager.post(f"/houses/{house.id}/transfer")

    clients = (owner, resident, neighbour)
    assert [client.get("/me").status_code for client in clients] == [401, 401, 200]


def test_transfer_revokes_every_invite_to_the_house(house, manager):
    create_invite(house)

    manager.post(f"/houses/{house.id}/transfer")

    assert manager.list_items("/invites", isActive="true") == []


def test_owner_cannot_transfer_the_house(house, owner):
    assert owner.post(f"/houses/{house.id}/transfer").status_code == 403


def test_invite_redeemed_during_a_transfer_leaves_no_member(house, manager, anonymous):
    verification = build_verification("late@sadyba.test", create_invite(house).code)

    run_concurrently(
        [
            partial(anonymous.post, "/auth/verify", verification),
            partial(manager.post, f"/houses/{house.id}/transfer"),
        ]
    )

    assert manager.list_items("/members", houseId=house.id) == []


@pytest.mark.parametrize(
    "path", ["/requests", "/service-orders", "/passes", "/security/events", "/bills", "/payments"]
)
def test_next_household_sees_no_earlier_records(path, household_records, house, owner, manager):
    assert len(owner.list_items(path)) == 1

    assert sell_house(manager, house).list_items(path) == []


@pytest.mark.parametrize("path", ["/requests", "/service-orders", "/security/events", "/bills"])
def test_manager_keeps_the_history(path, household_records, house, manager):
    sell_house(manager, house)

    assert len(manager.list_items(path)) == 1


def test_house_vote_stands_but_is_hidden_from_the_next_owner(house, owner, manager):
    poll = create_poll(manager, perHouse=True)
    cast_vote(owner, poll)

    buyer_poll = get_poll(sell_house(manager, house), poll)

    assert (buyer_poll["voteCount"], buyer_poll["myOptionId"]) == (1, None)


def test_next_owner_replaces_the_house_vote(house, owner, manager):
    poll = create_poll(manager, perHouse=True, liveResults=True)
    cast_vote(owner, poll, 0)

    cast_vote(sell_house(manager, house), poll, 1)

    assert list_vote_counts(manager, poll) == [0, 1]


def test_owner_who_joins_a_vacated_house_sees_no_earlier_request(house, owner, manager):
    create_request(owner)
    manager.delete(f"/members/{owner.id}")

    assert join_house(manager, house).list_items("/requests") == []


def test_remaining_resident_keeps_the_requests_of_a_removed_owner(owner, resident, manager):
    create_request(owner)
    manager.delete(f"/members/{owner.id}")

    assert len(resident.list_items("/requests")) == 1
