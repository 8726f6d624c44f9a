"""A small table format for the reader's tests."""

from enum import StrEnum

from sadyba.spreadsheets.cells import format_cell
from sadyba.spreadsheets.columns import TableFormat
from sadyba.spreadsheets.headings import build_recognizer
from sadyba.spreadsheets.tables import read_table


class ColumnType(StrEnum):
    HOUSE = "будинок"
    GAS = "газ"
    OWNER = "власник"
    IGNORED = "ignored"


def read_content(content, sheet_name=None, list_type=None):
    content = content.encode() if isinstance(content, str) else content
    recognize = build_recognizer({member: member.value for member in ColumnType})
    table_format = TableFormat(
        "test", ColumnType, recognize, merged_types=(ColumnType.HOUSE,), list_type=list_type
    )
    return read_table(content, table_format, {}, {}, sheet_name)


def list_values(table):
    columns = table.list_columns(*ColumnType)
    return [[format_cell(row.cells[column.index]) for column in columns] for row in table.rows]
