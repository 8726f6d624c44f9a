"""Reads houses from the rows of a spreadsheet, without the database."""

import re
from typing import NamedTuple

from flask_babel import gettext as _
from pydantic import ValidationError

from sadyba.core.http.validation import describe_problem
from sadyba.features.households.schemas import HouseColumnMeaning, HouseFields
from sadyba.spreadsheets.previews import ImportProblem, build_date_error, build_error
from sadyba.spreadsheets.sheet_files import Row
from sadyba.spreadsheets.tables import Table, format_cell, is_date_cell, quote_cell

NUMBER_WORD = r"(номер|no|number|#)"
HOUSE_WORD = r"(буд(инок|инку)?|котеджу?|ділянк[аи]|house|cottage|plot)"
# Headings arrive folded by `normalize_search_text`, which turns № into `no`.
HEADING_PATTERNS = {
    HouseColumnMeaning.HUB: re.compile(r"хаб|сигналізац|hub"),
    HouseColumnMeaning.ACCOUNT: re.compile(r"рахун(ок|ку)|\bо/р\b|account"),
    HouseColumnMeaning.HOUSE: re.compile(
        rf"^(({NUMBER_WORD}\W*)?{HOUSE_WORD}\W*({NUMBER_WORD}\W*)?|номер|number)$"
    ),
}
FIELD_NAMES = {
    HouseColumnMeaning.HOUSE: "number",
    HouseColumnMeaning.ACCOUNT: "accountNumber",
    HouseColumnMeaning.HUB: "alarmHubId",
}


class HouseRow(NamedTuple):
    row_number: int
    fields: HouseFields


def recognize_heading(heading: str) -> HouseColumnMeaning | None:
    return next(
        (meaning for meaning, pattern in HEADING_PATTERNS.items() if pattern.search(heading)), None
    )


def list_column_errors(table: Table[HouseColumnMeaning]) -> list[ImportProblem]:
    errors = []
    if not table.list_columns(HouseColumnMeaning.HOUSE):
        message, hint = _("No column has the house numbers"), _("Choose that column below")
        errors.append(build_error(table.header_row_number, "house_column_missing", message, hint))
    for meaning in FIELD_NAMES:
        columns = table.list_columns(meaning)
        if len(columns) > 1:
            message = _(
                "The columns “%(first)s” and “%(second)s” mean the same",
                first=columns[0].heading,
                second=columns[1].heading,
            )
            hint = _("Mark one of them as ignored")
            errors.append(build_error(table.header_row_number, "duplicate_column", message, hint))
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
