"""Compares a spreadsheet with the town's houses, and applies the difference."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.updates import apply_changes
from sadyba.features.households.house_rows import HOUSE_FORMAT, HouseRow, parse_table
from sadyba.features.households.houses import (
    lock_house_list,
    publish_house_changes,
    reset_alarm_states,
)
from sadyba.features.households.schemas import (
    HouseFields,
    HouseImportForm,
    HouseImportResponse,
    HouseUpdate,
)
from sadyba.features.towns.house_numbers import normalize_house_number
from sadyba.features.towns.models import House
from sadyba.spreadsheets.previews import accept_import, build_preview_fields, read_form_table
from sadyba.spreadsheets.problems import ImportProblem, build_error, build_notice

IDENTIFIER_NAMES = ("account_number", "alarm_hub_id")


def get_identifiers(source: House | HouseFields) -> dict[str, str]:
    """Return the account number and hub id of `source` by field name, without the empty ones."""
    return {name: value for name in IDENTIFIER_NAMES if (value := getattr(source, name))}


class HouseImportPlan:
    """What the rows added so far would change. It writes nothing."""

    def __init__(self, houses: list[House]) -> None:
        self.houses_by_number = {house.normalized_number: house for house in houses}
        self.numbers_by_identifier = {
            identifier: house.number
            for house in houses
            for identifier in get_identifiers(house).items()
        }
        self.row_numbers_by_number: dict[str, int] = {}
        self.new_houses: list[HouseFields] = []
        self.updates: dict[House, HouseUpdate] = {}
        self.unchanged_count = 0
        self.problems: list[ImportProblem] = []

    def find_conflict(self, row: HouseRow, number: str) -> ImportProblem | None:
        if number in self.row_numbers_by_number:
            message = _(
                "House %(number)s is also in row %(row)s",
                number=row.fields.number,
                row=self.row_numbers_by_number[number],
            )
            return build_error(row.row_number, "duplicate_house", message, _("Keep one of them"))
        for name, value in get_identifiers(row.fields).items():
            other_number = self.numbers_by_identifier.get((name, value))
            if other_number and normalize_house_number(other_number) != number:
                message = _(
                    "“%(value)s” belongs to house %(number)s", value=value, number=other_number
                )
                hint = _("Two houses can't share an account number or a hub")
                return build_error(row.row_number, "identifier_in_use", message, hint)
        return None

    def add_update(self, row: HouseRow, house: House) -> None:
        changes = dict(get_identifiers(row.fields).items() - get_identifiers(house).items())
        if not changes:
            self.unchanged_count += 1
            return
        self.updates[house] = HouseUpdate.model_validate(changes)
        message = _("House %(number)s is already in the town", number=house.number)
        hint = _("It gets the account number and hub from this row")
        self.problems.append(build_notice(row.row_number, "house_updated", message, hint))

    def add_row(self, row: HouseRow) -> None:
        number = normalize_house_number(row.fields.number)
        if conflict := self.find_conflict(row, number):
            self.problems.append(conflict)
            return
        self.row_numbers_by_number[number] = row.row_number
        for identifier in get_identifiers(row.fields).items():
            self.numbers_by_identifier[identifier] = row.fields.number
        if house := self.houses_by_number.get(number):
            self.add_update(row, house)
        else:
            self.new_houses.append(row.fields)


def apply_plan(plan: HouseImportPlan, town_id: UUID) -> None:
    for house, changes in plan.updates.items():
        apply_changes(house, changes)
    reset_alarm_states([house for house, changes in plan.updates.items() if changes.alarm_hub_id])
    db.session.add_all(
        House(town_id=town_id, **fields.model_dump(by_alias=False)) for fields in plan.new_houses
    )
    publish_house_changes(town_id, list(plan.updates))


def import_houses(actor: Actor, form: HouseImportForm) -> HouseImportResponse:
    table = read_form_table(actor, form, HOUSE_FORMAT)
    rows, problems = parse_table(table)

    lock_house_list(actor.town_id)
    houses = db.session.scalars(select(House).where(House.town_id == actor.town_id))
    plan = HouseImportPlan(list(houses))
    for row in rows:
        plan.add_row(row)
    problems += plan.problems

    if not form.dry_run:
        accept_import(actor, table, problems)
        apply_plan(plan, actor.town_id)
    return HouseImportResponse(
        **build_preview_fields(form, table, problems),
        new_count=len(plan.new_houses),
        updated_count=len(plan.updates),
        unchanged_count=plan.unchanged_count,
    )
