from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sadyba.core.schemas import MAX_AMOUNT_KOPECKS, CreateSchema, Day, OptionalName, Schema
from sadyba.features.ledger.models import AdjustmentReason, PaymentMethod, Utility


class CalculationUnit(StrEnum):
    KWH = "kwh"
    M3 = "m3"
    M2 = "m2"
    PERSON = "person"


class MeterZone(StrEnum):
    DAY = "day"
    NIGHT = "night"


class CalculationTerm(Schema):
    """One product of a bill's arithmetic, such as 150 kWh × 4.32."""

    quantity: Decimal
    unit: Annotated[CalculationUnit | None, Field(description="Null for a fixed charge.")]
    rate: Annotated[Decimal, Field(description="In hryvnias.")]
    # The meter and the readings behind `quantity`.
    zone: MeterZone | None = None
    meter_name: str | None = None
    previous_value: Decimal | None = None
    value: Decimal | None = None
    is_dial_changed: Annotated[
        bool, Field(description="The meter was replaced or passed zero between the two values.")
    ] = False


class BalanceHolder(StrEnum):
    SELLER = "seller"
    BUYER = "buyer"


class AccountQuery(Schema):
    household_id: Annotated[
        UUID | None, Field(description="A closed account of the house, for the office.")
    ] = None


class StatementQuery(AccountQuery):
    first_day: Annotated[Day | None, Field(alias="from")] = None
    last_day: Annotated[Day | None, Field(alias="to")] = None


class EntryType(StrEnum):
    CHARGE = "charge"
    PAYMENT = "payment"
    PAYMENT_REVERSAL = "payment_reversal"
    ADJUSTMENT = "adjustment"
    ADJUSTMENT_REVERSAL = "adjustment_reversal"


class StatementEntry(Schema):
    type: EntryType
    record_id: Annotated[UUID, Field(description="The bill, the payment or the adjustment.")]
    date: date
    amount: Annotated[int, Field(description="Positive adds to what the household owes.")]
    balance: Annotated[int, Field(description="After this entry.")]
    is_reversed: bool
    utility: Utility | None
    label: str | None
    period: str | None
    method: PaymentMethod | None
    reason: AdjustmentReason | None
    note: str | None


class StatementResponse(Schema):
    house_number: str
    account_number: str | None
    opening_balance: int
    entries: Annotated[list[StatementEntry], Field(description="Oldest first.")]
    closing_balance: int


class ClosedAccountResponse(Schema):
    household_id: UUID
    owner_name: str | None
    closed_at: datetime
    balance: int


class CheckoutSummary(Schema):
    id: UUID
    amount: int
    created_at: datetime


class HouseAccountResponse(Schema):
    house_id: UUID
    house_number: str
    household_id: UUID
    is_closed: bool
    balance: Annotated[int, Field(description="Positive means that the household owes.")]
    debt: Annotated[int, Field(description="The part that is past due.")]
    pending_payments: list[CheckoutSummary]
    closed_accounts: Annotated[list[ClosedAccountResponse], Field(description="Latest first.")]


class AdjustmentCreate(CreateSchema, AccountQuery):
    house_id: UUID
    reason: Literal[
        AdjustmentReason.OPENING_BALANCE,
        AdjustmentReason.CREDIT,
        AdjustmentReason.REFUND,
        AdjustmentReason.WRITE_OFF,
    ]
    amount: Annotated[
        int,
        Field(
            ge=-MAX_AMOUNT_KOPECKS,
            le=MAX_AMOUNT_KOPECKS,
            description="Negative for a credit or a write-off, positive for a refund.",
        ),
    ]
    effective_on: Annotated[Day | None, Field(description="By default, today.")] = None
    note: OptionalName = None


class AdjustmentResponse(Schema):
    id: UUID
    house_id: UUID
    reason: AdjustmentReason
    amount: int
    effective_on: date
    note: str | None
    reversed_at: datetime | None
