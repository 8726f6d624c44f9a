"""Reads the charges in the rows of a table, and reports what it cannot read."""

import re
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.schemas import MAX_AMOUNT_KOPECKS
from sadyba.core.text.formatting import format_money
from sadyba.core.text.normalization import normalize_code, normalize_search_text
from sadyba.features.bill_imports.headings import build_label, recognize_utility
from sadyba.features.bill_imports.layout import BillColumn, Layout
from sadyba.features.ledger.announcements import get_charge_name
from sadyba.features.ledger.models import Utility
from sadyba.features.towns.house_numbers import normalize_house_number
from sadyba.features.towns.models import House
from sadyba.spreadsheets import amounts
from sadyba.spreadsheets.cells import (
    Row,
    format_cell,
    has_digit,
    is_date_cell,
    list_texts,
    quote_cell,
)
from sadyba.spreadsheets.columns import describe_cell, get_cell
from sadyba.spreadsheets.headers import TOTAL_LABEL
from sadyba.spreadsheets.headings import TOTAL_WORD
from sadyba.spreadsheets.problems import ImportProblem, build_date_error, build_error, build_notice

# Identifies a bill within a period.
ChargeKey = tuple[UUID, Utility, str]


class Charge(NamedTuple):
    row: int
    house: House
    utility: Utility
    label: str | None
    # Zero if the file charges nothing.
    amount: int

    @property
    def key(self) -> ChargeKey:
        return build_charge_key(self.house.id, self.utility, self.label)


def build_charge_key(house_id: UUID, utility: Utility, label: str | None) -> ChargeKey:
    return house_id, utility, normalize_search_text(label) if label else ""


def index_by_account(houses: Sequence[House]) -> dict[str, list[House]]:
    houses_by_account: dict[str, list[House]] = {}
    for house in houses:
        if house.account_number:
            account = normalize_account_number(house.account_number)
            houses_by_account.setdefault(account, []).append(house)
    return houses_by_account


def normalize_account_number(number: str) -> str:
    """Drop leading zeros too, as a spreadsheet does."""
    return normalize_code(number).lstrip("0")


