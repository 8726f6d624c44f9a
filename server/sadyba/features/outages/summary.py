from typing import Any

from sqlalchemy import ColumnElement

from sadyba.core.db.queries import build_json_array, build_limit
from sadyba.features.outages.models import Outage
from sadyba.features.outages.queries import IS_ACTIVE, OUTAGE_ROWS

MAX_SUMMARY_OUTAGE_COUNT = 5


def select_outage_summary() -> ColumnElement[Any]:
    """Return a column with the OutageResponse list of current, then planned outages."""
    outages = OUTAGE_ROWS.where(IS_ACTIVE).order_by(Outage.starts_at, Outage.id)
    return build_json_array(outages.limit(build_limit(MAX_SUMMARY_OUTAGE_COUNT)))
