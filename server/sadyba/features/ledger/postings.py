"""Posts and reverses payments. The caller holds `lock_ledger`."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, record_changes
from sadyba.core.db.bulk import insert_rows, match_ids
from sadyba.core.db.database import db
from sadyba.core.text.formatting import format_money
from sadyba.core.time.clock import get_now
from sadyba.features.ledger.allocation import allocate_credit, release_allocations
from sadyba.features.ledger.announcements import announce_payments
from sadyba.features.ledger.balances import IS_RECEIVED
from sadyba.features.ledger.entries import NewEntry, exclude_recorded
from sadyba.features.ledger.models import Payment, PaymentItem, PaymentMethod, PaymentStatus


@dataclass(frozen=True, kw_only=True)
class NewPayment(NewEntry):
    method: PaymentMethod
    paid_on: date
    note: str | None = None
    transaction_id: str | None = None
    # The bills that the payer chose, by id, with what was left to pay on each.
    bill_amounts: Mapping[UUID, int] = field(default_factory=dict)


def get_method_name(method: PaymentMethod) -> str:
    match method:
        case PaymentMethod.ONLINE:
            return _("Online payment")
        case PaymentMethod.CASH:
            return _("Cash payment")
        case PaymentMethod.BANK:
            return _("Bank transfer")


def insert_payment_items(bill_amounts_by_payment: Mapping[UUID, Mapping[UUID, int]]) -> None:
    rows = [
        {"payment_id": payment_id, "bill_id": bill_id, "amount": amount}
        for payment_id, bill_amounts in bill_amounts_by_payment.items()
        for bill_id, amount in bill_amounts.items()
    ]
    insert_rows(PaymentItem, rows)


def build_posting_change(payment: Payment | NewPayment, house_id: UUID) -> AuditChange:
    return AuditChange(
        "payment.posted",
        lambda: _("A payment of %(amount)s was recorded", amount=format_money(payment.amount)),
        payment.id,
        house_id,
        after={"amount": payment.amount, "method": payment.method, "paidOn": payment.paid_on},
    )


def post_payments(actor: Actor, payments: Sequence[NewPayment]) -> list[UUID]:
    """Credit `payments` and notify their households. Return the ids of those that are new.

    A payment whose `id` is already stored is skipped, even if it has been reversed since.
    """
    payments = exclude_recorded(Payment, payments)
    if not payments:
        return []
    now = get_now()
    rows = [
        {
            **payment.build_row(now),
            "method": payment.method,
            "status": PaymentStatus.SUCCEEDED,
            "created_by": actor.id,
            "note": payment.note,
            "transaction_id": payment.transaction_id,
            "paid_on": payment.paid_on,
            "paid_at": now,
        }
        for payment in payments
    ]
    insert_rows(Payment, rows)
    insert_payment_items({payment.id: payment.bill_amounts for payment in payments})
    changes = (build_posting_change(payment, payment.house.id) for payment in payments)
    record_changes(actor.town_id, actor.id, changes)
    allocate_credit(actor.town_id, {payment.get_household_id() for payment in payments})
    payment_ids = [payment.id for payment in payments]
    announce_payments(actor.town_id, payment_ids, lambda: _("Payment received"))
    return payment_ids


def build_reversal_change(payment: Payment) -> AuditChange:
    return AuditChange(
        "payment.undone",
        lambda: _("A payment of %(amount)s was undone", amount=format_money(payment.amount)),
        payment.id,
        payment.house_id,
        before={"status": PaymentStatus.SUCCEEDED, "amount": payment.amount},
        after={"status": PaymentStatus.UNDONE},
    )


def reverse_payments(actor: Actor, payment_ids: Iterable[UUID]) -> None:
    """Undo those of `payment_ids` that have succeeded, and notify their households."""
    payments = db.session.scalars(
        select(Payment).where(
            Payment.town_id == actor.town_id, match_ids(Payment.id, payment_ids), IS_RECEIVED
        )
    ).all()
    if not payments:
        return
    household_ids = {payment.household_id for payment in payments}
    release_allocations(
        household_ids, min(payment.paid_at for payment in payments if payment.paid_at)
    )
    for payment in payments:
        payment.status = PaymentStatus.UNDONE
        payment.undone_by = actor.id
        payment.undone_at = get_now()
    record_changes(actor.town_id, actor.id, map(build_reversal_change, payments))
    allocate_credit(actor.town_id, household_ids)
    undone_ids = [payment.id for payment in payments]
    announce_payments(actor.town_id, undone_ids, lambda: _("Payment record removed"))
