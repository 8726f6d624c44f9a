from uuid import uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.features.notifications.factories import send_notification
from tests.features.service_requests.factories import create_request
from tests.support.client import ApiClient, sign_in
from tests.support.community import Community
from tests.support.live_server import wait_until


@pytest.mark.parametrize("token", [None, "", "a.b.c", 42, {"sub": "1"}])
def test_socket_without_a_valid_token_is_refused(connect_socket, token):
    with pytest.raises(SocketConnectionError):
        connect_socket(ApiClient(token))


def test_socket_of_an_ended_session_is_refused(owner, connect_socket):
    owner.post("/auth/sign-out")

    with pytest.raises(SocketConnectionError):
        connect_socket(owner)


def test_member_joins_their_town_room(owner, town, connect_socket):
    assert connect_socket(owner).call("join", f"town:{town.id}") == {"ok": True}


def test_member_cannot_join_rooms_of_others(neighbour, owner, house, connect_socket):
    socket = connect_socket(neighbour)
    rooms = [
        f"user:{owner.id}",
        f"household:{house.household_id}",
        f"town:{house.town_id}:manager",
        f"town:{Community().town.id}",
    ]

    assert [socket.call("join", room)["ok"] for room in rooms] == [False] * len(rooms)


@pytest.mark.parametrize(
    "room", [None, 1, ["town"], "", "request:1", f"request:{uuid4()}"], ids=type
)
def test_invalid_room_is_refused(owner, connect_socket, room):
    assert connect_socket(owner).call("join", room) == {"ok": False}


def test_room_with_a_non_canonical_id_is_refused(owner, connect_socket):
    room = f"request:{create_request(owner).id.replace('-', '')}"

    assert connect_socket(owner).call("join", room) == {"ok": False}


def test_town_event_stays_in_its_town(owner, manager, connect_socket):
    outsider = Community().owner
    socket, outsider_socket = connect_socket(owner), connect_socket(outsider)

    manager.post("/posts", {"title": "A", "body": "B"})
    send_notification(outsider.user)

    wait_until(lambda: "post:new" in socket.event_names and outsider_socket.events)
    assert outsider_socket.event_names == ["notification:new"]


def test_sign_out_closes_the_socket_of_that_session_only(owner, connect_socket):
    socket, second_socket = connect_socket(owner), connect_socket(sign_in(owner.user))

    owner.post("/auth/sign-out")

    wait_until(lambda: not socket.connected)
    assert second_socket.call("join", f"user:{owner.id}") == {"ok": True}
