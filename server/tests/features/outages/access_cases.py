from tests.features.outages.factories import OutageFactory, build_outage_fields
from tests.support.access import MEMBERS_AND_GUARD, AccessCase


def create_outage(community):
    return OutageFactory(town=community.town)


def build_outage_request(_outage):
    return {"json": build_outage_fields()}


CASES = [
    AccessCase("listOutageStreets", ("manager",)),
    AccessCase("listOutages", MEMBERS_AND_GUARD, create_outage),
    AccessCase("getOutage", MEMBERS_AND_GUARD, create_outage),
    AccessCase("createOutage", ("manager",), build_request=build_outage_request),
    AccessCase("updateOutage", ("manager",), create_outage, build_request=build_outage_request),
    AccessCase("endOutage", ("manager",), create_outage),
]
