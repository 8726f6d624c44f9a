"""Finds the table in an uploaded spreadsheet: its header, its columns' meanings and its rows."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from itertools import pairwise, zip_longest
from typing import Generic, TypeVar

from flask_babel import format_decimal
from flask_babel import gettext as _

from sadyba.core.concurrency import run_in_thread
from sadyba.core.errors import InvalidFieldError
from sadyba.core.text.normalization import normalize_search_text, truncate_text
from sadyba.spreadsheets import sheet_files
from sadyba.spreadsheets.sheet_files import MAX_COLUMN_COUNT, MAX_ROW_COUNT, Cell, Row, Sheet

HEADER_SEARCH_ROW_COUNT = 50
MAX_QUOTED_LENGTH = 100
TOTAL_WORD = r"(разом|[ву]сього|підсум(ок|ки)|загалом|итого|всего|(grand |sub)?totals?)\b"
# "Разом", "Всього по вулиці" or "Total houses: 4", but not the note "Разом із гаражем".
TOTAL_LABEL = re.compile(rf"{TOTAL_WORD}($|[,.]| (по|за|нараховано|for)\b|.*:)", re.IGNORECASE)
SIGNATURE_LABEL = re.compile(
    r"\b(бухгалтер|директор|голова правління|підпис|виконавець|accountant|director|signature)\b"
    r"|^___",
    re.IGNORECASE,
)
# What a spreadsheet writes to a text file for a date: 12.01.2027, 2027-01-12, 12.січ, 12-Jan.
DATE_TEXT = re.compile(r"\d{1,4}([./-])\d{1,2}\1\d{2,4}( [\d:]+)?|\d{1,2}[.-][^\W\d]{3}\.?")

MeaningT = TypeVar("MeaningT", bound=StrEnum)
# Takes a heading folded by `normalize_search_text`, and returns None if it is unknown.
Recognizer = Callable[[str], MeaningT | None]


@dataclass(frozen=True)
class Column(Generic[MeaningT]):
    # The position in `Row.cells`, starting at 0.
    index: int
    heading: str
    sample: str
    meaning: MeaningT | None


@dataclass(frozen=True)
class Table(Generic[MeaningT]):
    sheet_name: str | None
    # Every sheet that is not empty; none for a text file.
    sheet_names: list[str]
    header_row_number: int
    # Without empty columns.
    columns: list[Column[MeaningT]]
    # Without titles, totals, signatures and empty rows. Each row has a cell for every column.
    rows: list[Row]

    def list_columns(self, *meanings: MeaningT | None) -> list[Column[MeaningT]]:
        return [column for column in self.columns if column.meaning in meanings]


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


def list_texts(row: Row) -> list[str]:
    return [format_cell(cell) for cell in row.cells if cell != ""]


def count_numbers(row: Row) -> int:
    return sum(text[0].isdigit() for text in list_texts(row))


def count_meanings(row: Row, recognize: Recognizer[MeaningT]) -> int:
    headings = (normalize_search_text(text[:MAX_QUOTED_LENGTH]) for text in list_texts(row))
    return len({recognize(heading) for heading in headings} - {None})


def score_header(row: Row, recognize: Recognizer[MeaningT]) -> tuple[int, int, int]:
    """Rank `row` as a header. One known word is weak evidence: titles and data have them too."""
    meaning_count = count_meanings(row, recognize)
    text_cell_score = len(list_texts(row)) - 2 * count_numbers(row)
    is_recognized = meaning_count > 1 and text_cell_score > 0
    return (meaning_count if is_recognized else 0, text_cell_score, meaning_count)


def score_rows(rows: list[Row], recognize: Recognizer[MeaningT]) -> tuple[int, int, int]:
    scores = (score_header(row, recognize) for row in rows[:HEADER_SEARCH_ROW_COUNT])
    return max(scores, default=(-1, 0, 0))


def is_two_tier_header(upper: Row, lower: Row, recognize: Recognizer[MeaningT]) -> bool:
    """Detect group headings in `upper` over subheadings in `lower`."""
    first_index = next(index for index, cell in enumerate(upper.cells) if cell != "")
    return (
        lower.number == upper.number + 1
        and len(list_texts(upper)) > 1
        and lower.cells[first_index : first_index + 1] == [""]
        and all(count_meanings(row, recognize) and not count_numbers(row) for row in (upper, lower))
    )


def join_header_tiers(upper: Row, lower: Row) -> list[str]:
    headings = []
    group_heading = ""
    for upper_cell, lower_cell in zip_longest(upper.cells, lower.cells, fillvalue=""):
        if upper_cell != "" or lower_cell == "":
            group_heading = format_cell(upper_cell)
        headings.append(f"{group_heading} {format_cell(lower_cell)}".strip())
    return headings


def find_header(rows: list[Row], recognize: Recognizer[MeaningT]) -> tuple[list[Row], list[str]]:
    """Return the one or two rows of the header, and the heading of each column."""
    candidates = rows[:HEADER_SEARCH_ROW_COUNT]
    header = max(candidates, key=lambda row: score_header(row, recognize))
    if count_numbers(header) and count_meanings(header, recognize) < 2:
        message = _("We couldn't find the column headings. Add them above the first row.")
        raise InvalidFieldError("file", message, "header_missing")
    for upper, lower in pairwise(candidates):
        if header in (upper, lower) and is_two_tier_header(upper, lower, recognize):
            return [upper, lower], join_header_tiers(upper, lower)
    return [header], [format_cell(cell) for cell in header.cells]


def is_column_numbering(row: Row) -> bool:
    """Detect the row `1 2 3 …` that printed forms have under the header."""
    texts = list_texts(row)
    return len(texts) > 2 and texts == [str(number) for number in range(1, len(texts) + 1)]


def is_footer(row: Row) -> bool:
    first_text = format_cell(next(cell for cell in row.cells if cell != ""))
    if TOTAL_LABEL.match(first_text):
        return True
    return bool(SIGNATURE_LABEL.search(first_text)) and not count_numbers(row)


def list_data_rows(rows: list[Row], header_rows: list[Row]) -> list[Row]:
    body = [row for row in rows if row.number > header_rows[-1].number]
    if body and is_column_numbering(body[0]):
        header_rows = [*header_rows, body[0]]
    # A printed report repeats its header on each page.
    header_cells = [row.cells for row in header_rows]
    return [row for row in body if row.cells not in header_cells and not is_footer(row)]


def read_sheets(content: bytes, recognize: Recognizer[MeaningT]) -> list[Sheet]:
    if sheet_files.is_workbook(content):
        return sheet_files.read_workbook(content)
    text = sheet_files.decode_text(content)
    delimiter = max(
        sheet_files.DELIMITERS,
        key=lambda candidate: score_rows(
            sheet_files.split_first_rows(text, candidate, HEADER_SEARCH_ROW_COUNT), recognize
        ),
    )
    return [Sheet(None, sheet_files.split_rows(text, delimiter))]


def build_size_error() -> InvalidFieldError:
    message = _(
        "This table is too large. The limit is %(rows)s rows and %(columns)s columns.",
        rows=format_decimal(MAX_ROW_COUNT),
        columns=MAX_COLUMN_COUNT,
    )
    return InvalidFieldError("file", message, "table_too_large")


def load_sheets(content: bytes, recognize: Recognizer[MeaningT]) -> list[Sheet]:
    """Return the sheets that are not empty, or raise the error that the user sees."""
    try:
        sheets = [sheet for sheet in run_in_thread(read_sheets, content, recognize) if sheet.rows]
    except sheet_files.SheetTooLargeError:
        raise build_size_error() from None
    except sheet_files.UnbalancedQuoteError as error:
        message = _("Row %(row)s has a stray quotation mark. Remove it.", row=error.row_number)
        raise InvalidFieldError("file", message, "unreadable_file") from None
    except sheet_files.UnreadableFileError:
        message = _("We couldn't open this file. Save it as XLSX or CSV, without a password.")
        raise InvalidFieldError("file", message, "unreadable_file") from None
    if not sheets:
        raise InvalidFieldError("file", _("This file is empty."), "empty_file")
    return sheets


def choose_sheet(sheets: list[Sheet], name: str | None, recognize: Recognizer[MeaningT]) -> Sheet:
    if name is None:
        return max(sheets, key=lambda sheet: score_rows(sheet.rows, recognize))
    for sheet in sheets:
        if sheet.name == name:
            return sheet
    raise InvalidFieldError("sheetName", _("The file has no such sheet."))


def read_table(
    content: bytes,
    recognize: Recognizer[MeaningT],
    column_mapping: dict[int, MeaningT],
    sheet_name: str | None = None,
) -> Table[MeaningT]:
    """Read the table in `content`, or raise InvalidFieldError.

    `column_mapping` overrides `recognize` by column index. Without `sheet_name`, the sheet with
    the best header is read.
    """
    sheets = load_sheets(content, recognize)
    sheet = choose_sheet(sheets, sheet_name, recognize)
    header_rows, headings = find_header(sheet.rows, recognize)
    rows = list_data_rows(sheet.rows, header_rows)
    if len(rows) > MAX_ROW_COUNT:
        raise build_size_error()

    width = max(len(row.cells) for row in header_rows + rows)
    for row in rows:
        row.cells.extend([""] * (width - len(row.cells)))
    columns = []
    for index in range(width):
        heading = quote_cell(headings[index]) if index < len(headings) else ""
        sample = next((quote_cell(row.cells[index]) for row in rows if row.cells[index] != ""), "")
        if heading or sample:
            meaning = column_mapping.get(index) or recognize(normalize_search_text(heading))
            columns.append(Column(index, heading, sample, meaning))
    sheet_names = [sheet.name for sheet in sheets if sheet.name]
    return Table(sheet.name, sheet_names, header_rows[0].number, columns, rows)
