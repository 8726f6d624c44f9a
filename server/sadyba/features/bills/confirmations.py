"""Stores and applies the payment page's webhooks, which repeat and arrive out of order."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.database import db, get_one
from sadyba.core.db.queries import load_record
from sadyba.core.http.validation import convert_validation_error
from sadyba.core.http.webhooks import accept_delivery
from sadyba.core.time.clock import get_now
from sadyba.features.bills.announcements import announce_review, publish_bill_change
from sadyba.features.bills.models import (
    Bill,
    Payment,
    PaymentConfirmation,
    PaymentEventType,
    PaymentItem,
    PaymentMethod,
    PaymentStatus,
    ReviewReason,
)
from sadyba.features.bills.operations import lock_bills
from sadyba.features.bills.payment_schemas import (
    PaymentEvent,
    PaymentEventData,
    PaymentReviewResolution,
    WebhookEnvelope,
)
from sadyba.features.bills.payments import load_bills, release_bills, settle_payment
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


def is_repeated_success(town_id: UUID, data: PaymentEventData) -> bool:
    """Detect a success that was already reported, under another `webhook-id`."""
    earlier_successes = select(PaymentConfirmation.id).where(
        PaymentConfirmation.town_id == town_id,
        PaymentConfirmation.event_type == PaymentEventType.SUCCEEDED,
        PaymentConfirmation.reported_payment_id == data.payment_id,
        PaymentConfirmation.transaction_id == data.transaction_id,
        PaymentConfirmation.amount == data.amount,
        PaymentConfirmation.currency == data.currency,
    )
    return db.session.scalar(earlier_successes.limit(1)) is not None


def load_item_amounts(payment: Payment) -> dict[UUID, int]:
    items = db.session.scalars(select(PaymentItem).where(PaymentItem.payment_id == payment.id))
    return {item.bill_id: item.amount for item in items}


def find_mismatch(
    payment: Payment, bills: Sequence[Bill], item_amounts: dict[UUID, int], data: PaymentEventData
) -> ReviewReason | None:
    if (data.currency or "").upper() != CURRENCY:
        return ReviewReason.WRONG_CURRENCY
    if data.amount != payment.amount:
        return ReviewReason.WRONG_AMOUNT
    if any(bill.paid_at for bill in bills):
        return ReviewReason.ALREADY_PAID
    if any(bill.voided_at or bill.amount != item_amounts[bill.id] for bill in bills):
        return ReviewReason.BILL_CHANGED
    return None


def apply_success(payment: Payment | None, data: PaymentEventData) -> ReviewReason | None:
    """Pay the bills of `payment`, or return why a manager must review it instead."""
    if payment is None:
        return ReviewReason.UNKNOWN_PAYMENT
    item_amounts = load_item_amounts(payment)
    bills = load_bills(Bill.id.in_(item_amounts))
    review_reason = find_mismatch(payment, bills, item_amounts, data)
    if review_reason is None:
        payment.transaction_id = data.transaction_id
        settle_payment(payment, bills)
    return review_reason


def apply_failure(payment: Payment | None) -> None:
    if payment is None or payment.status is not PaymentStatus.PENDING:
        return
    payment.status = PaymentStatus.FAILED
    bills = load_bills(
        (Bill.house_id == payment.house_id) & (Bill.pending_payment_id == payment.id)
    )
    if bills:
        release_bills(payment, bills)


def process_webhook(town_id: UUID, body: bytes) -> None:
    town = get_one(select(Town).where(Town.id == town_id))
    if not accept_delivery(town.id, "payments", town.payments_webhook_secret):
        return
    event = parse_event(body)
    if event is None:
        return

    lock_bills(town.id)
    payment = find_online_payment(town.id, event.data.payment_id)
    review_reason = None
    if event.type is PaymentEventType.FAILED:
        apply_failure(payment)
    elif not is_repeated_success(town.id, event.data):
        review_reason = apply_success(payment, event.data)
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


def resolve_review(actor: Actor, review_id: UUID, resolution: PaymentReviewResolution) -> None:
    review = load_record(
        PaymentConfirmation,
        PaymentConfirmation.id == review_id,
        PaymentConfirmation.town_id == actor.town_id,
        PaymentConfirmation.review_reason.is_not(None),
        lock=True,
    )
    if review.resolved_at:
        return
    review.resolved_at = get_now()
    review.resolved_by = actor.id
    review.resolution_note = resolution.note
    publish_bill_change(actor.town_id, [])
