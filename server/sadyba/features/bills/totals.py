"""Sums over bills: a household's overview, and the manager's debtors."""

from sqlalchemy import any_, func, select

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import (
    ACTOR_HOUSEHOLD_ID,
    ACTOR_TOWN_ID,
    TODAY,
    build_json_array,
    build_limit,
    require_row,
)
from sadyba.core.time.months import get_current_period, shift_period
from sadyba.features.bills.models import Bill
from sadyba.features.bills.payment_schemas import MAX_BILLS_PER_PAYMENT
from sadyba.features.bills.schemas import (
    BillOverviewResponse,
    DebtorResponse,
    MonthAmount,
)
from sadyba.features.bills.status import (
    IS_DUE,
    IS_OPEN,
    IS_OVERDUE,
    IS_VOID,
    sum_amounts,
)
from sadyba.features.bills.summary import (
    BILL_SUMMARY,
    IS_ACTOR_OPEN_BILL,
)
from sadyba.features.towns.models import House, Town

CHART_MONTH_COUNT = 6


DUE_BILLS = (
    select(Bill.id)
    .where(IS_ACTOR_OPEN_BILL, IS_DUE)
    .order_by(Bill.due_date, Bill.id)
    .limit(build_limit(MAX_BILLS_PER_PAYMENT))
)
BILLED_MONTHS = (
    select(Bill.period, func.sum(Bill.amount).label("amount"))
    .where(Bill.household_id == ACTOR_HOUSEHOLD_ID, ~IS_VOID)
    .group_by(Bill.period)
    .order_by(Bill.period.desc())
    .limit(build_limit(CHART_MONTH_COUNT))
)
HAS_PAYMENT_PAGE = select(Town.payment_url_template.is_not(None)).where(Town.id == ACTOR_TOWN_ID)
OVERVIEW = BILL_SUMMARY.add_columns(
    build_json_array(DUE_BILLS).label("due_bills"),
    build_json_array(BILLED_MONTHS).label("billed_months"),
    HAS_PAYMENT_PAGE.scalar_subquery().label("can_pay_online"),
)


def get_overview(actor: Actor) -> BillOverviewResponse:
    row = require_row(OVERVIEW, actor)
    amounts = {month["period"]: month["amount"] for month in row.pop("billed_months")}
    last_period = max(amounts, default=get_current_period(actor.timezone))
    periods = [shift_period(last_period, offset) for offset in range(1 - CHART_MONTH_COUNT, 1)]
    return BillOverviewResponse(
        due_bill_ids=[bill["id"] for bill in row.pop("due_bills")],
        months=[MonthAmount(period=period, amount=amounts.get(period, 0)) for period in periods],
        **row,
    )


HOUSE_DEBT = (
    select(
        func.sum(Bill.amount).label("debt"),
        sum_amounts(IS_OVERDUE).label("overdue_amount"),
        func.count().filter(IS_OVERDUE).label("overdue_count"),
        func.min(Bill.due_date).filter(IS_OVERDUE).label("oldest_due_date"),
    )
    .where(Bill.house_id == House.id, IS_OPEN)
    .lateral()
)
# An array is computed once, so only these houses are summed and not every house of the town.
PAST_DUE_HOUSE_IDS = func.array(
    select(Bill.house_id)
    .where(Bill.town_id == ACTOR_TOWN_ID, IS_OPEN, Bill.due_date < TODAY)
    .distinct()
    .scalar_subquery()
)
DEBTORS = Paginator(
    Page[DebtorResponse],
    select(House.id.label("house_id"), House.number.label("house_number"), HOUSE_DEBT)
    .join_from(House, HOUSE_DEBT, HOUSE_DEBT.c.overdue_count > 0)
    .where(House.town_id == ACTOR_TOWN_ID, House.id == any_(PAST_DUE_HOUSE_IDS)),
    [House.sort_key, House.id],
    descending=False,
)


def list_debtors(actor: Actor, query: PageQuery) -> Page[DebtorResponse]:
    return DEBTORS.fetch_page(actor, query)
