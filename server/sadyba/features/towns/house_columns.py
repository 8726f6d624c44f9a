"""Finds the house of each row of an imported table, or says why it has none."""

import re
from uuid import UUID

from flask_babel import gettext as _

from sadyba.features.towns.house_matching import HouseMatch, load_house_matcher
from sadyba.features.towns.models import House
from sadyba.spreadsheets.cells import Cell, Row, has_digit, is_date_cell, list_texts, quote_cell
from sadyba.spreadsheets.headings import TOTAL_WORD, ColumnTypeT
from sadyba.spreadsheets.problems import ImportProblem, build_date_error, build_error
from sadyba.spreadsheets.tables import Table

# The values of the column types that name a house, in every import.
HOUSE_COLUMN_TYPES = ("house", "street", "account")


def check_house_columns(table: Table[ColumnTypeT]) -> list[ImportProblem]:
    if any(column.type in ("house", "account") for column in table.columns):
        return []
    message = _("No column with the house or account number")
    hint = _("Choose what each column means")
    return [build_error(table.header_row_number, "house_column_missing", message, hint)]


def build_archived_error(row: Row, house: House) -> ImportProblem:
    message = _("House %(number)s is archived", number=house.address)
    return build_error(row.number, "house_archived", message, _("Restore it or delete the row"))


class HouseColumns:
    def __init__(self, town_id: UUID, table: Table[ColumnTypeT]) -> None:
        self.matcher = load_house_matcher(town_id)
        indexes = {str(column.type): column.index for column in table.columns}
        self.indexes = [indexes.get(column_type) for column_type in HOUSE_COLUMN_TYPES]
        self.matches: dict[tuple[Cell, ...], HouseMatch] = {}

    def get_cells(self, row: Row) -> tuple[Cell, ...]:
        return tuple("" if index is None else row.cells[index] for index in self.indexes)

    def match_row(self, row: Row) -> HouseMatch:
        number, street, account = cells = self.get_cells(row)
        if cells not in self.matches:
            texts = map(quote_cell, ("" if is_date_cell(number) else number, street, account))
            self.matches[cells] = self.matcher.match_fields(*texts)
        return self.matches[cells]

    def is_remark(self, row: Row, value_cells: list[Cell]) -> bool:
        """Detect a total, a section title, a note or a dated signature."""
        number, _street, account = self.get_cells(row)
        if quote_cell(number or account)[:1].isdigit() or self.match_row(row).candidates:
            return False
        if any(re.match(TOTAL_WORD, text, re.IGNORECASE) for text in list_texts(row)):
            return True
        return not any(has_digit(cell) and not is_date_cell(cell) for cell in value_cells)

    def explain_mismatch(self, row: Row) -> ImportProblem:
        """Return the error of a row that does not name exactly one house."""
        number, street, account = self.get_cells(row)
        match = self.match_row(row)
        addresses = "; ".join(house.address for house in match.candidates[:5])
        if match.is_conflict:
            message = _("The house and the account differ: %(houses)s", houses=addresses)
            hint = _("Correct the house or the account")
            return build_error(row.number, "account_mismatch", message, hint)
        if match.is_ambiguous:
            message = _("Several houses fit this row: %(houses)s", houses=addresses)
            hint = _("Add the street or the account number")
            return build_error(row.number, "ambiguous_house", message, hint)
        if is_date_cell(number):
            return build_date_error(row.number)
        hint = _("Add the house or correct the number")
        if number != "":
            address = ", ".join(quote_cell(cell) for cell in (number, street) if cell != "")
            message = _("No house “%(number)s”", number=address)
            return build_error(row.number, "unknown_house", message, hint)
        if account != "":
            message = _("No house with the account “%(number)s”", number=quote_cell(account))
            return build_error(row.number, "unknown_account", message, hint)
        hint = _("Fill it in, or label the row “Total” if it is one")
        return build_error(row.number, "house_missing", _("The house number is missing"), hint)

    def find_active_house(self, row: Row) -> House | ImportProblem:
        house = self.match_row(row).house
        if house is None:
            return self.explain_mismatch(row)
        return build_archived_error(row, house) if house.archived_at else house
