from datetime import timedelta

from factory import LazyAttribute, LazyFunction

from sadyba.core.time.clock import get_now
from sadyba.features.events.models import Event, EventCategory
from tests.support.factories import RecordFactory


class EventFactory(RecordFactory):
    """Takes `town`."""

    class Meta:
        model = Event

    class Params:
        town = None

    town_id = LazyAttribute(lambda event: event.town.id)
    title = "Fair"
    category = EventCategory.HOLIDAY
    place = "Lake"
    starts_at = LazyFunction(lambda: get_now() + timedelta(days=1))
    ends_at = LazyAttribute(lambda event: event.starts_at + timedelta(hours=2))


def build_event_fields(starts_at=None, duration=timedelta(hours=2)):
    starts_at = starts_at or get_now() + timedelta(days=1)
    return {
        "title": "Fair",
        "category": "holiday",
        "place": "Lake",
        "startsAt": starts_at.isoformat(),
        "endsAt": (starts_at + duration).isoformat(),
    }


def update_attendance(client, event_id, going=True):
    return client.put(f"/events/{event_id}/attendance", {"going": going})
