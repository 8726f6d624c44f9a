from datetime import datetime, timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, and_, func, select, update

from sadyba.core.access import Actor, Role
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.intervals import check_overlap, match_overlap
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, InvalidFieldError, NotFoundError
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.queries import select_account_user_ids
from sadyba.features.bookings.announcements import (
    notify_cancellation,
    publish_booking_change,
    publish_facility_change,
)
from sadyba.features.bookings.models import (
    CANCELLATION_NOTICE,
    MAX_BLOCK_DURATION,
    Booking,
    BookingKind,
    BookingStatus,
    Facility,
)
from sadyba.features.bookings.queries import IS_BOOKED, build_booking_scope
from sadyba.features.bookings.schemas import (
    BookingCreate,
    FacilityCreate,
    FacilityUpdate,
    MaintenanceBlockCreate,
)
from sadyba.features.bookings.slots import Slot, build_slots, parse_opening_hours

MAX_FUTURE_BOOKINGS = 2
# Counts today. The app's day strip has the same length.
BOOKABLE_DAY_COUNT = 28
# An hour longer than CANCELLATION_NOTICE, so a reminded user can still free the slot.
REMINDER_LEAD_TIME = CANCELLATION_NOTICE + timedelta(hours=1)


def load_facility(actor: Actor, facility_id: UUID, *, lock: bool = False) -> Facility:
    if actor.role is Role.GUARD:
        raise NotFoundError
    in_town = Facility.town_id == actor.town_id
    return load_record(Facility, Facility.id == facility_id, in_town, lock=lock)


def check_opening_hours(facility: Facility) -> None:
    hours = parse_opening_hours(facility.open_from, facility.open_to, facility.slot_minutes)
    if hours.closing <= hours.opening:
        message = _("Closing must be later than opening. For midnight, enter 00:00.")
        raise InvalidFieldError("openTo", message)
    if hours.slot_duration > hours.closing - hours.opening:
        raise InvalidFieldError("slotMinutes", _("A slot must fit within the opening hours."))


