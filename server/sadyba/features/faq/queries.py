from uuid import UUID

from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import ACTOR_TOWN_ID, RECORD_ID, fetch_one
from sadyba.features.faq.models import FaqItem
from sadyba.features.faq.schemas import FaqItemResponse

FAQ_ROWS = select(
    FaqItem.id, FaqItem.question, FaqItem.answer, FaqItem.position.label("order")
).where(FaqItem.town_id == ACTOR_TOWN_ID)
FAQ_DETAIL = FAQ_ROWS.where(FaqItem.id == RECORD_ID)
FAQ_PAGINATOR = Paginator(
    Page[FaqItemResponse], FAQ_ROWS, [FaqItem.position, FaqItem.id], descending=False
)


def list_faq_items(actor: Actor, query: PageQuery) -> Page[FaqItemResponse]:
    return FAQ_PAGINATOR.fetch_page(actor, query)


def get_faq_item(actor: Actor, item_id: UUID) -> FaqItemResponse:
    return fetch_one(FaqItemResponse, FAQ_DETAIL, actor, record_id=item_id)
