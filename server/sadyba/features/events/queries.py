from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, false, func, select

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, Paginator
from sadyba.core.db.queries import (
    ACTOR_ID,
    ACTOR_TOWN_ID,
    NOW,
    RECORD_ID,
    AnySelect,
    fetch_one,
    require_row,
)
from sadyba.features.events.models import Attendance, Event, EventCategory
from sadyba.features.events.schemas import (
    MAX_EVENT_DURATION,
    EventDetailResponse,
    EventListQuery,
    EventPeriod,
    EventResponse,
    EventStatus,
)

# The starts_at conditions follow from the ends_at ones; they bound the index scan.
IS_UPCOMING = and_(Event.ends_at > NOW, Event.starts_at > NOW - MAX_EVENT_DURATION)
IS_PAST = and_(Event.ends_at <= NOW, Event.starts_at < NOW)
IS_CANCELLED = Event.cancelled_at.is_not(None)
EVENT_STATUS = case(
    (IS_CANCELLED, EventStatus.CANCELLED.value),
    (IS_PAST, EventStatus.ENDED.value),
    (Event.starts_at <= NOW, EventStatus.ONGOING.value),
    else_=EventStatus.SCHEDULED.value,
)
STATUS_DETAIL = select(EVENT_STATUS.label("status")).where(Event.id == RECORD_ID)

ATTENDEE_IDS = select(Attendance.user_id).where(Attendance.event_id == Event.id)
IS_GOING = ATTENDEE_IDS.where(Attendance.user_id == ACTOR_ID).scalar_subquery().is_not(None)


def build_event_scope(role: Role) -> ColumnElement[bool]:
    return false() if role is Role.GUARD else Event.town_id == ACTOR_TOWN_ID


def select_events(role: Role) -> AnySelect:
    return select(
        Event.id,
        Event.title,
        Event.category,
        Event.place,
        Event.starts_at,
        Event.ends_at,
        EVENT_STATUS.label("status"),
        Event.going_count,
        IS_GOING.label("is_going"),
    ).where(build_event_scope(role))


@cache
def build_event_paginator(
    role: Role, period: EventPeriod | None, category: EventCategory | None
) -> Paginator[EventResponse]:
    statement = select_events(role)
    if period:
        statement = statement.where(IS_PAST if period is EventPeriod.PAST else IS_UPCOMING)
    if category:
        statement = statement.where(Event.category == category)
    return Paginator(
        Page[EventResponse],
        statement,
        [Event.starts_at, Event.id],
        descending=period is EventPeriod.PAST,
    )


@cache
def build_event_detail(role: Role) -> AnySelect:
    going_ids = func.array(ATTENDEE_IDS.scalar_subquery()).label("going_ids")
    statement = select_events(role).add_columns(Event.description, going_ids)
    return statement.where(Event.id == RECORD_ID)


def list_events(actor: Actor, query: EventListQuery) -> Page[EventResponse]:
    return build_event_paginator(actor.role, query.period, query.category).fetch_page(actor, query)


def get_event(actor: Actor, event_id: UUID) -> EventDetailResponse:
    return fetch_one(EventDetailResponse, build_event_detail(actor.role), actor, record_id=event_id)


def get_event_status(actor: Actor, event_id: UUID) -> EventStatus:
    return EventStatus(require_row(STATUS_DETAIL, actor, record_id=event_id)["status"])
