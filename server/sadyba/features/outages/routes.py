from uuid import UUID

from sadyba.core.access import COMMUNITY, GUARDS, MANAGERS, Actor
from sadyba.core.db.pagination import Page
from sadyba.core.http.router import Router
from sadyba.features.outages import operations, queries
from sadyba.features.outages.schemas import (
    OutageCreate,
    OutageListQuery,
    OutageResponse,
    OutageStreetsResponse,
    OutageUpdate,
)

READERS = COMMUNITY | GUARDS

routes = Router("outages")


@routes.get("/outages", access=READERS)
def list_outages(actor: Actor, query: OutageListQuery) -> Page[OutageResponse]:
    """By start time: earliest first with `period=active`, otherwise latest first."""
    return queries.list_outages(actor, query)


@routes.post("/outages", access=MANAGERS, status=201)
def create_outage(actor: Actor, json: OutageCreate) -> OutageResponse:
    return queries.get_outage(actor, operations.create_outage(actor, json))


@routes.get("/outages/streets", access=MANAGERS)
def list_outage_streets(actor: Actor) -> OutageStreetsResponse:
    """The streets of the house register, which an outage can name."""
    return OutageStreetsResponse(streets=queries.list_streets(actor))


@routes.get("/outages/<uuid:outage_id>", access=READERS)
def get_outage(actor: Actor, outage_id: UUID) -> OutageResponse:
    return queries.get_outage(actor, outage_id)


@routes.patch("/outages/<uuid:outage_id>", access=MANAGERS, scope=operations.load_outage)
def update_outage(actor: Actor, outage_id: UUID, json: OutageUpdate) -> OutageResponse:
    operations.update_outage(actor, outage_id, json)
    return queries.get_outage(actor, outage_id)


@routes.post("/outages/<uuid:outage_id>/end", access=MANAGERS, scope=operations.load_outage)
def end_outage(actor: Actor, outage_id: UUID) -> OutageResponse:
    """End a current outage, or cancel a planned one."""
    operations.end_outage(actor, outage_id)
    return queries.get_outage(actor, outage_id)
