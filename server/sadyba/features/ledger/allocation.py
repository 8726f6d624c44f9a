"""Stores the matches of matching.py, and the paid and allocated amounts that follow from them.

Every write to money ends with `allocate_credit`. One that changes or withdraws a record starts
with `release_allocations`. The caller holds `lock_ledger`.
"""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, case, delete, func, or_, select, update

from sadyba.core.db.bulk import insert_rows, match_ids
from sadyba.core.db.database import db
from sadyba.features.ledger.announcements import publish_bill_change
from sadyba.features.ledger.balances import OPEN_CREDITS, OPEN_DEBITS
from sadyba.features.ledger.matching import Credit, Debit, OpenItem, match_account
from sadyba.features.ledger.models import Adjustment, Allocation, Bill, Payment, PaymentItem
from sadyba.features.ledger.status import sum_kopecks


def select_allocated_amount(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(sum_kopecks(Allocation.amount)).where(condition).scalar_subquery()


def update_allocated_amounts(credit_ids: set[UUID], debit_ids: set[UUID]) -> None:
    pays_bill = Allocation.debit_id == Bill.id
    paid_amount = select_allocated_amount(pays_bill)
    is_covered = paid_amount == Bill.amount
    paid_at = select(func.max(Allocation.matched_at)).where(pays_bill).scalar_subquery()
    last_payment_id = (
        select(Payment.id)
        .join(Allocation, Allocation.credit_id == Payment.id)
        .where(pays_bill)
        .order_by(Payment.paid_at.desc(), Payment.id)
        .limit(1)
        .scalar_subquery()
    )
    uses_payment = Allocation.credit_id == Payment.id
    uses_adjustment = or_(
        Allocation.credit_id == Adjustment.id, Allocation.debit_id == Adjustment.id
    )
    statements = [
        update(Bill)
        .where(match_ids(Bill.id, debit_ids))
        .values(
            paid_amount=paid_amount,
            paid_at=case((is_covered, paid_at)),
            payment_id=case((is_covered, last_payment_id)),
        ),
        update(Payment)
        .where(match_ids(Payment.id, credit_ids))
        .values(allocated_amount=select_allocated_amount(uses_payment)),
        update(Adjustment)
        .where(match_ids(Adjustment.id, credit_ids | debit_ids))
        .values(allocated_amount=select_allocated_amount(uses_adjustment)),
    ]
    for statement in statements:
        db.session.execute(statement.execution_options(synchronize_session=False))


def release_allocations(household_ids: Collection[UUID], since: datetime) -> None:
    """Return the accounts' allocations to their state just before `since`."""
    rows = db.session.execute(
        delete(Allocation)
        .where(match_ids(Allocation.household_id, household_ids), Allocation.matched_at >= since)
        .returning(Allocation.credit_id, Allocation.debit_id)
        .execution_options(synchronize_session=False)
    ).all()
    if rows:
        update_allocated_amounts({row.credit_id for row in rows}, {row.debit_id for row in rows})


def load_open_items(household_ids: Collection[UUID]) -> dict[UUID, list[OpenItem]]:
    """Return the open items by household id, for the households that have an open credit."""
    items: defaultdict[UUID, list[OpenItem]] = defaultdict(list)
    credits_by_id = {}
    statement = select(OPEN_CREDITS).where(match_ids(OPEN_CREDITS.c.household_id, household_ids))
    for row in db.session.execute(statement):
        credits_by_id[row.id] = Credit(row.id, row.amount, row.paid_on, row.paid_at)
        items[row.household_id].append(credits_by_id[row.id])
    if not items:
        return {}
    choices = select(PaymentItem).where(match_ids(PaymentItem.payment_id, credits_by_id))
    for choice in db.session.scalars(choices):
        credits_by_id[choice.payment_id].choices[choice.bill_id] = choice.amount
    statement = select(OPEN_DEBITS).where(match_ids(OPEN_DEBITS.c.household_id, items))
    for row in db.session.execute(statement):
        debit = Debit(row.id, row.amount, row.due_date, row.created_at, row.period)
        items[row.household_id].append(debit)
    return items


def allocate_credit(town_id: UUID, household_ids: Collection[UUID]) -> None:
    """Match the accounts' open credits with their open debits, and publish the change."""
    db.session.flush()
    rows = [
        {"household_id": household_id, **match._asdict()}
        for household_id, items in load_open_items(household_ids).items()
        for match in match_account(items)
    ]
    if rows:
        insert_rows(Allocation, rows)
        update_allocated_amounts(
            {row["credit_id"] for row in rows}, {row["debit_id"] for row in rows}
        )
    publish_bill_change(town_id, household_ids)
