from tests.features.notifications.factories import list_notification_titles
from tests.features.service_requests.factories import (
    assign_request,
    create_request,
    send_message,
    set_status,
)
from tests.support.live_server import wait_until


def test_new_request_notifies_managers(manager, owner):
    request = create_request(owner)

    [item] = manager.list_items("/notifications")

    assert (item["title"], item["path"]) == ("New request № 1 from house 12", request.path)


def test_managers_reply_notifies_the_household_only(service_request, resident, neighbour, manager):
    send_message(manager, service_request)

    assert list_notification_titles(resident) == ["New message in request № 1"]
    assert list_notification_titles(neighbour) == []


def test_residents_message_notifies_the_assignee_only(
    service_request, owner, manager, second_manager
):
    assign_request(manager, service_request, manager.id)

    send_message(owner, service_request)

    assert list_notification_titles(manager) == ["New message in request № 1"]
    assert list_notification_titles(second_manager) == []


def test_assignment_notifies_the_assignee(service_request, manager, second_manager):
    assign_request(manager, service_request, second_manager.id)

    assert list_notification_titles(second_manager) == ["Request № 1 is assigned to you"]


def test_reopening_notifies_managers(service_request, owner, manager):
    set_status(manager, service_request, "resolved")

    set_status(owner, service_request, "in_progress")

    assert list_notification_titles(manager) == ["Request № 1 was reopened"]


def test_reading_a_request_reads_its_notifications(service_request, owner, manager):
    send_message(manager, service_request)

    owner.post(f"{service_request.path}/read")

    assert [item["isRead"] for item in owner.list_items("/notifications")] == [True]


def test_status_event_goes_to_the_household_and_managers(
    service_request, house, manager, socket_events
):
    set_status(manager, service_request, "in_progress")

    [event] = [event for event in socket_events if event.name == "request:status"]

    assert event.payload == {"requestId": service_request.id}
    assert event.rooms == [f"household:{house.household_id}", f"town:{house.town_id}:manager"]


def test_joined_socket_receives_new_messages(service_request, owner, manager, connect_socket):
    socket = connect_socket(owner)
    assert socket.call("join", f"request:{service_request.id}") == {"ok": True}

    message_id = send_message(manager, service_request).json["id"]

    expected_event = ("message:new", {"requestId": service_request.id, "messageId": message_id})
    assert wait_until(lambda: expected_event in socket.events)


def test_outsiders_cannot_join_a_request_room(service_request, neighbour, guard, connect_socket):
    for client in (neighbour, guard):
        assert connect_socket(client).call("join", f"request:{service_request.id}") == {"ok": False}
