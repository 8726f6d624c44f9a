from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from sadyba.core.access import Actor
from sadyba.core.db.intervals import match_overlap
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    fetch_one,
    fetch_rows,
)
from sadyba.core.time.clock import get_day_bounds, get_now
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

IS_BOOKED = Booking.status == BookingStatus.BOOKED


def match_booked_after(instant: datetime) -> ColumnElement[bool]:
    """The condition on `start` follows from the one on `end` and bounds the index scan."""
    return and_(IS_BOOKED, Booking.end > instant, Booking.start > instant - MAX_BLOCK_DURATION)


def select_facilities(actor: Actor) -> AnySelect:
    return select(
        Facility.id,
        Facility.town_id,
        Facility.name,
        Facility.slot_minutes,
        Facility.open_from,
        Facility.open_to,
        Facility.active,
    ).where(Facility.town_id == actor.town_id)


def list_facilities(actor: Actor, query: PageQuery) -> Page[FacilityResponse]:
    statement = select_facilities(actor)
    if not actor.is_manager:
        statement = statement.where(Facility.active)
    sort_keys: SortKeys = [Facility.created_at, Facility.id]
    return fetch_page(Page[FacilityResponse], statement, sort_keys, query, descending=False)


def get_facility(actor: Actor, facility_id: UUID) -> FacilityResponse:
    return fetch_one(FacilityResponse, select_facilities(actor).where(Facility.id == facility_id))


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
    facility = get_facility(actor, facility_id)
    hours = parse_opening_hours(facility.open_from, facility.open_to, facility.slot_minutes)
    slots = build_slots(hours, day, actor.timezone) if facility.active else []
    bookings = fetch_rows(
        select(Booking.start, Booking.end, Booking.kind, Booking.user_id).where(
            Booking.facility_id == facility_id,
            IS_BOOKED,
            match_overlap(Booking, *get_day_bounds(day, actor.timezone)),
        )
    )
    items = [describe_slot(actor, slot, bookings) for slot in slots]
    return Page[SlotResponse](items=items, next_cursor=None)


def build_booking_scope(actor: Actor) -> ColumnElement[bool]:
    if actor.is_manager:
        return Booking.town_id == actor.town_id
    return Booking.user_id == actor.id


def select_bookings(actor: Actor) -> AnySelect:
    deadline = Booking.end if actor.is_manager else Booking.start - CANCELLATION_NOTICE
    return (
        select(
            Booking.id,
            Booking.facility_id,
            Facility.name.label("facility_name"),
            Booking.user_id,
            User.display_name.label("user_name"),
            House.address.label("house_number"),
            Booking.kind,
            Booking.status,
            Booking.start,
            Booking.end,
            deadline.label("cancellable_until"),
            and_(IS_BOOKED, deadline >= get_now()).label("can_cancel"),
            Booking.block_reason,
            Booking.cancellation_reason,
            Booking.created_at,
        )
        .join_from(Booking, Facility, Facility.id == Booking.facility_id)
        .join(User, User.id == Booking.user_id)
        .outerjoin(House, House.id == User.house_id)
        .where(build_booking_scope(actor))
    )


def list_bookings(actor: Actor, query: BookingListQuery) -> Page[BookingResponse]:
    statement = select_bookings(actor)
    if query.facility_id:
        statement = statement.where(Booking.facility_id == query.facility_id)
    if query.date:
        day_start, day_end = get_day_bounds(query.date, actor.timezone)
        statement = statement.where(match_booked_after(day_start), Booking.start < day_end)
    if query.ends_after:
        statement = statement.where(match_booked_after(query.ends_after))
    if query.starts_before:
        statement = statement.where(Booking.start < query.starts_before)
    if query.is_upcoming is not None:
        is_upcoming = match_booked_after(get_now())
        statement = statement.where(is_upcoming if query.is_upcoming else ~is_upcoming)
    sort_keys: SortKeys = [Booking.start, Booking.id]
    descending = not (query.date or query.is_upcoming)
    return fetch_page(Page[BookingResponse], statement, sort_keys, query, descending=descending)


def get_booking(actor: Actor, booking_id: UUID) -> BookingResponse:
    return fetch_one(BookingResponse, select_bookings(actor).where(Booking.id == booking_id))
