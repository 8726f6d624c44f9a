from datetime import timedelta

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.service_requests.announcements import announce_status
from sadyba.features.service_requests.models import RequestStatus, ServiceRequest
from sadyba.features.service_requests.queries import IS_CLOSED

CLOSING_BATCH_SIZE = 500


@run_periodically(timedelta(minutes=1))
def close_resolved_requests() -> None:
    statement = (
        select(ServiceRequest)
        .where(ServiceRequest.status == RequestStatus.RESOLVED, IS_CLOSED)
        .limit(CLOSING_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for request in db.session.scalars(statement, {"now": get_now()}).all():
        request.status = RequestStatus.CLOSED
        announce_status(request, None)
