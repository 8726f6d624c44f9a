from datetime import date
from functools import partial

import pytest

from sadyba.core.time.clock import get_now
from sadyba.features.bills.summary import (
    select_bill_summary,
    select_house_debt,
    select_payment_review_count,
)
from tests.features.bills.factories import (
    BillFactory,
    PaymentReviewFactory,
    record_payment,
    start_payment,
)
from tests.support.factories import HouseFactory
from tests.support.summaries import fetch_summary

PAST_DAY = date(2020, 1, 1)


@pytest.fixture
def april_bills(house, owner, manager):
    """One bill of each status. Each amount is a different digit, so a sum names its bills."""

    def create_bill(utility, amount, **fields):
        return BillFactory(house=house, period="2027-04", utility=utility, amount=amount, **fields)

    unpaid_bill = create_bill("power", 1)
    overdue_bill = create_bill("gas", 20, due_date=PAST_DAY)
    start_payment(owner, create_bill("water", 300))
    record_payment(manager, create_bill("waste", 4000))
    create_bill("maintenance", 50000, voided_at=get_now())
    return {"unpaid": unpaid_bill, "overdue": overdue_bill}


@pytest.mark.usefixtures("april_bills")
def test_amount_due_covers_unpaid_and_overdue_bills(owner):
    overview = owner.get("/bills/overview").json

    assert (overview["dueAmount"], overview["dueCount"]) == (21, 2)
    assert (overview["overdueCount"], overview["pendingCount"]) == (1, 1)


def test_overview_lists_the_due_bills_oldest_first(owner, april_bills):
    expected = [str(april_bills[status].id) for status in ("overdue", "unpaid")]

    assert owner.get("/bills/overview").json["dueBillIds"] == expected


def test_chart_has_six_months_up_to_the_latest_billed(owner, house):
    for period in ("2026-08", "2026-09", "2027-02"):
        BillFactory(house=house, period=period, amount=5)

    months = owner.get("/bills/overview").json["months"]

    assert [(month["period"], month["amount"]) for month in months] == [
        ("2026-09", 5),
        ("2026-10", 0),
        ("2026-11", 0),
        ("2026-12", 0),
        ("2027-01", 0),
        ("2027-02", 5),
    ]


def test_overview_without_bills_is_zero(owner):
    overview = owner.get("/bills/overview").json

    assert overview["dueAmount"] == 0
    assert [month["amount"] for month in overview["months"]] == [0] * 6


@pytest.mark.usefixtures("april_bills")
def test_month_totals_split_the_bills_by_status(manager, house):
    BillFactory(house=house, period="2027-05")

    assert manager.get("/bills/totals?period=2027-04").json == {
        "period": "2027-04",
        "billCount": 4,
        "paidCount": 1,
        "billedAmount": 4321,
        "collectedAmount": 4000,
        "pendingAmount": 300,
        "overdueAmount": 20,
        "reviewCount": 0,
    }


def test_month_totals_default_to_the_latest_billed_period(manager, house):
    BillFactory(house=house, period="2026-03")
    BillFactory(house=house, period="2026-04")

    assert manager.get("/bills/totals").json["period"] == "2026-04"


@pytest.mark.usefixtures("april_bills")
def test_debtor_shows_open_and_overdue_amounts(manager):
    [debtor] = manager.list_items("/bills/debtors")

    assert (debtor["debt"], debtor["overdueAmount"]) == (321, 20)


@pytest.mark.usefixtures("bill")
def test_house_without_an_overdue_bill_is_no_debtor(manager):
    assert manager.list_items("/bills/debtors") == []


def test_debtors_are_in_natural_order(manager, town):
    for number in ("100", "12А", "2"):
        BillFactory(house=HouseFactory(town=town, number=number), due_date=PAST_DAY)

    debtors = manager.list_items("/bills/debtors")

    assert [debtor["houseNumber"] for debtor in debtors] == ["2", "12А", "100"]


@pytest.mark.usefixtures("april_bills")
def test_home_summary_covers_the_households_open_bills(owner, community):
    BillFactory(house=community.neighbour_house)

    assert fetch_summary(owner, select_bill_summary) == {
        "due_amount": 21,
        "due_count": 2,
        "overdue_count": 1,
        "pending_count": 1,
    }


def test_home_summary_counts_unresolved_reviews(manager, town):
    PaymentReviewFactory(town=town)
    PaymentReviewFactory(town=town, resolved_at=get_now())

    assert fetch_summary(manager, select_payment_review_count) == 1


@pytest.mark.usefixtures("april_bills")
def test_house_debt_covers_all_open_bills(manager, house):
    assert fetch_summary(manager, partial(select_house_debt, house_id=house.id)) == 321
