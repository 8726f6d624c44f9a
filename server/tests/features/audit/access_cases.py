from tests.support.access import AccessCase

CASES = [AccessCase("listAuditEntries", ("manager",))]
