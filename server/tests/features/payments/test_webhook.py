from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.payments.models import PaymentConfirmation
from sadyba.features.towns.models import generate_webhook_secret
from tests.features.bills.factories import (
    BillFactory,
    PaymentReviewFactory,
    get_bill,
    get_house_balance,
    get_status,
    record_payment,
    report_payment,
    start_payment,
)
from tests.features.notifications.factories import list_notification_titles
from tests.support.client import run_concurrently
from tests.support.factories import TownFactory
from tests.support.webhooks import post_webhook


def list_review_reasons(manager):
    return [review["reason"] for review in manager.list_items("/payment-reviews")]


def count_confirmations():
    return db.session.scalar(select(func.count(PaymentConfirmation.id)))


def test_success_pays_the_bill(town, owner, bill, payment):
    response = report_payment(town, payment)

    assert response.status_code == 200
    assert get_status(owner, bill) == "paid"
    assert get_bill(owner, bill)["paidAt"]


def test_success_is_published_to_the_household_and_the_office(town, house, payment, socket_events):
    report_payment(town, payment)

    [event] = [event for event in socket_events if event.name == "bill:status"]

    assert set(event.rooms) == {
        f"household:{house.household_id}",
        f"town:{town.id}:manager",
        f"town:{town.id}:accountant",
    }


def test_success_notifies_the_household(town, resident, payment):
    report_payment(town, payment)

    assert list_notification_titles(resident) == ["Payment received"]


def test_wrong_signature_returns_401(town, payment):
    data = {"paymentId": payment["id"], "amount": payment["amount"], "currency": "UAH"}

    response = post_webhook(
        f"/webhooks/payments/{town.id}", generate_webhook_secret(), "payment.succeeded", data
    )

    assert response.status_code == 401


def test_another_towns_page_cannot_pay_the_bill(owner, bill, payment):
    report_payment(TownFactory(), payment)

    assert get_status(owner, bill) == "pending"


def test_failure_makes_the_bill_unpaid(town, owner, bill, payment):
    report_payment(town, payment, "failed")

    assert get_status(owner, bill) == "unpaid"


def test_failure_of_an_earlier_payment_keeps_the_bill_pending(town, owner, bill, payment):
    start_payment(owner, bill, isConfirmed=True)

    report_payment(town, payment, "failed")

    assert get_status(owner, bill) == "pending"


def test_success_after_a_failure_pays_the_bill(town, owner, bill, payment):
    report_payment(town, payment, "failed")
    report_payment(town, payment)

    assert get_status(owner, bill) == "paid"


def test_repeated_success_and_older_failure_change_nothing(town, owner, manager, bill, payment):
    report_payment(town, payment)
    expected = get_bill(owner, bill)

    report_payment(town, payment)
    report_payment(town, payment, "failed", timestamp=get_now() - timedelta(minutes=5))

    assert get_bill(owner, bill) == expected
    assert list_review_reasons(manager) == []


def test_every_confirmation_is_stored(town, payment):
    for outcome in ("succeeded", "succeeded", "failed"):
        report_payment(town, payment, outcome)

    assert count_confirmations() == 3


def test_redelivery_is_stored_once(town, payment):
    report_payment(town, payment, webhook_id="delivery")

    assert report_payment(town, payment, webhook_id="delivery").status_code == 200
    assert count_confirmations() == 1


def test_concurrent_successes_of_two_payments_are_both_credited(
    app, town, owner, house, bill, payment
):
    payments = [payment, start_payment(owner, bill, isConfirmed=True).json]
    db.session.refresh(town)

    def report_success():
        with app.app_context():
            return report_payment(town, payments.pop())

    run_concurrently([report_success] * 2)

    assert get_house_balance(owner, house) == -bill.amount


def test_success_at_hour_49_pays_the_bill(town, owner, bill, payment, time_machine):
    time_machine.move_to(get_now() + timedelta(hours=49))

    report_payment(town, payment)

    assert get_status(owner, bill) == "paid"


@pytest.mark.parametrize(
    ("data", "expected_reason"),
    [
        ({"amount": None}, "wrong_amount"),
        ({"currency": "USD"}, "wrong_currency"),
        ({"paymentId": str(uuid4())}, "unknown_payment"),
        ({"paymentId": "order-17"}, "unknown_payment"),
    ],
    ids=["amount", "currency", "unknown id", "malformed id"],
)
def test_mismatch_goes_to_review(town, manager, bill, payment, data, expected_reason):
    report_payment(town, payment, **data)

    assert list_review_reasons(manager) == [expected_reason]
    assert get_status(manager, bill) == "pending"


def test_repeated_mismatch_is_reviewed_once(town, manager, payment):
    report_payment(town, payment, currency="USD")
    report_payment(town, payment, currency="USD")

    assert list_review_reasons(manager) == ["wrong_currency"]


def test_declined_retry_keeps_the_bill_pending(town, owner, bill, payment):
    report_payment(town, start_payment(owner, bill, isConfirmed=True).json, "failed")

    assert (get_status(owner, bill), list_notification_titles(owner)) == ("pending", [])


