from uuid import UUID

from flask import request

from sadyba.core.access import HOUSEHOLD, OFFICE, Actor, Anonymous
from sadyba.core.db.pagination import Page
from sadyba.core.http.router import Router
from sadyba.features.payments import checkouts, confirmations, operations, queries, reviews
from sadyba.features.payments.schemas import (
    CheckoutResponse,
    ManualPaymentCreate,
    PaymentCreate,
    PaymentListQuery,
    PaymentResponse,
    PaymentReviewListQuery,
    PaymentReviewResolution,
    PaymentReviewResponse,
)

READERS = HOUSEHOLD | OFFICE

routes = Router("payments")


@routes.get("/payments", access=READERS)
def list_payments(actor: Actor, query: PaymentListQuery) -> Page[PaymentResponse]:
    return queries.list_payments(actor, query)


@routes.post("/payments", access=HOUSEHOLD, status=201)
def create_payment(actor: Actor, json: PaymentCreate) -> CheckoutResponse:
    """Answers 409 `payment_pending` while another checkout is open, unless `isConfirmed`."""
    return checkouts.get_checkout(actor, checkouts.create_checkout(actor, json))


@routes.post("/payments/manual", access=OFFICE, status=201)
def create_manual_payment(actor: Actor, json: ManualPaymentCreate) -> PaymentResponse:
    return queries.get_payment(actor, operations.create_manual_payment(actor, json))


@routes.get("/payments/<uuid:payment_id>", access=READERS)
def get_payment(actor: Actor, payment_id: UUID) -> PaymentResponse:
    return queries.get_payment(actor, payment_id)


@routes.post("/payments/<uuid:payment_id>/undo", access=OFFICE, scope=operations.load_payment)
def undo_payment(actor: Actor, payment_id: UUID) -> PaymentResponse:
    operations.undo_payment(actor, payment_id)
    return queries.get_payment(actor, payment_id)


@routes.post("/payments/<uuid:payment_id>/cancel", access=READERS)
def cancel_payment(actor: Actor, payment_id: UUID) -> PaymentResponse:
    """Stop waiting for a checkout. If its money still arrives, it is credited."""
    checkouts.cancel_checkout(actor, payment_id)
    return queries.get_payment(actor, payment_id)


@routes.get("/payment-reviews", access=OFFICE)
def list_payment_reviews(
    actor: Actor, query: PaymentReviewListQuery
) -> Page[PaymentReviewResponse]:
    return queries.list_reviews(actor, query)


@routes.post("/payment-reviews/<uuid:review_id>/resolve", access=OFFICE)
def resolve_payment_review(
    actor: Actor, review_id: UUID, json: PaymentReviewResolution
) -> PaymentReviewResponse:
    """Take the confirmation off the review list. With `credit`, also post the money."""
    reviews.resolve_review(actor, review_id, json)
    return queries.get_review(actor, review_id)


@routes.post("/webhooks/payments/<uuid:town_id>", access=Anonymous.SIGNED, status=200)
def receive_payment_webhook(town_id: UUID) -> None:
    confirmations.process_webhook(town_id, request.get_data())
