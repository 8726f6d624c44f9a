"""Authorizes a download by asking the feature of the record that the file is attached to."""

from collections.abc import Callable
from uuid import UUID

from sadyba.core.access import Actor
from sadyba.core.db.queries import load_record
from sadyba.core.errors import NotFoundError
from sadyba.features.files.models import AttachmentTarget, File
from sadyba.features.meters.readings import load_meter_reading
from sadyba.features.posts.operations import load_post
from sadyba.features.service_requests.scopes import load_request_message
from sadyba.features.sharing.operations import load_shared_item
from sadyba.features.town_documents.operations import load_document_version

# Each function raises NotFoundError if the actor may not read the record.
TARGET_SCOPES: dict[AttachmentTarget, Callable[[Actor, UUID], object]] = {
    AttachmentTarget.DOCUMENT_VERSION: load_document_version,
    AttachmentTarget.METER_READING: load_meter_reading,
    AttachmentTarget.POST: load_post,
    AttachmentTarget.REQUEST_MESSAGE: load_request_message,
    AttachmentTarget.SHARED_ITEM: load_shared_item,
}


def load_readable_file(actor: Actor, file_id: UUID) -> File:
    file = load_record(File, File.id == file_id, File.town_id == actor.town_id)
    if file.target and file.target_id:
        TARGET_SCOPES[file.target](actor, file.target_id)
    elif file.uploader_id != actor.id:
        raise NotFoundError
    return file
