"""Adds and reverses adjustments. The caller holds `lock_ledger`."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, record_changes
from sadyba.core.db.bulk import insert_rows, match_ids
from sadyba.core.db.database import db
from sadyba.core.text.formatting import format_money
from sadyba.core.time.clock import get_now
from sadyba.features.ledger.allocation import allocate_credit, release_allocations
from sadyba.features.ledger.balances import IS_ACTIVE_ADJUSTMENT
from sadyba.features.ledger.entries import NewEntry, exclude_recorded
from sadyba.features.ledger.models import Adjustment, AdjustmentReason


@dataclass(frozen=True, kw_only=True)
class NewAdjustment(NewEntry):
    """`amount` is signed: a positive one adds to what the household owes."""

    reason: AdjustmentReason
    effective_on: date
    note: str | None = None
    batch_id: UUID | None = None


def get_reason_name(reason: AdjustmentReason) -> str:
    match reason:
        case AdjustmentReason.OPENING_BALANCE:
            return _("Opening balance")
        case AdjustmentReason.CREDIT:
            return _("Recalculation")
        case AdjustmentReason.REFUND:
            return _("Refund")
        case AdjustmentReason.WRITE_OFF:
            return _("Write-off")
        case AdjustmentReason.TRANSFER:
            return _("Balance passed between owners")


def build_addition_change(adjustment: NewAdjustment) -> AuditChange:
    return AuditChange(
        "adjustment.created",
        lambda: _(
            "The adjustment “%(reason)s” was added: %(amount)s",
            reason=get_reason_name(adjustment.reason),
            amount=format_money(adjustment.amount),
        ),
        adjustment.id,
        adjustment.house.id,
        after={
            "reason": adjustment.reason,
            "amount": adjustment.amount,
            "effectiveOn": adjustment.effective_on,
        },
    )


def store_adjustments(
    town_id: UUID, user_id: UUID | None, adjustments: Sequence[NewAdjustment]
) -> None:
    now = get_now()
    rows = [
        {
            **adjustment.build_row(now),
            "reason": adjustment.reason,
            "effective_on": adjustment.effective_on,
            "note": adjustment.note,
            "batch_id": adjustment.batch_id,
            "created_by": user_id,
        }
        for adjustment in adjustments
    ]
    if rows:
        insert_rows(Adjustment, rows)
        record_changes(town_id, user_id, map(build_addition_change, adjustments))
        allocate_credit(town_id, {adjustment.get_household_id() for adjustment in adjustments})


def add_adjustments(actor: Actor, adjustments: Sequence[NewAdjustment]) -> None:
    """An adjustment whose `id` is already stored is skipped, even if it has been reversed since."""
    store_adjustments(actor.town_id, actor.id, exclude_recorded(Adjustment, adjustments))


def build_reversal_change(adjustment: Adjustment) -> AuditChange:
    return AuditChange(
        "adjustment.reversed",
        lambda: _(
            "The adjustment “%(reason)s” was reversed: %(amount)s",
            reason=get_reason_name(adjustment.reason),
            amount=format_money(adjustment.amount),
        ),
        adjustment.id,
        adjustment.house_id,
        before={"reason": adjustment.reason, "amount": adjustment.amount},
    )


def reverse_adjustments(actor: Actor, adjustment_ids: Iterable[UUID]) -> None:
    """Reverse those of `adjustment_ids` that are not reversed yet."""
    adjustments = db.session.scalars(
        select(Adjustment).where(
            Adjustment.town_id == actor.town_id,
            match_ids(Adjustment.id, adjustment_ids),
            IS_ACTIVE_ADJUSTMENT,
        )
    ).all()
    if not adjustments:
        return
    household_ids = {adjustment.household_id for adjustment in adjustments}
    release_allocations(household_ids, min(adjustment.created_at for adjustment in adjustments))
    for adjustment in adjustments:
        adjustment.reversed_by = actor.id
        adjustment.reversed_at = get_now()
    record_changes(actor.town_id, actor.id, map(build_reversal_change, adjustments))
    allocate_credit(actor.town_id, household_ids)
