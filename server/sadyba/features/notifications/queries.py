from sqlalchemy import ColumnElement, func, select

from sadyba import config
from sadyba.core.access import Actor, Role
from sadyba.core.db.database import db
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import select_translation
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User, UserSession
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.notifications.models import (
    InboxEntry,
    MutedCategory,
    Notification,
    SilencedUser,
)
from sadyba.features.notifications.schemas import (
    NotificationResponse,
    NotificationSettings,
    PushStatusResponse,
    UnreadPathsResponse,
)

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


def list_unread_paths(actor: Actor) -> UnreadPathsResponse:
    statement = (
        select(Notification.path)
        .join_from(InboxEntry, Notification)
        .where(InboxEntry.user_id == actor.id, InboxEntry.read_at.is_(None))
        .order_by(InboxEntry.created_at.desc())
        .limit(MAX_UNREAD_COUNT)
    )
    return UnreadPathsResponse(paths=sorted(set(db.session.scalars(statement))))


def get_settings(actor: Actor) -> NotificationSettings:
    statement = select(MutedCategory.category).where(MutedCategory.user_id == actor.id)
    return NotificationSettings(muted_categories=sorted(db.session.scalars(statement)))


def is_silenced(actor: Actor) -> bool:
    """True while any membership of the account is silenced after a press of Panic."""
    statement = (
        select(SilencedUser.user_id)
        .join(User, User.id == SilencedUser.user_id)
        .where(User.account_id == actor.account_id, SilencedUser.ends_at > get_now())
    )
    return db.session.scalar(statement) is not None


def has_push_token(actor: Actor) -> bool:
    statement = select(UserSession.push_token).where(UserSession.id == actor.session_id)
    return db.session.scalar(statement) is not None


def list_unreachable_guard_names(actor: Actor) -> list[str]:
    devices = select(UserSession.id).where(
        UserSession.account_id == User.account_id, UserSession.push_token.is_not(None)
    )
    statement = (
        select(User.display_name)
        .where(User.town_id == actor.town_id, User.role == Role.GUARD, IS_MEMBER, ~devices.exists())
        .order_by(User.display_name)
    )
    return list(db.session.scalars(statement))


def get_push_status(actor: Actor) -> PushStatusResponse:
    return PushStatusResponse(
        has_gateway=config.get_settings().push_gateway_url is not None,
        has_token=has_push_token(actor),
        unreachable_guard_names=list_unreachable_guard_names(actor) if actor.is_manager else [],
    )
