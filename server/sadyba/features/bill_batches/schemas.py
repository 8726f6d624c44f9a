from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import Day, Schema
from sadyba.core.time.months import Period
from sadyba.features.bill_batches.models import BatchSource
from sadyba.features.ledger.models import Utility


class BillBatchFields(Schema):
    """The fields of a request that publishes a batch."""

    period: Period
    due_date: Day
    overwrite: Annotated[
        bool, Field(description="Also apply the `conflictCount` charges that it would leave out.")
    ] = False


class BillCorrection(Schema):
    row: Annotated[int, Field(description="0 in a billing run.")]
    house_number: str
    utility: Utility
    label: str | None
    previous_amount: int
    amount: int


class ServiceTotal(Schema):
    utility: Utility
    label: str | None
    amount: int
    previous_amount: int


class UnusualHouse(Schema):
    house_id: UUID
    house_number: str
    amount: int
    previous_amount: int


class BillBatchPreview(Schema):
    """What an import or a run does. Each `previousAmount` beside a total is last month's."""

    batch_id: Annotated[UUID | None, Field(description="Set once something is published.")]
    total_amount: Annotated[int, Field(description="All of its charges, new or not.")]
    new_bill_count: int
    new_amount: int
    house_count: Annotated[int, Field(description="Houses that get a new bill.")]
    unchanged_count: int
    correction_count: int
    corrections: Annotated[list[BillCorrection], Field(description="The first 200.")]
    credit_count: int
    credit_amount: Annotated[int, Field(description="What it takes off the houses' balances.")]
    conflict_count: Annotated[
        int, Field(description="Charges that were cancelled, corrected or billed in another way.")
    ]
    services: Annotated[list[ServiceTotal], Field(description="The month's totals afterwards.")]
    unusual_house_count: int
    unusual_houses: Annotated[list[UnusualHouse], Field(description="The 200 largest changes.")]


class BillBatchListQuery(PageQuery):
    period: Period | None = None


class BillBatchUpdate(Schema):
    due_date: Day


class BillBatchResponse(Schema):
    id: UUID
    source: BatchSource
    period: str
    due_date: date
    file_name: str | None
    new_bill_count: int
    correction_count: int
    credit_count: int
    amount: Annotated[int, Field(description="What it added to the houses' balances.")]
    created_by_name: str
    created_at: datetime
    undone_at: datetime | None
