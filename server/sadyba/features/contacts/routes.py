from uuid import UUID

from sadyba.core.access import ALL_ROLES, MANAGERS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.contacts import operations, queries
from sadyba.features.contacts.schemas import (
    ContactCreate,
    ContactOrderUpdate,
    ContactUpdate,
    TownContactResponse,
)

routes = Router("contacts")


@routes.get("/contacts", access=ALL_ROLES)
def list_contacts(actor: Actor, query: PageQuery) -> Page[TownContactResponse]:
    """In the manager's order. With `limit=200`, one page holds them all."""
    return queries.list_contacts(actor, query)


@routes.post("/contacts", access=MANAGERS, status=201)
def create_contact(actor: Actor, json: ContactCreate) -> TownContactResponse:
    return queries.get_contact(actor, operations.create_contact(actor, json))


@routes.put("/contacts/order", access=MANAGERS)
def update_contact_order(actor: Actor, json: ContactOrderUpdate) -> None:
    operations.update_contact_order(actor, json.ids)


@routes.patch("/contacts/<uuid:contact_id>", access=MANAGERS, scope=operations.load_contact)
def update_contact(actor: Actor, contact_id: UUID, json: ContactUpdate) -> TownContactResponse:
    operations.update_contact(actor, contact_id, json)
    return queries.get_contact(actor, contact_id)


@routes.delete("/contacts/<uuid:contact_id>", access=MANAGERS, scope=operations.load_contact)
def delete_contact(actor: Actor, contact_id: UUID) -> None:
    operations.delete_contact(actor, contact_id)
