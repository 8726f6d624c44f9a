from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, and_, delete, insert, literal, select, update

from sadyba.config import get_settings
from sadyba.core.access import Actor
from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.messaging.realtime import get_user_room, publish_event
from sadyba.core.text.i18n import render_in_all_languages
from sadyba.core.text.normalization import truncate_text
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.notifications.audiences import Audience, match_users
from sadyba.features.notifications.models import (
    URGENT_CATEGORIES,
    InboxEntry,
    MutedCategory,
    Notification,
    NotificationCategory,
)
from sadyba.features.notifications.pushes import build_delivery_id, enqueue_push
from sadyba.features.notifications.queries import has_push_token
from sadyba.features.towns.models import House
from sadyba.integrations.push_gateway import PushStyle

PUSH_STYLES_BY_CATEGORY = {
    NotificationCategory.ENTRY_REQUESTS: PushStyle.VISITOR,
    NotificationCategory.SECURITY: PushStyle.URGENT,
}
# Gives the guard time to lock the phone.
TEST_ALARM_DELAY = timedelta(seconds=5)
TEST_ALARM_LIFETIME = timedelta(minutes=2)
MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 240


@dataclass(frozen=True)
class NotificationContent:
    """`render_title` and `render_body` run once per language. `path` is the route a tap opens."""

    category: NotificationCategory
    path: str
    render_title: Callable[[], str]
    render_body: Callable[[], str]
    subject_id: UUID | None = None


def render_text(render: Callable[[], str], max_length: int) -> dict[str, str]:
    return render_in_all_languages(lambda: truncate_text(render(), max_length))


def build_notification(town_id: UUID, content: NotificationContent) -> Notification:
    return Notification(
        id=uuid4(),
        town_id=town_id,
        category=content.category,
        path=content.path,
        subject_id=content.subject_id,
        title=render_text(content.render_title, MAX_TITLE_LENGTH),
        body=render_text(content.render_body, MAX_BODY_LENGTH),
        created_at=get_now(),
    )


def create_inbox_entries(notification: Notification, audience: Audience) -> Sequence[UUID]:
    """Store `notification` for each current member in `audience`, and return their ids."""
    db.session.add(notification)
    db.session.flush()
    recipients = select(literal(notification.id), User.id, literal(notification.created_at)).where(
        User.town_id == notification.town_id, IS_MEMBER, audience
    )
    return db.session.scalars(
        insert(InboxEntry)
        .from_select(["notification_id", "user_id", "created_at"], recipients)
        .returning(InboxEntry.user_id)
    ).all()


def notify_users(
    town_id: UUID,
    audience: Audience,
    content: NotificationContent,
    *,
    except_user_id: UUID | None = None,
    push_style: PushStyle | None = None,
) -> UUID:
    """Write to the inbox of each current member in `audience` and enqueue the push.

    `push_style` replaces the style of the category. Returns the notification's id.
    """
    notification = build_notification(town_id, content)
    user_ids = create_inbox_entries(notification, audience & (User.id != except_user_id))
    style = push_style or PUSH_STYLES_BY_CATEGORY.get(content.category, PushStyle.ORDINARY)
    announce_notifications([notification.id], user_ids, style)
    return notification.id


def notify_houses(town_id: UUID, contents_by_house_id: dict[UUID, NotificationContent]) -> None:
    """Notify each house with its own content, in a constant number of statements."""
    members = db.session.execute(
        select(User.id, House.id)
        .join(House, House.id == User.house_id)
        .where(User.town_id == town_id, IS_MEMBER, House.id.in_(contents_by_house_id))
    ).all()
    if not members:
        return
    notifications = {
        house_id: build_notification(town_id, contents_by_house_id[house_id])
        for house_id in iterate_cooperatively({house_id for _user_id, house_id in members})
    }
    db.session.add_all(notifications.values())
    db.session.flush()
    now = get_now()
    entries = [
        {"notification_id": notifications[house_id].id, "user_id": user_id, "created_at": now}
        for user_id, house_id in members
    ]
    db.session.execute(insert(InboxEntry), entries)
    announce_notifications(
        [notification.id for notification in notifications.values()],
        [user_id for user_id, _house_id in members],
        PushStyle.ORDINARY,
    )


