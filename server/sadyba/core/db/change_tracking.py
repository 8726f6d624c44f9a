"""Finds the rows that changed since a client's last read, by PostgreSQL's transaction ids.

A timestamp or a sequence would miss a transaction that started before that read and committed
after it. The sync token is the oldest transaction still running at the read, so it cannot.
"""

from typing import Annotated, NamedTuple

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    SQLColumnExpression,
    and_,
    text,
)
from sqlalchemy.orm import mapped_column

from sadyba.core.db.database import db

CURRENT_TRANSACTION_ID = text("pg_current_xact_id()::text::bigint")
# The last transaction that changed the row.
TransactionId = Annotated[
    int,
    mapped_column(
        BigInteger, server_default=CURRENT_TRANSACTION_ID, onupdate=CURRENT_TRANSACTION_ID
    ),
]


class Snapshot(NamedTuple):
    sync_token: int
    next_transaction_id: int

    def is_valid_token(self, token: int) -> bool:
        """False for a token from another cluster, as after a restore from a dump."""
        return token <= self.next_transaction_id

    def match_changes(self, column: SQLColumnExpression[int], token: int) -> ColumnElement[bool]:
        # The upper bound excludes the ids that a restored dump brought from another cluster.
        return and_(column >= token, column < self.next_transaction_id)


def take_snapshot() -> Snapshot:
    """Call it before reading the rows, so that the next read repeats rather than misses one."""
    statement = text(
        "SELECT pg_snapshot_xmin(snapshot)::text::bigint, pg_snapshot_xmax(snapshot)::text::bigint"
        " FROM pg_current_snapshot() AS snapshot"
    )
    sync_token, next_transaction_id = db.session.execute(statement).one()
    return Snapshot(sync_token, next_transaction_id)
