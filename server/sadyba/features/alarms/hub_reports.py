"""Applies what a hub reports. Nothing else changes a house's alarm state."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import select

from sadyba.core.db.database import acquire_lock, db
from sadyba.core.messaging.realtime import get_household_room, publish_event
from sadyba.core.time.clock import get_now
from sadyba.features.alarms.incidents import close_incident, open_incident
from sadyba.features.alarms.models import (
    AlarmCommand,
    AlarmMode,
    AlarmState,
    SecurityEvent,
    SecurityEventSource,
    SecurityEventType,
)
from sadyba.features.alarms.queries import IS_OFFLINE_HUB, IS_OPEN
from sadyba.features.alarms.schemas import HubEventType, HubReport
from sadyba.features.towns.models import House
from sadyba.integrations.hub_gateway import HUB_TIMEOUT_SECONDS

COMMAND_LIFETIME = timedelta(seconds=HUB_TIMEOUT_SECONDS)
CLOCK_SKEW_TOLERANCE = timedelta(seconds=5)

logger = logging.getLogger(__name__)


def parse_mode(value: JsonValue) -> AlarmMode:
    return next((mode for mode in AlarmMode if mode == value), AlarmMode.UNKNOWN)


def build_hub_event(house: House, event_type: SecurityEventType, at: datetime) -> SecurityEvent:
    return SecurityEvent(
        town_id=house.town_id,
        house_id=house.id,
        household_id=house.household_id,
        type=event_type,
        source=SecurityEventSource.HUB,
        at=at,
    )


def lock_gateway_hub(town_id: UUID, hub_id: str | None) -> None:
    """Serialize the reports about one hub of the gateway, which may also speak DC-09."""
    if hub_id:
        acquire_lock(f"alarm_hub:{town_id}:{hub_id}")


def publish_state_change(house: House) -> None:
    publish_event("alarm:state", [get_household_room(house.household_id)], houseId=house.id)


def get_reported_mode(house: House) -> AlarmMode:
    state = db.session.get(AlarmState, house.id, populate_existing=True)
    return (
        state.reported_mode if state and state.hub_id == house.alarm_hub_id else AlarmMode.UNKNOWN
    )


def advance_state(house: House, occurred_at: datetime) -> AlarmState | None:
    """Return the state to update, dated `occurred_at`, or None if the stored state is newer."""
    state = db.session.get(AlarmState, house.id, populate_existing=True)
    if state is None or state.hub_id != house.alarm_hub_id:
        state = state or AlarmState(house_id=house.id)
        db.session.add(state)
        state.hub_id = house.alarm_hub_id
        state.reported_mode = AlarmMode.UNKNOWN
        state.is_offline = False
        state.offline_incident_id = None
    elif occurred_at < state.updated_at:
        return None
    state.updated_at = occurred_at
    publish_state_change(house)
    return state


def find_offline_incident(house: House) -> SecurityEvent | None:
    # The incident may belong to the previous household, so the house identifies it.
    conditions = (SecurityEvent.town_id == house.town_id, SecurityEvent.house_id == house.id)
    statement = select(SecurityEvent).where(*conditions, IS_OPEN, IS_OFFLINE_HUB)
    return db.session.scalar(statement.with_for_update(key_share=True))


def find_command(
    house: House, mode: AlarmMode, occurred_at: datetime, command_id: UUID | None
) -> AlarmCommand | None:
    """Find the command that caused a mode change: by its id, else by its mode and lifetime."""
    was_valid = AlarmCommand.created_at.between(
        occurred_at - COMMAND_LIFETIME - CLOCK_SKEW_TOLERANCE, occurred_at + CLOCK_SKEW_TOLERANCE
    )
    return db.session.scalar(
        select(AlarmCommand)
        .where(
            AlarmCommand.household_id == house.household_id,
            AlarmCommand.mode == mode,
            AlarmCommand.id == command_id if command_id else was_valid,
        )
        .order_by(AlarmCommand.created_at.desc())
        .limit(1)
        .with_for_update()
    )


def record_mode_change(
    house: House, mode: AlarmMode, occurred_at: datetime, command_id: UUID | None
) -> None:
    event_type = SecurityEventType.DISARM if mode is AlarmMode.DISARMED else SecurityEventType.ARM
    event = build_hub_event(house, event_type, occurred_at)
    event.mode = mode
    event.resolved_at = occurred_at
    if command := find_command(house, mode, occurred_at, command_id):
        event.source = SecurityEventSource.APP
        event.actor_id = command.actor_id
        db.session.delete(command)
    db.session.add(event)


def apply_mode(
    house: House, mode: AlarmMode, occurred_at: datetime, command_id: UUID | None
) -> None:
    state = advance_state(house, occurred_at)
    if state is None:
        return
    if mode not in (state.reported_mode, AlarmMode.UNKNOWN):
        record_mode_change(house, mode, occurred_at, command_id)
    state.reported_mode = mode
    state.is_offline = False
    state.offline_incident_id = None
    if incident := find_offline_incident(house):
        close_incident(incident)


def apply_offline(house: House, occurred_at: datetime) -> None:
    state = advance_state(house, occurred_at)
    if state is None or state.is_offline:
        return
    state.is_offline = True
    incident = find_offline_incident(house)
    if incident is None:
        incident = build_hub_event(house, SecurityEventType.OFFLINE, occurred_at)
        open_incident(incident)
    state.offline_incident_id = incident.id


def apply_detection(house: House, event_type: SecurityEventType, occurred_at: datetime) -> None:
    """Open an incident however late it is reported, unless this very one is already stored."""
    same_event = select(SecurityEvent.id).where(
        SecurityEvent.household_id == house.household_id,
        SecurityEvent.at == occurred_at,
        SecurityEvent.type == event_type,
    )
    if db.session.scalar(same_event) is None:
        open_incident(build_hub_event(house, event_type, occurred_at))


def apply_hub_report(
    town_id: UUID, event_type: HubEventType, report: HubReport, command_id: UUID | None = None
) -> None:
    """`command_id` is set when `report` is the gateway's response to that command."""
    lock_gateway_hub(town_id, report.hub_id)
    house = db.session.scalar(
        select(House).where(House.town_id == town_id, House.alarm_hub_id == report.hub_id),
        execution_options={"populate_existing": True},
    )
    if house is None:
        logger.warning("Ignored %s: town %s has no hub %r", event_type, town_id, report.hub_id)
        return
    # A state dated in the future would block every report until then.
    occurred_at = min(report.occurred_at, get_now())
    match event_type:
        case HubEventType.MODE_CHANGED:
            apply_mode(house, parse_mode(report.mode), occurred_at, command_id)
        case HubEventType.OFFLINE:
            apply_offline(house, occurred_at)
        case HubEventType.ALARM:
            apply_detection(house, SecurityEventType.ALARM, occurred_at)
        case HubEventType.TAMPER:
            apply_detection(house, SecurityEventType.TAMPER, occurred_at)
