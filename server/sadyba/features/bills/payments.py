"""Starts online payments, and records and undoes the manager's manual ones."""

from collections.abc import Sequence
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import build_household_scope, load_record
from sadyba.core.errors import ConflictError, InvalidFieldError, NotFoundError
from sadyba.core.time.clock import get_now
from sadyba.features.bills.announcements import notify_payer, publish_bill_change
from sadyba.features.bills.models import Bill, Payment, PaymentItem, PaymentMethod, PaymentStatus
from sadyba.features.bills.operations import lock_bills, require_open
from sadyba.features.bills.payment_queries import get_payment
from sadyba.features.bills.payment_schemas import (
    CheckoutResponse,
    ManualPaymentCreate,
    PaymentCreate,
)
from sadyba.features.bills.queries import build_bill_scope
from sadyba.features.bills.status import PENDING_DURATION
from sadyba.features.towns.models import House, Town


def load_payment(actor: Actor, payment_id: UUID) -> Payment:
    scope = build_household_scope(Payment, actor)
    return load_record(Payment, Payment.id == payment_id, scope)


def load_bills(condition: ColumnElement[bool]) -> Sequence[Bill]:
    return db.session.scalars(select(Bill).where(condition).order_by(Bill.utility)).all()


def load_payable_bills(actor: Actor, bill_ids: list[UUID]) -> Sequence[Bill]:
    statement = select(Bill).where(Bill.id.in_(bill_ids), build_bill_scope(actor))
    bills = db.session.scalars(statement.order_by(Bill.utility)).all()
    if len(bills) != len(set(bill_ids)):
        raise NotFoundError
    if len({bill.house_id for bill in bills}) > 1:
        raise InvalidFieldError("billIds", _("Choose bills of one house."))
    for bill in bills:
        require_open(bill)
    return bills


def add_payment(
    payment_id: UUID, user_id: UUID, method: PaymentMethod, bills: Sequence[Bill]
) -> Payment:
    payment = Payment(
        id=payment_id,
        town_id=bills[0].town_id,
        house_id=bills[0].house_id,
        household_id=bills[0].household_id,
        method=method,
        status=PaymentStatus.PENDING,
        amount=sum(bill.amount for bill in bills),
        created_by=user_id,
    )
    db.session.add(payment)
    db.session.flush()
    db.session.add_all(
        PaymentItem(payment_id=payment.id, bill_id=bill.id, amount=bill.amount) for bill in bills
    )
    return payment


def settle_payment(payment: Payment, bills: Sequence[Bill]) -> None:
    publish_bill_change(payment.town_id, [payment.household_id, bills[0].household_id])
    payment.status = PaymentStatus.SUCCEEDED
    payment.paid_at = get_now()
    for bill in bills:
        bill.clear_pending_payment()
        bill.payment_id = payment.id
        bill.paid_at = payment.paid_at
        # If the house was sold in the meantime, the paid bill belongs to the earlier household.
        bill.household_id = payment.household_id
    notify_payer(payment, bills, lambda: _("Payment received"))


def release_bills(payment: Payment, bills: Sequence[Bill]) -> None:
    """Make `bills`, which are pending on `payment`, payable again."""
    for bill in bills:
        bill.clear_pending_payment()
    publish_bill_change(payment.town_id, [bills[0].household_id])
    notify_payer(payment, bills, lambda: _("Payment not confirmed"))


def require_url_template(town_id: UUID) -> str:
    template = db.session.get_one(Town, town_id).payment_url_template
    if not template:
        message = _("Online payment isn't set up yet. Please contact the management.")
        raise ConflictError("payments_not_configured", message)
    return template


def create_payment(actor: Actor, fields: PaymentCreate) -> UUID:
    claim = claim_record_id(Payment, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    lock_bills(actor.town_id)
    bills = load_payable_bills(actor, fields.bill_ids)
    require_url_template(actor.town_id)
    payment = add_payment(claim.record_id, actor.id, PaymentMethod.ONLINE, bills)
    for bill in bills:
        bill.pending_payment_id = payment.id
        bill.pending_until = payment.created_at + PENDING_DURATION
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


def create_manual_payment(actor: Actor, fields: ManualPaymentCreate) -> UUID:
    claim = claim_record_id(Payment, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    lock_bills(actor.town_id)
    bills = load_payable_bills(actor, fields.bill_ids)
    payment = add_payment(claim.record_id, actor.id, fields.method, bills)
    payment.note = fields.note
    settle_payment(payment, bills)
    return payment.id


def undo_payment(actor: Actor, payment_id: UUID) -> None:
    lock_bills(actor.town_id)
    payment = load_payment(actor, payment_id)
    if payment.method is PaymentMethod.ONLINE:
        raise ConflictError("online_payment", _("Only a cash or bank payment can be undone."))
    if payment.status is PaymentStatus.UNDONE:
        return
    payment.status = PaymentStatus.UNDONE
    payment.undone_by = actor.id
    payment.undone_at = get_now()
    house = db.session.get_one(House, payment.house_id)
    bills = load_bills((Bill.house_id == house.id) & (Bill.payment_id == payment.id))
    for bill in bills:
        bill.payment_id = None
        bill.paid_at = None
        # Unpaid bills stay with the house, even if it has been sold since.
        bill.household_id = house.household_id
    publish_bill_change(house.town_id, [house.household_id])
    notify_payer(payment, bills, lambda: _("Payment record removed"))
