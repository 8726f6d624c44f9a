from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    and_,
    exists,
    false,
    func,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import distinct_on

from sadyba.core.access import COMMUNITY, Actor, Role
from sadyba.core.db.database import Base, db
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    fetch_one,
    fetch_rows,
    select_count,
)
from sadyba.core.text.normalization import normalize_search_text
from sadyba.features.accounts.models import Account, Invite, InviteStatus, User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.alarms.models import AlarmState
from sadyba.features.households.schemas import (
    HouseDetailResponse,
    HouseListQuery,
    HouseResponse,
    InviteSheetResponse,
    MemberListQuery,
    MemberResponse,
)
from sadyba.features.ledger.balances import select_balance, select_debt
from sadyba.features.service_requests.models import ServiceRequest
from sadyba.features.service_requests.scopes import build_request_scope
from sadyba.features.towns.house_numbers import list_address_words, normalize_house_number
from sadyba.features.towns.models import House

IS_ACTIVE = House.archived_at.is_(None)
IS_HOUSE_MEMBER = and_(User.house_id == House.id, IS_MEMBER)
IS_HOUSE_OWNER = and_(IS_HOUSE_MEMBER, User.role == Role.OWNER)
HAS_OWNER = select(User.id).where(IS_HOUSE_OWNER).correlate(House).exists()
MEMBER_COUNT = select(func.count(User.id)).where(IS_HOUSE_MEMBER).correlate(House).scalar_subquery()
IS_LEFT_EMPTY = and_(House.vacated_at.is_not(None), MEMBER_COUNT == 0)


def match_vacated_houses() -> ColumnElement[bool]:
    """Match the houses whose members have all left, and to which nobody is invited yet."""
    invites = select(Invite.id).where(
        Invite.house_id == House.id, Invite.status == InviteStatus.ACTIVE
    )
    return and_(IS_LEFT_EMPTY, ~invites.correlate(House).exists())


def match_owner_invites() -> ColumnElement[bool]:
    is_active = Invite.status == InviteStatus.ACTIVE
    return and_(Invite.house_id == House.id, Invite.role == Role.OWNER, is_active)


def select_has_owner_invite() -> ColumnElement[bool]:
    return select(Invite.id).where(match_owner_invites()).correlate(House).exists()


def match_number(text: str) -> ColumnElement[bool]:
    number = normalize_house_number(text)
    return House.normalized_number.startswith(number, autoescape=True) if number else false()


def match_street(words: list[str]) -> ColumnElement[bool]:
    """Digits alone are a house number, even in a town with the street `1 Травня`."""
    text = " ".join(words)
    if not any(map(str.isalpha, text)):
        return false()
    return House.normalized_street.contains(text, autoescape=True)


def match_address(search: str) -> ColumnElement[bool]:
    """Match the start of the number, a part of the street, or both in either order."""
    words = list_address_words(search)
    conditions = [match_number(search), match_street(words)]
    if len(words) > 1:
        conditions.append(and_(match_number(words[0]), match_street(words[1:])))
        conditions.append(and_(match_number(words[-1]), match_street(words[:-1])))
    return or_(*conditions)


def match_house_search(actor: Actor, search: str) -> ColumnElement[bool]:
    """Match the address, and for the office an account number or a name that the actor can see."""
    if not actor.is_office:
        return match_address(search)
    text = normalize_search_text(search)
    member_house_ids = (
        select(User.house_id)
        .join(User.account)
        .where(
            User.town_id == actor.town_id,
            IS_MEMBER,
            Account.search_name.contains(text, autoescape=True),
        )
    )
    if not actor.is_manager:
        member_house_ids = member_house_ids.where(User.role == Role.OWNER)
    return or_(
        match_address(search),
        func.lower(House.account_number) == text,
        House.contact_search_name.contains(text, autoescape=True),
        House.id.in_(member_house_ids.correlate(None)),
    )


