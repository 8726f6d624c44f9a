from sadyba.core.messaging.realtime import get_publisher, get_town_room
from tests.features.alarms.factories import send_hub_report
from tests.support.access import EVERYONE
from tests.support.live_server import wait_until


def connect_everyone(community, connect_socket):
    return {login: connect_socket(getattr(community, login)) for login in EVERYONE}


def list_recipients(town, sockets, event_name):
    """Return the logins that received `event_name`, once all earlier events have arrived."""
    get_publisher().emit("barrier", {}, to=get_town_room(town.id))
    wait_until(lambda: all("barrier" in socket.event_names for socket in sockets.values()))
    return {login for login, socket in sockets.items() if event_name in socket.event_names}


def test_only_the_household_receives_a_confirmed_command(community, hub, owner, connect_socket):
    sockets = connect_everyone(community, connect_socket)

    owner.post("/alarm/command", {"mode": "disarmed"})

    assert list_recipients(community.town, sockets, "alarm:state") == {"owner", "resident"}


def test_mode_report_sends_nothing_outside_the_household(community, house, connect_socket):
    sockets = connect_everyone(community, connect_socket)

    send_hub_report(house, "mode_changed", mode="disarmed")

    assert list_recipients(community.town, sockets, "alarm:state") == {"owner", "resident"}
    for login in ("neighbour", "manager", "guard"):
        assert sockets[login].event_names == ["barrier"]


def test_incident_reaches_everyone_but_the_neighbour(community, house, connect_socket):
    sockets = connect_everyone(community, connect_socket)

    send_hub_report(house, "alarm")

    recipients = list_recipients(community.town, sockets, "incident:changed")
    assert recipients == {"owner", "resident", "manager", "guard"}
