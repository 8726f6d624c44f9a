"""Enqueues the pushes of stored notifications."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from sadyba.config import get_settings
from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import enqueue_job
from sadyba.core.time.clock import get_now
from sadyba.features.notifications.models import SilencedUser
from sadyba.integrations.push_gateway import PushStyle

PUSH_NOTIFICATIONS_JOB = "push_notifications"
PUSH_URGENT_NOTIFICATIONS_JOB = "push_urgent_notifications"
# After this time, neither the server nor APNs or FCM delivers the push.
PUSH_LIFETIMES = {
    PushStyle.ORDINARY: timedelta(hours=6),
    PushStyle.URGENT: timedelta(hours=1),
    PushStyle.SIREN: timedelta(hours=1),
    # As long as an entry request can be answered.
    PushStyle.VISITOR: timedelta(minutes=10),
}


def build_delivery_id(session_id: UUID, notification_id: UUID) -> str:
    return f"{session_id}:{notification_id}"


def parse_delivery_id(delivery_id: str) -> tuple[UUID, ...]:
    return tuple(map(UUID, delivery_id.split(":")))


def get_push_job_name(style: PushStyle) -> str:
    return PUSH_NOTIFICATIONS_JOB if style is PushStyle.ORDINARY else PUSH_URGENT_NOTIFICATIONS_JOB


def enqueue_push(
    notification_ids: list[UUID],
    style: PushStyle = PushStyle.ORDINARY,
    *,
    lifetime: timedelta | None = None,
    delay: timedelta = timedelta(0),
    delivery_ids: list[str] | None = None,
) -> None:
    """Push stored notifications. Calling it again repeats the push without a new inbox entry.

    `delivery_ids` limits the push to some of the recipients' devices.
    """
    if not get_settings().push_gateway_url:
        return
    lifetime = lifetime or PUSH_LIFETIMES[style]
    arguments = {
        "notification_ids": [str(value) for value in notification_ids],
        "style": style,
        "expires_at": (get_now() + lifetime).isoformat(),
        "delivery_ids": delivery_ids,
    }
    enqueue_job(get_push_job_name(style), arguments, max_age=lifetime, delay=delay)


def silence_pushes(user_id: UUID, duration: timedelta) -> None:
    """Silence the user's pushes that are waiting, and those created within `duration`."""
    ends_at = get_now() + duration
    db.session.execute(
        insert(SilencedUser)
        .values(user_id=user_id, ends_at=ends_at)
        .on_conflict_do_update(index_elements=[SilencedUser.user_id], set_={"ends_at": ends_at})
    )
