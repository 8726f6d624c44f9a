from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.ordering import (
    MAX_ORDERED_COUNT,
    claim_last_position,
    lock_list,
    reorder_records,
)
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.features.faq.models import FaqItem
from sadyba.features.faq.schemas import (
    FaqItemChanges,
    FaqItemCreate,
    FaqItemUpdate,
)


def load_faq_item(actor: Actor, item_id: UUID) -> FaqItem:
    return load_record(FaqItem, FaqItem.id == item_id, FaqItem.town_id == actor.town_id)


def lock_faq(actor: Actor) -> None:
    lock_list(FaqItem, actor.town_id)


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
    message = _("The FAQ can hold up to %(count)s questions.", count=MAX_ORDERED_COUNT)
    position = claim_last_position(FaqItem, actor.town_id, ConflictError("faq_limit", message))
    item = FaqItem(id=claim.record_id, town_id=actor.town_id, position=position)
    set_translations(item, fields)
    db.session.add(item)
    publish_faq_change(actor)
    return item.id


def update_faq_item(actor: Actor, item_id: UUID, fields: FaqItemUpdate) -> None:
    lock_faq(actor)
    set_translations(load_faq_item(actor, item_id), fields)
    publish_faq_change(actor)


def patch_faq_item(actor: Actor, item_id: UUID, changes: FaqItemChanges) -> None:
    lock_faq(actor)
    item = load_faq_item(actor, item_id)
    fields = {
        "question": item.question | changes.question.model_dump(exclude_unset=True),
        "answer": item.answer | changes.answer.model_dump(exclude_unset=True),
    }
    update_faq_item(actor, item_id, FaqItemUpdate.model_validate(fields))


def delete_faq_item(actor: Actor, item_id: UUID) -> None:
    lock_faq(actor)
    db.session.delete(load_faq_item(actor, item_id))
    publish_faq_change(actor)


def update_faq_order(actor: Actor, item_ids: list[UUID]) -> None:
    reorder_records(FaqItem, actor.town_id, item_ids)
    publish_faq_change(actor)
