"""The payments that the office records and undoes by hand."""

from collections.abc import Sequence
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import OFFICE, Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import build_household_scope, load_record
from sadyba.core.errors import ConflictError, InvalidFieldError, NotFoundError
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Bill, Payment, PaymentMethod
from sadyba.features.ledger.operations import resolve_entry_day
from sadyba.features.ledger.postings import NewPayment, post_payments, reverse_payments
from sadyba.features.ledger.queries import build_bill_scope, resolve_household_id
from sadyba.features.payments.schemas import ManualPaymentCreate, PaymentFields
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house


def load_payment(actor: Actor, payment_id: UUID) -> Payment:
    return load_record(
        Payment, Payment.id == payment_id, build_household_scope(Payment, actor, OFFICE)
    )


def load_chosen_bills(actor: Actor, fields: PaymentFields) -> Sequence[Bill]:
    if not fields.bill_ids and fields.amount is None:
        raise InvalidFieldError("amount", _("Enter an amount."))
    statement = select(Bill).where(Bill.id.in_(fields.bill_ids), build_bill_scope(actor))
    bills = db.session.scalars(statement).all()
    if len(bills) != len(set(fields.bill_ids)):
        raise NotFoundError
    if len({bill.household_id for bill in bills}) > 1:
        raise InvalidFieldError("billIds", _("Choose bills of one house."))
    for bill in bills:
        if bill.paid_at:
            raise ConflictError("bill_paid", _("This bill is already paid."))
        if bill.voided_at:
            raise ConflictError("bill_void", _("This bill has been cancelled."))
    return bills


def get_unpaid_amounts(bills: Sequence[Bill]) -> dict[UUID, int]:
    return {bill.id: bill.amount - bill.paid_amount for bill in bills}


def resolve_account(
    actor: Actor, fields: ManualPaymentCreate, bills: Sequence[Bill]
) -> tuple[House, UUID]:
    """Return the house and the household id that `bills` or else `fields` name."""
    if bills:
        if fields.house_id not in (None, bills[0].house_id):
            raise InvalidFieldError("billIds", _("Choose bills of one house."))
        return load_house(actor, bills[0].house_id), bills[0].household_id
    if fields.house_id is None:
        raise InvalidFieldError("houseId", _("Choose a house."))
    house = load_house(actor, fields.house_id)
    return house, resolve_household_id(actor, house, fields.household_id)


def create_manual_payment(actor: Actor, fields: ManualPaymentCreate) -> UUID:
    claim = claim_record_id(Payment, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    lock_ledger(actor.town_id)
    bills = load_chosen_bills(actor, fields)
    house, household_id = resolve_account(actor, fields, bills)
    bill_amounts = get_unpaid_amounts(bills)
    payment = NewPayment(
        id=claim.record_id,
        house=house,
        household_id=household_id,
        amount=fields.amount or sum(bill_amounts.values()),
        method=fields.method,
        paid_on=resolve_entry_day(actor, fields.paid_on, "paidOn"),
        note=fields.note,
        bill_amounts=bill_amounts,
    )
    post_payments(actor, [payment])
    return payment.id


def undo_payment(actor: Actor, payment_id: UUID) -> None:
    lock_ledger(actor.town_id)
    if load_payment(actor, payment_id).method is PaymentMethod.ONLINE:
        raise ConflictError("online_payment", _("Only a cash or bank payment can be undone."))
    reverse_payments(actor, [payment_id])
