"""Stores and applies the payment page's webhooks, which repeat and arrive out of order."""

from uuid import UUID
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from pydantic import ValidationError
from sqlalchemy import func, select

from sadyba.core.db.audit import record_changes
from sadyba.core.db.database import db, get_one
from sadyba.core.http.validation import convert_validation_error
from sadyba.core.http.webhooks import accept_delivery
from sadyba.core.text.formatting import format_money
from sadyba.core.time.clock import get_now, get_today
from sadyba.features.ledger.allocation import allocate_credit
from sadyba.features.ledger.announcements import get_payment_path, notify_household
from sadyba.features.ledger.closing import forward_late_payment
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Payment, PaymentMethod, PaymentStatus
from sadyba.features.ledger.postings import build_posting_change, insert_payment_items
from sadyba.features.payments.checkouts import abandon_checkout, update_pending_bills
from sadyba.features.payments.models import PaymentConfirmation, PaymentEventType, ReviewReason
from sadyba.features.payments.reviews import announce_review, load_bill_amounts
from sadyba.features.payments.schemas import PaymentEvent, PaymentEventData, WebhookEnvelope
from sadyba.features.towns.models import Town

CURRENCY = "UAH"


def parse_event(body: bytes) -> PaymentEvent | None:
    """Return None for an event type that does not concern payments."""
    try:
        if WebhookEnvelope.model_validate_json(body).type not in list(PaymentEventType):
            return None
        return PaymentEvent.model_validate_json(body)
    except ValidationError as error:
        raise convert_validation_error(error) from None


def find_online_payment(town_id: UUID, reported_payment_id: str) -> Payment | None:
    try:
        payment_id = UUID(reported_payment_id)
    except ValueError:
        return None
    return db.session.scalar(
        select(Payment).where(
            Payment.id == payment_id,
            Payment.town_id == town_id,
            Payment.method == PaymentMethod.ONLINE,
        )
    )


def list_earlier_successes(town_id: UUID, data: PaymentEventData) -> list[PaymentConfirmation]:
    """Find the same transaction under other `webhook-id`s, by its id or else by its amount."""
    confirmations = db.session.scalars(
        select(PaymentConfirmation).where(
            PaymentConfirmation.town_id == town_id,
            func.lower(PaymentConfirmation.reported_payment_id) == data.payment_id.lower(),
            PaymentConfirmation.event_type == PaymentEventType.SUCCEEDED,
        )
    )
    return [
        earlier
        for earlier in confirmations
        if (
            earlier.transaction_id == data.transaction_id
            if earlier.transaction_id and data.transaction_id
            else earlier.amount == data.amount
        )
    ]


def find_defect(report: PaymentEventData | PaymentConfirmation) -> ReviewReason | None:
    if (report.currency or "").upper() != CURRENCY:
        return ReviewReason.WRONG_CURRENCY
    return ReviewReason.WRONG_AMOUNT if (report.amount or 0) <= 0 else None


def copy_checkout(checkout: Payment) -> Payment:
    """Return a new payment, for a further transaction of a `checkout` that has succeeded."""
    names = ("town_id", "house_id", "household_id", "method", "status", "amount", "created_by")
    payment = Payment(**{name: getattr(checkout, name) for name in names})
    db.session.add(payment)
    db.session.flush()
    insert_payment_items({payment.id: load_bill_amounts(checkout.id)})
    return payment


def describe_receipt(amount: int, expected_amount: int | None) -> str:
    """`expected_amount` is None for a further transaction."""
    if expected_amount is None:
        return _(
            "%(amount)s arrived as a second payment and is credited to your account.",
            amount=format_money(amount),
        )
    if amount == expected_amount:
        return format_money(amount)
    return _(
        "%(amount)s arrived instead of %(expected)s and is credited to your account.",
        amount=format_money(amount),
        expected=format_money(expected_amount),
    )


def credit_transaction(
    town: Town, checkout: Payment, amount: int, transaction_id: str | None
) -> None:
    expected_amount = None if checkout.paid_at else checkout.amount
    payment = copy_checkout(checkout) if checkout.paid_at else checkout
    today = get_today(ZoneInfo(town.timezone))
    payment.amount = amount
    payment.transaction_id = transaction_id
    payment.paid_on = today
    payment.paid_at = get_now()
    payment.status = PaymentStatus.SUCCEEDED
    allocate_credit(town.id, [payment.household_id])
    update_pending_bills(payment)
    record_changes(town.id, None, [build_posting_change(payment, payment.house_id)])
    forward_late_payment(payment, today)
    notify_household(
        payment,
        get_payment_path(payment.id),
        lambda: _("Payment received"),
        lambda: describe_receipt(amount, expected_amount),
    )


def apply_success(
    town: Town, checkout: Payment | None, data: PaymentEventData
) -> ReviewReason | None:
    """Credit what arrived, once, or return why a person must review it."""
    defect = find_defect(data)
    earlier_defects = [find_defect(earlier) for earlier in list_earlier_successes(town.id, data)]
    if None in earlier_defects or defect in earlier_defects:
        return None
    if checkout is None:
        return ReviewReason.UNKNOWN_PAYMENT
    if defect is None and data.amount:
        credit_transaction(town, checkout, data.amount, data.transaction_id)
    return defect


def process_webhook(town_id: UUID, body: bytes) -> None:
    town = get_one(select(Town).where(Town.id == town_id))
    if not accept_delivery(town.id, "payments", town.payments_webhook_secret):
        return
    event = parse_event(body)
    if event is None:
        return

    lock_ledger(town.id)
    payment = find_online_payment(town.id, event.data.payment_id)
    review_reason = None
    if event.type is PaymentEventType.SUCCEEDED:
        review_reason = apply_success(town, payment, event.data)
    elif payment:
        abandon_checkout(payment, PaymentStatus.FAILED)
    db.session.add(
        PaymentConfirmation(
            town_id=town.id,
            event_type=event.type,
            occurred_at=event.timestamp,
            reported_payment_id=event.data.payment_id,
            payment_id=payment and payment.id,
            transaction_id=event.data.transaction_id,
            amount=event.data.amount,
            currency=event.data.currency,
            review_reason=review_reason,
        )
    )
    if review_reason:
        announce_review(town.id)
