"""Attaches uploaded files to records, and deletes the files that have none."""

from functools import partial
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, delete, select, update

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.transaction import run_after_commit
from sadyba.core.errors import InvalidFieldError
from sadyba.features.files.models import AttachmentTarget, File
from sadyba.integrations.file_storage import get_file_path


def set_attachments(
    actor: Actor,
    target: AttachmentTarget,
    target_id: UUID,
    file_ids: list[UUID],
    *,
    images_only: bool = False,
) -> None:
    """Make `file_ids` the record's attachments. Each is already one of them or a new upload."""
    statement = select(File).where(File.id.in_(file_ids)).order_by(File.id).with_for_update()
    files = {file.id: file for file in db.session.scalars(statement)}
    for position, file_id in enumerate(file_ids):
        file = files.get(file_id)
        is_own_upload = file and file.target_id is None and file.uploader_id == actor.id
        if file is None or not (is_own_upload or file.target_id == target_id):
            message = _("An attachment is no longer available. Remove it and add it again.")
            raise InvalidFieldError("fileIds", message, "file_unavailable")
        if images_only and not file.is_image:
            raise InvalidFieldError("fileIds", _("Only photos can be attached here."))
        file.target, file.target_id, file.position = target, target_id, position
    detach_files(File.target_id == target_id, File.id.not_in(file_ids))


def detach_files(*conditions: ColumnElement[bool]) -> None:
    db.session.execute(update(File).where(*conditions).values(target=None, target_id=None))


def delete_unattached_files(condition: ColumnElement[bool]) -> None:
    """Delete the matching rows now, and their stored content after the commit."""
    statement = delete(File).where(File.target_id.is_(None), condition)
    for file in db.session.scalars(statement.returning(File)):
        for file_name in (file.stored_name, file.thumbnail_name):
            run_after_commit(partial(get_file_path(file_name).unlink, missing_ok=True))
