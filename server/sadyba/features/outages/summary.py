from typing import Any

from sqlalchemy import ColumnElement

from sadyba.core.access import Actor
from sadyba.core.db.queries import build_json_array
from sadyba.features.outages.models import Outage
from sadyba.features.outages.queries import select_outages

MAX_SUMMARY_OUTAGE_COUNT = 5


def select_outage_summary(actor: Actor) -> ColumnElement[Any]:
    """Return a column with the OutageResponse list of current, then planned outages."""
    outages = select_outages(actor).where(Outage.is_active).order_by(Outage.starts_at, Outage.id)
    return build_json_array(outages.limit(MAX_SUMMARY_OUTAGE_COUNT))
