from tests.features.events.factories import EventFactory, build_event_fields
from tests.support.access import MEMBERS, AccessCase


def create_event(community):
    return EventFactory(town=community.town)


def build_event_request(_event):
    return {"json": build_event_fields()}


CASES = [
    AccessCase("listEvents", MEMBERS, create_event),
    AccessCase("getEvent", MEMBERS, create_event),
    AccessCase("createEvent", ("manager",), build_request=build_event_request),
    AccessCase("updateEvent", ("manager",), create_event, build_request=build_event_request),
    AccessCase("cancelEvent", ("manager",), create_event),
    AccessCase(
        "updateAttendance",
        MEMBERS,
        create_event,
        build_request=lambda _event: {"json": {"going": True}},
    ),
]
