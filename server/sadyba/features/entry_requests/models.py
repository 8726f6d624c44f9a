from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import HouseholdRecord


class EntryRequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class EntryRequest(HouseholdRecord):
    """A guard asks a household whether to admit a visitor who has no pass."""

    __tablename__ = "entry_requests"
    __table_args__ = (
        Index(None, "town_id", "created_at", "id"),
        Index(None, "household_id", "created_at", "id"),
        Index(
            "ix_entry_requests_pending",
            "town_id",
            "created_at",
            "id",
            postgresql_where=text("status = 'pending'"),
        ),
    )

    guard_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    guest_name: Mapped[str]
    plate: Mapped[str | None]
    # Stays `pending` until the periodic task records the expiry; read REQUEST_STATUS instead.
    status: Mapped[EntryRequestStatus] = mapped_column(default=EntryRequestStatus.PENDING)
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    decided_at: Mapped[datetime | None]
    entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("pass_entries.id"))
