from datetime import timedelta

from sqlalchemy import ColumnElement, select

from sadyba.core.db.database import db
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.polls.announcements import notify_last_day
from sadyba.features.polls.models import Poll, PollStatus
from sadyba.features.polls.operations import record_result

BATCH_SIZE = 100


def lock_polls(*conditions: ColumnElement[bool]) -> list[Poll]:
    statement = select(Poll).where(*conditions).limit(BATCH_SIZE)
    statement = statement.with_for_update(key_share=True, skip_locked=True)
    return list(db.session.scalars(statement))


@run_periodically(timedelta(minutes=1))
def send_poll_reminders() -> None:
    for poll in lock_polls(Poll.remind_at <= get_now(), Poll.status == PollStatus.OPEN):
        poll.remind_at = None
        notify_last_day(poll)


@run_periodically(timedelta(minutes=1))
def announce_poll_results() -> None:
    for poll in lock_polls(Poll.status == PollStatus.CLOSED, Poll.result_announced_at.is_(None)):
        record_result(poll)
