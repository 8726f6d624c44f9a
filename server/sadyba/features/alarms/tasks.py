from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.messaging.jobs import JobQueue, handle_job, run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.alarms.announcements import publish_incident_change
from sadyba.features.alarms.incidents import FORWARD_EMERGENCY_JOB, PUSH_REPEAT_INTERVAL
from sadyba.features.alarms.models import AlarmCommand, SecurityEvent
from sadyba.features.alarms.sia import messages
from sadyba.features.notifications.pushes import enqueue_push
from sadyba.features.towns.models import House, Town
from sadyba.integrations.push_gateway import PushStyle
from sadyba.integrations.security_company import EmergencyReport, send_emergency_report

# How long a delayed mode report can still be attributed to its command.
COMMAND_RETENTION = timedelta(days=1)
# Short, so that the repeats stored during a gateway outage do not all sound afterwards.
REPEAT_LIFETIME = timedelta(minutes=2)


@handle_job(FORWARD_EMERGENCY_JOB, JobQueue.EMERGENCY)
def forward_emergency(incident_id: str) -> None:
    incident = db.session.get_one(SecurityEvent, UUID(incident_id))
    town = db.session.get_one(Town, incident.town_id)
    house = db.session.get_one(House, incident.house_id)
    if incident.forwarded_at:
        return
    if not town.security_company_url:
        incident.is_for_company = False
        publish_incident_change(incident)
        return
    # Releases the database connection for the wait.
    commit_transaction()
    report = EmergencyReport(
        incident.id, incident.type, house.address, incident.at, incident.kind, incident.zone
    )
    send_emergency_report(town.security_company_url, town.security_company_webhook_secret, report)
    incident.forwarded_at = get_now()
    publish_incident_change(incident)


@run_periodically(timedelta(seconds=10), JobQueue.EMERGENCY)
def repeat_emergency_pushes() -> None:
    now = get_now()
    notification_ids = db.session.scalars(
        update(SecurityEvent)
        .where(SecurityEvent.next_push_at <= now)
        .values(next_push_at=now + PUSH_REPEAT_INTERVAL)
        .returning(SecurityEvent.notification_id)
    ).all()
    for notification_id in filter(None, notification_ids):
        enqueue_push([notification_id], PushStyle.SIREN, lifetime=REPEAT_LIFETIME)


@run_periodically(timedelta(hours=1))
def delete_unanswered_commands() -> None:
    cutoff = get_now() - COMMAND_RETENTION
    db.session.execute(delete(AlarmCommand).where(AlarmCommand.created_at < cutoff))


@run_periodically(timedelta(seconds=30))
def detect_silent_hubs() -> None:
    messages.mark_silent_hubs_offline()


@run_periodically(timedelta(hours=1))
def delete_old_sia_receipts() -> None:
    messages.delete_old_receipts()
