"""The monthly reminder to houses that have not submitted their readings."""

from calendar import monthrange
from datetime import datetime
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.time.clock import get_today
from sadyba.core.time.months import get_period
from sadyba.features.accounts.models import User
from sadyba.features.meters.announcements import METERS_PATH
from sadyba.features.meters.models import Meter, MeterReminder
from sadyba.features.meters.schemas import MeterSettings
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users

# In the town's timezone.
REMINDER_HOURS = range(9, 21)


def get_settings(actor: Actor) -> MeterSettings:
    statement = select(MeterReminder.reminder_day).where(MeterReminder.town_id == actor.town_id)
    return MeterSettings(reminder_day=db.session.scalar(statement))


def update_settings(actor: Actor, settings: MeterSettings) -> None:
    columns = {"reminder_day": settings.reminder_day, "configured_on": get_today(actor.timezone)}
    db.session.execute(
        insert(MeterReminder)
        .values(town_id=actor.town_id, **columns)
        .on_conflict_do_update(index_elements=["town_id"], set_=columns)
    )


def is_reminder_due(reminder: MeterReminder, local_time: datetime) -> bool:
    """A reminder that was missed during a worker outage stays due until the month ends."""
    if reminder.reminder_day is None or reminder.last_sent_period == get_period(local_time):
        return False
    today = local_time.date()
    _first_weekday, day_count = monthrange(today.year, today.month)
    reminder_date = today.replace(day=min(reminder.reminder_day, day_count))
    return reminder.configured_on <= reminder_date <= today and local_time.hour in REMINDER_HOURS


def remind_missing_houses(town_id: UUID, period: str) -> None:
    house_ids = select(Meter.house_id).where(
        Meter.town_id == town_id, Meter.active, Meter.last_period.is_distinct_from(period)
    )
    content = NotificationContent(
        NotificationCategory.BILLS,
        METERS_PATH,
        lambda: _("Time to submit meter readings"),
        lambda: _("We are still missing readings from your house for this month."),
    )
    notify_users(town_id, User.house_id.in_(house_ids), content)
