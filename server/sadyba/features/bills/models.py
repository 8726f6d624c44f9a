from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base, HouseholdRecord, TownRecord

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
        CheckConstraint("(paid_at IS NULL) = (payment_id IS NULL)", name="paid_by_payment"),
        Index(
            "uq_bills_charge",
            "house_id",
            "period",
            "utility",
            "label",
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
        Index("ix_bills_open_by_house", "house_id", postgresql_where=OPEN_ROWS),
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
        Index(None, "pending_until", postgresql_where=text("pending_until IS NOT NULL")),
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
    # The latest online payment that awaits its confirmation.
    pending_payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    pending_until: Mapped[datetime | None]
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    paid_at: Mapped[datetime | None]
    voided_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    voided_at: Mapped[datetime | None]
    # The due date of which the household was last reminded.
    reminded_due_date: Mapped[date | None]

    def clear_pending_payment(self) -> None:
        self.pending_payment_id = None
        self.pending_until = None


class PaymentMethod(StrEnum):
    ONLINE = "online"
    CASH = "cash"
    BANK = "bank"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    # Never stored: a pending payment reads as expired once its time has passed.
    EXPIRED = "expired"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    UNDONE = "undone"


class Payment(HouseholdRecord):
    __tablename__ = "payments"
    __table_args__ = (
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
    paid_at: Mapped[datetime | None]
    undone_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    undone_at: Mapped[datetime | None]


class PaymentItem(Base):
    """A bill that a payment covers, at the amount that the bill had when the payment began."""

    __tablename__ = "payment_items"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), primary_key=True)
    bill_id: Mapped[UUID] = mapped_column(ForeignKey("bills.id"), primary_key=True, index=True)
    amount: Mapped[int]


class PaymentEventType(StrEnum):
    SUCCEEDED = "payment.succeeded"
    FAILED = "payment.failed"


class ReviewReason(StrEnum):
    UNKNOWN_PAYMENT = "unknown_payment"
    WRONG_CURRENCY = "wrong_currency"
    WRONG_AMOUNT = "wrong_amount"
    ALREADY_PAID = "already_paid"
    BILL_CHANGED = "bill_changed"


class PaymentConfirmation(TownRecord):
    """One webhook from the payment page. With `review_reason` it is in the review list."""

    __tablename__ = "payment_confirmations"
    __table_args__ = (
        Index(None, "town_id", "transaction_id"),
        Index(
            "ix_payment_confirmations_open_reviews",
            "town_id",
            "created_at",
            "id",
            postgresql_where=text("review_reason IS NOT NULL AND resolved_at IS NULL"),
        ),
        Index(
            "ix_payment_confirmations_resolved_reviews",
            "town_id",
            "created_at",
            "id",
            postgresql_where=text("resolved_at IS NOT NULL"),
        ),
    )

    event_type: Mapped[PaymentEventType]
    occurred_at: Mapped[datetime | None]
    reported_payment_id: Mapped[str]
    # Null if `reported_payment_id` names no online payment of the town.
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    transaction_id: Mapped[str | None]
    amount: Mapped[int | None] = mapped_column(BigInteger)
    currency: Mapped[str | None]
    review_reason: Mapped[ReviewReason | None]
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolved_at: Mapped[datetime | None]
    resolution_note: Mapped[str | None]
