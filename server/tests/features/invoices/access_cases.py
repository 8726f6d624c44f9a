from tests.features.bills.access_cases import READERS, create_bill
from tests.features.ledger.access_cases import get_house
from tests.support.access import OFFICE_STAFF, AccessCase


def build_period_request(_record):
    return {"query_string": {"period": "2027-04"}}


def build_town_request(bill):
    return {"query_string": {"period": bill.period}}


CASES = [
    AccessCase("getInvoice", READERS, get_house, build_request=build_period_request),
    AccessCase("exportInvoice", READERS, get_house, build_request=build_period_request),
    AccessCase("exportStatement", READERS, get_house),
    AccessCase("exportTownInvoices", OFFICE_STAFF, create_bill, build_request=build_town_request),
]
