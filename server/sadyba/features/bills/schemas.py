from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import CreateSchema, Day, Kopecks, OptionalName, Schema
from sadyba.core.time.months import Period
from sadyba.features.bills.summary import BillSummary
from sadyba.features.ledger.models import Utility
from sadyba.features.ledger.schemas import CalculationTerm, CheckoutSummary
from sadyba.features.ledger.status import BillStatus
from sadyba.features.payments.schemas import PaymentRecord


class BillListQuery(PageQuery):
    house_id: UUID | None = None
    household_id: Annotated[UUID | None, Field(description="One account of the house.")] = None
    period: Period | None = None
    status: BillStatus | None = None
    is_open: Annotated[bool, Field(description="Only unpaid, overdue and pending bills.")] = False


class BillCreate(CreateSchema):
    house_id: UUID
    utility: Utility
    label: Annotated[OptionalName, Field(description="Required for the utility `other`.")] = None
    period: Period
    amount: Kopecks
    due_date: Day


class BillUpdate(Schema):
    utility: Utility | None = None
    label: OptionalName = None
    period: Period | None = None
    amount: Kopecks | None = None
    due_date: Day | None = None


class BillResponse(Schema):
    id: UUID
    house_id: UUID
    house_number: str
    utility: Utility
    label: str | None
    period: str
    amount: int
    paid_amount: int
    due_date: date
    status: BillStatus
    is_past_due: Annotated[bool, Field(description="Overdue, or pending after its due date.")]
    paid_at: datetime | None
    payment_id: Annotated[UUID | None, Field(description="The last payment of a paid bill.")]
    pending_until: datetime | None
    created_at: datetime


class BillPayment(PaymentRecord):
    applied_amount: Annotated[int, Field(description="The part that pays this bill.")]


class MonthAmount(Schema):
    period: str
    amount: int


class BillDetailResponse(BillResponse):
    calculation: list[CalculationTerm] | None
    history: Annotated[
        list[MonthAmount],
        Field(description="The household's last five earlier bills for the service, latest first."),
    ]
    order_id: UUID | None
    account_number: str | None
    voided_at: datetime | None
    voided_by_name: str | None
    payments: Annotated[list[BillPayment], Field(description="The latest 20, newest first.")]


class BillOverviewResponse(BillSummary):
    balance: Annotated[int, Field(description="Positive means that the household owes.")]
    debt: Annotated[int, Field(description="The part that is past due.")]
    adjustment_amount: Annotated[
        int,
        Field(description="The part of `dueAmount` that is not a bill, such as an opening debt."),
    ]
    pending_payments: list[CheckoutSummary]
    due_bill_ids: Annotated[
        list[UUID], Field(description="The bills behind `dueAmount`, as many as one payment takes.")
    ]
    months: Annotated[
        list[MonthAmount], Field(description="Six months up to the latest billed, oldest first.")
    ]
    can_pay_online: bool
    can_pay_by_transfer: bool


class BillTotalsQuery(Schema):
    period: Annotated[Period | None, Field(description="By default, the latest billed.")] = None


class BillTotalsResponse(Schema):
    period: str
    bill_count: int
    paid_count: int
    billed_amount: int
    collected_amount: int
    pending_amount: int
    overdue_amount: int
    review_count: Annotated[int, Field(description="Payments to review, of any period.")]
    unmatched_count: Annotated[int, Field(description="Bank credits that wait for a person.")]
