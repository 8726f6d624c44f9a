"""The rows of the accountant's spreadsheets. Account numbers are text."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import Subquery, func, select, union_all

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.queries import AnySelect
from sadyba.core.time.months import shift_period
from sadyba.features.ledger.announcements import get_charge_name
from sadyba.features.ledger.balances import select_balance, select_debt
from sadyba.features.ledger.models import Bill, ClosedAccount, Payment
from sadyba.features.ledger.postings import get_method_name
from sadyba.features.ledger.schemas import EntryType
from sadyba.features.ledger.statements import build_entries
from sadyba.features.ledger.status import IS_VOID, sum_kopecks
from sadyba.features.towns.models import House
from sadyba.spreadsheets.workbooks import ExportCell, ExportRows, convert_to_hryvnias


def build_accounts(actor: Actor) -> Subquery:
    """The present account of each house, and the closed ones."""
    return union_all(
        select(House.household_id, House.id.label("house_id")).where(
            House.town_id == actor.town_id
        ),
        select(ClosedAccount.id, ClosedAccount.house_id).where(
            ClosedAccount.town_id == actor.town_id
        ),
    ).subquery("accounts")


def select_accounts(accounts: Subquery) -> AnySelect:
    is_closed = accounts.c.household_id != House.household_id
    return (
        select(
            accounts.c.household_id,
            House.address,
            House.account_number,
            is_closed.label("is_closed"),
            House.archived_at,
        )
        .join_from(accounts, House, House.id == accounts.c.house_id)
        .order_by(House.sort_key, House.id, is_closed)
    )


def build_account_header() -> list[ExportCell]:
    return [_("House number"), _("Personal account")]


def build_account_cells(row: Any, amounts: Sequence[int]) -> list[ExportCell]:
    remark = _("Previous owner") if row.is_closed else None
    return [row.address, row.account_number, *map(convert_to_hryvnias, amounts), remark]


def is_listed(row: Any, amounts: Sequence[int]) -> bool:
    """Leave out a closed account or an archived house that has nothing to show."""
    return any(amounts) or not (row.is_closed or row.archived_at)


def list_balance_rows(actor: Actor) -> ExportRows:
    accounts = build_accounts(actor)
    statement = select_accounts(accounts).add_columns(
        select_balance(accounts.c.household_id).label("balance"),
        select_debt(accounts.c.household_id, actor.today).label("debt"),
    )
    rows = [[*build_account_header(), _("Balance"), _("Past due"), _("Remark")]]
    for row in db.session.execute(statement):
        if is_listed(row, [row.balance]):
            rows.append(build_account_cells(row, [row.balance, row.debt]))
    return rows


def list_payment_rows(actor: Actor, period: str) -> ExportRows:
    """List the month's payments by day. A reversal is a negative row on its own day."""
    entries = build_entries(actor.town_timezone)
    statement = (
        select(entries, House.address, House.account_number, Payment.transaction_id)
        .join_from(entries, Payment, Payment.id == entries.c.record_id)
        .join(House, House.id == entries.c.house_id)
        .where(
            entries.c.town_id == actor.town_id,
            entries.c.method.is_not(None),
            entries.c.date >= date.fromisoformat(f"{period}-01"),
            entries.c.date < date.fromisoformat(f"{shift_period(period, 1)}-01"),
        )
        .order_by(entries.c.date, entries.c.recorded_at, House.sort_key, entries.c.type)
    )
    header = [
        *build_account_header(),
        _("Date"),
        _("Amount"),
        _("Payment method"),
        _("Transaction"),
        _("Remark"),
    ]
    rows = [
        [
            row.address,
            row.account_number,
            row.date,
            convert_to_hryvnias(-row.amount),
            get_method_name(row.method),
            row.transaction_id,
            _("Payment record removed") if row.type == EntryType.PAYMENT_REVERSAL else row.note,
        ]
        for row in db.session.execute(statement)
    ]
    return [header, *rows]


def load_month_totals(actor: Actor, period: str) -> dict[UUID, tuple[int, int, int]]:
    """Sum each account's entries. A bill counts in its period, and anything else on its date."""
    entries = build_entries(actor.town_timezone).c
    month = func.coalesce(entries.period, func.to_char(entries.date, "YYYY-MM"))
    statement = (
        select(
            entries.household_id,
            sum_kopecks(entries.amount, month < period).label("opening"),
            sum_kopecks(entries.amount, month == period, entries.reason.is_not(None)).label(
                "adjusted"
            ),
            sum_kopecks(-entries.amount, month == period, entries.method.is_not(None)).label(
                "paid"
            ),
        )
        .where(entries.town_id == actor.town_id)
        .group_by(entries.household_id)
    )
    return {
        row.household_id: (row.opening, row.adjusted, row.paid)
        for row in db.session.execute(statement)
    }


def load_month_charges(actor: Actor, period: str) -> dict[UUID, Counter[str]]:
    """Sum each account's bills by the name of their service."""
    statement = select(Bill.household_id, Bill.utility, Bill.label, Bill.amount).where(
        Bill.town_id == actor.town_id, Bill.period == period, ~IS_VOID
    )
    get_name = cache(get_charge_name)
    charges: defaultdict[UUID, Counter[str]] = defaultdict(Counter)
    for household_id, utility, label, amount in db.session.execute(statement):
        charges[household_id][get_name(utility, label)] += amount
    return charges


def list_turnover_rows(actor: Actor, period: str) -> ExportRows:
    totals, charges = load_month_totals(actor, period), load_month_charges(actor, period)
    names = sorted({name for amounts in charges.values() for name in amounts})
    header = [
        *build_account_header(),
        _("Balance at the start"),
        *names,
        _("Charged"),
        _("Adjustments"),
        _("Paid"),
        _("Balance at the end"),
        _("Remark"),
    ]
    rows = [header]
    for row in db.session.execute(select_accounts(build_accounts(actor))):
        opening, adjusted, paid = totals.get(row.household_id, (0, 0, 0))
        amounts_by_name = charges.get(row.household_id, Counter())
        charged = amounts_by_name.total()
        closing = opening + charged + adjusted - paid
        amounts = [
            opening,
            *(amounts_by_name[name] for name in names),
            charged,
            adjusted,
            paid,
            closing,
        ]
        if is_listed(row, amounts):
            rows.append(build_account_cells(row, amounts))
    return rows
