"""Decides from the columns' types how a table lists its bills."""

from dataclasses import dataclass

from flask_babel import gettext as _

from sadyba.features.bill_imports.headings import UTILITY_NAMES
from sadyba.features.bill_imports.schemas import BillColumnType
from sadyba.features.towns.house_columns import check_house_columns
from sadyba.spreadsheets.columns import Column, sum_column
from sadyba.spreadsheets.problems import ImportProblem, build_error
from sadyba.spreadsheets.tables import Table

BillTable = Table[BillColumnType]
BillColumn = Column[BillColumnType]


@dataclass(frozen=True)
class Layout:
    # Set if the table has one row a bill.
    utility: BillColumn | None
    # The amount column with `utility`; otherwise one column a utility.
    charges: list[BillColumn]
    # An amount column beside one column a utility, which must be their sum.
    row_total: BillColumn | None


def build_layout(table: BillTable) -> Layout:
    utility = table.find_column(BillColumnType.UTILITY)
    return Layout(
        utility=utility,
        charges=table.list_columns(*([BillColumnType.AMOUNT] if utility else UTILITY_NAMES)),
        row_total=None if utility else table.find_column(BillColumnType.AMOUNT),
    )


def check_layout(table: BillTable, layout: Layout) -> list[ImportProblem]:
    """Return the errors that make the rows unreadable."""
    row = table.header_row_number
    hint = _("Choose what each column means")
    problems = check_house_columns(table)
    if not layout.charges:
        message = _("No column with a utility's charge")
        problems.append(build_error(row, "charge_column_missing", message, hint))
    for column in table.list_columns(*UTILITY_NAMES) if layout.utility else []:
        if sum_column(table.rows, column.index) is not None:
            message = _("“%(name)s” can't be read beside a column of utilities", name=column.name)
            problems.append(build_error(row, "mixed_layout", message, hint))
    return problems
