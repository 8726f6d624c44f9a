from typing import Any

from sqlalchemy import ColumnElement, func, select

from sadyba.core.access import Role
from sadyba.core.db.queries import ACTOR_TOWN_ID, build_capped_count, build_json_object
from sadyba.core.schemas import Schema
from sadyba.features.sharing.models import Borrow, SharedItem
from sadyba.features.sharing.queries import IS_IN_USE, IS_LATE, IS_PENDING

MAX_BORROW_COUNT = 100
BUSY_ITEM_IDS = select(Borrow.item_id).where(Borrow.town_id == ACTOR_TOWN_ID, IS_IN_USE)


class SharingSummary(Schema):
    """`requestedCount` and `lateCount` are counted for managers only, up to 100."""

    item_count: int
    available_count: int
    requested_count: int = 0
    late_count: int = 0


def select_borrow_count(condition: ColumnElement[bool]) -> ColumnElement[int]:
    borrows = select(Borrow.id).where(Borrow.town_id == ACTOR_TOWN_ID, condition)
    return build_capped_count(borrows, MAX_BORROW_COUNT)


def select_sharing_summary(role: Role) -> ColumnElement[Any]:
    statement = select(
        func.count().label("item_count"),
        func.count().filter(SharedItem.id.not_in(BUSY_ITEM_IDS)).label("available_count"),
    ).where(SharedItem.town_id == ACTOR_TOWN_ID, SharedItem.active)
    if role is not Role.MANAGER:
        return build_json_object(statement)
    return build_json_object(
        statement.add_columns(
            select_borrow_count(IS_PENDING).label("requested_count"),
            select_borrow_count(IS_LATE).label("late_count"),
        )
    )
