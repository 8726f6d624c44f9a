"""The month totals follow each kind of write."""

from datetime import date, timedelta
from functools import partial

import pytest

from sadyba.core.time.clock import get_now
from tests.features.bill_imports.factories import import_file
from tests.features.bills.factories import (
    BillFactory,
    add_adjustment,
    pay_house,
    record_payment,
    report_payment,
    start_payment,
)
from tests.support.client import run_concurrently
from tests.support.community import Community
from tests.support.factories import HouseFactory

PERIOD = "2027-04"


def get_total(manager, name, period=PERIOD):
    return manager.get(f"/bills/totals?period={period}").json[name]


@pytest.fixture
def bill(house):
    return BillFactory(house=house, period=PERIOD, amount=500, due_date=date(2020, 1, 1))


def test_edited_amount_changes_the_billed_amount(manager, bill):
    manager.patch(f"/bills/{bill.id}", {"amount": 700})

    assert get_total(manager, "billedAmount") == 700


def test_bill_moved_to_another_period_leaves_the_first(manager, bill):
    manager.patch(f"/bills/{bill.id}", {"period": "2027-05"})

    assert get_total(manager, "billedAmount") == 0
    assert get_total(manager, "billedAmount", "2027-05") == 500


def test_later_due_date_clears_the_overdue_amount(manager, bill):
    manager.patch(f"/bills/{bill.id}", {"dueDate": "2099-01-01"})

    assert get_total(manager, "overdueAmount") == 0


def test_voided_bill_is_not_counted(manager, bill):
    manager.post(f"/bills/{bill.id}/void")

    assert get_total(manager, "billCount") == 0


def test_confirmed_payment_is_collected(manager, town, payment):
    report_payment(town, payment)

    assert get_total(manager, "collectedAmount") == 500


def test_partial_payment_is_collected(manager, house, bill):
    pay_house(manager, house, 200)

    assert (get_total(manager, "collectedAmount"), get_total(manager, "overdueAmount")) == (
        200,
        300,
    )


def test_write_off_is_not_collected(manager, house, bill):
    add_adjustment(manager, house, "write_off", -500)

    assert (get_total(manager, "collectedAmount"), get_total(manager, "overdueAmount")) == (0, 0)


def test_undone_payment_is_not_collected(manager, bill):
    payment = record_payment(manager, bill).json

    manager.post(f"/payments/{payment['id']}/undo")

    assert get_total(manager, "collectedAmount") == 0


def test_pending_bill_is_still_overdue(manager, owner, bill):
    start_payment(owner, bill)

    assert (get_total(manager, "pendingAmount"), get_total(manager, "overdueAmount")) == (500, 500)


def test_expired_payment_makes_the_bill_overdue_without_a_write(manager, payment, time_machine):
    time_machine.move_to(get_now() + timedelta(hours=49))

    assert (get_total(manager, "pendingAmount"), get_total(manager, "overdueAmount")) == (0, 500)


def test_import_adds_to_the_billed_amount(manager, house):
    import_file(manager, "Будинок,Вода\n12,30\n")

    assert get_total(manager, "billedAmount") == 30_00


def test_corrected_import_replaces_the_billed_amount(manager, house):
    import_file(manager, "Будинок,Вода\n12,30\n")

    import_file(manager, "Будинок,Вода\n12,45\n")

    assert get_total(manager, "billedAmount") == 45_00


def test_concurrent_payments_are_all_collected(manager, town):
    bills = [BillFactory(house=HouseFactory(town=town), period=PERIOD, amount=1) for _ in range(10)]

    run_concurrently([partial(record_payment, manager, bill) for bill in bills])

    assert get_total(manager, "collectedAmount") == 10


def test_bills_of_another_town_are_not_counted(manager):
    BillFactory(house=Community().house, period=PERIOD)

    assert get_total(manager, "billCount") == 0
