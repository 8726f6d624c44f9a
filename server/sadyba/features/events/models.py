from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base, TownRecord


class EventCategory(StrEnum):
    MEETUP = "meetup"
    HOLIDAY = "holiday"
    SPORT = "sport"
    KIDS = "kids"
    OTHER = "other"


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


class Attendance(Base):
    __tablename__ = "event_attendances"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
