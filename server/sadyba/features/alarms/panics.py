"""Presses of the Panic button. A person has at most one unresolved panic."""

from uuid import UUID

from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.time.clock import get_now
from sadyba.features.alarms.announcements import announce_incident, publish_incident_change
from sadyba.features.alarms.incidents import PUSH_REPEAT_INTERVAL, open_incident
from sadyba.features.alarms.models import (
    PanicRepeat,
    SecurityEvent,
    SecurityEventSource,
    SecurityEventType,
)
from sadyba.features.alarms.queries import IS_OPEN
from sadyba.features.alarms.schemas import PanicCreate


def find_unresolved_panic(actor: Actor) -> SecurityEvent | None:
    return db.session.scalar(
        select(SecurityEvent)
        .where(
            SecurityEvent.household_id == actor.household_id,
            SecurityEvent.actor_id == actor.id,
            SecurityEvent.type == SecurityEventType.PANIC,
            IS_OPEN,
        )
        .order_by(SecurityEvent.created_at.desc())
        .limit(1)
        .with_for_update(key_share=True)
    )


def repeat_panic(incident: SecurityEvent) -> None:
    """Alert again. The status is kept, so the household still reads that a guard is responding."""
    incident.repeated_at = get_now()
    incident.is_repeat_unanswered = True
    incident.false_alarm_at = None
    incident.next_push_at = get_now() + PUSH_REPEAT_INTERVAL
    publish_incident_change(incident)
    announce_incident(incident)


def create_panic(actor: Actor, fields: PanicCreate) -> UUID:
    """Return the id of the incident that the press opened or repeated."""
    acquire_lock(f"panic:{actor.id}")
    claim = claim_record_id(SecurityEvent, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    repeat_claim = claim_record_id(PanicRepeat, actor, fields.client_id)
    if repeat_claim.is_retry:
        return db.session.get_one(PanicRepeat, repeat_claim.record_id).incident_id
    if incident := find_unresolved_panic(actor):
        db.session.add(PanicRepeat(id=repeat_claim.record_id, incident_id=incident.id))
        repeat_panic(incident)
        return incident.id
    now = get_now()
    open_incident(
        SecurityEvent(
            id=claim.record_id,
            town_id=actor.town_id,
            house_id=actor.house_id,
            household_id=actor.household_id,
            type=SecurityEventType.PANIC,
            source=SecurityEventSource.APP,
            at=min(fields.pressed_at or now, now),
            actor_id=actor.id,
        )
    )
    return claim.record_id
