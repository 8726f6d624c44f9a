from uuid import UUID

from flask import Response, send_file

from sadyba.core.access import ALL_ROLES, Actor
from sadyba.core.http.router import Router
from sadyba.features.downloads.operations import load_readable_file
from sadyba.features.downloads.schemas import DownloadQuery
from sadyba.integrations.file_storage import get_file_path

routes = Router("downloads")


@routes.get("/files/<uuid:file_id>", access=ALL_ROLES)
def download_file(actor: Actor, file_id: UUID, query: DownloadQuery) -> Response:
    file = load_readable_file(actor, file_id)
    is_thumbnail = query.thumbnail and file.is_image
    response = send_file(
        get_file_path(file.thumbnail_name if is_thumbnail else file.stored_name),
        mimetype="image/jpeg" if is_thumbnail else file.mime,
        as_attachment=True,
        download_name=file.name,
    )
    response.headers["Cache-Control"] = "private, no-cache"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
