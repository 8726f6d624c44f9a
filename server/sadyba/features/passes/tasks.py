from datetime import timedelta

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.passes.models import Pass, PassStatus
from sadyba.features.passes.operations import publish_pass_change
from sadyba.features.passes.queries import HAS_ENDED, IS_STORED_ACTIVE

EXPIRY_BATCH_SIZE = 1000

ENDED_PASSES = (
    select(Pass)
    .where(IS_STORED_ACTIVE, HAS_ENDED)
    .limit(EXPIRY_BATCH_SIZE)
    .with_for_update(key_share=True, skip_locked=True)
)


@run_periodically(timedelta(minutes=1))
def record_expired_passes() -> None:
    """Store the `expired` status, which releases each pass's code for reuse."""
    for guest_pass in db.session.scalars(ENDED_PASSES, {"now": get_now()}).all():
        guest_pass.status = PassStatus.EXPIRED
        publish_pass_change(guest_pass)
