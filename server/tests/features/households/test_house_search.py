"""The house list's search and filters."""

import pytest

from tests.features.households.factories import join_house, list_numbers
from tests.support.factories import HouseFactory, UserFactory

FILLER_NUMBERS = [str(7000 + index) for index in range(200)]


def test_renumbered_house_is_found_by_its_new_number(house, manager):
    manager.patch(f"/houses/{house.id}", {"number": "77"})

    assert list_numbers(manager, search="77") == ["77"]


def test_house_is_found_by_its_new_account_number(house, manager):
    manager.patch(f"/houses/{house.id}", {"accountNumber": "AB-5"})

    assert list_numbers(manager, search="ab-5") == ["12"]


def test_imported_house_is_found(manager):
    manager.upload_file("Будинок\n305\n".encode(), "houses.csv", "/houses/import")

    assert list_numbers(manager, search="305") == ["305"]


def test_removed_member_is_not_found(owner, resident, manager):
    resident.patch("/me", {"displayName": "Зоряна"})

    manager.delete(f"/members/{resident.user.id}")

    assert list_numbers(manager, search="зоряна") == []


def test_search_does_not_match_across_two_names(town, house, manager):
    for _ in range(2):
        UserFactory(town=town, house=house, display_name="Іван Коваль")

    assert list_numbers(manager, search="коваль іван") == []


def test_joined_owner_leaves_the_no_owner_filter(house, manager):
    join_house(manager, house)

    assert list_numbers(manager, hasOwner="false") == []


def test_transferred_house_enters_the_no_owner_filter(owner, house, manager):
    manager.post(f"/houses/{house.id}/transfer", {})

    assert list_numbers(manager, hasOwner="false") == ["12"]


def test_assigned_owner_leaves_the_no_owner_filter(resident, manager):
    manager.post(f"/members/{resident.user.id}/ownership")

    assert list_numbers(manager, hasOwner="false") == []


@pytest.fixture
def large_town(manager):
    content = "\n".join(["Будинок", *reversed(FILLER_NUMBERS)]).encode()
    manager.upload_file(content, "houses.csv", "/houses/import")


@pytest.fixture
def searched_house(town):
    house = HouseFactory(town=town, number="31А", account_number="AB-5")
    UserFactory(town=town, house=house, display_name="Мар’яна Коваль 🙂")


@pytest.mark.parametrize("search", ["31", "31-a", "ab-5", "ь", "р'я", "на к", "🙂"])
def test_search_finds_the_house(search, searched_house, manager):
    assert list_numbers(manager, search=search) == ["31А"]


@pytest.mark.parametrize("search", ["1А", "ab", "коваль мар", "-", "%", "_"])
def test_search_finds_no_house(search, searched_house, manager):
    assert list_numbers(manager, search=search) == []


def test_guard_finds_no_house_by_name(searched_house, guard):
    assert list_numbers(guard, search="коваль") == []


@pytest.mark.parametrize("search", ["7", "70"], ids=["many matches", "few matches"])
def test_next_page_continues_the_natural_order(search, large_town, manager):
    cursor = manager.get(f"/houses?search={search}").json["nextCursor"]

    assert list_numbers(manager, search=search, cursor=cursor) == FILLER_NUMBERS[20:40]
