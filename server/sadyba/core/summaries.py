"""Summary tables: aggregates that a write recomputes, so that a read need not scan the town.

A summary is recomputed from its source rows, never adjusted, in the transaction that changed them.
That happens just before the commit, under a lock for the town. These locks are a transaction's
last, and summary tables have no foreign keys, so a refresh cannot deadlock with other work.
"""

from collections.abc import Callable
from datetime import timedelta
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import event, inspect, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from sadyba.core.db.database import TownRecord, acquire_lock, db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.messaging.jobs import run_periodically

STALE_KEYS = "stale_summary_keys"

KeyT = TypeVar("KeyT")

summaries: dict[str, "Summary[Any]"] = {}


class Summary(Generic[KeyT]):
    """The table of `key_column`. `refresh` rewrites its rows for a town's id and stale keys."""

    def __init__(
        self, key_column: InstrumentedAttribute[KeyT], refresh: Callable[[UUID, set[KeyT]], None]
    ) -> None:
        self.name: str = key_column.table.name
        self.refresh = refresh
        self.key_columns: list[InstrumentedAttribute[Any]] = [key_column]
        summaries[self.name] = self

    def mark_stale(self, town_id: UUID, *keys: KeyT | None) -> None:
        """Refresh `keys` at the commit. Call it after a bulk statement, which is not tracked."""
        stale_keys = db.session.info.setdefault(STALE_KEYS, {})
        for key in keys:
            if key is not None:
                stale_keys.setdefault((self.name, town_id), set()).add(key)

    def track_columns(
        self, key_column: InstrumentedAttribute[Any], *value_columns: InstrumentedAttribute[Any]
    ) -> None:
        """Mark a record's key when the ORM inserts or deletes it, or changes one of the columns."""

        def mark_record(_mapper: object, _connection: object, record: TownRecord) -> None:
            previous_keys = inspect(record).attrs[key_column.key].history.deleted
            self.mark_stale(record.town_id, getattr(record, key_column.key), *previous_keys)

        def mark_changed_record(mapper: object, connection: object, record: TownRecord) -> None:
            attributes = inspect(record).attrs
            columns = (key_column, *value_columns)
            if any(attributes[column.key].history.has_changes() for column in columns):
                mark_record(mapper, connection, record)

        event.listen(key_column.class_, "after_insert", mark_record)
        event.listen(key_column.class_, "after_update", mark_changed_record)
        event.listen(key_column.class_, "before_delete", mark_record)
        self.key_columns.append(key_column)

    def list_keys_by_town(self) -> dict[UUID, set[KeyT]]:
        keys_by_town: dict[UUID, set[KeyT]] = {}
        for column in self.key_columns:
            statement = select(column.table.c.town_id, column).distinct()
            for town_id, key in db.session.execute(statement):
                keys_by_town.setdefault(town_id, set()).add(key)
        return keys_by_town


@event.listens_for(Session, "before_commit")
def refresh_stale_summaries(session: Session) -> None:
    if session.in_nested_transaction():
        return
    session.flush()
    stale_keys = session.info.pop(STALE_KEYS, {})
    for name, town_id in sorted(stale_keys):
        acquire_lock(f"summary:{name}:{town_id}")
        summaries[name].refresh(town_id, stale_keys[name, town_id])


@run_periodically(timedelta(hours=1))
def rebuild_summaries() -> None:
    """Take in rows that were written outside the application, such as by an operator's SQL."""
    for summary in summaries.values():
        for town_id, keys in summary.list_keys_by_town().items():
            summary.mark_stale(town_id, *keys)
            commit_transaction()
