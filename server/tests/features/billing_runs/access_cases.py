from tests.support.access import OFFICE_STAFF, AccessCase

RUN = {"period": "2027-04", "dueDate": "2027-05-20", "dryRun": True}

CASES = [AccessCase("createBillingRun", OFFICE_STAFF, build_request=lambda _record: {"json": RUN})]
