from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, func, select

from sadyba.core.access import COMMUNITY, Actor
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    fetch_one,
)
from sadyba.core.time.clock import get_now
from sadyba.features.events.models import Attendance, Event
from sadyba.features.events.schemas import (
    MAX_EVENT_DURATION,
    EventDetailResponse,
    EventListQuery,
    EventPeriod,
    EventResponse,
)

ATTENDEE_IDS = select(Attendance.user_id).where(Attendance.event_id == Event.id)


def match_upcoming_events() -> ColumnElement[bool]:
    """The condition on `starts_at` follows from the one on `ends_at` and bounds the index scan."""
    return and_(Event.ends_at > get_now(), Event.starts_at > get_now() - MAX_EVENT_DURATION)


def build_event_scope(actor: Actor) -> ColumnElement[bool]:
    return Event.town_id == actor.town_id if actor.role in COMMUNITY else false()


def select_events(actor: Actor) -> AnySelect:
    return select(
        Event.id,
        Event.title,
        Event.category,
        Event.place,
        Event.starts_at,
        Event.ends_at,
        Event.status,
        Event.going_count,
        ATTENDEE_IDS.where(Attendance.user_id == actor.id).exists().label("is_going"),
    ).where(build_event_scope(actor))


def list_events(actor: Actor, query: EventListQuery) -> Page[EventResponse]:
    statement = select_events(actor)
    is_past = query.period is EventPeriod.PAST
    if query.period:
        statement = statement.where(
            Event.ends_at <= get_now() if is_past else match_upcoming_events()
        )
    if query.category:
        statement = statement.where(Event.category == query.category)
    sort_keys: SortKeys = [Event.starts_at, Event.id]
    return fetch_page(Page[EventResponse], statement, sort_keys, query, descending=is_past)


def get_event(actor: Actor, event_id: UUID) -> EventDetailResponse:
    going_ids = func.array(ATTENDEE_IDS.scalar_subquery()).label("going_ids")
    statement = select_events(actor).add_columns(Event.description, going_ids)
    return fetch_one(EventDetailResponse, statement.where(Event.id == event_id))
