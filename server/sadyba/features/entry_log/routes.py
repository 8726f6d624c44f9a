from uuid import UUID

from flask import Response

from sadyba.core.access import GUARDS, HOUSEHOLD, MANAGERS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.db.sync_pages import SyncQuery
from sadyba.core.http.deadline import UPLOAD_TIMEOUT_SECONDS
from sadyba.core.http.router import Router
from sadyba.features.entry_log import office, operations, queries
from sadyba.features.entry_log.operations import load_entry
from sadyba.features.entry_log.schemas import (
    EntryExit,
    EntryFilter,
    EntryHouseUpdate,
    HandoverNoteCreate,
    HandoverNoteResponse,
    ManualEntryCreate,
    PassEntryListQuery,
    UnmatchedExitCreate,
    VisitorPage,
)
from sadyba.features.passes.queries import get_entry
from sadyba.features.passes.schemas import PassEntryResponse
from sadyba.spreadsheets.workbooks import send_workbook

routes = Router("entry_log")


@routes.get("/pass-entries", access=HOUSEHOLD | GUARDS | MANAGERS)
def list_pass_entries(actor: Actor, query: PassEntryListQuery) -> Page[PassEntryResponse]:
    """Latest `enteredAt` first. A manager's read is audited and has no residents' cars."""
    if actor.is_manager:
        office.record_search(actor, query)
    return queries.list_entries(actor, query)


@routes.get("/pass-entries/export", access=MANAGERS, timeout_seconds=UPLOAD_TIMEOUT_SECONDS)
def export_pass_entries(actor: Actor, query: EntryFilter) -> Response:
    """An XLSX workbook in the manager's language, oldest entry first. It is audited."""
    return send_workbook(office.export_entries(actor, query), f"entry-log-{actor.today}.xlsx")


@routes.get("/pass-entries/inside", access=GUARDS)
def list_visitors(actor: Actor, query: SyncQuery) -> VisitorPage:
    """The visitors who have entered and not left, longest inside first."""
    return queries.list_visitors(actor, query)


@routes.post("/pass-entries", access=GUARDS, status=201)
def create_manual_entry(actor: Actor, json: ManualEntryCreate) -> PassEntryResponse:
    """Logs an entry that has no pass, and notifies the house."""
    return get_entry(actor, operations.create_manual_entry(actor, json))


@routes.put("/pass-entries/<uuid:entry_id>/house", access=GUARDS, scope=load_entry)
def assign_entry_house(actor: Actor, entry_id: UUID, json: EntryHouseUpdate) -> PassEntryResponse:
    """Names the house of an entry that has none, and notifies it."""
    operations.assign_house(actor, entry_id, json.house_id)
    return get_entry(actor, entry_id)


@routes.post("/pass-entries/<uuid:entry_id>/exit", access=GUARDS, scope=load_entry)
def record_exit(actor: Actor, entry_id: UUID, json: EntryExit) -> PassEntryResponse:
    """Sets `exitedAt`. A repeat keeps the first exit."""
    operations.record_exit(actor, entry_id, json)
    return get_entry(actor, entry_id)


@routes.post("/pass-exits", access=GUARDS, status=201)
def create_unmatched_exit(actor: Actor, json: UnmatchedExitCreate) -> PassEntryResponse:
    """Logs the exit of someone whose entry is not in the log."""
    return get_entry(actor, operations.create_unmatched_exit(actor, json))


@routes.get("/handover-notes", access=GUARDS)
def list_handover_notes(actor: Actor, query: PageQuery) -> Page[HandoverNoteResponse]:
    """Newest first."""
    return queries.list_notes(actor, query)


@routes.post("/handover-notes", access=GUARDS, status=201)
def create_handover_note(actor: Actor, json: HandoverNoteCreate) -> HandoverNoteResponse:
    return queries.get_note(actor, operations.create_note(actor, json))
