from uuid import UUID

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.moderation import operations, queries
from sadyba.features.moderation.models import ReportStatus
from sadyba.features.moderation.schemas import (
    BlockedAuthorResponse,
    ReportCreate,
    ReportListQuery,
    ReportReceiptResponse,
    ReportResponse,
    ReportStatusUpdate,
)

routes = Router("moderation")


@routes.get("/reports", access=MANAGERS)
def list_reports(actor: Actor, query: ReportListQuery) -> Page[ReportResponse]:
    """Oldest first with `status=open`, otherwise newest first."""
    return queries.list_reports(actor, query)


@routes.post("/reports", access=HOUSEHOLD, status=201)
def create_report(actor: Actor, json: ReportCreate) -> ReportReceiptResponse:
    return queries.get_report_receipt(actor, operations.create_report(actor, json))


@routes.get("/reports/<uuid:report_id>", access=MANAGERS)
def get_report(actor: Actor, report_id: UUID) -> ReportResponse:
    return queries.get_report(actor, report_id)


@routes.put("/reports/<uuid:report_id>/status", access=MANAGERS)
def update_report_status(actor: Actor, report_id: UUID, json: ReportStatusUpdate) -> ReportResponse:
    """Hide the content or dismiss the report. Resolves every open report of the same content."""
    operations.update_report_status(actor, report_id, ReportStatus(json.status))
    return queries.get_report(actor, report_id)


@routes.get("/blocked-authors", access=HOUSEHOLD)
def list_blocked_authors(actor: Actor, query: PageQuery) -> Page[BlockedAuthorResponse]:
    return queries.list_blocked_authors(actor, query)


@routes.put("/blocked-authors/<uuid:author_id>", access=HOUSEHOLD)
def block_author(actor: Actor, author_id: UUID) -> None:
    operations.block_author(actor, author_id)


@routes.delete("/blocked-authors/<uuid:author_id>", access=HOUSEHOLD)
def unblock_author(actor: Actor, author_id: UUID) -> None:
    operations.unblock_author(actor, author_id)
