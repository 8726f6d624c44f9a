from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, case, select

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import (
    ACTOR_HOUSE_ID,
    ACTOR_HOUSEHOLD_ID,
    ACTOR_ID,
    ACTOR_TOWN_ID,
    NOW,
    RECORD_ID,
    AnySelect,
    fetch_one,
)
from sadyba.features.accounts.models import Invite, User, UserSession
from sadyba.features.accounts.schemas import (
    InviteListQuery,
    InviteResponse,
    InviteStatus,
    SessionResponse,
)
from sadyba.features.towns.models import House

IS_MEMBER = User.removed_at.is_(None)

INVITE_STATUS = case(
    (Invite.used_by.is_not(None), InviteStatus.USED.value),
    (Invite.revoked_at.is_not(None), InviteStatus.REVOKED.value),
    (Invite.expires_at <= NOW, InviteStatus.EXPIRED.value),
    else_=InviteStatus.ACTIVE.value,
)
IS_ACTIVE_INVITE = and_(
    Invite.used_by.is_(None), Invite.revoked_at.is_(None), Invite.expires_at > NOW
)

SESSIONS = Paginator(
    Page[SessionResponse],
    select(
        UserSession.id,
        UserSession.device_name,
        (UserSession.id == RECORD_ID).label("is_current"),
        UserSession.created_at,
        UserSession.last_used_at,
    ).where(UserSession.user_id == ACTOR_ID),
    [UserSession.created_at, UserSession.id],
)


def list_sessions(actor: Actor, query: PageQuery) -> Page[SessionResponse]:
    return SESSIONS.fetch_page(actor, query, record_id=actor.session_id)


def build_invite_scope(role: Role) -> ColumnElement[bool]:
    if role is Role.MANAGER:
        return Invite.town_id == ACTOR_TOWN_ID
    return and_(
        Invite.house_id == ACTOR_HOUSE_ID,
        Invite.household_id == ACTOR_HOUSEHOLD_ID,
        Invite.role == Role.RESIDENT,
    )


def select_invites(role: Role) -> AnySelect:
    return (
        select(
            Invite.id,
            Invite.code,
            Invite.role,
            Invite.town_id,
            Invite.house_id,
            House.number.label("house_number"),
            INVITE_STATUS.label("status"),
            Invite.expires_at,
            Invite.used_by,
            User.display_name.label("used_by_name"),
            Invite.created_at,
        )
        .outerjoin(House, House.id == Invite.house_id)
        .outerjoin(User, User.id == Invite.used_by)
        .where(build_invite_scope(role))
    )


@cache
def build_invite_paginator(
    role: Role, has_house_filter: bool, is_staff: bool, is_active: bool
) -> Paginator[InviteResponse]:
    statement = select_invites(role)
    if has_house_filter:
        statement = statement.where(Invite.house_id == bindparam("house_id", type_=Uuid()))
    if is_staff:
        statement = statement.where(Invite.house_id.is_(None))
    if is_active:
        statement = statement.where(IS_ACTIVE_INVITE)
    return Paginator(Page[InviteResponse], statement, [Invite.created_at, Invite.id])


@cache
def build_invite_detail(role: Role) -> AnySelect:
    return select_invites(role).where(Invite.id == RECORD_ID)


def list_invites(actor: Actor, query: InviteListQuery) -> Page[InviteResponse]:
    paginator = build_invite_paginator(
        actor.role, query.house_id is not None, query.is_staff, query.is_active
    )
    return paginator.fetch_page(actor, query, house_id=query.house_id)


def get_invite(actor: Actor, invite_id: UUID) -> InviteResponse:
    return fetch_one(InviteResponse, build_invite_detail(actor.role), actor, record_id=invite_id)
