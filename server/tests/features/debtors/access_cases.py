from tests.features.bills.access_cases import OFFICE, build_empty_request
from tests.support.access import AccessCase

CASES = [
    AccessCase("listDebtors", OFFICE),
    AccessCase("remindDebtors", OFFICE, build_request=build_empty_request),
]
