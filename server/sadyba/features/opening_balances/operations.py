"""Compares a spreadsheet with the stored opening balances, and publishes the difference."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.text.formatting import format_money
from sadyba.features.ledger.adjustments import NewAdjustment, add_adjustments, reverse_adjustments
from sadyba.features.ledger.balances import IS_ACTIVE_ADJUSTMENT
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Adjustment, AdjustmentReason
from sadyba.features.ledger.operations import resolve_entry_day
from sadyba.features.opening_balances.rows import BALANCE_FORMAT, OpeningBalance, read_balances
from sadyba.features.opening_balances.schemas import (
    OpeningBalanceImportForm,
    OpeningBalanceImportResponse,
)
from sadyba.spreadsheets.previews import accept_import, build_preview_fields, read_form_table
from sadyba.spreadsheets.problems import ImportProblem, build_notice


def load_opening_adjustments(town_id: UUID) -> defaultdict[UUID, list[Adjustment]]:
    """Group them by house, so that a house that has been sold since gets no second one."""
    adjustments_by_house: defaultdict[UUID, list[Adjustment]] = defaultdict(list)
    statement = select(Adjustment).where(
        Adjustment.town_id == town_id,
        Adjustment.reason == AdjustmentReason.OPENING_BALANCE,
        IS_ACTIVE_ADJUSTMENT,
    )
    for adjustment in db.session.scalars(statement.order_by(Adjustment.created_at)):
        adjustments_by_house[adjustment.house_id].append(adjustment)
    return adjustments_by_house


def sum_adjustments(adjustments: list[Adjustment]) -> int:
    return sum(adjustment.amount for adjustment in adjustments)


def build_replacement_notice(balance: OpeningBalance, stored: list[Adjustment]) -> ImportProblem:
    message = _(
        "House %(number)s has an opening balance of %(amount)s",
        number=balance.house.address,
        amount=format_money(sum_adjustments(stored)),
    )
    hint = _("It is replaced with %(amount)s", amount=format_money(balance.amount))
    return build_notice(balance.row, "balance_replaced", message, hint)


def publish_balances(
    actor: Actor, changes: list[tuple[OpeningBalance, list[Adjustment]]], effective_on: date
) -> None:
    reverse_adjustments(
        actor, [adjustment.id for _balance, stored in changes for adjustment in stored]
    )
    adjustments = [
        NewAdjustment(
            house=balance.house,
            household_id=stored[0].household_id if stored else None,
            amount=balance.amount,
            reason=AdjustmentReason.OPENING_BALANCE,
            effective_on=effective_on,
        )
        for balance, stored in changes
    ]
    add_adjustments(actor, adjustments)


def import_opening_balances(
    actor: Actor, form: OpeningBalanceImportForm
) -> OpeningBalanceImportResponse:
    effective_on = resolve_entry_day(actor, form.effective_on, "effectiveOn")
    table = read_form_table(actor, form, BALANCE_FORMAT)
    if not form.dry_run:
        lock_ledger(actor.town_id)
    balances, problems = read_balances(actor.town_id, table)
    adjustments_by_house = load_opening_adjustments(actor.town_id)
    changes = [
        (balance, adjustments_by_house[balance.house.id])
        for balance in balances
        if balance.amount != sum_adjustments(adjustments_by_house[balance.house.id])
    ]
    problems += [build_replacement_notice(balance, stored) for balance, stored in changes if stored]
    if not form.dry_run:
        accept_import(actor, table, problems)
        publish_balances(actor, changes, effective_on)
    debts = [balance.amount for balance, _stored in changes if balance.amount > 0]
    overpayments = [-balance.amount for balance, _stored in changes if balance.amount < 0]
    return OpeningBalanceImportResponse(
        **build_preview_fields(form, table, problems),
        debt_count=len(debts),
        debt_amount=sum(debts),
        credit_count=len(overpayments),
        credit_amount=sum(overpayments),
        unchanged_count=len(balances) - len(changes),
    )
