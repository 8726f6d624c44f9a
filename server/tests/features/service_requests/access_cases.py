from tests.features.service_requests.factories import create_request
from tests.support.access import HOUSE_12, RESIDENTS, AccessCase

PARTICIPANTS = (*HOUSE_12, "manager")


def create_house_request(community):
    return create_request(community.owner)


CASES = [
    AccessCase("listRequests", PARTICIPANTS, create_house_request),
    AccessCase(
        "createRequest",
        RESIDENTS,
        build_request=lambda _record: {"json": {"category": "other", "description": "A"}},
    ),
    AccessCase("getRequest", PARTICIPANTS, create_house_request),
    AccessCase(
        "updateRequestStatus",
        PARTICIPANTS,
        create_house_request,
        build_request=lambda _request: {"json": {"status": "closed"}},
    ),
    AccessCase(
        "assignRequest",
        ("manager",),
        create_house_request,
        build_request=lambda _request: {"json": {"assigneeId": None}},
    ),
    AccessCase("markRequestRead", PARTICIPANTS, create_house_request),
    AccessCase("listMessages", PARTICIPANTS, create_house_request),
    AccessCase(
        "createMessage",
        PARTICIPANTS,
        create_house_request,
        build_request=lambda _request: {"json": {"text": "A"}},
    ),
]
