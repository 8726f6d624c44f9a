from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import TownRecord
from sadyba.core.db.intervals import IntervalRecord, build_overlap_constraint

CANCELLATION_NOTICE = timedelta(hours=2)
MAX_BLOCK_DURATION = timedelta(days=31)


class BookingKind(StrEnum):
    SLOT = "slot"
    MAINTENANCE = "maintenance"


class BookingStatus(StrEnum):
    BOOKED = "booked"
    CANCELLED = "cancelled"


class Facility(TownRecord):
    __tablename__ = "facilities"
    __table_args__ = (Index(None, "town_id", "created_at", "id"),)

    name: Mapped[str]
    slot_minutes: Mapped[int]
    # HH:mm in town time. An `open_to` of 00:00 is the end of the day.
    open_from: Mapped[str]
    open_to: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)


class Booking(IntervalRecord):
    """A resident's slot or a manager's maintenance block; one constraint covers both."""

    __tablename__ = "bookings"
    __table_args__ = (
        build_overlap_constraint("ex_bookings_overlap", "facility_id", "status = 'booked'"),
        # The trailing `end` lets a scan skip finished bookings without reading their rows.
        Index(None, "town_id", "start", "id", "end"),
        Index(None, "facility_id", "start", "id", "end"),
        Index(None, "user_id", "start", "id", "end"),
        Index(None, "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
    )

    facility_id: Mapped[UUID] = mapped_column(ForeignKey("facilities.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[BookingKind] = mapped_column(default=BookingKind.SLOT)
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.BOOKED)
    block_reason: Mapped[str | None]
    cancellation_reason: Mapped[str | None]
    # Null when no reminder is pending.
    remind_at: Mapped[datetime | None]
