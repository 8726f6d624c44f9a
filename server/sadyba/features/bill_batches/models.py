from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base, TownRecord
from sadyba.features.ledger.models import Utility


class BatchSource(StrEnum):
    IMPORT = "import"
    RUN = "run"


class BillBatch(TownRecord):
    """One published import or billing run."""

    __tablename__ = "bill_batches"
    __table_args__ = (Index(None, "town_id", "created_at", "id"), Index(None, "town_id", "period"))

    source: Mapped[BatchSource]
    # YYYY-MM.
    period: Mapped[str]
    due_date: Mapped[date]
    file_name: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # What it did when it was published. `amount` is the net change of the houses' balances.
    new_bill_count: Mapped[int]
    correction_count: Mapped[int]
    credit_count: Mapped[int]
    amount: Mapped[int] = mapped_column(BigInteger)
    undone_at: Mapped[datetime | None]


class BatchItem(Base):
    """What a batch wrote to one bill or credit. A later difference is a change made by hand."""

    __tablename__ = "bill_batch_items"

    batch_id: Mapped[UUID] = mapped_column(ForeignKey("bill_batches.id"), primary_key=True)
    # A bill, or an adjustment if `amount` is negative.
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    house_id: Mapped[UUID]
    utility: Mapped[Utility]
    label_key: Mapped[str]
    amount: Mapped[int]
    # Null if the batch created the bill or the credit.
    previous_amount: Mapped[int | None]
    previous_calculation: Mapped[list[Any] | None] = mapped_column(JSONB(none_as_null=True))
