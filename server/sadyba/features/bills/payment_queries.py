from functools import cache
from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, Paginator
from sadyba.core.db.queries import (
    ACTOR_TOWN_ID,
    RECORD_ID,
    AnySelect,
    build_household_scope,
    build_json_array,
    fetch_one,
)
from sadyba.features.accounts.models import User
from sadyba.features.bills.models import Bill, Payment, PaymentConfirmation, PaymentItem
from sadyba.features.bills.payment_schemas import (
    PaymentListQuery,
    PaymentResponse,
    PaymentReviewListQuery,
    PaymentReviewResponse,
)
from sadyba.features.bills.status import IS_OPEN_REVIEW, PAYMENT_STATUS
from sadyba.features.towns.models import House

Creator = aliased(User)
Undoer = aliased(User)

PAYMENT_BILLS = build_json_array(
    select(Bill.id, Bill.utility, Bill.label, Bill.period, PaymentItem.amount)
    .join_from(PaymentItem, Bill)
    .where(PaymentItem.payment_id == Payment.id)
    .order_by(Bill.period.desc(), Bill.utility)
    .correlate(Payment)
).label("bills")


def select_payment_records(role: Role) -> AnySelect:
    return (
        select(
            Payment.id,
            Payment.method,
            PAYMENT_STATUS.label("status"),
            Payment.amount,
            Payment.transaction_id,
            Payment.note,
            Creator.display_name.label("created_by_name"),
            Payment.created_at,
            Payment.paid_at,
            Undoer.display_name.label("undone_by_name"),
            Payment.undone_at,
        )
        .join_from(Payment, Creator, Creator.id == Payment.created_by)
        .outerjoin(Undoer, Undoer.id == Payment.undone_by)
        .where(build_household_scope(Payment, role))
    )


def select_payments(role: Role) -> AnySelect:
    return (
        select_payment_records(role)
        .add_columns(Payment.house_id, House.number.label("house_number"), PAYMENT_BILLS)
        .join(House, House.id == Payment.house_id)
    )


@cache
def build_payment_paginator(role: Role, has_house: bool) -> Paginator[PaymentResponse]:
    statement = select_payments(role)
    if has_house:
        statement = statement.where(Payment.house_id == bindparam("house_id", type_=Uuid()))
    return Paginator(Page[PaymentResponse], statement, [Payment.created_at, Payment.id])


@cache
def build_payment_detail(role: Role) -> AnySelect:
    return select_payments(role).where(Payment.id == RECORD_ID)


def list_payments(actor: Actor, query: PaymentListQuery) -> Page[PaymentResponse]:
    paginator = build_payment_paginator(actor.role, bool(query.house_id))
    return paginator.fetch_page(actor, query, house_id=query.house_id)


def get_payment(actor: Actor, payment_id: UUID) -> PaymentResponse:
    return fetch_one(PaymentResponse, build_payment_detail(actor.role), actor, record_id=payment_id)


REVIEW_ROWS = (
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
        House.number.label("house_number"),
        PAYMENT_BILLS,
        PaymentConfirmation.created_at,
        User.display_name.label("resolved_by_name"),
        PaymentConfirmation.resolved_at,
        PaymentConfirmation.resolution_note,
    )
    .outerjoin_from(PaymentConfirmation, Payment, Payment.id == PaymentConfirmation.payment_id)
    .outerjoin(House, House.id == Payment.house_id)
    .outerjoin(User, User.id == PaymentConfirmation.resolved_by)
    .where(PaymentConfirmation.town_id == ACTOR_TOWN_ID)
)
REVIEW_DETAIL = REVIEW_ROWS.where(PaymentConfirmation.id == RECORD_ID)


@cache
def build_review_paginator(is_resolved: bool) -> Paginator[PaymentReviewResponse]:
    condition = PaymentConfirmation.resolved_at.is_not(None) if is_resolved else IS_OPEN_REVIEW
    return Paginator(
        Page[PaymentReviewResponse],
        REVIEW_ROWS.where(condition),
        [PaymentConfirmation.created_at, PaymentConfirmation.id],
    )


def list_reviews(actor: Actor, query: PaymentReviewListQuery) -> Page[PaymentReviewResponse]:
    return build_review_paginator(query.is_resolved).fetch_page(actor, query)


def get_review(actor: Actor, review_id: UUID) -> PaymentReviewResponse:
    return fetch_one(PaymentReviewResponse, REVIEW_DETAIL, actor, record_id=review_id)
