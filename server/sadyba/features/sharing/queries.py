from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, literal, or_, select
from sqlalchemy.orm import Mapped, aliased

from sadyba.core.access import Actor
from sadyba.core.db.intervals import match_overlap
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    build_json_object,
    fetch_one,
    load_record,
)
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.files.models import File
from sadyba.features.files.queries import select_files
from sadyba.features.sharing.models import START_TOLERANCE, Borrow, SharedItem
from sadyba.features.sharing.schemas import (
    BorrowFilter,
    BorrowListQuery,
    BorrowResponse,
    BusyPeriodResponse,
    SharedItemResponse,
)
from sadyba.features.towns.models import House

OtherBorrow = aliased(Borrow, name="other_borrows")


def select_photo(item_id: Mapped[UUID]) -> ColumnElement[Any]:
    photos = select_files().where(File.target_id == item_id)
    return build_json_object(photos.correlate_except(File))


def select_shared_items(actor: Actor) -> AnySelect:
    busy_until = (
        select(Borrow.end)
        .where(Borrow.item_id == SharedItem.id, Borrow.is_in_use)
        .order_by(Borrow.start)
        .limit(1)
        .scalar_subquery()
    )
    return select(
        SharedItem.id,
        SharedItem.town_id,
        SharedItem.kind,
        SharedItem.name,
        SharedItem.rules,
        SharedItem.active,
        select_photo(SharedItem.id).label("photo"),
        and_(SharedItem.active, busy_until.is_(None)).label("is_available"),
        busy_until.label("busy_until"),
    ).where(SharedItem.town_id == actor.town_id)


def list_shared_items(actor: Actor, query: PageQuery) -> Page[SharedItemResponse]:
    statement = select_shared_items(actor)
    if not actor.is_manager:
        statement = statement.where(SharedItem.active)
    sort_keys: SortKeys = [SharedItem.created_at, SharedItem.id]
    return fetch_page(Page[SharedItemResponse], statement, sort_keys, query, descending=False)


def get_shared_item(actor: Actor, item_id: UUID) -> SharedItemResponse:
    return fetch_one(SharedItemResponse, select_shared_items(actor).where(SharedItem.id == item_id))


def list_busy_periods(actor: Actor, item_id: UUID, query: PageQuery) -> Page[BusyPeriodResponse]:
    load_record(SharedItem, SharedItem.id == item_id, SharedItem.town_id == actor.town_id)
    is_mine = Borrow.user_id == actor.id
    statement = select(Borrow.start, Borrow.end, is_mine.label("is_mine")).where(
        Borrow.item_id == item_id, Borrow.is_approved
    )
    # The exclusion constraint makes `start` unique among an item's approved borrows.
    return fetch_page(Page[BusyPeriodResponse], statement, [Borrow.start], query, descending=False)


def build_borrow_scope(actor: Actor) -> ColumnElement[bool]:
    if actor.is_manager:
        return Borrow.town_id == actor.town_id
    return Borrow.user_id == actor.id


def select_has_conflict() -> ColumnElement[bool]:
    competitors = select(OtherBorrow.id).where(
        OtherBorrow.item_id == Borrow.item_id,
        OtherBorrow.is_approved,
        match_overlap(OtherBorrow, Borrow.start, Borrow.end),
    )
    return and_(Borrow.is_pending, competitors.exists())


def match_awaiting_return() -> ColumnElement[bool]:
    """Match the open borrows that are due to start while an earlier borrower has the item."""
    # A new alias, because one keeps the time at which `is_late` was first read.
    holder = aliased(Borrow, name="holders")
    late_holders = select(holder.id).where(
        holder.item_id == Borrow.item_id,
        holder.id != Borrow.id,
        holder.is_late,
        or_(Borrow.is_pending, holder.start < Borrow.start),
    )
    return and_(Borrow.is_open, Borrow.start <= get_now() + START_TOLERANCE, late_holders.exists())


def select_borrows(actor: Actor) -> AnySelect:
    awaits_return = match_awaiting_return()
    return (
        select(
            Borrow.id,
            Borrow.item_id,
            SharedItem.name.label("item_name"),
            SharedItem.kind.label("item_kind"),
            select_photo(Borrow.item_id).label("item_photo"),
            Borrow.user_id,
            User.display_name.label("user_name"),
            User.phone.label("user_phone"),
            House.address.label("house_number"),
            Borrow.start,
            Borrow.end,
            Borrow.current_status.label("status"),
            Borrow.is_late,
            select_has_conflict().label("has_conflict"),
            awaits_return.label("awaits_return"),
            or_(Borrow.is_upcoming, awaits_return).label("can_cancel"),
            and_(Borrow.is_in_use, ~awaits_return, literal(actor.is_manager)).label("can_return"),
            Borrow.comment,
            Borrow.reason,
            Borrow.returned_at,
            Borrow.created_at,
        )
        .join_from(Borrow, SharedItem, SharedItem.id == Borrow.item_id)
        .join(User, User.id == Borrow.user_id)
        .outerjoin(House, House.id == User.house_id)
        .where(build_borrow_scope(actor))
    )


def match_borrow_filter(borrow_filter: BorrowFilter) -> SQLColumnExpression[bool]:
    return {
        BorrowFilter.REQUESTED: Borrow.is_pending,
        BorrowFilter.APPROVED: Borrow.is_approved,
        BorrowFilter.LATE: Borrow.is_late,
        BorrowFilter.OPEN: Borrow.is_open,
        BorrowFilter.CLOSED: ~Borrow.is_open,
    }[borrow_filter]


def list_borrows(actor: Actor, query: BorrowListQuery) -> Page[BorrowResponse]:
    statement = select_borrows(actor)
    if query.filter:
        statement = statement.where(match_borrow_filter(query.filter))
    if query.item_id:
        statement = statement.where(Borrow.item_id == query.item_id)
    sort_keys: SortKeys = [Borrow.start, Borrow.id]
    descending = query.filter in (None, BorrowFilter.CLOSED)
    return fetch_page(Page[BorrowResponse], statement, sort_keys, query, descending=descending)


def get_borrow(actor: Actor, borrow_id: UUID) -> BorrowResponse:
    return fetch_one(BorrowResponse, select_borrows(actor).where(Borrow.id == borrow_id))
