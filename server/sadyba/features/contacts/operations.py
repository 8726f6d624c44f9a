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
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.features.contacts.models import Contact
from sadyba.features.contacts.schemas import ContactCreate, ContactUpdate


def load_contact(actor: Actor, contact_id: UUID) -> Contact:
    return load_record(Contact, Contact.id == contact_id, Contact.town_id == actor.town_id)


def publish_contact_change(actor: Actor) -> None:
    publish_event("contact:changed", [get_town_room(actor.town_id)])


def create_contact(actor: Actor, fields: ContactCreate) -> UUID:
    claim = claim_record_id(Contact, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    message = _("The list can hold up to %(count)s contacts.", count=MAX_ORDERED_COUNT)
    position = claim_last_position(Contact, actor.town_id, ConflictError("contact_limit", message))
    contact = Contact(
        id=claim.record_id,
        town_id=actor.town_id,
        position=position,
        name=fields.name,
        phone=fields.phone,
        note=fields.note,
    )
    db.session.add(contact)
    publish_contact_change(actor)
    return contact.id


def update_contact(actor: Actor, contact_id: UUID, changes: ContactUpdate) -> None:
    lock_list(Contact, actor.town_id)
    apply_changes(load_contact(actor, contact_id), changes)
    publish_contact_change(actor)


def delete_contact(actor: Actor, contact_id: UUID) -> None:
    lock_list(Contact, actor.town_id)
    db.session.delete(load_contact(actor, contact_id))
    publish_contact_change(actor)


def update_contact_order(actor: Actor, contact_ids: list[UUID]) -> None:
    reorder_records(Contact, actor.town_id, contact_ids)
    publish_contact_change(actor)
