from datetime import date
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.text.formatting import format_day, format_money
from sadyba.core.time.clock import get_day_start, get_now
from sadyba.features.debtors.models import DebtReminder
from sadyba.features.debtors.queries import (
    build_debts,
    select_debtors,
    select_statement_imported_at,
)
from sadyba.features.debtors.schemas import DebtReminderCreate, DebtReminderResponse
from sadyba.features.ledger.announcements import BILLS_PATH, publish_bill_change
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_houses
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house


def build_reminder(debt: int, statement_day: date | None) -> NotificationContent:
    def render_body() -> str:
        amount = format_money(debt)
        if statement_day is None:
            return _("%(amount)s is past due.", amount=amount)
        return _(
            "%(amount)s is past due. Bank transfers are counted up to %(day)s.",
            amount=amount,
            day=format_day(statement_day),
        )

    return NotificationContent(
        NotificationCategory.BILLS, BILLS_PATH, lambda: _("Payment reminder"), render_body
    )


def store_reminders(household_ids: list[UUID]) -> None:
    now = get_now()
    statement = insert(DebtReminder).on_conflict_do_update(
        index_elements=[DebtReminder.household_id], set_={"reminded_at": now}
    )
    db.session.execute(
        statement, [{"household_id": value, "reminded_at": now} for value in household_ids]
    )


def remind_debtors(actor: Actor, fields: DebtReminderCreate) -> DebtReminderResponse:
    lock_ledger(actor.town_id)
    statement = select_debtors(build_debts(actor))
    if fields.house_id:
        statement = statement.where(House.id == load_house(actor, fields.house_id).id)
    debtors = db.session.execute(statement).all()
    reachable_debtors = [debtor for debtor in debtors if debtor.has_members]
    day_start = get_day_start(actor.today, actor.timezone)
    recipients = [
        debtor
        for debtor in reachable_debtors
        if debtor.reminded_at is None or debtor.reminded_at < day_start
    ]
    if recipients:
        imported_at = db.session.scalar(select(select_statement_imported_at(actor)))
        statement_day = imported_at.astimezone(actor.timezone).date() if imported_at else None
        notify_houses(
            actor.town_id,
            {debtor.house_id: build_reminder(debtor.debt, statement_day) for debtor in recipients},
        )
        store_reminders([debtor.household_id for debtor in recipients])
        publish_bill_change(actor.town_id, [])
    return DebtReminderResponse(
        reminded_count=len(reachable_debtors),
        unreachable_count=len(debtors) - len(reachable_debtors),
    )
