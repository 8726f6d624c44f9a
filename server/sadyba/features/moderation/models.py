from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import TownRecord


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    PRIVACY = "privacy"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    HIDDEN = "hidden"
    DISMISSED = "dismissed"


class Report(TownRecord):
    """One user's report of a post, or of one of its comments if `comment_id` is set."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "town_id", "created_at", "id"),
        Index(None, "town_id", "status", "created_at", "id"),
    )

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), index=True)
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Copies from the moment of the report, which a later edit does not change.
    post_title: Mapped[str]
    text: Mapped[str]
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(default="")
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    resolved_at: Mapped[datetime | None]
