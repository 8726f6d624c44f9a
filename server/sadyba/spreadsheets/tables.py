"""Finds the table in an uploaded spreadsheet: its header, its columns' types and its rows."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Generic

from flask_babel import format_decimal
from flask_babel import gettext as _

from sadyba.core.concurrency import run_in_thread
from sadyba.core.errors import InvalidFieldError
from sadyba.spreadsheets import sheet_files
from sadyba.spreadsheets.cells import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    Row,
    Sheet,
    SheetMarkup,
    SheetTooLargeError,
    list_texts,
)
from sadyba.spreadsheets.columns import Column, TableFormat, build_columns
from sadyba.spreadsheets.headers import (
    HEADER_SEARCH_ROW_COUNT,
    find_header,
    list_data_rows,
    score_sheet,
)
from sadyba.spreadsheets.headings import ColumnTypeT, Recognizer


@dataclass(frozen=True)
class Table(Generic[ColumnTypeT]):
    format: TableFormat[ColumnTypeT]
    # The types that the request chose, by column index.
    column_mapping: Mapping[int, ColumnTypeT]
    sheet_name: str | None
    # Every sheet that is not empty; none for a text file.
    sheet_names: list[str]
    # The text of each row above the header.
    titles: list[str]
    # The first row's number if the table has no header.
    header_row_number: int
    # Without empty columns.
    columns: list[Column[ColumnTypeT]]
    # Without titles, totals, signatures, and empty or hidden rows. Each has a cell a column.
    rows: list[Row]
    hidden_rows: list[Row]
    markup: SheetMarkup

    def list_columns(self, *column_types: ColumnTypeT | None) -> list[Column[ColumnTypeT]]:
        return [column for column in self.columns if column.type in column_types]

    def find_column(self, column_type: ColumnTypeT) -> Column[ColumnTypeT] | None:
        return next(iter(self.list_columns(column_type)), None)


def read_sheets(content: bytes, recognize: Recognizer[ColumnTypeT]) -> list[Sheet]:
    if content.startswith(sheet_files.ZIP_SIGNATURE):
        return sheet_files.read_zipped_workbook(content)
    if content.startswith(sheet_files.XLS_SIGNATURE):
        return sheet_files.read_xls_workbook(content)
    text = sheet_files.decode_text(content)
    sheet_files.check_text_format(text)
    delimiter = max(
        (candidate for candidate in sheet_files.DELIMITERS if candidate in text),
        key=lambda candidate: score_sheet(
            sheet_files.split_first_rows(text, candidate, HEADER_SEARCH_ROW_COUNT), recognize
        ),
        default=sheet_files.DELIMITERS[0],
    )
    return [Sheet(None, sheet_files.split_rows(text, delimiter))]


def build_size_error() -> InvalidFieldError:
    message = _(
        "This table is too large. The limit is %(rows)s rows and %(columns)s columns.",
        rows=format_decimal(MAX_ROW_COUNT),
        columns=MAX_COLUMN_COUNT,
    )
    return InvalidFieldError("file", message, "table_too_large")


def load_sheets(content: bytes, recognize: Recognizer[ColumnTypeT]) -> list[Sheet]:
    """Return the sheets that are not empty, or raise the error that the user sees."""
    try:
        sheets = [sheet for sheet in run_in_thread(read_sheets, content, recognize) if sheet.rows]
    except SheetTooLargeError:
        raise build_size_error() from None
    except sheet_files.UnbalancedQuoteError as error:
        message = _("Row %(row)s has a stray quotation mark. Remove it.", row=error.row_number)
        raise InvalidFieldError("file", message, "unreadable_file") from None
    except sheet_files.UnsupportedFormatError as error:
        message = _(
            "This file is %(format)s inside, not a spreadsheet. Save the table as XLSX.",
            format=error.format_name,
        )
        raise InvalidFieldError("file", message, "unreadable_file") from None
    except sheet_files.UnreadableFileError:
        message = _("We couldn't open this file. Save it as XLSX or CSV, without a password.")
        raise InvalidFieldError("file", message, "unreadable_file") from None
    if not sheets:
        raise InvalidFieldError("file", _("This file is empty."), "empty_file")
    return sheets


def choose_sheet(
    sheets: list[Sheet], name: str | None, recognize: Recognizer[ColumnTypeT]
) -> Sheet:
    if name is None:
        return max(sheets, key=lambda sheet: score_sheet(sheet.rows, recognize))
    for sheet in sheets:
        if sheet.name == name:
            return sheet
    raise InvalidFieldError("sheetName", _("The file has no such sheet."))


def fill_merged_cells(rows: list[Row], markup: SheetMarkup, column_indexes: set[int]) -> None:
    cells_by_row_index = {row.number - 1: row.cells for row in rows}
    last_row_index = max(cells_by_row_index, default=0)
    for (top, left), (bottom, _right) in markup.merged_ranges:
        if left in column_indexes and top in cells_by_row_index:
            for row_index in range(top + 1, min(bottom, last_row_index) + 1):
                if row_index in cells_by_row_index:
                    cells_by_row_index[row_index][left] = cells_by_row_index[top][left]


def read_table(
    content: bytes,
    table_format: TableFormat[ColumnTypeT],
    column_mapping: Mapping[int, ColumnTypeT],
    remembered_types: Mapping[str, ColumnTypeT],
    sheet_name: str | None = None,
) -> Table[ColumnTypeT]:
    """Read the table in `content`, or raise InvalidFieldError.

    `column_mapping` is by column index and `remembered_types` by normalized heading. Without
    `sheet_name`, the sheet with the best header is read.
    """

    def recognize(heading: str) -> ColumnTypeT | None:
        return remembered_types.get(heading) or table_format.recognize(heading)

    sheets = load_sheets(content, recognize)
    sheet = choose_sheet(sheets, sheet_name, recognize)
    header = find_header(sheet.rows, recognize)
    if not header.rows and table_format.list_type is None:
        message = _("We couldn't find the column headings. Add them above the first row.")
        raise InvalidFieldError("file", message, "header_missing")
    rows = list_data_rows(sheet.rows, header)
    if len(rows) > MAX_ROW_COUNT:
        raise build_size_error()

    width = max((len(row.cells) for row in header.rows + rows), default=0)
    for row in rows:
        row.cells.extend([""] * (width - len(row.cells)))
    hidden_indexes = sheet.markup.hidden_row_indexes
    visible_rows = [row for row in rows if row.number - 1 not in hidden_indexes]
    headings = header.headings + [""] * (width - len(header.headings))
    columns = run_in_thread(
        build_columns, headings, visible_rows, table_format, column_mapping, remembered_types
    )
    if table_format.list_type and not header.rows and len(columns) == 1 and not column_mapping:
        list_mapping = {columns[0].index: table_format.list_type}
        columns = build_columns(headings, visible_rows, table_format, list_mapping, {})
    merged_columns = [column for column in columns if column.type in table_format.merged_types]
    fill_merged_cells(rows, sheet.markup, {column.index for column in merged_columns})

    header_row_number = (header.rows or sheet.rows)[0].number
    return Table(
        format=table_format,
        column_mapping=column_mapping,
        sheet_name=sheet.name,
        sheet_names=[sheet.name for sheet in sheets if sheet.name],
        titles=[" ".join(list_texts(row)) for row in sheet.rows if row.number < header_row_number],
        header_row_number=header_row_number,
        columns=columns,
        rows=visible_rows,
        hidden_rows=[row for row in rows if row.number - 1 in hidden_indexes],
        markup=sheet.markup,
    )
