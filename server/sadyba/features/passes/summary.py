"""The Security tab's passes tile."""

from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, func, null, select

from sadyba.core.access import HOUSEHOLD, Actor
from sadyba.core.db.queries import build_json_object
from sadyba.core.schemas import Schema
from sadyba.features.passes.models import EntryReason, Pass, PassEntry
from sadyba.features.passes.queries import match_active_passes


class PassSummary(Schema):
    active_count: int
    last_entry_at: datetime | None


def select_pass_summary(actor: Actor) -> ColumnElement[Any]:
    """Return a column with the household's PassSummary, which is null for staff."""
    if actor.role not in HOUSEHOLD:
        return null()
    last_entry_at = select(func.max(PassEntry.entered_at)).where(
        PassEntry.household_id == actor.household_id, PassEntry.reason != EntryReason.RESIDENT
    )
    return build_json_object(
        select(
            func.count().label("active_count"),
            last_entry_at.scalar_subquery().label("last_entry_at"),
        ).where(Pass.household_id == actor.household_id, match_active_passes())
    )
