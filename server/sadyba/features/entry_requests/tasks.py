from datetime import timedelta

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.features.entry_requests.models import EntryRequest, EntryRequestStatus
from sadyba.features.entry_requests.operations import publish_request_change


@run_periodically(timedelta(seconds=15))
def record_expired_entry_requests() -> None:
    statement = (
        select(EntryRequest)
        .where(EntryRequest.has_timed_out)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for request in db.session.scalars(statement).all():
        request.status = EntryRequestStatus.EXPIRED
        publish_request_change(request)
