from typing import Any

from sqlalchemy import ColumnElement

from sadyba.core.access import Actor
from sadyba.core.db.queries import build_json_array
from sadyba.features.outages.models import Outage
from sadyba.features.outages.queries import match_outages_affecting, select_outages

MAX_SUMMARY_OUTAGE_COUNT = 5


def select_outage_summary(actor: Actor) -> ColumnElement[Any]:
    """Return a column with the OutageResponse list of the active outages that affect `actor`."""
    outages = select_outages(actor).where(Outage.is_active, match_outages_affecting(actor))
    return build_json_array(
        outages.order_by(Outage.starts_at, Outage.id).limit(MAX_SUMMARY_OUTAGE_COUNT)
    )
