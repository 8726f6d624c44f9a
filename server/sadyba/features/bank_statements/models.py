from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    Connection,
    ForeignKey,
    Index,
    UniqueConstraint,
    Uuid,
    event,
    inspect,
    update,
)
from sqlalchemy.orm import Mapped, Mapper, mapped_column

from sadyba.core.db.database import Base, TownRecord
from sadyba.features.ledger.models import Payment, PaymentStatus


class BankTransactionStatus(StrEnum):
    UNMATCHED = "unmatched"
    POSTED = "posted"
    IGNORED = "ignored"


class UnmatchedReason(StrEnum):
    NO_HOUSE = "no_house"
    SEVERAL_HOUSES = "several_houses"
    UNCERTAIN_HOUSE = "uncertain_house"
    ARCHIVED_HOUSE = "archived_house"
    HOUSE_SOLD = "house_sold"
    BEFORE_OPENING = "before_opening"
    POSSIBLE_DUPLICATE = "possible_duplicate"
    UNDONE = "undone"


class BankTransaction(TownRecord):
    """A credit from a bank statement. Debits are not stored."""

    __tablename__ = "bank_transactions"
    __table_args__ = (
        CheckConstraint("posted_amount BETWEEN 0 AND amount", name="posted_amount_range"),
        Index(None, "town_id", "status", "paid_on", "id"),
        Index(None, "town_id", "paid_on", "id"),
        Index(None, "town_id", "payer_iban"),
    )

    status: Mapped[BankTransactionStatus]
    reason: Mapped[UnmatchedReason | None]
    paid_on: Mapped[date]
    amount: Mapped[int] = mapped_column(BigInteger)
    # The sum of its payments that have not been undone.
    posted_amount: Mapped[int] = mapped_column(BigInteger)
    purpose: Mapped[str]
    payer_name: Mapped[str]
    # From `build_payer_key`.
    payer_key: Mapped[str | None]
    # These four tell equal credits of one day apart. Each is null if no statement had it.
    payer_iban: Mapped[str | None]
    operation_id: Mapped[str | None]
    document_number: Mapped[str | None]
    # HH:MM.
    paid_time: Mapped[str | None]
    suggested_house_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # The account of the household that had the suggested house on `paid_on`, if it has closed.
    closed_account_id: Mapped[UUID | None]
    # The payment, recorded by hand, that this credit may repeat.
    similar_payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"), index=True)


class BankPosting(Base):
    """Links a payment to the credit that it came from."""

    __tablename__ = "bank_postings"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), primary_key=True)
    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("bank_transactions.id"), index=True)


class IgnoredPayer(TownRecord):
    __tablename__ = "ignored_payers"
    __table_args__ = (UniqueConstraint("town_id", "payer_key"),)

    payer_key: Mapped[str]


@event.listens_for(Payment, "after_update")
def release_posting(_mapper: Mapper[Payment], connection: Connection, payment: Payment) -> None:
    """Make a credit unmatched again when any route undoes `payment`."""
    if PaymentStatus.UNDONE in inspect(payment).attrs.status.history.added:
        connection.execute(
            update(BankTransaction)
            .where(BankPosting.payment_id == payment.id)
            .where(BankTransaction.id == BankPosting.transaction_id)
            .values(
                status=BankTransactionStatus.UNMATCHED,
                reason=UnmatchedReason.UNDONE,
                posted_amount=BankTransaction.posted_amount - payment.amount,
            )
        )
