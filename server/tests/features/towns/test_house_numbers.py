import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from sadyba.core.db.database import db
from sadyba.features.towns.house_numbers import normalize_house_number
from sadyba.features.towns.models import House
from tests.support.factories import HouseFactory, TownFactory


@pytest.mark.parametrize(
    "number", ["12а", "12-а", "12A", "12 a", " 012А ", "№ 12А", "буд. 12 «А»", "12–А"]
)
def test_spellings_of_one_number_are_equal(number):
    assert normalize_house_number(number) == "12А"


def test_different_numbers_stay_distinct():
    numbers = ["12", "12/1", "121", "12-1", "1/21", "12А", "12Б", "102", "120"]

    assert len({normalize_house_number(number) for number in numbers}) == len(numbers)


@pytest.mark.parametrize(
    "numbers",
    [
        ["2", "12", "12А", "12/1", "12/2", "12/10", "100"],
        ["5А", "5Г", "5Ґ", "5Д", "5Е", "5Є", "5Ж", "5І", "5К"],
    ],
    ids=["natural_order", "ukrainian_alphabet"],
)
def test_sort_key_orders_houses(numbers):
    town = TownFactory()
    for number in reversed(numbers):
        HouseFactory(town=town, number=number)

    assert db.session.scalars(select(House.number).order_by(House.sort_key)).all() == numbers


def test_town_cannot_hold_two_spellings_of_one_number(town):
    HouseFactory(town=town, number="12А")

    with pytest.raises(IntegrityError):
        HouseFactory(town=town, number="12-a")
