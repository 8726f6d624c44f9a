from tests.support.access import HOUSE_12, MEMBERS, AccessCase

CASES = [
    AccessCase("getHome", HOUSE_12, lambda community: community.house),
    AccessCase("getDispatchSummary", ("manager",)),
    AccessCase("getServicesOverview", MEMBERS),
    AccessCase("getSecurityOverview", MEMBERS),
]
