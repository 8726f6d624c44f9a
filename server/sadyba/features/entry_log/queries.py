from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from sadyba.core.access import Actor, Role
from sadyba.core.db.database import db
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, fetch_one
from sadyba.core.db.sync_pages import SyncQuery, fetch_sync_page
from sadyba.core.text.normalization import normalize_search_text
from sadyba.core.time.clock import get_day_bounds, get_day_start, get_now
from sadyba.features.accounts.models import User
from sadyba.features.entry_log.models import HandoverNote
from sadyba.features.entry_log.schemas import (
    EntryFilter,
    HandoverNoteResponse,
    PassEntryListQuery,
    VisitorPage,
)
from sadyba.features.passes.models import EntryReason, PassEntry
from sadyba.features.passes.queries import match_house_address, match_plate, select_entries
from sadyba.features.passes.schemas import PassEntryResponse

# After this long, a visitor has left and nobody logged the exit.
MAX_VISIT_DURATION = timedelta(days=30)
ENTRY_SORT_KEYS: SortKeys = [PassEntry.entered_at, PassEntry.id]


def list_guard_ids(actor: Actor, words: list[str]) -> list[UUID]:
    """Return the town's present and former guards whose name contains all `words`."""
    guards = db.session.execute(
        select(User.id, User.display_name).where(
            User.town_id == actor.town_id, User.role == Role.GUARD
        )
    )
    return [
        guard_id
        for guard_id, name in guards
        if all(word in normalize_search_text(name) for word in words)
    ]


def match_search(actor: Actor, search: str) -> ColumnElement[bool]:
    words = normalize_search_text(search).split() or [""]
    guard_ids = list_guard_ids(actor, words)
    return or_(
        match_plate(PassEntry.search_plate, search),
        and_(*(PassEntry.search_name.contains(word, autoescape=True) for word in words)),
        match_house_address(actor, PassEntry.house_id, search),
        PassEntry.guard_id.in_(guard_ids),
        PassEntry.exit_guard_id.in_(guard_ids),
    )


def select_filtered_entries(actor: Actor, entry_filter: EntryFilter) -> AnySelect:
    statement = select_entries(actor)
    if entry_filter.search:
        statement = statement.where(match_search(actor, entry_filter.search))
    if entry_filter.first_day:
        start = get_day_start(entry_filter.first_day, actor.timezone)
        statement = statement.where(PassEntry.entered_at >= start)
    if entry_filter.last_day:
        _start, end = get_day_bounds(entry_filter.last_day, actor.timezone)
        statement = statement.where(PassEntry.entered_at < end)
    if entry_filter.pass_id:
        statement = statement.where(PassEntry.pass_id == entry_filter.pass_id)
    if entry_filter.is_flagged:
        statement = statement.where(PassEntry.flag_reason.is_not(None))
    return statement


def list_entries(actor: Actor, query: PassEntryListQuery) -> Page[PassEntryResponse]:
    statement = select_filtered_entries(actor, query)
    return fetch_page(Page[PassEntryResponse], statement, ENTRY_SORT_KEYS, query)


def list_visitors(actor: Actor, query: SyncQuery) -> VisitorPage:
    return fetch_sync_page(
        VisitorPage,
        select_entries(actor).where(PassEntry.reason != EntryReason.RESIDENT),
        ENTRY_SORT_KEYS,
        query,
        is_listed=and_(PassEntry.is_inside, PassEntry.entered_at > get_now() - MAX_VISIT_DURATION),
        transaction_id=PassEntry.transaction_id,
        descending=False,
    )


def select_notes(actor: Actor) -> AnySelect:
    return (
        select(
            HandoverNote.id,
            User.display_name.label("guard_name"),
            HandoverNote.text,
            HandoverNote.written_at,
        )
        .join_from(HandoverNote, User)
        .where(HandoverNote.town_id == actor.town_id)
    )


def list_notes(actor: Actor, query: PageQuery) -> Page[HandoverNoteResponse]:
    sort_keys: SortKeys = [HandoverNote.written_at, HandoverNote.id]
    return fetch_page(Page[HandoverNoteResponse], select_notes(actor), sort_keys, query)


def get_note(actor: Actor, note_id: UUID) -> HandoverNoteResponse:
    return fetch_one(HandoverNoteResponse, select_notes(actor).where(HandoverNote.id == note_id))
