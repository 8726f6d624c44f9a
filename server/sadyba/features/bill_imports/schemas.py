from enum import StrEnum

from sadyba.features.bill_batches.schemas import BillBatchFields, BillBatchPreview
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


class BillImportForm(ImportForm, BillBatchFields):
    pass


class BillImportColumn(ImportColumn):
    meaning: BillColumnType | None


class BillImportResponse(ImportPreview, BillBatchPreview):
    columns: list[BillImportColumn]
