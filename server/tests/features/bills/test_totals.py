from datetime import date

import pytest

from sadyba.core.time.clock import get_now
from sadyba.features.bills.summary import select_bill_summary
from sadyba.features.payments.summary import select_payment_review_count
from tests.features.bills.factories import (
    BillFactory,
    PaymentReviewFactory,
    record_payment,
    start_payment,
)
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
def test_amount_due_covers_unpaid_overdue_and_pending_bills(owner):
    overview = owner.get("/bills/overview").json

    assert (overview["dueAmount"], overview["dueCount"]) == (321, 3)
    assert (overview["overdueCount"], overview["pendingCount"]) == (1, 1)


def test_overview_lists_the_due_bills_oldest_first(owner, april_bills):
    bill_ids = owner.get("/bills/overview").json["dueBillIds"]

    assert (bill_ids[0], len(bill_ids)) == (str(april_bills["overdue"].id), 3)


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
        "unmatchedCount": 0,
    }


def test_month_totals_default_to_the_latest_billed_period(manager, house):
    BillFactory(house=house, period="2026-03")
    BillFactory(house=house, period="2026-04")

    assert manager.get("/bills/totals").json["period"] == "2026-04"


@pytest.mark.usefixtures("april_bills")
def test_home_summary_covers_the_households_open_bills(owner, community):
    BillFactory(house=community.neighbour_house)

    assert fetch_summary(owner, select_bill_summary) == {
        "due_amount": 321,
        "due_count": 3,
        "overdue_count": 1,
        "pending_count": 1,
    }


def test_home_summary_counts_unresolved_reviews(manager, town):
    PaymentReviewFactory(town=town)
    PaymentReviewFactory(town=town, resolved_at=get_now())

    assert fetch_summary(manager, select_payment_review_count) == 1
