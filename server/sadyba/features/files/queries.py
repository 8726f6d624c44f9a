from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, select

from sadyba.config import get_settings
from sadyba.core.db.queries import AnySelect, build_json_array, fetch_one
from sadyba.features.files.models import File
from sadyba.features.files.schemas import FileResponse


def select_files() -> AnySelect:
    url = f"{get_settings().public_url}/files/" + cast(File.id, Text)
    return select(
        File.id, File.name, url.label("url"), File.mime, File.size, File.width, File.height
    )


def select_attachments(target_id: SQLColumnExpression[UUID]) -> ColumnElement[Any]:
    """Return a column with the FileResponse list of each row's record, in attachment order."""
    attachments = select_files().where(File.target_id == target_id).order_by(File.position)
    return build_json_array(attachments.correlate_except(File))


def get_file(file_id: UUID) -> FileResponse:
    return fetch_one(FileResponse, select_files().where(File.id == file_id))
