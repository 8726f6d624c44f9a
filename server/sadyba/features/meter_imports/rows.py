"""Reads one entry for each meter that a table names, in either layout."""

import re
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache, partial
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.text.normalization import normalize_code, normalize_search_text
from sadyba.features.meter_imports.headings import UTILITY_NAMES, recognize_heading
from sadyba.features.meter_imports.schemas import MeterColumnType
from sadyba.features.meters.models import MeterUtility
from sadyba.features.towns.house_columns import HouseColumns, check_house_columns
from sadyba.features.towns.models import House
from sadyba.spreadsheets import amounts
from sadyba.spreadsheets.cells import Cell, Row, quote_cell
from sadyba.spreadsheets.columns import Column, describe_cell, get_cell
from sadyba.spreadsheets.headings import normalize_heading
from sadyba.spreadsheets.problems import ImportProblem, build_error, check_duplicate_columns
from sadyba.spreadsheets.tables import Table

MeterTable = Table[MeterColumnType]
MAX_VALUE = Decimal("999999999.999")
# A number whose separator cannot be a thousands one: 12,5 or 0,125 or 1250,125.
CERTAIN_FRACTION = re.compile(r"(?:0|\d{4,})([.,])\d{3}|\d+([.,])(?:\d{1,2}|\d{4,})")


@dataclass
class MeterEntry:
    row: int
    house: House
    utility: MeterUtility | None
    name: str
    serial_number: str
    value: Decimal | None
    night_value: Decimal | None
    has_night_zone: bool


class InvalidCellError(Exception):
    def __init__(self, problem: ImportProblem) -> None:
        super().__init__(problem.code)
        self.problem = problem


def normalize_serial_number(serial_number: str | None) -> str:
    """Drop leading zeros too, as a spreadsheet does."""
    return normalize_code(serial_number or "").lstrip("0")


@lru_cache(maxsize=256)
def recognize_cell(text: str) -> MeterColumnType | None:
    return recognize_heading(normalize_heading(text))


def find_decimal_separators(table: MeterTable) -> set[str]:
    """Return the separators that the table's own numbers show to be decimal ones."""
    columns = table.list_columns(MeterColumnType.VALUE, MeterColumnType.NIGHT_VALUE, *UTILITY_NAMES)
    cells = (get_cell(row, column) for row in table.rows for column in columns)
    matches = (CERTAIN_FRACTION.fullmatch(cell) for cell in cells if isinstance(cell, str))
    return {match[1] or match[2] for match in matches if match}


def parse_value(cell: Cell, decimal_separators: set[str]) -> Decimal:
    try:
        return amounts.parse_hryvnias(cell)
    except amounts.AmbiguousAmountError as error:
        if re.fullmatch(r"\d+[.,]\d{3}", str(cell)) and decimal_separators & set(str(cell)):
            return error.fractional_value
        raise


def read_value(
    row: Row, column: Column[MeterColumnType] | None, decimal_separators: set[str]
) -> Decimal | None:
    """Return None for an empty cell or a dash, or raise InvalidCellError."""
    cell = get_cell(row, column)
    if column is None or not quote_cell(cell).strip("-–— "):
        return None
    try:
        value = parse_value(cell, decimal_separators)
    except amounts.AmbiguousAmountError:
        hint = _("Thousands or a fraction? Write it like 1250 or 1,2500")
    except amounts.InvalidAmountError:
        hint = _("This is not a reading")
    else:
        if 0 <= value <= MAX_VALUE:
            return round(value, 3)
        hint = _("This is not a reading")
    raise InvalidCellError(
        build_error(row.number, "invalid_value", describe_cell(column, cell), hint)
    )


