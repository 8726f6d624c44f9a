from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, case, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, validates

from sadyba.core.access import Role
from sadyba.core.db.database import Base, Record, TownRecord
from sadyba.core.text.i18n import Language
from sadyba.core.text.normalization import normalize_search_text
from sadyba.core.time.clock import get_now
from sadyba.integrations.push_gateway import PushPlatform


class User(TownRecord):
    """One membership. Removal keeps the row for history and frees the e-mail to join again."""

    __tablename__ = "users"
    __table_args__ = (
        Index(None, "town_id", "created_at", "id"),
        Index("ix_users_members", "town_id", "role", postgresql_where=text("removed_at IS NULL")),
        Index(
            "uq_users_house_owner",
            "house_id",
            unique=True,
            postgresql_where=text("role = 'owner' AND removed_at IS NULL"),
        ),
    )

    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    search_name: Mapped[str]
    phone: Mapped[str | None]
    role: Mapped[Role]
    language: Mapped[Language]
    house_id: Mapped[UUID | None] = mapped_column(ForeignKey("houses.id"), index=True)
    removed_at: Mapped[datetime | None]

    @validates("display_name")
    def derive_search_name(self, _key: str, display_name: str) -> str:
        self.search_name = normalize_search_text(display_name)
        return display_name


class UserSession(Record):
    __tablename__ = "sessions"
    __table_args__ = (
        Index(None, "push_token", unique=True, postgresql_where=text("push_token IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_name: Mapped[str | None]
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)
    push_token: Mapped[str | None]
    push_platform: Mapped[PushPlatform | None]


class SocketConnection(Base):
    """Lets any worker close the sockets of a session that has ended."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )


class SignInCode(Record):
    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "email", "created_at"),)

    email: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_valid: Mapped[bool] = mapped_column(default=True)


class FailureKind(StrEnum):
    CODE = "code"
    INVITE = "invite"


class SignInFailure(Record):
    __tablename__ = "sign_in_failures"
    __table_args__ = (Index(None, "email", "created_at"),)

    email: Mapped[str]
    kind: Mapped[FailureKind]


class InviteStatus(StrEnum):
    ACTIVE = "active"
    USED = "used"
    REVOKED = "revoked"
    EXPIRED = "expired"


class Invite(TownRecord):
    __tablename__ = "invites"
    __table_args__ = (
        Index(None, "town_id", "created_at", "id"),
        Index(None, "house_id", "created_at", "id"),
    )

    code: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    house_id: Mapped[UUID | None] = mapped_column(ForeignKey("houses.id"))
    household_id: Mapped[UUID | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    revoked_at: Mapped[datetime | None]

    @hybrid_property
    def status(self) -> InviteStatus:
        if self.used_by:
            return InviteStatus.USED
        if self.revoked_at:
            return InviteStatus.REVOKED
        return InviteStatus.EXPIRED if self.expires_at <= get_now() else InviteStatus.ACTIVE

    @status.inplace.expression
    @classmethod
    def select_status(cls) -> ColumnElement[InviteStatus]:
        return case(
            (cls.used_by.is_not(None), InviteStatus.USED.value),
            (cls.revoked_at.is_not(None), InviteStatus.REVOKED.value),
            (cls.expires_at <= get_now(), InviteStatus.EXPIRED.value),
            else_=InviteStatus.ACTIVE.value,
        )
