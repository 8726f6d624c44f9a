from datetime import date, datetime

import pytest

from sadyba.core.db.database import db
from tests.features.bills.factories import BillFactory, add_adjustment, pay_house
from tests.features.notifications.factories import list_notification_titles
from tests.support.factories import HouseFactory

PAST_DAY = date(2020, 1, 1)


@pytest.fixture
def bill(house):
    return BillFactory(house=house, amount=500_00, due_date=PAST_DAY)


def list_debts(manager):
    return [debtor["debt"] for debtor in manager.list_items("/bills/debtors")]


def test_debt_is_what_is_left_of_the_bills_past_due(manager, house, bill):
    BillFactory(house=house)
    pay_house(manager, house, 200_00)

    assert list_debts(manager) == [300_00]


def test_house_without_an_overdue_bill_is_no_debtor(manager, house):
    BillFactory(house=house)

    assert list_debts(manager) == []


@pytest.mark.usefixtures("payment")
def test_house_with_an_open_checkout_is_still_a_debtor(manager):
    assert list_debts(manager) == [500_00]


def test_opening_debt_is_as_old_as_its_date(manager, house):
    add_adjustment(manager, house, "opening_balance", 900, effectiveOn="2025-06-01")

    [debtor] = manager.list_items("/bills/debtors")

    assert (debtor["debt"], debtor["oldestDueDate"]) == (900, "2025-06-01")


def test_debtor_is_named_by_the_owner_or_the_contact(manager, town, owner, bill):
    house = HouseFactory(town=town, contact_name="Ганна", contact_phone="+380501112233")
    BillFactory(house=house, due_date=PAST_DAY)

    first, second = manager.list_items("/bills/debtors")

    assert first["name"] == owner.user.display_name
    assert (second["name"], second["phone"]) == ("Ганна", "+380501112233")


def test_closed_account_is_a_debtor_of_its_own(manager, owner, house, bill):
    manager.post(f"/houses/{house.id}/transfer", {"balanceHolder": "seller"})

    [debtor] = manager.list_items("/bills/debtors")

    assert (debtor["isClosed"], debtor["name"]) == (True, owner.user.display_name)


def test_pages_are_in_natural_order_with_the_total_of_all(manager, town):
    for number in ("100", "12А", "2"):
        BillFactory(house=HouseFactory(town=town, number=number), due_date=PAST_DAY, amount=7)

    page = manager.get("/bills/debtors?limit=2").json
    debtors = page["items"] + manager.list_items("/bills/debtors", cursor=page["nextCursor"])

    assert [debtor["houseNumber"] for debtor in debtors] == ["2", "12А", "100"]
    assert (page["totalDebt"], page["debtorCount"]) == (21, 3)


def test_household_is_reminded_once_a_day(accountant, owner, neighbour, bill):
    accountant.post("/bills/debtors/remind")
    accountant.post("/bills/debtors/remind")

    assert list_notification_titles(owner) == ["Payment reminder"]
    assert list_notification_titles(neighbour) == []


def test_reminder_says_when_a_statement_was_last_imported(manager, owner, town, bill):
    town.statement_imported_at = datetime.fromisoformat("2027-01-04T22:30Z")
    db.session.commit()

    manager.post("/bills/debtors/remind", {"houseId": str(bill.house_id)})

    assert owner.list_items("/notifications")[0]["body"].endswith("counted up to 5 January.")


def test_debtor_without_the_app_is_reported_as_unreachable(manager, bill):
    assert manager.post("/bills/debtors/remind").json == {"remindedCount": 0, "unreachableCount": 1}
