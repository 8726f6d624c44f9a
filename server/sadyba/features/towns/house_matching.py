"""Finds the house that a spreadsheet's row names, or reports ambiguity."""

import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from sadyba.core.db.database import db
from sadyba.features.towns.house_numbers import (
    build_address_keys,
    normalize_account_number,
    normalize_address,
    normalize_street,
)
from sadyba.features.towns.models import House

HouseIndex = defaultdict[str, set[House]]


@dataclass(frozen=True)
class HouseMatch:
    """`candidates` is empty for an unknown house, and in natural order for an ambiguous one."""

    candidates: list[House]
    # The address and the account number name different houses. Both are in `candidates`.
    is_conflict: bool = False

    @property
    def house(self) -> House | None:
        return self.candidates[0] if len(self.candidates) == 1 else None

    @property
    def is_ambiguous(self) -> bool:
        return len(self.candidates) > 1


def combine_candidates(by_address: set[House], by_account: set[House]) -> HouseMatch:
    common_houses = by_address & by_account
    houses = common_houses or by_address | by_account
    return HouseMatch(
        sorted(houses, key=lambda house: house.sort_key),
        is_conflict=bool(by_address and by_account and not common_houses),
    )


def collect_houses(index: HouseIndex, keys: Iterable[str]) -> set[House]:
    return {house for key in keys for house in index.get(key, ())}


class HouseMatcher:
    def __init__(self, houses: Iterable[House]) -> None:
        self.houses_by_number: HouseIndex = defaultdict(set)
        self.houses_by_address: HouseIndex = defaultdict(set)
        self.houses_by_account: HouseIndex = defaultdict(set)
        for house in houses:
            self.houses_by_number[normalize_address(house.number)].add(house)
            for key in build_address_keys(house.number, house.street):
                self.houses_by_address[key].add(house)
            if account_key := normalize_account_number(house.account_number or ""):
                self.houses_by_account[account_key].add(house)

    def find_by_address(self, number: str, street: str) -> set[House]:
        number_key = normalize_address(number)
        same_number_houses = collect_houses(self.houses_by_number, [number_key])
        if not normalize_street(street):
            return same_number_houses | collect_houses(self.houses_by_address, [number_key])
        houses = collect_houses(self.houses_by_address, build_address_keys(number, street))
        # A register without streets still matches a file that has them.
        is_street_unknown = not any(house.street for house in same_number_houses)
        return houses or (same_number_houses if is_street_unknown else set())

    def match_fields(
        self, number: str = "", street: str = "", account_number: str = ""
    ) -> HouseMatch:
        """Match the cells of a row. `number` may include the street: `Липова 12`, `12, Липова`.

        `account_number` decides between equal numbers, and finds the house if `number` is empty.
        """
        by_address = self.find_by_address(number, street) if number else set()
        if number and not by_address:
            return HouseMatch([])
        account_keys = [normalize_account_number(account_number)]
        return combine_candidates(by_address, collect_houses(self.houses_by_account, account_keys))


def find_houses(town_id: UUID, address: str) -> list[House]:
    """Match one `address`, and load only the houses whose number's first digits are in it."""
    numbers = re.findall(r"\d+", normalize_address(address))
    has_number = func.substring(House.normalized_number, r"\d+").in_(numbers)
    houses = db.session.scalars(select(House).where(House.town_id == town_id, has_number))
    return HouseMatcher(houses).match_fields(address).candidates


def load_house_matcher(town_id: UUID) -> HouseMatcher:
    """Include archived houses, whose debts can be paid. A caller that bills must refuse them."""
    return HouseMatcher(db.session.scalars(select(House).where(House.town_id == town_id)))
