from enum import StrEnum
from typing import Annotated

from pydantic import Field

from sadyba.core.schemas import Day
from sadyba.spreadsheets.previews import ImportColumn, ImportForm, ImportPreview


class BalanceColumnType(StrEnum):
    HOUSE = "house"
    STREET = "street"
    ACCOUNT = "account"
    # Both are signed: a positive debt is owed, and a positive credit is prepaid.
    DEBT = "debt"
    CREDIT = "credit"
    IGNORED = "ignored"


class OpeningBalanceImportForm(ImportForm):
    effective_on: Annotated[Day, Field(description="The day on which the balances stood.")]


class BalanceImportColumn(ImportColumn):
    meaning: BalanceColumnType | None


class OpeningBalanceImportResponse(ImportPreview):
    """The debts and credits are those that publishing adds or replaces."""

    columns: list[BalanceImportColumn]
    debt_count: int
    debt_amount: int
    credit_count: int
    credit_amount: int
    unchanged_count: int
