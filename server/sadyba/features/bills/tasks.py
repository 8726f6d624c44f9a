from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.messaging.jobs import run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.bills.announcements import build_due_content
from sadyba.features.bills.models import Bill, Payment
from sadyba.features.bills.operations import lock_bills
from sadyba.features.bills.payments import load_bills, release_bills
from sadyba.features.bills.status import match_due_bills
from sadyba.features.notifications.operations import notify_houses
from sadyba.features.towns.models import Town

REMINDER_LEAD_TIME = timedelta(days=3)
# In the town's timezone, so that no reminder is sent at night.
FIRST_REMINDER_HOUR = 9


@run_periodically(timedelta(minutes=1))
def release_unconfirmed_bills() -> None:
    is_expired = Bill.pending_until <= get_now()
    payments = select(Payment).where(
        Payment.id.in_(select(Bill.pending_payment_id).where(is_expired))
    )
    for payment in db.session.scalars(payments).all():
        lock_bills(payment.town_id)
        bills = load_bills(is_expired & (Bill.pending_payment_id == payment.id))
        if bills:
            release_bills(payment, bills)
        commit_transaction()


def remind_town(town_id: UUID, today: date) -> None:
    lock_bills(town_id)
    statement = select(Bill).where(
        Bill.town_id == town_id,
        match_due_bills(),
        Bill.due_date.between(today, today + REMINDER_LEAD_TIME),
        Bill.reminded_due_date.is_distinct_from(Bill.due_date),
    )
    bills_by_house_id: defaultdict[UUID, list[Bill]] = defaultdict(list)
    for bill in db.session.scalars(statement):
        bill.reminded_due_date = bill.due_date
        bills_by_house_id[bill.house_id].append(bill)
    contents = {
        house_id: build_due_content(
            lambda: _("Payment is due soon"),
            sum(bill.amount for bill in bills),
            min(bill.due_date for bill in bills),
        )
        for house_id, bills in bills_by_house_id.items()
    }
    notify_houses(town_id, contents)


@run_periodically(timedelta(minutes=15))
def send_due_reminders() -> None:
    for town_id, timezone in db.session.execute(select(Town.id, Town.timezone)).all():
        local_time = get_now().astimezone(ZoneInfo(timezone))
        if local_time.hour >= FIRST_REMINDER_HOUR:
            remind_town(town_id, local_time.date())
            commit_transaction()