def announce_notifications(
    notification_ids: list[UUID], user_ids: Sequence[UUID], style: PushStyle
) -> None:
    if user_ids:
        publish_event("notification:new", map(get_user_room, user_ids))
        enqueue_push(notification_ids, style)


def send_test_alarm(actor: Actor) -> None:
    if not get_settings().push_gateway_url:
        message = _("The server isn't set up to send notifications. Tell the manager.")
        raise ConflictError("push_gateway_missing", message)
    if not has_push_token(actor):
        message = _("This phone isn't registered for notifications. Allow them in Settings.")
        raise ConflictError("push_token_missing", message)
    content = NotificationContent(
        NotificationCategory.SECURITY,
        "/siren-test",
        lambda: _("Test alarm"),
        lambda: _("A real alarm will sound like this."),
    )
    notification = build_notification(actor.town_id, content)
    create_inbox_entries(notification, match_users([actor.id]))
    enqueue_push(
        [notification.id],
        PushStyle.SIREN,
        lifetime=TEST_ALARM_LIFETIME,
        delay=TEST_ALARM_DELAY,
        delivery_ids=[build_delivery_id(actor.session_id, notification.id)],
    )


def publish_inbox_change(condition: ColumnElement[bool]) -> None:
    recipients = select(InboxEntry.user_id).join(Notification).where(condition).distinct()
    publish_event("notification:removed", map(get_user_room, db.session.scalars(recipients)))


def delete_notifications(path: str, subject_id: UUID | None = None) -> None:
    """Remove the notifications at `path`, or only those about `subject_id`."""
    is_target = Notification.path == path
    if subject_id:
        is_target &= Notification.subject_id == subject_id
    publish_inbox_change(is_target)
    db.session.execute(delete(Notification).where(is_target))


def rewrite_notifications(
    path: str, *conditions: ColumnElement[bool], body: str, title: str | None = None
) -> None:
    """Correct the text that the notifications at `path` quote. Nothing is pushed again."""
    is_target = and_(Notification.path == path, *conditions)
    values = {"body": render_text(lambda: body, MAX_BODY_LENGTH)}
    if title:
        values["title"] = render_text(lambda: title, MAX_TITLE_LENGTH)
    publish_inbox_change(is_target)
    db.session.execute(update(Notification).where(is_target).values(values))


def mark_entries_read(actor: Actor, *conditions: ColumnElement[bool]) -> None:
    db.session.execute(
        update(InboxEntry)
        .where(InboxEntry.user_id == actor.id, InboxEntry.read_at.is_(None), *conditions)
        .values(read_at=get_now())
    )


def mark_notification_read(actor: Actor, notification_id: UUID) -> None:
    is_target = InboxEntry.notification_id == notification_id
    entry = load_record(InboxEntry, InboxEntry.user_id == actor.id, is_target)
    entry.read_at = entry.read_at or get_now()


def mark_path_read(actor: Actor, path: str) -> None:
    """Mark the actor's notifications about the record at `path`, once they have opened it."""
    notification_ids = select(Notification.id).where(Notification.path == path)
    mark_entries_read(actor, InboxEntry.notification_id.in_(notification_ids))


def update_muted_categories(
    actor: Actor, mute: Collection[NotificationCategory], unmute: Collection[NotificationCategory]
) -> None:
    """A category in both `mute` and `unmute` is muted. One in neither stays as it is."""
    if URGENT_CATEGORIES.intersection(mute):
        raise InvalidFieldError("mutedCategories", _("Security notifications can't be turned off."))
    acquire_lock(f"notification_settings:{actor.id}")
    is_changed = MutedCategory.category.in_([*mute, *unmute])
    db.session.execute(delete(MutedCategory).where(MutedCategory.user_id == actor.id, is_changed))
    db.session.add_all(MutedCategory(user_id=actor.id, category=category) for category in set(mute))
