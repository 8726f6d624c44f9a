"""Reads the credits in the rows of a statement, and reports what it cannot read."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import date
from time import strptime

from flask_babel import gettext as _

from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.errors import InvalidFieldError
from sadyba.core.schemas import MAX_AMOUNT_KOPECKS
from sadyba.core.text.normalization import normalize_code, truncate_text
from sadyba.features.bank_statements.schemas import StatementColumnType as ColumnType
from sadyba.spreadsheets import amounts
from sadyba.spreadsheets.cells import Cell, Row, format_cell, quote_cell
from sadyba.spreadsheets.columns import describe_cell, get_cell
from sadyba.spreadsheets.problems import ImportProblem, build_error, build_notice
from sadyba.spreadsheets.tables import Table

MAX_PURPOSE_LENGTH = 500
MIN_YEAR = 2000
# A date with slashes is refused, because its day and month can be in either order.
DATE_FORMATS = ("%d.%m.%Y", "%d.%m.%y", "%Y-%m-%d", "%Y/%m/%d")
TIME = re.compile(r"(?<![\d:])(\d{1,2}):(\d\d)")
IBAN = re.compile(r"UA(?:\s?\d){27}")
TITLE_CURRENCY = re.compile(r"\b(?:USD|EUR|GBP|PLN|CHF)\b")
HRYVNIA = re.compile(rf"|980|{amounts.CURRENCY}", re.IGNORECASE)
# A spreadsheet keeps 15 digits of a longer number, and may write it as 1,23E+15.
ROUNDED_NUMBER = re.compile(r"\d{15,}0|[\d.,]+e\+\d+", re.IGNORECASE)

StatementTable = Table[ColumnType]


@dataclass(frozen=True)
class Credit:
    row: int
    paid_on: date
    amount: int
    purpose: str
    payer_name: str
    payer_iban: str | None
    operation_id: str | None
    document_number: str | None
    paid_time: str | None


class InvalidCellError(Exception):
    def __init__(self, column_type: ColumnType, code: str, hint: str) -> None:
        super().__init__(f"The {column_type} cell is invalid: {code}")
        self.column_type, self.code, self.hint = column_type, code, hint


def parse_day(cell: Cell) -> date | None:
    if isinstance(cell, date):
        return date(cell.year, cell.month, cell.day)
    text = re.split(r"[ T]", format_cell(cell))[0]
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            return date(*strptime(text, date_format)[:3])
    return None


def parse_time(cell: Cell) -> str | None:
    """Midnight is what a workbook stores for a date without a time."""
    match = TIME.search(str(cell))
    time = f"{match[1]:0>2}:{match[2]}" if match else None
    return None if time == "00:00" else time


def parse_identifier(cell: Cell) -> str | None:
    text = quote_cell(cell)
    return None if ROUNDED_NUMBER.fullmatch(text) else normalize_code(text).lstrip("0") or None


def check_currency(currency: str) -> None:
    if not HRYVNIA.fullmatch(currency):
        message = _(
            "This statement is in %(currency)s. Only hryvnias can be posted.", currency=currency
        )
        raise InvalidFieldError("file", message, "wrong_currency")


def check_account(table: StatementTable, town_iban: str) -> list[ImportProblem]:
    """Refuse the statement of another account or currency."""
    title, column = " ".join(table.titles).upper(), table.find_column(ColumnType.OWN_IBAN)
    texts = IBAN.findall(title)[:1] + [quote_cell(get_cell(row, column)) for row in table.rows]
    numbers = {
        normalize_code(text) for text in set(texts) if re.search(r"\d{10}|\d{4} \d{4}", text)
    }
    # Some exports give the account's number without the IBAN's prefix.
    if other_numbers := sorted(number for number in numbers if not town_iban.endswith(number)):
        message = _(
            "This statement is for the account %(iban)s. The town's account is %(town_iban)s.",
            iban=other_numbers[0],
            town_iban=town_iban,
        )
        raise InvalidFieldError("file", message, "wrong_account")
    for currency in TITLE_CURRENCY.findall(title):
        check_currency(currency)
    if numbers:
        return []
    message, hint = (
        _("The file doesn't name its account"),
        _("Check that it is for %(iban)s", iban=town_iban),
    )
    return [build_notice(table.header_row_number, "account_not_named", message, hint)]


def check_columns(table: StatementTable) -> list[ImportProblem]:
    required_columns = {
        _("No column has the date"): [ColumnType.DATE],
        _("No column has the amount"): [ColumnType.AMOUNT, ColumnType.CREDIT],
        _("No column has the payment's purpose"): [ColumnType.PURPOSE],
    }
    hint = _("Choose what each column means")
    return [
        build_error(table.header_row_number, "missing_column", message, hint)
        for message, column_types in required_columns.items()
        if not table.list_columns(*column_types)
    ]


class CreditReader:
    """Collects `credit_rows`, `debit_count` and `problems` from `table`."""

    def __init__(self, table: StatementTable, today: date) -> None:
        self.table, self.today = table, today
        self.columns = {column.type: column for column in table.columns}
        self.credit_rows: list[Credit] = []
        self.debit_count = 0
        self.problems: list[ImportProblem] = []

    def get_cell(self, row: Row, column_type: ColumnType) -> Cell:
        return get_cell(row, self.columns.get(column_type))

    def read_rows(self) -> None:
        for row in iterate_cooperatively(self.table.rows):
            try:
                self.read_row(row)
            except InvalidCellError as error:
                column = self.columns[error.column_type]
                message = describe_cell(column, get_cell(row, column))
                self.problems.append(build_error(row.number, error.code, message, error.hint))

    def is_remark(self, row: Row) -> bool:
        """Detect a turnover, a closing balance or a note."""
        has_date = format_cell(self.get_cell(row, ColumnType.DATE))[:1].isdigit()
        party_types = (ColumnType.PAYER_NAME, ColumnType.PAYER_IBAN)
        return not has_date and not any(self.get_cell(row, name) for name in party_types)

    def read_kopecks(self, row: Row, column_type: ColumnType) -> int:
        with suppress(amounts.InvalidAmountError):
            hryvnias = amounts.parse_hryvnias(self.get_cell(row, column_type))
            kopecks = amounts.round_to_kopecks(hryvnias)
            if kopecks <= MAX_AMOUNT_KOPECKS and not amounts.has_kopeck_fraction(hryvnias):
                return kopecks
        raise InvalidCellError(column_type, "invalid_amount", _("Write the amount like 1250,50"))

    def read_signed_amount(self, row: Row) -> int:
        column_type = ColumnType.CREDIT if ColumnType.CREDIT in self.columns else ColumnType.AMOUNT
        if self.get_cell(row, column_type) == self.get_cell(row, ColumnType.DEBIT) == "":
            raise InvalidCellError(
                column_type, "invalid_amount", _("Write the amount like 1250,50")
            )
        amount = self.read_kopecks(row, column_type)
        direction = format_cell(self.get_cell(row, ColumnType.DIRECTION)).casefold()
        if direction.startswith(("дебет", "списання")):
            return -abs(amount)
        if ColumnType.DIRECTION in self.columns and not direction.startswith(
            ("кредит", "надходження")
        ):
            hint = _("It must say “Дебет” or “Кредит”")
            raise InvalidCellError(ColumnType.DIRECTION, "invalid_direction", hint)
        return amount

    def read_day(self, row: Row) -> date:
        day = parse_day(self.get_cell(row, ColumnType.DATE))
        if day is None or day.year < MIN_YEAR:
            raise InvalidCellError(
                ColumnType.DATE, "invalid_date", _("Write the date like 31.01.2027")
            )
        if day > self.today:
            raise InvalidCellError(ColumnType.DATE, "future_date", _("This day hasn't come yet"))
        return day

    def read_row(self, row: Row) -> None:
        if self.is_remark(row):
            return
        amount = self.read_signed_amount(row)
        if amount <= 0:
            self.debit_count += 1
        else:
            for column in self.table.list_columns(ColumnType.CURRENCY):
                check_currency(quote_cell(get_cell(row, column)))
            self.credit_rows.append(self.build_credit(row, amount))

    def build_credit(self, row: Row, amount: int) -> Credit:
        purpose = format_cell(self.get_cell(row, ColumnType.PURPOSE))
        time_cell = self.get_cell(row, ColumnType.TIME) or self.get_cell(row, ColumnType.DATE)
        return Credit(
            row=row.number,
            paid_on=self.read_day(row),
            amount=amount,
            purpose=truncate_text(purpose, MAX_PURPOSE_LENGTH),
            payer_name=quote_cell(self.get_cell(row, ColumnType.PAYER_NAME)),
            payer_iban=parse_identifier(self.get_cell(row, ColumnType.PAYER_IBAN)),
            operation_id=parse_identifier(self.get_cell(row, ColumnType.OPERATION_ID)),
            document_number=parse_identifier(self.get_cell(row, ColumnType.DOCUMENT_NUMBER)),
            paid_time=parse_time(time_cell),
        )
