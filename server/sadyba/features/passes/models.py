from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, ForeignKey, Index, and_, case, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.change_tracking import CURRENT_TRANSACTION_ID
from sadyba.core.db.database import HouseholdRecord
from sadyba.core.time.clock import get_now

ACTIVE_ROWS = text("status = 'active'")


class PassType(StrEnum):
    ONE_TIME = "one_time"
    PERMANENT = "permanent"


class PassStatus(StrEnum):
    ACTIVE = "active"
    USED = "used"
    REVOKED = "revoked"
    EXPIRED = "expired"


class PassRefusalReason(StrEnum):
    USED = "used"
    REVOKED = "revoked"
    EXPIRED = "expired"
    NOT_YET_VALID = "not_yet_valid"


class Pass(HouseholdRecord):
    __tablename__ = "passes"
    __table_args__ = (
        Index(
            "uq_passes_active_code",
            "town_id",
            "code",
            unique=True,
            postgresql_where=ACTIVE_ROWS,
        ),
        Index(None, "town_id", "code"),
        Index(None, "town_id", "transaction_id"),
        Index(None, "household_id", "created_at", "id"),
        Index(
            "ix_passes_active_by_household",
            "household_id",
            "created_at",
            "id",
            postgresql_where=ACTIVE_ROWS,
        ),
        Index(
            "ix_passes_active_by_town",
            "town_id",
            "created_at",
            "id",
            postgresql_where=ACTIVE_ROWS,
        ),
        Index("ix_passes_active_by_expiry", "valid_to", postgresql_where=ACTIVE_ROWS),
    )

    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[PassType]
    guest_name: Mapped[str]
    plate: Mapped[str | None]
    code: Mapped[str]
    token: Mapped[str] = mapped_column(unique=True)
    valid_from: Mapped[datetime]
    # Exclusive: the first instant at which the pass no longer admits.
    valid_to: Mapped[datetime | None]
    # Stays `active` until the periodic task records the expiry; read `current_status` instead.
    status: Mapped[PassStatus] = mapped_column(default=PassStatus.ACTIVE)
    used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    # The last transaction that changed the pass.
    transaction_id: Mapped[int] = mapped_column(
        BigInteger, server_default=CURRENT_TRANSACTION_ID, onupdate=CURRENT_TRANSACTION_ID
    )

    @hybrid_property
    def has_lapsed(self) -> bool:
        """True once an unused pass is past `valid_to`, until its expiry is recorded."""
        has_ended = self.valid_to is not None and self.valid_to <= get_now()
        return self.status is PassStatus.ACTIVE and has_ended

    @has_lapsed.inplace.expression
    @classmethod
    def match_lapsed(cls) -> ColumnElement[bool]:
        return and_(cls.status == PassStatus.ACTIVE, cls.valid_to <= get_now())

    @hybrid_property
    def current_status(self) -> PassStatus:
        return PassStatus.EXPIRED if self.has_lapsed else self.status

    @current_status.inplace.expression
    @classmethod
    def select_current_status(cls) -> ColumnElement[PassStatus]:
        return case((cls.has_lapsed, PassStatus.EXPIRED.value), else_=cls.status)


class PassEntry(HouseholdRecord):
    """One row of the entry log. An approved entry request has no `pass_id`."""

    __tablename__ = "pass_entries"
    __table_args__ = (
        Index(None, "town_id", "entered_at", "id"),
        Index(None, "household_id", "entered_at", "id"),
        Index(None, "pass_id", "entered_at", "id"),
        Index(
            "ix_pass_entries_flagged",
            "town_id",
            "entered_at",
            "id",
            postgresql_where=text("flag_reason IS NOT NULL"),
        ),
    )

    pass_id: Mapped[UUID | None] = mapped_column(ForeignKey("passes.id"))
    pass_type: Mapped[PassType | None]
    guard_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    guest_name: Mapped[str]
    plate: Mapped[str | None]
    entered_at: Mapped[datetime]
    is_offline: Mapped[bool] = mapped_column(default=False)
    # The reason for which an offline entry would have been refused online.
    flag_reason: Mapped[PassRefusalReason | None]
