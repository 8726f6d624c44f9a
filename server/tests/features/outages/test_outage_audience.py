from datetime import timedelta

import pytest

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.outages.tasks import end_expired_outages
from tests.features.notifications.factories import list_notification_titles
from tests.features.outages.factories import OutageFactory, build_outage_fields
from tests.support.recorders import run_periodic_task


@pytest.fixture(autouse=True)
def set_streets(community):
    community.house.street, community.neighbour_house.street = "Липова", "Озерна"
    db.session.commit()


def announce_outage(manager, **fields):
    return manager.post("/outages", build_outage_fields(**fields)).json


def test_named_street_and_guards_are_notified(manager, owner, neighbour, guard):
    announce_outage(manager, streets=["вул. липова"])

    assert list_notification_titles(owner) == list_notification_titles(guard) == ["Water outage"]
    assert list_notification_titles(neighbour) == []


def test_house_without_a_street_is_notified(manager, house, owner):
    house.street = None
    db.session.commit()

    announce_outage(manager, streets=["Озерна"])

    assert list_notification_titles(owner) == ["Water outage"]


def test_home_shows_only_the_outages_of_the_own_street(manager, owner, neighbour):
    announce_outage(manager, streets=["Липова"])

    assert [len(client.get("/home").json["outages"]) for client in (owner, neighbour)] == [1, 0]


def test_another_street_still_finds_the_outage_in_the_list(manager, neighbour):
    announce_outage(manager, streets=["вул. липова"])

    [outage] = neighbour.list_items("/outages")

    assert (outage["streets"], outage["affectsCaller"]) == (["Липова"], False)


def test_unknown_street_returns_422(manager):
    assert announce_outage(manager, streets=["Липва"])["code"] == "unknown_street"


def test_changing_the_streets_notifies_the_old_and_the_new(manager, owner, neighbour):
    outage = announce_outage(manager, streets=["Липова"])

    manager.patch(f"/outages/{outage['id']}", {"streets": ["Озерна"]})

    assert list_notification_titles(owner)[0] == "Water outage: update"
    assert list_notification_titles(neighbour) == ["Water outage: update"]


def test_streets_come_from_the_register(manager):
    assert manager.get("/outages/streets").json["streets"] == ["Липова", "Озерна"]


def test_outage_without_an_end_lasts_until_it_is_ended(manager, time_machine):
    announce_outage(manager, expectedEndAt=None)

    time_machine.move_to(get_now() + timedelta(days=5))
    run_periodic_task(end_expired_outages)

    [outage] = manager.list_items("/outages", period="active")
    assert (outage["status"], outage["expiresAt"]) == ("current", None)


def test_end_can_become_unknown(manager, owner, town):
    manager.patch(f"/outages/{OutageFactory(town=town).id}", {"expectedEndAt": None})

    assert "The end isn't known yet." in owner.list_items("/notifications")[0]["body"]


def test_correcting_the_start_of_a_running_outage_keeps_the_end_and_tells_nobody(manager, owner):
    outage = announce_outage(manager)
    starts_at = (get_now() - timedelta(hours=3)).isoformat()

    response = manager.patch(f"/outages/{outage['id']}", {"startsAt": starts_at})

    assert response.json["expectedEndAt"] == outage["expectedEndAt"]
    assert list_notification_titles(owner) == ["Water outage"]
