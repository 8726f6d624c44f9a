"""Reads each house's balance from a table, and reports what it cannot read."""

from typing import NamedTuple
from uuid import UUID

from flask_babel import gettext as _

from sadyba.features.opening_balances.schemas import BalanceColumnType
from sadyba.features.towns.house_columns import HouseColumns, check_house_columns
from sadyba.features.towns.models import House
from sadyba.spreadsheets import headings
from sadyba.spreadsheets.amount_cells import read_amount
from sadyba.spreadsheets.cells import Row
from sadyba.spreadsheets.columns import Column, TableFormat, describe_cell
from sadyba.spreadsheets.dates import MONTH_WORD
from sadyba.spreadsheets.problems import ImportProblem, build_error
from sadyba.spreadsheets.tables import Table

BalanceTable = Table[BalanceColumnType]

# Leaves the type as it is: "Борг станом на 01.01.2027, грн" is a debt.
FILLER = rf"сумм?а|amount|грн|uah|станом|на|as of|at|on|\d+|р|{MONTH_WORD}|початок|начало|opening"
# «Баланс» and «Залишок» are not recognized, because programs differ on their sign.
recognize_heading = headings.build_recognizer(
    {
        BalanceColumnType.HOUSE: headings.HOUSE_HEADING,
        BalanceColumnType.STREET: headings.STREET_HEADING,
        BalanceColumnType.ACCOUNT: headings.ACCOUNT_HEADING,
        BalanceColumnType.DEBT: (
            r"боргу?|заборгован(ість|ості)|долга?|задолженност[ьи]|(сальдо )?дебет|debt|arrears"
            r"|((початкове|вхідне|начальное|входящее) )?сальдо|balance"
        ),
        BalanceColumnType.CREDIT: (
            r"пере(д|до)?плат[аи]|предоплат[аы]|авансу?|(сальдо )?кредит|credit|(over|pre)payment"
        ),
    },
    FILLER,
)
BALANCE_FORMAT = TableFormat(
    name="opening_balances", column_types=BalanceColumnType, recognize=recognize_heading
)


class OpeningBalance(NamedTuple):
    row: int
    house: House
    # Positive means that the house owes.
    amount: int


def read_signed_amount(
    row: Row, column: Column[BalanceColumnType], problems: list[ImportProblem]
) -> int:
    """Return what the cell adds to the balance, or 0 after adding an error to `problems`."""
    amount = read_amount(row, column, problems) or 0
    if column.type is BalanceColumnType.DEBT:
        return amount
    # Under «Переплата», one accountant's minus marks the overpayment and another's reverses it.
    if amount < 0 and recognize_heading(headings.normalize_heading(column.heading)) is column.type:
        message = describe_cell(column, row.cells[column.index])
        hint = _("Write an overpayment without a minus, and a debt in its own column")
        problems.append(build_error(row.number, "negative_credit", message, hint))
        return 0
    return -amount


def check_columns(table: BalanceTable) -> list[ImportProblem]:
    problems = check_house_columns(table)
    if not table.list_columns(BalanceColumnType.DEBT, BalanceColumnType.CREDIT):
        message, hint = (
            _("No column with a debt or an overpayment"),
            _("Choose what each column means"),
        )
        problems.append(
            build_error(table.header_row_number, "balance_column_missing", message, hint)
        )
    return problems


def build_duplicate_error(row: Row, earlier: OpeningBalance) -> ImportProblem:
    message = _(
        "House %(number)s is already in row %(row)s", number=earlier.house.address, row=earlier.row
    )
    return build_error(row.number, "duplicate_house", message, _("Add them up in one row"))


def read_balances(
    town_id: UUID, table: BalanceTable
) -> tuple[list[OpeningBalance], list[ImportProblem]]:
    """Return the balances that are not zero. An archived house can have one too."""
    problems = check_columns(table)
    if problems:
        return [], problems
    houses = HouseColumns(town_id, table)
    columns = table.list_columns(BalanceColumnType.DEBT, BalanceColumnType.CREDIT)
    balances: dict[UUID, OpeningBalance] = {}
    for row in table.rows:
        if houses.is_remark(row, [row.cells[column.index] for column in columns]):
            continue
        amount = sum(read_signed_amount(row, column, problems) for column in columns)
        if amount == 0:
            continue
        house = houses.match_row(row).house
        if house is None:
            problems.append(houses.explain_mismatch(row))
        elif house.id in balances:
            problems.append(build_duplicate_error(row, balances[house.id]))
        else:
            balances[house.id] = OpeningBalance(row.number, house, amount)
    return list(balances.values()), problems
