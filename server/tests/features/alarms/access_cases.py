from sadyba.core.db.database import db
from sadyba.features.alarms.models import SecurityEventType
from tests.features.alarms.factories import IncidentFactory, confirm_command
from tests.support.access import HOUSE_12, RESIDENTS, AccessCase
from tests.support.shared_stubs import start_shared_stub

STAFF = ("guard", "manager")


def create_incident(community):
    return IncidentFactory(house=community.house)


def create_offline_incident(community):
    return IncidentFactory(house=community.house, type=SecurityEventType.OFFLINE)


def connect_hub(community):
    community.town.hub_gateway_url = start_shared_stub(confirm_command)
    community.house.alarm_hub_id = "hub-12"
    db.session.commit()


def get_house(community):
    return community.house


def build_command(_record):
    return {"json": {"mode": "armed"}}


def build_resolution(_incident):
    return {"json": {"note": "Checked"}}


CASES = [
    AccessCase("getSiaAccount", ("manager",), get_house),
    AccessCase("issueSiaKey", ("manager",), get_house),
    AccessCase("deleteSiaAccount", ("manager",), get_house),
    AccessCase("getAlarmState", HOUSE_12, create_incident),
    AccessCase("sendAlarmCommand", RESIDENTS, connect_hub, build_request=build_command),
    AccessCase("createPanic", RESIDENTS, build_request=lambda _record: {"json": {}}),
    AccessCase("listSecurityEvents", (*HOUSE_12, *STAFF), create_incident),
    AccessCase("getSecurityEvent", (*HOUSE_12, *STAFF), create_incident),
    AccessCase("acknowledgeIncident", ("guard",), create_incident),
    AccessCase("resolveIncident", ("guard",), create_incident, build_request=build_resolution),
    AccessCase("reportFalseAlarm", HOUSE_12, create_incident),
    AccessCase("listOpenIncidents", STAFF, create_incident),
    AccessCase("listOfflineHubs", STAFF, create_offline_incident),
    AccessCase("resolveOfflineHubs", ("guard",), build_request=build_resolution),
]
