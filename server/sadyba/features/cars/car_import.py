"""Adds the cars of a spreadsheet to their houses. It removes and changes none."""

import re
from collections import defaultdict
from uuid import UUID

from flask_babel import gettext as _
from pydantic import ValidationError
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.database import db
from sadyba.core.http.validation import describe_problem
from sadyba.core.text.normalization import normalize_plate
from sadyba.features.cars.models import Car
from sadyba.features.cars.operations import MAX_HOUSE_CARS, build_car, publish_car_changes
from sadyba.features.cars.queries import IS_REGISTERED
from sadyba.features.cars.schemas import (
    CarColumnType,
    CarFields,
    CarImportForm,
    CarImportResponse,
)
from sadyba.features.towns.house_columns import HouseColumns, check_house_columns
from sadyba.features.towns.models import House
from sadyba.spreadsheets.cells import Row, format_cell, quote_cell
from sadyba.spreadsheets.columns import TableFormat, get_cell
from sadyba.spreadsheets.headings import (
    ACCOUNT_HEADING,
    HOUSE_HEADING,
    NUMBER_WORD,
    STREET_HEADING,
    build_recognizer,
)
from sadyba.spreadsheets.previews import accept_import, build_preview_fields, read_form_table
from sadyba.spreadsheets.problems import ImportProblem, build_error
from sadyba.spreadsheets.tables import Table

CAR_WORD = r"(авто(мобіл[ья]|мобил[ья])?|машин[аиы]|тз|car|vehicle)"
PLATE_HEADING = (
    rf"((держ\w*|гос\w*|реєстр\w*) ?{NUMBER_WORD}|номерн\w+ знак)( {CAR_WORD})?"
    rf"|{NUMBER_WORD} {CAR_WORD}|{CAR_WORD} {NUMBER_WORD}|днз"
    rf"|((licen[cs]e|number|car) )?plates?( {NUMBER_WORD})?|registration( {NUMBER_WORD})?"
)
DESCRIPTION_WORD = r"(марка|модель|колір|цвет|опис|make|model|colou?r|description)"
CAR_FORMAT = TableFormat(
    name="cars",
    column_types=CarColumnType,
    recognize=build_recognizer(
        {
            CarColumnType.HOUSE: rf"{HOUSE_HEADING}|адреса?|address",
            CarColumnType.STREET: STREET_HEADING,
            CarColumnType.ACCOUNT: ACCOUNT_HEADING,
            # A second car often has a column of its own, such as `Номер авто 2`.
            CarColumnType.PLATE: rf"({PLATE_HEADING})( \d)?",
            CarColumnType.DESCRIPTION: (
                rf"{DESCRIPTION_WORD}( (і |та |and )?{DESCRIPTION_WORD})*( {CAR_WORD})?"
            ),
        }
    ),
    merged_types=(CarColumnType.HOUSE, CarColumnType.STREET, CarColumnType.ACCOUNT),
    repeatable_types=(CarColumnType.PLATE, CarColumnType.DESCRIPTION),
)
PLATE_SEPARATOR = re.compile(r"[,;/\n]")
# A standard plate has 8, so more than this is two plates without a separator, or a remark.
MAX_PLATE_CHARACTER_COUNT = 12

CarTable = Table[CarColumnType]


def list_cell_texts(table: CarTable, row: Row, column_type: CarColumnType) -> list[str]:
    texts = (format_cell(get_cell(row, column)) for column in table.list_columns(column_type))
    return [text for text in texts if text]


def list_plates(table: CarTable, row: Row) -> list[str]:
    """Return the plates in `row`. A dash in place of a plate is none."""
    text = ",".join(list_cell_texts(table, row, CarColumnType.PLATE))
    return [" ".join(part.split()) for part in PLATE_SEPARATOR.split(text) if normalize_plate(part)]


