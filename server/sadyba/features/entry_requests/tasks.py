from datetime import timedelta

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.entry_requests.models import EntryRequest, EntryRequestStatus
from sadyba.features.entry_requests.operations import publish_request_change
from sadyba.features.entry_requests.queries import HAS_TIMED_OUT

TIMED_OUT_REQUESTS = (
    select(EntryRequest).where(HAS_TIMED_OUT).with_for_update(key_share=True, skip_locked=True)
)


@run_periodically(timedelta(seconds=15))
def record_expired_entry_requests() -> None:
    for request in db.session.scalars(TIMED_OUT_REQUESTS, {"now": get_now()}).all():
        request.status = EntryRequestStatus.EXPIRED
        publish_request_change(request)
