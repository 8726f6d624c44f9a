from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, case, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import TownRecord
from sadyba.core.db.intervals import IntervalRecord, build_overlap_constraint
from sadyba.core.time.clock import get_now

HAS_OPEN_STATUS = text("status IN ('requested', 'approved')")


# A form that starts "now" is submitted some minutes later, or names the next quarter of an hour.
START_TOLERANCE = timedelta(minutes=15)


class SharedItemKind(StrEnum):
    CAR = "car"
    TOOL = "tool"


class BorrowStatus(StrEnum):
    REQUESTED = "requested"
    APPROVED = "approved"
    REJECTED = "rejected"
    RETURNED = "returned"
    CANCELLED = "cancelled"


class SharedItem(TownRecord):
    __tablename__ = "shared_items"
    __table_args__ = (Index(None, "town_id", "created_at", "id"),)

    kind: Mapped[SharedItemKind]
    name: Mapped[str]
    rules: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)


class Borrow(IntervalRecord):
    __tablename__ = "borrows"
    __table_args__ = (
        build_overlap_constraint("ex_borrows_overlap", "item_id", "status = 'approved'"),
        Index(None, "town_id", "start", "id"),
        Index(None, "item_id", "start", "id"),
        Index(None, "user_id", "start", "id"),
        Index(
            "ix_borrows_open_by_town", "town_id", "start", "id", postgresql_where=HAS_OPEN_STATUS
        ),
        Index(
            "ix_borrows_open_by_user", "user_id", "start", "id", postgresql_where=HAS_OPEN_STATUS
        ),
        Index(
            "ix_borrows_requested",
            "town_id",
            "start",
            "id",
            postgresql_where=text("status = 'requested'"),
        ),
        Index(
            "ix_borrows_approved",
            "town_id",
            "start",
            "id",
            postgresql_where=text("status = 'approved'"),
        ),
        Index(
            "ix_borrows_approved_by_item",
            "item_id",
            "start",
            postgresql_where=text("status = 'approved'"),
        ),
    )

    item_id: Mapped[UUID] = mapped_column(ForeignKey("shared_items.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[BorrowStatus] = mapped_column(default=BorrowStatus.REQUESTED)
    comment: Mapped[str] = mapped_column(default="")
    # A manager's note on the latest status change.
    reason: Mapped[str | None]
    returned_at: Mapped[datetime | None]
    late_notified_at: Mapped[datetime | None]

    @hybrid_property
    def is_pending(self) -> bool:
        return (self.status == BorrowStatus.REQUESTED) & (self.end > get_now())

    @hybrid_property
    def is_expired(self) -> bool:
        return (self.status == BorrowStatus.REQUESTED) & (self.end <= get_now())

    @hybrid_property
    def is_approved(self) -> bool:
        return self.status == BorrowStatus.APPROVED

    @hybrid_property
    def is_open(self) -> bool:
        return self.is_pending | self.is_approved

    @hybrid_property
    def is_upcoming(self) -> bool:
        return self.is_pending | (self.is_approved & (self.start > get_now()))

    @hybrid_property
    def is_in_use(self) -> bool:
        """The item is with the borrower from the start until a manager records the return."""
        return self.is_approved & (self.start <= get_now())

    @hybrid_property
    def is_late(self) -> bool:
        return self.is_approved & (self.end < get_now())

    @hybrid_property
    def current_status(self) -> BorrowStatus:
        return BorrowStatus.CANCELLED if self.is_expired else self.status

    @current_status.inplace.expression
    @classmethod
    def select_current_status(cls) -> ColumnElement[BorrowStatus]:
        return case((cls.is_expired, BorrowStatus.CANCELLED.value), else_=cls.status)
