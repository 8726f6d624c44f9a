from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import (
    CreateSchema,
    Day,
    Instant,
    Name,
    OptionalName,
    Schema,
    TimeOfDay,
)
from sadyba.features.bookings.models import BookingKind, BookingStatus

SlotMinutes = Annotated[int, Field(ge=15, le=24 * 60)]


class FacilityCreate(CreateSchema):
    name: Name
    slot_minutes: SlotMinutes
    open_from: TimeOfDay
    open_to: TimeOfDay = Field(description="00:00 is the end of the day.")


class FacilityUpdate(Schema):
    name: Name | None = None
    slot_minutes: SlotMinutes | None = None
    open_from: TimeOfDay | None = None
    open_to: TimeOfDay | None = None
    active: bool | None = Field(None, description="False cancels the future bookings.")


class FacilityResponse(Schema):
    id: UUID
    town_id: UUID
    name: str
    slot_minutes: int
    open_from: str
    open_to: str
    active: bool


class SlotListQuery(Schema):
    date: Day


class SlotResponse(Schema):
    start: datetime
    end: datetime
    is_taken: bool
    is_mine: bool
    is_maintenance: bool
    is_past: bool


class BookingCreate(CreateSchema):
    facility_id: UUID
    start: Instant


class MaintenanceBlockCreate(CreateSchema):
    start: Instant
    end: Instant
    reason: Name
    cancel_bookings: bool = Field(
        False, description="Cancel the residents' bookings in the period instead of answering 409."
    )
    booking_ids: Annotated[list[UUID], Field(max_length=5000)] | None = Field(
        None, description="Limits `cancelBookings` to the bookings that the manager has seen."
    )


class BookingCancellation(Schema):
    reason: OptionalName = Field(None, description="Required for another user's slot.")


class BookingListQuery(PageQuery):
    facility_id: UUID | None = None
    date: Day | None = Field(None, description="That day's schedule, without cancelled bookings.")
    ends_after: Instant | None = Field(None, description="Leaves out cancelled bookings too.")
    starts_before: Instant | None = None
    is_upcoming: bool | None = Field(None, description="Booked and not yet ended, or the rest.")


class BookingResponse(Schema):
    id: UUID
    facility_id: UUID
    facility_name: str
    user_id: UUID
    user_name: str
    house_number: str | None
    kind: BookingKind
    status: BookingStatus
    start: datetime
    end: datetime
    cancellable_until: datetime
    can_cancel: bool
    block_reason: str | None
    cancellation_reason: str | None
    created_at: datetime
