import pytest

from tests.features.files.factories import upload_photo
from tests.features.service_requests.factories import (
    assign_request,
    create_request,
    get_field,
    link_request,
    list_numbers,
    send_message,
    set_status,
)
from tests.support.live_server import wait_until


def test_technician_lists_only_their_own_work(assigned_request, neighbour, technician):
    create_request(neighbour)

    assert list_numbers(technician) == [1]


def test_household_sees_who_is_coming(assigned_request, owner, technician):
    assert get_field(owner, assigned_request, "assigneeName") == technician.user.display_name


def test_technicians_list_has_the_address_and_phone(assigned_request, owner, technician):
    owner.patch("/me", {"phone": "+380501234567"})

    [item] = technician.list_items("/requests")

    assert (item["houseNumber"], item["contactPhone"]) == ("12", "+380501234567")


def test_technician_resolves_with_a_completion_photo(assigned_request, owner, technician):
    file_id = upload_photo(technician)

    send_message(technician, assigned_request, fileIds=[file_id], status="resolved")

    assert get_field(owner, assigned_request, "status") == "resolved"
    assert owner.get(f"/files/{file_id}").status_code == 200


def test_repeated_completion_does_not_undo_a_reopening(assigned_request, owner, technician):
    send_message(technician, assigned_request, clientId="queued", status="resolved")
    set_status(owner, assigned_request, "in_progress")

    send_message(technician, assigned_request, clientId="queued", status="resolved")

    assert get_field(owner, assigned_request, "status") == "in_progress"


def test_technician_cannot_close(assigned_request, technician):
    assert set_status(technician, assigned_request, "closed").status_code == 403


def test_unassigned_technician_loses_access(assigned_request, manager, technician):
    assign_request(manager, assigned_request, None)

    assert technician.get(f"{assigned_request.path}/messages").status_code == 404


def test_unassigned_technician_loses_the_files(assigned_request, owner, manager, technician):
    file_id = upload_photo(owner)
    send_message(owner, assigned_request, fileIds=[file_id])
    assert technician.get(f"/files/{file_id}").status_code == 200

    assign_request(manager, assigned_request, None)

    assert technician.get(f"/files/{file_id}").status_code == 404


@pytest.mark.parametrize("cause", ["unassigned", "linked", "removed"])
def test_technician_who_loses_a_request_is_disconnected_from_its_room(
    assigned_request, neighbour, manager, technician, connect_socket, cause
):
    socket = connect_socket(technician)
    assert socket.call("join", f"request:{assigned_request.id}") == {"ok": True}

    if cause == "unassigned":
        assign_request(manager, assigned_request, None)
    elif cause == "linked":
        link_request(manager, assigned_request, create_request(neighbour))
    else:
        manager.delete(f"/members/{technician.id}")

    assert wait_until(lambda: not socket.connected)
