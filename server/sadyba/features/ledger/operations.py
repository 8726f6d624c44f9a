"""The adjustments that the office makes by hand."""

from datetime import date
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select, update

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.errors import InvalidFieldError
from sadyba.core.text.formatting import format_money
from sadyba.features.ledger.adjustments import NewAdjustment, add_adjustments, reverse_adjustments
from sadyba.features.ledger.balances import get_balance
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Adjustment, AdjustmentReason, ClosedAccount
from sadyba.features.ledger.queries import load_adjustment, resolve_household_id
from sadyba.features.ledger.schemas import AdjustmentCreate
from sadyba.features.towns.operations import load_house


def resolve_entry_day(actor: Actor, day: date | None, field_name: str) -> date:
    if day and day > actor.today:
        raise InvalidFieldError(field_name, _("This day hasn't come yet."))
    return day or actor.today


def check_adjustment_amount(reason: AdjustmentReason, amount: int, balance: int) -> None:
    if amount == 0:
        raise InvalidFieldError("amount", _("Enter an amount."))
    if reason is AdjustmentReason.OPENING_BALANCE:
        return
    if (amount > 0) != (reason is AdjustmentReason.REFUND):
        raise InvalidFieldError(
            "amount", _("A refund is positive. A credit or a write-off is negative.")
        )
    if reason is AdjustmentReason.REFUND and amount > -balance:
        message = _("The overpayment is only %(amount)s.", amount=format_money(max(-balance, 0)))
        raise InvalidFieldError("amount", message)
    if reason is AdjustmentReason.WRITE_OFF and -amount > balance:
        message = _("Only %(amount)s is owed.", amount=format_money(max(balance, 0)))
        raise InvalidFieldError("amount", message)


def create_adjustment(actor: Actor, fields: AdjustmentCreate) -> UUID:
    claim = claim_record_id(Adjustment, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    lock_ledger(actor.town_id)
    house = load_house(actor, fields.house_id)
    household_id = resolve_household_id(actor, house, fields.household_id)
    check_adjustment_amount(fields.reason, fields.amount, get_balance(household_id))
    adjustment = NewAdjustment(
        id=claim.record_id,
        house=house,
        household_id=household_id,
        reason=fields.reason,
        amount=fields.amount,
        effective_on=resolve_entry_day(actor, fields.effective_on, "effectiveOn"),
        note=fields.note,
    )
    add_adjustments(actor, [adjustment])
    return adjustment.id


def reverse_adjustment(actor: Actor, adjustment_id: UUID) -> None:
    """The two lines of a transfer share a `batch_id`, and are reversed together."""
    lock_ledger(actor.town_id)
    adjustment = load_adjustment(actor, adjustment_id)
    if adjustment.reason is not AdjustmentReason.TRANSFER:
        reverse_adjustments(actor, [adjustment.id])
        return
    lines = db.session.scalars(
        select(Adjustment).where(Adjustment.batch_id == adjustment.batch_id)
    ).all()
    reverse_adjustments(actor, [line.id for line in lines])
    household_ids = [line.household_id for line in lines]
    db.session.execute(
        update(ClosedAccount)
        .where(ClosedAccount.id.in_(household_ids), ClosedAccount.successor_id.in_(household_ids))
        .values(successor_id=None)
    )
