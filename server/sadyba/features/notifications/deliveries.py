"""Finds the devices that a notification is pushed to."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from sadyba.core.db.database import db
from sadyba.core.text.i18n import Language
from sadyba.features.accounts.models import Account, User, UserSession
from sadyba.features.accounts.queries import match_active_memberships
from sadyba.features.notifications.models import (
    InboxEntry,
    MutedCategory,
    Notification,
    SilencedUser,
)
from sadyba.features.notifications.pushes import parse_delivery_id
from sadyba.features.towns.models import House, Town
from sadyba.integrations.push_gateway import MAX_MESSAGES_PER_REQUEST

Sibling = aliased(User, name="siblings")

IS_MUTED = (
    select(MutedCategory)
    .where(MutedCategory.user_id == User.id, MutedCategory.category == Notification.category)
    .exists()
)
# It is the phone that must stay silent, so the silence of one membership holds for all.
IS_SILENCED = (
    select(SilencedUser)
    .join(Sibling, Sibling.id == SilencedUser.user_id)
    .where(Sibling.account_id == User.account_id, SilencedUser.ends_at > Notification.created_at)
    .exists()
)
HAS_OTHER_MEMBERSHIPS = (
    select(Sibling.id)
    .where(
        Sibling.account_id == User.account_id, Sibling.id != User.id, Sibling.removed_at.is_(None)
    )
    .exists()
)


class Delivery(NamedTuple):
    notification: Notification
    session: UserSession
    user_id: UUID
    language: Language
    town_name: str
    house_address: str | None
    has_other_memberships: bool
    is_silenced: bool


def list_deliveries(
    notification_ids: list[str], cursor: list[str] | None, delivery_ids: list[str] | None
) -> list[Delivery]:
    """Return the next batch. A device gets a notification once, as staff if it reaches both."""
    statement = (
        select(
            Notification,
            UserSession,
            User.id,
            Account.language,
            Town.name,
            House.address,
            HAS_OTHER_MEMBERSHIPS,
            IS_SILENCED,
        )
        .join_from(Notification, InboxEntry)
        .join(User, User.id == InboxEntry.user_id)
        .join(Account, Account.id == User.account_id)
        .join(UserSession, UserSession.account_id == Account.id)
        .join(Town, Town.id == User.town_id)
        .outerjoin(House, House.id == User.house_id)
        .where(Notification.id.in_(map(UUID, notification_ids)))
        .where(UserSession.push_token.is_not(None), match_active_memberships(), ~IS_MUTED)
        .ext(distinct_on(UserSession.id, Notification.id))
        .order_by(UserSession.id, Notification.id, User.house_id.is_not(None), User.created_at)
        .limit(MAX_MESSAGES_PER_REQUEST)
    )
    delivery_key = tuple_(UserSession.id, Notification.id)
    if cursor:
        statement = statement.where(delivery_key > tuple(map(UUID, cursor)))
    if delivery_ids:
        statement = statement.where(delivery_key.in_(map(parse_delivery_id, delivery_ids)))
    return [Delivery(*row) for row in db.session.execute(statement)]
