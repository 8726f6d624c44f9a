"""Sums over bills: a household's overview, and the office's month."""

from sqlalchemy import ColumnElement, and_, func, select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.queries import (
    build_json_array,
    require_row,
)
from sadyba.core.time.months import get_current_period, shift_period
from sadyba.features.bank_accounts.queries import select_has_bank_account
from sadyba.features.bank_statements.queries import select_unmatched_count
from sadyba.features.bills.schemas import (
    BillOverviewResponse,
    BillTotalsQuery,
    BillTotalsResponse,
    MonthAmount,
)
from sadyba.features.bills.summary import select_bill_counts
from sadyba.features.ledger.balances import select_balance, select_debt
from sadyba.features.ledger.models import Adjustment, AdjustmentReason, Allocation, Bill
from sadyba.features.ledger.queries import select_pending_payments
from sadyba.features.ledger.status import (
    IS_OPEN,
    IS_PAID,
    IS_VOID,
    UNPAID_AMOUNT,
    match_pending_bills,
    sum_kopecks,
)
from sadyba.features.payments.schemas import MAX_BILLS_PER_PAYMENT
from sadyba.features.payments.summary import select_payment_review_count
from sadyba.features.towns.models import Town

CHART_MONTH_COUNT = 6


def get_overview(actor: Actor) -> BillOverviewResponse:
    due_bills = (
        select(Bill.id)
        .where(Bill.household_id == actor.household_id, IS_OPEN)
        .order_by(Bill.due_date, Bill.id)
        .limit(MAX_BILLS_PER_PAYMENT)
    )
    billed_months = (
        select(Bill.period, func.sum(Bill.amount).label("amount"))
        .where(Bill.household_id == actor.household_id, ~IS_VOID)
        .group_by(Bill.period)
        .order_by(Bill.period.desc())
        .limit(CHART_MONTH_COUNT)
    )
    has_page = select(Town.payment_url_template.is_not(None)).where(Town.id == actor.town_id)
    row = require_row(
        select_bill_counts(actor).add_columns(
            select_balance(actor.household_id).label("balance"),
            select_debt(actor.household_id, actor.today).label("debt"),
            sum_kopecks(UNPAID_AMOUNT).label("bill_amount"),
            select_pending_payments(actor.household_id).label("pending_payments"),
            build_json_array(due_bills).label("due_bills"),
            build_json_array(billed_months).label("billed_months"),
            has_page.scalar_subquery().label("can_pay_online"),
            select_has_bank_account(actor).label("can_pay_by_transfer"),
        )
    )
    amounts = {month["period"]: month["amount"] for month in row.pop("billed_months")}
    last_period = max(amounts, default=get_current_period(actor.timezone))
    periods = [shift_period(last_period, offset) for offset in range(1 - CHART_MONTH_COUNT, 1)]
    return BillOverviewResponse(
        adjustment_amount=row["due_amount"] - row.pop("bill_amount"),
        due_bill_ids=[bill["id"] for bill in row.pop("due_bills")],
        months=[MonthAmount(period=period, amount=amounts.get(period, 0)) for period in periods],
        **row,
    )


def select_uncollected_amount(actor: Actor, period: str) -> ColumnElement[int]:
    """Sum what was written off the period's bills or passed to a buyer, which brought no money."""
    return (
        select(sum_kopecks(Allocation.amount))
        .join_from(Adjustment, Allocation, Allocation.credit_id == Adjustment.id)
        .join(Bill, Bill.id == Allocation.debit_id)
        .where(
            Adjustment.town_id == actor.town_id,
            Adjustment.reason.in_([AdjustmentReason.WRITE_OFF, AdjustmentReason.TRANSFER]),
            Bill.period == period,
        )
        .correlate(None)
        .scalar_subquery()
    )


def get_month_totals(actor: Actor, query: BillTotalsQuery) -> BillTotalsResponse:
    is_town_bill = and_(Bill.town_id == actor.town_id, ~IS_VOID)
    period = (
        query.period
        or db.session.scalar(select(func.max(Bill.period)).where(is_town_bill))
        or get_current_period(actor.timezone)
    )
    statement = select(
        func.count().label("bill_count"),
        func.count().filter(IS_PAID).label("paid_count"),
        sum_kopecks(Bill.amount).label("billed_amount"),
        (sum_kopecks(Bill.paid_amount) - select_uncollected_amount(actor, period)).label(
            "collected_amount"
        ),
        sum_kopecks(UNPAID_AMOUNT, match_pending_bills()).label("pending_amount"),
        sum_kopecks(UNPAID_AMOUNT, Bill.due_date < actor.today).label("overdue_amount"),
        select_payment_review_count(actor).label("review_count"),
        select_unmatched_count(actor).label("unmatched_count"),
    ).where(is_town_bill, Bill.period == period)
    return BillTotalsResponse(period=period, **require_row(statement))
