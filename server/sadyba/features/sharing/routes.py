from uuid import UUID

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.sharing import operations, queries
from sadyba.features.sharing.schemas import (
    BorrowCreate,
    BorrowListQuery,
    BorrowResponse,
    BorrowStatusUpdate,
    BusyPeriodResponse,
    SharedItemCreate,
    SharedItemResponse,
    SharedItemUpdate,
)

READERS = HOUSEHOLD | MANAGERS

routes = Router("sharing")


@routes.get("/shared-items", access=READERS)
def list_shared_items(actor: Actor, query: PageQuery) -> Page[SharedItemResponse]:
    """In order of creation. Only managers get the inactive ones."""
    return queries.list_shared_items(actor, query)


@routes.post("/shared-items", access=MANAGERS, status=201)
def create_shared_item(actor: Actor, json: SharedItemCreate) -> SharedItemResponse:
    return queries.get_shared_item(actor, operations.create_shared_item(actor, json))


@routes.get("/shared-items/<uuid:item_id>", access=READERS)
def get_shared_item(actor: Actor, item_id: UUID) -> SharedItemResponse:
    return queries.get_shared_item(actor, item_id)


@routes.patch("/shared-items/<uuid:item_id>", access=MANAGERS, scope=operations.load_shared_item)
def update_shared_item(actor: Actor, item_id: UUID, json: SharedItemUpdate) -> SharedItemResponse:
    operations.update_shared_item(actor, item_id, json)
    return queries.get_shared_item(actor, item_id)


@routes.get("/shared-items/<uuid:item_id>/busy-periods", access=READERS)
def list_busy_periods(actor: Actor, item_id: UUID, query: PageQuery) -> Page[BusyPeriodResponse]:
    """The item's approved, unreturned borrows, earliest first, without their borrowers."""
    return queries.list_busy_periods(actor, item_id, query)


@routes.get("/borrows", access=READERS)
def list_borrows(actor: Actor, query: BorrowListQuery) -> Page[BorrowResponse]:
    """Latest start first when unfiltered or `closed`, otherwise earliest first."""
    return queries.list_borrows(actor, query)


@routes.post("/borrows", access=HOUSEHOLD, status=201)
def create_borrow(actor: Actor, json: BorrowCreate) -> BorrowResponse:
    return queries.get_borrow(actor, operations.create_borrow(actor, json))


@routes.get("/borrows/<uuid:borrow_id>", access=READERS)
def get_borrow(actor: Actor, borrow_id: UUID) -> BorrowResponse:
    return queries.get_borrow(actor, borrow_id)


@routes.put("/borrows/<uuid:borrow_id>/status", access=READERS)
def set_borrow_status(actor: Actor, borrow_id: UUID, json: BorrowStatusUpdate) -> BorrowResponse:
    """The borrower may only cancel."""
    operations.set_borrow_status(actor, borrow_id, json)
    return queries.get_borrow(actor, borrow_id)
