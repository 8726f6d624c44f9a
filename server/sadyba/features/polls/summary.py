from sqlalchemy import ColumnElement

from sadyba.core.access import Actor
from sadyba.core.db.queries import select_count
from sadyba.features.polls.queries import (
    build_poll_scope,
    match_votable_polls,
    select_vote,
)


def select_pending_poll_count(actor: Actor) -> ColumnElement[int]:
    """Count the polls that await the actor's vote."""
    has_voted = select_vote(actor).exists()
    return select_count(build_poll_scope(actor), match_votable_polls(actor), ~has_voted)