def test_success_after_a_cancellation_pays_the_bill(town, owner, bill, payment):
    owner.post(f"/payments/{payment['id']}/cancel")

    report_payment(town, payment)

    assert get_status(owner, bill) == "paid"


@pytest.mark.parametrize("transaction_id", ["480215", None])
def test_another_amount_is_credited_once(town, manager, bill, payment, transaction_id):
    report_payment(town, payment, amount=1000_00, transactionId=transaction_id)
    report_payment(town, payment, amount=1000_00, transactionId=transaction_id)

    detail = get_bill(manager, bill)
    assert (detail["paidAmount"], detail["status"]) == (1000_00, "unpaid")
    assert list_review_reasons(manager) == []


def test_household_is_told_of_another_amount(town, owner, payment):
    report_payment(town, payment, amount=1000_00)

    [notification] = owner.list_items("/notifications")

    assert " ".join(notification["body"].split()).startswith(
        "1 000,00 ₴ arrived instead of 1 382,40 ₴"
    )


def test_corrected_currency_of_a_transaction_is_credited(town, owner, bill, payment):
    report_payment(town, payment, currency="USD")
    report_payment(town, payment)

    assert get_status(owner, bill) == "paid"


def test_second_transaction_is_credited_once(town, owner, house, payment):
    report_payment(town, payment)
    report_payment(town, payment, transactionId="second")
    report_payment(town, payment, transactionId="second")

    assert get_house_balance(owner, house) == -1382_40
    assert list_notification_titles(owner) == ["Payment received"] * 2


def test_payment_with_one_paid_bill_pays_the_others(town, owner, manager, house, bill):
    other_bill = BillFactory(house=house)
    payment = start_payment(owner, bill, other_bill).json
    record_payment(manager, bill)

    report_payment(town, payment)

    assert get_status(owner, other_bill) == "paid"
    assert get_house_balance(owner, house) == -bill.amount


def test_late_success_for_a_corrected_bill_pays_a_part(town, manager, bill, payment):
    report_payment(town, payment, "failed")
    manager.patch(f"/bills/{bill.id}", {"amount": 2000_00})

    report_payment(town, payment)

    assert get_bill(manager, bill)["paidAmount"] == 1382_40


def test_late_success_for_a_void_bill_becomes_credit(town, manager, house, bill, payment):
    report_payment(town, payment, "failed")
    manager.post(f"/bills/{bill.id}/void")

    report_payment(town, payment)

    assert get_house_balance(manager, house) == -1382_40


def test_review_shows_the_house_and_both_amounts(town, manager, payment):
    report_payment(town, payment, amount=100, currency="USD")

    [review] = manager.list_items("/payment-reviews")

    assert (review["houseNumber"], review["amount"], review["expectedAmount"]) == (
        "12",
        100,
        138240,
    )


def test_review_notifies_managers(town, manager, payment):
    report_payment(town, payment, currency="USD")

    assert list_notification_titles(manager) == ["A payment needs review"]


def test_resolved_review_moves_to_the_resolved_list(town, manager, payment):
    report_payment(town, payment, currency="USD")
    [review] = manager.list_items("/payment-reviews")

    manager.post(f"/payment-reviews/{review['id']}/resolve", {"note": "Refunded"})

    [resolved_review] = manager.list_items("/payment-reviews", isResolved="true")
    assert resolved_review["resolutionNote"] == "Refunded"
    assert list_review_reasons(manager) == []


def test_review_resolved_twice_credits_the_house_once(town, manager, house):
    path = f"/payment-reviews/{PaymentReviewFactory(town=town).id}/resolve"
    resolution = {"credit": {"houseId": str(house.id), "amount": 700}}

    manager.post(path, resolution)
    manager.post(path, resolution)

    assert get_house_balance(manager, house) == -700


def test_unknown_event_type_is_acknowledged_and_ignored(town, owner, bill, payment):
    assert report_payment(town, payment, "processing").status_code == 200
    assert get_status(owner, bill) == "pending"


def test_malformed_event_returns_422(town, payment):
    assert report_payment(town, payment, amount="a lot").status_code == 422


@pytest.mark.parametrize("timestamp", ["0001-01-01T00:00:00+02:00", "9999-12-31T23:59:59-02:00"])
def test_review_with_an_out_of_range_timestamp_can_be_resolved(town, manager, payment, timestamp):
    report_payment(town, payment, currency="USD", timestamp=datetime.fromisoformat(timestamp))
    [review] = manager.list_items("/payment-reviews")

    assert manager.post(f"/payment-reviews/{review['id']}/resolve", {}).status_code == 200


@pytest.mark.parametrize(("length", "expected"), [(200, 200), (201, 422)])
def test_review_note_length_limit(town, manager, length, expected):
    path = f"/payment-reviews/{PaymentReviewFactory(town=town).id}/resolve"

    assert manager.post(path, {"note": "я" * length}).status_code == expected
