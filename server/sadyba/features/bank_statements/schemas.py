from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import CreateSchema, Kopecks, Schema
from sadyba.features.bank_statements.models import BankTransactionStatus, UnmatchedReason
from sadyba.spreadsheets.previews import ImportColumn, ImportPreview

MAX_PART_COUNT = 50


class StatementColumnType(StrEnum):
    DATE = "date"
    TIME = "time"
    # Signed, unless there is a DIRECTION column.
    AMOUNT = "amount"
    DIRECTION = "direction"
    CREDIT = "credit"
    DEBIT = "debit"
    CURRENCY = "currency"
    PURPOSE = "purpose"
    PAYER_NAME = "payer_name"
    PAYER_IBAN = "payer_iban"
    OWN_IBAN = "own_iban"
    OPERATION_ID = "operation_id"
    DOCUMENT_NUMBER = "document_number"
    # A known column that is not read and whose sum means nothing, such as a bank code.
    REFERENCE = "reference"
    IGNORED = "ignored"


class StatementImportColumn(ImportColumn):
    meaning: StatementColumnType | None


class PreviewCredit(Schema):
    row: int
    paid_on: date
    amount: int
    payer_name: str
    purpose: str
    house_number: Annotated[str | None, Field(description="Null if it waits for a person.")]


class StatementImportResponse(ImportPreview):
    columns: list[StatementImportColumn]
    posted_count: int
    posted_amount: int
    unmatched_count: int
    unmatched_amount: int
    ignored_count: Annotated[int, Field(description="New credits from ignored payers.")]
    duplicate_count: Annotated[int, Field(description="Credits that were imported earlier.")]
    debit_count: int
    posted_credits: Annotated[list[PreviewCredit], Field(description="The first 200.")]
    unmatched_credits: Annotated[list[PreviewCredit], Field(description="The first 200.")]


class BankTransactionQuery(PageQuery):
    status: BankTransactionStatus | None = None


class SuggestedHouse(Schema):
    house_id: UUID
    house_number: str


class PostedPayment(SuggestedHouse):
    id: UUID
    amount: int


class BankTransactionResponse(Schema):
    id: UUID
    status: BankTransactionStatus
    reason: Annotated[UnmatchedReason | None, Field(description="Why it was not posted by itself.")]
    paid_on: date
    amount: int
    unposted_amount: int
    purpose: str
    payer_name: str
    payer_iban: str | None
    is_payer_ignored: bool
    suggestions: list[SuggestedHouse]
    closed_account_id: Annotated[
        UUID | None, Field(description="The suggested house's household on `paidOn`, if it left.")
    ]
    similar_payment_id: UUID | None
    payments: list[PostedPayment]


class AssignmentPart(Schema):
    house_id: UUID
    amount: Kopecks
    household_id: Annotated[UUID | None, Field(description="A closed account of the house.")] = None


class AssignmentCreate(CreateSchema):
    parts: Annotated[
        list[AssignmentPart],
        Field(
            min_length=1, max_length=MAX_PART_COUNT, description="Their sum is `unpostedAmount`."
        ),
    ]


class PayerScope(Schema):
    applies_to_payer: Annotated[
        bool, Field(description="Also start or stop ignoring this payer's later credits.")
    ] = False
