"""The manager's totals of one month, read from the summary table `bill_totals`."""

from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, delete, func, insert, select, true

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.queries import ACTOR_TOWN_ID, TODAY, require_row
from sadyba.core.summaries import Summary
from sadyba.core.time.months import get_current_period
from sadyba.features.bills.models import Bill, BillTotal
from sadyba.features.bills.schemas import BillTotalsQuery, BillTotalsResponse
from sadyba.features.bills.status import IS_OPEN, IS_PAID, IS_PENDING, IS_VOID, sum_amounts
from sadyba.features.bills.summary import select_payment_review_count


def refresh_bill_totals(town_id: UUID, periods: set[str]) -> None:
    totals = (
        select(
            Bill.town_id,
            Bill.period,
            Bill.due_date,
            func.count().label("bill_count"),
            func.count().filter(IS_PAID).label("paid_count"),
            sum_amounts(true()).label("billed_amount"),
            sum_amounts(IS_PAID).label("collected_amount"),
        )
        .where(Bill.town_id == town_id, Bill.period.in_(periods), ~IS_VOID)
        .group_by(Bill.town_id, Bill.period, Bill.due_date)
    )
    db.session.execute(
        delete(BillTotal).where(BillTotal.town_id == town_id, BillTotal.period.in_(periods))
    )
    db.session.execute(insert(BillTotal).from_select(totals.selected_columns.keys(), totals))


BILL_TOTALS = Summary(BillTotal.period, refresh_bill_totals)
BILL_TOTALS.track_columns(Bill.period, Bill.due_date, Bill.amount, Bill.paid_at, Bill.voided_at)

IS_TOWN_TOTAL = BillTotal.town_id == ACTOR_TOWN_ID
LATEST_PERIOD = (
    select(func.max(BillTotal.period)).where(IS_TOWN_TOTAL).correlate(None).scalar_subquery()
)
SELECTED_PERIOD: ColumnElement[str] = func.coalesce(
    bindparam("period", type_=Text()), LATEST_PERIOD, bindparam("current_period", type_=Text())
)
OPEN_AMOUNT = BillTotal.billed_amount - BillTotal.collected_amount
STORED_TOTALS = (
    select(
        func.coalesce(func.sum(BillTotal.bill_count), 0).label("bill_count"),
        func.coalesce(func.sum(BillTotal.paid_count), 0).label("paid_count"),
        func.coalesce(func.sum(BillTotal.billed_amount), 0).label("billed_amount"),
        func.coalesce(func.sum(BillTotal.collected_amount), 0).label("collected_amount"),
        func.coalesce(func.sum(OPEN_AMOUNT).filter(BillTotal.due_date < TODAY), 0).label(
            "past_due_amount"
        ),
    )
    .where(IS_TOWN_TOTAL, BillTotal.period == SELECTED_PERIOD)
    .subquery()
)
# A bill stops being pending with time and not by a write, so these few are summed on read.
PENDING_TOTALS = (
    select(
        sum_amounts(IS_OPEN).label("amount"),
        sum_amounts(IS_OPEN & (Bill.due_date < TODAY)).label("past_due_amount"),
    )
    .where(Bill.town_id == ACTOR_TOWN_ID, Bill.period == SELECTED_PERIOD, IS_PENDING)
    .subquery()
)
MONTH_TOTALS = select(
    SELECTED_PERIOD.label("period"),
    STORED_TOTALS.c.bill_count,
    STORED_TOTALS.c.paid_count,
    STORED_TOTALS.c.billed_amount,
    STORED_TOTALS.c.collected_amount,
    PENDING_TOTALS.c.amount.label("pending_amount"),
    (STORED_TOTALS.c.past_due_amount - PENDING_TOTALS.c.past_due_amount).label("overdue_amount"),
    select_payment_review_count().label("review_count"),
).join_from(STORED_TOTALS, PENDING_TOTALS, true())


def get_month_totals(actor: Actor, query: BillTotalsQuery) -> BillTotalsResponse:
    row = require_row(
        MONTH_TOTALS, actor, period=query.period, current_period=get_current_period(actor.timezone)
    )
    return BillTotalsResponse.model_validate(row)
