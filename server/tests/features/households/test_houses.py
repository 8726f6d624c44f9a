from functools import partial

import pytest

from tests.features.accounts.factories import create_invite
from tests.features.households.factories import list_numbers
from tests.support.client import run_concurrently
from tests.support.community import Community
from tests.support.factories import HouseFactory, UserFactory


@pytest.fixture
def numbered_houses(town):
    for number in ("100", "12/1", "2", "12А"):
        HouseFactory(town=town, number=number)


def test_manager_creates_a_house(manager):
    fields = {"number": "7", "accountNumber": "100007", "alarmHubId": "hub-7"}

    response = manager.post("/houses", fields)

    assert response.status_code == 201
    assert fields.items() <= response.json.items()


def test_repeated_create_returns_the_first_house(manager):
    first, second = (manager.post("/houses", {"number": "7", "clientId": "a"}) for _ in range(2))

    assert second.json["id"] == first.json["id"]


@pytest.mark.parametrize("number", ["12а", "12-А", "12A", "№ 12 А"])
def test_another_spelling_of_an_existing_number_returns_409(number, numbered_houses, manager):
    response = manager.post("/houses", {"number": number})

    assert response.status_code == 409
    assert response.json["fields"] == {"number": "House 12А already exists."}


@pytest.mark.parametrize("field", ["accountNumber", "alarmHubId"])
def test_identifier_of_another_house_returns_409(field, house, manager):
    manager.post("/houses", {"number": "7", field: "77"})

    response = manager.patch(f"/houses/{house.id}", {field: "77"})

    assert (response.status_code, list(response.json["fields"])) == (409, [field])


def test_number_may_repeat_in_another_town(manager):
    manager.post("/houses", {"number": "7"})

    assert Community().manager.post("/houses", {"number": "7"}).status_code == 201


def test_concurrent_creates_of_one_number_add_one_house(manager):
    responses = run_concurrently([partial(manager.post, "/houses", {"number": "7"})] * 5)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


@pytest.mark.parametrize("number", ["", "--"])
def test_invalid_number_returns_422(number, manager):
    assert manager.post("/houses", {"number": number}).status_code == 422


def test_blank_identifier_clears_it(town, manager):
    house = HouseFactory(town=town, account_number="77")

    response = manager.patch(f"/houses/{house.id}", {"accountNumber": " "})

    assert response.json["accountNumber"] is None


def test_renumbered_house_moves_in_the_list(numbered_houses, house, manager):
    manager.patch(f"/houses/{house.id}", {"number": "200"})

    assert list_numbers(manager)[-1] == "200"


def test_houses_are_listed_in_natural_order(numbered_houses, manager):
    assert list_numbers(manager) == ["2", "12", "12А", "12/1", "100"]


def test_next_page_continues_the_natural_order(numbered_houses, manager):
    cursor = manager.get("/houses?limit=3").json["nextCursor"]

    assert list_numbers(manager, cursor=cursor) == ["12/1", "100"]


@pytest.mark.parametrize(
    ("search", "expected_numbers"),
    [("12", ["12", "12А", "12/1"]), ("12a", ["12А"]), ("12/", ["12/1"]), ("%", []), ("-", [])],
)
def test_search_matches_the_start_of_the_number(search, expected_numbers, numbered_houses, manager):
    assert list_numbers(manager, search=search) == expected_numbers


def test_search_by_name_ignores_case_and_apostrophe_style(numbered_houses, house, manager):
    UserFactory(house=house, display_name="Мар’яна Савчук")

    assert list_numbers(manager, search="МАР'ЯНА") == ["12"]


def test_search_matches_the_account_number(town, manager):
    HouseFactory(town=town, number="7", account_number="500123")

    assert list_numbers(manager, search="500123") == ["7"]


def test_list_shows_who_has_joined(owner, resident, manager):
    [house] = manager.list_items("/houses")

    assert (house["ownerId"], house["ownerName"], house["memberCount"]) == (
        str(owner.id),
        owner.user.display_name,
        2,
    )


def test_removed_owner_no_longer_counts_as_joined(owner, manager):
    manager.delete(f"/members/{owner.id}")

    [house] = manager.list_items("/houses")

    assert (house["ownerId"], house["memberCount"]) == (None, 0)


def test_list_shows_an_active_owner_invite(house, manager):
    create_invite(house, "owner")

    assert manager.list_items("/houses")[0]["hasOwnerInvite"] is True


@pytest.mark.parametrize(("has_owner", "expected_numbers"), [("true", ["14"]), ("false", ["12"])])
def test_list_filters_by_owner(has_owner, expected_numbers, neighbour, manager):
    assert list_numbers(manager, hasOwner=has_owner) == expected_numbers


def test_resident_lists_only_their_own_house(numbered_houses, resident):
    assert list_numbers(resident) == ["12"]


def test_guard_gets_only_the_address(house, owner, manager, guard):
    manager.patch(f"/houses/{house.id}", {"accountNumber": "77", "alarmHubId": "hub"})

    for item in (guard.list_items("/houses")[0], guard.get(f"/houses/{house.id}").json):
        visible_fields = {name for name in item if item[name] is not None}
        assert visible_fields == {"id", "townId", "number", "address"}


def test_guard_cannot_search_by_name(house, guard):
    UserFactory(house=house, display_name="Олена")

    assert list_numbers(guard, search="Олена") == []


def test_guard_cannot_filter_by_owner(neighbour, guard):
    assert list_numbers(guard, hasOwner="false") == ["12", "14"]


def test_search_finds_a_member_by_their_new_name(numbered_houses, owner, manager):
    owner.patch("/me", {"displayName": "Зоряна"})

    assert list_numbers(manager, search="зоряна") == ["12"]
