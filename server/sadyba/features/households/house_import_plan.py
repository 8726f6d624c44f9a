"""Compares the rows of a house list with the town's houses. It writes nothing."""

from collections import Counter
from typing import Any

from flask_babel import gettext as _

from sadyba.core.db.audit import describe_differences
from sadyba.features.households.house_audit import API_NAMES, get_audited_values, get_field_labels
from sadyba.features.households.house_rows import HouseRow
from sadyba.features.households.schemas import HouseFields
from sadyba.features.towns.house_matching import HouseMatcher
from sadyba.features.towns.house_numbers import build_address_keys, normalize_address
from sadyba.features.towns.models import House
from sadyba.spreadsheets.problems import ImportProblem, build_error, build_notice

IDENTIFIER_NAMES = ("account_number", "alarm_hub_id")


def list_identifiers(source: House | HouseFields) -> list[tuple[str, str]]:
    return [(name, value) for name in IDENTIFIER_NAMES if (value := getattr(source, name))]


def format_address(fields: HouseFields) -> str:
    return f"{fields.number}, {fields.street}" if fields.street else fields.number


def get_changes(house: House, fields: HouseFields) -> dict[str, Any]:
    """Another spelling of the address is no change, but a house without a street gains one."""
    values = fields.model_dump(by_alias=False, exclude_none=True, exclude={"number", "street"})
    if fields.street and not house.street:
        values["street"] = fields.street
        if normalize_address(house.number) != normalize_address(fields.number):
            # The number held the street too, as in `Лісова 1`.
            values["number"] = fields.number
    return {name: value for name, value in values.items() if getattr(house, name) != value}


class HouseImportPlan:
    def __init__(self, houses: list[House], rows: list[HouseRow]) -> None:
        self.matcher = HouseMatcher(houses)
        self.has_streets = any(row.fields.street for row in rows)
        self.row_counts = Counter(normalize_address(row.fields.number) for row in rows)
        self.addresses_by_identifier = {
            identifier: house.address for house in houses for identifier in list_identifiers(house)
        }
        self.listed_accounts = {row.fields.account_number for row in rows} - {None}
        # By address key, and by the existing house that the row matched.
        self.row_numbers: dict[str | House, int] = {}
        self.new_houses: list[HouseFields] = []
        self.updates: dict[House, dict[str, Any]] = {}
        self.unchanged_count = 0
        self.problems: list[ImportProblem] = []
        for row in rows:
            self.add_row(row)

    def list_candidates(self, fields: HouseFields) -> list[House]:
        houses = self.matcher.match_fields(fields.number, fields.street or "").candidates
        if by_account := [
            house
            for house in houses
            if fields.account_number and house.account_number == fields.account_number
        ]:
            return by_account
        if self.has_streets and not fields.street:
            return [house for house in houses if not house.street] or houses
        # The row with its account number says which street the existing house is on.
        return [
            house
            for house in houses
            if not (
                self.is_street_uncertain(house, fields)
                and house.account_number in self.listed_accounts
            )
        ]

    def is_street_uncertain(self, house: House, fields: HouseFields) -> bool:
        """Tell whether the row may be another house with the same number as `house`."""
        number_key = normalize_address(fields.number)
        if house.street or not fields.street or normalize_address(house.number) != number_key:
            return False
        if house.account_number and fields.account_number:
            return house.account_number != fields.account_number
        return self.row_counts[number_key] > 1

    def find_ambiguity(self, row: HouseRow, houses: list[House]) -> ImportProblem | None:
        if len(houses) > 1:
            message = _("House %(number)s is on several streets", number=row.fields.number)
            hint = _("Add its street or its account number to the row")
        elif houses and self.is_street_uncertain(houses[0], row.fields):
            message = _("The town's house %(number)s has no street yet", number=houses[0].number)
            hint = _("Set its street first, or give its account number in its row")
        else:
            return None
        return build_error(row.row_number, "ambiguous_house", message, hint)

    def claim_address(self, row: HouseRow, house: House | None) -> ImportProblem | None:
        address_keys = build_address_keys(row.fields.number, row.fields.street)
        keys: list[str | House] = [house] if house else [*address_keys]
        for key in keys:
            other_row_number = self.row_numbers.setdefault(key, row.row_number)
            if other_row_number != row.row_number:
                message = _(
                    "House %(number)s is also in row %(row)s",
                    number=format_address(row.fields),
                    row=other_row_number,
                )
                return build_error(
                    row.row_number, "duplicate_house", message, _("Keep one of them")
                )
        return None

    def claim_identifiers(self, row: HouseRow, house: House | None) -> ImportProblem | None:
        address = house.address if house else format_address(row.fields)
        for name, value in list_identifiers(row.fields):
            other_address = self.addresses_by_identifier.setdefault((name, value), address)
            if other_address != address:
                message = _(
                    "“%(value)s” belongs to house %(number)s", value=value, number=other_address
                )
                hint = _("Two houses can't share an account number or a hub")
                return build_error(row.row_number, "identifier_in_use", message, hint)
        return None

    def add_update(self, row: HouseRow, house: House) -> None:
        changes = get_changes(house, row.fields)
        if house.archived_at:
            self.unchanged_count += 1
            message = _("House %(number)s is in the archive", number=house.address)
            hint = _("This row is left out until the house is restored")
            self.problems.append(build_notice(row.row_number, "house_archived", message, hint))
        elif changes:
            self.updates[house] = changes
            message = _("House %(number)s will be changed", number=house.address)
            after = {API_NAMES[name]: value for name, value in changes.items()}
            hint = describe_differences(get_field_labels(), get_audited_values(house), after)
            self.problems.append(build_notice(row.row_number, "house_updated", message, hint))
        else:
            self.unchanged_count += 1

    def add_row(self, row: HouseRow) -> None:
        houses = self.list_candidates(row.fields)
        house = next(iter(houses), None)
        if error := (
            self.find_ambiguity(row, houses)
            or self.claim_address(row, house)
            or self.claim_identifiers(row, house)
        ):
            self.problems.append(error)
        elif house:
            self.add_update(row, house)
        else:
            self.new_houses.append(row.fields)
