from tests.features.entry_requests.factories import EntryRequestFactory
from tests.support.access import HOUSE_12, AccessCase
from tests.support.factories import UserFactory

READERS = (*HOUSE_12, "guard")


def create_request(community):
    return EntryRequestFactory(house=community.house, guard_id=community.guard.id)


def populate_house(community):
    UserFactory(house=community.house)
    return community.house


CASES = [
    AccessCase("listEntryRequests", READERS, create_request),
    AccessCase(
        "createEntryRequest",
        ("guard",),
        populate_house,
        build_request=lambda house: {"json": {"houseId": str(house.id), "guestName": "A"}},
        is_record_in_request=True,
    ),
    AccessCase("getEntryRequest", READERS, create_request),
    AccessCase(
        "decideEntryRequest",
        HOUSE_12,
        create_request,
        build_request=lambda _request: {"json": {"approved": True}},
    ),
    AccessCase("cancelEntryRequest", ("guard",), create_request),
]
