from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, and_, case, false, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, validates

from sadyba.core.db.change_tracking import TransactionId
from sadyba.core.db.database import HouseholdRecord, TownRecord
from sadyba.core.text.normalization import normalize_plate, normalize_search_text
from sadyba.core.time.clock import get_now

ACTIVE_ROWS = text("status = 'active'")


class PassType(StrEnum):
    ONE_TIME = "one_time"
    PERMANENT = "permanent"


class PassKind(StrEnum):
    GUEST = "guest"
    TAXI = "taxi"
    COURIER = "courier"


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
    OUTSIDE_SCHEDULE = "outside_schedule"


class EntryReason(StrEnum):
    PASS = "pass"
    APP_APPROVAL = "app_approval"
    RESIDENT = "resident"
    EMERGENCY = "emergency"
    PHONE_APPROVAL = "phone_approval"
    STAFF = "staff"
    OTHER = "other"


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
    kind: Mapped[PassKind] = mapped_column(default=PassKind.GUEST, server_default=PassKind.GUEST)
    guest_name: Mapped[str]
    plate: Mapped[str | None]
    code: Mapped[str]
    token: Mapped[str] = mapped_column(unique=True)
    valid_from: Mapped[datetime]
    # Exclusive: the first instant at which the pass no longer admits.
    valid_to: Mapped[datetime | None]
    # A PassSchedule, or null for a pass that works at any time.
    schedule: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Stays `active` until the periodic task records the expiry; read `current_status` instead.
    status: Mapped[PassStatus] = mapped_column(default=PassStatus.ACTIVE)
    used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    transaction_id: Mapped[TransactionId]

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


class PassEntry(TownRecord):
    """One row of the entry log. With a house, it is private to that house's household."""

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
        Index(
            "ix_pass_entries_inside",
            "town_id",
            "entered_at",
            "id",
            postgresql_where=text("is_inside"),
        ),
        Index(None, "town_id", "transaction_id"),
    )

    # Lets a phone recognize an entry that it still has in its queue.
    client_id: Mapped[str | None]
    house_id: Mapped[UUID | None] = mapped_column(ForeignKey("houses.id"))
    household_id: Mapped[UUID | None]
    reason: Mapped[EntryReason] = mapped_column(server_default=EntryReason.PASS)
    car_id: Mapped[UUID | None] = mapped_column(ForeignKey("cars.id"))
    pass_id: Mapped[UUID | None] = mapped_column(ForeignKey("passes.id"))
    pass_type: Mapped[PassType | None]
    guard_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    guest_name: Mapped[str]
    plate: Mapped[str | None]
    search_name: Mapped[str] = mapped_column(server_default="")
    search_plate: Mapped[str] = mapped_column(server_default="")
    entered_at: Mapped[datetime]
    exited_at: Mapped[datetime | None]
    exit_guard_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The entry itself is unknown, and `entered_at` repeats `exited_at` to keep the log's order.
    is_exit_only: Mapped[bool] = mapped_column(server_default=false())
    # Also false without `exited_at` for a resident's car, and once the same plate is logged again.
    is_inside: Mapped[bool] = mapped_column(server_default=false())
    is_offline: Mapped[bool] = mapped_column(default=False)
    # The reason for which an offline entry would have been refused online.
    flag_reason: Mapped[PassRefusalReason | None]
    transaction_id: Mapped[TransactionId]

    @validates("guest_name")
    def derive_search_name(self, _key: str, guest_name: str) -> str:
        self.search_name = normalize_search_text(guest_name)
        return guest_name

    @validates("plate")
    def derive_search_plate(self, _key: str, plate: str | None) -> str | None:
        self.search_plate = normalize_plate(plate or "")
        return plate
