from datetime import timedelta

from sqlalchemy import ColumnElement, select

from sadyba.core.db.database import db
from sadyba.core.db.queries import NOW
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.polls.announcements import notify_pending_voters
from sadyba.features.polls.models import Poll
from sadyba.features.polls.operations import record_result
from sadyba.features.polls.queries import IS_CLOSED, IS_OPEN

BATCH_SIZE = 100


def lock_polls(*conditions: ColumnElement[bool]) -> list[Poll]:
    statement = select(Poll).where(*conditions).limit(BATCH_SIZE)
    statement = statement.with_for_update(key_share=True, skip_locked=True)
    return list(db.session.scalars(statement, {"now": get_now()}))


@run_periodically(timedelta(minutes=1))
def send_poll_reminders() -> None:
    for poll in lock_polls(Poll.remind_at <= NOW, IS_OPEN):
        poll.remind_at = None
        notify_pending_voters(poll)


@run_periodically(timedelta(minutes=1))
def announce_poll_results() -> None:
    for poll in lock_polls(IS_CLOSED, Poll.result_announced_at.is_(None)):
        record_result(poll)
