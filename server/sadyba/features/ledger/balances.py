"""Derives balances and debts from the records. No total is stored."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Subquery, func, select, union_all

from sadyba.core.db.database import db
from sadyba.features.ledger.models import Adjustment, Bill, Payment, PaymentStatus
from sadyba.features.ledger.status import IS_OPEN, IS_VOID, UNPAID_AMOUNT, sum_kopecks

HouseholdId = SQLColumnExpression[UUID] | UUID | None

IS_RECEIVED = Payment.status == PaymentStatus.SUCCEEDED
IS_ACTIVE_ADJUSTMENT = Adjustment.reversed_at.is_(None)
UNALLOCATED_ADJUSTMENT = func.abs(Adjustment.amount) - Adjustment.allocated_amount


def select_balance(household_id: HouseholdId) -> ColumnElement[int]:
    """Charges less payments, plus adjustments. Positive means that the household owes."""

    def select_total(
        model: type[Bill | Payment | Adjustment], condition: ColumnElement[bool]
    ) -> ColumnElement[int]:
        total = select(sum_kopecks(model.amount))
        total = total.where(model.household_id == household_id, condition)
        return total.correlate_except(model).scalar_subquery()

    return (
        select_total(Bill, ~IS_VOID)
        - select_total(Payment, IS_RECEIVED)
        + select_total(Adjustment, IS_ACTIVE_ADJUSTMENT)
    )


def get_balance(household_id: UUID) -> int:
    return db.session.execute(select(select_balance(household_id))).scalar_one()


def build_open_debits() -> Subquery:
    """What is left to pay on each bill and each positive adjustment."""
    bills = select(
        Bill.id,
        Bill.town_id,
        Bill.house_id,
        Bill.household_id,
        UNPAID_AMOUNT.label("amount"),
        Bill.due_date,
        Bill.period,
        Bill.created_at,
    ).where(IS_OPEN)
    adjustments = select(
        Adjustment.id,
        Adjustment.town_id,
        Adjustment.house_id,
        Adjustment.household_id,
        UNALLOCATED_ADJUSTMENT,
        Adjustment.effective_on,
        func.to_char(Adjustment.effective_on, "YYYY-MM"),
        Adjustment.created_at,
    ).where(IS_ACTIVE_ADJUSTMENT, Adjustment.allocated_amount < Adjustment.amount)
    return union_all(bills, adjustments).subquery("open_debits")


def build_open_credits() -> Subquery:
    """What is left to allocate of each payment and each negative adjustment."""
    payments = select(
        Payment.id,
        Payment.household_id,
        (Payment.amount - Payment.allocated_amount).label("amount"),
        Payment.paid_on,
        Payment.paid_at,
    ).where(IS_RECEIVED, Payment.allocated_amount < Payment.amount)
    adjustments = select(
        Adjustment.id,
        Adjustment.household_id,
        UNALLOCATED_ADJUSTMENT,
        Adjustment.effective_on,
        Adjustment.created_at,
    ).where(IS_ACTIVE_ADJUSTMENT, Adjustment.allocated_amount < -Adjustment.amount)
    return union_all(payments, adjustments).subquery("open_credits")


OPEN_DEBITS = build_open_debits()
OPEN_CREDITS = build_open_credits()


def select_owed_amount(
    household_id: HouseholdId, *conditions: ColumnElement[bool]
) -> ColumnElement[int]:
    """Sum the household's OPEN_DEBITS that match `conditions`, pending bills included."""
    total = select(sum_kopecks(OPEN_DEBITS.c.amount))
    total = total.where(OPEN_DEBITS.c.household_id == household_id, *conditions)
    return total.correlate_except(OPEN_DEBITS).scalar_subquery()


def select_debt(household_id: HouseholdId, today: date) -> ColumnElement[int]:
    """A debt is what is past due."""
    return select_owed_amount(household_id, OPEN_DEBITS.c.due_date < today)
