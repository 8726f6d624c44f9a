"""Each path by which a staff note could reach the household."""

import pytest

from tests.features.files.factories import upload_photo
from tests.features.notifications.factories import register_token
from tests.features.service_requests.factories import (
    create_request,
    get_field,
    send_message,
)
from tests.support.recorders import run_due_jobs
from tests.support.stub_servers import list_pushes

NOTE = "The owner is in debt"


def send_note(client, request, **fields):
    return send_message(client, request, NOTE, isInternal=True, **fields)


@pytest.mark.parametrize("author", ["manager", "technician"])
@pytest.mark.parametrize(
    "path",
    [
        "/requests",
        "/requests?search=debt",
        "/requests/{id}",
        "/requests/{id}/messages",
        "/home",
        "/home/services",
        "/notifications",
    ],
)
def test_note_changes_no_response_of_the_household(
    assigned_request, community, owner, author, path
):
    path = path.format(id=assigned_request.id)
    response_before = owner.get(path)

    assert send_note(getattr(community, author), assigned_request).json["isInternal"] is True

    assert (response_before.status_code, owner.get(path).json) == (200, response_before.json)


def test_page_cursor_does_not_reveal_notes(owner, manager):
    plain_request, noted_request = create_request(owner), create_request(owner)
    send_note(manager, noted_request)
    cursors = set()
    for request in (plain_request, noted_request):
        send_message(manager, request)
        cursors.add(owner.get(f"{request.path}/messages?limit=1").json["nextCursor"])

    assert len(cursors) == 1


@pytest.mark.parametrize("query", ["", "?thumbnail=true"])
def test_file_of_a_note_is_readable_by_staff_only(
    assigned_request, owner, manager, technician, query
):
    file_id = upload_photo(manager)
    send_note(manager, assigned_request, fileIds=[file_id])

    statuses = [
        client.get(f"/files/{file_id}{query}").status_code for client in (owner, technician)
    ]

    assert statuses == [404, 200]


def test_socket_events_of_a_note_go_to_staff_rooms(
    assigned_request, town, manager, technician, socket_events
):
    send_note(manager, assigned_request)

    rooms = {room for event in socket_events for room in event.rooms}

    assert rooms == {f"town:{town.id}:manager", f"user:{technician.id}"}


def test_note_is_pushed_to_staff_only(assigned_request, owner, manager, technician, push_gateway):
    run_due_jobs()
    register_token(owner, "owner-token")
    register_token(technician, "technician-token")

    send_note(manager, assigned_request)
    run_due_jobs()

    assert [push["tokens"] for push in list_pushes(push_gateway)] == [["technician-token"]]


def test_guard_who_reported_the_fault_reads_no_notes(guard, manager):
    request = create_request(guard)

    send_note(manager, request)

    assert NOTE not in guard.get(f"{request.path}/messages").text


def test_staff_read_notes_in_the_order_of_the_chat(service_request, owner, manager):
    send_note(manager, service_request)
    send_note(manager, service_request)
    send_message(owner, service_request)

    messages = manager.list_items(f"{service_request.path}/messages")

    assert [message["isInternal"] for message in messages] == [False, True, True, False]


def test_note_is_unread_for_a_colleague_only(assigned_request, manager, technician):
    technician.post(f"{assigned_request.path}/read")

    send_note(manager, assigned_request)

    assert [
        get_field(client, assigned_request, "unreadCount") for client in (manager, technician)
    ] == [0, 1]


def test_note_is_not_an_answer(service_request, manager):
    send_note(manager, service_request)

    assert get_field(manager, service_request, "isUnanswered") is True


def test_household_cannot_write_a_note(service_request, owner):
    assert send_note(owner, service_request).status_code == 403
