from uuid import UUID

from sqlalchemy import func, select

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, fetch_one
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import match_active_memberships
from sadyba.features.memberships.schemas import MembershipResponse
from sadyba.features.notifications.models import InboxEntry
from sadyba.features.notifications.queries import MAX_UNREAD_COUNT
from sadyba.features.towns.models import House, Town

UNREAD_ENTRIES = (
    select(InboxEntry.user_id)
    .where(InboxEntry.user_id == User.id, InboxEntry.read_at.is_(None))
    .limit(MAX_UNREAD_COUNT)
    .correlate(User)
    .subquery()
)
UNREAD_COUNT = select(func.count()).select_from(UNREAD_ENTRIES).scalar_subquery()


def select_memberships(actor: Actor) -> AnySelect:
    return (
        select(
            User.id,
            User.role,
            User.town_id,
            Town.name.label("town_name"),
            Town.timezone.label("town_timezone"),
            User.house_id,
            House.address.label("house_number"),
            User.end_date,
            UNREAD_COUNT.label("unread_notification_count"),
        )
        .join(Town, Town.id == User.town_id)
        .outerjoin(House, House.id == User.house_id)
        .where(User.account_id == actor.account_id, match_active_memberships())
    )


def list_memberships(actor: Actor, query: PageQuery) -> Page[MembershipResponse]:
    sort_keys: SortKeys = [User.created_at, User.id]
    statement = select_memberships(actor)
    return fetch_page(Page[MembershipResponse], statement, sort_keys, query, descending=False)


def get_membership(actor: Actor, membership_id: UUID) -> MembershipResponse:
    return fetch_one(MembershipResponse, select_memberships(actor).where(User.id == membership_id))
