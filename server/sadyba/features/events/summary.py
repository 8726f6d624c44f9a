from typing import Any

from sqlalchemy import ColumnElement, case

from sadyba.core.access import Actor
from sadyba.core.db.queries import build_json_object
from sadyba.core.time.clock import get_now
from sadyba.features.events.models import Event
from sadyba.features.events.queries import (
    match_upcoming_events,
    select_events,
)


def select_next_event_summary(actor: Actor) -> ColumnElement[Any]:
    """Return a column with the EventResponse of the event that starts or ends next, or null.

    An ongoing event counts by its end, so that a month-long one does not hide tonight's.
    """
    next_instant = case((Event.starts_at > get_now(), Event.starts_at), else_=Event.ends_at)
    events = select_events(actor).where(match_upcoming_events(), Event.cancelled_at.is_(None))
    return build_json_object(events.order_by(next_instant, Event.id).limit(1))
