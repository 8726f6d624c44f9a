"""Reads a row's sum of money, and reports a cell that is not one."""

from flask_babel import gettext as _

from sadyba.core.schemas import MAX_AMOUNT_KOPECKS
from sadyba.core.text.formatting import format_money
from sadyba.spreadsheets import amounts
from sadyba.spreadsheets.cells import Row
from sadyba.spreadsheets.columns import Column, describe_cell
from sadyba.spreadsheets.headings import ColumnTypeT
from sadyba.spreadsheets.problems import ImportProblem, build_error, build_notice


def read_amount(row: Row, column: Column[ColumnTypeT], problems: list[ImportProblem]) -> int | None:
    """Return the signed kopecks in the cell, or None after adding an error to `problems`."""
    cell = row.cells[column.index]
    try:
        hryvnias = amounts.parse_hryvnias(cell)
    except amounts.AmbiguousAmountError:
        code, hint = "ambiguous_amount", _("Thousands or kopecks? Write it like 1234,50")
    except amounts.InvalidAmountError:
        code, hint = "invalid_amount", _("This is not an amount")
    else:
        amount = amounts.round_to_kopecks(hryvnias)
        if abs(amount) <= MAX_AMOUNT_KOPECKS:
            if amounts.has_kopeck_fraction(hryvnias):
                message = describe_cell(column, cell)
                hint = _("Rounded to %(amount)s", amount=format_money(amount))
                problems.append(build_notice(row.number, "rounded_amount", message, hint))
            return amount
        code = "amount_too_large"
        hint = _("An amount can't exceed %(amount)s", amount=format_money(MAX_AMOUNT_KOPECKS))
    problems.append(build_error(row.number, code, describe_cell(column, cell), hint))
    return None
