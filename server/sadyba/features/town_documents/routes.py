from uuid import UUID

from sadyba.core.access import COMMUNITY, GUARDS, MANAGERS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.town_documents import operations, queries
from sadyba.features.town_documents.schemas import (
    DocumentCreate,
    DocumentResponse,
    DocumentUpdate,
    DocumentVersionCreate,
)

READERS = COMMUNITY | GUARDS

routes = Router("town_documents")


@routes.get("/documents", access=READERS)
def list_documents(actor: Actor, query: PageQuery) -> Page[DocumentResponse]:
    """Most recently added first."""
    return queries.list_documents(actor, query)


@routes.post("/documents", access=MANAGERS, status=201)
def create_document(actor: Actor, json: DocumentCreate) -> DocumentResponse:
    return queries.get_document(actor, operations.create_document(actor, json))


@routes.get("/documents/<uuid:document_id>", access=READERS)
def get_document(actor: Actor, document_id: UUID) -> DocumentResponse:
    return queries.get_document(actor, document_id)


@routes.patch("/documents/<uuid:document_id>", access=MANAGERS, scope=operations.load_document)
def update_document(actor: Actor, document_id: UUID, json: DocumentUpdate) -> DocumentResponse:
    operations.update_document(actor, document_id, json)
    return queries.get_document(actor, document_id)


@routes.delete("/documents/<uuid:document_id>", access=MANAGERS, scope=operations.load_document)
def delete_document(actor: Actor, document_id: UUID) -> None:
    """Deletes every version, and removes the document from the posts that carry it."""
    operations.delete_document(actor, document_id)


@routes.post(
    "/documents/<uuid:document_id>/versions",
    access=MANAGERS,
    scope=operations.load_document,
    status=201,
)
def create_document_version(
    actor: Actor, document_id: UUID, json: DocumentVersionCreate
) -> DocumentResponse:
    """Replaces the file. The earlier versions stay readable."""
    operations.create_document_version(actor, document_id, json)
    return queries.get_document(actor, document_id)
