from uuid import UUID

from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, fetch_one
from sadyba.features.faq.models import FaqItem
from sadyba.features.faq.schemas import FaqItemResponse


def select_faq_items(actor: Actor) -> AnySelect:
    return select(
        FaqItem.id, FaqItem.question, FaqItem.answer, FaqItem.position.label("order")
    ).where(FaqItem.town_id == actor.town_id)


def list_faq_items(actor: Actor, query: PageQuery) -> Page[FaqItemResponse]:
    statement = select_faq_items(actor)
    sort_keys: SortKeys = [FaqItem.position, FaqItem.id]
    return fetch_page(Page[FaqItemResponse], statement, sort_keys, query, descending=False)


def get_faq_item(actor: Actor, item_id: UUID) -> FaqItemResponse:
    return fetch_one(FaqItemResponse, select_faq_items(actor).where(FaqItem.id == item_id))
