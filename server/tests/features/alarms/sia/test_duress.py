import pytest

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.core.messaging.realtime import get_household_room
from sadyba.features.accounts.models import User
from tests.features.notifications.factories import list_notification_titles
from tests.support.client import sign_in
from tests.support.factories import UserFactory
from tests.support.recorders import run_due_jobs


@pytest.fixture
def duress(socket_events, security_company, sia_hub, guard):
    socket_events.clear()
    sia_hub.send_data("Nri1/HA501")
    run_due_jobs()
    return guard.get("/security/open-incidents").json["items"][0]


@pytest.mark.parametrize("path", ["/alarm", "/home", "/home/security", "/security/events"])
def test_household_reads_no_duress(duress, owner, path):
    response = owner.get(path)

    assert response.status_code == 200
    assert duress["id"] not in response.text


def test_household_cannot_open_duress(duress, owner):
    assert owner.get(f"/security/events/{duress['id']}").status_code == 404


def test_handling_duress_sends_the_household_nothing(duress, community, guard, socket_events):
    guard.post(f"/security/events/{duress['id']}/acknowledge")
    guard.post(f"/security/events/{duress['id']}/resolve", {"note": "Police came"})

    rooms = {room for event in socket_events for room in event.rooms}
    assert get_household_room(community.house.household_id) not in rooms
    assert community.owner.get("/notifications").json["items"] == []
    assert community.owner.get("/security/events").json["items"] == []


def test_duress_reaches_the_company(duress, security_company):
    [request] = security_company.requests

    assert (request.json["type"], request.json["data"]["kind"]) == ("security.panic", "duress")


def test_guard_gets_no_number_to_call(community, duress):
    assert duress["contacts"] == []


@pytest.mark.parametrize(("data", "has_contacts"), [("BA1", True), ("BA1/HA501", False)])
def test_other_incident_has_no_number_to_call_during_duress(
    sia_hub, guard, house, data, has_contacts
):
    UserFactory(house=house, phone="+380501234567")

    sia_hub.send_data(f"Nri1/{data}")

    incidents = guard.get("/security/open-incidents").json["items"]
    assert any(incident["contacts"] for incident in incidents) is has_contacts


def test_manager_who_lives_in_the_house_sees_no_duress(duress, manager, resident):
    assert len(manager.get("/security/open-incidents").json["items"]) == 1
    users = {user.role: user for user in db.session.query(User)}
    users[Role.RESIDENT].account_id = users[Role.MANAGER].account_id
    db.session.commit()

    assert manager.get("/security/open-incidents").json["items"] == []


def test_guard_who_lives_in_the_house_is_not_notified(sia_hub, guard, house, town):
    other_guard = sign_in(UserFactory(town=town, role=Role.GUARD))
    UserFactory(house=house, account=guard.user.account)

    sia_hub.send_data("Nri1/HA501")

    assert list_notification_titles(guard) == []
    assert list_notification_titles(other_guard) == ["Duress · House 12"]


def test_only_guard_is_notified_even_of_their_own_house(sia_hub, guard, house):
    UserFactory(house=house, account=guard.user.account)

    sia_hub.send_data("Nri1/HA501")

    assert list_notification_titles(guard) == ["Duress · House 12"]
