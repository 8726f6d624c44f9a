"""The errors and notices of an import, and those that any table can have."""

from collections import Counter
from enum import StrEnum
from typing import Annotated

from flask_babel import gettext as _
from pydantic import Field

from sadyba.core.schemas import Schema
from sadyba.core.text.normalization import truncate_text
from sadyba.spreadsheets.cells import MAX_QUOTED_LENGTH, list_texts
from sadyba.spreadsheets.columns import IGNORED
from sadyba.spreadsheets.headings import ColumnTypeT, normalize_heading
from sadyba.spreadsheets.tables import Table

MAX_LISTED_PROBLEMS = 200


class ProblemSeverity(StrEnum):
    # Blocks publishing.
    ERROR = "error"
    NOTICE = "notice"


class ImportProblem(Schema):
    row: Annotated[int, Field(description="The row number that the spreadsheet shows.")]
    severity: ProblemSeverity
    code: str
    message: Annotated[str, Field(description="What is wrong, in a few words.")]
    hint: Annotated[str, Field(description="What to do about it, or what happens.")]


def build_error(row: int, code: str, message: str, hint: str) -> ImportProblem:
    severity = ProblemSeverity.ERROR
    return ImportProblem(row=row, severity=severity, code=code, message=message, hint=hint)


def build_notice(row: int, code: str, message: str, hint: str) -> ImportProblem:
    severity = ProblemSeverity.NOTICE
    return ImportProblem(row=row, severity=severity, code=code, message=message, hint=hint)


def build_date_error(row: int) -> ImportProblem:
    """Report a house number such as 12/1, for which `is_date_cell` is true."""
    return build_error(
        row,
        "house_is_date",
        _("The house number has turned into a date"),
        _("Format the column as text and type the number again"),
    )


def list_by_severity(
    problems: list[ImportProblem], severity: ProblemSeverity
) -> list[ImportProblem]:
    matches = [problem for problem in problems if problem.severity is severity]
    return sorted(matches, key=lambda problem: problem.row)


def check_unknown_columns(table: Table[ColumnTypeT]) -> list[ImportProblem]:
    """A column of numbers is either recognized or blocks publishing until a person maps it."""
    return [
        build_error(
            table.header_row_number,
            "unknown_column",
            _("The column “%(name)s” isn't recognized", name=column.name),
            _("Choose what it means, or ignore it"),
        )
        for column in table.list_columns(None)
        if column.unread_total is not None
    ]


def check_duplicate_columns(table: Table[ColumnTypeT]) -> list[ImportProblem]:
    errors = []
    for column_type, count in Counter(column.type for column in table.columns).items():
        if count > 1 and column_type not in (None, IGNORED, *table.format.repeatable_types):
            first, second = (column.name for column in table.list_columns(column_type)[:2])
            message = _("“%(first)s” and “%(second)s” mean the same", first=first, second=second)
            hint = _("Choose what each column means")
            errors.append(build_error(table.header_row_number, "duplicate_column", message, hint))
    return errors


def check_uncalculated_formulas(table: Table[ColumnTypeT]) -> list[ImportProblem]:
    row_numbers = {row.number for row in table.rows}
    columns = {column.index: column for column in table.columns if column.type != IGNORED}
    return [
        build_error(
            row_index + 1,
            "formula_without_value",
            _("The formula in “%(name)s” has no saved value", name=columns[column_index].name),
            _("Open the file in Excel and save it again"),
        )
        for row_index, column_index in table.markup.uncalculated_positions
        if row_index + 1 in row_numbers and column_index in columns
    ]


def check_hidden_cells(table: Table[ColumnTypeT]) -> list[ImportProblem]:
    notices = [
        build_notice(
            row.number,
            "hidden_row",
            _(
                "Hidden row %(row)s is left out: %(cells)s",
                row=row.number,
                cells=truncate_text("; ".join(list_texts(row)), MAX_QUOTED_LENGTH),
            ),
            _("Unhide it in the file if it belongs here"),
        )
        for row in table.hidden_rows
    ]
    for column in table.columns:
        if column.index in table.markup.hidden_column_indexes and column.type not in (
            None,
            IGNORED,
        ):
            message = _("The hidden column “%(name)s” is read", name=column.name)
            hint = _("Ignore it if it doesn't belong here")
            notices.append(build_notice(table.header_row_number, "hidden_column", message, hint))
    return notices


def check_uncertain_header(table: Table[ColumnTypeT]) -> list[ImportProblem]:
    """In a list that may have no header, an unknown first row may be a record."""
    headings = [column.heading for column in table.columns if column.heading]
    is_known = any(column.is_remembered for column in table.columns) or any(
        table.format.recognize(normalize_heading(heading)) for heading in headings
    )
    if table.format.list_type is None or not headings or is_known:
        return []
    message = _("“%(name)s” is read as a heading", name=headings[0])
    hint = _("If it isn't one, add a row of headings above it")
    return [build_notice(table.header_row_number, "uncertain_header", message, hint)]


def check_table(table: Table[ColumnTypeT]) -> list[ImportProblem]:
    return [
        *check_unknown_columns(table),
        *check_duplicate_columns(table),
        *check_uncalculated_formulas(table),
        *check_hidden_cells(table),
        *check_uncertain_header(table),
    ]
