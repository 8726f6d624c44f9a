from uuid import UUID

from flask import request

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor, Anonymous
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.bills import (
    confirmations,
    operations,
    payment_queries,
    payments,
    queries,
    totals,
)
from sadyba.features.bills.payment_schemas import (
    CheckoutResponse,
    ManualPaymentCreate,
    PaymentCreate,
    PaymentListQuery,
    PaymentResponse,
    PaymentReviewListQuery,
    PaymentReviewResolution,
    PaymentReviewResponse,
)
from sadyba.features.bills.schemas import (
    BillCreate,
    BillDetailResponse,
    BillListQuery,
    BillOverviewResponse,
    BillResponse,
    BillTotalsQuery,
    BillTotalsResponse,
    BillUpdate,
    DebtorResponse,
)

READERS = HOUSEHOLD | MANAGERS

routes = Router("bills")


@routes.get("/bills", access=READERS)
def list_bills(actor: Actor, query: BillListQuery) -> Page[BillResponse]:
    """By house number with `period`, otherwise the latest period first.

    Void bills are listed only for a manager, with `status=void`.
    """
    return queries.list_bills(actor, query)


@routes.post("/bills", access=MANAGERS, status=201)
def create_bill(actor: Actor, json: BillCreate) -> BillDetailResponse:
    return queries.get_bill(actor, operations.create_bill(actor, json))


@routes.get("/bills/overview", access=HOUSEHOLD)
def get_bill_overview(actor: Actor) -> BillOverviewResponse:
    return totals.get_overview(actor)


@routes.get("/bills/totals", access=MANAGERS)
def get_bill_totals(actor: Actor, query: BillTotalsQuery) -> BillTotalsResponse:
    return totals.get_month_totals(actor, query)


@routes.get("/bills/debtors", access=MANAGERS)
def list_debtors(actor: Actor, query: PageQuery) -> Page[DebtorResponse]:
    """The houses that have an overdue bill, in the natural order of their numbers."""
    return totals.list_debtors(actor, query)


@routes.get("/bills/<uuid:bill_id>", access=READERS)
def get_bill(actor: Actor, bill_id: UUID) -> BillDetailResponse:
    return queries.get_bill(actor, bill_id)


@routes.patch("/bills/<uuid:bill_id>", access=MANAGERS, scope=operations.load_bill)
def update_bill(actor: Actor, bill_id: UUID, json: BillUpdate) -> BillDetailResponse:
    operations.update_bill(actor, bill_id, json)
    return queries.get_bill(actor, bill_id)


@routes.post("/bills/<uuid:bill_id>/void", access=MANAGERS, scope=operations.load_bill)
def void_bill(actor: Actor, bill_id: UUID) -> BillDetailResponse:
    operations.void_bill(actor, bill_id)
    return queries.get_bill(actor, bill_id)


@routes.get("/payments", access=READERS)
def list_payments(actor: Actor, query: PaymentListQuery) -> Page[PaymentResponse]:
    return payment_queries.list_payments(actor, query)


@routes.post("/payments", access=HOUSEHOLD, status=201)
def create_payment(actor: Actor, json: PaymentCreate) -> CheckoutResponse:
    """Make the bills pending. A pending bill is accepted again, so the app warns first."""
    return payments.get_checkout(actor, payments.create_payment(actor, json))


@routes.post("/payments/manual", access=MANAGERS, status=201)
def create_manual_payment(actor: Actor, json: ManualPaymentCreate) -> PaymentResponse:
    return payment_queries.get_payment(actor, payments.create_manual_payment(actor, json))


@routes.get("/payments/<uuid:payment_id>", access=READERS)
def get_payment(actor: Actor, payment_id: UUID) -> PaymentResponse:
    return payment_queries.get_payment(actor, payment_id)


@routes.post("/payments/<uuid:payment_id>/undo", access=MANAGERS, scope=payments.load_payment)
def undo_payment(actor: Actor, payment_id: UUID) -> PaymentResponse:
    payments.undo_payment(actor, payment_id)
    return payment_queries.get_payment(actor, payment_id)


@routes.get("/payment-reviews", access=MANAGERS)
def list_payment_reviews(
    actor: Actor, query: PaymentReviewListQuery
) -> Page[PaymentReviewResponse]:
    return payment_queries.list_reviews(actor, query)


@routes.post("/payment-reviews/<uuid:review_id>/resolve", access=MANAGERS)
def resolve_payment_review(
    actor: Actor, review_id: UUID, json: PaymentReviewResolution
) -> PaymentReviewResponse:
    """Take the confirmation off the review list. No bill changes."""
    confirmations.resolve_review(actor, review_id, json)
    return payment_queries.get_review(actor, review_id)


@routes.post("/webhooks/payments/<uuid:town_id>", access=Anonymous.SIGNED, status=200)
def receive_payment_webhook(town_id: UUID) -> None:
    confirmations.process_webhook(town_id, request.get_data())
