from uuid import UUID

from sadyba.core.access import GUARDS, HOUSEHOLD, Actor
from sadyba.core.db.pagination import Page
from sadyba.core.http.router import Router
from sadyba.features.entry_requests import operations, queries
from sadyba.features.entry_requests.operations import load_entry_request
from sadyba.features.entry_requests.schemas import (
    EntryRequestCreate,
    EntryRequestDecision,
    EntryRequestListQuery,
    EntryRequestResponse,
)

READERS = HOUSEHOLD | GUARDS

routes = Router("entry_requests")


@routes.get("/entry-requests", access=READERS)
def list_entry_requests(actor: Actor, query: EntryRequestListQuery) -> Page[EntryRequestResponse]:
    """Newest first."""
    return queries.list_entry_requests(actor, query)


@routes.post("/entry-requests", access=GUARDS, status=201)
def create_entry_request(actor: Actor, json: EntryRequestCreate) -> EntryRequestResponse:
    return queries.get_entry_request(actor, operations.create_entry_request(actor, json))


@routes.get("/entry-requests/<uuid:request_id>", access=READERS)
def get_entry_request(actor: Actor, request_id: UUID) -> EntryRequestResponse:
    return queries.get_entry_request(actor, request_id)


@routes.put(
    "/entry-requests/<uuid:request_id>/decision", access=HOUSEHOLD, scope=load_entry_request
)
def decide_entry_request(
    actor: Actor, request_id: UUID, json: EntryRequestDecision
) -> EntryRequestResponse:
    """The first answer wins. A later one is a 409 that names who answered."""
    operations.decide_entry_request(actor, request_id, approved=json.approved)
    return queries.get_entry_request(actor, request_id)


@routes.post("/entry-requests/<uuid:request_id>/cancel", access=GUARDS, scope=load_entry_request)
def cancel_entry_request(actor: Actor, request_id: UUID) -> EntryRequestResponse:
    operations.cancel_entry_request(actor, request_id)
    return queries.get_entry_request(actor, request_id)
