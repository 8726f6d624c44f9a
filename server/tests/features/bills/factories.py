from datetime import date
from uuid import uuid4

from factory import LazyAttribute, Sequence

from sadyba.core.db.database import db
from sadyba.features.ledger.models import Bill, Utility
from sadyba.features.payments.models import PaymentConfirmation, PaymentEventType, ReviewReason
from tests.support.factories import HouseholdRecordFactory, RecordFactory
from tests.support.webhooks import post_webhook

PAYMENT_URL_TEMPLATE = "https://pay.sadyba.test/{paymentId}?amount={amount}"


class BillFactory(HouseholdRecordFactory):
    """Takes `house`."""

    class Meta:
        model = Bill

    house_sort_key = LazyAttribute(lambda bill: bill.house.sort_key)
    utility = Utility.POWER
    period = Sequence(lambda index: f"{2000 + index // 12 % 20}-{index % 12 + 1:02}")
    amount = 100_00
    due_date = date(2099, 1, 20)


class PaymentReviewFactory(RecordFactory):
    """Takes `town`."""

    class Meta:
        model = PaymentConfirmation

    class Params:
        town = None

    town_id = LazyAttribute(lambda review: review.town.id)
    event_type = PaymentEventType.SUCCEEDED
    reported_payment_id = "unknown"
    review_reason = ReviewReason.UNKNOWN_PAYMENT


def enable_payments(town):
    town.payment_url_template = PAYMENT_URL_TEMPLATE
    db.session.commit()


def get_bill(client, bill):
    return client.get(f"/bills/{bill.id}").json


def get_status(client, bill):
    return get_bill(client, bill)["status"]


def start_payment(client, *bills, **fields):
    return client.post("/payments", {"billIds": [str(bill.id) for bill in bills], **fields})


def record_payment(manager, *bills, **fields):
    bill_ids = [str(bill.id) for bill in bills]
    return manager.post("/payments/manual", {"billIds": bill_ids, "method": "cash", **fields})


def report_payment(town, payment, outcome="succeeded", *, webhook_id=None, timestamp=None, **data):
    """Deliver the payment page's webhook for `payment`, a response of `POST /payments`."""
    defaults = {
        "paymentId": payment["id"],
        "transactionId": f"transaction-{payment['id']}",
        "amount": payment["amount"],
        "currency": "UAH",
    }
    return post_webhook(
        f"/webhooks/payments/{town.id}",
        town.payments_webhook_secret,
        f"payment.{outcome}",
        defaults | data,
        webhook_id=webhook_id or str(uuid4()),
        timestamp=timestamp,
    )


def pay_house(manager, house, amount, **fields):
    body = {"houseId": str(house.id), "amount": amount, "method": "bank", **fields}
    return manager.post("/payments/manual", body)


def issue_bill(manager, house, amount=358_10, **fields):
    defaults = {"utility": "gas", "period": "2027-04", "dueDate": "2099-05-20"}
    return manager.post(
        "/bills", {"houseId": str(house.id), "amount": amount, **defaults, **fields}
    )


def add_adjustment(manager, house, reason, amount, **fields):
    body = {"houseId": str(house.id), "reason": reason, "amount": amount, **fields}
    return manager.post("/adjustments", body)


def get_statement(client, house, **query):
    return client.get(f"/houses/{house.id}/statement", query_string=query).json


def get_house_balance(client, house, **query):
    return get_statement(client, house, **query)["closingBalance"]
