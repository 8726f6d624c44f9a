from uuid import uuid4

from sadyba.core.db.database import db
from sadyba.features.bills.operations import transfer_unpaid_bills
from tests.features.bills.factories import get_bill, get_status, record_payment, report_payment
from tests.support.client import sign_in
from tests.support.factories import UserFactory


def sell_house(house):
    """Return a client of the next household."""
    house.household_id = uuid4()
    transfer_unpaid_bills(house)
    db.session.commit()
    return sign_in(UserFactory(house=house))


def test_unpaid_bill_stays_with_the_house(house, bill):
    assert get_status(sell_house(house), bill) == "unpaid"


def test_next_household_sees_no_paid_bills_or_payments(manager, house, bill):
    record_payment(manager, bill)

    buyer = sell_house(house)

    assert buyer.list_items("/bills") == buyer.list_items("/payments") == []


def test_manager_keeps_the_history(manager, house, bill):
    record_payment(manager, bill)

    sell_house(house)

    assert get_status(manager, bill) == "paid"


def test_transferred_bill_hides_the_earlier_households_attempts(town, house, bill, payment):
    report_payment(town, payment, "failed")

    assert get_bill(sell_house(house), bill)["payments"] == []


def test_bill_confirmed_after_the_sale_leaves_the_next_household(town, house, payment):
    buyer = sell_house(house)

    report_payment(town, payment)

    assert buyer.list_items("/bills") == buyer.list_items("/notifications") == []


def test_payment_undone_after_the_sale_is_the_houses_debt(manager, house, bill):
    payment = record_payment(manager, bill).json
    buyer = sell_house(house)

    manager.post(f"/payments/{payment['id']}/undo")

    assert get_status(buyer, bill) == "unpaid"
