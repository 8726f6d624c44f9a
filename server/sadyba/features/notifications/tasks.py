from datetime import datetime, timedelta
from uuid import NAMESPACE_URL, uuid5

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import delete, update

from sadyba.config import get_settings
from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.logs import log_error
from sadyba.core.messaging.jobs import (
    IncompleteJobError,
    JobQueue,
    PermanentJobError,
    enqueue_job,
    handle_job,
    run_periodically,
)
from sadyba.core.text.i18n import Language
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import UserSession
from sadyba.features.notifications.deliveries import Delivery, list_deliveries
from sadyba.features.notifications.models import (
    URGENT_CATEGORIES,
    Notification,
)
from sadyba.features.notifications.pushes import (
    PUSH_LIFETIMES,
    PUSH_NOTIFICATIONS_JOB,
    PUSH_URGENT_NOTIFICATIONS_JOB,
    build_delivery_id,
    get_push_job_name,
    parse_delivery_id,
)
from sadyba.integrations.push_gateway import (
    MAX_MESSAGES_PER_REQUEST,
    FailureKind,
    PushFailure,
    PushMessage,
    PushPlatform,
    PushStyle,
    send_push_messages,
)

NOTIFICATION_LIFETIME = timedelta(days=180)


def get_collapse_id(notification: Notification) -> str:
    """A later word on an incident or a visitor replaces the earlier one on the phone."""
    if notification.category in URGENT_CATEGORIES:
        return str(uuid5(NAMESPACE_URL, notification.path))
    return str(notification.id)


def get_translation(texts: dict[str, str], language: Language) -> str:
    """Fall back as the inbox does, for a notification stored before `language` was added."""
    return next((texts[key] for key in (language, *Language) if key in texts), "")


def render_body(delivery: Delivery) -> str:
    """For an account with several memberships, the first line says which one the push is for."""
    body = get_translation(delivery.notification.body, delivery.language)
    if not delivery.has_other_memberships:
        return body
    if delivery.house_address is None:
        return f"{delivery.town_name}\n{body}"
    with force_locale(delivery.language):
        house_name = _("House %(number)s", number=delivery.house_address)
    return f"{house_name} · {delivery.town_name}\n{body}"


def build_push_message(delivery: Delivery, style: PushStyle, expiry: datetime) -> PushMessage:
    notification, session = delivery.notification, delivery.session
    return PushMessage(
        id=build_delivery_id(session.id, notification.id),
        token=str(session.push_token),
        platform=PushPlatform(str(session.push_platform)),
        title=get_translation(notification.title, delivery.language),
        body=render_body(delivery),
        data={
            "notificationId": str(notification.id),
            "userId": str(delivery.user_id),
            "path": notification.path,
        },
        style=PushStyle.SILENT if delivery.is_silenced else style,
        collapse_id=get_collapse_id(notification),
        expires_at=expiry,
    )


def list_failed_messages(failures: list[PushFailure], kind: FailureKind) -> list[PushMessage]:
    return [message for failure in failures if failure.kind is kind for message in failure.messages]


def record_failures(failures: list[PushFailure]) -> None:
    for kind, reason in {(failure.kind, failure.reason) for failure in failures}:
        log_error(f"The push gateway reported a failure of kind {kind.name}: {reason}")
    if messages := list_failed_messages(failures, FailureKind.INVALID_TOKEN):
        is_invalid = UserSession.push_token.in_(message.token for message in messages)
        db.session.execute(update(UserSession).where(is_invalid).values(push_token=None))


@handle_job(PUSH_NOTIFICATIONS_JOB)
@handle_job(PUSH_URGENT_NOTIFICATIONS_JOB, JobQueue.EMERGENCY)
def push_notifications(
    notification_ids: list[str],
    style: str = PushStyle.ORDINARY,
    expires_at: str | None = None,
    cursor: list[str] | None = None,
    delivery_ids: list[str] | None = None,
) -> None:
    """Send one gateway request and enqueue the next, so a retry repeats no push that was sent.

    `cursor` holds the session id and the notification id of the last push sent. A job stored by
    release 0.2.0 has neither `style` nor `expires_at`.
    """
    style = PushStyle(style)
    expiry = datetime.fromisoformat(expires_at) if expires_at else get_now() + PUSH_LIFETIMES[style]
    deliveries = list_deliveries(notification_ids, cursor, delivery_ids)
    messages = [build_push_message(delivery, style, expiry) for delivery in deliveries]
    gateway_url = get_settings().push_gateway_url
    if not messages or not gateway_url:
        return
    # Releases the database connection for the wait.
    commit_transaction()
    failures = send_push_messages(gateway_url, messages)
    record_failures(failures)

    arguments = {
        "notification_ids": notification_ids,
        "style": style,
        "expires_at": expiry.isoformat(),
    }
    if len(messages) == MAX_MESSAGES_PER_REQUEST and not delivery_ids:
        next_cursor = [str(value) for value in parse_delivery_id(messages[-1].id)]
        next_arguments = {**arguments, "cursor": next_cursor}
        enqueue_job(get_push_job_name(style), next_arguments, max_age=expiry - get_now())
    if retries := list_failed_messages(failures, FailureKind.TRANSIENT):
        raise IncompleteJobError({**arguments, "delivery_ids": [message.id for message in retries]})
    if any(failure.kind is FailureKind.PERMANENT for failure in failures):
        raise PermanentJobError("the push gateway refused a message")


@run_periodically(timedelta(hours=1))
def delete_old_notifications() -> None:
    cutoff = get_now() - NOTIFICATION_LIFETIME
    db.session.execute(delete(Notification).where(Notification.created_at < cutoff))
