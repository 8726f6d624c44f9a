from uuid import UUID

from sadyba.core.access import HOUSEHOLD, OFFICE, Actor
from sadyba.core.db.pagination import Page
from sadyba.core.http.router import Router
from sadyba.features.bills import operations, queries, totals
from sadyba.features.bills.schemas import (
    BillCreate,
    BillDetailResponse,
    BillListQuery,
    BillOverviewResponse,
    BillResponse,
    BillTotalsQuery,
    BillTotalsResponse,
    BillUpdate,
)

READERS = HOUSEHOLD | OFFICE

routes = Router("bills")


@routes.get("/bills", access=READERS)
def list_bills(actor: Actor, query: BillListQuery) -> Page[BillResponse]:
    """By house number with `period`, otherwise the latest period first.

    Void bills are listed only for the office, with `status=void`.
    """
    return queries.list_bills(actor, query)


@routes.post("/bills", access=OFFICE, status=201)
def create_bill(actor: Actor, json: BillCreate) -> BillDetailResponse:
    return queries.get_bill(actor, operations.create_bill(actor, json))


@routes.get("/bills/overview", access=HOUSEHOLD)
def get_bill_overview(actor: Actor) -> BillOverviewResponse:
    return totals.get_overview(actor)


@routes.get("/bills/totals", access=OFFICE)
def get_bill_totals(actor: Actor, query: BillTotalsQuery) -> BillTotalsResponse:
    return totals.get_month_totals(actor, query)


@routes.get("/bills/<uuid:bill_id>", access=READERS)
def get_bill(actor: Actor, bill_id: UUID) -> BillDetailResponse:
    return queries.get_bill(actor, bill_id)


@routes.patch("/bills/<uuid:bill_id>", access=OFFICE, scope=operations.load_bill)
def update_bill(actor: Actor, bill_id: UUID, json: BillUpdate) -> BillDetailResponse:
    operations.update_bill(actor, bill_id, json)
    return queries.get_bill(actor, bill_id)


@routes.post("/bills/<uuid:bill_id>/void", access=OFFICE, scope=operations.load_bill)
def void_bill(actor: Actor, bill_id: UUID) -> BillDetailResponse:
    operations.void_bill(actor, bill_id)
    return queries.get_bill(actor, bill_id)
