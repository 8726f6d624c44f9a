from uuid import UUID

from sadyba.core.access import HOUSEHOLD, MANAGERS, TECHNICIANS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.service_orders import operations, pricing, queries
from sadyba.features.service_orders.schemas import (
    ServiceItemCreate,
    ServiceItemResponse,
    ServiceItemUpdate,
    ServiceOrderAssigneeUpdate,
    ServiceOrderCreate,
    ServiceOrderListQuery,
    ServiceOrderResponse,
    ServiceOrderStatusUpdate,
    ServiceOrderTotal,
)

READERS = HOUSEHOLD | MANAGERS
PARTICIPANTS = READERS | TECHNICIANS

routes = Router("service_orders")


@routes.get("/service-items", access=READERS)
def list_service_items(actor: Actor, query: PageQuery) -> Page[ServiceItemResponse]:
    """By category, then in order of creation. Only managers get the inactive ones."""
    return queries.list_service_items(actor, query)


@routes.post("/service-items", access=MANAGERS, status=201)
def create_service_item(actor: Actor, json: ServiceItemCreate) -> ServiceItemResponse:
    return queries.get_service_item(actor, operations.create_service_item(actor, json))


@routes.get("/service-items/<uuid:item_id>", access=READERS)
def get_service_item(actor: Actor, item_id: UUID) -> ServiceItemResponse:
    return queries.get_service_item(actor, item_id)


@routes.patch("/service-items/<uuid:item_id>", access=MANAGERS, scope=operations.load_service_item)
def update_service_item(
    actor: Actor, item_id: UUID, json: ServiceItemUpdate
) -> ServiceItemResponse:
    operations.update_service_item(actor, item_id, json)
    return queries.get_service_item(actor, item_id)


@routes.get("/service-orders", access=PARTICIPANTS)
def list_service_orders(actor: Actor, query: ServiceOrderListQuery) -> Page[ServiceOrderResponse]:
    """Earliest slot first when filtered to open orders, otherwise latest first."""
    return queries.list_service_orders(actor, query)


@routes.post("/service-orders", access=HOUSEHOLD, status=201)
def create_service_order(actor: Actor, json: ServiceOrderCreate) -> ServiceOrderResponse:
    return queries.get_service_order(actor, operations.create_service_order(actor, json))


@routes.get("/service-orders/<uuid:order_id>", access=PARTICIPANTS)
def get_service_order(actor: Actor, order_id: UUID) -> ServiceOrderResponse:
    return queries.get_service_order(actor, order_id)


@routes.put("/service-orders/<uuid:order_id>/status", access=PARTICIPANTS)
def set_service_order_status(
    actor: Actor, order_id: UUID, json: ServiceOrderStatusUpdate
) -> ServiceOrderResponse:
    """The household may only cancel, and the technician only complete."""
    operations.set_service_order_status(actor, order_id, json)
    return queries.get_service_order(actor, order_id)


@routes.put("/service-orders/<uuid:order_id>/assignee", access=MANAGERS, scope=queries.load_order)
def assign_service_order(
    actor: Actor, order_id: UUID, json: ServiceOrderAssigneeUpdate
) -> ServiceOrderResponse:
    operations.assign_service_order(actor, order_id, json.assignee_id)
    return queries.get_service_order(actor, order_id)


@routes.put("/service-orders/<uuid:order_id>/proposal", access=MANAGERS, scope=queries.load_order)
def propose_order_total(
    actor: Actor, order_id: UUID, json: ServiceOrderTotal
) -> ServiceOrderResponse:
    pricing.propose_total(actor, order_id, json.total)
    return queries.get_service_order(actor, order_id)


@routes.put("/service-orders/<uuid:order_id>/total", access=HOUSEHOLD, scope=queries.load_order)
def accept_order_total(
    actor: Actor, order_id: UUID, json: ServiceOrderTotal
) -> ServiceOrderResponse:
    """Accepts the proposal. Any other `total` is 409 `price_changed`."""
    pricing.accept_total(actor, order_id, json.total)
    return queries.get_service_order(actor, order_id)
