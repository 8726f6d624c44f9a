from sqlalchemy import ColumnElement, func, select

from sadyba.core.access import Role
from sadyba.core.db.queries import build_limit
from sadyba.features.polls.models import Poll
from sadyba.features.polls.queries import HAS_VOTED, IS_OPEN, build_eligibility, build_poll_scope

MAX_CHECKED_POLL_COUNT = 20


def select_pending_poll_count(role: Role) -> ColumnElement[int]:
    """Count the polls that await the actor's vote, among those that close soonest."""
    open_polls = (
        select(HAS_VOTED.label("has_voted"))
        .select_from(Poll)
        .where(build_poll_scope(role), IS_OPEN, build_eligibility(role))
        .order_by(Poll.closes_at)
        .limit(build_limit(MAX_CHECKED_POLL_COUNT))
        .subquery()
    )
    return select(func.count()).where(~open_polls.c.has_voted).scalar_subquery()
