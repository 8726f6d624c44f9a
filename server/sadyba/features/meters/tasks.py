from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.core.time.months import get_period
from sadyba.features.meters.models import MeterReminder
from sadyba.features.meters.reminders import is_reminder_due, remind_missing_houses
from sadyba.features.towns.models import Town

TOWN_REMINDERS = (
    select(MeterReminder, Town.timezone)
    .join(Town)
    .with_for_update(of=MeterReminder, key_share=True, skip_locked=True)
)


@run_periodically(timedelta(minutes=5))
def send_meter_reminders() -> None:
    for reminder, timezone in db.session.execute(TOWN_REMINDERS).all():
        local_time = get_now().astimezone(ZoneInfo(timezone))
        if is_reminder_due(reminder, local_time):
            reminder.last_sent_period = get_period(local_time)
            remind_missing_houses(reminder.town_id, reminder.last_sent_period)