class ChargeReader:
    """Collects `charges` and `problems` from the rows passed to `read_row`."""

    def __init__(self, layout: Layout, houses: Sequence[House]) -> None:
        self.layout = layout
        self.houses_by_number = {house.normalized_number: house for house in houses}
        self.houses_by_account = index_by_account(houses)
        self.charges: dict[ChargeKey, Charge] = {}
        self.problems: list[ImportProblem] = []

    def add_error(self, row: Row, code: str, message: str, hint: str) -> None:
        self.problems.append(build_error(row.number, code, message, hint))

    def add_notice(self, row: Row, code: str, message: str, hint: str) -> None:
        self.problems.append(build_notice(row.number, code, message, hint))

    def read_row(self, row: Row) -> None:
        house = self.find_house(row)
        if self.is_subtotal(row) or (house is None and self.is_remark(row)):
            return
        row_amounts = [self.read_amount(row, column) for column in self.layout.charges]
        if house is None:
            if any(amount != 0 for amount in row_amounts):
                self.report_missing_house(row)
            return
        self.check_account(row, house)
        self.check_row_total(row, row_amounts)
        for column, amount in zip(self.layout.charges, row_amounts, strict=True):
            if amount is not None:
                self.add_charge(row, house, column, max(amount, 0))

    def is_subtotal(self, row: Row) -> bool:
        return bool(TOTAL_LABEL.match(format_cell(get_cell(row, self.layout.utility))))

    def is_remark(self, row: Row) -> bool:
        """Detect a total, a section title, a note or a dated signature."""
        identifier = get_cell(row, self.layout.house) or get_cell(row, self.layout.account)
        if format_cell(identifier)[:1].isdigit():
            return False
        if any(re.match(TOTAL_WORD, text, re.IGNORECASE) for text in list_texts(row)):
            return True
        cells = (get_cell(row, column) for column in self.layout.charges)
        return not any(has_digit(cell) and not is_date_cell(cell) for cell in cells)

    def find_account_house(self, row: Row) -> House | None:
        account = normalize_account_number(format_cell(get_cell(row, self.layout.account)))
        houses = self.houses_by_account.get(account, []) if account else []
        return houses[0] if len(houses) == 1 else None

    def find_house(self, row: Row) -> House | None:
        cell = get_cell(row, self.layout.house)
        if cell == "" or is_date_cell(cell):
            return self.find_account_house(row)
        return self.houses_by_number.get(normalize_house_number(quote_cell(cell)))

    def report_missing_house(self, row: Row) -> None:
        house_cell = get_cell(row, self.layout.house)
        account_cell = get_cell(row, self.layout.account)
        hint = _("Add the house or correct the number")
        if is_date_cell(house_cell):
            self.problems.append(build_date_error(row.number))
        elif house_cell != "":
            message = _("No house “%(number)s”", number=quote_cell(house_cell))
            self.add_error(row, "unknown_house", message, hint)
        elif account_cell != "":
            message = _("No house with the account “%(number)s”", number=quote_cell(account_cell))
            self.add_error(row, "unknown_account", message, hint)
        else:
            hint = _("Fill it in, or label the row “Total” if it is one")
            self.add_error(row, "house_missing", _("The house number is missing"), hint)

    def check_account(self, row: Row, house: House) -> None:
        account_house = self.find_account_house(row)
        if account_house and account_house is not house:
            message = _("The account belongs to house %(number)s", number=account_house.number)
            self.add_error(row, "account_mismatch", message, _("Correct the house or the account"))

    def read_amount(self, row: Row, column: BillColumn) -> int | None:
        """Return the kopecks in the cell, or None after reporting an error."""
        cell = get_cell(row, column)
        try:
            hryvnias = amounts.parse_hryvnias(cell)
        except amounts.AmbiguousAmountError:
            hint = _("Thousands or kopecks? Write it like 1234,50")
            self.add_error(row, "ambiguous_amount", describe_cell(column, cell), hint)
            return None
        except amounts.InvalidAmountError:
            hint = _("This is not an amount")
            self.add_error(row, "invalid_amount", describe_cell(column, cell), hint)
            return None
        amount = amounts.round_to_kopecks(hryvnias)
        if amount > MAX_AMOUNT_KOPECKS:
            hint = _("A bill can't exceed %(amount)s", amount=format_money(MAX_AMOUNT_KOPECKS))
            self.add_error(row, "amount_too_large", describe_cell(column, cell), hint)
            return None
        if amount < 0:
            hint = _("A negative amount is a credit, and makes no bill")
            self.add_notice(row, "credit", describe_cell(column, cell), hint)
        elif amounts.has_kopeck_fraction(hryvnias):
            hint = _("Rounded to %(amount)s", amount=format_money(amount))
            self.add_notice(row, "rounded_amount", describe_cell(column, cell), hint)
        return amount

    def check_row_total(self, row: Row, row_amounts: list[int | None]) -> None:
        column = self.layout.row_total
        if column is None or None in row_amounts:
            return
        total = self.read_amount(row, column)
        # Each charge may have been rounded by up to a kopeck.
        if total and abs(total - sum(filter(None, row_amounts))) > len(row_amounts):
            hint = _("This isn't the sum of the row. Correct it, or choose what the column means")
            self.add_error(
                row, "total_mismatch", describe_cell(column, get_cell(row, column)), hint
            )

    def find_utility(self, row: Row, column: BillColumn) -> tuple[Utility, str | None] | None:
        if self.layout.utility:
            return recognize_utility(quote_cell(get_cell(row, self.layout.utility)))
        utility = Utility(str(column.type))
        return utility, build_label(column.name) if utility is Utility.OTHER else None

    def add_charge(self, row: Row, house: House, column: BillColumn, amount: int) -> None:
        utility = self.find_utility(row, column)
        if utility is None:
            if amount:
                self.report_unknown_utility(row)
            return
        charge = Charge(row.number, house, *utility, amount)
        earlier_charge = self.charges.get(charge.key)
        if earlier_charge is None or not earlier_charge.amount:
            self.charges[charge.key] = charge
        elif amount:
            message = _(
                "House %(number)s already has “%(name)s” in row %(row)s",
                number=house.number,
                name=get_charge_name(*utility),
                row=earlier_charge.row,
            )
            self.add_error(row, "duplicate_charge", message, _("Keep one of them, or add them up"))

    def report_unknown_utility(self, row: Row) -> None:
        name = quote_cell(get_cell(row, self.layout.utility))
        message = (
            _("Unknown utility “%(name)s”", name=name) if name else _("The utility is missing")
        )
        hint = _("Correct the name, or write “Other: …” for a one-off charge")
        self.add_error(row, "unknown_utility", message, hint)
