"""Tells a sheet's header and data rows from its titles, totals and signatures."""

import re
from itertools import pairwise, zip_longest
from statistics import median_high
from typing import NamedTuple

from sadyba.spreadsheets.cells import Row, format_cell, has_digit, list_texts
from sadyba.spreadsheets.headings import (
    TOTAL_WORD,
    UNIT_WORD,
    ColumnTypeT,
    Recognizer,
    normalize_heading,
)

HEADER_SEARCH_ROW_COUNT = 50
NUMBER = re.compile(r"-?\d[\d\s.,]*")
# "Разом", "Всього по вулиці" or "Total houses: 4", but not the note "Разом із гаражем".
TOTAL_LABEL = re.compile(
    rf"{TOTAL_WORD}($|[,.]| (по|за|нараховано|начислено|for)\b|.*:)", re.IGNORECASE
)
# The digit in "Площа, м²" does not make it an address.
UNIT_SUFFIX = re.compile(rf" ({UNIT_WORD})$")
SIGNATURE_LABEL = re.compile(
    r"\b(бухгалтер|директор|голова правління|підпис|виконавець|председатель|подпись|исполнитель"
    r"|accountant|director|signature)\b|^___",
    re.IGNORECASE,
)


class Header(NamedTuple):
    # One row or two; none for a list without a header.
    rows: list[Row]
    headings: list[str]


def count_numbers(row: Row) -> int:
    return sum(text[0].isdigit() for text in list_texts(row))


def count_types(row: Row, recognize: Recognizer[ColumnTypeT]) -> int:
    return len({recognize(normalize_heading(text)) for text in list_texts(row)} - {None})


def score_rows(rows: list[Row], recognize: Recognizer[ColumnTypeT]) -> list[tuple[int, int]]:
    """Rank the first rows as headers: by recognized headings, then by cells of text."""
    candidates = rows[:HEADER_SEARCH_ROW_COUNT]
    # A note beside one row does not make that row a better header than the first full one.
    usual_width = max(2, median_high([len(list_texts(row)) for row in candidates] or [0]))
    scores = []
    for row in candidates:
        text_score = len(list_texts(row)) - 2 * count_numbers(row)
        type_count = count_types(row, recognize) if text_score > 0 else 0
        # In a wider table, one recognized cell alone is a title or a section's name.
        is_title = len(list_texts(row)) == 1 and usual_width > 2
        scores.append((0 if is_title else type_count, min(text_score, usual_width)))
    return scores


def score_sheet(rows: list[Row], recognize: Recognizer[ColumnTypeT]) -> tuple[int, int]:
    return max(score_rows(rows, recognize), default=(-1, 0))


def has_numbers_below(row: Row, rows: list[Row]) -> bool:
    """Detect that a text in `row` heads a column of numbers, as a unit or a tariff zone does."""
    later_rows = [later for later in rows[:HEADER_SEARCH_ROW_COUNT] if later.number > row.number]
    return any(
        cell != "" and NUMBER.fullmatch(format_cell(later_cell))
        for later in later_rows
        for cell, later_cell in zip(row.cells, later.cells, strict=False)
    )


def is_two_tier_header(
    upper: Row, lower: Row, rows: list[Row], recognize: Recognizer[ColumnTypeT]
) -> bool:
    """Detect group headings in `upper` over subheadings in `lower`, two of the sheet's `rows`."""
    first_index = next(index for index, cell in enumerate(upper.cells) if cell != "")
    return (
        lower.number == upper.number + 1
        and len(list_texts(upper)) > 1
        and lower.cells[first_index : first_index + 1] == [""]
        and count_types(upper, recognize) > 0
        and not count_numbers(upper)
        and not count_numbers(lower)
        # Otherwise `lower` is a record whose first cell is empty.
        and (count_types(lower, recognize) > 0 or has_numbers_below(lower, rows))
    )


def join_header_tiers(upper: Row, lower: Row) -> list[str]:
    headings = []
    group_heading = ""
    for upper_cell, lower_cell in zip_longest(upper.cells, lower.cells, fillvalue=""):
        if upper_cell != "" or lower_cell == "":
            group_heading = format_cell(upper_cell)
        headings.append(f"{group_heading} {format_cell(lower_cell)}".strip())
    return headings


def is_data_row(row: Row, earlier_rows: list[Row], recognize: Recognizer[ColumnTypeT]) -> bool:
    """Detect that `row`, the best candidate for the header, is a record like the others."""
    type_count = count_types(row, recognize)
    if type_count:
        return type_count == 1 and count_numbers(row) > 0
    first_text = UNIT_SUFFIX.sub("", normalize_heading(list_texts(row)[0]))
    starts_with_number = any(list_texts(earlier)[0][0].isdigit() for earlier in earlier_rows)
    return starts_with_number or count_numbers(row) > 0 or has_digit(first_text)


def find_header(rows: list[Row], recognize: Recognizer[ColumnTypeT]) -> Header:
    scores = score_rows(rows, recognize)
    index = scores.index(max(scores))
    if is_data_row(rows[index], rows[:index], recognize):
        return Header([], [])
    for upper, lower in pairwise(rows[max(index - 1, 0) : index + 2]):
        if is_two_tier_header(upper, lower, rows, recognize):
            return Header([upper, lower], join_header_tiers(upper, lower))
    return Header([rows[index]], [format_cell(cell) for cell in rows[index].cells])


def is_column_numbering(row: Row) -> bool:
    """Detect the row `1 2 3 …` that printed forms have under the header."""
    texts = list_texts(row)
    return len(texts) > 2 and texts == [str(number) for number in range(1, len(texts) + 1)]


def is_footer(row: Row) -> bool:
    first_text = format_cell(next(cell for cell in row.cells if cell != ""))
    if TOTAL_LABEL.match(first_text):
        return True
    return bool(SIGNATURE_LABEL.search(first_text)) and not count_numbers(row)


def list_data_rows(rows: list[Row], header: Header) -> list[Row]:
    body = [row for row in rows if not header.rows or row.number > header.rows[-1].number]
    # A printed report repeats its header on each page.
    header_cells = [row.cells for row in header.rows]
    if header.rows and body and is_column_numbering(body[0]):
        header_cells.append(body[0].cells)
    return [row for row in body if row.cells not in header_cells and not is_footer(row)]
