from tests.features.bills.factories import (
    BillFactory,
    enable_payments,
)
from tests.support.access import HOUSE_12, OFFICE_STAFF, RESIDENTS, AccessCase

READERS = (*HOUSE_12, *OFFICE_STAFF)


def create_bill(community):
    enable_payments(community.town)
    return BillFactory(house=community.house)


def build_bill_request(house):
    fields = {"utility": "gas", "period": "2027-04", "amount": 100, "dueDate": "2027-05-20"}
    return {"json": {"houseId": str(house.id), **fields}}


def build_empty_request(_record):
    return {"json": {}}


CASES = [
    AccessCase("listBills", READERS, create_bill),
    AccessCase(
        "createBill",
        OFFICE_STAFF,
        lambda community: community.house,
        build_request=build_bill_request,
        is_record_in_request=True,
    ),
    AccessCase("getBillOverview", HOUSE_12, create_bill),
    AccessCase("getBillOverview", RESIDENTS),
    AccessCase("getBillTotals", OFFICE_STAFF),
    AccessCase("getBill", READERS, create_bill),
    AccessCase("updateBill", OFFICE_STAFF, create_bill, build_request=build_empty_request),
    AccessCase("voidBill", OFFICE_STAFF, create_bill),
]
