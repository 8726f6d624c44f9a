"""Roles, the authenticated caller, and the access rules that routes declare."""

from dataclasses import dataclass
from datetime import date
from enum import Enum, StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sadyba.core.errors import ForbiddenError
from sadyba.core.text.i18n import Language
from sadyba.core.time.clock import get_today


class Role(StrEnum):
    RESIDENT = "resident"
    OWNER = "owner"
    MANAGER = "manager"
    GUARD = "guard"
    ACCOUNTANT = "accountant"
    TECHNICIAN = "technician"


class Anonymous(Enum):
    """Access without a session token."""

    PUBLIC = "public"
    # The view authenticates the request itself, by a webhook signature or a token in the path.
    SIGNED = "signed"


MEMBERSHIP_HEADER = "Membership-Id"

Roles = frozenset[Role]

OWNERS: Roles = frozenset({Role.OWNER})
HOUSEHOLD: Roles = frozenset({Role.RESIDENT, Role.OWNER})
MANAGERS: Roles = frozenset({Role.MANAGER})
GUARDS: Roles = frozenset({Role.GUARD})
TECHNICIANS: Roles = frozenset({Role.TECHNICIAN})
# The roles that work with the town's bills, payments, meters and house register.
OFFICE: Roles = frozenset({Role.MANAGER, Role.ACCOUNTANT})
# The roles that take part in the town's news, events, polls, bookings and sharing.
COMMUNITY: Roles = HOUSEHOLD | MANAGERS
ALL_ROLES: Roles = frozenset(Role)


@dataclass(frozen=True, slots=True)
class Actor:
    """The caller in one of their memberships, loaded from the database on every request."""

    id: UUID
    account_id: UUID
    session_id: UUID
    role: Role
    language: Language
    email: str
    display_name: str
    phone: str | None
    town_id: UUID
    town_name: str
    town_timezone: str
    house_id: UUID | None
    house_number: str | None
    household_id: UUID | None

    @property
    def is_manager(self) -> bool:
        return self.role is Role.MANAGER

    @property
    def is_office(self) -> bool:
        return self.role in OFFICE

    @property
    def timezone(self) -> ZoneInfo:
        return ZoneInfo(self.town_timezone)

    @property
    def today(self) -> date:
        return get_today(self.timezone)


def require_role(actor: Actor, roles: Roles) -> None:
    if actor.role not in roles:
        raise ForbiddenError
