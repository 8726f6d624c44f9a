from typing import Any

from sqlalchemy import ColumnElement

from sadyba.core.access import Actor
from sadyba.core.db.queries import build_json_object
from sadyba.features.events.models import Event
from sadyba.features.events.queries import (
    match_upcoming_events,
    select_events,
)


def select_next_event_summary(actor: Actor) -> ColumnElement[Any]:
    """Return a column with the EventResponse of the ongoing or next event, or null."""
    events = select_events(actor).where(match_upcoming_events(), Event.cancelled_at.is_(None))
    return build_json_object(events.order_by(Event.starts_at, Event.id).limit(1))
