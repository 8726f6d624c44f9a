from io import BytesIO

from tests.support.access import OFFICE_STAFF, AccessCase


def build_import_request(_record):
    file = (BytesIO(b"house,gas\n12,100\n"), "bills.csv")
    return {"data": {"file": file, "period": "2027-04", "dueDate": "2027-05-20"}}


CASES = [AccessCase("importBills", OFFICE_STAFF, build_request=build_import_request)]
