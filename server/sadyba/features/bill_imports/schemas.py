from enum import StrEnum
from typing import Annotated

from pydantic import Field

from sadyba.core.schemas import Day, Schema
from sadyba.core.time.months import Period
from sadyba.features.ledger.models import Utility
from sadyba.spreadsheets.previews import ImportColumn, ImportForm, ImportPreview


class BillColumnType(StrEnum):
    HOUSE = "house"
    STREET = "street"
    ACCOUNT = "account"
    # One row a bill: the utility's name, and its charge.
    UTILITY = "utility"
    AMOUNT = "amount"
    # One column a utility: the charge for it.
    WATER = "water"
    POWER = "power"
    GAS = "gas"
    WASTE = "waste"
    MAINTENANCE = "maintenance"
    OTHER = "other"
    IGNORED = "ignored"


class BillImportForm(ImportForm):
    period: Period
    due_date: Day


class BillImportColumn(ImportColumn):
    meaning: BillColumnType | None


class BillCorrection(Schema):
    row: int
    house_number: str
    utility: Utility
    label: str | None
    previous_amount: int
    amount: int


class BillImportResponse(ImportPreview):
    columns: list[BillImportColumn]
    total_amount: Annotated[int, Field(description="All charges in the file, new or not.")]
    new_bill_count: int
    new_amount: int
    house_count: Annotated[int, Field(description="Houses that get a new bill.")]
    unchanged_count: int
    correction_count: int
    corrections: Annotated[list[BillCorrection], Field(description="The first 200.")]
