from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Connection,
    ForeignKey,
    Index,
    Text,
    event,
    inspect,
    text,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, Mapper, mapped_column

from sadyba.core.db.database import Base, HouseholdRecord, TownRecord
from sadyba.features.towns.models import House

LIST_ORDER = ("period", "house_sort_key", "created_at", "id")
OPEN_ROWS = text("paid_at IS NULL AND voided_at IS NULL")


class Utility(StrEnum):
    WATER = "water"
    POWER = "power"
    GAS = "gas"
    WASTE = "waste"
    MAINTENANCE = "maintenance"
    OTHER = "other"


class Bill(HouseholdRecord):
    """Its status is derived on read; see status.py."""

    __tablename__ = "bills"
    __table_args__ = (
        CheckConstraint("amount > 0", name="positive_amount"),
        CheckConstraint("paid_amount BETWEEN 0 AND amount", name="paid_amount_range"),
        Index(
            "uq_bills_charge",
            "house_id",
            "period",
            "utility",
            "label",
            "order_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("voided_at IS NULL"),
        ),
        Index("ix_bills_town_list", "town_id", *LIST_ORDER),
        Index("ix_bills_household_list", "household_id", *LIST_ORDER),
        Index("ix_bills_house_list", "house_id", *LIST_ORDER),
        # The trailing due_date lets a scan tell unpaid from overdue without reading the rows.
        Index(
            "ix_bills_open_by_town", "town_id", *LIST_ORDER, "due_date", postgresql_where=OPEN_ROWS
        ),
        Index("ix_bills_open_by_household", "household_id", postgresql_where=OPEN_ROWS),
        Index(
            "ix_bills_open_by_due_date",
            *("town_id", "due_date", "house_id"),
            postgresql_where=OPEN_ROWS,
        ),
        Index(
            "ix_bills_pending_by_town",
            *("town_id", *LIST_ORDER),
            postgresql_where=text("pending_until IS NOT NULL"),
        ),
        Index(
            "ix_bills_paid_by_town",
            *("town_id", *LIST_ORDER),
            postgresql_where=text("paid_at IS NOT NULL"),
        ),
        Index(
            "ix_bills_void_by_town",
            *("town_id", *LIST_ORDER),
            postgresql_where=text("voided_at IS NOT NULL"),
        ),
        Index(None, "batch_id", postgresql_where=text("batch_id IS NOT NULL")),
        Index(None, "order_id", postgresql_where=text("order_id IS NOT NULL")),
    )

    # A copy of House.sort_key, so that one index lists a month by house number.
    house_sort_key: Mapped[str] = mapped_column(Text(collation="C"))
    utility: Mapped[Utility]
    # Set for the utility `other` only.
    label: Mapped[str | None]
    # YYYY-MM.
    period: Mapped[str]
    amount: Mapped[int]
    due_date: Mapped[date]
    # The import or billing run, or the service order, that the bill came from.
    batch_id: Mapped[UUID | None]
    order_id: Mapped[UUID | None]
    # A list of CalculationTerm.
    calculation: Mapped[list[Any] | None] = mapped_column(JSONB(none_as_null=True))
    # When the last of its open checkouts expires.
    pending_until: Mapped[datetime | None]
    # allocation.py derives these three from the allocations. The last two are set once covered.
    paid_amount: Mapped[int] = mapped_column(server_default="0")
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    paid_at: Mapped[datetime | None]
    voided_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    voided_at: Mapped[datetime | None]
    # The due date of which the household was last reminded.
    reminded_due_date: Mapped[date | None]


@event.listens_for(House, "after_update")
def copy_house_sort_key(_mapper: Mapper[House], connection: Connection, house: House) -> None:
    """Keep `Bill.house_sort_key` current when `house` is renumbered."""
    if inspect(house).attrs.sort_key.history.has_changes():
        connection.execute(
            update(Bill).where(Bill.house_id == house.id).values(house_sort_key=house.sort_key)
        )


