from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select

from sadyba.core.access import Actor
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError, InvalidFieldError, NotFoundError
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.features.faq.models import FaqItem
from sadyba.features.faq.schemas import (
    MAX_FAQ_ITEM_COUNT,
    FaqItemChanges,
    FaqItemCreate,
    FaqItemUpdate,
)


def load_faq_item(actor: Actor, item_id: UUID) -> FaqItem:
    return load_record(FaqItem, FaqItem.id == item_id, FaqItem.town_id == actor.town_id)


def lock_faq(actor: Actor) -> None:
    acquire_lock(f"faq:{actor.town_id}")


def publish_faq_change(actor: Actor) -> None:
    publish_event("faq:changed", [get_town_room(actor.town_id)])


def set_translations(item: FaqItem, fields: FaqItemUpdate) -> None:
    question = fields.question.model_dump(exclude_none=True)
    answer = fields.answer.model_dump(exclude_none=True)
    if not question and not answer:
        message = _("Write the question and answer in at least one language.")
        raise InvalidFieldError("question.uk", message)
    if incomplete_languages := question.keys() ^ answer.keys():
        language = min(incomplete_languages)
        missing_field = "answer" if language in question else "question"
        raise InvalidFieldError(f"{missing_field}.{language}", _("Fill in this field."))
    item.question, item.answer = question, answer


def create_faq_item(actor: Actor, fields: FaqItemCreate) -> UUID:
    claim = claim_record_id(FaqItem, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    lock_faq(actor)
    item_count, next_position = db.session.execute(
        select(func.count(), func.coalesce(func.max(FaqItem.position) + 1, 0)).where(
            FaqItem.town_id == actor.town_id
        )
    ).one()
    if item_count >= MAX_FAQ_ITEM_COUNT:
        message = _("The FAQ can hold up to %(count)s questions.", count=MAX_FAQ_ITEM_COUNT)
        raise ConflictError("faq_limit", message)
    item = FaqItem(id=claim.record_id, town_id=actor.town_id, position=next_position)
    set_translations(item, fields)
    db.session.add(item)
    publish_faq_change(actor)
    return item.id


def update_faq_item(actor: Actor, item_id: UUID, fields: FaqItemUpdate) -> None:
    lock_faq(actor)
    set_translations(load_faq_item(actor, item_id), fields)


def patch_faq_item(actor: Actor, item_id: UUID, changes: FaqItemChanges) -> None:
    lock_faq(actor)
    item = load_faq_item(actor, item_id)
    fields = {
        "question": item.question | changes.question.model_dump(exclude_unset=True),
        "answer": item.answer | changes.answer.model_dump(exclude_unset=True),
    }
    update_faq_item(actor, item_id, FaqItemUpdate.model_validate(fields))
    publish_faq_change(actor)


def delete_faq_item(actor: Actor, item_id: UUID) -> None:
    lock_faq(actor)
    db.session.delete(load_faq_item(actor, item_id))
    publish_faq_change(actor)


def update_faq_order(actor: Actor, item_ids: list[UUID]) -> None:
    """Put `item_ids` first, in that order. The remaining items follow in their current order."""
    lock_faq(actor)
    statement = select(FaqItem).where(FaqItem.town_id == actor.town_id).order_by(FaqItem.position)
    items = {item.id: item for item in db.session.scalars(statement)}
    if not items.keys() >= set(item_ids):
        raise NotFoundError
    for position, item_id in enumerate(dict.fromkeys([*item_ids, *items])):
        items[item_id].position = position
    publish_faq_change(actor)
