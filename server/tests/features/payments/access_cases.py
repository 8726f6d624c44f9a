from sadyba.core.db.database import db
from sadyba.features.ledger.models import Payment
from tests.features.bills.access_cases import READERS, build_empty_request, create_bill
from tests.features.bills.factories import PaymentReviewFactory, record_payment, start_payment
from tests.support.access import HOUSE_12, OFFICE_STAFF, AccessCase


def create_payment(community):
    response = record_payment(community.manager, create_bill(community))
    return db.session.get_one(Payment, response.json["id"])


def create_review(community):
    return PaymentReviewFactory(town=community.town)


def build_payment_request(bill):
    return {"json": {"billIds": [str(bill.id)], "method": "cash"}}


def create_checkout(community):
    response = start_payment(community.owner, create_bill(community))
    return db.session.get_one(Payment, response.json["id"])


CASES = [
    AccessCase("cancelPayment", READERS, create_checkout),
    AccessCase("listPayments", READERS, create_payment),
    AccessCase(
        "createPayment",
        HOUSE_12,
        create_bill,
        build_request=build_payment_request,
        is_record_in_request=True,
    ),
    AccessCase(
        "createManualPayment",
        OFFICE_STAFF,
        create_bill,
        build_request=build_payment_request,
        is_record_in_request=True,
    ),
    AccessCase("getPayment", READERS, create_payment),
    AccessCase("undoPayment", OFFICE_STAFF, create_payment),
    AccessCase("listPaymentReviews", OFFICE_STAFF, create_review),
    AccessCase(
        "resolvePaymentReview", OFFICE_STAFF, create_review, build_request=build_empty_request
    ),
]