class PaymentMethod(StrEnum):
    ONLINE = "online"
    CASH = "cash"
    BANK = "bank"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    # A pending payment reads as expired once its time has passed, before a task stores that.
    EXPIRED = "expired"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    CANCELLED = "cancelled"
    UNDONE = "undone"


class Payment(HouseholdRecord):
    """Money that arrived, or a checkout that may bring some. Only a succeeded one counts."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("allocated_amount BETWEEN 0 AND amount", name="allocated_amount_range"),
        Index(
            "ix_payments_unallocated",
            "household_id",
            postgresql_where=text("status = 'succeeded' AND allocated_amount < amount"),
        ),
        Index("ix_payments_pending", "household_id", postgresql_where=text("status = 'pending'")),
        Index(None, "town_id", "paid_on"),
        Index(None, "town_id", "created_at", "id"),
        Index(None, "house_id", "created_at", "id"),
        Index(None, "household_id", "created_at", "id"),
    )

    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    amount: Mapped[int] = mapped_column(BigInteger)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    note: Mapped[str | None]
    transaction_id: Mapped[str | None]
    # The day on which the money was paid, and the instant at which the ledger recorded it.
    paid_on: Mapped[date | None]
    paid_at: Mapped[datetime | None]
    # allocation.py derives it from the allocations.
    allocated_amount: Mapped[int] = mapped_column(BigInteger, server_default="0")
    undone_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    undone_at: Mapped[datetime | None]


class PaymentItem(Base):
    """A bill that the payer chose, with the amount that was left to pay on it at that time."""

    __tablename__ = "payment_items"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), primary_key=True)
    bill_id: Mapped[UUID] = mapped_column(ForeignKey("bills.id"), primary_key=True, index=True)
    amount: Mapped[int]


class AdjustmentReason(StrEnum):
    OPENING_BALANCE = "opening_balance"
    CREDIT = "credit"
    REFUND = "refund"
    WRITE_OFF = "write_off"
    # One of the two lines that pass a balance from a closed account to the next household.
    TRANSFER = "transfer"


class Adjustment(HouseholdRecord):
    """A positive `amount` is a debt that is due on `effective_on`. A negative one pays debts."""

    __tablename__ = "adjustments"
    __table_args__ = (
        CheckConstraint("amount <> 0", name="nonzero_amount"),
        CheckConstraint(
            "allocated_amount BETWEEN 0 AND abs(amount)", name="allocated_amount_range"
        ),
        Index(None, "household_id"),
        Index(None, "town_id", "reason"),
        Index(None, "batch_id", postgresql_where=text("batch_id IS NOT NULL")),
    )

    reason: Mapped[AdjustmentReason]
    amount: Mapped[int] = mapped_column(BigInteger)
    effective_on: Mapped[date]
    note: Mapped[str | None]
    batch_id: Mapped[UUID | None]
    # Null for a transfer that a webhook caused.
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Unsigned. allocation.py derives it from the allocations.
    allocated_amount: Mapped[int] = mapped_column(BigInteger, server_default="0")
    reversed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reversed_at: Mapped[datetime | None]


class Allocation(Base):
    """The part of a credit that pays a debit. Only allocation.py writes it."""

    __tablename__ = "allocations"
    __table_args__ = (
        CheckConstraint("amount > 0", name="positive_amount"),
        Index(None, "household_id", "matched_at"),
    )

    # A payment or a negative adjustment.
    credit_id: Mapped[UUID] = mapped_column(primary_key=True)
    # A bill or a positive adjustment.
    debit_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    household_id: Mapped[UUID]
    amount: Mapped[int] = mapped_column(BigInteger)
    # When the later of the two was recorded.
    matched_at: Mapped[datetime]


class ClosedAccount(TownRecord):
    """The account of a household that no longer has the house. `id` is its `household_id`."""

    __tablename__ = "closed_accounts"

    house_id: Mapped[UUID] = mapped_column(ForeignKey("houses.id"), index=True)
    # Its last owner.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The household that took over its balance, if one did.
    successor_id: Mapped[UUID | None]
