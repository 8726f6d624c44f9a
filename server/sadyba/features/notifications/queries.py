from sqlalchemy import func, select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import ACTOR_ID, ACTOR_LANGUAGE, build_capped_count
from sadyba.features.notifications.models import InboxEntry, MutedCategory, Notification
from sadyba.features.notifications.schemas import NotificationResponse, NotificationSettings

MAX_UNREAD_COUNT = 100

INBOX = Paginator(
    Page[NotificationResponse],
    select(
        Notification.id,
        Notification.category,
        func.jsonb_extract_path_text(Notification.title, ACTOR_LANGUAGE).label("title"),
        func.jsonb_extract_path_text(Notification.body, ACTOR_LANGUAGE).label("body"),
        Notification.path,
        InboxEntry.read_at.is_not(None).label("is_read"),
        InboxEntry.created_at,
    )
    .join_from(InboxEntry, Notification)
    .where(InboxEntry.user_id == ACTOR_ID),
    [InboxEntry.created_at, InboxEntry.notification_id],
)

UNREAD_NOTIFICATION_COUNT = build_capped_count(
    select(InboxEntry.user_id).where(InboxEntry.user_id == ACTOR_ID, InboxEntry.read_at.is_(None)),
    MAX_UNREAD_COUNT,
)


def list_notifications(actor: Actor, query: PageQuery) -> Page[NotificationResponse]:
    return INBOX.fetch_page(actor, query)


def get_settings(actor: Actor) -> NotificationSettings:
    statement = select(MutedCategory.category).where(MutedCategory.user_id == actor.id)
    return NotificationSettings(muted_categories=sorted(db.session.scalars(statement)))
