from tests.features.service_requests.factories import create_request, set_status
from tests.support.access import HOUSE_12, MEMBERS_AND_GUARD, AccessCase

PARTICIPANTS = (*HOUSE_12, "manager")


def create_house_request(community):
    return create_request(community.owner)


def create_resolved_request(community):
    request = create_house_request(community)
    set_status(community.manager, request, "resolved")
    return request


def build_manager_case(operation_id, body):
    return AccessCase(
        operation_id,
        ("manager",),
        create_house_request,
        build_request=lambda _request: {"json": body},
    )


CASES = [
    AccessCase("getRequestReport", ("manager",)),
    AccessCase("exportRequestReport", ("manager",)),
    AccessCase(
        "rateRequest",
        HOUSE_12,
        create_resolved_request,
        build_request=lambda _request: {"json": {"score": 5}},
    ),
    build_manager_case("updateRequestPriority", {"priority": "urgent"}),
    build_manager_case("moveRequestDeadline", {"dueAt": "2099-01-01T00:00:00Z", "reason": "A"}),
    build_manager_case("linkRequest", {"parentId": None}),
    build_manager_case("assignRequest", {"assigneeId": None}),
    AccessCase("listRequests", PARTICIPANTS, create_house_request),
    AccessCase(
        "createRequest",
        MEMBERS_AND_GUARD,
        build_request=lambda _record: {"json": {"category": "other", "description": "A"}},
    ),
    AccessCase("getRequest", PARTICIPANTS, create_house_request),
    AccessCase(
        "updateRequestStatus",
        PARTICIPANTS,
        create_house_request,
        build_request=lambda _request: {"json": {"status": "closed"}},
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
