from datetime import date, datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Uuid, and_, bindparam, select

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
    fetch_one,
    fetch_rows,
)
from sadyba.core.errors import NotFoundError
from sadyba.core.time.clock import get_day_start, get_now
from sadyba.features.accounts.models import User
from sadyba.features.bookings.models import (
    CANCELLATION_NOTICE,
    MAX_BLOCK_DURATION,
    Booking,
    BookingKind,
    BookingStatus,
    Facility,
)
from sadyba.features.bookings.schemas import (
    BookingListQuery,
    BookingResponse,
    FacilityResponse,
    SlotResponse,
)
from sadyba.features.bookings.slots import Slot, build_slots, parse_opening_hours
from sadyba.features.towns.models import House

DAY_START = bindparam("day_start", type_=DateTime(timezone=True))
DAY_END = bindparam("day_end", type_=DateTime(timezone=True))

IS_BOOKED = Booking.status == build_enum_literal(BookingStatus.BOOKED)


def match_booked_after(instant: ColumnElement[datetime]) -> ColumnElement[bool]:
    """The condition on `start` follows from the one on `end` and bounds the index scan."""
    return and_(IS_BOOKED, Booking.end > instant, Booking.start > instant - MAX_BLOCK_DURATION)


FACILITY_ROWS = select(
    Facility.id,
    Facility.town_id,
    Facility.name,
    Facility.slot_minutes,
    Facility.open_from,
    Facility.open_to,
    Facility.active,
).where(Facility.town_id == ACTOR_TOWN_ID)
FACILITY_DETAIL = FACILITY_ROWS.where(Facility.id == RECORD_ID)
# One row for each of the day's bookings, or one row with a null `start` if it has none.
FACILITY_DAY = FACILITY_DETAIL.add_columns(
    Booking.start, Booking.end, Booking.kind, Booking.user_id
).outerjoin(
    Booking,
    and_(Booking.facility_id == Facility.id, IS_BOOKED, match_overlap(Booking, DAY_START, DAY_END)),
)


@cache
def build_facility_paginator(role: Role) -> Paginator[FacilityResponse]:
    statement = FACILITY_ROWS if role is Role.MANAGER else FACILITY_ROWS.where(Facility.active)
    return Paginator(
        Page[FacilityResponse], statement, [Facility.created_at, Facility.id], descending=False
    )


def list_facilities(actor: Actor, query: PageQuery) -> Page[FacilityResponse]:
    return build_facility_paginator(actor.role).fetch_page(actor, query)


def get_facility(actor: Actor, facility_id: UUID) -> FacilityResponse:
    return fetch_one(FacilityResponse, FACILITY_DETAIL, actor, record_id=facility_id)


def build_day_parameters(actor: Actor, day: date) -> dict[str, datetime]:
    return {
        "day_start": get_day_start(day, actor.timezone),
        "day_end": get_day_start(day + timedelta(days=1), actor.timezone),
    }


def describe_slot(actor: Actor, slot: Slot, bookings: list[dict[str, Any]]) -> SlotResponse:
    overlapping = [row for row in bookings if row["start"] < slot.end and row["end"] > slot.start]
    return SlotResponse(
        start=slot.start,
        end=slot.end,
        is_taken=bool(overlapping),
        is_mine=any(row["user_id"] == actor.id for row in overlapping),
        is_maintenance=any(row["kind"] is BookingKind.MAINTENANCE for row in overlapping),
        is_past=slot.start <= get_now(),
    )


def list_slots(actor: Actor, facility_id: UUID, day: date) -> Page[SlotResponse]:
    rows = fetch_rows(
        FACILITY_DAY, actor, record_id=facility_id, **build_day_parameters(actor, day)
    )
    if not rows:
        raise NotFoundError
    facility = rows[0]
    hours = parse_opening_hours(
        facility["open_from"], facility["open_to"], facility["slot_minutes"]
    )
    slots = build_slots(hours, day, actor.timezone) if facility["active"] else []
    bookings = [row for row in rows if row["start"]]
    items = [describe_slot(actor, slot, bookings) for slot in slots]
    return Page[SlotResponse](items=items, next_cursor=None)


def build_booking_scope(role: Role) -> ColumnElement[bool]:
    if role is Role.MANAGER:
        return Booking.town_id == ACTOR_TOWN_ID
    return Booking.user_id == ACTOR_ID


def select_bookings(role: Role) -> AnySelect:
    deadline = Booking.end if role is Role.MANAGER else Booking.start - CANCELLATION_NOTICE
    return (
        select(
            Booking.id,
            Booking.facility_id,
            Facility.name.label("facility_name"),
            Booking.user_id,
            User.display_name.label("user_name"),
            House.number.label("house_number"),
            Booking.kind,
            Booking.status,
            Booking.start,
            Booking.end,
            deadline.label("cancellable_until"),
            and_(IS_BOOKED, deadline >= NOW).label("can_cancel"),
            Booking.block_reason,
            Booking.cancellation_reason,
            Booking.created_at,
        )
        .join_from(Booking, Facility, Facility.id == Booking.facility_id)
        .join(User, User.id == Booking.user_id)
        .outerjoin(House, House.id == User.house_id)
        .where(build_booking_scope(role))
    )


@cache
def build_booking_paginator(
    role: Role, has_facility_filter: bool, has_date_filter: bool, is_upcoming: bool | None
) -> Paginator[BookingResponse]:
    statement = select_bookings(role)
    if has_facility_filter:
        statement = statement.where(Booking.facility_id == bindparam("facility_id", type_=Uuid()))
    if has_date_filter:
        statement = statement.where(match_booked_after(DAY_START), Booking.start < DAY_END)
    if is_upcoming is not None:
        upcoming = match_booked_after(NOW)
        statement = statement.where(upcoming if is_upcoming else ~upcoming)
    return Paginator(
        Page[BookingResponse],
        statement,
        [Booking.start, Booking.id],
        descending=not (has_date_filter or is_upcoming),
    )


@cache
def build_booking_detail(role: Role) -> AnySelect:
    return select_bookings(role).where(Booking.id == RECORD_ID)


def list_bookings(actor: Actor, query: BookingListQuery) -> Page[BookingResponse]:
    paginator = build_booking_paginator(
        actor.role, query.facility_id is not None, query.date is not None, query.is_upcoming
    )
    day_parameters = build_day_parameters(actor, query.date) if query.date else {}
    return paginator.fetch_page(actor, query, facility_id=query.facility_id, **day_parameters)


def get_booking(actor: Actor, booking_id: UUID) -> BookingResponse:
    return fetch_one(BookingResponse, build_booking_detail(actor.role), actor, record_id=booking_id)
