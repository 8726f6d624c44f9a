from uuid import UUID

from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, fetch_one
from sadyba.features.contacts.models import Contact
from sadyba.features.contacts.schemas import TownContactResponse


def select_contacts(actor: Actor) -> AnySelect:
    return select(Contact.id, Contact.name, Contact.phone, Contact.note).where(
        Contact.town_id == actor.town_id
    )


def list_contacts(actor: Actor, query: PageQuery) -> Page[TownContactResponse]:
    statement = select_contacts(actor)
    sort_keys: SortKeys = [Contact.position, Contact.id]
    return fetch_page(Page[TownContactResponse], statement, sort_keys, query, descending=False)


def get_contact(actor: Actor, contact_id: UUID) -> TownContactResponse:
    return fetch_one(TownContactResponse, select_contacts(actor).where(Contact.id == contact_id))