def list_column_errors(table: CarTable) -> list[ImportProblem]:
    errors = check_house_columns(table)
    if not table.list_columns(CarColumnType.PLATE):
        message, hint = _("No column has the plates"), _("Choose what each column means")
        errors.append(build_error(table.header_row_number, "plate_column_missing", message, hint))
    return errors


def parse_car(table: CarTable, row: Row, plate: str) -> CarFields | ImportProblem:
    message = _("“%(value)s” can't be used", value=quote_cell(plate))
    key = normalize_plate(plate)
    if len(key) > MAX_PLATE_CHARACTER_COUNT or not any(map(str.isdigit, plate)):
        hint = _("Give plates only, separated by commas. Add a plate without digits by hand")
        return build_error(row.number, "invalid_plate", message, hint)
    description = ", ".join(list_cell_texts(table, row, CarColumnType.DESCRIPTION))
    try:
        return CarFields(plate=plate, description=description)
    except ValidationError as error:
        return build_error(
            row.number, "invalid_value", message, describe_problem(error.errors()[0])
        )


class CarImportPlan:
    """The cars that the rows added so far would register. It writes nothing."""

    def __init__(self, town_id: UUID, table: CarTable) -> None:
        self.table = table
        self.house_columns = HouseColumns(town_id, table)
        self.plates_by_house_id: defaultdict[UUID, set[str]] = defaultdict(set)
        for car in db.session.scalars(select(Car).where(Car.town_id == town_id, IS_REGISTERED)):
            self.plates_by_house_id[car.house_id].add(car.normalized_plate)
        self.new_cars: list[Car] = []
        self.unchanged_count = 0
        self.problems: list[ImportProblem] = []

    def add_car(self, row: Row, car: Car) -> None:
        plates = self.plates_by_house_id[car.house_id]
        if car.normalized_plate in plates:
            self.unchanged_count += 1
        elif len(plates) >= MAX_HOUSE_CARS:
            message = _("A house can have up to %(count)s cars.", count=MAX_HOUSE_CARS).rstrip(".")
            hint = _("Delete the cars that it no longer has")
            self.problems.append(build_error(row.number, "car_limit", message, hint))
        else:
            plates.add(car.normalized_plate)
            self.new_cars.append(car)

    def add_row(self, row: Row) -> None:
        plates = list_plates(self.table, row)
        if not plates:
            return
        house = self.house_columns.find_active_house(row)
        if isinstance(house, ImportProblem):
            self.problems.append(house)
            return
        for plate in plates:
            fields = parse_car(self.table, row, plate)
            if isinstance(fields, ImportProblem):
                self.problems.append(fields)
            else:
                self.add_car(row, build_car(house, fields))


def lock_houses(town_id: UUID) -> None:
    """Wait for the sales and the registrations in progress, and hold off new ones."""
    statement = select(House.id).where(House.town_id == town_id).order_by(House.id)
    db.session.execute(statement.with_for_update(key_share=True))


def add_cars(actor: Actor, cars: list[Car]) -> None:
    db.session.add_all(cars)
    change = AuditChange(
        "cars.imported",
        lambda: _("Cars were imported: %(count)s", count=len(cars)),
        after={"newCount": len(cars)},
    )
    record_change(actor, change)
    publish_car_changes(cars)


def import_cars(actor: Actor, form: CarImportForm) -> CarImportResponse:
    table = read_form_table(actor, form, CAR_FORMAT)
    if not form.dry_run:
        lock_houses(actor.town_id)
    plan = CarImportPlan(actor.town_id, table)
    plan.problems += list_column_errors(table)
    if not plan.problems:
        for row in table.rows:
            plan.add_row(row)
    if not form.dry_run:
        accept_import(actor, table, plan.problems)
        if plan.new_cars:
            add_cars(actor, plan.new_cars)
    return CarImportResponse(
        **build_preview_fields(form, table, plan.problems),
        new_count=len(plan.new_cars),
        unchanged_count=plan.unchanged_count,
    )
