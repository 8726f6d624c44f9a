"""The form and the preview that every spreadsheet import shares."""

from threading import Lock
from types import GenericAlias
from typing import Annotated, Any

from flask_babel import gettext as _
from pydantic import Field, TypeAdapter, ValidationError

from sadyba.core.access import Actor
from sadyba.core.errors import InvalidFieldError, InvalidInputError
from sadyba.core.http.connection import release_connection
from sadyba.core.http.uploads import read_upload
from sadyba.core.schemas import BlankAsNone, Schema, Upload
from sadyba.spreadsheets.column_choices import load_column_choices, save_column_choices
from sadyba.spreadsheets.columns import IGNORED, Column, TableFormat
from sadyba.spreadsheets.headings import ColumnTypeT
from sadyba.spreadsheets.problems import (
    MAX_LISTED_PROBLEMS,
    ImportProblem,
    ProblemSeverity,
    build_notice,
    check_table,
    list_by_severity,
)
from sadyba.spreadsheets.tables import Table, read_table

# One file at a time in a process: each further thread would slow the event loop.
reading_lock = Lock()


class ImportForm(Schema):
    file: Upload
    dry_run: Annotated[bool, Field(description="Return the preview and publish nothing.")] = False
    column_mapping: Annotated[
        Annotated[str, Field(max_length=10_000)] | None,
        BlankAsNone,
        Field(
            description='A JSON object of column types by index: `{"3": "ignored"}`. '
            "Publishing remembers them for the town's later imports."
        ),
    ] = None
    sheet_name: Annotated[Annotated[str, Field(max_length=200)] | None, BlankAsNone] = None


class ImportColumn(Schema):
    """A subclass adds `meaning`: its column type, or null for a column that is not recognized."""

    index: int
    heading: str
    sample: Annotated[str, Field(description="The column's first value.")]
    is_remembered: Annotated[bool, Field(description="The town chose this column type earlier.")]


class IgnoredColumn(Schema):
    index: int
    heading: str
    total: Annotated[float, Field(description="The sum of its numbers, in the file's own unit.")]


class ProblemReport(Schema):
    """`build_problem_fields` fills these fields."""

    error_count: int
    notice_count: int
    problems: Annotated[
        list[ImportProblem], Field(description="The first 200: errors, then notices, each by row.")
    ]


class ImportPreview(ProblemReport):
    """A subclass adds `columns` and its counts. `build_preview_fields` fills the fields here."""

    is_published: bool
    sheet_name: str | None
    sheet_names: list[str]
    ignored_columns: Annotated[list[IgnoredColumn], Field(description="Those that hold numbers.")]


def parse_column_mapping(
    text: str | None, column_types: type[ColumnTypeT]
) -> dict[int, ColumnTypeT]:
    mapping_type: Any = GenericAlias(dict, (int, column_types))
    adapter: TypeAdapter[dict[int, ColumnTypeT]] = TypeAdapter(mapping_type)
    try:
        return adapter.validate_json(text or "{}")
    except ValidationError:
        message = _("Match each column number to one of: %(types)s.", types=", ".join(column_types))
        raise InvalidFieldError("columnMapping", message) from None


def read_form_table(
    actor: Actor, form: ImportForm, table_format: TableFormat[ColumnTypeT]
) -> Table[ColumnTypeT]:
    """Read the uploaded table. This ends the current transaction, so take locks afterwards."""
    column_mapping = parse_column_mapping(form.column_mapping, table_format.column_types)
    remembered_types = load_column_choices(actor.town_id, table_format)
    # Reading a large file takes seconds, so the connection is released first.
    with release_connection(), reading_lock:
        content = read_upload(form.file)
        return read_table(content, table_format, column_mapping, remembered_types, form.sheet_name)


def accept_import(actor: Actor, table: Table[ColumnTypeT], problems: list[ImportProblem]) -> None:
    """Remember the request's column choices, or refuse to publish if there is an error.

    The refusal's `fields` has a message under `rows.<number>` for each row.
    """
    errors = list_by_severity(check_table(table) + problems, ProblemSeverity.ERROR)
    if errors:
        message = _(
            "Nothing was imported. Row %(row)s: %(problem)s.",
            row=errors[0].row,
            problem=errors[0].message,
        )
        fields = {f"rows.{error.row}": error.message for error in errors[:MAX_LISTED_PROBLEMS]}
        raise InvalidInputError("import_has_errors", message, fields)
    save_column_choices(actor.town_id, table)


def build_problem_fields(problems: list[ImportProblem]) -> dict[str, Any]:
    errors = list_by_severity(problems, ProblemSeverity.ERROR)
    notices = list_by_severity(problems, ProblemSeverity.NOTICE)
    return {
        "error_count": len(errors),
        "notice_count": len(notices),
        "problems": (errors + notices)[:MAX_LISTED_PROBLEMS],
    }


def describe_column(column: Column[ColumnTypeT]) -> dict[str, Any]:
    return {**vars(column), "meaning": column.type}


def build_preview_fields(
    form: ImportForm, table: Table[ColumnTypeT], problems: list[ImportProblem]
) -> dict[str, Any]:
    """Return the fields of ImportPreview and `columns`. `problems` are the import's own."""
    table_problems = check_table(table)
    if len(table.sheet_names) > 1 and form.sheet_name is None:
        message = _("Only the sheet “%(name)s” is read", name=table.sheet_name)
        hint = _("Choose another sheet if this is the wrong one")
        table_problems.append(
            build_notice(table.header_row_number, "several_sheets", message, hint)
        )
    return {
        **build_problem_fields(table_problems + problems),
        "is_published": not form.dry_run,
        "sheet_name": table.sheet_name,
        "sheet_names": table.sheet_names,
        "columns": [describe_column(column) for column in table.columns],
        "ignored_columns": [
            IgnoredColumn(index=column.index, heading=column.name, total=float(column.unread_total))
            for column in table.columns
            if column.type == IGNORED and column.unread_total is not None
        ],
    }
