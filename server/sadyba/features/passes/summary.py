"""The Security tab's passes tile."""

from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, func, null, select

from sadyba.core.access import HOUSEHOLD, Role
from sadyba.core.db.queries import ACTOR_HOUSEHOLD_ID, build_json_object
from sadyba.core.schemas import Schema
from sadyba.features.passes.models import Pass, PassEntry
from sadyba.features.passes.queries import IS_ACTIVE


class PassSummary(Schema):
    active_count: int
    last_entry_at: datetime | None


def select_pass_summary(role: Role) -> ColumnElement[Any]:
    """Return a column with the household's PassSummary, which is null for staff."""
    if role not in HOUSEHOLD:
        return null()
    last_entry_at = select(func.max(PassEntry.entered_at)).where(
        PassEntry.household_id == ACTOR_HOUSEHOLD_ID
    )
    return build_json_object(
        select(
            func.count().label("active_count"),
            last_entry_at.scalar_subquery().label("last_entry_at"),
        ).where(Pass.household_id == ACTOR_HOUSEHOLD_ID, IS_ACTIVE)
    )
