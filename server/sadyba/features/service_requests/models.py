from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    UniqueConstraint,
    and_,
    case,
    text,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base, HouseholdRecord, TownRecord
from sadyba.core.time.clock import get_now


class RequestCategory(StrEnum):
    PLUMBING = "plumbing"
    ELECTRICAL = "electrical"
    ROADS = "roads"
    LANDSCAPING = "landscaping"
    SECURITY = "security"
    COMPLAINT = "complaint"
    OTHER = "other"


class RequestStatus(StrEnum):
    NEW = "new"
    IN_PROGRESS = "in_progress"
    WAITING_RESIDENT = "waiting_resident"
    RESOLVED = "resolved"
    CLOSED = "closed"


class ServiceRequest(HouseholdRecord):
    __tablename__ = "service_requests"
    __table_args__ = (
        UniqueConstraint("town_id", "number"),
        Index(None, "town_id", "updated_at", "id"),
        Index(None, "town_id", "is_open", "updated_at", "id"),
        Index(None, "town_id", "status", "updated_at", "id"),
        Index(None, "town_id", "category", "updated_at", "id"),
        Index(None, "town_id", "assignee_id", "updated_at", "id"),
        Index(None, "house_id", "updated_at", "id"),
        Index(None, "household_id", "updated_at", "id"),
        Index(None, "household_id", "status"),
        Index(
            "ix_service_requests_unanswered",
            *("town_id", "updated_at", "id", "unanswered_since"),
            postgresql_where=text("unanswered_since IS NOT NULL"),
        ),
        Index(None, "closes_at", postgresql_where=text("status = 'resolved'")),
    )

    number: Mapped[int]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    category: Mapped[RequestCategory]
    title: Mapped[str]
    description: Mapped[str]
    # Stays `resolved` past `closes_at` until the periodic task runs; read `current_status`.
    status: Mapped[RequestStatus]
    is_open: Mapped[bool] = mapped_column(
        Computed("status NOT IN ('resolved', 'closed')", persisted=True)
    )
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime]
    closes_at: Mapped[datetime | None]
    # Set while an open request awaits a manager's message or status change.
    unanswered_since: Mapped[datetime | None]
    household_message_count: Mapped[int] = mapped_column(default=0)
    manager_message_count: Mapped[int] = mapped_column(default=0)
    # The value of `household_message_count` when a manager last answered.
    answered_message_count: Mapped[int] = mapped_column(default=0)

    @hybrid_property
    def is_closed(self) -> bool:
        return self.closes_at is not None and self.closes_at <= get_now()

    @is_closed.inplace.expression
    @classmethod
    def match_closed(cls) -> ColumnElement[bool]:
        return and_(cls.closes_at.is_not(None), cls.closes_at <= get_now())

    @hybrid_property
    def current_status(self) -> RequestStatus:
        return RequestStatus.CLOSED if self.is_closed else self.status

    @current_status.inplace.expression
    @classmethod
    def select_current_status(cls) -> ColumnElement[RequestStatus]:
        return case((cls.is_closed, RequestStatus.CLOSED.value), else_=cls.status)


class RequestMessage(TownRecord):
    """The first message holds the request's description and attachments, and has the same id."""

    __tablename__ = "request_messages"
    __table_args__ = (UniqueConstraint("request_id", "position"),)

    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"))
    position: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    text: Mapped[str]


class RequestStatusChange(Base):
    """A step of the timeline. The final step, `closed`, is read from the request's `closes_at`."""

    __tablename__ = "request_status_changes"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"), index=True)
    status: Mapped[RequestStatus]
    created_at: Mapped[datetime]


class RequestRead(Base):
    __tablename__ = "request_reads"

    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # How many messages the other side (household or management) had sent at the last read.
    reply_count: Mapped[int]