def select_houses(actor: Actor) -> AnySelect:
    statement: AnySelect = select(
        House.id, House.town_id, House.number, House.street, House.address, House.archived_at
    ).where(House.town_id == actor.town_id)
    if actor.role is Role.GUARD:
        return statement
    if actor.is_office:
        statement = statement.add_columns(House.contact_name, House.contact_phone)
    else:
        statement = statement.where(House.id == actor.house_id)
    if actor.role in COMMUNITY:
        has_owner_invite = select_has_owner_invite().label("has_owner_invite")
        statement = statement.add_columns(House.alarm_hub_id, has_owner_invite)
    return statement.outerjoin(User, IS_HOUSE_OWNER).add_columns(
        House.account_number,
        House.plot_area,
        House.floor_area,
        House.resident_count,
        User.id.label("owner_id"),
        User.display_name.label("owner_name"),
        MEMBER_COUNT.label("member_count"),
    )


def list_houses(actor: Actor, query: HouseListQuery) -> Page[HouseResponse]:
    lists_archive = actor.is_office and query.is_archived
    statement = select_houses(actor).where(~IS_ACTIVE if lists_archive else IS_ACTIVE)
    if query.search:
        statement = statement.where(match_house_search(actor, query.search))
    if actor.is_office and query.has_owner is not None:
        statement = statement.where(HAS_OWNER if query.has_owner else ~HAS_OWNER)
    sort_keys: SortKeys = [House.sort_key, House.id]
    return fetch_page(Page[HouseResponse], statement, sort_keys, query, descending=False)


def has_history(house_id: UUID) -> bool:
    """Search every table that refers to `houses`, so that a new table needs no change here."""
    references = [
        exists().where(foreign_key.parent == house_id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is House.__table__
        and foreign_key.ondelete != "CASCADE"
        and table not in (Invite.__table__, AlarmState.__table__)
    ]
    return bool(db.session.scalar(select(or_(*references))))


def get_house(actor: Actor, house_id: UUID) -> HouseDetailResponse:
    statement = select_houses(actor).where(House.id == house_id)
    if actor.role is not Role.GUARD:
        statement = statement.add_columns(
            select_balance(House.household_id).label("balance"),
            select_debt(House.household_id, actor.today).label("debt_amount"),
            select_debt(House.household_id, actor.today).label("overdue_amount"),
            match_vacated_houses().label("is_vacated"),
        )
    if actor.role in COMMUNITY:
        open_request_count = select_count(
            ServiceRequest.house_id == house_id,
            ServiceRequest.is_open.expression,
            build_request_scope(actor),
        )
        statement = statement.add_columns(open_request_count.label("open_request_count"))
    house = fetch_one(HouseDetailResponse, statement)
    if actor.is_office:
        house.is_deletable = not house.member_count and not has_history(house_id)
    return house


def get_invite_sheet(actor: Actor) -> InviteSheetResponse:
    """List, for each house without an owner, its active owner invite that expires last."""
    statement = (
        select(
            House.id.label("house_id"),
            House.address.label("house_number"),
            Invite.code,
            Invite.expires_at,
        )
        .join_from(House, Invite, match_owner_invites())
        .where(House.town_id == actor.town_id, ~HAS_OWNER)
        .ext(distinct_on(House.sort_key, House.id))
        .order_by(House.sort_key, House.id, Invite.expires_at.desc(), Invite.id)
    )
    return InviteSheetResponse.model_validate(
        {"town_name": actor.town_name, "invites": fetch_rows(statement)}
    )


def build_member_scope(actor: Actor) -> ColumnElement[bool]:
    if actor.is_manager:
        return and_(IS_MEMBER, User.town_id == actor.town_id)
    if actor.role is Role.OWNER:
        return and_(IS_MEMBER, User.house_id == actor.house_id)
    return User.id == actor.id


def select_members(actor: Actor) -> AnySelect:
    return (
        select(
            User.id,
            User.display_name,
            User.email,
            User.phone,
            User.role,
            User.end_date,
            User.house_id,
            House.address.label("house_number"),
            User.created_at,
        )
        .outerjoin(House, House.id == User.house_id)
        .where(build_member_scope(actor))
    )


def list_members(actor: Actor, query: MemberListQuery) -> Page[MemberResponse]:
    statement = select_members(actor)
    if query.house_id:
        statement = statement.where(User.house_id == query.house_id)
    if query.is_staff:
        statement = statement.where(User.house_id.is_(None))
    sort_keys: SortKeys = [User.created_at, User.id]
    return fetch_page(Page[MemberResponse], statement, sort_keys, query, descending=False)


def get_member(actor: Actor, user_id: UUID) -> MemberResponse:
    return fetch_one(MemberResponse, select_members(actor).where(User.id == user_id))
