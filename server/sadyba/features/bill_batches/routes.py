from uuid import UUID

from sadyba.core.access import OFFICE, Actor
from sadyba.core.db.pagination import Page
from sadyba.core.http.deadline import UPLOAD_TIMEOUT_SECONDS
from sadyba.core.http.router import Router
from sadyba.features.bill_batches import operations, queries
from sadyba.features.bill_batches.schemas import (
    BillBatchListQuery,
    BillBatchResponse,
    BillBatchUpdate,
)

routes = Router("bill_batches")


@routes.get("/bill-batches", access=OFFICE)
def list_bill_batches(actor: Actor, query: BillBatchListQuery) -> Page[BillBatchResponse]:
    """The published billing runs and bill imports, latest first."""
    return queries.list_batches(actor, query)


@routes.get("/bill-batches/<uuid:batch_id>", access=OFFICE)
def get_bill_batch(actor: Actor, batch_id: UUID) -> BillBatchResponse:
    return queries.get_batch(actor, batch_id)


@routes.patch(
    "/bill-batches/<uuid:batch_id>", access=OFFICE, timeout_seconds=UPLOAD_TIMEOUT_SECONDS
)
def update_bill_batch(actor: Actor, batch_id: UUID, json: BillBatchUpdate) -> BillBatchResponse:
    """Moves the due date of the bills that the batch created."""
    operations.update_batch(actor, batch_id, json)
    return queries.get_batch(actor, batch_id)


@routes.post(
    "/bill-batches/<uuid:batch_id>/undo", access=OFFICE, timeout_seconds=UPLOAD_TIMEOUT_SECONDS
)
def undo_bill_batch(actor: Actor, batch_id: UUID) -> BillBatchResponse:
    """Cancels its bills and credits, and reverts its corrections. Payments become credit."""
    operations.undo_batch(actor, batch_id)
    return queries.get_batch(actor, batch_id)
