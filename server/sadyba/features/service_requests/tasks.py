from datetime import timedelta

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.features.service_requests.announcements import announce_lateness, announce_status
from sadyba.features.service_requests.models import RequestStatus, ServiceRequest

BATCH_SIZE = 500


@run_periodically(timedelta(minutes=1))
def close_resolved_requests() -> None:
    statement = (
        select(ServiceRequest)
        .where(ServiceRequest.status == RequestStatus.RESOLVED, ServiceRequest.is_closed)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for request in db.session.scalars(statement).all():
        request.status = RequestStatus.CLOSED
        announce_status(request, None)


@run_periodically(timedelta(minutes=1))
def announce_late_requests() -> None:
    statement = (
        select(ServiceRequest)
        .where(ServiceRequest.is_late, ~ServiceRequest.is_late_notified)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for request in db.session.scalars(statement).all():
        request.is_late_notified = True
        announce_lateness(request)
