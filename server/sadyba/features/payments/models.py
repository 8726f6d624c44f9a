from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import TownRecord


class PaymentEventType(StrEnum):
    SUCCEEDED = "payment.succeeded"
    FAILED = "payment.failed"


class ReviewReason(StrEnum):
    UNKNOWN_PAYMENT = "unknown_payment"
    WRONG_CURRENCY = "wrong_currency"
    # The page reported no positive amount. Release 0.2.0 also stored it for any other amount.
    WRONG_AMOUNT = "wrong_amount"
    # Stored by release 0.2.0 only.
    ALREADY_PAID = "already_paid"
    BILL_CHANGED = "bill_changed"


class PaymentConfirmation(TownRecord):
    """One webhook from the payment page. With `review_reason` it is in the review list."""

    __tablename__ = "payment_confirmations"
    __table_args__ = (
        Index(
            "ix_payment_confirmations_reported_payment",
            "town_id",
            text("lower(reported_payment_id)"),
        ),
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

    @classmethod
    def match_open_reviews(cls) -> ColumnElement[bool]:
        return and_(cls.review_reason.is_not(None), cls.resolved_at.is_(None))
