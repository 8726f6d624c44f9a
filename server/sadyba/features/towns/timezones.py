from uuid import UUID
from zoneinfo import ZoneInfo

from sadyba.core.db.database import db
from sadyba.features.towns.models import Town


def get_town_timezone(town_id: UUID) -> ZoneInfo:
    """For code that runs without an actor, such as a periodic task."""
    return ZoneInfo(db.session.get_one(Town, town_id).timezone)
