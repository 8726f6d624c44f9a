"""An invoice is a month's bills, beside the account's balance on the day that it is read."""

from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, and_, exists, func, select

from sadyba.core.access import Actor
from sadyba.core.db.queries import AnySelect, build_json_array, fetch_rows, require_row
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.invoices.schemas import InvoiceQuery, InvoiceResponse, TownInvoicesQuery
from sadyba.features.ledger.balances import select_balance
from sadyba.features.ledger.models import Adjustment, Allocation, Bill, Payment
from sadyba.features.ledger.queries import resolve_household_id
from sadyba.features.ledger.status import IS_VOID, sum_kopecks
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house


def select_invoices(period: str, household_id: SQLColumnExpression[UUID] | UUID) -> AnySelect:
    is_line = and_(Bill.household_id == household_id, Bill.period == period, ~IS_VOID)
    lines = (
        select(
            Bill.id,
            Bill.utility,
            Bill.label,
            Bill.calculation,
            Bill.amount,
            Bill.paid_amount,
            Bill.due_date,
        )
        .where(is_line)
        .order_by(Bill.created_at, Bill.utility, Bill.label)
    )
    day = func.coalesce(Payment.paid_on, Adjustment.effective_on)
    payments = (
        select(
            Allocation.credit_id.label("id"),
            day.label("date"),
            sum_kopecks(Allocation.amount).label("amount"),
            Payment.method,
            Adjustment.reason,
        )
        .join_from(Bill, Allocation, Allocation.debit_id == Bill.id)
        .outerjoin(Payment, Payment.id == Allocation.credit_id)
        .outerjoin(Adjustment, Adjustment.id == Allocation.credit_id)
        .where(is_line)
        .group_by(Allocation.credit_id, Payment.id, Adjustment.id)
        .order_by(day)
    )
    return select(
        House.id.label("house_id"),
        House.address.label("house_number"),
        House.account_number,
        build_json_array(lines.correlate(House)).label("lines"),
        build_json_array(payments.correlate(House)).label("payments"),
        select_balance(household_id).label("balance"),
    )


def build_invoice(period: str, row: dict[str, Any]) -> InvoiceResponse:
    billed_amount = sum(line["amount"] for line in row["lines"])
    paid_amount = sum(line["paid_amount"] for line in row["lines"])
    return InvoiceResponse(
        period=period,
        billed_amount=billed_amount,
        paid_amount=paid_amount,
        other_amount=max(row["balance"], 0) - (billed_amount - paid_amount),
        **row,
    )


def get_invoice(actor: Actor, house_id: UUID, query: InvoiceQuery) -> InvoiceResponse:
    house = load_house(actor, house_id)
    statement = select_invoices(
        query.period, resolve_household_id(actor, house, query.household_id)
    )
    return build_invoice(query.period, require_row(statement.where(House.id == house.id)))


def list_invoices(actor: Actor, query: TownInvoicesQuery) -> list[InvoiceResponse]:
    """List the houses that have a bill for the period or owe something, in natural order."""
    statement = (
        select_invoices(query.period, House.household_id)
        .where(House.town_id == actor.town_id, House.archived_at.is_(None))
        .order_by(House.sort_key, House.id)
    )
    if query.is_without_app:
        statement = statement.where(~exists().where(User.house_id == House.id, IS_MEMBER))
    rows = fetch_rows(statement)
    return [build_invoice(query.period, row) for row in rows if row["lines"] or row["balance"] > 0]
