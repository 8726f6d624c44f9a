from sadyba.core.db.database import db
from sadyba.features.bills.models import Payment
from tests.features.bills.factories import (
    BillFactory,
    PaymentReviewFactory,
    enable_payments,
    record_payment,
)
from tests.support.access import HOUSE_12, RESIDENTS, AccessCase

MANAGER = ("manager",)
READERS = (*HOUSE_12, *MANAGER)


def create_bill(community):
    enable_payments(community.town)
    return BillFactory(house=community.house)


def create_payment(community):
    response = record_payment(community.manager, create_bill(community))
    return db.session.get_one(Payment, response.json["id"])


def create_review(community):
    return PaymentReviewFactory(town=community.town)


def build_bill_request(house):
    fields = {"utility": "gas", "period": "2027-04", "amount": 100, "dueDate": "2027-05-20"}
    return {"json": {"houseId": str(house.id), **fields}}


def build_payment_request(bill):
    return {"json": {"billIds": [str(bill.id)], "method": "cash"}}


def build_empty_request(_record):
    return {"json": {}}


CASES = [
    AccessCase("listBills", READERS, create_bill),
    AccessCase(
        "createBill",
        MANAGER,
        lambda community: community.house,
        build_request=build_bill_request,
        is_record_in_request=True,
    ),
    AccessCase("getBillOverview", HOUSE_12, create_bill),
    AccessCase("getBillOverview", RESIDENTS),
    AccessCase("getBillTotals", MANAGER),
    AccessCase("listDebtors", MANAGER),
    AccessCase("getBill", READERS, create_bill),
    AccessCase("updateBill", MANAGER, create_bill, build_request=build_empty_request),
    AccessCase("voidBill", MANAGER, create_bill),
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
        MANAGER,
        create_bill,
        build_request=build_payment_request,
        is_record_in_request=True,
    ),
    AccessCase("getPayment", READERS, create_payment),
    AccessCase("undoPayment", MANAGER, create_payment),
    AccessCase("listPaymentReviews", MANAGER, create_review),
    AccessCase("resolvePaymentReview", MANAGER, create_review, build_request=build_empty_request),
]
