"""What an import declares about its table, and how each column gets its type."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import Generic

from flask_babel import gettext as _

from sadyba.spreadsheets.amounts import AmbiguousAmountError, InvalidAmountError, parse_hryvnias
from sadyba.spreadsheets.cells import Cell, Row, quote_cell
from sadyba.spreadsheets.headings import (
    IDENTIFIER_HEADING,
    ColumnTypeT,
    Recognizer,
    normalize_heading,
)

IGNORED = "ignored"


@dataclass(frozen=True)
class TableFormat(Generic[ColumnTypeT]):
    # Stored with the town's column choices, so it never changes.
    name: str
    # Includes a member with the value IGNORED.
    column_types: type[ColumnTypeT]
    recognize: Recognizer[ColumnTypeT]
    # In these columns a cell merged over several rows applies to each of them. In any other it
    # applies to the first, so that an amount counts once.
    merged_types: tuple[ColumnTypeT, ...] = ()
    # Several columns may have one of these types. Any other type is an error the second time.
    repeatable_types: tuple[ColumnTypeT, ...] = ()
    # The type of the only column in a list without a header. If None, a header is required.
    list_type: ColumnTypeT | None = None


@dataclass(frozen=True)
class Column(Generic[ColumnTypeT]):
    # The position in `Row.cells`, starting at 0.
    index: int
    heading: str
    sample: str
    type: ColumnTypeT | None
    # Whether `type` is the town's choice from an earlier import.
    is_remembered: bool
    # The sum of a column that is not read, or None if it is read or has no numbers.
    unread_total: Decimal | None

    @property
    def name(self) -> str:
        return self.heading or f"№ {self.index + 1}"


def get_cell(row: Row, column: Column[ColumnTypeT] | None) -> Cell:
    return row.cells[column.index] if column else ""


def describe_cell(column: Column[ColumnTypeT], cell: Cell) -> str:
    return _("%(column)s is “%(value)s”", column=column.name, value=quote_cell(cell))


def parse_summand(cell: Cell) -> Decimal:
    """Return the number in `cell`, or zero. `1,250` is read as a fraction, as readings have."""
    try:
        return parse_hryvnias(cell)
    except AmbiguousAmountError as error:
        return error.fractional_value
    except InvalidAmountError:
        return Decimal(0)


def sum_column(rows: list[Row], index: int) -> Decimal | None:
    numbers = [parse_summand(row.cells[index]) for row in rows if row.cells[index] != ""]
    return sum(numbers, Decimal(0)) if any(numbers) else None


def build_columns(
    headings: list[str],
    rows: list[Row],
    table_format: TableFormat[ColumnTypeT],
    column_mapping: Mapping[int, ColumnTypeT],
    remembered_types: Mapping[str, ColumnTypeT],
) -> list[Column[ColumnTypeT]]:
    """Type each column that is not empty: by this request, the town's choice, or its heading."""
    columns = []
    for index, full_heading in enumerate(headings):
        heading, key = quote_cell(full_heading), normalize_heading(full_heading)
        sample = next((quote_cell(row.cells[index]) for row in rows if row.cells[index] != ""), "")
        if not heading and not sample:
            continue
        is_identifier = bool(IDENTIFIER_HEADING.fullmatch(key))
        column_type = (
            column_mapping.get(index)
            or remembered_types.get(key)
            or table_format.recognize(key)
            or (table_format.column_types(IGNORED) if is_identifier else None)
        )
        is_remembered = index not in column_mapping and key in remembered_types
        is_summed = column_type in (None, IGNORED) and not is_identifier
        total = sum_column(rows, index) if is_summed else None
        columns.append(Column(index, heading, sample, column_type, is_remembered, total))
    return columns
