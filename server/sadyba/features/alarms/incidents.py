"""The lifecycle of an incident: opened, acknowledged by a guard, resolved."""

from datetime import timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError
from sadyba.core.messaging.jobs import enqueue_job
from sadyba.core.time.clock import get_now
from sadyba.features.alarms.announcements import (
    announce_incident,
    notify_guards,
    notify_household,
    publish_incident_change,
)
from sadyba.features.alarms.models import SecurityEvent, SecurityEventType
from sadyba.features.alarms.queries import (
    IS_OFFLINE_HUB,
    build_event_scope,
    match_open_incidents,
)
from sadyba.features.towns.models import Town

FORWARD_EMERGENCY_JOB = "forward_emergency"
PUSH_REPEAT_INTERVAL = timedelta(seconds=30)
EMERGENCY_TYPES = {SecurityEventType.PANIC, SecurityEventType.ALARM}


def load_incident(actor: Actor, incident_id: UUID, *, lock: bool = False) -> SecurityEvent:
    conditions = (SecurityEvent.id == incident_id, SecurityEvent.is_incident.is_(True))
    return load_record(SecurityEvent, *conditions, build_event_scope(actor), lock=lock)


def open_incident(incident: SecurityEvent) -> None:
    db.session.add(incident)
    db.session.flush()
    publish_incident_change(incident)
    if incident.type in EMERGENCY_TYPES:
        incident.next_push_at = get_now() + PUSH_REPEAT_INTERVAL
        if db.session.get_one(Town, incident.town_id).security_company_url:
            incident.is_for_company = True
            enqueue_job(FORWARD_EMERGENCY_JOB, {"incident_id": str(incident.id)})
    announce_incident(incident)


def close_incident(
    incident: SecurityEvent, guard_id: UUID | None = None, note: str | None = None
) -> None:
    incident.resolved_at = get_now()
    incident.resolved_by = guard_id
    incident.resolution_note = note
    incident.is_repeat_unanswered = False
    incident.next_push_at = None
    publish_incident_change(incident)


def acknowledge_incident(actor: Actor, incident_id: UUID) -> None:
    """Answer the incident or its repeated press. Only the first guard who responds is recorded."""
    incident = load_incident(actor, incident_id, lock=True)
    if incident.resolved_at or (incident.acknowledged_at and not incident.is_repeat_unanswered):
        return
    if incident.acknowledged_at is None:
        incident.acknowledged_at = get_now()
        incident.acknowledged_by = actor.id
    incident.is_repeat_unanswered = False
    incident.next_push_at = None
    publish_incident_change(incident)
    notify_household(incident, lambda: _("A guard is responding."))


def resolve_incident(actor: Actor, incident_id: UUID, note: str) -> None:
    incident = load_incident(actor, incident_id, lock=True)
    if incident.resolved_at:
        return
    close_incident(incident, actor.id, note)
    if incident.type is not SecurityEventType.OFFLINE:
        notify_household(incident, lambda: _("Resolved by the guard: %(note)s", note=note))


def resolve_offline_hubs(actor: Actor, note: str) -> None:
    statement = (
        select(SecurityEvent)
        .where(match_open_incidents(actor), IS_OFFLINE_HUB)
        .order_by(SecurityEvent.id)
        .with_for_update(key_share=True)
    )
    for incident in db.session.scalars(statement).all():
        close_incident(incident, actor.id, note)


def report_false_alarm(actor: Actor, incident_id: UUID) -> None:
    """Flag the incident but leave it open: the report may have been made under duress."""
    incident = load_incident(actor, incident_id, lock=True)
    if incident.type is SecurityEventType.OFFLINE:
        raise ConflictError("not_an_alarm", _("An offline hub can't be marked as a false alarm."))
    if incident.false_alarm_at or incident.resolved_at:
        return
    incident.false_alarm_at = get_now()
    publish_incident_change(incident)

    def render_body() -> str:
        # Without the name, which a stored notification would keep after its account is deleted.
        return _("A member of the household says it's a false alarm.")

    notify_guards(incident, render_body)
    notify_household(incident, render_body, except_user_id=actor.id)
