"""The statuses that follow from timestamps, as SQL expressions for every read and write."""

from datetime import timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, and_, case, func, or_

from sadyba.core.db.queries import NOW, TODAY
from sadyba.features.bills.models import Bill, Payment, PaymentConfirmation, PaymentStatus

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
IS_PENDING = Bill.pending_until > NOW
# Unpaid or overdue.
IS_DUE = and_(IS_OPEN, or_(Bill.pending_until.is_(None), ~IS_PENDING))
IS_OVERDUE = and_(IS_DUE, Bill.due_date < TODAY)

BILL_STATUS_CONDITIONS = {
    BillStatus.VOID: IS_VOID,
    BillStatus.PAID: IS_PAID,
    BillStatus.PENDING: and_(IS_OPEN, IS_PENDING),
    BillStatus.OVERDUE: IS_OVERDUE,
    BillStatus.UNPAID: and_(IS_DUE, Bill.due_date >= TODAY),
}
BILL_STATUS = case(
    *((condition, status.value) for status, condition in BILL_STATUS_CONDITIONS.items())
)

IS_EXPIRED_PAYMENT = and_(
    Payment.status == PaymentStatus.PENDING, Payment.created_at <= NOW - PENDING_DURATION
)
PAYMENT_STATUS = case((IS_EXPIRED_PAYMENT, PaymentStatus.EXPIRED.value), else_=Payment.status)

IS_OPEN_REVIEW = and_(
    PaymentConfirmation.review_reason.is_not(None), PaymentConfirmation.resolved_at.is_(None)
)


def sum_amounts(condition: ColumnElement[bool]) -> ColumnElement[int]:
    """Sum the bills that match `condition`, in kopecks."""
    return func.coalesce(func.sum(Bill.amount).filter(condition), 0)
