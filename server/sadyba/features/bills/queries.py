from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, Uuid, and_, bindparam, case, select

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, Paginator
from sadyba.core.db.queries import (
    RECORD_ID,
    AnySelect,
    build_household_scope,
    build_json_array,
    build_limit,
    fetch_one,
)
from sadyba.features.accounts.models import User
from sadyba.features.bills.models import Bill, Payment, PaymentItem
from sadyba.features.bills.payment_queries import select_payment_records
from sadyba.features.bills.schemas import BillDetailResponse, BillListQuery, BillResponse
from sadyba.features.bills.status import (
    BILL_STATUS,
    BILL_STATUS_CONDITIONS,
    IS_OPEN,
    IS_PENDING,
    IS_VOID,
    BillStatus,
)
from sadyba.features.towns.models import House

MAX_LISTED_PAYMENTS = 20
OPEN_STATUSES = (BillStatus.UNPAID, BillStatus.PENDING, BillStatus.OVERDUE)


def build_bill_scope(role: Role) -> ColumnElement[bool]:
    scope = build_household_scope(Bill, role)
    return scope if role is Role.MANAGER else and_(scope, ~IS_VOID)


def select_bills(role: Role) -> AnySelect:
    return (
        select(
            Bill.id,
            Bill.house_id,
            House.number.label("house_number"),
            Bill.utility,
            Bill.label,
            Bill.period,
            Bill.amount,
            Bill.due_date,
            BILL_STATUS.label("status"),
            Bill.paid_at,
            Bill.payment_id,
            case((IS_PENDING, Bill.pending_until)).label("pending_until"),
            Bill.created_at,
        )
        .join_from(Bill, House, House.id == Bill.house_id)
        .where(build_bill_scope(role))
    )


@cache
def build_bill_paginator(
    role: Role, status: BillStatus | None, is_open: bool, has_house: bool, has_period: bool
) -> Paginator[BillResponse]:
    statement = select_bills(role).where(BILL_STATUS_CONDITIONS[status] if status else ~IS_VOID)
    # Repeating what `status` implies would make the planner expect too few rows.
    if is_open and status not in OPEN_STATUSES:
        statement = statement.where(IS_OPEN)
    if has_house:
        statement = statement.where(Bill.house_id == bindparam("house_id", type_=Uuid()))
    sort_keys: list[SQLColumnExpression[Any]] = [Bill.house_sort_key, Bill.created_at, Bill.id]
    if has_period:
        statement = statement.where(Bill.period == bindparam("period", type_=Text()))
        return Paginator(Page[BillResponse], statement, sort_keys, descending=False)
    return Paginator(Page[BillResponse], statement, [Bill.period, *sort_keys])


def list_bills(actor: Actor, query: BillListQuery) -> Page[BillResponse]:
    paginator = build_bill_paginator(
        actor.role, query.status, query.is_open, bool(query.house_id), bool(query.period)
    )
    return paginator.fetch_page(actor, query, house_id=query.house_id, period=query.period)


@cache
def build_bill_detail(role: Role) -> AnySelect:
    payments = (
        select_payment_records(role)
        .join(PaymentItem, PaymentItem.payment_id == Payment.id)
        .where(PaymentItem.bill_id == RECORD_ID)
        .order_by(Payment.created_at.desc())
        .limit(build_limit(MAX_LISTED_PAYMENTS))
    )
    return (
        select_bills(role)
        .add_columns(
            House.account_number,
            Bill.voided_at,
            User.display_name.label("voided_by_name"),
            build_json_array(payments).label("payments"),
        )
        .outerjoin(User, User.id == Bill.voided_by)
        .where(Bill.id == RECORD_ID)
    )


def get_bill(actor: Actor, bill_id: UUID) -> BillDetailResponse:
    return fetch_one(BillDetailResponse, build_bill_detail(actor.role), actor, record_id=bill_id)