class EntryReader:
    """Collects `entries` and `problems` in `read_table`."""

    def __init__(self, town_id: UUID, table: MeterTable) -> None:
        self.table = table
        self.houses = HouseColumns(town_id, table)
        self.columns = {column.type: column for column in table.columns}
        self.utility_columns = table.list_columns(*UTILITY_NAMES)
        self.read_value = partial(read_value, decimal_separators=find_decimal_separators(table))
        self.entries: dict[tuple[object, ...], MeterEntry] = {}
        self.problems = check_house_columns(table)

    def get_text(self, row: Row, column_type: MeterColumnType) -> str:
        return quote_cell(get_cell(row, self.columns.get(column_type)))

    def check_layout(self) -> None:
        row_types = {MeterColumnType.UTILITY, MeterColumnType.SERIAL_NUMBER, MeterColumnType.VALUE}
        has_row_layout = bool(row_types & self.columns.keys())
        if has_row_layout == bool(self.utility_columns):
            message = _("Use either a row for each meter or a column for each utility")
            hint = _("Choose what each column means")
            row = self.table.header_row_number
            self.problems.append(build_error(row, "meter_column_missing", message, hint))

    def read_table(self) -> None:
        self.check_layout()
        if self.problems or check_duplicate_columns(self.table):
            return
        value_columns = self.table.list_columns(MeterColumnType.VALUE, *UTILITY_NAMES)
        for row in iterate_cooperatively(self.table.rows):
            is_meter = recognize_cell(self.get_text(row, MeterColumnType.UTILITY)) in UTILITY_NAMES
            cells = [get_cell(row, column) for column in value_columns]
            if is_meter or not self.houses.is_remark(row, cells):
                try:
                    self.read_row(row)
                except InvalidCellError as error:
                    self.problems.append(error.problem)

    def read_row(self, row: Row) -> None:
        house = self.houses.find_active_house(row)
        if isinstance(house, ImportProblem):
            raise InvalidCellError(house)
        night_value = self.read_value(row, self.columns.get(MeterColumnType.NIGHT_VALUE))
        if not self.utility_columns:
            value = self.read_value(row, self.columns.get(MeterColumnType.VALUE))
            self.add_entry(row, house, self.read_utility(row), value, night_value)
        for column in self.utility_columns:
            utility, value = MeterUtility(str(column.type)), self.read_value(row, column)
            zone_value = night_value if utility is MeterUtility.POWER else None
            if value is not None or zone_value is not None:
                self.add_entry(row, house, utility, value, zone_value)

    def read_utility(self, row: Row) -> MeterUtility | None:
        name = self.get_text(row, MeterColumnType.UTILITY)
        column_type = recognize_cell(name)
        if column_type and column_type in UTILITY_NAMES:
            return MeterUtility(column_type)
        if name:
            message = _("Unknown utility “%(name)s”", name=name)
            hint = _("Write water, gas or electricity")
            raise InvalidCellError(build_error(row.number, "unknown_utility", message, hint))
        return None

    def add_entry(
        self,
        row: Row,
        house: House,
        utility: MeterUtility | None,
        value: Decimal | None,
        night_value: Decimal | None,
    ) -> None:
        name = self.get_text(row, MeterColumnType.NAME)
        serial_number = self.get_text(row, MeterColumnType.SERIAL_NUMBER)
        zone = recognize_cell(self.get_text(row, MeterColumnType.ZONE))
        is_night_row = zone is MeterColumnType.NIGHT_VALUE
        if is_night_row:
            value, night_value = None, value
        key = (house, utility, normalize_search_text(name), normalize_serial_number(serial_number))
        entry = self.entries.get(key)
        if entry is None:
            has_night_zone = is_night_row or night_value is not None
            self.entries[key] = MeterEntry(
                row.number, house, utility, name, serial_number, value, night_value, has_night_zone
            )
        elif is_night_row and not entry.has_night_zone:
            entry.night_value, entry.has_night_zone = night_value, True
        elif zone is MeterColumnType.VALUE and entry.has_night_zone and entry.value is None:
            entry.value = value
        else:
            raise InvalidCellError(build_duplicate_error(row.number, entry.row))


def build_duplicate_error(row_number: int, earlier_row_number: int) -> ImportProblem:
    message = _("This meter is also in row %(row)s", row=earlier_row_number)
    hint = _("Keep one of them, or give each meter its serial number")
    return build_error(row_number, "duplicate_meter", message, hint)


def read_entries(town_id: UUID, table: MeterTable) -> tuple[list[MeterEntry], list[ImportProblem]]:
    reader = EntryReader(town_id, table)
    reader.read_table()
    return list(reader.entries.values()), reader.problems
