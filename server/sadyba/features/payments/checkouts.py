"""Online payments that await the payment page's confirmation."""

from collections.abc import Sequence
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import exists, func, or_, select, update

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import AnySelect
from sadyba.core.errors import ConflictError
from sadyba.core.text.formatting import format_money
from sadyba.features.ledger.announcements import announce_payments, publish_bill_change
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Bill, Payment, PaymentItem, PaymentMethod, PaymentStatus
from sadyba.features.ledger.postings import insert_payment_items
from sadyba.features.ledger.queries import match_awaited_checkouts
from sadyba.features.ledger.status import (
    PENDING_DURATION,
    match_open_checkouts,
    match_payable_bills,
    match_pending_bills,
)
from sadyba.features.payments.operations import get_unpaid_amounts, load_chosen_bills, load_payment
from sadyba.features.payments.queries import get_payment
from sadyba.features.payments.schemas import CheckoutResponse, PaymentCreate
from sadyba.features.towns.models import Town


def require_url_template(town_id: UUID) -> str:
    template = db.session.get_one(Town, town_id).payment_url_template
    if not template:
        message = _("Online payment isn't set up yet. Please contact the management.")
        raise ConflictError("payments_not_configured", message)
    return template


def select_chosen_bill_ids(payment: Payment) -> AnySelect:
    return select(PaymentItem.bill_id).where(PaymentItem.payment_id == payment.id)


def update_pending_bills(payment: Payment) -> None:
    """Keep each bill of `payment` pending until the last of its open checkouts expires."""
    pending_until = (
        select(func.max(Payment.created_at) + PENDING_DURATION)
        .join(PaymentItem, PaymentItem.payment_id == Payment.id)
        .where(PaymentItem.bill_id == Bill.id, Payment.status == PaymentStatus.PENDING)
        .scalar_subquery()
    )
    db.session.execute(
        update(Bill)
        .where(Bill.id.in_(select_chosen_bill_ids(payment)))
        .values(pending_until=pending_until)
        .execution_options(synchronize_session=False)
    )


def require_no_open_checkout(actor: Actor, bills: Sequence[Bill]) -> None:
    if bills:
        has_checkout = exists().where(
            Bill.id.in_([bill.id for bill in bills]), match_pending_bills()
        )
    else:
        has_checkout = exists().where(
            Payment.household_id == actor.household_id,
            match_open_checkouts(),
            match_awaited_checkouts(),
        )
    if db.session.scalar(select(has_checkout)):
        message = _(
            "This payment has already been started. If it went through, you would pay twice."
        )
        raise ConflictError("payment_pending", message)


def create_checkout(actor: Actor, fields: PaymentCreate) -> UUID:
    claim = claim_record_id(Payment, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    lock_ledger(actor.town_id)
    bills = load_chosen_bills(actor, fields)
    require_url_template(actor.town_id)
    if not fields.is_confirmed:
        require_no_open_checkout(actor, bills)
    bill_amounts = get_unpaid_amounts(bills)
    payment = Payment(
        id=claim.record_id,
        town_id=actor.town_id,
        house_id=actor.house_id,
        household_id=actor.household_id,
        method=PaymentMethod.ONLINE,
        status=PaymentStatus.PENDING,
        amount=fields.amount or sum(bill_amounts.values()),
        created_by=actor.id,
    )
    db.session.add(payment)
    db.session.flush()
    insert_payment_items({payment.id: bill_amounts})
    update_pending_bills(payment)
    publish_bill_change(payment.town_id, [payment.household_id])
    return payment.id


def get_checkout(actor: Actor, payment_id: UUID) -> CheckoutResponse:
    payment = get_payment(actor, payment_id)
    payment_url = (
        require_url_template(actor.town_id)
        .replace("{paymentId}", str(payment.id))
        .replace("{amount}", str(payment.amount))
    )
    return CheckoutResponse(**dict(payment), payment_url=payment_url)


def end_checkout(payment: Payment, status: PaymentStatus) -> None:
    payment.status = status
    db.session.flush()
    update_pending_bills(payment)
    publish_bill_change(payment.town_id, [payment.household_id])


def abandon_checkout(payment: Payment, status: PaymentStatus) -> None:
    """End a pending checkout, and tell the household if that leaves something for it to pay."""
    if payment.status is not PaymentStatus.PENDING:
        return
    end_checkout(payment, status)
    bill_ids = select_chosen_bill_ids(payment)
    has_payable_bill = exists().where(Bill.id.in_(bill_ids), match_payable_bills())
    if db.session.scalar(select(or_(has_payable_bill, ~bill_ids.exists()))):
        announce_payments(payment.town_id, [payment.id], lambda: _("Payment not confirmed"))


def cancel_checkout(actor: Actor, payment_id: UUID) -> None:
    """Stop waiting for the payment. If its money still arrives, it is credited."""
    lock_ledger(actor.town_id)
    payment = load_payment(actor, payment_id)
    if payment.paid_at:
        raise ConflictError("payment_received", _("This payment has already arrived."))
    if payment.status is not PaymentStatus.PENDING:
        return
    end_checkout(payment, PaymentStatus.CANCELLED)
    change = AuditChange(
        "payment.cancelled",
        lambda: _(
            "An attempt to pay %(amount)s was cancelled", amount=format_money(payment.amount)
        ),
        payment.id,
        payment.house_id,
        before={"status": PaymentStatus.PENDING},
        after={"status": PaymentStatus.CANCELLED},
    )
    record_change(actor, change)
