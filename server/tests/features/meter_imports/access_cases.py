from io import BytesIO

from tests.support.access import OFFICE_STAFF, AccessCase


def build_import_request(_record):
    file = (BytesIO(b"house,gas\n12,100\n"), "meters.csv")
    return {"data": {"file": file, "period": "2020-04", "dryRun": "true"}}


CASES = [
    AccessCase("importMeters", OFFICE_STAFF, build_request=build_import_request),
    AccessCase("importMeterReadings", OFFICE_STAFF, build_request=build_import_request),
]
