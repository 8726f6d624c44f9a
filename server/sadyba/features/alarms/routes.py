from uuid import UUID

from flask import request

from sadyba.core.access import COMMUNITY, GUARDS, HOUSEHOLD, MANAGERS, Actor, Anonymous
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.alarms import incidents, operations, panics, queries
from sadyba.features.alarms.incidents import load_incident
from sadyba.features.alarms.schemas import (
    AlarmCommandCreate,
    AlarmStateResponse,
    IncidentResolution,
    OpenIncidentsResponse,
    PanicCreate,
    SecurityEventListQuery,
    SecurityEventResponse,
    SiaAccountResponse,
    SiaCredentialsResponse,
)
from sadyba.features.alarms.sia import accounts
from sadyba.features.towns.operations import load_house
from sadyba.integrations.hub_gateway import HUB_TIMEOUT_SECONDS

STAFF = GUARDS | MANAGERS

# Leaves time to answer 504 after the wait for the hub.
COMMAND_TIMEOUT_SECONDS = HUB_TIMEOUT_SECONDS + 3

READERS = COMMUNITY | GUARDS

routes = Router("alarms")


@routes.get("/alarm", access=HOUSEHOLD)
def get_alarm_state(actor: Actor) -> AlarmStateResponse:
    return queries.get_alarm_state(actor)


@routes.post("/alarm/command", access=HOUSEHOLD, timeout_seconds=COMMAND_TIMEOUT_SECONDS)
def send_alarm_command(actor: Actor, json: AlarmCommandCreate) -> AlarmStateResponse:
    """Waits up to 15 s for the hub: 409 if it refuses, 504 if it is silent."""
    operations.send_command(actor, json.mode)
    return queries.get_alarm_state(actor)


@routes.post(
    "/security/panic", access=HOUSEHOLD, status=201, is_rate_limited=False, is_emergency=True
)
def create_panic(actor: Actor, json: PanicCreate) -> SecurityEventResponse:
    """A press while the same person's panic is unresolved alerts again and returns that panic."""
    return queries.get_event(actor, panics.create_panic(actor, json))


@routes.get("/security/events", access=READERS)
def list_security_events(
    actor: Actor, query: SecurityEventListQuery
) -> Page[SecurityEventResponse]:
    """A household's history, or the town's incidents for staff, newest first."""
    return queries.list_events(actor, query)


@routes.get("/security/events/<uuid:event_id>", access=READERS)
def get_security_event(actor: Actor, event_id: UUID) -> SecurityEventResponse:
    return queries.get_event(actor, event_id)


@routes.post(
    "/security/events/<uuid:event_id>/acknowledge",
    access=GUARDS,
    scope=load_incident,
    is_emergency=True,
)
def acknowledge_incident(actor: Actor, event_id: UUID) -> SecurityEventResponse:
    incidents.acknowledge_incident(actor, event_id)
    return queries.get_event(actor, event_id)


@routes.post("/security/events/<uuid:event_id>/resolve", access=GUARDS, scope=load_incident)
def resolve_incident(
    actor: Actor, event_id: UUID, json: IncidentResolution
) -> SecurityEventResponse:
    incidents.resolve_incident(actor, event_id, json.note)
    return queries.get_event(actor, event_id)


@routes.post("/security/events/<uuid:event_id>/false-alarm", access=HOUSEHOLD, scope=load_incident)
def report_false_alarm(actor: Actor, event_id: UUID) -> SecurityEventResponse:
    incidents.report_false_alarm(actor, event_id)
    return queries.get_event(actor, event_id)


@routes.get("/security/open-incidents", access=STAFF, is_emergency=True)
def list_open_incidents(actor: Actor, query: PageQuery) -> OpenIncidentsResponse:
    """Panics, alarms, then tampering, each newest first. Offline hubs are one group."""
    return queries.list_open_incidents(actor, query)


@routes.get("/security/offline-hubs", access=STAFF)
def list_offline_hubs(actor: Actor, query: PageQuery) -> Page[SecurityEventResponse]:
    """The incident of each hub that is offline, also if a guard has resolved it."""
    return queries.list_offline_hubs(actor, query)


@routes.post("/security/offline-hubs/resolve", access=GUARDS)
def resolve_offline_hubs(actor: Actor, json: IncidentResolution) -> None:
    incidents.resolve_offline_hubs(actor, json.note)


@routes.get("/houses/<uuid:house_id>/sia-account", access=MANAGERS, scope=load_house)
def get_sia_account(actor: Actor, house_id: UUID) -> SiaAccountResponse:
    """The state of the hub's DC-09 link, and what its installer enters except the key."""
    return accounts.get_account(actor, house_id)


@routes.post("/houses/<uuid:house_id>/sia-account", access=MANAGERS, scope=load_house, status=201)
def issue_sia_key(actor: Actor, house_id: UUID) -> SiaCredentialsResponse:
    """A repeat keeps the account and replaces the key."""
    return accounts.issue_key(actor, house_id)


@routes.delete("/houses/<uuid:house_id>/sia-account", access=MANAGERS, scope=load_house)
def delete_sia_account(actor: Actor, house_id: UUID) -> None:
    accounts.delete_account(actor, house_id)


@routes.post("/webhooks/hubs/<uuid:town_id>", access=Anonymous.SIGNED, status=200)
def receive_hub_webhook(town_id: UUID) -> None:
    operations.receive_hub_webhook(town_id, request.get_data())
