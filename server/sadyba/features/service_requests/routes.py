from uuid import UUID

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.service_requests import operations, queries
from sadyba.features.service_requests.schemas import (
    MessageCreate,
    MessageResponse,
    RequestAssigneeUpdate,
    RequestCreate,
    RequestDetailResponse,
    RequestListQuery,
    RequestResponse,
    RequestStatusUpdate,
)

PARTICIPANTS = HOUSEHOLD | MANAGERS

routes = Router("service_requests")


@routes.get("/requests", access=PARTICIPANTS)
def list_requests(actor: Actor, query: RequestListQuery) -> Page[RequestResponse]:
    """The most recently updated first. Filters combine."""
    return queries.list_requests(actor, query)


@routes.post("/requests", access=HOUSEHOLD, status=201)
def create_request(actor: Actor, json: RequestCreate) -> RequestDetailResponse:
    return queries.get_request(actor, operations.create_request(actor, json))


@routes.get("/requests/<uuid:request_id>", access=PARTICIPANTS)
def get_request(actor: Actor, request_id: UUID) -> RequestDetailResponse:
    return queries.get_request(actor, request_id)


@routes.put("/requests/<uuid:request_id>/status", access=PARTICIPANTS)
def update_request_status(
    actor: Actor, request_id: UUID, json: RequestStatusUpdate
) -> RequestDetailResponse:
    operations.update_status(actor, request_id, json.status)
    return queries.get_request(actor, request_id)


@routes.put("/requests/<uuid:request_id>/assignee", access=MANAGERS, scope=operations.load_request)
def assign_request(
    actor: Actor, request_id: UUID, json: RequestAssigneeUpdate
) -> RequestDetailResponse:
    operations.assign_request(actor, request_id, json.assignee_id)
    return queries.get_request(actor, request_id)


@routes.post("/requests/<uuid:request_id>/read", access=PARTICIPANTS)
def mark_request_read(actor: Actor, request_id: UUID) -> None:
    operations.mark_request_read(actor, request_id)


@routes.get("/requests/<uuid:request_id>/messages", access=PARTICIPANTS)
def list_messages(actor: Actor, request_id: UUID, query: PageQuery) -> Page[MessageResponse]:
    """Newest first. The oldest is the request's description with its attachments."""
    return queries.list_messages(actor, request_id, query)


@routes.post("/requests/<uuid:request_id>/messages", access=PARTICIPANTS, status=201)
def create_message(actor: Actor, request_id: UUID, json: MessageCreate) -> MessageResponse:
    return queries.get_own_message(actor, operations.create_message(actor, request_id, json))
