from typing import Any

from sqlalchemy import ColumnElement, func, select

from sadyba.core.access import Actor
from sadyba.core.db.queries import (
    AnySelect,
    build_json_object,
    select_count,
)
from sadyba.core.schemas import Schema
from sadyba.features.sharing.models import Borrow, SharedItem


class SharingSummary(Schema):
    """`requestedCount` and `lateCount` are counted for managers only."""

    item_count: int
    available_count: int
    requested_count: int = 0
    late_count: int = 0


def select_sharing_summary(actor: Actor) -> ColumnElement[Any]:
    in_town = Borrow.town_id == actor.town_id
    busy_item_ids = select(Borrow.item_id).where(in_town, Borrow.is_in_use)
    statement: AnySelect = select(
        func.count().label("item_count"),
        func.count().filter(SharedItem.id.not_in(busy_item_ids)).label("available_count"),
    ).where(SharedItem.town_id == actor.town_id, SharedItem.active)
    if actor.is_manager:
        statement = statement.add_columns(
            select_count(in_town, Borrow.is_pending).label("requested_count"),
            select_count(in_town, Borrow.is_late).label("late_count"),
        )
    return build_json_object(statement)
