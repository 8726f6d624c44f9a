"""The cells, rows and sheets that every file format is read into."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple

from sadyba.core.text.normalization import normalize_input_text, truncate_text

MAX_ROW_COUNT = 50_000
# Leaves room for titles, totals and an empty row after each data row.
MAX_SHEET_HEIGHT = 2 * MAX_ROW_COUNT + 100
MAX_COLUMN_COUNT = 256
MAX_CELL_COUNT = 2_500_000
MAX_QUOTED_LENGTH = 100
# What a spreadsheet writes to a text file for a date: 12.01.2027, 2027-01-12, 12.січ, 12-Jan.
DATE_TEXT = re.compile(r"\d{1,4}([./-])\d{1,2}\1\d{2,4}( [\d:]+)?|\d{1,2}[.-][^\W\d]{3}\.?")

# Text is trimmed, and an empty cell is "". Only workbooks have numbers and dates.
Cell = str | float | date
# The row index and the column index, both starting at 0.
Position = tuple[int, int]


class Row(NamedTuple):
    # As the spreadsheet program shows it, starting at 1.
    number: int
    cells: list[Cell]


@dataclass
class SheetMarkup:
    """What a workbook stores about a sheet besides its values."""

    hidden_row_indexes: set[int] = field(default_factory=set)
    hidden_column_indexes: set[int] = field(default_factory=set)
    # The first and the last position of each range.
    merged_ranges: list[tuple[Position, Position]] = field(default_factory=list)
    # Formulas that were saved without their result.
    uncalculated_positions: list[Position] = field(default_factory=list)


@dataclass(frozen=True)
class Sheet:
    name: str | None
    # Without empty rows.
    rows: list[Row]
    markup: SheetMarkup = field(default_factory=SheetMarkup)


class SheetTooLargeError(Exception):
    pass


def check_sheet_size(height: int, width: int) -> None:
    if height > MAX_SHEET_HEIGHT or width > MAX_COLUMN_COUNT or height * width > MAX_CELL_COUNT:
        raise SheetTooLargeError(f"The sheet has height={height} and width={width}")


def convert_cell(value: object) -> Cell:
    if isinstance(value, str):
        return " ".join(normalize_input_text(value).replace("\x00", "").split())
    if isinstance(value, int | float) and not isinstance(value, bool):
        return float(value)
    return value if isinstance(value, date) else str(value)


def build_rows(records: Iterable[Sequence[object]]) -> list[Row]:
    rows = []
    for number, values in enumerate(records, start=1):
        check_sheet_size(number, len(values))
        cells = [convert_cell(value) for value in values]
        if any(cell != "" for cell in cells):
            rows.append(Row(number, cells))
    return rows


def format_cell(cell: Cell) -> str:
    """Return the text that a spreadsheet shows for `cell`: the number 12.0 is `12`."""
    if isinstance(cell, float):
        return f"{cell:.15g}"
    return cell.strftime("%d.%m.%Y") if isinstance(cell, date) else cell


def quote_cell(cell: Cell) -> str:
    """Return the text of `cell`, short enough for a message."""
    return truncate_text(format_cell(cell), MAX_QUOTED_LENGTH)


def is_date_cell(cell: Cell) -> bool:
    return isinstance(cell, date) or bool(DATE_TEXT.fullmatch(format_cell(cell)))


def has_digit(cell: Cell) -> bool:
    return any(map(str.isdigit, format_cell(cell)))


def list_texts(row: Row) -> list[str]:
    return [format_cell(cell) for cell in row.cells if cell != ""]
