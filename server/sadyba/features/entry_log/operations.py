"""Logs entries without a pass, exits and handover notes."""

from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import Actor, Role
from sadyba.core.db.database import db
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.messaging.realtime import get_role_room, publish_event
from sadyba.features.entry_log.models import HandoverNote
from sadyba.features.entry_log.schemas import (
    EntryExit,
    HandoverNoteCreate,
    ManualEntryCreate,
    UnmatchedExitCreate,
)
from sadyba.features.entry_requests.operations import end_unanswered_request, load_entry_request
from sadyba.features.notifications.audiences import match_household
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.passes.entries import (
    add_entry,
    claim_gate_record,
    compute_record_time,
    describe_entry,
    publish_entry_change,
    resolve_guard_id,
)
from sadyba.features.passes.models import EntryReason, PassEntry
from sadyba.features.passes.queries import build_entry_scope
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house

ENTRY_LOG_PATH = "/passes?tab=entries"


def load_entry(actor: Actor, entry_id: UUID, *, lock: bool = False) -> PassEntry:
    return load_record(PassEntry, PassEntry.id == entry_id, build_entry_scope(actor), lock=lock)


def set_house(entry: PassEntry, house: House) -> None:
    entry.house_id, entry.household_id = house.id, house.household_id


def notify_house(actor: Actor, entry: PassEntry, house: House) -> None:
    is_emergency = entry.reason is EntryReason.EMERGENCY

    def render_title() -> str:
        if is_emergency:
            return _("Emergency services are on their way to your house")
        return _("The guard let a visitor in to your house")

    content = NotificationContent(
        NotificationCategory.SECURITY if is_emergency else NotificationCategory.GUESTS,
        ENTRY_LOG_PATH,
        render_title,
        lambda: describe_entry(actor, entry),
    )
    notify_users(actor.town_id, match_household(house.id, house.household_id), content)


def create_manual_entry(actor: Actor, fields: ManualEntryCreate) -> UUID:
    claim = claim_gate_record(PassEntry, actor, fields)
    if claim.is_retry:
        return claim.record_id
    house = load_house(actor, fields.house_id) if fields.house_id else None
    request_id = fields.entry_request_id
    request = load_entry_request(actor, request_id, lock=True) if request_id else None
    if request and request.entry_id:
        # The household approved in the app while the guard was on the phone.
        return request.entry_id
    entry = PassEntry(
        id=claim.record_id,
        client_id=fields.client_id,
        town_id=actor.town_id,
        reason=EntryReason(fields.reason),
        guard_id=claim.guard_id,
        guest_name=fields.guest_name,
        plate=fields.plate,
        entered_at=compute_record_time(fields, fields.entered_at),
        is_offline=fields.is_offline,
    )
    if house:
        set_house(entry, house)
        notify_house(actor, entry, house)
    add_entry(entry)
    if request:
        end_unanswered_request(request, entry.id)
    return entry.id


def assign_house(actor: Actor, entry_id: UUID, house_id: UUID) -> None:
    """Name the house of an entry that was logged without one, and notify that house."""
    house = load_house(actor, house_id)
    entry = load_entry(actor, entry_id, lock=True)
    if entry.house_id == house.id:
        return
    if entry.house_id:
        raise ConflictError("entry_has_house", _("This entry already names another house."))
    set_house(entry, house)
    publish_entry_change(entry)
    if not entry.is_exit_only:
        notify_house(actor, entry, house)


def record_exit(actor: Actor, entry_id: UUID, fields: EntryExit) -> None:
    """The first exit of an entry stands, so a repeat changes nothing."""
    entry = load_entry(actor, entry_id, lock=True)
    guard_id = resolve_guard_id(actor, fields)
    if entry.exited_at is None:
        entry.exited_at = max(entry.entered_at, compute_record_time(fields, fields.exited_at))
        entry.exit_guard_id = guard_id
        entry.is_inside = False
        publish_entry_change(entry)


def create_unmatched_exit(actor: Actor, fields: UnmatchedExitCreate) -> UUID:
    claim = claim_gate_record(PassEntry, actor, fields)
    if claim.is_retry:
        return claim.record_id
    if not (fields.guest_name or fields.plate):
        raise InvalidFieldError("plate", _("Enter a plate or a name."))
    exited_at = compute_record_time(fields, fields.exited_at)
    entry = PassEntry(
        id=claim.record_id,
        town_id=actor.town_id,
        reason=EntryReason.OTHER,
        guard_id=claim.guard_id,
        exit_guard_id=claim.guard_id,
        guest_name=fields.guest_name or "",
        plate=fields.plate,
        entered_at=exited_at,
        exited_at=exited_at,
        is_exit_only=True,
        is_offline=fields.is_offline,
    )
    if fields.house_id:
        set_house(entry, load_house(actor, fields.house_id))
    return add_entry(entry)


def create_note(actor: Actor, fields: HandoverNoteCreate) -> UUID:
    claim = claim_gate_record(HandoverNote, actor, fields)
    if claim.is_retry:
        return claim.record_id
    note = HandoverNote(
        id=claim.record_id,
        town_id=actor.town_id,
        guard_id=claim.guard_id,
        text=fields.text,
        written_at=compute_record_time(fields, fields.written_at),
    )
    db.session.add(note)
    publish_event("handover:changed", [get_role_room(actor.town_id, Role.GUARD)])
    return note.id
