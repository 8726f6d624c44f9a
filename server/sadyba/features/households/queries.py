from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import distinct_on

from sadyba.core.access import HOUSEHOLD, Actor, Role
from sadyba.core.db.pagination import Page, Paginator
from sadyba.core.db.queries import (
    ACTOR_HOUSE_ID,
    ACTOR_ID,
    ACTOR_TOWN_ID,
    RECORD_ID,
    AnySelect,
    build_household_scope,
    build_limit,
    fetch_one,
    fetch_rows,
)
from sadyba.features.accounts.models import Invite, User
from sadyba.features.accounts.queries import IS_ACTIVE_INVITE, IS_MEMBER
from sadyba.features.bills.summary import select_house_debt
from sadyba.features.households.schemas import (
    HouseDetailResponse,
    HouseListQuery,
    HouseResponse,
    InviteSheetResponse,
    MemberListQuery,
    MemberResponse,
)
from sadyba.features.households.search import (
    SearchMethod,
    build_search_parameters,
    choose_search_method,
    select_matching_entries,
)
from sadyba.features.service_requests.models import ServiceRequest
from sadyba.features.towns.models import House

IS_HOUSE_MEMBER = and_(User.house_id == House.id, IS_MEMBER)
IS_HOUSE_OWNER = and_(IS_HOUSE_MEMBER, User.role == Role.OWNER)
IS_OWNER_INVITE = and_(Invite.house_id == House.id, Invite.role == Role.OWNER, IS_ACTIVE_INVITE)
HAS_OWNER = select(User.id).where(IS_HOUSE_OWNER).correlate(House).exists()
# Unlike EXISTS, a scalar subquery is never planned as a hash of every town's invites.
HAS_OWNER_INVITE = (
    select(Invite.id).where(IS_OWNER_INVITE).limit(build_limit(1)).scalar_subquery().is_not(None)
)
MEMBER_COUNT = select(func.count(User.id)).where(IS_HOUSE_MEMBER).correlate(House).scalar_subquery()


def select_houses(role: Role) -> AnySelect:
    statement: AnySelect = select(House.id, House.town_id, House.number).where(
        House.town_id == ACTOR_TOWN_ID
    )
    if role is Role.GUARD:
        return statement
    if role in HOUSEHOLD:
        statement = statement.where(House.id == ACTOR_HOUSE_ID)
    return statement.outerjoin(User, IS_HOUSE_OWNER).add_columns(
        House.account_number,
        House.alarm_hub_id,
        User.id.label("owner_id"),
        User.display_name.label("owner_name"),
        MEMBER_COUNT.label("member_count"),
        HAS_OWNER_INVITE.label("has_owner_invite"),
    )


@cache
def build_house_paginator(
    role: Role, search_method: SearchMethod | None, has_owner: bool | None
) -> Paginator[HouseResponse]:
    statement = select_houses(role)
    sort_keys: list[SQLColumnExpression[Any]] = [House.sort_key, House.id]
    if search_method or has_owner is not None:
        entries = select_matching_entries(role, search_method, has_owner)
        statement = statement.join(entries, entries.c.house_id == House.id)
        sort_keys = [entries.c.sort_key, entries.c.house_id]
    return Paginator(Page[HouseResponse], statement, sort_keys, descending=False)


@cache
def build_house_detail(role: Role) -> AnySelect:
    statement = select_houses(role).where(House.id == RECORD_ID)
    if role is Role.GUARD:
        return statement
    open_request_count = select(func.count(ServiceRequest.id)).where(
        ServiceRequest.house_id == RECORD_ID,
        ServiceRequest.is_open,
        build_household_scope(ServiceRequest, role),
    )
    return statement.add_columns(
        select_house_debt(RECORD_ID).label("debt_amount"),
        select_house_debt(RECORD_ID, overdue_only=True).label("overdue_amount"),
        open_request_count.scalar_subquery().label("open_request_count"),
    )


def list_houses(actor: Actor, query: HouseListQuery) -> Page[HouseResponse]:
    has_owner = query.has_owner if actor.is_manager else None
    parameters = build_search_parameters(query.search)
    search_method = choose_search_method(actor, parameters) if query.search else None
    paginator = build_house_paginator(actor.role, search_method, has_owner)
    return paginator.fetch_page(actor, query, **parameters)


def get_house(actor: Actor, house_id: UUID) -> HouseDetailResponse:
    return fetch_one(HouseDetailResponse, build_house_detail(actor.role), actor, record_id=house_id)


# One row for each house without an owner: its active owner invite that expires last.
INVITE_SHEET = (
    select(
        House.id.label("house_id"),
        House.number.label("house_number"),
        Invite.code,
        Invite.expires_at,
    )
    .join_from(House, Invite, IS_OWNER_INVITE)
    .where(House.town_id == ACTOR_TOWN_ID, ~HAS_OWNER)
    .ext(distinct_on(House.sort_key, House.id))
    .order_by(House.sort_key, House.id, Invite.expires_at.desc(), Invite.id)
)


def get_invite_sheet(actor: Actor) -> InviteSheetResponse:
    return InviteSheetResponse.model_validate(
        {"town_name": actor.town_name, "invites": fetch_rows(INVITE_SHEET, actor)}
    )


def build_member_scope(role: Role) -> ColumnElement[bool]:
    if role is Role.MANAGER:
        return and_(IS_MEMBER, User.town_id == ACTOR_TOWN_ID)
    if role is Role.OWNER:
        return and_(IS_MEMBER, User.house_id == ACTOR_HOUSE_ID)
    return User.id == ACTOR_ID


def select_members(role: Role) -> AnySelect:
    return (
        select(
            User.id,
            User.display_name,
            User.email,
            User.phone,
            User.role,
            User.house_id,
            House.number.label("house_number"),
            User.created_at,
        )
        .outerjoin(House, House.id == User.house_id)
        .where(build_member_scope(role))
    )


@cache
def build_member_paginator(
    role: Role, has_house_filter: bool, is_staff: bool
) -> Paginator[MemberResponse]:
    statement = select_members(role)
    if has_house_filter:
        statement = statement.where(User.house_id == bindparam("house_id", type_=Uuid()))
    if is_staff:
        statement = statement.where(User.house_id.is_(None))
    return Paginator(Page[MemberResponse], statement, [User.created_at, User.id], descending=False)


@cache
def build_member_detail(role: Role) -> AnySelect:
    return select_members(role).where(User.id == RECORD_ID)


def list_members(actor: Actor, query: MemberListQuery) -> Page[MemberResponse]:
    paginator = build_member_paginator(actor.role, query.house_id is not None, query.is_staff)
    return paginator.fetch_page(actor, query, house_id=query.house_id)


def get_member(actor: Actor, user_id: UUID) -> MemberResponse:
    return fetch_one(MemberResponse, build_member_detail(actor.role), actor, record_id=user_id)
