from uuid import UUID

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor
from sadyba.core.db.pagination import Page
from sadyba.core.http.router import Router
from sadyba.features.events import operations, queries
from sadyba.features.events.schemas import (
    AttendanceUpdate,
    EventCreate,
    EventDetailResponse,
    EventListQuery,
    EventResponse,
    EventUpdate,
)

READERS = HOUSEHOLD | MANAGERS

routes = Router("events")


@routes.get("/events", access=READERS)
def list_events(actor: Actor, query: EventListQuery) -> Page[EventResponse]:
    """By start time: latest first with `period=past`, otherwise earliest first."""
    return queries.list_events(actor, query)


@routes.post("/events", access=MANAGERS, status=201)
def create_event(actor: Actor, json: EventCreate) -> EventDetailResponse:
    return queries.get_event(actor, operations.create_event(actor, json))


@routes.get("/events/<uuid:event_id>", access=READERS)
def get_event(actor: Actor, event_id: UUID) -> EventDetailResponse:
    return queries.get_event(actor, event_id)


@routes.patch("/events/<uuid:event_id>", access=MANAGERS, scope=operations.load_event)
def update_event(actor: Actor, event_id: UUID, json: EventUpdate) -> EventDetailResponse:
    operations.update_event(actor, event_id, json)
    return queries.get_event(actor, event_id)


@routes.post("/events/<uuid:event_id>/cancel", access=MANAGERS, scope=operations.load_event)
def cancel_event(actor: Actor, event_id: UUID) -> EventDetailResponse:
    operations.cancel_event(actor, event_id)
    return queries.get_event(actor, event_id)


@routes.put("/events/<uuid:event_id>/attendance", access=READERS)
def update_attendance(actor: Actor, event_id: UUID, json: AttendanceUpdate) -> EventDetailResponse:
    operations.update_attendance(actor, event_id, json.going)
    return queries.get_event(actor, event_id)
