from sqlalchemy import ColumnElement, func, select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import select_translation
from sadyba.features.notifications.models import InboxEntry, MutedCategory, Notification
from sadyba.features.notifications.schemas import NotificationResponse, NotificationSettings

# The badge shows "99+" beyond this.
MAX_UNREAD_COUNT = 100


def select_unread_notification_count(actor: Actor) -> ColumnElement[int]:
    entries = (
        select(InboxEntry.user_id)
        .where(InboxEntry.user_id == actor.id, InboxEntry.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
    )
    return select(func.count()).select_from(entries.subquery()).scalar_subquery()


def list_notifications(actor: Actor, query: PageQuery) -> Page[NotificationResponse]:
    statement = (
        select(
            Notification.id,
            Notification.category,
            select_translation(actor, Notification.title).label("title"),
            select_translation(actor, Notification.body).label("body"),
            Notification.path,
            InboxEntry.read_at.is_not(None).label("is_read"),
            InboxEntry.created_at,
        )
        .join_from(InboxEntry, Notification)
        .where(InboxEntry.user_id == actor.id)
    )
    sort_keys: SortKeys = [InboxEntry.created_at, InboxEntry.notification_id]
    return fetch_page(Page[NotificationResponse], statement, sort_keys, query)


def get_settings(actor: Actor) -> NotificationSettings:
    statement = select(MutedCategory.category).where(MutedCategory.user_id == actor.id)
    return NotificationSettings(muted_categories=sorted(db.session.scalars(statement)))
