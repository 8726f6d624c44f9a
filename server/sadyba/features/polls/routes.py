from uuid import UUID

from flask import Response

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor
from sadyba.core.db.pagination import Page
from sadyba.core.http.router import Router
from sadyba.documents.pdf import build_pdf, send_pdf
from sadyba.features.polls import operations, queries
from sadyba.features.polls.results import build_result_document
from sadyba.features.polls.schemas import (
    PollCreate,
    PollListQuery,
    PollResponse,
    PollStatusUpdate,
    PollUpdate,
    VoteUpdate,
)

READERS = HOUSEHOLD | MANAGERS

routes = Router("polls")


@routes.get("/polls", access=READERS)
def list_polls(actor: Actor, query: PollListQuery) -> Page[PollResponse]:
    """By closing time: soonest first with `status=open`, otherwise latest first."""
    return queries.list_polls(actor, query)


@routes.post("/polls", access=MANAGERS, status=201)
def create_poll(actor: Actor, json: PollCreate) -> PollResponse:
    return queries.get_poll(actor, operations.create_poll(actor, json))


@routes.get("/polls/<uuid:poll_id>", access=READERS)
def get_poll(actor: Actor, poll_id: UUID) -> PollResponse:
    return queries.get_poll(actor, poll_id)


@routes.get("/polls/<uuid:poll_id>/result", access=READERS)
def export_poll_result(actor: Actor, poll_id: UUID) -> Response:
    """A PDF of a closed poll's totals, in the caller's language."""
    document = build_result_document(actor, queries.get_poll(actor, poll_id))
    return send_pdf(build_pdf([document]), "poll-result.pdf")


@routes.patch("/polls/<uuid:poll_id>", access=MANAGERS, scope=operations.load_poll)
def update_poll(actor: Actor, poll_id: UUID, json: PollUpdate) -> PollResponse:
    operations.update_poll(actor, poll_id, json)
    return queries.get_poll(actor, poll_id)


@routes.delete("/polls/<uuid:poll_id>", access=MANAGERS, scope=operations.load_poll)
def delete_poll(actor: Actor, poll_id: UUID) -> None:
    operations.delete_poll(actor, poll_id)


@routes.put("/polls/<uuid:poll_id>/status", access=MANAGERS, scope=operations.load_poll)
def update_poll_status(actor: Actor, poll_id: UUID, json: PollStatusUpdate) -> PollResponse:
    if json.status == "open":
        operations.open_poll(actor, poll_id)
    else:
        operations.close_poll(actor, poll_id)
    return queries.get_poll(actor, poll_id)


@routes.put("/polls/<uuid:poll_id>/vote", access=HOUSEHOLD, scope=operations.load_poll)
def cast_vote(actor: Actor, poll_id: UUID, json: VoteUpdate) -> PollResponse:
    operations.cast_vote(actor, poll_id, json.option_id)
    return queries.get_poll(actor, poll_id)
