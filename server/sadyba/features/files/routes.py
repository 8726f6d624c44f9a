from sadyba.core.access import GUARDS, HOUSEHOLD, MANAGERS, TECHNICIANS, Actor
from sadyba.core.http.router import Router
from sadyba.features.files import operations, queries
from sadyba.features.files.schemas import FileResponse, FileUpload

routes = Router("files")


@routes.post("/files", access=HOUSEHOLD | MANAGERS | GUARDS | TECHNICIANS, status=201)
def upload_file(actor: Actor, form: FileUpload) -> FileResponse:
    return queries.get_file(operations.create_file(actor, form))
