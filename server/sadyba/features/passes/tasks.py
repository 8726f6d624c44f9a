from datetime import timedelta

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.features.passes.models import Pass, PassStatus
from sadyba.features.passes.operations import publish_pass_change

EXPIRY_BATCH_SIZE = 1000


@run_periodically(timedelta(minutes=1))
def record_expired_passes() -> None:
    """Store the `expired` status, which releases each pass's code for reuse."""
    statement = (
        select(Pass)
        .where(Pass.has_lapsed)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for guest_pass in db.session.scalars(statement).all():
        guest_pass.status = PassStatus.EXPIRED
        publish_pass_change(guest_pass)
