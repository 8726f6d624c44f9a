from sadyba.core.access import ALL_ROLES, Actor
from sadyba.core.http.router import Router
from sadyba.features.files import operations, queries
from sadyba.features.files.schemas import FileResponse, FileUpload

routes = Router("files")


@routes.post("/files", access=ALL_ROLES, status=201)
def upload_file(actor: Actor, form: FileUpload) -> FileResponse:
    return queries.get_file(operations.create_file(actor, form))
