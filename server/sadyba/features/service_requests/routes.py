from uuid import UUID

from flask import Response

from sadyba.core.access import GUARDS, HOUSEHOLD, MANAGERS, TECHNICIANS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.service_requests import deadlines, messages, operations, queries, statuses
from sadyba.features.service_requests.report import (
    RequestReportQuery,
    RequestReportResponse,
    get_report,
)
from sadyba.features.service_requests.report_export import export_report
from sadyba.features.service_requests.schemas import (
    MessageCreate,
    MessageResponse,
    RequestAssigneeUpdate,
    RequestCreate,
    RequestDeadlineUpdate,
    RequestDetailResponse,
    RequestListQuery,
    RequestParentUpdate,
    RequestPriorityUpdate,
    RequestRatingUpdate,
    RequestResponse,
    RequestStatusUpdate,
)
from sadyba.features.service_requests.scopes import load_request

AUTHORS = HOUSEHOLD | MANAGERS | GUARDS
PARTICIPANTS = AUTHORS | TECHNICIANS

routes = Router("service_requests")


@routes.get("/requests", access=PARTICIPANTS)
def list_requests(actor: Actor, query: RequestListQuery) -> Page[RequestResponse]:
    """The most recently updated first. Staff get open work late first, then urgent."""
    return queries.list_requests(actor, query)


@routes.post("/requests", access=AUTHORS, status=201)
def create_request(actor: Actor, json: RequestCreate) -> RequestDetailResponse:
    """A household's request is for its house, and a guard's for a common area."""
    return queries.get_request(actor, operations.create_request(actor, json))


@routes.get("/requests/report", access=MANAGERS)
def get_request_report(actor: Actor, query: RequestReportQuery) -> RequestReportResponse:
    """The figures of the requests received in `period`, by default the current month."""
    return get_report(actor, query)


@routes.get("/requests/report/export", access=MANAGERS)
def export_request_report(actor: Actor, query: RequestReportQuery) -> Response:
    """The same figures as an XLSX workbook."""
    return export_report(get_report(actor, query))


@routes.get("/requests/<uuid:request_id>", access=PARTICIPANTS)
def get_request(actor: Actor, request_id: UUID) -> RequestDetailResponse:
    return queries.get_request(actor, request_id)


@routes.put("/requests/<uuid:request_id>/status", access=PARTICIPANTS)
def update_request_status(
    actor: Actor, request_id: UUID, json: RequestStatusUpdate
) -> RequestDetailResponse:
    """Resolving a job resolves the requests that are linked to it."""
    statuses.update_status(actor, request_id, json.status)
    return queries.get_request(actor, request_id)


@routes.put("/requests/<uuid:request_id>/assignee", access=MANAGERS, scope=load_request)
def assign_request(
    actor: Actor, request_id: UUID, json: RequestAssigneeUpdate
) -> RequestDetailResponse:
    operations.assign_request(actor, request_id, json.assignee_id)
    return queries.get_request(actor, request_id)


@routes.put("/requests/<uuid:request_id>/priority", access=MANAGERS, scope=load_request)
def update_request_priority(
    actor: Actor, request_id: UUID, json: RequestPriorityUpdate
) -> RequestDetailResponse:
    deadlines.update_priority(actor, request_id, json.priority)
    return queries.get_request(actor, request_id)


@routes.put("/requests/<uuid:request_id>/deadline", access=MANAGERS, scope=load_request)
def move_request_deadline(
    actor: Actor, request_id: UUID, json: RequestDeadlineUpdate
) -> RequestDetailResponse:
    deadlines.move_deadline(actor, request_id, json)
    return queries.get_request(actor, request_id)


@routes.put("/requests/<uuid:request_id>/parent", access=MANAGERS, scope=load_request)
def link_request(
    actor: Actor, request_id: UUID, json: RequestParentUpdate
) -> RequestDetailResponse:
    """Adds the request to the job of `parentId`. Null makes it a job of its own."""
    operations.link_request(actor, request_id, json.parent_id)
    return queries.get_request(actor, request_id)


@routes.put("/requests/<uuid:request_id>/rating", access=HOUSEHOLD, scope=load_request)
def rate_request(
    actor: Actor, request_id: UUID, json: RequestRatingUpdate
) -> RequestDetailResponse:
    operations.rate_request(actor, request_id, json)
    return queries.get_request(actor, request_id)


@routes.post("/requests/<uuid:request_id>/read", access=PARTICIPANTS)
def mark_request_read(actor: Actor, request_id: UUID) -> None:
    messages.mark_request_read(actor, request_id)


@routes.get("/requests/<uuid:request_id>/messages", access=PARTICIPANTS)
def list_messages(actor: Actor, request_id: UUID, query: PageQuery) -> Page[MessageResponse]:
    """Newest first. The oldest is the request's description with its attachments."""
    return messages.list_messages(actor, request_id, query)


@routes.post("/requests/<uuid:request_id>/messages", access=PARTICIPANTS, status=201)
def create_message(actor: Actor, request_id: UUID, json: MessageCreate) -> MessageResponse:
    return messages.get_own_message(actor, messages.create_message(actor, request_id, json))
