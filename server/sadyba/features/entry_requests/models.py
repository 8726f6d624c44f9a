from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, case, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import HouseholdRecord
from sadyba.core.time.clock import get_now

REQUEST_LIFETIME = timedelta(minutes=10)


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
    # Stays `pending` until the periodic task records the expiry; read `current_status` instead.
    status: Mapped[EntryRequestStatus] = mapped_column(default=EntryRequestStatus.PENDING)
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    decided_at: Mapped[datetime | None]
    entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("pass_entries.id"))

    @hybrid_property
    def expires_at(self) -> datetime:
        return self.created_at + REQUEST_LIFETIME

    @hybrid_property
    def has_timed_out(self) -> bool:
        return (self.status == EntryRequestStatus.PENDING) & (self.expires_at <= get_now())

    @hybrid_property
    def current_status(self) -> EntryRequestStatus:
        return EntryRequestStatus.EXPIRED if self.has_timed_out else self.status

    @current_status.inplace.expression
    @classmethod
    def select_current_status(cls) -> ColumnElement[EntryRequestStatus]:
        return case((cls.has_timed_out, EntryRequestStatus.EXPIRED.value), else_=cls.status)
