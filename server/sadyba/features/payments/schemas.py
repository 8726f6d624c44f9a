from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import (
    CreateSchema,
    Day,
    Kopecks,
    LenientInstant,
    OptionalName,
    Schema,
    limit_text,
)
from sadyba.features.ledger.models import PaymentMethod, PaymentStatus, Utility
from sadyba.features.ledger.schemas import AccountQuery
from sadyba.features.payments.models import PaymentEventType, ReviewReason

MAX_BILLS_PER_PAYMENT = 500

ExternalText = Annotated[str, limit_text(500, min_length=0)]


class PaymentFields(CreateSchema):
    bill_ids: Annotated[
        list[UUID],
        Field(
            max_length=MAX_BILLS_PER_PAYMENT,
            description="Paid first; the rest goes to the oldest debt.",
        ),
    ] = Field(default_factory=list)
    amount: Annotated[
        Kopecks | None, Field(description="By default, what is left to pay on `billIds`.")
    ] = None


class PaymentCreate(PaymentFields):
    is_confirmed: Annotated[
        bool, Field(description="Start it although an earlier attempt awaits its confirmation.")
    ] = False


class ManualPaymentCreate(PaymentFields, AccountQuery):
    house_id: Annotated[UUID | None, Field(description="Required without `billIds`.")] = None
    method: Literal[PaymentMethod.CASH, PaymentMethod.BANK]
    paid_on: Annotated[Day | None, Field(description="By default, today.")] = None
    note: OptionalName = None


class PaymentListQuery(PageQuery):
    house_id: UUID | None = None


class PaymentRecord(Schema):
    id: UUID
    method: PaymentMethod
    status: PaymentStatus
    amount: int
    transaction_id: str | None
    note: str | None
    created_by_name: str
    created_at: datetime
    paid_on: date | None
    paid_at: datetime | None
    undone_by_name: str | None
    undone_at: datetime | None


class PaymentBill(Schema):
    id: UUID
    utility: Utility
    label: str | None
    period: str
    amount: int


class PaymentResponse(PaymentRecord):
    house_id: UUID
    house_number: str
    bills: Annotated[
        list[PaymentBill],
        Field(description="What it paid, or until it succeeds, what the payer chose."),
    ]
    credit_amount: Annotated[int, Field(description="The part that waits for the next bill.")]


class CheckoutResponse(PaymentResponse):
    payment_url: str


class PaymentReviewListQuery(PageQuery):
    is_resolved: bool = False


class ReviewCredit(Schema):
    house_id: UUID
    amount: Kopecks


class PaymentReviewResolution(Schema):
    credit: Annotated[ReviewCredit | None, Field(description="Also post the money.")] = None
    note: OptionalName = None


class PaymentReviewResponse(Schema):
    id: UUID
    reason: ReviewReason
    transaction_id: str | None
    amount: Annotated[int | None, Field(description="As the payment page reported it.")]
    currency: str | None
    reported_payment_id: str
    payment_id: UUID | None
    expected_amount: int | None
    house_id: UUID | None
    house_number: str | None
    bills: list[PaymentBill]
    created_at: datetime
    resolved_by_name: str | None
    resolved_at: datetime | None
    resolution_note: str | None


class WebhookEnvelope(Schema):
    type: str


class PaymentEventData(Schema):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    payment_id: ExternalText
    transaction_id: ExternalText | None = None
    amount: Annotated[int, Field(ge=-(2**53), le=2**53)] | None = None
    currency: ExternalText | None = None


class PaymentEvent(Schema):
    type: PaymentEventType
    timestamp: LenientInstant = None
    data: PaymentEventData
