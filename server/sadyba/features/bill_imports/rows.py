"""Reads the charges in the rows of a table, and reports what it cannot read."""

from functools import cache

from flask_babel import gettext as _

from sadyba.features.bill_batches.billed_month import ChargeKey
from sadyba.features.bill_batches.plans import Charge
from sadyba.features.bill_imports.headings import Service, ServiceNames
from sadyba.features.bill_imports.layout import BillColumn, Layout
from sadyba.features.ledger.announcements import get_charge_name
from sadyba.features.ledger.models import Utility
from sadyba.features.towns.house_columns import HouseColumns
from sadyba.features.towns.models import House
from sadyba.spreadsheets.amount_cells import read_amount
from sadyba.spreadsheets.cells import Row, format_cell, quote_cell
from sadyba.spreadsheets.columns import describe_cell, get_cell
from sadyba.spreadsheets.headers import TOTAL_LABEL
from sadyba.spreadsheets.problems import ImportProblem, build_error


class ChargeReader:
    """Collects `charges`, `credits` and `problems` from the rows passed to `read_row`."""

    def __init__(self, layout: Layout, houses: HouseColumns, names: ServiceNames) -> None:
        self.layout = layout
        self.houses = houses
        self.recognize_service = cache(names.recognize_service)
        self.build_label = cache(names.build_label)
        # A zero is kept, because it may contradict a published bill.
        self.charges: dict[ChargeKey, Charge] = {}
        self.credits: dict[ChargeKey, Charge] = {}
        self.problems: list[ImportProblem] = []

    def add_error(self, row: Row, code: str, message: str, hint: str) -> None:
        self.problems.append(build_error(row.number, code, message, hint))

    def read_row(self, row: Row) -> None:
        cells = [get_cell(row, column) for column in self.layout.charges]
        is_subtotal = TOTAL_LABEL.match(format_cell(get_cell(row, self.layout.utility)))
        if is_subtotal or self.houses.is_remark(row, cells):
            return
        row_amounts = [read_amount(row, column, self.problems) for column in self.layout.charges]
        house = self.houses.find_active_house(row)
        if isinstance(house, ImportProblem):
            if any(amount != 0 for amount in row_amounts):
                self.problems.append(house)
            return
        self.check_row_total(row, row_amounts)
        for column, amount in zip(self.layout.charges, row_amounts, strict=True):
            if amount is not None:
                self.add_charge(row, house, column, amount)

    def check_row_total(self, row: Row, row_amounts: list[int | None]) -> None:
        column = self.layout.row_total
        if column is None or None in row_amounts:
            return
        total = read_amount(row, column, self.problems)
        # Each charge may have been rounded by up to a kopeck.
        if total and abs(total - sum(filter(None, row_amounts))) > len(row_amounts):
            message = describe_cell(column, get_cell(row, column))
            hint = _("This isn't the sum of the row. Correct it, or choose what the column means")
            self.add_error(row, "total_mismatch", message, hint)

    def find_service(self, row: Row, column: BillColumn) -> Service | None:
        if self.layout.utility:
            return self.recognize_service(quote_cell(get_cell(row, self.layout.utility)))
        utility = Utility(str(column.type))
        return utility, self.build_label(column.name) if utility is Utility.OTHER else None

    def add_charge(self, row: Row, house: House, column: BillColumn, amount: int) -> None:
        service = self.find_service(row, column)
        if service is None:
            if amount:
                self.report_unknown_utility(row)
            return
        charge = Charge(house, *service, amount, row.number)
        charges = self.credits if amount < 0 else self.charges
        earlier_charge = charges.get(charge.key)
        if earlier_charge is None or not earlier_charge.amount:
            charges[charge.key] = charge
        elif amount:
            message = _(
                "House %(number)s already has “%(name)s” in row %(row)s",
                number=house.address,
                name=get_charge_name(*service),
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
