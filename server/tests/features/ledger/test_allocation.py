"""Where money goes, and where it moves after a correction."""

import pytest

from tests.features.bills.factories import add_adjustment, get_statement, issue_bill, pay_house


@pytest.fixture
def bills(manager, house):
    """Three bills of 100, oldest first."""
    return [
        issue_bill(
            manager, house, 100, period=f"2026-0{month}", dueDate=f"2026-0{month + 1}-20"
        ).json
        for month in (1, 2, 3)
    ]


def list_paid_amounts(manager):
    return [bill["paidAmount"] for bill in reversed(manager.list_items("/bills"))]


def test_prepayment_pays_the_next_bill(manager, owner, house):
    pay_house(manager, house, 6000_00)
    issue_bill(manager, house, 6934_00)

    overview = owner.get("/bills/overview").json

    assert (overview["balance"], overview["dueAmount"]) == (934_00, 934_00)


def test_bill_covered_by_credit_is_paid_at_once(manager, house):
    payment = pay_house(manager, house, 500).json

    bill = issue_bill(manager, house, 200).json

    assert (bill["status"], bill["paymentId"]) == ("paid", payment["id"])


def test_money_goes_to_the_oldest_debt(manager, house, bills):
    pay_house(manager, house, 150)

    assert list_paid_amounts(manager) == [100, 50, 0]


def test_chosen_bill_is_paid_before_the_oldest(manager, house, bills):
    pay_house(manager, house, 130, billIds=[bills[2]["id"]])

    assert list_paid_amounts(manager) == [30, 0, 100]


def test_opening_debt_is_paid_before_newer_bills(manager, house, bills):
    add_adjustment(manager, house, "opening_balance", 70, effectiveOn="2026-01-01")

    pay_house(manager, house, 100)

    assert list_paid_amounts(manager) == [30, 0, 0]


def test_backdated_bill_takes_no_money_from_a_paid_one(manager, house, bills):
    pay_house(manager, house, 100)

    issue_bill(manager, house, 100, period="2025-12", dueDate="2026-01-20")

    assert list_paid_amounts(manager) == [0, 100, 0, 0]


def test_receipt_lists_what_was_paid_and_the_credit(manager, house, bills):
    payment = pay_house(manager, house, 320).json

    assert ([bill["amount"] for bill in payment["bills"]], payment["creditAmount"]) == (
        [100] * 3,
        20,
    )


@pytest.mark.parametrize(("amount", "expected"), [(40, [40, 100, 10]), (170, [150, 0, 0])])
def test_correcting_a_paid_bill_reallocates(manager, house, bills, amount, expected):
    pay_house(manager, house, 150)

    manager.patch(f"/bills/{bills[0]['id']}", {"amount": amount})

    assert list_paid_amounts(manager) == expected


def test_voiding_a_paid_bill_reallocates(manager, house, bills):
    pay_house(manager, house, 100, billIds=[bills[2]["id"]])

    manager.post(f"/bills/{bills[2]['id']}/void")

    assert list_paid_amounts(manager) == [100, 0]


def test_undoing_a_payment_moves_a_later_one_to_the_oldest_debt(manager, house, bills):
    first_payment = pay_house(manager, house, 100).json
    pay_house(manager, house, 120)

    manager.post(f"/payments/{first_payment['id']}/undo")

    assert list_paid_amounts(manager) == [100, 20, 0]


def test_refund_uses_up_the_credit(manager, house):
    pay_house(manager, house, 500)
    add_adjustment(manager, house, "refund", 400)

    assert issue_bill(manager, house, 300).json["paidAmount"] == 100


@pytest.mark.parametrize(
    ("reason", "amount"),
    [("credit", 5), ("credit", 0), ("refund", -5), ("refund", 5), ("write_off", -301)],
)
def test_adjustment_with_an_impossible_amount_returns_422(manager, house, bills, reason, amount):
    assert "amount" in add_adjustment(manager, house, reason, amount).json["fields"]


def test_adjustment_reversed_twice_has_one_opposite_entry(manager, house):
    path = f"/adjustments/{add_adjustment(manager, house, 'credit', -50).json['id']}/reverse"

    manager.post(path)
    manager.post(path)

    assert [entry["amount"] for entry in get_statement(manager, house)["entries"]] == [-50, 50]


def test_statement_of_a_range_opens_with_what_came_before(manager, owner, house):
    for day, amount in (
        ("2026-01-31", 1),
        ("2026-02-01", 20),
        ("2026-02-28", 300),
        ("2026-03-01", 4000),
    ):
        pay_house(manager, house, amount, paidOn=day)

    statement = get_statement(owner, house, **{"from": "2026-02-01", "to": "2026-02-28"})

    assert (statement["openingBalance"], statement["closingBalance"]) == (-1, -321)
    assert [(entry["date"], entry["balance"]) for entry in statement["entries"]] == [
        ("2026-02-01", -21),
        ("2026-02-28", -321),
    ]


def test_statement_that_ends_before_it_starts_returns_422(owner, house):
    assert (
        "to" in get_statement(owner, house, **{"from": "2026-02-02", "to": "2026-02-01"})["fields"]
    )


def test_every_change_to_money_is_audited(manager, house):
    bill = issue_bill(manager, house).json
    manager.patch(f"/bills/{bill['id']}", {"amount": 100})
    manager.post(f"/payments/{pay_house(manager, house, 5).json['id']}/undo")
    manager.post(f"/adjustments/{add_adjustment(manager, house, 'credit', -5).json['id']}/reverse")
    manager.post(f"/bills/{bill['id']}/void")

    entries = manager.list_items("/audit-entries", houseId=house.id)

    assert [entry["action"] for entry in reversed(entries)] == [
        "bill.created",
        "bill.corrected",
        "payment.posted",
        "payment.undone",
        "adjustment.created",
        "adjustment.reversed",
        "bill.voided",
    ]
