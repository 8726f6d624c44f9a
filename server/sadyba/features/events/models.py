from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, case, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base, TownRecord
from sadyba.core.time.clock import get_now


class EventCategory(StrEnum):
    MEETUP = "meetup"
    HOLIDAY = "holiday"
    SPORT = "sport"
    KIDS = "kids"
    OTHER = "other"


class EventStatus(StrEnum):
    SCHEDULED = "scheduled"
    ONGOING = "ongoing"
    ENDED = "ended"
    CANCELLED = "cancelled"


class Event(TownRecord):
    __tablename__ = "events"
    __table_args__ = (
        # The trailing ends_at lets a scan skip ended events without reading their rows.
        Index(None, "town_id", "starts_at", "id", "ends_at"),
        Index(None, "town_id", "category", "starts_at", "id", "ends_at"),
        Index(None, "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
    )

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[EventCategory]
    place: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]
    remind_at: Mapped[datetime | None]
    # Changes only under the event's row lock.
    going_count: Mapped[int] = mapped_column(default=0)

    @hybrid_property
    def status(self) -> EventStatus:
        if self.cancelled_at:
            return EventStatus.CANCELLED
        if self.ends_at <= get_now():
            return EventStatus.ENDED
        return EventStatus.ONGOING if self.starts_at <= get_now() else EventStatus.SCHEDULED

    @status.inplace.expression
    @classmethod
    def select_status(cls) -> ColumnElement[EventStatus]:
        return case(
            (cls.cancelled_at.is_not(None), EventStatus.CANCELLED.value),
            (cls.ends_at <= get_now(), EventStatus.ENDED.value),
            (cls.starts_at <= get_now(), EventStatus.ONGOING.value),
            else_=EventStatus.SCHEDULED.value,
        )


class Attendance(Base):
    __tablename__ = "event_attendances"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