def create_facility(actor: Actor, fields: FacilityCreate) -> UUID:
    claim = claim_record_id(Facility, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    facility = Facility(
        id=claim.record_id,
        town_id=actor.town_id,
        name=fields.name,
        slot_minutes=fields.slot_minutes,
        open_from=fields.open_from,
        open_to=fields.open_to,
    )
    check_opening_hours(facility)
    db.session.add(facility)
    publish_facility_change(facility)
    return facility.id


def update_facility(actor: Actor, facility_id: UUID, changes: FacilityUpdate) -> None:
    facility = load_facility(actor, facility_id, lock=True)
    apply_changes(facility, changes)
    check_opening_hours(facility)
    if not facility.active:
        is_future = and_(Booking.facility_id == facility.id, Booking.start > get_now())
        for booking in cancel_slots(is_future):
            notify_cancellation(booking)
    publish_facility_change(facility)


def cancel_slots(condition: ColumnElement[bool], reason: str | None = None) -> list[Booking]:
    """Cancel and return the residents' bookings that match `condition`."""
    statement = (
        update(Booking)
        .where(IS_BOOKED, Booking.kind == BookingKind.SLOT, condition)
        .values(status=BookingStatus.CANCELLED, cancellation_reason=reason)
    )
    return list(db.session.scalars(statement.returning(Booking)))


def match_facility_bookings(facility: Facility) -> ColumnElement[bool]:
    return and_(Booking.facility_id == facility.id, IS_BOOKED)


def find_slot(actor: Actor, facility: Facility, start: datetime) -> Slot:
    if start <= get_now():
        raise InvalidFieldError("start", _("This slot has already started."), "slot_in_past")
    day = start.astimezone(actor.timezone).date()
    if (day - actor.today).days >= BOOKABLE_DAY_COUNT:
        message = _("You can book up to %(count)s days ahead.", count=BOOKABLE_DAY_COUNT)
        raise InvalidFieldError("start", message, "slot_too_far")
    hours = parse_opening_hours(facility.open_from, facility.open_to, facility.slot_minutes)
    for slot in build_slots(hours, day, actor.timezone):
        if slot.start == start:
            return slot
    raise InvalidFieldError("start", _("There is no slot at this time."), "slot_not_found")


def check_quota(actor: Actor, facility: Facility) -> None:
    future_count = db.session.execute(
        select(func.count()).where(
            match_facility_bookings(facility),
            Booking.user_id.in_(select_account_user_ids(actor)),
            Booking.kind != BookingKind.MAINTENANCE,
            Booking.start > get_now(),
        )
    ).scalar_one()
    if future_count >= MAX_FUTURE_BOOKINGS:
        message = _(
            "You already have %(count)s upcoming bookings here. Cancel one to book another.",
            count=MAX_FUTURE_BOOKINGS,
        )
        raise ConflictError("booking_limit", message)


def create_booking(actor: Actor, fields: BookingCreate) -> UUID:
    claim = claim_record_id(Booking, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    facility = load_facility(actor, fields.facility_id, lock=True)
    if not facility.active:
        raise ConflictError("facility_inactive", _("This place can't be booked at the moment."))
    slot = find_slot(actor, facility, fields.start)
    remind_at = slot.start - REMINDER_LEAD_TIME
    booking = Booking(
        id=claim.record_id,
        town_id=actor.town_id,
        facility_id=facility.id,
        user_id=actor.id,
        start=slot.start,
        end=slot.end,
        remind_at=remind_at if remind_at > get_now() else None,
    )
    error = ConflictError("slot_taken", _("This slot is already taken. Choose another."))
    check_overlap(booking, match_facility_bookings(facility), error)
    check_quota(actor, facility)
    db.session.add(booking)
    publish_facility_change(facility)
    return booking.id


def check_block_period(start: datetime, end: datetime) -> None:
    if end <= start:
        raise InvalidFieldError("end", _("The end must be after the start."))
    if end <= get_now():
        raise InvalidFieldError("end", _("This time has already passed."))
    if end - start > MAX_BLOCK_DURATION:
        message = _("Block at most %(days)s days at a time.", days=MAX_BLOCK_DURATION.days)
        raise InvalidFieldError("end", message)


def create_maintenance_block(
    actor: Actor, facility_id: UUID, fields: MaintenanceBlockCreate
) -> UUID:
    claim = claim_record_id(Booking, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    facility = load_facility(actor, facility_id, lock=True)
    check_block_period(fields.start, fields.end)
    block = Booking(
        id=claim.record_id,
        town_id=actor.town_id,
        facility_id=facility.id,
        user_id=actor.id,
        kind=BookingKind.MAINTENANCE,
        start=max(fields.start, get_now()),
        end=fields.end,
        block_reason=fields.reason,
    )
    competitors = match_facility_bookings(facility)
    error = ConflictError("already_blocked", _("Part of this time is already blocked."))
    check_overlap(block, and_(competitors, Booking.kind == BookingKind.MAINTENANCE), error)
    if fields.cancel_bookings:
        is_displaced = and_(competitors, match_overlap(Booking, block.start, block.end))
        if fields.booking_ids is not None:
            is_displaced &= Booking.id.in_(fields.booking_ids)
        for booking in cancel_slots(is_displaced, fields.reason):
            notify_cancellation(booking)
    error = ConflictError("has_bookings", _("Residents have bookings during this time."))
    check_overlap(block, competitors, error)
    db.session.add(block)
    publish_facility_change(facility)
    return block.id


def check_cancellation_deadline(actor: Actor, booking: Booking) -> None:
    if get_now() > booking.end:
        raise ConflictError("booking_ended", _("This booking has already ended."))
    if not actor.is_manager and get_now() > booking.start - CANCELLATION_NOTICE:
        message = _("A booking can be cancelled up to 2 hours before it starts.")
        raise ConflictError("cancellation_too_late", message)


def cancel_booking(actor: Actor, booking_id: UUID, reason: str | None) -> None:
    scope = build_booking_scope(actor)
    booking = load_record(Booking, Booking.id == booking_id, scope, lock=True)
    if booking.status is BookingStatus.CANCELLED:
        return
    check_cancellation_deadline(actor, booking)
    if booking.kind is BookingKind.SLOT and booking.user_id != actor.id:
        if not reason:
            raise InvalidFieldError("reason", _("Tell the resident why you are cancelling."))
        booking.cancellation_reason = reason
        notify_cancellation(booking)
    booking.status = BookingStatus.CANCELLED
    publish_booking_change(booking)


def end_member_bookings(user_ids: list[UUID]) -> None:
    """Cancel the future slots of `user_ids`. A removed manager's maintenance blocks stay."""
    for booking in cancel_slots(and_(Booking.user_id.in_(user_ids), Booking.start > get_now())):
        publish_booking_change(booking)
