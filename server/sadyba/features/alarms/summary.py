"""The alarm's part of `GET /home`."""

from typing import Any

from pydantic import Field
from sqlalchemy import ColumnElement, Integer, cast, func, literal, null, select

from sadyba.core.access import HOUSEHOLD, Role
from sadyba.core.db.queries import build_json_object
from sadyba.core.schemas import Schema
from sadyba.features.alarms.queries import (
    ACTIVE_INCIDENT,
    IS_OFFLINE_HUB,
    IS_OPEN_IN_TOWN,
    IS_URGENT,
)
from sadyba.features.alarms.schemas import ActiveIncidentResponse

URGENT_INCIDENT_COUNT = select(func.count()).where(IS_OPEN_IN_TOWN, IS_URGENT).scalar_subquery()
HAS_OFFLINE_HUB = select(literal(1)).where(IS_OPEN_IN_TOWN, IS_OFFLINE_HUB).exists()


class AlarmSummaryResponse(Schema):
    active_incident: ActiveIncidentResponse | None = Field(
        description="For a household: its most urgent unresolved panic, alarm or tamper incident."
    )
    open_incident_count: int = Field(
        description="For staff: the town's unresolved incidents. All offline hubs count as one."
    )


def select_alarm_summary(role: Role) -> ColumnElement[Any]:
    is_household = role in HOUSEHOLD
    active_incident = ACTIVE_INCIDENT if is_household else null()
    count = literal(0) if is_household else URGENT_INCIDENT_COUNT + cast(HAS_OFFLINE_HUB, Integer)
    return build_json_object(
        select(active_incident.label("active_incident"), count.label("open_incident_count"))
    )
