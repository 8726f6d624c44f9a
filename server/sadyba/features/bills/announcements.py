"""The notifications and the socket event of bills."""

from collections.abc import Callable, Iterable, Sequence
from datetime import date
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import MANAGERS, Role
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.core.text.formatting import format_day, format_money
from sadyba.features.bills.models import Bill, Payment, Utility
from sadyba.features.notifications.audiences import match_household, match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users

BILLS_PATH = "/bills"
REVIEWS_PATH = "/payment-reviews"


def get_bill_path(bill_id: UUID) -> str:
    return f"{BILLS_PATH}/{bill_id}"


def get_charge_name(utility: Utility, label: str | None) -> str:
    match utility:
        case Utility.WATER:
            return _("Water")
        case Utility.POWER:
            return _("Electricity")
        case Utility.GAS:
            return _("Gas")
        case Utility.WASTE:
            return _("Waste collection")
        case Utility.MAINTENANCE:
            return _("Estate maintenance")
        case Utility.OTHER:
            return label or ""


def publish_bill_change(town_id: UUID, household_ids: Iterable[UUID]) -> None:
    rooms = [get_role_room(town_id, Role.MANAGER), *map(get_household_room, set(household_ids))]
    publish_event("bill:status", rooms)


def describe_due_amount(amount: int, due_date: date) -> str:
    return _("%(amount)s, due %(day)s", amount=format_money(amount), day=format_day(due_date))


def build_due_content(
    render_title: Callable[[], str], amount: int, due_date: date
) -> NotificationContent:
    return NotificationContent(
        NotificationCategory.BILLS,
        BILLS_PATH,
        render_title,
        lambda: describe_due_amount(amount, due_date),
    )


def announce_bill(bill: Bill, render_title: Callable[[], str]) -> None:
    def render_body() -> str:
        name = get_charge_name(bill.utility, bill.label)
        return f"{name}: {describe_due_amount(bill.amount, bill.due_date)}"

    path = get_bill_path(bill.id)
    content = NotificationContent(NotificationCategory.BILLS, path, render_title, render_body)
    notify_users(bill.town_id, match_household(bill.house_id, bill.household_id), content)
    publish_bill_change(bill.town_id, [bill.household_id])


def notify_payer(payment: Payment, bills: Sequence[Bill], render_title: Callable[[], str]) -> None:
    def render_body() -> str:
        names = dict.fromkeys(get_charge_name(bill.utility, bill.label) for bill in bills)
        return f"{format_money(payment.amount)} · {', '.join(names)}"

    path = get_bill_path(bills[0].id) if len(bills) == 1 else BILLS_PATH
    content = NotificationContent(NotificationCategory.BILLS, path, render_title, render_body)
    notify_users(payment.town_id, match_household(payment.house_id, payment.household_id), content)


def announce_review(town_id: UUID) -> None:
    content = NotificationContent(
        NotificationCategory.BILLS,
        REVIEWS_PATH,
        lambda: _("A payment needs review"),
        lambda: _("The payment page confirmed a payment that doesn't match its bills."),
    )
    notify_users(town_id, match_roles(MANAGERS), content)
    publish_bill_change(town_id, [])
