"""Lists the records of an account as dated, signed entries."""

from datetime import date
from typing import Any
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    SQLColumnExpression,
    Subquery,
    Text,
    cast,
    false,
    func,
    literal,
    null,
    select,
    union_all,
)

from sadyba.core.access import Actor
from sadyba.core.db.queries import AnySelect, fetch_rows
from sadyba.core.errors import InvalidFieldError
from sadyba.features.ledger.balances import IS_ACTIVE_ADJUSTMENT
from sadyba.features.ledger.models import Adjustment, Bill, Payment, PaymentStatus
from sadyba.features.ledger.queries import resolve_household_id
from sadyba.features.ledger.schemas import (
    EntryType,
    StatementEntry,
    StatementQuery,
    StatementResponse,
)
from sadyba.features.ledger.status import IS_VOID
from sadyba.features.towns.operations import load_house

# The columns that only one kind of record has.
DETAIL_COLUMNS = (Bill.utility, Bill.label, Bill.period, Payment.method, Adjustment.reason)


def select_entries(
    model: type[Bill | Payment | Adjustment],
    entry_type: EntryType,
    day: SQLColumnExpression[Any],
    recorded_at: SQLColumnExpression[Any],
    amount: SQLColumnExpression[int],
    is_reversed: ColumnElement[bool],
) -> AnySelect:
    details = [
        column if column.class_ is model else cast(null(), column.type).label(column.key)
        for column in DETAIL_COLUMNS
    ]
    return select(
        model.town_id,
        model.house_id,
        model.household_id,
        literal(entry_type.value).label("type"),
        model.id.label("record_id"),
        day.label("date"),
        recorded_at.label("recorded_at"),
        amount.label("amount"),
        is_reversed.label("is_reversed"),
        getattr(model, "note", cast(null(), Text)).label("note"),
        *details,
    )


def build_entries(timezone: str) -> Subquery:
    """Every entry of every account. A reversed record keeps its entry and gains the opposite."""

    def select_day(instant: SQLColumnExpression[Any]) -> ColumnElement[date]:
        return cast(func.timezone(timezone, instant), Date)

    is_undone = Payment.status == PaymentStatus.UNDONE
    is_reversed = ~IS_ACTIVE_ADJUSTMENT
    return union_all(
        select_entries(
            Bill,
            EntryType.CHARGE,
            select_day(Bill.created_at),
            Bill.created_at,
            Bill.amount,
            false(),
        ).where(~IS_VOID),
        select_entries(
            Payment, EntryType.PAYMENT, Payment.paid_on, Payment.paid_at, -Payment.amount, is_undone
        ).where(Payment.paid_on.is_not(None)),
        select_entries(
            Payment,
            EntryType.PAYMENT_REVERSAL,
            select_day(Payment.undone_at),
            Payment.undone_at,
            Payment.amount,
            false(),
        ).where(is_undone),
        select_entries(
            Adjustment,
            EntryType.ADJUSTMENT,
            Adjustment.effective_on,
            Adjustment.created_at,
            Adjustment.amount,
            is_reversed,
        ),
        select_entries(
            Adjustment,
            EntryType.ADJUSTMENT_REVERSAL,
            select_day(Adjustment.reversed_at),
            Adjustment.reversed_at,
            -Adjustment.amount,
            false(),
        ).where(is_reversed),
    ).subquery("entries")


def get_statement(actor: Actor, house_id: UUID, query: StatementQuery) -> StatementResponse:
    house = load_house(actor, house_id)
    first_day, last_day = query.first_day or date.min, query.last_day or date.max
    if first_day > last_day:
        raise InvalidFieldError("to", _("The period ends before it starts."))
    entries = build_entries(actor.town_timezone)
    order = (
        entries.c.date,
        entries.c.recorded_at,
        entries.c.type,
        entries.c.utility,
        entries.c.record_id,
    )
    rows = fetch_rows(
        select(
            entries,
            cast(func.sum(entries.c.amount).over(order_by=order), BigInteger).label("balance"),
        )
        .where(
            entries.c.household_id == resolve_household_id(actor, house, query.household_id),
            entries.c.date <= last_day,
        )
        .order_by(*order)
    )
    return StatementResponse(
        house_number=house.address,
        account_number=house.account_number,
        opening_balance=sum(row["amount"] for row in rows if row["date"] < first_day),
        entries=[StatementEntry.model_validate(row) for row in rows if row["date"] >= first_day],
        closing_balance=sum(row["amount"] for row in rows),
    )
