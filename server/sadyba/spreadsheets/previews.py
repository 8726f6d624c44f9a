"""The form and the preview that every spreadsheet import shares."""

from enum import StrEnum
from types import GenericAlias
from typing import Annotated, Any

from flask_babel import gettext as _
from pydantic import Field, TypeAdapter, ValidationError

from sadyba.core.errors import InvalidFieldError, InvalidInputError
from sadyba.core.http.uploads import read_upload
from sadyba.core.schemas import BlankAsNone, Schema, Upload
from sadyba.spreadsheets.tables import MeaningT, Recognizer, Table, read_table

MAX_LISTED_PROBLEMS = 200


class ImportForm(Schema):
    file: Upload
    dry_run: Annotated[bool, Field(description="Return the preview and publish nothing.")] = False
    column_mapping: Annotated[
        Annotated[str, Field(max_length=10_000)] | None,
        BlankAsNone,
        Field(description='A JSON object of meanings by column index: `{"3": "ignored"}`.'),
    ] = None
    sheet_name: Annotated[Annotated[str, Field(max_length=200)] | None, BlankAsNone] = None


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


class ImportColumn(Schema):
    """A subclass adds `meaning`: its own enum, or null for a column that is not recognized."""

    index: int
    heading: str
    sample: Annotated[str, Field(description="The column's first value.")]


class ImportPreview(Schema):
    """A subclass adds `columns` and its counts. `build_preview_fields` fills the fields here."""

    is_published: bool
    sheet_name: str | None
    sheet_names: list[str]
    error_count: int
    notice_count: int
    problems: Annotated[
        list[ImportProblem], Field(description="The first 200: errors, then notices, each by row.")
    ]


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


def parse_column_mapping(text: str | None, meanings: type[MeaningT]) -> dict[int, MeaningT]:
    mapping_type: Any = GenericAlias(dict, (int, meanings))
    adapter: TypeAdapter[dict[int, MeaningT]] = TypeAdapter(mapping_type)
    try:
        return adapter.validate_json(text or "{}")
    except ValidationError:
        message = _("Match each column number to one of: %(types)s.", types=", ".join(meanings))
        raise InvalidFieldError("columnMapping", message) from None


def read_form_table(
    form: ImportForm, meanings: type[MeaningT], recognize: Recognizer[MeaningT]
) -> Table[MeaningT]:
    column_mapping = parse_column_mapping(form.column_mapping, meanings)
    return read_table(read_upload(form.file), recognize, column_mapping, form.sheet_name)


def list_errors(problems: list[ImportProblem]) -> list[ImportProblem]:
    errors = [problem for problem in problems if problem.severity is ProblemSeverity.ERROR]
    return sorted(errors, key=lambda problem: problem.row)


def require_no_errors(problems: list[ImportProblem]) -> None:
    """Refuse to publish. The error's `fields` has a message under `rows.<number>` for each row."""
    errors = list_errors(problems)[:MAX_LISTED_PROBLEMS]
    if errors:
        message = _(
            "Nothing was imported. Row %(row)s: %(problem)s.",
            row=errors[0].row,
            problem=errors[0].message,
        )
        fields = {f"rows.{error.row}": error.message for error in errors}
        raise InvalidInputError("import_has_errors", message, fields)


def build_preview_fields(
    form: ImportForm, table: Table[MeaningT], problems: list[ImportProblem]
) -> dict[str, Any]:
    """Return the fields of ImportPreview, and `columns`."""
    errors = list_errors(problems)
    notices = [problem for problem in problems if problem.severity is ProblemSeverity.NOTICE]
    notices.sort(key=lambda problem: problem.row)
    if len(table.sheet_names) > 1 and form.sheet_name is None:
        message = _("Only the sheet “%(name)s” is read", name=table.sheet_name)
        hint = _("Choose another sheet if this is the wrong one")
        notices.insert(0, build_notice(table.header_row_number, "several_sheets", message, hint))
    return {
        "is_published": not form.dry_run,
        "sheet_name": table.sheet_name,
        "sheet_names": table.sheet_names,
        "error_count": len(errors),
        "notice_count": len(notices),
        "problems": (errors + notices)[:MAX_LISTED_PROBLEMS],
        "columns": [vars(column) for column in table.columns],
    }
