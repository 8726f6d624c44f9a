from datetime import timedelta

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.memberships import lock_town_memberships
from sadyba.features.accounts.models import EndReason, User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.households.members import end_membership


@run_periodically(timedelta(minutes=1))
def end_expired_memberships() -> None:
    is_expired = IS_MEMBER & (User.ends_at <= get_now())
    for user_id, town_id in db.session.execute(
        select(User.id, User.town_id).where(is_expired)
    ).all():
        lock_town_memberships(town_id)
        if member := db.session.scalar(select(User).where(User.id == user_id, is_expired)):
            end_membership(member, EndReason.EXPIRED)
        commit_transaction()
