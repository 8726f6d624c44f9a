"""The socket events and notifications of borrows."""

from collections.abc import Callable

from flask_babel import gettext as _

from sadyba.core.access import MANAGERS
from sadyba.core.db.database import db
from sadyba.core.db.intervals import format_interval
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.features.notifications.audiences import Audience, match_roles, match_users
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.sharing.models import Borrow, BorrowStatus, SharedItem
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


def announce_borrow(borrow: Borrow, audience: Audience, render_title: Callable[[], str]) -> None:
    item = db.session.get_one(SharedItem, borrow.item_id)
    timezone = get_town_timezone(borrow.town_id)

    def render_body() -> str:
        summary = f"{item.name}, {format_interval(borrow, timezone)}"
        return ". ".join(filter(None, [summary, borrow.reason]))

    content = NotificationContent(
        NotificationCategory.RESERVATIONS, f"/borrows/{borrow.id}", render_title, render_body
    )
    notify_users(borrow.town_id, audience, content)
    publish_item_change(item)


def announce_to_borrower(borrow: Borrow) -> None:
    announce_borrow(borrow, match_users([borrow.user_id]), STATUS_TITLES[borrow.status])


def announce_to_managers(borrow: Borrow) -> None:
    announce_borrow(borrow, match_roles(MANAGERS), STATUS_TITLES[borrow.status])


def announce_expiry(borrow: Borrow) -> None:
    audience = match_users([borrow.user_id])
    announce_borrow(borrow, audience, lambda: _("Borrow request wasn't answered in time"))


def announce_late_return(borrow: Borrow) -> None:
    audience = match_users([borrow.user_id]) | match_roles(MANAGERS)
    announce_borrow(borrow, audience, lambda: _("The return is overdue"))
