"""The statuses that follow from timestamps, as SQL expressions for every read and write."""

from datetime import date, timedelta
from enum import StrEnum

from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, and_, case, cast, func, or_

from sadyba.core.time.clock import get_now
from sadyba.features.ledger.models import Bill, Payment, PaymentStatus

PENDING_DURATION = timedelta(hours=48)


class BillStatus(StrEnum):
    UNPAID = "unpaid"
    PENDING = "pending"
    PAID = "paid"
    OVERDUE = "overdue"
    VOID = "void"


IS_VOID = Bill.voided_at.is_not(None)
IS_PAID = Bill.paid_at.is_not(None)
IS_OPEN = and_(Bill.paid_at.is_(None), Bill.voided_at.is_(None))
UNPAID_AMOUNT = Bill.amount - Bill.paid_amount


def match_pending_bills() -> ColumnElement[bool]:
    return and_(IS_OPEN, Bill.pending_until > get_now())


def match_payable_bills() -> ColumnElement[bool]:
    """Match the open bills that have no open checkout."""
    return and_(IS_OPEN, or_(Bill.pending_until.is_(None), Bill.pending_until <= get_now()))


def match_bill_status(status: BillStatus, today: date) -> ColumnElement[bool]:
    return {
        BillStatus.VOID: IS_VOID,
        BillStatus.PAID: IS_PAID,
        BillStatus.PENDING: match_pending_bills(),
        BillStatus.OVERDUE: and_(match_payable_bills(), Bill.due_date < today),
        BillStatus.UNPAID: and_(match_payable_bills(), Bill.due_date >= today),
    }[status]


def select_bill_status(today: date) -> ColumnElement[str]:
    return case(
        (IS_VOID, BillStatus.VOID.value),
        (IS_PAID, BillStatus.PAID.value),
        (match_pending_bills(), BillStatus.PENDING.value),
        (Bill.due_date < today, BillStatus.OVERDUE.value),
        else_=BillStatus.UNPAID.value,
    )


def select_payment_status() -> ColumnElement[str]:
    is_expired = and_(
        Payment.status == PaymentStatus.PENDING, Payment.created_at <= get_now() - PENDING_DURATION
    )
    return case((is_expired, PaymentStatus.EXPIRED.value), else_=Payment.status)


def match_open_checkouts() -> ColumnElement[bool]:
    return and_(
        Payment.status == PaymentStatus.PENDING, Payment.created_at > get_now() - PENDING_DURATION
    )


def sum_kopecks(
    amount: SQLColumnExpression[int], *conditions: ColumnElement[bool]
) -> ColumnElement[int]:
    """Sum `amount` over the rows that match `conditions`. The sum of no rows is 0."""
    return cast(func.coalesce(func.sum(amount).filter(*conditions), 0), BigInteger)
