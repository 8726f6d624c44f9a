"""Decides from the columns' meanings how a table lists its bills."""

from collections import Counter
from dataclasses import dataclass

from flask_babel import gettext as _

from sadyba.features.bill_imports.headings import UTILITY_STEMS, is_quantity_heading
from sadyba.features.bill_imports.schemas import BillColumnMeaning as Meaning
from sadyba.spreadsheets.amounts import AmbiguousAmountError, InvalidAmountError, parse_hryvnias
from sadyba.spreadsheets.previews import ImportProblem, build_error, build_notice
from sadyba.spreadsheets.sheet_files import Cell
from sadyba.spreadsheets.tables import Column, Table

BillTable = Table[Meaning]
BillColumn = Column[Meaning]


@dataclass(frozen=True)
class Layout:
    house: BillColumn | None
    account: BillColumn | None
    # Set if the table has one row a bill.
    utility: BillColumn | None
    # The amount column with `utility`; otherwise one column a utility.
    charges: list[BillColumn]
    # An amount column beside one column a utility, which must be their sum.
    row_total: BillColumn | None


def find_column(table: BillTable, meaning: Meaning) -> BillColumn | None:
    return next(iter(table.list_columns(meaning)), None)


def get_column_name(column: BillColumn) -> str:
    return column.heading or f"№ {column.index + 1}"


def build_layout(table: BillTable) -> Layout:
    house, account = find_column(table, Meaning.HOUSE), find_column(table, Meaning.ACCOUNT)
    if utility := find_column(table, Meaning.UTILITY):
        return Layout(house, account, utility, table.list_columns(Meaning.AMOUNT), None)
    charges = table.list_columns(*UTILITY_STEMS)
    return Layout(house, account, None, charges, find_column(table, Meaning.AMOUNT))


def is_nonzero_amount(cell: Cell) -> bool:
    try:
        return parse_hryvnias(cell) != 0
    except InvalidAmountError as error:
        return isinstance(error, AmbiguousAmountError)


def check_layout(table: BillTable, layout: Layout) -> list[ImportProblem]:
    """Return the errors that make the rows unreadable."""
    row = table.header_row_number
    hint = _("Choose what each column means")
    problems = []
    if not layout.house and not layout.account:
        message = _("No column with the house or account number")
        problems.append(build_error(row, "house_column_missing", message, hint))
    if not layout.charges:
        message = _("No column with a utility's charge")
        problems.append(build_error(row, "charge_column_missing", message, hint))
    meaning_counts = Counter(column.meaning for column in table.columns)
    for meaning, count in meaning_counts.items():
        if count > 1 and meaning not in (None, Meaning.OTHER, Meaning.IGNORED):
            first, second = map(get_column_name, table.list_columns(meaning)[:2])
            message = _("“%(first)s” and “%(second)s” mean the same", first=first, second=second)
            problems.append(build_error(row, "duplicate_column", message, hint))
    return problems


def check_unread_columns(table: BillTable, layout: Layout) -> list[ImportProblem]:
    """Report each column that holds amounts, makes no bills and is not marked as ignored."""
    row = table.header_row_number
    problems = []
    for column in table.list_columns(None, *UTILITY_STEMS):
        cells = (data_row.cells[column.index] for data_row in table.rows)
        if column in layout.charges or not any(map(is_nonzero_amount, cells)):
            continue
        name = get_column_name(column)
        if is_quantity_heading(column.heading):
            message = _("The column “%(name)s” isn't in hryvnias", name=name)
            problems.append(build_notice(row, "quantity_column", message, _("It makes no bill")))
        else:
            message = _("The column “%(name)s” isn't recognized", name=name)
            hint = _("Choose what it means, or ignore it")
            problems.append(build_error(row, "unknown_column", message, hint))
    return problems
