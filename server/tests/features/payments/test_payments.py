from datetime import date, datetime, timedelta

import pytest

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from tests.features.bills.factories import (
    BillFactory,
    get_bill,
    get_house_balance,
    get_status,
    pay_house,
    record_payment,
    report_payment,
    start_payment,
)
from tests.support.client import run_concurrently


def test_payment_makes_all_its_bills_pending(owner, house, bill):
    start_payment(owner, bill, BillFactory(house=house))

    assert [item["status"] for item in owner.list_items("/bills")] == ["pending", "pending"]


def test_payment_url_has_the_id_and_the_sum_in_kopecks(owner, house, bill):
    payment = start_payment(owner, bill, BillFactory(house=house, amount=60)).json

    assert payment["paymentUrl"] == f"https://pay.sadyba.test/{payment['id']}?amount=138300"


def test_bill_listed_twice_is_charged_once(owner, bill):
    assert start_payment(owner, bill, bill).json["amount"] == bill.amount


def test_sum_may_exceed_a_32_bit_integer(owner, house):
    bills = BillFactory.create_batch(3, house=house, amount=10_000_000_00)

    assert start_payment(owner, *bills).json["amount"] == 30_000_000_00


def test_repeated_client_id_returns_the_first_payment(owner, bill):
    first = start_payment(owner, bill, clientId="form")

    assert start_payment(owner, bill, clientId="form").json == first.json


@pytest.mark.usefixtures("payment")
def test_second_checkout_of_a_bill_returns_409(resident, bill):
    response = start_payment(resident, bill)

    assert (response.status_code, response.json["code"]) == (409, "payment_pending")


@pytest.mark.usefixtures("payment")
def test_confirmed_second_checkout_is_started(owner, bill):
    assert start_payment(owner, bill, isConfirmed=True).status_code == 201


