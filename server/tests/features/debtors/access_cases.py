from tests.features.bills.access_cases import build_empty_request
from tests.support.access import OFFICE_STAFF, AccessCase

CASES = [
    AccessCase("listDebtors", OFFICE_STAFF),
    AccessCase("remindDebtors", OFFICE_STAFF, build_request=build_empty_request),
]
