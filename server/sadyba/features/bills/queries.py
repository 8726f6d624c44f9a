from uuid import UUID

from sqlalchemy import and_, case, func, select, union
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    build_json_array,
    fetch_one,
)
from sadyba.features.accounts.models import User
from sadyba.features.bills.schemas import BillDetailResponse, BillListQuery, BillResponse
from sadyba.features.ledger.models import Allocation, Bill, Payment, PaymentItem
from sadyba.features.ledger.queries import build_bill_scope
from sadyba.features.ledger.status import (
    IS_OPEN,
    IS_VOID,
    match_bill_status,
    match_pending_bills,
    select_bill_status,
)
from sadyba.features.payments.queries import select_payment_records
from sadyba.features.towns.models import House

MAX_LISTED_PAYMENTS = 20
HISTORY_BILL_COUNT = 5
EarlierBill = aliased(Bill)


def select_bills(actor: Actor) -> AnySelect:
    return (
        select(
            Bill.id,
            Bill.house_id,
            House.address.label("house_number"),
            Bill.utility,
            Bill.label,
            Bill.period,
            Bill.amount,
            Bill.paid_amount,
            Bill.due_date,
            select_bill_status(actor.today).label("status"),
            and_(IS_OPEN, Bill.due_date < actor.today).label("is_past_due"),
            Bill.paid_at,
            Bill.payment_id,
            case((match_pending_bills(), Bill.pending_until)).label("pending_until"),
            Bill.created_at,
        )
        .join_from(Bill, House, House.id == Bill.house_id)
        .where(build_bill_scope(actor))
    )


def list_bills(actor: Actor, query: BillListQuery) -> Page[BillResponse]:
    has_status = match_bill_status(query.status, actor.today) if query.status else ~IS_VOID
    statement = select_bills(actor).where(has_status)
    if query.is_open:
        statement = statement.where(IS_OPEN)
    if query.house_id:
        statement = statement.where(Bill.house_id == query.house_id)
    if query.household_id:
        statement = statement.where(Bill.household_id == query.household_id)
    sort_keys: SortKeys = [Bill.house_sort_key, Bill.created_at, Bill.id]
    if query.period:
        statement = statement.where(Bill.period == query.period)
        return fetch_page(Page[BillResponse], statement, sort_keys, query, descending=False)
    return fetch_page(Page[BillResponse], statement, [Bill.period, *sort_keys], query)


def select_earlier_bills() -> AnySelect:
    return (
        select(EarlierBill.period, EarlierBill.amount)
        .where(EarlierBill.household_id == Bill.household_id, EarlierBill.period < Bill.period)
        .where(
            EarlierBill.utility == Bill.utility, EarlierBill.label.is_not_distinct_from(Bill.label)
        )
        .where(
            EarlierBill.voided_at.is_(None), EarlierBill.order_id.is_(None), Bill.order_id.is_(None)
        )
        .order_by(EarlierBill.period.desc())
        .limit(HISTORY_BILL_COUNT)
        .correlate(Bill)
    )


def get_bill(actor: Actor, bill_id: UUID) -> BillDetailResponse:
    pays_bill = Allocation.debit_id == bill_id
    payment_ids = union(
        select(PaymentItem.payment_id).where(PaymentItem.bill_id == bill_id),
        select(Allocation.credit_id).where(pays_bill).correlate(None),
    )
    payments = (
        select_payment_records(actor)
        .add_columns(func.coalesce(Allocation.amount, 0).label("applied_amount"))
        .outerjoin(Allocation, and_(Allocation.credit_id == Payment.id, pays_bill))
        .where(Payment.id.in_(payment_ids))
        .order_by(Payment.created_at.desc())
        .limit(MAX_LISTED_PAYMENTS)
    )
    statement = (
        select_bills(actor)
        .add_columns(
            House.account_number,
            Bill.calculation,
            build_json_array(select_earlier_bills()).label("history"),
            Bill.order_id,
            Bill.voided_at,
            User.display_name.label("voided_by_name"),
            build_json_array(payments).label("payments"),
        )
        .outerjoin(User, User.id == Bill.voided_by)
        .where(Bill.id == bill_id)
    )
    return fetch_one(BillDetailResponse, statement)
