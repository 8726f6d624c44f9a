"""Reads houses from the rows of a spreadsheet, without the database."""

import re
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

from flask_babel import gettext as _
from pydantic import ValidationError

from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.http.validation import describe_problem
from sadyba.features.households import house_columns
from sadyba.features.households.schemas import HouseColumnType, HouseFields
from sadyba.spreadsheets.amounts import AmbiguousAmountError, InvalidAmountError, parse_hryvnias
from sadyba.spreadsheets.cells import Cell, Row, format_cell, is_date_cell
from sadyba.spreadsheets.columns import Column, describe_cell
from sadyba.spreadsheets.headings import normalize_heading
from sadyba.spreadsheets.problems import ImportProblem, build_date_error, build_error, build_notice
from sadyba.spreadsheets.tables import Table

HouseColumn = Column[HouseColumnType]

FIELD_NAMES: dict[HouseColumnType | None, str] = {
    HouseColumnType.HOUSE: "number",
    HouseColumnType.STREET: "street",
    HouseColumnType.ACCOUNT: "accountNumber",
    HouseColumnType.HUB: "alarmHubId",
    HouseColumnType.PLOT_AREA: "plotArea",
    HouseColumnType.PLOT_SOTKAS: "plotArea",
    HouseColumnType.PLOT_HECTARES: "plotArea",
    HouseColumnType.FLOOR_AREA: "floorArea",
    HouseColumnType.RESIDENT_COUNT: "residentCount",
    HouseColumnType.CONTACT_NAME: "contactName",
    HouseColumnType.CONTACT_PHONE: "contactPhone",
}
SQUARE_METERS_BY_COLUMN: dict[HouseColumnType | None, int] = {
    HouseColumnType.PLOT_AREA: 1,
    HouseColumnType.PLOT_SOTKAS: 100,
    HouseColumnType.PLOT_HECTARES: 10_000,
    HouseColumnType.FLOOR_AREA: 1,
}
SQUARE_METERS_BY_UNIT = {
    house_columns.SQUARE_METERS: 1,
    house_columns.SOTKAS: 100,
    house_columns.HECTARES: 10_000,
}
MAX_AREA = Decimal(10**8)
FORMATTED_INTEGER = re.compile(r"([0-9]+|[1-9][0-9]{0,2}(?: [0-9]{3})+)(?:[.,]00?)?")
BLANK = re.compile(r"[-–—\s]*")
YES_OR_NO = re.compile(r"так|ні|є|нема|немає|да|нет|есть|yes|no|true|false|\+", re.IGNORECASE)


class HouseRow(NamedTuple):
    row_number: int
    fields: HouseFields


def parse_area(cell: Cell, unit_size: int) -> Decimal:
    """Return square metres. A unit in `cell`, as in `12 сот.`, replaces `unit_size`."""
    if isinstance(cell, str) and (match := re.fullmatch(r"(.*?\d)\s*([^\W\d].*)", cell)):
        unit = normalize_heading(match[2])
        for pattern, size in SQUARE_METERS_BY_UNIT.items():
            if re.fullmatch(pattern, unit):
                cell, unit_size = match[1], size
    try:
        area = parse_hryvnias(cell) * unit_size
    except AmbiguousAmountError as error:
        # 1,250 m² can be either, but no plot has thousands of sotkas or hectares.
        if unit_size == 1:
            raise
        area = error.fractional_value * unit_size
    if not 0 <= area < MAX_AREA:
        raise InvalidAmountError
    return area.quantize(Decimal("0.01"), ROUND_HALF_UP)


def remove_number_format(text: str) -> str:
    """Return `100001` for `100 001` or `100001.0`, which a formatted cell is saved as."""
    match = FORMATTED_INTEGER.fullmatch(text)
    return re.sub(r"\D", "", match[1]) if match else text


def find_phone(text: str) -> str | None:
    """Return the first phone in `text`, with the 0 or + that a spreadsheet drops from a number."""
    if re.fullmatch(r"[1-9][0-9]{8}", text):
        return f"0{text}"
    if re.fullmatch(r"380[0-9]{9}", text):
        return f"+{text}"
    match = re.search(r"(?<![0-9][.,])\+?\(?[0-9](?:[ ()-]{0,2}[0-9]){6,12}(?![0-9])", text)
    return match[0] if match else None


