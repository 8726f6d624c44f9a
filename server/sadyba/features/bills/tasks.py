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
from sadyba.features.ledger.announcements import build_due_content
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Bill
from sadyba.features.ledger.status import match_payable_bills
from sadyba.features.notifications.operations import notify_houses
from sadyba.features.towns.models import House, Town

REMINDER_LEAD_TIME = timedelta(days=3)
# In the town's timezone, so that no reminder is sent at night.
FIRST_REMINDER_HOUR = 9


def remind_town(town_id: UUID, today: date) -> None:
    lock_ledger(town_id)
    statement = (
        select(Bill)
        .join(House, House.id == Bill.house_id)
        .where(
            Bill.town_id == town_id,
            match_payable_bills(),
            Bill.household_id == House.household_id,
            Bill.due_date.between(today, today + REMINDER_LEAD_TIME),
            Bill.reminded_due_date.is_distinct_from(Bill.due_date),
        )
    )
    bills_by_house_id: defaultdict[UUID, list[Bill]] = defaultdict(list)
    for bill in db.session.scalars(statement):
        bill.reminded_due_date = bill.due_date
        bills_by_house_id[bill.house_id].append(bill)
    contents = {
        house_id: build_due_content(
            lambda: _("Payment is due soon"),
            sum(bill.amount - bill.paid_amount for bill in bills),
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
