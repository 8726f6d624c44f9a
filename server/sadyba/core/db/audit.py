"""Records who changed money, houses, roles and settings, in the transaction of the change."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.access import Actor
from sadyba.core.db.database import TownRecord, db
from sadyba.core.text.i18n import render_in_all_languages


class AuditEntry(TownRecord):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "town_id", "created_at", "id"),
        Index(None, "house_id", "created_at", "id"),
        Index(None, "record_id", "created_at", "id"),
    )

    # Null for a change by the operator, a webhook or a periodic task.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    # Not foreign keys, because an entry outlives a deleted record or house.
    record_id: Mapped[UUID | None]
    house_id: Mapped[UUID | None]
    before: Mapped[dict[str, Any]] = mapped_column(JSONB)
    after: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The sentence in each language.
    text: Mapped[dict[str, str]] = mapped_column(JSONB)


@dataclass(frozen=True)
class AuditChange:
    """`action` reads like `bill.corrected`. `before` and `after` map API field names to values.

    `render_text` runs once per language. Its sentence is passive, because the log shows the
    actor's name beside it.
    """

    action: str
    render_text: Callable[[], str]
    record_id: UUID | None = None
    house_id: UUID | None = None
    before: Mapping[str, object] = field(default_factory=dict)
    after: Mapping[str, object] = field(default_factory=dict)


def record_changes(town_id: UUID, actor_id: UUID | None, changes: Iterable[AuditChange]) -> None:
    db.session.add_all(
        AuditEntry(
            town_id=town_id,
            actor_id=actor_id,
            action=change.action,
            record_id=change.record_id,
            house_id=change.house_id,
            before=to_jsonable_python(change.before),
            after=to_jsonable_python(change.after),
            text=render_in_all_languages(change.render_text),
        )
        for change in changes
    )


def record_change(actor: Actor, change: AuditChange) -> None:
    record_changes(actor.town_id, actor.id, [change])