class HouseReader:
    """Collects `rows` and `problems`. An empty cell gives no value, so it changes nothing."""

    def __init__(self, table: Table[HouseColumnType], *, can_read_hubs: bool) -> None:
        self.rows: list[HouseRow] = []
        self.problems = list_column_errors(table)
        if self.problems:
            return
        self.columns = {
            FIELD_NAMES[column.type]: column for column in table.list_columns(*FIELD_NAMES)
        }
        if not can_read_hubs and "alarmHubId" in self.columns:
            del self.columns["alarmHubId"]
            message, hint = _("The hub IDs are left out"), _("Only a manager can change them")
            self.problems.append(
                build_notice(table.header_row_number, "hubs_skipped", message, hint)
            )
        for row in iterate_cooperatively(table.rows):
            self.read_row(row)

    def report_value(self, row: Row, column: HouseColumn, hint: str) -> None:
        message = describe_cell(column, row.cells[column.index])
        self.problems.append(build_error(row.number, "invalid_value", message, hint))

    def read_phone(self, row: Row, column: HouseColumn) -> str | None:
        text = format_cell(row.cells[column.index])
        phone = find_phone(text)
        if phone is None or text not in phone:
            message = describe_cell(column, text)
            hint = (
                _("Only %(phone)s is kept", phone=phone)
                if phone
                else _("The house is imported without it")
            )
            self.problems.append(build_notice(row.number, "phone_skipped", message, hint))
        return phone

    def read_value(self, row: Row, column: HouseColumn) -> object:
        cell = row.cells[column.index]
        text = format_cell(cell)
        if column.type is HouseColumnType.HOUSE:
            return remove_number_format(text)
        if BLANK.fullmatch(text):
            return None
        if column.type is HouseColumnType.CONTACT_PHONE:
            return self.read_phone(row, column)
        if column.type is HouseColumnType.HUB and YES_OR_NO.fullmatch(text):
            self.report_value(row, column, _("This is not a hub ID. Mark the column as ignored"))
            return None
        if column.type in (HouseColumnType.ACCOUNT, HouseColumnType.RESIDENT_COUNT):
            return remove_number_format(text)
        if unit_size := SQUARE_METERS_BY_COLUMN.get(column.type):
            try:
                return parse_area(cell, unit_size)
            except InvalidAmountError:
                self.report_value(row, column, _("Write the area like 1250,5"))
                return None
        return text

    def read_row(self, row: Row) -> None:
        number_cell = row.cells[self.columns["number"].index]
        if number_cell == "":
            message, hint = _("The house number is missing"), _("Add it or delete the row")
            self.problems.append(build_error(row.number, "house_missing", message, hint))
            return
        if is_date_cell(number_cell):
            self.problems.append(build_date_error(row.number))
            return
        values = {name: self.read_value(row, column) for name, column in self.columns.items()}
        try:
            self.rows.append(HouseRow(row.number, HouseFields.model_validate(values)))
        except ValidationError as error:
            problem = error.errors()[0]
            self.report_value(row, self.columns[str(problem["loc"][0])], describe_problem(problem))


def list_column_errors(table: Table[HouseColumnType]) -> list[ImportProblem]:
    errors = []
    if not table.list_columns(HouseColumnType.HOUSE):
        errors.append(
            (
                "house_column_missing",
                _("No column has the house numbers"),
                _("Choose that column below"),
            )
        )
    if (
        len({column.type for column in table.columns if FIELD_NAMES.get(column.type) == "plotArea"})
        > 1
    ):
        errors.append(
            ("duplicate_column", _("The plot's area is given in two units"), _("Keep one of them"))
        )
    for column in table.list_columns(None):
        # The shared reader reports a column of plain numbers, but not cells such as `12 сот.`.
        is_area = re.search(rf"\b{house_columns.AREA}\b", normalize_heading(column.heading))
        if is_area and column.sample[:1].isdigit() and column.unread_total is None:
            message = _("Which area is in “%(column)s”?", column=column.name)
            errors.append(("unknown_column", message, _("Choose that column below")))
    return [build_error(table.header_row_number, *error) for error in errors]
