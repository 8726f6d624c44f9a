"""The socket events and notifications of borrows."""

from collections.abc import Callable
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import MANAGERS
from sadyba.core.db.database import db
from sadyba.core.db.intervals import format_interval
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.features.accounts.models import User
from sadyba.features.notifications.audiences import match_roles, match_users
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.sharing.models import Borrow, BorrowStatus, SharedItem
from sadyba.features.towns.models import House
from sadyba.features.towns.timezones import get_town_timezone

STATUS_TITLES: dict[BorrowStatus, Callable[[], str]] = {
    BorrowStatus.REQUESTED: lambda: _("New borrow request"),
    BorrowStatus.APPROVED: lambda: _("Borrow request approved"),
    BorrowStatus.REJECTED: lambda: _("Borrow request declined"),
    BorrowStatus.RETURNED: lambda: _("Return recorded"),
    BorrowStatus.CANCELLED: lambda: _("Borrow cancelled"),
}


def publish_item_change(item: SharedItem) -> None:
    publish_event("borrow:changed", [get_town_room(item.town_id)], itemId=item.id)


def get_borrow_path(borrow_id: UUID) -> str:
    return f"/borrows/{borrow_id}"


def describe_borrower(borrow: Borrow) -> str:
    user = db.session.get_one(User, borrow.user_id)
    address = db.session.get_one(House, user.house_id).address
    return _("%(name)s, house %(house)s", name=user.display_name, house=address)


def announce_borrow(
    borrow: Borrow, render_title: Callable[[], str], *, is_for_managers: bool = False
) -> None:
    item = db.session.get_one(SharedItem, borrow.item_id)
    timezone = get_town_timezone(borrow.town_id)

    def render_body() -> str:
        borrower = describe_borrower(borrow) if is_for_managers else None
        summary = f"{item.name}, {format_interval(borrow, timezone)}"
        return ". ".join(filter(None, [borrower, summary, borrow.reason]))

    content = NotificationContent(
        NotificationCategory.RESERVATIONS, get_borrow_path(borrow.id), render_title, render_body
    )
    audience = match_roles(MANAGERS) if is_for_managers else match_users([borrow.user_id])
    notify_users(borrow.town_id, audience, content)
    publish_item_change(item)


def announce_to_borrower(borrow: Borrow) -> None:
    announce_borrow(borrow, STATUS_TITLES[borrow.status])


def announce_to_managers(borrow: Borrow) -> None:
    announce_borrow(borrow, STATUS_TITLES[borrow.status], is_for_managers=True)


def announce_expiry(borrow: Borrow) -> None:
    announce_borrow(borrow, lambda: _("Borrow request wasn't answered in time"))


def announce_late_return(borrow: Borrow) -> None:
    for is_for_managers in (False, True):
        announce_borrow(borrow, lambda: _("The return is overdue"), is_for_managers=is_for_managers)
