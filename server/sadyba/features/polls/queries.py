from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, false, func, or_, select

from sadyba.core.access import COMMUNITY, HOUSEHOLD, Actor, Role
from sadyba.core.db.database import db
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    build_json_array,
    fetch_one,
    select_count,
)
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER, select_account_user_ids
from sadyba.features.polls.models import Poll, PollOption, PollStatus, Vote
from sadyba.features.polls.schemas import PollListQuery, PollResponse
from sadyba.features.towns.models import House


def build_poll_scope(actor: Actor) -> ColumnElement[bool]:
    if actor.role not in COMMUNITY:
        return false()
    in_town = Poll.town_id == actor.town_id
    return in_town if actor.is_manager else and_(in_town, Poll.opened_at.is_not(None))


def match_votable_polls(actor: Actor) -> ColumnElement[bool]:
    """Match the open polls in which `actor` has a vote."""
    if actor.role not in HOUSEHOLD:
        return false()
    is_open = Poll.status == PollStatus.OPEN
    return is_open if actor.role is Role.OWNER else and_(is_open, ~Poll.per_house)


def select_vote(actor: Actor) -> AnySelect:
    """Select the option of the vote that counts for `actor`: their own or their house's."""
    voter_key = case((Poll.per_house, actor.house_id), else_=actor.account_id)
    return select(Vote.option_id).where(Vote.poll_id == Poll.id, Vote.voter_key == voter_key)


def select_options() -> ColumnElement[Any]:
    has_results = or_(
        Poll.status == PollStatus.CLOSED, and_(Poll.status == PollStatus.OPEN, Poll.live_results)
    )
    vote_count = case((has_results, PollOption.vote_count))
    return build_json_array(
        select(PollOption.id, PollOption.label, vote_count.label("vote_count"))
        .where(PollOption.poll_id == Poll.id)
        .order_by(PollOption.position)
        .correlate(Poll)
    )


def select_eligible_count(town_id: UUID) -> ColumnElement[int]:
    # A house's vote stands after the house is archived, so that house still counts.
    voter_keys = select(Vote.voter_key).where(Vote.poll_id == Poll.id).correlate(Poll)
    is_eligible = or_(House.archived_at.is_(None), House.id.in_(voter_keys))
    house_count = select_count(House.town_id == town_id, is_eligible)
    resident_count = (
        select(func.count(User.account_id.distinct()))
        .where(User.town_id == town_id, User.role.in_(sorted(HOUSEHOLD)), IS_MEMBER)
        .scalar_subquery()
    )
    return case((Poll.per_house, house_count), else_=resident_count)


def select_polls(actor: Actor) -> AnySelect:
    eligible_count = func.coalesce(Poll.final_eligible_count, select_eligible_count(actor.town_id))
    vote = select_vote(actor)
    return select(
        Poll.id,
        Poll.question,
        select_options().label("options"),
        Poll.per_house,
        Poll.live_results,
        Poll.quorum_percent,
        Poll.closes_at,
        Poll.status,
        Poll.vote_count,
        eligible_count.label("eligible_count"),
        match_votable_polls(actor).label("can_vote"),
        vote.exists().label("has_voted"),
        vote.where(Vote.user_id.in_(select_account_user_ids(actor)))
        .scalar_subquery()
        .label("my_option_id"),
        Poll.created_at,
    ).where(build_poll_scope(actor))


def list_polls(actor: Actor, query: PollListQuery) -> Page[PollResponse]:
    statement = select_polls(actor)
    if query.status:
        statement = statement.where(Poll.status == query.status)
    sort_keys: SortKeys = [Poll.closes_at, Poll.id]
    descending = query.status is not PollStatus.OPEN
    return fetch_page(Page[PollResponse], statement, sort_keys, query, descending=descending)


def get_poll(actor: Actor, poll_id: UUID) -> PollResponse:
    return fetch_one(PollResponse, select_polls(actor).where(Poll.id == poll_id))


def list_options(poll_id: UUID) -> list[PollOption]:
    statement = select(PollOption).where(PollOption.poll_id == poll_id)
    return list(db.session.scalars(statement.order_by(PollOption.position)))
