"""Archiving and deleting houses."""

import pytest

from tests.features.accounts.factories import create_invite
from tests.features.bills.factories import BillFactory
from tests.features.households.factories import list_numbers


@pytest.fixture
def archived_house(house, manager):
    assert manager.post(f"/houses/{house.id}/archive").json["archivedAt"]
    return house


def test_house_with_only_an_invite_is_deleted(house, manager):
    create_invite(house, "owner")

    assert manager.delete(f"/houses/{house.id}").status_code == 204
    assert list_numbers(manager) == []


def test_house_with_a_bill_is_not_deleted(house, manager):
    BillFactory(house=house)

    assert manager.delete(f"/houses/{house.id}").json["code"] == "house_has_history"


def test_house_with_a_former_member_is_not_deleted(house, owner, manager):
    manager.delete(f"/members/{owner.id}")

    assert manager.delete(f"/houses/{house.id}").json["code"] == "house_has_history"


@pytest.mark.parametrize(("bill_count", "is_deletable"), [(0, True), (1, False)])
def test_detail_says_whether_the_house_is_deletable(bill_count, is_deletable, house, manager):
    BillFactory.create_batch(bill_count, house=house)

    assert manager.get(f"/houses/{house.id}").json["isDeletable"] is is_deletable


def test_house_with_members_is_not_archived(house, resident, manager):
    assert manager.post(f"/houses/{house.id}/archive").json["code"] == "house_has_members"


def test_archived_house_is_listed_only_in_the_archive(archived_house, manager):
    assert (list_numbers(manager), list_numbers(manager, isArchived="true")) == ([], ["12"])


def test_guard_cannot_list_the_archive(archived_house, guard):
    assert list_numbers(guard, isArchived="true") == []


def test_archiving_revokes_the_invites(house, manager):
    create_invite(house, "owner")

    manager.post(f"/houses/{house.id}/archive")

    assert [invite["status"] for invite in manager.list_items("/invites")] == ["revoked"]


def test_invite_sheet_omits_an_archived_house(archived_house, manager):
    assert manager.post("/houses/owner-invites").json["invites"] == []


def test_adding_an_archived_number_points_to_the_archive(archived_house, manager):
    response = manager.post("/houses", {"number": "12"})

    assert response.json["message"] == "House 12 is archived. Restore it first."


def test_restored_house_is_listed_again(archived_house, manager):
    manager.post(f"/houses/{archived_house.id}/restore")

    assert list_numbers(manager) == ["12"]


def test_archived_house_gets_no_invite(archived_house, manager):
    response = manager.post("/invites", {"role": "owner", "houseId": archived_house.id})

    assert response.json["code"] == "house_archived"
