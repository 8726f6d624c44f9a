from collections.abc import Callable
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from sqlalchemy import delete, select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.messaging.realtime import get_town_room, get_user_room, publish_event
from sadyba.core.text.formatting import format_instant
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.events.models import Attendance, Event, EventStatus
from sadyba.features.events.queries import (
    build_event_scope,
    match_upcoming_events,
)
from sadyba.features.events.schemas import MAX_EVENT_DURATION, EventCreate, EventUpdate
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users

REMINDER_LEAD_TIME = timedelta(hours=2)


def load_event(actor: Actor, event_id: UUID, *, lock: bool = False) -> Event:
    return load_record(Event, Event.id == event_id, build_event_scope(actor), lock=lock)


def require_active_event(event: Event) -> None:
    if event.status is EventStatus.CANCELLED:
        raise ConflictError("event_cancelled", _("This event was cancelled."))
    if event.status is EventStatus.ENDED:
        raise ConflictError("event_ended", _("This event is over."))


def check_event_times(event: Event) -> None:
    if event.ends_at <= event.starts_at:
        raise InvalidFieldError("endsAt", _("The event must end after it starts."))
    if event.ends_at <= get_now():
        raise InvalidFieldError("endsAt", _("The event must end in the future."))
    if event.ends_at - event.starts_at > MAX_EVENT_DURATION:
        message = _("An event can last up to %(count)s days.", count=MAX_EVENT_DURATION.days)
        raise InvalidFieldError("endsAt", message)


def schedule_reminder(event: Event) -> None:
    remind_at = event.starts_at - REMINDER_LEAD_TIME
    event.remind_at = remind_at if remind_at > get_now() else None


def publish_event_change(event: Event) -> None:
    publish_event("event:changed", [get_town_room(event.town_id)], eventId=event.id)


def notify_attendees(
    event: Event,
    timezone: ZoneInfo,
    render_title: Callable[[], str],
    except_user_id: UUID | None = None,
) -> None:
    content = NotificationContent(
        NotificationCategory.EVENTS,
        f"/events/{event.id}",
        render_title,
        lambda: f"{format_instant(event.starts_at, timezone)} · {event.place}",
    )
    attendee_ids = select(Attendance.user_id).where(Attendance.event_id == event.id)
    notify_users(event.town_id, User.id.in_(attendee_ids), content, except_user_id=except_user_id)


def remind_attendees(event: Event, timezone: ZoneInfo) -> None:
    notify_attendees(event, timezone, lambda: _("Starting soon: %(title)s", title=event.title))


def create_event(actor: Actor, fields: EventCreate) -> UUID:
    claim = claim_record_id(Event, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    event = Event(
        id=claim.record_id,
        town_id=actor.town_id,
        **fields.model_dump(exclude={"client_id"}, by_alias=False),
    )
    check_event_times(event)
    schedule_reminder(event)
    db.session.add(event)
    publish_event_change(event)
    return event.id


def update_event(actor: Actor, event_id: UUID, changes: EventUpdate) -> None:
    event = load_event(actor, event_id, lock=True)
    require_active_event(event)
    previous_start, previous_place = event.starts_at, event.place
    apply_changes(event, changes)
    check_event_times(event)
    if event.starts_at != previous_start:
        schedule_reminder(event)
    if event.starts_at != previous_start or event.place != previous_place:
        notify_attendees(
            event, actor.timezone, lambda: _("Event moved: %(title)s", title=event.title), actor.id
        )
    publish_event_change(event)


def cancel_event(actor: Actor, event_id: UUID) -> None:
    event = load_event(actor, event_id, lock=True)
    if event.cancelled_at:
        return
    require_active_event(event)
    event.cancelled_at = get_now()
    event.remind_at = None
    notify_attendees(
        event, actor.timezone, lambda: _("Event cancelled: %(title)s", title=event.title), actor.id
    )
    publish_event_change(event)


def update_attendance(actor: Actor, event_id: UUID, is_going: bool) -> None:
    event = load_event(actor, event_id, lock=True)
    require_active_event(event)
    attendance = db.session.get(Attendance, (event.id, actor.id))
    if is_going and not attendance:
        db.session.add(Attendance(event_id=event.id, user_id=actor.id))
        event.going_count += 1
    elif attendance and not is_going:
        db.session.delete(attendance)
        event.going_count -= 1
    publish_event("attendance:changed", [get_town_room(event.town_id)], eventId=event.id)
    publish_event("event:changed", [get_user_room(actor.id)], eventId=event.id)


def end_member_attendances(user_ids: list[UUID]) -> None:
    """Remove the users from the events that have not ended."""
    is_members_attendance = Attendance.user_id.in_(user_ids)
    events = (
        select(Event)
        .where(
            match_upcoming_events(),
            Event.id.in_(select(Attendance.event_id).where(is_members_attendance)),
        )
        .order_by(Event.id)
        .with_for_update(key_share=True, of=Event)
    )
    for event in db.session.scalars(events).all():
        removal = delete(Attendance).where(Attendance.event_id == event.id, is_members_attendance)
        event.going_count -= len(db.session.scalars(removal.returning(Attendance.user_id)).all())
        publish_event_change(event)
