"""No panic or alarm is left open, since one would interrupt every screen of the guard."""

from datetime import timedelta

from dev.server.sample_town import SampleTown, add_record, get_past_instant
from sadyba.core.db.database import db
from sadyba.features.alarms.hub_reports import build_hub_event
from sadyba.features.alarms.incidents import EMERGENCY_TYPES
from sadyba.features.alarms.models import (
    AlarmMode,
    AlarmState,
    IncidentKind,
    SecurityEvent,
    SecurityEventSource,
    SecurityEventType,
    SiaAccount,
)
from sadyba.features.alarms.sia.accounts import generate_account_number

# House 12, newest first: hours ago, mode, and the login that acted (None for the keypad).
MODE_CHANGES = [
    (1.5, AlarmMode.ARMED, "owner"),
    (2.8, AlarmMode.DISARMED, "resident"),
    (10.7, AlarmMode.NIGHT, "owner"),
    (15.2, AlarmMode.DISARMED, None),
    (25.4, AlarmMode.ARMED, "resident"),
    (49.9, AlarmMode.DISARMED, "owner"),
    (54.1, AlarmMode.ARMED, "owner"),
]
OFFLINE_HOUSE_NUMBERS = ("21", "22", "23")


def add_event(
    sample: SampleTown,
    house_number: str,
    event_type: SecurityEventType,
    hours_ago: float,
    login: str | None = None,
) -> SecurityEvent:
    at = get_past_instant(hours=hours_ago)
    event = build_hub_event(sample.houses[house_number], event_type, at)
    event.created_at = at
    if login:
        event.source = SecurityEventSource.APP
        event.actor_id = sample.users[login].id
    return add_record(event)


def resolve_incident(sample: SampleTown, incident: SecurityEvent, note: str) -> None:
    incident.acknowledged_at = incident.at + timedelta(seconds=40)
    incident.resolved_at = incident.at + timedelta(minutes=12)
    incident.acknowledged_by = incident.resolved_by = sample.users["guard"].id
    incident.resolution_note = note
    if incident.type in EMERGENCY_TYPES:
        incident.is_for_company = True
        incident.forwarded_at = incident.at + timedelta(seconds=1)


def add_states(sample: SampleTown) -> None:
    hours_ago, mode, _login = MODE_CHANGES[0]
    incident_ids = {
        number: add_event(sample, number, SecurityEventType.OFFLINE, hours_ago).id
        for number in OFFLINE_HOUSE_NUMBERS
    }
    db.session.add_all(
        AlarmState(
            house_id=house.id,
            hub_id=house.alarm_hub_id,
            reported_mode=mode if number == "12" else AlarmMode.DISARMED,
            is_offline=number in OFFLINE_HOUSE_NUMBERS,
            offline_incident_id=incident_ids.get(number),
            updated_at=get_past_instant(hours=hours_ago),
        )
        for number, house in sample.houses.items()
        if house.alarm_hub_id
    )


def add_mode_changes(sample: SampleTown) -> None:
    for hours_ago, mode, login in MODE_CHANGES:
        is_disarm = mode is AlarmMode.DISARMED
        event_type = SecurityEventType.DISARM if is_disarm else SecurityEventType.ARM
        event = add_event(sample, "12", event_type, hours_ago, login)
        event.mode = mode
        event.resolved_at = event.at


def add_past_incidents(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    alarm = add_event(sample, "12", SecurityEventType.ALARM, 51)
    alarm.kind, alarm.zone = IncidentKind.BURGLARY, 4
    alarm.false_alarm_at = alarm.at + timedelta(minutes=3)
    resolve_incident(
        sample,
        alarm,
        choose_text(
            "Датчик спрацював на кота. Усе зачинено.", "The cat set off a sensor. All is locked."
        ),
    )
    resolve_incident(
        sample,
        add_event(sample, "47", SecurityEventType.PANIC, 21, "viktor"),
        choose_text(
            "Мешканцю стало зле, зустріли швидку.", "Resident felt ill; we met the ambulance."
        ),
    )
    resolve_incident(
        sample,
        add_event(sample, "8", SecurityEventType.TAMPER, 77),
        choose_text(
            "Господиня міняла батарейку в датчику.", "The owner was changing a sensor battery."
        ),
    )


def add_sia_account(sample: SampleTown) -> None:
    """The hub of house 47 can also report over DC-09, from the console."""
    house = sample.houses["47"]
    number, key = generate_account_number(), "0123456789ABCDEF"
    db.session.add(
        SiaAccount(house_id=house.id, household_id=house.household_id, number=number, key=key)
    )


def seed_feature(sample: SampleTown) -> None:
    add_states(sample)
    add_sia_account(sample)
    add_mode_changes(sample)
    add_past_incidents(sample)
