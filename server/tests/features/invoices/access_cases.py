from tests.features.bills.access_cases import READERS
from tests.features.bills.factories import BillFactory
from tests.features.ledger.access_cases import get_house
from tests.support.access import OFFICE_STAFF, AccessCase


def build_period_request(_record):
    return {"query_string": {"period": "2027-04"}}


def bill_house(community):
    """Returns no record, because a PDF has no ids to look for."""
    BillFactory(house=community.house, period="2027-04")


CASES = [
    AccessCase("getInvoice", READERS, get_house, build_request=build_period_request),
    AccessCase("exportInvoice", READERS, get_house, build_request=build_period_request),
    AccessCase("exportStatement", READERS, get_house),
    AccessCase("exportTownInvoices", OFFICE_STAFF, bill_house, build_request=build_period_request),
]
