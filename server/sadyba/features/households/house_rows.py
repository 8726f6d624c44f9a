"""Reads houses from the rows of a spreadsheet, without the database."""

from typing import NamedTuple

from flask_babel import gettext as _
from pydantic import ValidationError

from sadyba.core.http.validation import describe_problem
from sadyba.features.households.schemas import HouseColumnMeaning, HouseFields
from sadyba.spreadsheets.cells import Row, format_cell, is_date_cell, quote_cell
from sadyba.spreadsheets.columns import TableFormat
from sadyba.spreadsheets.headings import ACCOUNT_HEADING, HOUSE_HEADING, build_recognizer
from sadyba.spreadsheets.problems import ImportProblem, build_date_error, build_error
from sadyba.spreadsheets.tables import Table

HOUSE_FORMAT = TableFormat(
    name="houses",
    column_types=HouseColumnMeaning,
    recognize=build_recognizer(
        {
            HouseColumnMeaning.HOUSE: rf"{HOUSE_HEADING}|номер|number",
            HouseColumnMeaning.ACCOUNT: ACCOUNT_HEADING,
            HouseColumnMeaning.HUB: r"((id|no|номер|код) )?хаб[ау]?( id| сигналізації)?"
            r"|(alarm ?)?hub( ?id)?",
        }
    ),
    list_type=HouseColumnMeaning.HOUSE,
)
FIELD_NAMES = {
    HouseColumnMeaning.HOUSE: "number",
    HouseColumnMeaning.ACCOUNT: "accountNumber",
    HouseColumnMeaning.HUB: "alarmHubId",
}


class HouseRow(NamedTuple):
    row_number: int
    fields: HouseFields


def list_column_errors(table: Table[HouseColumnMeaning]) -> list[ImportProblem]:
    errors = []
    if not table.list_columns(HouseColumnMeaning.HOUSE):
        message, hint = _("No column has the house numbers"), _("Choose that column below")
        errors.append(build_error(table.header_row_number, "house_column_missing", message, hint))
    return errors


def parse_row(row: Row, indexes_by_field: dict[str, int]) -> HouseRow | ImportProblem:
    cells = {field: row.cells[index] for field, index in indexes_by_field.items()}
    if cells["number"] == "":
        message, hint = _("The house number is missing"), _("Add it or delete the row")
        return build_error(row.number, "house_missing", message, hint)
    if is_date_cell(cells["number"]):
        return build_date_error(row.number)
    try:
        fields = HouseFields.model_validate({name: format_cell(cells[name]) for name in cells})
    except ValidationError as error:
        problem = error.errors()[0]
        value = quote_cell(cells[str(problem["loc"][0])])
        message = _("“%(value)s” can't be used", value=value)
        return build_error(row.number, "invalid_value", message, describe_problem(problem))
    return HouseRow(row.number, fields)


def parse_table(table: Table[HouseColumnMeaning]) -> tuple[list[HouseRow], list[ImportProblem]]:
    if column_errors := list_column_errors(table):
        return [], column_errors
    indexes_by_field = {
        field: column.index
        for meaning, field in FIELD_NAMES.items()
        for column in table.list_columns(meaning)
    }
    results = [parse_row(row, indexes_by_field) for row in table.rows]
    return (
        [result for result in results if isinstance(result, HouseRow)],
        [result for result in results if isinstance(result, ImportProblem)],
    )
