from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, false, func, or_, select, true

from sadyba.core.access import HOUSEHOLD, Actor, Role
from sadyba.core.db.database import db
from sadyba.core.db.pagination import Page, Paginator
from sadyba.core.db.queries import (
    ACTOR_HOUSE_ID,
    ACTOR_ID,
    ACTOR_TOWN_ID,
    NOW,
    RECORD_ID,
    AnySelect,
    build_json_array,
    fetch_one,
    require_row,
)
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.polls.models import Poll, PollOption, Vote
from sadyba.features.polls.schemas import PollListQuery, PollResponse, PollStatus
from sadyba.features.towns.models import House

IS_DRAFT = Poll.opened_at.is_(None)
IS_OPEN = and_(~IS_DRAFT, Poll.closes_at > NOW)
IS_CLOSED = and_(~IS_DRAFT, Poll.closes_at <= NOW)
STATUS_CONDITIONS = {
    PollStatus.DRAFT: IS_DRAFT,
    PollStatus.OPEN: IS_OPEN,
    PollStatus.CLOSED: IS_CLOSED,
}
POLL_STATUS = case(*((condition, status.value) for status, condition in STATUS_CONDITIONS.items()))
STATUS_DETAIL = select(POLL_STATUS.label("status")).where(Poll.id == RECORD_ID)

ACTOR_VOTER_KEY = case((Poll.per_house, ACTOR_HOUSE_ID), else_=ACTOR_ID)
ACTOR_VOTE = select(Vote.option_id).where(
    Vote.poll_id == Poll.id, Vote.voter_key == ACTOR_VOTER_KEY
)
HAS_VOTED = ACTOR_VOTE.scalar_subquery().is_not(None)

HAS_VISIBLE_RESULTS = or_(IS_CLOSED, and_(IS_OPEN, Poll.live_results))

OPTION_ROWS = (
    select(
        PollOption.id,
        PollOption.label,
        case((HAS_VISIBLE_RESULTS, PollOption.vote_count)).label("vote_count"),
    )
    .where(PollOption.poll_id == Poll.id)
    .order_by(PollOption.position)
    .correlate(Poll)
)


def build_poll_scope(role: Role) -> ColumnElement[bool]:
    if role is Role.GUARD:
        return false()
    in_town = Poll.town_id == ACTOR_TOWN_ID
    return in_town if role is Role.MANAGER else and_(in_town, ~IS_DRAFT)


def build_eligibility(role: Role) -> ColumnElement[bool]:
    """Match the polls in which `role` has a vote."""
    if role is Role.OWNER:
        return true()
    return ~Poll.per_house if role is Role.RESIDENT else false()


def select_eligible_count(town_id: ColumnElement[UUID] | UUID) -> ColumnElement[int]:
    house_count = select(func.count()).where(House.town_id == town_id)
    resident_count = select(func.count()).where(
        User.town_id == town_id, User.role.in_(sorted(HOUSEHOLD)), IS_MEMBER
    )
    return case(
        (Poll.per_house, house_count.scalar_subquery()), else_=resident_count.scalar_subquery()
    )


def select_polls(role: Role) -> AnySelect:
    eligible_count = func.coalesce(Poll.final_eligible_count, select_eligible_count(ACTOR_TOWN_ID))
    return select(
        Poll.id,
        Poll.question,
        build_json_array(OPTION_ROWS).label("options"),
        Poll.per_house,
        Poll.live_results,
        Poll.closes_at,
        POLL_STATUS.label("status"),
        Poll.vote_count,
        eligible_count.label("eligible_count"),
        and_(IS_OPEN, build_eligibility(role)).label("can_vote"),
        HAS_VOTED.label("has_voted"),
        ACTOR_VOTE.where(Vote.user_id == ACTOR_ID).scalar_subquery().label("my_option_id"),
        Poll.created_at,
    ).where(build_poll_scope(role))


@cache
def build_poll_paginator(role: Role, status: PollStatus | None) -> Paginator[PollResponse]:
    statement = select_polls(role)
    if status:
        statement = statement.where(STATUS_CONDITIONS[status])
    return Paginator(
        Page[PollResponse],
        statement,
        [Poll.closes_at, Poll.id],
        descending=status is not PollStatus.OPEN,
    )


@cache
def build_poll_detail(role: Role) -> AnySelect:
    return select_polls(role).where(Poll.id == RECORD_ID)


def list_polls(actor: Actor, query: PollListQuery) -> Page[PollResponse]:
    return build_poll_paginator(actor.role, query.status).fetch_page(actor, query)


def get_poll(actor: Actor, poll_id: UUID) -> PollResponse:
    return fetch_one(PollResponse, build_poll_detail(actor.role), actor, record_id=poll_id)


def get_poll_status(actor: Actor, poll_id: UUID) -> PollStatus:
    return PollStatus(require_row(STATUS_DETAIL, actor, record_id=poll_id)["status"])


def list_options(poll_id: UUID) -> list[PollOption]:
    statement = select(PollOption).where(PollOption.poll_id == poll_id)
    return list(db.session.scalars(statement.order_by(PollOption.position)))
