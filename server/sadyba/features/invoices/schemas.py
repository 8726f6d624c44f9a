from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.schemas import Schema
from sadyba.core.time.months import Period
from sadyba.features.ledger.models import AdjustmentReason, PaymentMethod, Utility
from sadyba.features.ledger.schemas import AccountQuery, CalculationTerm


class InvoiceQuery(AccountQuery):
    period: Period


class TownInvoicesQuery(Schema):
    period: Period
    is_without_app: Annotated[bool, Field(description="Only houses that have no members.")] = False


class InvoiceLine(Schema):
    id: UUID
    utility: Utility
    label: str | None
    calculation: list[CalculationTerm] | None
    amount: int
    paid_amount: int
    due_date: date


class InvoicePayment(Schema):
    """The part of a payment, which has a `method`, or of an adjustment that pays the lines."""

    id: UUID
    date: date
    amount: int
    method: PaymentMethod | None
    reason: AdjustmentReason | None


class InvoiceResponse(Schema):
    period: str
    house_id: UUID
    house_number: str
    account_number: str | None
    lines: list[InvoiceLine]
    payments: list[InvoicePayment]
    billed_amount: int
    paid_amount: int
    other_amount: Annotated[int, Field(description="What is owed besides these lines.")]
    balance: Annotated[int, Field(description="Of the whole account, today. Negative is credit.")]