def test_concurrent_checkouts_start_one(owner, bill):
    body = {"billIds": [str(bill.id)]}

    responses = run_concurrently([lambda: owner.post("/payments", body)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_second_checkout_without_bills_returns_409(owner):
    start_payment(owner, amount=100)

    assert start_payment(owner, amount=100).json["code"] == "payment_pending"


def test_checkout_asks_for_the_rest_of_a_partly_paid_bill(owner, manager, house, bill):
    pay_house(manager, house, 382_40)

    assert start_payment(owner, bill).json["amount"] == 1000_00


def test_pending_bill_is_still_owed(owner, payment):
    overview = owner.get("/bills/overview").json

    assert (overview["dueAmount"], overview["balance"]) == (1382_40, 1382_40)
    assert [attempt["id"] for attempt in overview["pendingPayments"]] == [payment["id"]]


@pytest.mark.parametrize("role", ["resident", "manager", "accountant"])
def test_cancelled_checkout_makes_the_bill_unpaid(request, role, owner, bill, payment):
    response = request.getfixturevalue(role).post(f"/payments/{payment['id']}/cancel")

    assert (response.json["status"], get_status(owner, bill)) == ("cancelled", "unpaid")


def test_received_payment_cannot_be_cancelled(town, owner, payment):
    report_payment(town, payment)

    assert owner.post(f"/payments/{payment['id']}/cancel").json["code"] == "payment_received"


def test_manual_payment_keeps_its_day(manager, house):
    assert pay_house(manager, house, 100, paidOn="2026-03-04").json["paidOn"] == "2026-03-04"


def test_manual_payment_on_a_future_day_returns_422(manager, house):
    assert "paidOn" in pay_house(manager, house, 100, paidOn="2099-01-01").json["fields"]


def test_manual_payment_without_bills_or_amount_returns_422(manager, house):
    assert "amount" in pay_house(manager, house, None).json["fields"]


def test_repeated_manual_payment_is_credited_once(manager, house):
    pay_house(manager, house, 100, clientId="form")
    pay_house(manager, house, 100, clientId="form")

    assert get_house_balance(manager, house) == -100


def test_paid_bill_cannot_be_paid_again(owner, manager, bill):
    record_payment(manager, bill)

    assert start_payment(owner, bill).json["code"] == "bill_paid"


def test_payment_with_a_neighbours_bill_returns_404(owner, community, bill):
    neighbour_bill = BillFactory(house=community.neighbour_house)

    assert start_payment(owner, bill, neighbour_bill).status_code == 404


def test_payment_without_a_payment_page_returns_409(owner, town, bill):
    town.payment_url_template = None
    db.session.commit()

    assert start_payment(owner, bill).json["code"] == "payments_not_configured"


@pytest.mark.parametrize("start", ["2027-03-27T12:00Z", "2027-10-30T12:00Z"])
@pytest.mark.parametrize(("second_offset", "expected"), [(-1, "pending"), (0, "unpaid")])
def test_bill_is_pending_for_48_elapsed_hours(
    community, bill, time_machine, start, second_offset, expected
):
    time_machine.move_to(datetime.fromisoformat(start), tick=False)
    start_payment(community.owner, bill)

    time_machine.shift(timedelta(hours=48, seconds=second_offset))

    assert get_status(community.owner, bill) == expected


def test_unconfirmed_bill_past_its_due_date_is_overdue(owner, house, time_machine):
    bill = BillFactory(house=house, due_date=date(2020, 1, 1))
    start_payment(owner, bill)

    time_machine.move_to(get_now() + timedelta(hours=48))

    assert get_status(owner, bill) == "overdue"


def test_unconfirmed_payment_reads_as_expired(owner, payment, time_machine):
    time_machine.move_to(get_now() + timedelta(hours=48))

    assert owner.get(f"/payments/{payment['id']}").json["status"] == "expired"


def test_manual_payment_pays_the_bill(manager, owner, bill):
    record_payment(manager, bill)

    assert get_status(owner, bill) == "paid"


def test_manual_payment_keeps_who_recorded_it(manager, bill):
    record_payment(manager, bill, method="bank", note="Statement 14")

    [payment] = get_bill(manager, bill)["payments"]

    assert (payment["method"], payment["note"]) == ("bank", "Statement 14")
    assert payment["createdByName"] == manager.user.display_name


def test_manual_payment_cannot_claim_to_be_online(manager, bill):
    assert record_payment(manager, bill, method="online").status_code == 422


def test_manual_payment_of_two_houses_returns_422(manager, community, bill):
    neighbour_bill = BillFactory(house=community.neighbour_house)

    assert record_payment(manager, bill, neighbour_bill).status_code == 422


def test_concurrent_manual_payments_record_one(manager, bill):
    body = {"billIds": [str(bill.id)], "method": "cash"}

    responses = run_concurrently([lambda: manager.post("/payments/manual", body)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_undo_makes_the_bill_unpaid(manager, owner, bill):
    manager.post(f"/payments/{record_payment(manager, bill).json['id']}/undo")

    assert get_status(owner, bill) == "unpaid"


def test_undone_payment_stays_in_the_history_with_who_and_when(manager, bill):
    manager.post(f"/payments/{record_payment(manager, bill).json['id']}/undo")

    [payment] = get_bill(manager, bill)["payments"]

    assert (payment["status"], payment["undoneByName"]) == ("undone", manager.user.display_name)
    assert payment["undoneAt"]


def test_repeated_undo_keeps_a_later_payment(manager, bill):
    undo_path = f"/payments/{record_payment(manager, bill).json['id']}/undo"
    manager.post(undo_path)
    record_payment(manager, bill)

    assert manager.post(undo_path).status_code == 200
    assert get_status(manager, bill) == "paid"


def test_online_payment_cannot_be_undone(manager, town, payment):
    report_payment(town, payment)

    assert manager.post(f"/payments/{payment['id']}/undo").json["code"] == "online_payment"


@pytest.mark.parametrize(("length", "expected"), [(200, 201), (201, 422)])
def test_manual_payment_note_length_limit(manager, bill, length, expected):
    assert record_payment(manager, bill, note="я" * length).status_code == expected


@pytest.mark.parametrize(("bill_count", "expected"), [(500, 201), (501, 422)])
def test_bill_count_limit(owner, house, bill_count, expected):
    bills = [
        BillFactory.build(house=house, utility="other", label=str(index))
        for index in range(bill_count)
    ]
    db.session.add_all(bills)
    db.session.commit()

    assert start_payment(owner, *bills).status_code == expected
