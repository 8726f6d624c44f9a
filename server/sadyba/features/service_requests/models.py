from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    UniqueConstraint,
    and_,
    case,
    func,
    text,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base, TownRecord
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


class RequestPriority(StrEnum):
    NORMAL = "normal"
    URGENT = "urgent"


class ServiceRequest(TownRecord):
    """Private to one household, as a HouseholdRecord is, or about a common area."""

    __tablename__ = "service_requests"
    __table_args__ = (
        CheckConstraint("rating_score BETWEEN 1 AND 5", name="rating_score_range"),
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
        Index("ix_service_requests_queue", "town_id", "due_at", postgresql_where=text("is_queued")),
        Index(None, "town_id", "created_at"),
        Index(None, "town_id", "resolved_at"),
        Index(None, "parent_id", postgresql_where=text("parent_id IS NOT NULL")),
    )

    # Both are null for a common area.
    house_id: Mapped[UUID | None] = mapped_column(ForeignKey("houses.id"))
    household_id: Mapped[UUID | None]
    location: Mapped[str | None]
    # Set by a manager who takes the request by phone.
    caller_name: Mapped[str | None]
    caller_phone: Mapped[str | None]
    number: Mapped[int]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    category: Mapped[RequestCategory]
    title: Mapped[str]
    description: Mapped[str]
    search_text: Mapped[str]
    # Stays `resolved` past `closes_at` until the periodic task runs; read `current_status`.
    status: Mapped[RequestStatus]
    is_open: Mapped[bool] = mapped_column(
        Computed("status NOT IN ('resolved', 'closed')", persisted=True)
    )
    # An open job, or any request with a message that staff have not answered.
    is_queued: Mapped[bool] = mapped_column(
        Computed(
            "(status NOT IN ('resolved', 'closed') AND parent_id IS NULL)"
            " OR unanswered_since IS NOT NULL",
            persisted=True,
        )
    )
    # The main request of the job that this one is linked to. Its assignee and deadline apply.
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("service_requests.id"))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    priority: Mapped[RequestPriority] = mapped_column(server_default=RequestPriority.NORMAL)
    due_at: Mapped[datetime]
    # Why a manager last moved `due_at`.
    due_reason: Mapped[str | None]
    # Set while the status is `waiting_resident`. The pause is added to `due_at` when it ends.
    paused_at: Mapped[datetime | None]
    is_late_notified: Mapped[bool] = mapped_column(server_default="false")
    resolved_at: Mapped[datetime | None]
    rating_score: Mapped[int | None]
    rating_comment: Mapped[str | None]
    # Internal messages leave it unchanged, because the household reads it.
    updated_at: Mapped[datetime]
    closes_at: Mapped[datetime | None]
    # Set while the reporter awaits a message or status change from staff.
    unanswered_since: Mapped[datetime | None]
    household_message_count: Mapped[int] = mapped_column(default=0)
    # The messages of managers and technicians that the reporter can read.
    manager_message_count: Mapped[int] = mapped_column(default=0)
    internal_message_count: Mapped[int] = mapped_column(server_default="0")
    # The value of `household_message_count` when staff last answered.
    answered_message_count: Mapped[int] = mapped_column(default=0)

    @hybrid_property
    def is_late(self) -> bool:
        """False for a linked request, because its job is counted once."""
        is_open_job = self.is_open and self.parent_id is None
        return is_open_job and self.due_at <= (self.paused_at or get_now())

    @is_late.inplace.expression
    @classmethod
    def match_late(cls) -> ColumnElement[bool]:
        is_overdue = cls.due_at <= func.coalesce(cls.paused_at, get_now())
        return and_(cls.is_queued, cls.is_open, cls.parent_id.is_(None), is_overdue)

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
    __table_args__ = (UniqueConstraint("request_id", "position", "internal_position"),)

    request_id: Mapped[UUID] = mapped_column(ForeignKey("service_requests.id"))
    # An internal message repeats the `position` of the message before it, so the household's page
    # cursors reveal no gaps.
    position: Mapped[int]
    # 0 unless the message is internal.
    internal_position: Mapped[int] = mapped_column(server_default="0")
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
    internal_count: Mapped[int] = mapped_column(server_default="0")
