from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import CreateSchema, Day, Kopecks, OptionalName, Schema
from sadyba.core.time.months import Period
from sadyba.features.bills.models import Utility
from sadyba.features.bills.payment_schemas import PaymentRecord
from sadyba.features.bills.status import BillStatus
from sadyba.features.bills.summary import BillSummary


class BillListQuery(PageQuery):
    house_id: UUID | None = None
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
    due_date: date
    status: BillStatus
    paid_at: datetime | None
    payment_id: Annotated[UUID | None, Field(description="The payment that paid the bill.")]
    pending_until: datetime | None
    created_at: datetime


class BillDetailResponse(BillResponse):
    account_number: str | None
    voided_at: datetime | None
    voided_by_name: str | None
    payments: Annotated[list[PaymentRecord], Field(description="The latest 20, newest first.")]


class MonthAmount(Schema):
    period: str
    amount: int


class BillOverviewResponse(BillSummary):
    due_bill_ids: Annotated[
        list[UUID], Field(description="The bills behind `dueAmount`, as many as one payment takes.")
    ]
    months: Annotated[
        list[MonthAmount], Field(description="Six months up to the latest billed, oldest first.")
    ]
    can_pay_online: bool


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


class DebtorResponse(Schema):
    house_id: UUID
    house_number: str
    debt: Annotated[int, Field(description="All open bills, overdue or not.")]
    overdue_amount: int
    overdue_count: int
    oldest_due_date: date
