"""Selects the recipients of a notification, as conditions on User."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from sadyba.core.access import Roles
from sadyba.features.accounts.models import User
from sadyba.features.towns.models import House

Audience = ColumnElement[bool]


def match_users(user_ids: Iterable[UUID]) -> Audience:
    return User.id.in_(list(user_ids))


def match_roles(roles: Roles) -> Audience:
    return User.role.in_(sorted(roles))


def match_household(house_id: UUID, household_id: UUID) -> Audience:
    """Match the members of a house, or nobody once another household has moved in."""
    is_current = select(House.id).where(House.id == house_id, House.household_id == household_id)
    return and_(User.house_id == house_id, is_current.exists())
