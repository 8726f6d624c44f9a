"""Prevents two reservations of one resource from overlapping.

A writer locks the resource's row (`load_record(..., lock=True)`), then calls `check_overlap`.
The lock serializes writers, so quotas hold and each refusal is a 409. The exclusion constraint
protects the data from a writer that omits the lock; on its own it deadlocks under contention.
"""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, func, select, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped

from sadyba.core.db.database import TownRecord, db
from sadyba.core.errors import ConflictError
from sadyba.core.text.formatting import format_instant

InstantValue = datetime | SQLColumnExpression[datetime]


class IntervalRecord(TownRecord):
    """Covers the half-open interval [start, end), so consecutive records do not overlap."""

    __abstract__ = True

    start: Mapped[datetime]
    end: Mapped[datetime]


def build_overlap_constraint(name: str, resource_column: str, where: str) -> ExcludeConstraint:
    """Exclude overlap among the rows that share `resource_column` and match the SQL `where`."""
    return ExcludeConstraint(
        (resource_column, "="),
        (text('tstzrange(start, "end")'), "&&"),
        name=name,
        using="gist",
        where=text(where),
    )


def match_overlap(
    model: type[IntervalRecord], start: InstantValue, end: InstantValue
) -> ColumnElement[bool]:
    """Match the rows that overlap [start, end), in the form that the constraint's index serves."""
    return func.tstzrange(model.start, model.end).bool_op("&&")(func.tstzrange(start, end))


def check_overlap(
    record: IntervalRecord, competitors: ColumnElement[bool], error: ConflictError
) -> None:
    """Raise `error` if `record` overlaps a row of its table that matches `competitors`.

    The caller holds the lock on the resource's row.
    """
    is_overlapping = match_overlap(type(record), record.start, record.end)
    if db.session.scalar(select(exists().where(competitors, is_overlapping))):
        raise error


def format_interval(record: IntervalRecord, timezone: ZoneInfo) -> str:
    start, end = record.start.astimezone(timezone), record.end.astimezone(timezone)
    if start.date() == end.date():
        return f"{format_instant(start, timezone)}–{end:%H:%M}"
    return f"{format_instant(start, timezone)} – {format_instant(end, timezone)}"
