from datetime import date, datetime, timedelta

import pytest

from sadyba.core.time.clock import get_now
from sadyba.features.bills.tasks import send_due_reminders
from sadyba.features.payments.tasks import expire_checkouts
from tests.features.bills.factories import (
    BillFactory,
    record_payment,
    start_payment,
)
from tests.features.notifications.factories import list_notification_titles
from tests.support.recorders import run_periodic_task

DUE_DATE = date(2027, 3, 31)
# 09:00 in Kyiv three days earlier, on the day that the clocks change.
REMINDER_TIME = datetime.fromisoformat("2027-03-28T06:00Z")
REMINDER_TITLE = "Payment is due soon"


@pytest.fixture
def due_bill(house, time_machine):
    time_machine.move_to(REMINDER_TIME, tick=False)
    return BillFactory(house=house, due_date=DUE_DATE)


@pytest.mark.usefixtures("due_bill")
def test_house_gets_one_reminder_for_all_its_bills(house, owner):
    BillFactory(house=house, due_date=DUE_DATE)

    run_periodic_task(send_due_reminders)
    run_periodic_task(send_due_reminders)

    [reminder] = owner.list_items("/notifications")
    assert reminder["body"].split() == ["200,00", "₴,", "due", "31", "March"]


@pytest.mark.parametrize("offset", [timedelta(minutes=-1), timedelta(hours=-12)])
@pytest.mark.usefixtures("due_bill")
def test_no_reminder_before_nine_on_the_third_day(community, time_machine, offset):
    time_machine.shift(offset)
    owner = community.owner

    run_periodic_task(send_due_reminders)

    assert list_notification_titles(owner) == []


def test_no_reminder_of_a_paid_bill(due_bill, owner, manager):
    record_payment(manager, due_bill)

    run_periodic_task(send_due_reminders)

    assert REMINDER_TITLE not in list_notification_titles(owner)


def test_no_reminder_of_a_pending_bill(due_bill, owner):
    start_payment(owner, due_bill)

    run_periodic_task(send_due_reminders)

    assert list_notification_titles(owner) == []


def test_moved_due_date_gets_its_own_reminder(due_bill, owner, manager):
    run_periodic_task(send_due_reminders)
    manager.patch(f"/bills/{due_bill.id}", {"dueDate": "2027-03-30"})

    run_periodic_task(send_due_reminders)

    assert list_notification_titles(owner).count(REMINDER_TITLE) == 2


@pytest.mark.usefixtures("payment")
def test_unconfirmed_payment_is_announced_once(owner, time_machine):
    time_machine.move_to(get_now() + timedelta(hours=48))

    run_periodic_task(expire_checkouts)
    run_periodic_task(expire_checkouts)

    assert list_notification_titles(owner) == ["Payment not confirmed"]


@pytest.mark.usefixtures("payment")
def test_recent_payment_is_not_released(owner):
    run_periodic_task(expire_checkouts)

    assert list_notification_titles(owner) == []
