"""Stores the matches of matching.py, and the paid and allocated amounts that follow from them.

Every write to money ends with `allocate_credit`. One that changes or withdraws a record starts
with `release_allocations`. The caller holds `lock_ledger`.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    SQLColumnExpression,
    delete,
    select,
)

from sadyba.core.db.bulk import insert_rows, match_ids, update_rows
from sadyba.core.db.database import db
from sadyba.features.ledger.announcements import publish_bill_change
from sadyba.features.ledger.balances import OPEN_CREDITS, OPEN_DEBITS
from sadyba.features.ledger.matching import Credit, Debit, OpenItem, match_account
from sadyba.features.ledger.models import Adjustment, Allocation, Bill, Payment, PaymentItem


def list_allocations(column: SQLColumnExpression[UUID], ids: set[UUID]) -> Sequence[Any]:
    """List the allocations whose `column` is in `ids`, oldest first."""
    statement = (
        select(Allocation.__table__, Payment.id.label("payment_id"))
        .outerjoin(Payment, Payment.id == Allocation.credit_id)
        .where(match_ids(column, ids))
        .order_by(Allocation.matched_at, Payment.paid_at, Allocation.credit_id)
    )
    return db.session.execute(statement).all()


def build_bill_row(bill_id: UUID, amount: int, allocations: list[Any]) -> dict[str, Any]:
    paid_amount = sum(allocation.amount for allocation in allocations)
    row = {"id": bill_id, "paid_amount": paid_amount, "paid_at": None, "payment_id": None}
    if paid_amount == amount:
        payment_ids = [allocation.payment_id for allocation in allocations if allocation.payment_id]
        row["paid_at"] = allocations[-1].matched_at
        row["payment_id"] = payment_ids[-1] if payment_ids else None
    return row


def update_allocated_amounts(credit_ids: set[UUID], debit_ids: set[UUID]) -> None:
    """Sum in Python, since a subquery for each row is planned badly after a large insert."""
    allocations_by_record: dict[UUID, list[Any]] = {key: [] for key in credit_ids | debit_ids}
    for allocation in list_allocations(Allocation.credit_id, credit_ids):
        allocations_by_record[allocation.credit_id].append(allocation)
    for allocation in list_allocations(Allocation.debit_id, debit_ids):
        allocations_by_record[allocation.debit_id].append(allocation)

    bills = db.session.execute(select(Bill.id, Bill.amount).where(match_ids(Bill.id, debit_ids)))
    update_rows(
        Bill, [build_bill_row(key, amount, allocations_by_record.pop(key)) for key, amount in bills]
    )
    # Each remaining id is in one of these two tables.
    rows = [
        {"id": key, "allocated_amount": sum(allocation.amount for allocation in allocations)}
        for key, allocations in allocations_by_record.items()
    ]
    update_rows(Payment, rows)
    update_rows(Adjustment, rows)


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
