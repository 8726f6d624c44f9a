from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, case, or_, select
from sqlalchemy.orm import Mapped, aliased

from sadyba.core.access import Actor, Role
from sadyba.core.db.intervals import match_overlap
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import (
    ACTOR_ID,
    ACTOR_TOWN_ID,
    NOW,
    RECORD_ID,
    AnySelect,
    build_enum_literal,
    build_json_object,
    build_limit,
    fetch_one,
    require_row,
    select_by_id,
)
from sadyba.features.accounts.models import User
from sadyba.features.files.models import File
from sadyba.features.files.queries import FILE_ROWS
from sadyba.features.sharing.models import Borrow, BorrowStatus, SharedItem
from sadyba.features.sharing.schemas import (
    BorrowFilter,
    BorrowListQuery,
    BorrowResponse,
    BusyPeriodResponse,
    SharedItemResponse,
)
from sadyba.features.towns.models import House

REQUESTED = build_enum_literal(BorrowStatus.REQUESTED)
APPROVED = build_enum_literal(BorrowStatus.APPROVED)

IS_APPROVED = Borrow.status == APPROVED
IS_PENDING = and_(Borrow.status == REQUESTED, Borrow.end > NOW)
IS_EXPIRED = and_(Borrow.status == REQUESTED, Borrow.end <= NOW)
IS_OPEN = or_(IS_PENDING, IS_APPROVED)
# The item is with the borrower from the start until a manager records the return.
IS_IN_USE = and_(IS_APPROVED, Borrow.start <= NOW)
IS_LATE = and_(IS_IN_USE, Borrow.end < NOW)
IS_NOT_STARTED = or_(IS_PENDING, and_(IS_APPROVED, Borrow.start > NOW))
BORROW_STATUS = case((IS_EXPIRED, BorrowStatus.CANCELLED.value), else_=Borrow.status)
BORROW_FILTERS = {
    BorrowFilter.REQUESTED: IS_PENDING,
    BorrowFilter.APPROVED: IS_APPROVED,
    BorrowFilter.LATE: IS_LATE,
    BorrowFilter.OPEN: IS_OPEN,
    BorrowFilter.CLOSED: ~IS_OPEN,
}

BUSY_UNTIL = (
    select(Borrow.end)
    .where(Borrow.item_id == SharedItem.id, IS_IN_USE)
    .order_by(Borrow.start.desc())
    .limit(build_limit(1))
    .scalar_subquery()
)
IS_AVAILABLE = and_(SharedItem.active, BUSY_UNTIL.is_(None))


def select_photo(item_id: Mapped[UUID]) -> ColumnElement[Any]:
    return build_json_object(FILE_ROWS.where(File.target_id == item_id).correlate_except(File))


ITEM_ROWS = select(
    SharedItem.id,
    SharedItem.town_id,
    SharedItem.kind,
    SharedItem.name,
    SharedItem.rules,
    SharedItem.active,
    select_photo(SharedItem.id).label("photo"),
    IS_AVAILABLE.label("is_available"),
    BUSY_UNTIL.label("busy_until"),
).where(SharedItem.town_id == ACTOR_TOWN_ID)
ITEM_DETAIL = ITEM_ROWS.where(SharedItem.id == RECORD_ID)
ITEM_CHECK = ITEM_DETAIL.with_only_columns(SharedItem.id)
# The exclusion constraint makes `start` unique among an item's approved borrows.
BUSY_PERIODS = Paginator(
    Page[BusyPeriodResponse],
    select(Borrow.start, Borrow.end, (Borrow.user_id == ACTOR_ID).label("is_mine")).where(
        Borrow.item_id == RECORD_ID, IS_APPROVED
    ),
    [Borrow.start],
    descending=False,
)


@cache
def build_item_paginator(role: Role) -> Paginator[SharedItemResponse]:
    statement = ITEM_ROWS if role is Role.MANAGER else ITEM_ROWS.where(SharedItem.active)
    return Paginator(
        Page[SharedItemResponse],
        statement,
        [SharedItem.created_at, SharedItem.id],
        descending=False,
    )


def list_shared_items(actor: Actor, query: PageQuery) -> Page[SharedItemResponse]:
    return build_item_paginator(actor.role).fetch_page(actor, query)


def get_shared_item(actor: Actor, item_id: UUID) -> SharedItemResponse:
    return fetch_one(SharedItemResponse, ITEM_DETAIL, actor, record_id=item_id)


def list_busy_periods(actor: Actor, item_id: UUID, query: PageQuery) -> Page[BusyPeriodResponse]:
    require_row(ITEM_CHECK, actor, record_id=item_id)
    return BUSY_PERIODS.fetch_page(actor, query, record_id=item_id)


def build_borrow_scope(role: Role) -> ColumnElement[bool]:
    if role is Role.MANAGER:
        return Borrow.town_id == ACTOR_TOWN_ID
    return Borrow.user_id == ACTOR_ID


def build_conflict_check() -> ColumnElement[bool]:
    competitor = aliased(Borrow)
    competitors = select(competitor.id).where(
        competitor.item_id == Borrow.item_id,
        competitor.status == APPROVED,
        match_overlap(competitor, Borrow.start, Borrow.end),
    )
    return and_(IS_PENDING, competitors.exists())


def select_borrows(role: Role) -> AnySelect:
    return select(
        Borrow.id,
        Borrow.item_id,
        select_by_id(SharedItem.name, Borrow.item_id).label("item_name"),
        select_by_id(SharedItem.kind, Borrow.item_id).label("item_kind"),
        select_photo(Borrow.item_id).label("item_photo"),
        Borrow.user_id,
        select_by_id(User.display_name, Borrow.user_id).label("user_name"),
        select_by_id(User.phone, Borrow.user_id).label("user_phone"),
        select_by_id(House.number, select_by_id(User.house_id, Borrow.user_id)).label(
            "house_number"
        ),
        Borrow.start,
        Borrow.end,
        BORROW_STATUS.label("status"),
        IS_LATE.label("is_late"),
        build_conflict_check().label("has_conflict"),
        (IS_OPEN if role is Role.MANAGER else IS_NOT_STARTED).label("can_cancel"),
        Borrow.comment,
        Borrow.reason,
        Borrow.returned_at,
        Borrow.created_at,
    ).where(build_borrow_scope(role))


@cache
def build_borrow_paginator(
    role: Role, borrow_filter: BorrowFilter | None, has_item_filter: bool
) -> Paginator[BorrowResponse]:
    statement = select_borrows(role)
    if borrow_filter:
        statement = statement.where(BORROW_FILTERS[borrow_filter])
    if has_item_filter:
        statement = statement.where(Borrow.item_id == bindparam("item_id", type_=Uuid()))
    return Paginator(
        Page[BorrowResponse],
        statement,
        [Borrow.start, Borrow.id],
        descending=borrow_filter in (None, BorrowFilter.CLOSED),
    )


@cache
def build_borrow_detail(role: Role) -> AnySelect:
    return select_borrows(role).where(Borrow.id == RECORD_ID)


def list_borrows(actor: Actor, query: BorrowListQuery) -> Page[BorrowResponse]:
    paginator = build_borrow_paginator(actor.role, query.filter, query.item_id is not None)
    return paginator.fetch_page(actor, query, item_id=query.item_id)


def get_borrow(actor: Actor, borrow_id: UUID) -> BorrowResponse:
    return fetch_one(BorrowResponse, build_borrow_detail(actor.role), actor, record_id=borrow_id)
