"""Sums over bills: a household's overview, and the manager's month and debtors."""

from sqlalchemy import and_, func, select, true

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import (
    build_json_array,
    require_row,
)
from sadyba.core.time.months import get_current_period, shift_period
from sadyba.features.bills.models import Bill
from sadyba.features.bills.payment_schemas import MAX_BILLS_PER_PAYMENT
from sadyba.features.bills.schemas import (
    BillOverviewResponse,
    BillTotalsQuery,
    BillTotalsResponse,
    DebtorResponse,
    MonthAmount,
)
from sadyba.features.bills.status import (
    IS_OPEN,
    IS_PAID,
    IS_VOID,
    BillStatus,
    match_bill_status,
    match_due_bills,
    match_pending_bills,
    sum_amounts,
)
from sadyba.features.bills.summary import (
    match_open_household_bills,
    select_bill_counts,
    select_payment_review_count,
)
from sadyba.features.towns.models import House, Town

CHART_MONTH_COUNT = 6


def get_overview(actor: Actor) -> BillOverviewResponse:
    due_bills = (
        select(Bill.id)
        .where(match_open_household_bills(actor), match_due_bills())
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
            build_json_array(due_bills).label("due_bills"),
            build_json_array(billed_months).label("billed_months"),
            has_page.scalar_subquery().label("can_pay_online"),
        )
    )
    amounts = {month["period"]: month["amount"] for month in row.pop("billed_months")}
    last_period = max(amounts, default=get_current_period(actor.timezone))
    periods = [shift_period(last_period, offset) for offset in range(1 - CHART_MONTH_COUNT, 1)]
    return BillOverviewResponse(
        due_bill_ids=[bill["id"] for bill in row.pop("due_bills")],
        months=[MonthAmount(period=period, amount=amounts.get(period, 0)) for period in periods],
        **row,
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
        sum_amounts(true()).label("billed_amount"),
        sum_amounts(IS_PAID).label("collected_amount"),
        sum_amounts(match_pending_bills()).label("pending_amount"),
        sum_amounts(match_bill_status(BillStatus.OVERDUE, actor.today)).label("overdue_amount"),
        select_payment_review_count(actor).label("review_count"),
    ).where(is_town_bill, Bill.period == period)
    return BillTotalsResponse(period=period, **require_row(statement))


def list_debtors(actor: Actor, query: PageQuery) -> Page[DebtorResponse]:
    is_overdue = match_bill_status(BillStatus.OVERDUE, actor.today)
    overdue_count = func.count().filter(is_overdue)
    statement = (
        select(
            House.id.label("house_id"),
            House.address.label("house_number"),
            func.sum(Bill.amount).label("debt"),
            sum_amounts(is_overdue).label("overdue_amount"),
            overdue_count.label("overdue_count"),
            func.min(Bill.due_date).filter(is_overdue).label("oldest_due_date"),
        )
        .join_from(House, Bill, Bill.house_id == House.id)
        .where(Bill.town_id == actor.town_id, IS_OPEN)
        .group_by(House.id)
        .having(overdue_count > 0)
    )
    sort_keys: SortKeys = [House.sort_key, House.id]
    return fetch_page(Page[DebtorResponse], statement, sort_keys, query, descending=False)
