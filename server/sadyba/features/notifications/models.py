from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base, TownRecord


class NotificationCategory(StrEnum):
    NEWS = "news"
    OUTAGES = "outages"
    REQUESTS = "requests"
    BILLS = "bills"
    ORDERS = "orders"
    EVENTS = "events"
    POLLS = "polls"
    RESERVATIONS = "reservations"
    GUESTS = "guests"
    ENTRY_REQUESTS = "entry_requests"
    SECURITY = "security"


# Someone is waiting or in danger, so these cannot be muted and are delivered without delay.
URGENT_CATEGORIES = {NotificationCategory.ENTRY_REQUESTS, NotificationCategory.SECURITY}


class Notification(TownRecord):
    """The content that all recipients share. `title` and `body` map each language to its text."""

    __tablename__ = "notifications"

    category: Mapped[NotificationCategory]
    title: Mapped[dict[str, str]] = mapped_column(JSONB)
    body: Mapped[dict[str, str]] = mapped_column(JSONB)
    path: Mapped[str] = mapped_column(index=True)
    # The record that the notification is about, where several share one `path`.
    subject_id: Mapped[UUID | None]


class InboxEntry(Base):
    __tablename__ = "inbox_entries"
    __table_args__ = (
        Index(None, "user_id", "created_at", "notification_id"),
        Index("ix_inbox_entries_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class MutedCategory(Base):
    __tablename__ = "muted_categories"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)


class SilencedUser(Base):
    """Someone who may be hiding. Notifications created before `ends_at` reach them silently."""

    __tablename__ = "silenced_users"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    ends_at: Mapped[datetime]
