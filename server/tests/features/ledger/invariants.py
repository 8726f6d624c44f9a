"""What must hold for the stored ledger after any sequence of writes."""

from collections import Counter

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.features.ledger.models import Adjustment, Allocation, Bill, Payment


def load_allocations(session=db.session):
    return {
        (row.credit_id, row.debit_id): row.amount for row in session.scalars(select(Allocation))
    }


def assert_ledger_is_consistent(session=db.session):
    """No record is over-allocated, and no account has both an open debt and unused credit."""
    allocated = Counter()
    for (credit_id, debit_id), amount in load_allocations(session).items():
        allocated.update({credit_id: amount, debit_id: amount})
    debtors, creditors = set(), set()

    def check_record(record, stored_amount, signed_amount):
        assert stored_amount == allocated[record.id] <= abs(signed_amount)
        if stored_amount < abs(signed_amount):
            (debtors if signed_amount > 0 else creditors).add(record.household_id)

    for bill in session.scalars(select(Bill)):
        check_record(bill, bill.paid_amount, 0 if bill.voided_at else bill.amount)
        assert (bill.paid_at is not None) == (bill.paid_amount == bill.amount)
    for payment in session.scalars(select(Payment)):
        check_record(
            payment,
            payment.allocated_amount,
            -payment.amount if payment.status == "succeeded" else 0,
        )
    for adjustment in session.scalars(select(Adjustment)):
        check_record(
            adjustment,
            adjustment.allocated_amount,
            0 if adjustment.reversed_at else adjustment.amount,
        )
    assert debtors & creditors == set()
