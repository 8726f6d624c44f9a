from collections.abc import Callable
from uuid import UUID, uuid4

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor, Role
from sadyba.core.db.database import db, get_one
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError
from sadyba.core.messaging.realtime import (
    get_household_room,
    get_role_room,
    get_town_room,
    publish_event,
)
from sadyba.features.files.attachments import detach_files, set_attachments
from sadyba.features.files.models import AttachmentTarget, File
from sadyba.features.notifications.audiences import match_household
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import (
    NotificationContent,
    delete_notifications,
    notify_users,
    rewrite_notifications,
)
from sadyba.features.town_documents.models import DocumentVersion, TownDocument
from sadyba.features.town_documents.queries import build_document_scope
from sadyba.features.town_documents.schemas import (
    DocumentCreate,
    DocumentUpdate,
    DocumentVersionCreate,
)
from sadyba.features.towns.operations import load_active_house

MAX_VERSION_COUNT = 100


def get_document_path(document: TownDocument) -> str:
    return f"/documents/{document.id}"


def load_document(actor: Actor, document_id: UUID, *, lock: bool = False) -> TownDocument:
    scope = build_document_scope(actor)
    return load_record(TownDocument, TownDocument.id == document_id, scope, lock=lock)


def load_document_version(actor: Actor, version_id: UUID) -> DocumentVersion:
    statement = select(DocumentVersion).join(TownDocument).where(build_document_scope(actor))
    return get_one(statement.where(DocumentVersion.id == version_id))


def load_current_version(document: TownDocument) -> DocumentVersion:
    statement = select(DocumentVersion).where(DocumentVersion.document_id == document.id)
    return get_one(statement.order_by(DocumentVersion.number.desc()).limit(1))


def publish_document_change(document: TownDocument) -> None:
    rooms = [get_town_room(document.town_id)]
    if document.household_id:
        manager_room = get_role_room(document.town_id, Role.MANAGER)
        rooms = [get_household_room(document.household_id), manager_room]
    publish_event("document:changed", rooms, documentId=document.id)


def notify_household(document: TownDocument, render_title: Callable[[], str]) -> None:
    """A document for the whole town notifies nobody; a manager announces it with a post."""
    if document.house_id and document.household_id:
        path = get_document_path(document)
        content = NotificationContent(
            NotificationCategory.NEWS, path, render_title, lambda: document.title
        )
        audience = match_household(document.house_id, document.household_id)
        notify_users(document.town_id, audience, content)


def add_version(actor: Actor, version: DocumentVersion, file_id: UUID) -> None:
    db.session.add(version)
    set_attachments(actor, AttachmentTarget.DOCUMENT_VERSION, version.id, [file_id])


def create_document(actor: Actor, fields: DocumentCreate) -> UUID:
    claim = claim_record_id(TownDocument, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    house = load_active_house(actor, fields.house_id) if fields.house_id else None
    document = TownDocument(
        id=claim.record_id,
        town_id=actor.town_id,
        title=fields.title,
        group=fields.group,
        house_id=fields.house_id,
        household_id=house.household_id if house else None,
    )
    db.session.add(document)
    db.session.flush()
    version = DocumentVersion(
        id=uuid4(), document_id=document.id, number=1, dated_on=fields.dated_on
    )
    add_version(actor, version, fields.file_id)
    notify_household(document, lambda: _("New document for your house"))
    publish_document_change(document)
    return document.id


def create_document_version(actor: Actor, document_id: UUID, fields: DocumentVersionCreate) -> None:
    claim = claim_record_id(DocumentVersion, actor, fields.client_id)
    if claim.is_retry:
        return
    document = load_document(actor, document_id, lock=True)
    number = load_current_version(document).number + 1
    if number > MAX_VERSION_COUNT:
        message = _(
            "A document keeps up to %(count)s versions. Add a new document.",
            count=MAX_VERSION_COUNT,
        )
        raise ConflictError("version_limit", message)
    version = DocumentVersion(
        id=claim.record_id, document_id=document.id, number=number, dated_on=fields.dated_on
    )
    add_version(actor, version, fields.file_id)
    notify_household(document, lambda: _("A document for your house was updated"))
    publish_document_change(document)


def update_document(actor: Actor, document_id: UUID, changes: DocumentUpdate) -> None:
    document = load_document(actor, document_id, lock=True)
    apply_changes(document, changes, exclude={"dated_on"})
    if changes.dated_on:
        load_current_version(document).dated_on = changes.dated_on
    if changes.title:
        rewrite_notifications(get_document_path(document), body=document.title)
    publish_document_change(document)


def delete_document(actor: Actor, document_id: UUID) -> None:
    document = load_document(actor, document_id, lock=True)
    version_ids = select(DocumentVersion.id).where(DocumentVersion.document_id == document.id)
    detach_files(File.target_id.in_(version_ids))
    delete_notifications(get_document_path(document))
    db.session.delete(document)
    publish_document_change(document)
