from sadyba.core.time.clock import get_now
from sadyba.features.alarms.models import SecurityEventType
from sadyba.features.alarms.summary import AlarmSummaryResponse, select_alarm_summary
from tests.features.alarms.factories import IncidentFactory
from tests.support.summaries import fetch_summary


def get_summary(client):
    summary = fetch_summary(client, select_alarm_summary)
    return AlarmSummaryResponse.model_validate(summary)


def test_household_gets_its_most_urgent_incident(house, owner):
    panic = IncidentFactory(house=house, type=SecurityEventType.PANIC)
    IncidentFactory(house=house)

    assert get_summary(owner).active_incident.id == panic.id


def test_offline_hub_and_resolved_alarm_are_not_active(house, owner):
    IncidentFactory(house=house, type=SecurityEventType.OFFLINE)
    IncidentFactory(house=house, resolved_at=get_now())

    assert get_summary(owner).active_incident is None


def test_neighbour_gets_nothing(house, neighbour):
    IncidentFactory(house=house)

    assert get_summary(neighbour).model_dump() == {"activeIncident": None, "openIncidentCount": 0}


def test_manager_counts_all_offline_hubs_as_one_incident(community, house, manager):
    IncidentFactory(house=house)
    IncidentFactory(house=house, resolved_at=get_now())
    for offline_house in (house, community.neighbour_house):
        IncidentFactory(house=offline_house, type=SecurityEventType.OFFLINE)

    assert get_summary(manager).open_incident_count == 2
