from uuid import UUID

from sadyba.core.access import COMMUNITY, GUARDS, MANAGERS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.faq import operations, queries
from sadyba.features.faq.schemas import (
    FaqItemChanges,
    FaqItemCreate,
    FaqItemResponse,
    FaqItemUpdate,
    FaqOrderUpdate,
)

READERS = COMMUNITY | GUARDS

routes = Router("faq")


@routes.get("/faq", access=READERS)
def list_faq_items(actor: Actor, query: PageQuery) -> Page[FaqItemResponse]:
    """Every translation of each item. With `limit=200`, one page holds the whole FAQ."""
    return queries.list_faq_items(actor, query)


@routes.post("/faq", access=MANAGERS, status=201)
def create_faq_item(actor: Actor, json: FaqItemCreate) -> FaqItemResponse:
    return queries.get_faq_item(actor, operations.create_faq_item(actor, json))


@routes.put("/faq/order", access=MANAGERS)
def update_faq_order(actor: Actor, json: FaqOrderUpdate) -> None:
    operations.update_faq_order(actor, json.ids)


@routes.get("/faq/<uuid:item_id>", access=READERS)
def get_faq_item(actor: Actor, item_id: UUID) -> FaqItemResponse:
    return queries.get_faq_item(actor, item_id)


@routes.put("/faq/<uuid:item_id>", access=MANAGERS, scope=operations.load_faq_item)
def update_faq_item(actor: Actor, item_id: UUID, json: FaqItemUpdate) -> FaqItemResponse:
    operations.update_faq_item(actor, item_id, json)
    return queries.get_faq_item(actor, item_id)


@routes.patch("/faq/<uuid:item_id>", access=MANAGERS, scope=operations.load_faq_item)
def patch_faq_item(actor: Actor, item_id: UUID, json: FaqItemChanges) -> FaqItemResponse:
    operations.patch_faq_item(actor, item_id, json)
    return queries.get_faq_item(actor, item_id)


@routes.delete("/faq/<uuid:item_id>", access=MANAGERS, scope=operations.load_faq_item)
def delete_faq_item(actor: Actor, item_id: UUID) -> None:
    operations.delete_faq_item(actor, item_id)
