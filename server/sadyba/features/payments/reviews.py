"""The confirmations that could not be credited without a person."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import OFFICE, Actor
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.database import db
from sadyba.core.db.queries import load_record
from sadyba.core.time.clock import get_now
from sadyba.features.ledger.announcements import publish_bill_change
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Payment, PaymentItem, PaymentMethod, PaymentStatus
from sadyba.features.ledger.postings import NewPayment, post_payments
from sadyba.features.notifications.audiences import match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.payments.checkouts import end_checkout
from sadyba.features.payments.models import PaymentConfirmation
from sadyba.features.payments.schemas import PaymentReviewResolution, ReviewCredit
from sadyba.features.towns.operations import load_house

REVIEWS_PATH = "/payment-reviews"


def announce_review(town_id: UUID) -> None:
    content = NotificationContent(
        NotificationCategory.BILLS,
        REVIEWS_PATH,
        lambda: _("A payment needs review"),
        lambda: _("The payment page confirmed a payment that couldn't be credited."),
    )
    notify_users(town_id, match_roles(OFFICE), content)
    publish_bill_change(town_id, [])


def load_bill_amounts(payment_id: UUID) -> dict[UUID, int]:
    items = db.session.scalars(select(PaymentItem).where(PaymentItem.payment_id == payment_id))
    return {item.bill_id: item.amount for item in items}


def credit_review(actor: Actor, review: PaymentConfirmation, credit: ReviewCredit) -> None:
    """Post a bank payment, because that can be undone if the house was the wrong one."""
    house = load_house(actor, credit.house_id)
    checkout = db.session.get(Payment, review.payment_id) if review.payment_id else None
    if checkout and checkout.house_id != house.id:
        checkout = None
    if checkout and checkout.status is PaymentStatus.PENDING:
        end_checkout(checkout, PaymentStatus.CANCELLED)
    payment = NewPayment(
        house=house,
        household_id=checkout.household_id if checkout else None,
        amount=credit.amount,
        method=PaymentMethod.BANK,
        paid_on=review.created_at.astimezone(actor.timezone).date(),
        transaction_id=review.transaction_id,
        bill_amounts=load_bill_amounts(checkout.id) if checkout else {},
    )
    post_payments(actor, [payment])


def resolve_review(actor: Actor, review_id: UUID, resolution: PaymentReviewResolution) -> None:
    lock_ledger(actor.town_id)
    review = load_record(
        PaymentConfirmation,
        PaymentConfirmation.id == review_id,
        PaymentConfirmation.town_id == actor.town_id,
        PaymentConfirmation.review_reason.is_not(None),
    )
    if review.resolved_at:
        return
    if resolution.credit:
        credit_review(actor, review, resolution.credit)
    review.resolved_at = get_now()
    review.resolved_by = actor.id
    review.resolution_note = resolution.note
    change = AuditChange(
        "payment_review.resolved",
        lambda: _("The review of an online payment was closed"),
        review.id,
        after={"amount": review.amount, "currency": review.currency, "credit": resolution.credit},
    )
    record_change(actor, change)
    publish_bill_change(actor.town_id, [])
