"""A search gives the same result whether it scans or uses the index."""

import pytest

from sadyba.features.households.search import MAX_SCAN_HOUSE_COUNT
from tests.features.households.factories import list_numbers
from tests.support.factories import HouseFactory, UserFactory

FILLER_NUMBERS = [str(7000 + index) for index in range(MAX_SCAN_HOUSE_COUNT)]


@pytest.fixture
def large_town(manager):
    content = "\n".join(["Будинок", *reversed(FILLER_NUMBERS)]).encode()
    manager.upload_file(content, "houses.csv", "/houses/import")


@pytest.fixture(params=["scan", "index"])
def searched_house(request, town):
    if request.param == "index":
        request.getfixturevalue("large_town")
    house = HouseFactory(town=town, number="31А", account_number="AB-5")
    UserFactory(town=town, house=house, display_name="Мар’яна Коваль 🙂")


@pytest.mark.parametrize("search", ["31", "31-a", "ab-5", "ь", "р'я", "на к", "🙂"])
def test_search_finds_the_house(search, searched_house, manager):
    assert list_numbers(manager, search=search) == ["31А"]


@pytest.mark.parametrize("search", ["1А", "ab", "коваль мар", "-"])
def test_search_finds_no_house(search, searched_house, manager):
    assert list_numbers(manager, search=search) == []


def test_guard_finds_no_house_by_name(searched_house, guard):
    assert list_numbers(guard, search="коваль") == []


@pytest.mark.parametrize("search", ["7", "70"], ids=["many matches", "few matches"])
def test_next_page_continues_the_natural_order(search, large_town, manager):
    cursor = manager.get(f"/houses?search={search}").json["nextCursor"]

    assert list_numbers(manager, search=search, cursor=cursor) == FILLER_NUMBERS[20:40]
