"""Records who changed money, houses, roles and settings, in the transaction of the change."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from flask_babel import force_locale, format_decimal
from pydantic_core import to_jsonable_python
from sqlalchemy import ColumnElement, ForeignKey, Index, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.access import Actor
from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.db.bulk import Rows, insert_rows
from sadyba.core.db.database import TownRecord, db
from sadyba.core.text.i18n import Language
from sadyba.core.time.clock import get_now

# Stands for the name of the entry's member in a sentence, and is replaced on each read.
MEMBER_PLACEHOLDER = "\N{OBJECT REPLACEMENT CHARACTER}"
# Fields of `before` and `after` that an account deletion erases.
PERSONAL_FIELDS = frozenset({"contactName", "contactPhone", "payerName", "search"})


class AuditEntry(TownRecord):
    """A trigger from the migrations refuses every change except clearing `personal_values`."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "town_id", "created_at", "id"),
        Index(None, "house_id", "created_at", "id"),
        Index(None, "record_id", "created_at", "id"),
    )

    # Null for a change by the operator, a webhook or a periodic task.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    # Not foreign keys, because an entry outlives a deleted record or house.
    record_id: Mapped[UUID | None]
    house_id: Mapped[UUID | None]
    before: Mapped[dict[str, Any]] = mapped_column(JSONB)
    after: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The PERSONAL_FIELDS, as `{"before": …, "after": …}`.
    personal_values: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # The sentence in each language.
    text: Mapped[dict[str, str]] = mapped_column(JSONB)


@dataclass(frozen=True)
class AuditChange:
    """`action` reads like `bill.corrected`. `before` and `after` map API field names to values.

    `render_text` runs once per language. Its sentence is passive, because the log shows the
    actor's name beside it. It holds no personal data: MEMBER_PLACEHOLDER names `member_id`.
    """

    action: str
    render_text: Callable[[], str]
    record_id: UUID | None = None
    house_id: UUID | None = None
    member_id: UUID | None = None
    before: Mapping[str, object] = field(default_factory=dict)
    after: Mapping[str, object] = field(default_factory=dict)


def filter_values(values: Mapping[str, object], *, is_personal: bool) -> dict[str, Any]:
    return {
        name: to_jsonable_python(value)
        for name, value in values.items()
        if (name in PERSONAL_FIELDS) == is_personal
    }


def build_row(change: AuditChange) -> dict[str, Any]:
    personal_values = {
        "before": filter_values(change.before, is_personal=True),
        "after": filter_values(change.after, is_personal=True),
    }
    return {
        "id": uuid4(),
        "created_at": get_now(),
        "member_id": change.member_id,
        "action": change.action,
        "record_id": change.record_id,
        "house_id": change.house_id,
        "before": filter_values(change.before, is_personal=False),
        "after": filter_values(change.after, is_personal=False),
        "personal_values": personal_values if any(personal_values.values()) else None,
        "text": {},
    }


def build_entry_rows(town_id: UUID, actor_id: UUID | None, changes: Iterable[AuditChange]) -> Rows:
    """An import records thousands at once, so each language is selected only once."""
    rows = [
        (change, {"town_id": town_id, "actor_id": actor_id, **build_row(change)})
        for change in iterate_cooperatively(changes)
    ]
    for language in Language:
        with force_locale(language):
            for change, row in iterate_cooperatively(rows):
                row["text"][language.value] = change.render_text()
    return [row for _change, row in rows]


def record_changes(town_id: UUID, actor_id: UUID | None, changes: Iterable[AuditChange]) -> None:
    insert_rows(AuditEntry, build_entry_rows(town_id, actor_id, changes))


def record_change(actor: Actor, change: AuditChange) -> None:
    record_changes(actor.town_id, actor.id, [change])


def select_differences(
    before: Mapping[str, object], after: Mapping[str, object]
) -> tuple[dict[str, object], dict[str, object]]:
    """Return `before` and `after` without the fields that are equal in both."""
    names = [name for name in after if before.get(name) != after[name]]
    return {name: before.get(name) for name in names}, {name: after[name] for name in names}


def describe_value(value: object) -> str:
    if value is None:
        return "—"
    return format_decimal(value) if isinstance(value, Decimal) else str(value)


def describe_differences(
    labels: Mapping[str, str], before: Mapping[str, object], after: Mapping[str, object]
) -> str:
    """Return `label: old → new` for each field of `after`, or only a personal one's label."""
    return "; ".join(
        labels[name]
        if name in PERSONAL_FIELDS
        else f"{labels[name]}: {describe_value(before.get(name))} → {describe_value(value)}"
        for name, value in after.items()
    )


def erase_personal_values(condition: ColumnElement[bool]) -> None:
    """Erase the PERSONAL_FIELDS of the entries that match `condition`."""
    db.session.execute(
        update(AuditEntry)
        .where(AuditEntry.personal_values.is_not(None), condition)
        .values(personal_values=None)
    )
