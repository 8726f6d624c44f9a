from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    fetch_one,
)
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import Invite, InviteStatus, User, UserSession
from sadyba.features.accounts.schemas import (
    InviteListQuery,
    InviteResponse,
    SessionResponse,
)
from sadyba.features.towns.models import House

IS_MEMBER = User.removed_at.is_(None)


def match_active_memberships() -> ColumnElement[bool]:
    """Like IS_MEMBER, but false from `ends_at` on, before a periodic task records the end."""
    return and_(IS_MEMBER, or_(User.ends_at.is_(None), User.ends_at > get_now()))


def select_account_user_ids(actor: Actor) -> AnySelect:
    """Select the ids of all memberships of the actor's account, for a rule that counts a person."""
    return select(User.id).where(User.account_id == actor.account_id).correlate(None)


def list_sessions(actor: Actor, query: PageQuery) -> Page[SessionResponse]:
    statement = select(
        UserSession.id,
        UserSession.device_name,
        (UserSession.id == actor.session_id).label("is_current"),
        UserSession.created_at,
        UserSession.last_used_at,
    ).where(UserSession.account_id == actor.account_id)
    sort_keys: SortKeys = [UserSession.created_at, UserSession.id]
    return fetch_page(Page[SessionResponse], statement, sort_keys, query)


def build_invite_scope(actor: Actor) -> ColumnElement[bool]:
    if actor.is_manager:
        return Invite.town_id == actor.town_id
    return and_(
        Invite.house_id == actor.house_id,
        Invite.household_id == actor.household_id,
        Invite.role == Role.RESIDENT,
    )


def select_invites(actor: Actor) -> AnySelect:
    return (
        select(
            Invite.id,
            Invite.code,
            Invite.role,
            Invite.town_id,
            Invite.house_id,
            House.address.label("house_number"),
            Invite.status,
            Invite.expires_at,
            Invite.end_date,
            Invite.used_by,
            User.display_name.label("used_by_name"),
            Invite.created_at,
        )
        .outerjoin(House, House.id == Invite.house_id)
        .outerjoin(User, User.id == Invite.used_by)
        .where(build_invite_scope(actor))
    )


def list_invites(actor: Actor, query: InviteListQuery) -> Page[InviteResponse]:
    statement = select_invites(actor)
    if query.house_id:
        statement = statement.where(Invite.house_id == query.house_id)
    if query.is_staff:
        statement = statement.where(Invite.house_id.is_(None))
    if query.is_active:
        statement = statement.where(Invite.status == InviteStatus.ACTIVE)
    return fetch_page(Page[InviteResponse], statement, [Invite.created_at, Invite.id], query)


def get_invite(actor: Actor, invite_id: UUID) -> InviteResponse:
    return fetch_one(InviteResponse, select_invites(actor).where(Invite.id == invite_id))
