from functools import partial

import pytest

from sadyba.core.access import Role
from sadyba.features.alarms.models import SecurityEventType
from tests.features.alarms.factories import IncidentFactory, send_hub_report
from tests.features.households.factories import sell_house
from tests.support.client import run_concurrently, sign_in
from tests.support.factories import HouseFactory, UserFactory

NOTE = {"note": "A cat set it off"}


@pytest.fixture
def incident_path(house):
    return f"/security/events/{IncidentFactory(house=house).id}"


def create_offline_incidents(town, count):
    for _index in range(count):
        IncidentFactory(house=HouseFactory(town=town), type=SecurityEventType.OFFLINE)


def test_open_list_has_panics_then_alarms_then_tampering(house, guard):
    for type_name in ("alarm", "panic", "tamper", "alarm"):
        IncidentFactory(house=house, type=SecurityEventType(type_name))

    first_page = guard.get("/security/open-incidents?limit=2").json
    second_page = guard.list_items("/security/open-incidents", cursor=first_page["nextCursor"])

    types = [item["type"] for item in first_page["items"] + second_page]
    assert types == ["panic", "alarm", "alarm", "tamper"]


def test_300_offline_hubs_make_one_group_beside_the_panic(town, house, guard):
    IncidentFactory(house=house, type=SecurityEventType.PANIC)
    create_offline_incidents(town, 300)

    open_incidents = guard.get("/security/open-incidents").json

    assert [item["type"] for item in open_incidents["items"]] == ["panic"]
    assert open_incidents["offlineHubs"]["count"] == 300


def test_resolving_the_offline_group_leaves_other_incidents_open(town, incident_path, guard):
    create_offline_incidents(town, 3)

    guard.post("/security/offline-hubs/resolve", NOTE)

    assert [item["type"] for item in guard.list_items("/security/events", resolved=False)] == [
        "alarm"
    ]


def test_household_sees_that_a_guard_is_responding(incident_path, owner, guard):
    guard.post(f"{incident_path}/acknowledge")

    assert owner.get("/alarm").json["activeIncident"]["status"] == "acknowledged"
    assert owner.list_items("/notifications")[0]["body"] == "A guard is responding."


def test_guards_who_respond_together_see_one_responder(incident_path, town, owner):
    guards = [sign_in(UserFactory(town=town, role=Role.GUARD)) for _index in range(5)]

    responses = run_concurrently(
        [partial(guard.post, f"{incident_path}/acknowledge") for guard in guards]
    )

    assert len({response.json["acknowledgedByName"] for response in responses}) == 1
    assert len(owner.list_items("/notifications")) == 1


def test_resolved_incident_moves_to_the_history(incident_path, guard):
    guard.post(f"{incident_path}/resolve", NOTE)

    [incident] = guard.list_items("/security/events", resolved=True)
    assert incident["resolutionNote"] == NOTE["note"]
    assert guard.list_items("/security/open-incidents") == []


def test_second_resolution_keeps_the_first_note(incident_path, guard):
    guard.post(f"{incident_path}/resolve", NOTE)

    response = guard.post(f"{incident_path}/resolve", {"note": "Another"})

    assert response.json["resolutionNote"] == NOTE["note"]


def test_resolution_needs_a_note(incident_path, guard):
    assert guard.post(f"{incident_path}/resolve", {"note": " "}).status_code == 422


@pytest.mark.parametrize(("length", "status_code"), [(1000, 200), (1001, 422)])
def test_resolution_note_length_is_limited(incident_path, guard, length, status_code):
    assert guard.post(f"{incident_path}/resolve", {"note": "Я" * length}).status_code == status_code


def test_manager_cannot_resolve(incident_path, manager):
    assert manager.post(f"{incident_path}/resolve", NOTE).status_code == 403


def test_false_alarm_stays_open_for_the_guard(incident_path, owner, guard):
    owner.post(f"{incident_path}/false-alarm")

    [incident] = guard.list_items("/security/open-incidents")
    assert incident["falseAlarmAt"] is not None


def test_repeated_false_alarm_notifies_the_guard_once(incident_path, owner, guard):
    for _index in range(2):
        owner.post(f"{incident_path}/false-alarm")

    assert len(guard.list_items("/notifications")) == 1


def test_offline_hub_cannot_be_a_false_alarm(house, owner):
    incident = IncidentFactory(house=house, type=SecurityEventType.OFFLINE)

    assert owner.post(f"/security/events/{incident.id}/false-alarm").status_code == 409


def test_guard_gets_the_households_phones_with_the_caller_first(owner, resident, neighbour, guard):
    for client, phone in ((owner, "+380671"), (resident, "+380672"), (neighbour, "+380673")):
        client.patch("/me", {"phone": phone})

    resident.post("/security/panic", {})

    [incident] = guard.list_items("/security/open-incidents")
    assert [contact["phone"] for contact in incident["contacts"]] == ["+380672", "+380671"]


def test_guard_loses_the_phones_once_the_incident_is_resolved(incident_path, owner, guard):
    owner.patch("/me", {"phone": "+380671"})

    assert guard.post(f"{incident_path}/resolve", NOTE).json["contacts"] == []


@pytest.mark.parametrize("login", ["manager", "guard"])
def test_staff_see_no_mode_changes(community, house, owner, login):
    send_hub_report(house, "mode_changed", mode="disarmed")
    [event] = owner.list_items("/security/events")
    client = getattr(community, login)

    assert client.list_items("/security/events") == []
    assert client.get(f"/security/events/{event['id']}").status_code == 404


def test_next_household_sees_no_earlier_events(incident_path, house, manager):
    buyer = sell_house(manager, house)

    assert buyer.list_items("/security/events") == []
    assert buyer.get("/alarm").json["activeIncident"] is None


def test_earlier_incident_does_not_reveal_the_next_households_phones(
    incident_path, house, manager, guard
):
    sell_house(manager, house, phone="+380 67 000 00 09")

    assert guard.get(incident_path).json["contacts"] == []
