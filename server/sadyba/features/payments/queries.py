from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, select
from sqlalchemy.orm import aliased

from sadyba.core.access import OFFICE, Actor
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    build_household_scope,
    build_json_array,
    fetch_one,
)
from sadyba.features.accounts.models import User
from sadyba.features.ledger.balances import IS_RECEIVED
from sadyba.features.ledger.models import Allocation, Bill, Payment, PaymentItem
from sadyba.features.ledger.status import select_payment_status
from sadyba.features.payments.models import PaymentConfirmation
from sadyba.features.payments.schemas import (
    PaymentListQuery,
    PaymentResponse,
    PaymentReviewListQuery,
    PaymentReviewResponse,
)
from sadyba.features.towns.models import House

Creator = aliased(User)
Undoer = aliased(User)


def select_linked_bills(
    payment_id: SQLColumnExpression[UUID],
    bill_id: SQLColumnExpression[UUID],
    amount: SQLColumnExpression[int],
) -> ColumnElement[Any]:
    """Select a list of PaymentBill through the table that has these three columns."""
    return build_json_array(
        select(Bill.id, Bill.utility, Bill.label, Bill.period, amount)
        .where(payment_id == Payment.id, bill_id == Bill.id)
        .order_by(Bill.period.desc(), Bill.utility)
        .correlate(Payment)
    )


CHOSEN_BILLS = select_linked_bills(PaymentItem.payment_id, PaymentItem.bill_id, PaymentItem.amount)
PAID_BILLS = select_linked_bills(Allocation.credit_id, Allocation.debit_id, Allocation.amount)


def select_payment_records(actor: Actor) -> AnySelect:
    return (
        select(
            Payment.id,
            Payment.method,
            select_payment_status().label("status"),
            Payment.amount,
            Payment.transaction_id,
            Payment.note,
            Creator.display_name.label("created_by_name"),
            Payment.created_at,
            Payment.paid_on,
            Payment.paid_at,
            Undoer.display_name.label("undone_by_name"),
            Payment.undone_at,
        )
        .join_from(Payment, Creator, Creator.id == Payment.created_by)
        .outerjoin(Undoer, Undoer.id == Payment.undone_by)
        .where(build_household_scope(Payment, actor, OFFICE))
    )


def select_payments(actor: Actor) -> AnySelect:
    return (
        select_payment_records(actor)
        .add_columns(
            Payment.house_id,
            House.address.label("house_number"),
            case((IS_RECEIVED, PAID_BILLS), else_=CHOSEN_BILLS).label("bills"),
            case((IS_RECEIVED, Payment.amount - Payment.allocated_amount), else_=0).label(
                "credit_amount"
            ),
        )
        .join(House, House.id == Payment.house_id)
    )


def list_payments(actor: Actor, query: PaymentListQuery) -> Page[PaymentResponse]:
    statement = select_payments(actor)
    if query.house_id:
        statement = statement.where(Payment.house_id == query.house_id)
    return fetch_page(Page[PaymentResponse], statement, [Payment.created_at, Payment.id], query)


def get_payment(actor: Actor, payment_id: UUID) -> PaymentResponse:
    return fetch_one(PaymentResponse, select_payments(actor).where(Payment.id == payment_id))


def select_reviews(actor: Actor) -> AnySelect:
    return (
        select(
            PaymentConfirmation.id,
            PaymentConfirmation.review_reason.label("reason"),
            PaymentConfirmation.transaction_id,
            PaymentConfirmation.amount,
            PaymentConfirmation.currency,
            PaymentConfirmation.reported_payment_id,
            PaymentConfirmation.payment_id,
            Payment.amount.label("expected_amount"),
            Payment.house_id,
            House.address.label("house_number"),
            CHOSEN_BILLS.label("bills"),
            PaymentConfirmation.created_at,
            User.display_name.label("resolved_by_name"),
            PaymentConfirmation.resolved_at,
            PaymentConfirmation.resolution_note,
        )
        .outerjoin_from(PaymentConfirmation, Payment, Payment.id == PaymentConfirmation.payment_id)
        .outerjoin(House, House.id == Payment.house_id)
        .outerjoin(User, User.id == PaymentConfirmation.resolved_by)
        .where(PaymentConfirmation.town_id == actor.town_id)
    )


def list_reviews(actor: Actor, query: PaymentReviewListQuery) -> Page[PaymentReviewResponse]:
    is_resolved = PaymentConfirmation.resolved_at.is_not(None)
    statement = select_reviews(actor).where(
        is_resolved if query.is_resolved else PaymentConfirmation.match_open_reviews()
    )
    sort_keys: SortKeys = [PaymentConfirmation.created_at, PaymentConfirmation.id]
    return fetch_page(Page[PaymentReviewResponse], statement, sort_keys, query)


def get_review(actor: Actor, review_id: UUID) -> PaymentReviewResponse:
    statement = select_reviews(actor).where(PaymentConfirmation.id == review_id)
    return fetch_one(PaymentReviewResponse, statement)
