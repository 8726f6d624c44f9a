from sadyba.core.access import MANAGERS, Actor
from sadyba.core.db.pagination import Page
from sadyba.core.http.router import Router
from sadyba.features.audit import queries
from sadyba.features.audit.schemas import AuditEntryListQuery, AuditEntryResponse

routes = Router("audit")


@routes.get("/audit-entries", access=MANAGERS)
def list_audit_entries(actor: Actor, query: AuditEntryListQuery) -> Page[AuditEntryResponse]:
    """Newest first."""
    return queries.list_entries(actor, query)
