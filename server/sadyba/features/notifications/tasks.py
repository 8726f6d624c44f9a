from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, tuple_, update

from sadyba.config import get_settings
from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import enqueue_job, handle_job, run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User, UserSession
from sadyba.features.notifications.models import (
    URGENT_CATEGORIES,
    InboxEntry,
    MutedCategory,
    Notification,
    NotificationCategory,
)
from sadyba.features.notifications.operations import PUSH_MAX_AGE, PUSH_NOTIFICATIONS_JOB
from sadyba.integrations.push_gateway import (
    MAX_MESSAGES_PER_REQUEST,
    PushMessage,
    PushPlatform,
    send_push_messages,
)

NOTIFICATION_LIFETIME = timedelta(days=180)

IS_MUTED = (
    select(MutedCategory)
    .where(MutedCategory.user_id == User.id, MutedCategory.category == Notification.category)
    .exists()
)
DELIVERIES = (
    select(Notification, User, UserSession)
    .join_from(Notification, InboxEntry)
    .join(User, User.id == InboxEntry.user_id)
    .join(UserSession, UserSession.user_id == User.id)
    .where(UserSession.push_token.is_not(None), ~IS_MUTED)
    .order_by(UserSession.id, Notification.id)
    .limit(MAX_MESSAGES_PER_REQUEST)
)


def build_push_message(notification: Notification, user: User, session: UserSession) -> PushMessage:
    return PushMessage(
        token=str(session.push_token),
        platform=PushPlatform(str(session.push_platform)),
        title=notification.title[user.language],
        body=notification.body[user.language],
        data={
            "notificationId": str(notification.id),
            "userId": str(user.id),
            "path": notification.path,
        },
        is_urgent=notification.category in URGENT_CATEGORIES,
        is_alarm=notification.category is NotificationCategory.SECURITY,
    )


@handle_job(PUSH_NOTIFICATIONS_JOB)
def push_notifications(notification_ids: list[str], cursor: list[str] | None = None) -> None:
    """Send one gateway request and enqueue the next, so a retry repeats no earlier request.

    `cursor` holds the session id and the notification id of the last push sent.
    """
    statement = DELIVERIES.where(Notification.id.in_(map(UUID, notification_ids)))
    if cursor:
        statement = statement.where(
            tuple_(UserSession.id, Notification.id) > tuple(map(UUID, cursor))
        )
    deliveries = db.session.execute(statement).all()
    gateway_url = get_settings().push_gateway_url
    if not deliveries or not gateway_url:
        return

    messages = [build_push_message(*delivery) for delivery in deliveries]
    invalid_tokens = send_push_messages(gateway_url, messages)
    db.session.execute(
        update(UserSession)
        .where(UserSession.push_token.in_(invalid_tokens))
        .values(push_token=None)
    )
    if len(deliveries) == MAX_MESSAGES_PER_REQUEST:
        notification, _user, session = deliveries[-1]
        next_cursor = [str(session.id), str(notification.id)]
        arguments = {"notification_ids": notification_ids, "cursor": next_cursor}
        enqueue_job(PUSH_NOTIFICATIONS_JOB, arguments, max_age=PUSH_MAX_AGE)


@run_periodically(timedelta(hours=1))
def delete_old_notifications() -> None:
    cutoff = get_now() - NOTIFICATION_LIFETIME
    db.session.execute(delete(Notification).where(Notification.created_at < cutoff))
