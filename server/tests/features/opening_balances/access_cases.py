from io import BytesIO

from tests.support.access import OFFICE_STAFF, AccessCase


def build_import_request(_record):
    file = (BytesIO(b"house,debt\n12,100\n"), "balances.csv")
    return {"data": {"file": file, "effectiveOn": "2026-01-01"}}


CASES = [AccessCase("importOpeningBalances", OFFICE_STAFF, build_request=build_import_request)]
