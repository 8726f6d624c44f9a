from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.events.models import Event
from sadyba.features.events.operations import remind_attendees
from sadyba.features.towns.models import Town

BATCH_SIZE = 100


@run_periodically(timedelta(minutes=1))
def send_event_reminders() -> None:
    now = get_now()
    due_events = (
        select(Event, Town.timezone)
        .join(Town, Town.id == Event.town_id)
        .where(Event.remind_at <= now)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True, of=Event)
    )
    for event, timezone in db.session.execute(due_events).all():
        event.remind_at = None
        if event.starts_at > now:
            remind_attendees(event, ZoneInfo(timezone))
