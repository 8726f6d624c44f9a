from tests.features.invoices.access_cases import build_period_request
from tests.support.access import OFFICE_STAFF, AccessCase

CASES = [
    AccessCase("exportBalances", OFFICE_STAFF),
    AccessCase("exportPayments", OFFICE_STAFF, build_request=build_period_request),
    AccessCase("exportTurnover", OFFICE_STAFF, build_request=build_period_request),
]
