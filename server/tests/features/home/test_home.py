import pytest

from tests.features.alarms.factories import IncidentFactory
from tests.features.bills.factories import BillFactory
from tests.features.events.factories import EventFactory
from tests.features.notifications.factories import send_notification
from tests.features.outages.factories import OutageFactory
from tests.features.polls.factories import create_poll
from tests.features.posts.factories import PostFactory
from tests.features.service_requests.factories import create_request, send_message
from tests.support.recorders import record_statements


def get_home(client):
    response = client.get("/home")
    assert response.status_code == 200, response.json
    return response.json


def test_home_names_the_house(house, resident):
    assert get_home(resident)["house"] == {"id": str(house.id), "number": "12"}


def test_home_counts_unread_posts(resident, manager):
    PostFactory(author=manager.user)

    assert get_home(resident)["unreadPostCount"] == 1


def test_home_counts_unread_notifications(resident):
    send_notification(resident.user)

    assert get_home(resident)["unreadNotificationCount"] == 1


def test_home_counts_open_requests_and_their_replies(resident, neighbour, manager):
    send_message(manager, create_request(resident))
    create_request(neighbour)

    requests = get_home(resident)["requests"]

    assert (requests["openCount"], requests["unreadReplyCount"]) == (1, 1)


def test_home_sums_the_due_bills_of_the_house(community, house, resident):
    BillFactory.create_batch(2, house=house, amount=150)
    BillFactory(house=community.neighbour_house)

    assert get_home(resident)["bills"]["dueAmount"] == 300


def test_home_has_the_next_event(town, resident):
    EventFactory(town=town)

    assert [get_home(resident)["nextEvent"]] == resident.list_items("/events")


def test_home_counts_the_polls_that_await_the_caller(owner, resident, manager):
    create_poll(manager, perHouse=True)

    assert [get_home(client)["pendingPollCount"] for client in (owner, resident)] == [1, 0]


def test_home_has_the_current_outage(town, resident):
    outage = OutageFactory(town=town)

    assert get_home(resident)["outages"] == [resident.get(f"/outages/{outage.id}").json]


def test_active_alarm_is_shown_only_to_its_household(house, resident, neighbour):
    incident = IncidentFactory(house=house)

    assert get_home(resident)["alarm"]["activeIncident"]["id"] == str(incident.id)
    assert get_home(neighbour)["alarm"]["activeIncident"] is None


def test_resident_gets_no_manager_parts(owner):
    home = get_home(owner)

    assert (home["queues"], home["setup"]) == (None, None)


def test_guard_gets_no_community_parts(town, guard):
    EventFactory(town=town)
    OutageFactory(town=town)

    home = get_home(guard)

    assert (home["nextEvent"], home["outages"], home["requests"]) == (None, [], None)


@pytest.mark.parametrize("path", ["/home", "/home/services", "/home/security"])
@pytest.mark.parametrize("member_name", ["owner", "resident", "manager"])
def test_route_runs_one_statement_after_authentication(path, member_name, community):
    client = getattr(community, member_name)

    with record_statements() as statements:
        client.get(path)

    assert len(statements) == 2
