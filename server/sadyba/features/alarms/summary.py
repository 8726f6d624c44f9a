"""The alarm's part of `GET /home`."""

from typing import Any

from pydantic import Field
from sqlalchemy import ColumnElement, Integer, cast, exists, literal, null, select

from sadyba.core.access import GUARDS, HOUSEHOLD, MANAGERS, Actor
from sadyba.core.db.queries import build_json_object, select_count
from sadyba.core.schemas import Schema
from sadyba.features.alarms.queries import (
    IS_OFFLINE_HUB,
    IS_URGENT,
    match_open_incidents,
    select_active_incident,
)
from sadyba.features.alarms.schemas import ActiveIncidentResponse


class AlarmSummaryResponse(Schema):
    active_incident: ActiveIncidentResponse | None = Field(
        description="For a household: its most urgent unresolved panic, alarm or tamper incident."
    )
    open_incident_count: int = Field(
        description="For staff: the town's unresolved incidents. All offline hubs count as one."
    )


def select_open_incident_count(actor: Actor) -> ColumnElement[int]:
    has_offline_hub = exists().where(match_open_incidents(actor), IS_OFFLINE_HUB)
    return select_count(match_open_incidents(actor), IS_URGENT) + cast(has_offline_hub, Integer)


def select_alarm_summary(actor: Actor) -> ColumnElement[Any]:
    active_incident = select_active_incident(actor) if actor.role in HOUSEHOLD else null()
    count = select_open_incident_count(actor) if actor.role in MANAGERS | GUARDS else literal(0)
    return build_json_object(
        select(active_incident.label("active_incident"), count.label("open_incident_count"))
    )
