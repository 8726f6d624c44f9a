from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditEntry
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import select_translation
from sadyba.features.accounts.models import User
from sadyba.features.audit.schemas import AuditEntryListQuery, AuditEntryResponse


def list_entries(actor: Actor, query: AuditEntryListQuery) -> Page[AuditEntryResponse]:
    statement = (
        select(
            AuditEntry.id,
            AuditEntry.actor_id,
            User.display_name.label("actor_name"),
            AuditEntry.action,
            AuditEntry.record_id,
            AuditEntry.house_id,
            select_translation(actor, AuditEntry.text).label("text"),
            AuditEntry.before,
            AuditEntry.after,
            AuditEntry.created_at,
        )
        .outerjoin(User, User.id == AuditEntry.actor_id)
        .where(AuditEntry.town_id == actor.town_id)
    )
    if query.house_id:
        statement = statement.where(AuditEntry.house_id == query.house_id)
    if query.record_id:
        statement = statement.where(AuditEntry.record_id == query.record_id)
    sort_keys: SortKeys = [AuditEntry.created_at, AuditEntry.id]
    return fetch_page(Page[AuditEntryResponse], statement, sort_keys, query)
