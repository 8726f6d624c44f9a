from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, ForeignKey, Index, Text, bindparam, case, func, select, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import InstrumentedAttribute, Mapped, mapped_column, relationship, validates

from sadyba.core.access import Role
from sadyba.core.db.database import Base, Record, TownRecord
from sadyba.core.text.i18n import Language
from sadyba.core.text.normalization import normalize_search_text
from sadyba.core.time.clock import get_now
from sadyba.integrations.push_gateway import PushPlatform


class Account(Record):
    """A person. The row exists for as long as one of their memberships has not ended."""

    __tablename__ = "accounts"

    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    search_name: Mapped[str]
    phone: Mapped[str | None]
    language: Mapped[Language]

    @validates("display_name")
    def derive_search_name(self, _key: str, display_name: str) -> str:
        self.search_name = normalize_search_text(display_name)
        return display_name


class EndReason(StrEnum):
    REMOVED = "removed"
    LEFT = "left"
    HOUSE_SOLD = "house_sold"
    EXPIRED = "expired"
    ACCOUNT_DELETED = "account_deleted"


def render_deleted_name() -> str:
    return _("Deleted account")


class User(TownRecord):
    """One membership of an account: a role in a town, and for a household member a house.

    An ended membership stays for history. It keeps the name of that moment and shows no contacts.
    """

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
        Index(None, "ends_at", postgresql_where=text("ends_at IS NOT NULL AND removed_at IS NULL")),
    )

    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), index=True
    )
    role: Mapped[Role]
    house_id: Mapped[UUID | None] = mapped_column(ForeignKey("houses.id"), index=True)
    # A tenant's last day, and the instant at which that day ends in the town.
    end_date: Mapped[date | None]
    ends_at: Mapped[datetime | None]
    removed_at: Mapped[datetime | None]
    end_reason: Mapped[EndReason | None]
    # Null while the membership lasts, and again once the account is deleted.
    former_name: Mapped[str | None]

    account: Mapped[Account | None] = relationship()

    @classmethod
    def select_current(cls, column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
        """Select `column` of the account, or null if the membership has ended."""
        value = select(column).where(Account.id == cls.account_id).correlate_except(Account)
        return case((cls.removed_at.is_(None), value.scalar_subquery()))

    @property
    def current_account(self) -> Account | None:
        return None if self.removed_at else self.account

    @hybrid_property
    def display_name(self) -> str:
        if self.current_account:
            return self.current_account.display_name
        return self.former_name or render_deleted_name()

    @display_name.inplace.expression
    @classmethod
    def select_display_name(cls) -> ColumnElement[str]:
        # Evaluated on each execution, so that a statement built once follows the reader's language.
        deleted_name = bindparam(None, callable_=render_deleted_name, type_=Text)
        name = func.coalesce(
            cls.select_current(Account.display_name), cls.former_name, deleted_name
        )
        # Null where an outer join found no user.
        return case((cls.id.is_not(None), name)).label("display_name")

    @hybrid_property
    def email(self) -> str | None:
        return self.current_account.email if self.current_account else None

    @email.inplace.expression
    @classmethod
    def select_email(cls) -> ColumnElement[str | None]:
        return cls.select_current(Account.email).label("email")

    @hybrid_property
    def phone(self) -> str | None:
        return self.current_account.phone if self.current_account else None

    @phone.inplace.expression
    @classmethod
    def select_phone(cls) -> ColumnElement[str | None]:
        return cls.select_current(Account.phone).label("phone")


class EndedSession(Record):
    """Has the id of a session that ended with its account's last membership, to explain its 401."""

    __tablename__ = "ended_sessions"

    reason: Mapped[EndReason]


class UserSession(Record):
    __tablename__ = "sessions"
    __table_args__ = (
        Index(None, "push_token", unique=True, postgresql_where=text("push_token IS NOT NULL")),
    )

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    # The membership that the session signed in with. A request that names none acts as this one.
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
    renewed_at: Mapped[datetime] = mapped_column(default=get_now)


class SignInCode(Record):
    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "email", "created_at"),)

    email: Mapped[str]
    # Set if the code confirms this account's new address. Such a code signs nobody in.
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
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
    # The last day of the membership that the invite gives.
    end_date: Mapped[date | None]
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
