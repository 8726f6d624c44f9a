from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import CreateSchema, Instant, Name, OptionalText, Schema
from sadyba.features.events.models import EventCategory, EventStatus

MAX_EVENT_DURATION = timedelta(days=31)


class EventPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class EventListQuery(PageQuery):
    period: EventPeriod | None = None
    category: EventCategory | None = None


class EventCreate(CreateSchema):
    title: Name
    description: OptionalText = ""
    category: EventCategory
    place: Name
    starts_at: Instant
    ends_at: Instant


class EventUpdate(Schema):
    title: Name | None = None
    description: OptionalText | None = None
    category: EventCategory | None = None
    place: Name | None = None
    starts_at: Instant | None = None
    ends_at: Instant | None = None


class AttendanceUpdate(Schema):
    going: bool


class EventResponse(Schema):
    id: UUID
    title: str
    category: EventCategory
    place: str
    starts_at: datetime
    ends_at: datetime
    status: EventStatus
    going_count: int
    is_going: bool


class EventDetailResponse(EventResponse):
    description: str
    going_ids: list[UUID]
