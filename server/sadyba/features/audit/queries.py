from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped

from sadyba.core.access import Actor
from sadyba.core.db.audit import MEMBER_PLACEHOLDER, AuditEntry
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import select_translation
from sadyba.features.accounts.models import User
from sadyba.features.audit.schemas import AuditEntryListQuery, AuditEntryResponse


def select_name(user_id: Mapped[UUID | None]) -> ColumnElement[str]:
    return select(User.display_name).where(User.id == user_id).scalar_subquery()


def select_sentence(actor: Actor) -> ColumnElement[str]:
    member_name = func.coalesce(select_name(AuditEntry.member_id), "")
    return func.replace(select_translation(actor, AuditEntry.text), MEMBER_PLACEHOLDER, member_name)


def select_values(values: Mapped[dict[str, Any]], side: str) -> ColumnElement[Any]:
    """Add to `values` the personal values of `side` (`before` or `after`), unless erased."""
    personal_values = func.coalesce(AuditEntry.personal_values[side], func.jsonb_build_object())
    return values.op("||", return_type=JSONB)(personal_values).label(side)


def list_entries(actor: Actor, query: AuditEntryListQuery) -> Page[AuditEntryResponse]:
    statement = select(
        AuditEntry.id,
        AuditEntry.actor_id,
        select_name(AuditEntry.actor_id).label("actor_name"),
        AuditEntry.action,
        AuditEntry.record_id,
        AuditEntry.house_id,
        AuditEntry.member_id,
        select_sentence(actor).label("text"),
        select_values(AuditEntry.before, "before"),
        select_values(AuditEntry.after, "after"),
        AuditEntry.created_at,
    ).where(AuditEntry.town_id == actor.town_id)
    if query.house_id:
        statement = statement.where(AuditEntry.house_id == query.house_id)
    if query.record_id:
        statement = statement.where(AuditEntry.record_id == query.record_id)
    sort_keys: SortKeys = [AuditEntry.created_at, AuditEntry.id]
    return fetch_page(Page[AuditEntryResponse], statement, sort_keys, query)
