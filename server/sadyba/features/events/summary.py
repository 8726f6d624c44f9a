from typing import Any

from sqlalchemy import ColumnElement

from sadyba.core.access import Role
from sadyba.core.db.queries import build_json_object, build_limit
from sadyba.features.events.models import Event
from sadyba.features.events.queries import IS_CANCELLED, IS_UPCOMING, select_events


def select_next_event_summary(role: Role) -> ColumnElement[Any]:
    """Return a column with the EventResponse of the ongoing or next event, or null."""
    events = select_events(role).where(IS_UPCOMING, ~IS_CANCELLED)
    return build_json_object(events.order_by(Event.starts_at, Event.id).limit(build_limit(1)))
