"""Keeps a town's short list in the order that a manager chose."""

from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.orm import Mapped

from sadyba.core.db.database import TownRecord, acquire_lock, db
from sadyba.core.db.pagination import MAX_PAGE_SIZE
from sadyba.core.errors import ConflictError, NotFoundError

# One page holds the whole list, which the app caches and searches.
MAX_ORDERED_COUNT = MAX_PAGE_SIZE

OrderedIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_ORDERED_COUNT)]


class OrderedRecord(TownRecord):
    __abstract__ = True

    position: Mapped[int]


def lock_list(model: type[OrderedRecord], town_id: UUID) -> None:
    acquire_lock(f"{model.__tablename__}:{town_id}")


def claim_last_position(model: type[OrderedRecord], town_id: UUID, error: ConflictError) -> int:
    """Return the position of a new record, or raise `error` if the list is full."""
    lock_list(model, town_id)
    statement = select(func.count(), func.coalesce(func.max(model.position) + 1, 0))
    record_count, position = db.session.execute(statement.where(model.town_id == town_id)).one()
    if record_count >= MAX_ORDERED_COUNT:
        raise error
    return position


def reorder_records(model: type[OrderedRecord], town_id: UUID, record_ids: list[UUID]) -> None:
    """Put `record_ids` first, in that order. The remaining records keep their current order."""
    lock_list(model, town_id)
    statement = select(model).where(model.town_id == town_id).order_by(model.position)
    records = {record.id: record for record in db.session.scalars(statement)}
    if not records.keys() >= set(record_ids):
        raise NotFoundError
    for position, record_id in enumerate(dict.fromkeys([*record_ids, *records])):
        records[record_id].position = position
