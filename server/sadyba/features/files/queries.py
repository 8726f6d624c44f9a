from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, select

from sadyba.core.access import Actor
from sadyba.core.db.queries import PUBLIC_URL, RECORD_ID, build_json_array, fetch_one
from sadyba.features.files.models import File
from sadyba.features.files.schemas import FileResponse

FILE_ROWS = select(
    File.id,
    File.name,
    (PUBLIC_URL + "/files/" + cast(File.id, Text)).label("url"),
    File.mime,
    File.size,
    File.width,
    File.height,
)
FILE_DETAIL = FILE_ROWS.where(File.id == RECORD_ID)


def select_attachments(target_id: SQLColumnExpression[UUID]) -> ColumnElement[Any]:
    """Return a column with the FileResponse list of each row's record, in attachment order."""
    attachments = FILE_ROWS.where(File.target_id == target_id).order_by(File.position)
    return build_json_array(attachments.correlate_except(File))


def get_file(actor: Actor, file_id: UUID) -> FileResponse:
    return fetch_one(FileResponse, FILE_DETAIL, actor, record_id=file_id)
