"""The notifications and the socket event of the ledger."""

from collections.abc import Callable, Iterable, Sequence
from datetime import date
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select

from sadyba.core.access import OFFICE
from sadyba.core.db.bulk import match_ids
from sadyba.core.db.database import HouseholdRecord, db
from sadyba.core.db.queries import load_record
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.core.text.formatting import format_day, format_money
from sadyba.features.ledger.models import Bill, Payment, Utility
from sadyba.features.ledger.status import sum_kopecks
from sadyba.features.notifications.audiences import match_household
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import (
    NotificationContent,
    notify_houses,
    notify_users,
)
from sadyba.features.towns.models import House

BILLS_PATH = "/bills"


def get_bill_path(bill_id: UUID) -> str:
    return f"{BILLS_PATH}/{bill_id}"


def get_payment_path(payment_id: UUID) -> str:
    return f"/payments/{payment_id}"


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
    office_rooms = [get_role_room(town_id, role) for role in OFFICE]
    publish_event("bill:status", [*office_rooms, *map(get_household_room, set(household_ids))])


def describe_due_amount(amount: int, due_date: date) -> str:
    if amount == 0:
        return _("Already paid, nothing to do")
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


def announce_bill(bill_id: UUID, render_title: Callable[[], str]) -> None:
    """Tell the household what is left to pay on a new or corrected bill."""
    bill = load_record(Bill, Bill.id == bill_id)

    def render_body() -> str:
        name = get_charge_name(bill.utility, bill.label)
        return f"{name}: {describe_due_amount(bill.amount - bill.paid_amount, bill.due_date)}"

    notify_household(bill, get_bill_path(bill.id), render_title, render_body)


def build_new_bill_contents(bill_ids: Iterable[UUID]) -> dict[UUID, NotificationContent]:
    """Return, for `notify_houses`, what each present household has left to pay on `bill_ids`."""
    statement = (
        select(Bill.house_id, func.sum(Bill.amount - Bill.paid_amount), func.min(Bill.due_date))
        .join(House, House.id == Bill.house_id)
        .where(match_ids(Bill.id, bill_ids), Bill.household_id == House.household_id)
        .group_by(Bill.house_id)
    )
    return {
        house_id: build_due_content(lambda: _("New bills"), amount, due_date)
        for house_id, amount, due_date in db.session.execute(statement)
    }


def list_present_house_ids(bill_ids: Iterable[UUID]) -> Sequence[UUID]:
    """Return the houses whose present household has one of the bills `bill_ids`."""
    statement = (
        select(House.id)
        .join(Bill, Bill.house_id == House.id)
        .where(match_ids(Bill.id, bill_ids), Bill.household_id == House.household_id)
    )
    return db.session.scalars(statement.distinct()).all()


def build_correction_contents(bill_ids: Iterable[UUID]) -> dict[UUID, NotificationContent]:
    content = NotificationContent(
        NotificationCategory.BILLS,
        BILLS_PATH,
        lambda: _("Bill corrected"),
        lambda: _("The management has changed an amount. Check it before you pay."),
    )
    return dict.fromkeys(list_present_house_ids(bill_ids), content)


def announce_corrections(town_id: UUID, bill_ids: Iterable[UUID]) -> None:
    notify_houses(town_id, build_correction_contents(bill_ids))


def notify_household(
    record: HouseholdRecord,
    path: str,
    render_title: Callable[[], str],
    render_body: Callable[[], str],
) -> None:
    content = NotificationContent(NotificationCategory.BILLS, path, render_title, render_body)
    notify_users(record.town_id, match_household(record.house_id, record.household_id), content)


def announce_payments(
    town_id: UUID, payment_ids: Iterable[UUID], render_title: Callable[[], str]
) -> None:
    """Send each household one notification with the sum of its payments among `payment_ids`."""

    def build_content(ids: Sequence[UUID], amount: int) -> NotificationContent:
        path = get_payment_path(ids[0]) if len(ids) == 1 else BILLS_PATH
        return NotificationContent(
            NotificationCategory.BILLS, path, render_title, lambda: format_money(amount)
        )

    statement = (
        select(House.id, func.array_agg(Payment.id), sum_kopecks(Payment.amount))
        .join_from(Payment, House, House.id == Payment.house_id)
        .where(match_ids(Payment.id, payment_ids), Payment.household_id == House.household_id)
        .group_by(House.id)
    )
    rows = db.session.execute(statement)
    notify_houses(town_id, {house_id: build_content(ids, amount) for house_id, ids, amount in rows})
