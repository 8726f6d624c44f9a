from datetime import timedelta

from sqlalchemy import update

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.features.outages.models import Outage


@run_periodically(timedelta(minutes=5))
def end_expired_outages() -> None:
    """Keep the index of active outages small. No notification: nobody confirmed the end."""
    statement = (
        update(Outage)
        .where(Outage.ended_at.is_(None), Outage.is_expired)
        .values(ended_at=Outage.expected_end_at)
        .returning(Outage.id, Outage.town_id)
    )
    for outage_id, town_id in db.session.execute(statement):
        publish_event("outage:changed", [get_town_room(town_id)], outageId=outage_id)
