"""What every kind of gate record shares: its guard, its time, and the entry's effects."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, exists, select, update

from sadyba.core.access import Actor, Role
from sadyba.core.db.database import Record, db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.errors import InvalidFieldError
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.core.text.formatting import format_instant
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.passes.models import EntryReason, PassEntry
from sadyba.features.passes.schemas import GateRecordCreate, GuardFields


class GateRecordClaim(NamedTuple):
    record_id: UUID
    is_retry: bool
    guard_id: UUID


def resolve_guard_id(actor: Actor, fields: GuardFields) -> UUID:
    """Return the guard who made the record, who must be or have been a guard of this town."""
    if fields.guard_id in (None, actor.id):
        return actor.id
    is_guard = exists().where(
        User.id == fields.guard_id, User.town_id == actor.town_id, User.role == Role.GUARD
    )
    if fields.guard_id and db.session.scalar(select(is_guard)):
        return fields.guard_id
    raise InvalidFieldError("guardId", _("This record wasn't made by a guard of this town."))


def claim_gate_record(
    model: type[Record], actor: Actor, fields: GateRecordCreate
) -> GateRecordClaim:
    """Derive the id from the record's guard, so that it is the same whoever sends the record."""
    guard_id = resolve_guard_id(actor, fields)
    claim = claim_record_id(model, actor, fields.client_id, creator_id=guard_id)
    return GateRecordClaim(claim.record_id, claim.is_retry, guard_id)


def compute_record_time(fields: GuardFields, phone_time: datetime | None) -> datetime:
    """Use `phone_time` only for an offline record, and never one in the future."""
    now = get_now()
    return min(phone_time, now) if fields.is_offline and phone_time else now


def publish_entry_change(entry: PassEntry) -> None:
    rooms = [get_role_room(entry.town_id, Role.GUARD)]
    if entry.household_id:
        rooms.append(get_household_room(entry.household_id))
    publish_event("pass-entry:changed", rooms, entryId=entry.id)


def end_earlier_visits(entry: PassEntry) -> None:
    """A car that passes the gate again has left since its last entry, although nobody logged it."""
    db.session.execute(
        update(PassEntry)
        .where(
            PassEntry.town_id == entry.town_id,
            PassEntry.is_inside,
            PassEntry.search_plate == entry.search_plate,
            PassEntry.entered_at < entry.entered_at,
        )
        .values(is_inside=False)
    )


def add_entry(entry: PassEntry) -> UUID:
    entry.is_inside = entry.reason is not EntryReason.RESIDENT and entry.exited_at is None
    if entry.search_plate:
        end_earlier_visits(entry)
    db.session.add(entry)
    db.session.flush()
    publish_entry_change(entry)
    return entry.id


def erase_entry_guests(condition: ColumnElement[bool]) -> list[UUID | None]:
    """Erase the names and plates of the entries that match `condition`. Returns their pass ids."""
    statement = (
        update(PassEntry)
        .where(condition)
        .values(guest_name="", plate=None, search_name="", search_plate="")
        .returning(PassEntry.pass_id)
    )
    return list(db.session.scalars(statement))


def describe_guest(guest_name: str, plate: str | None) -> str:
    return f"{guest_name} ({plate})" if plate else guest_name


def describe_entry(actor: Actor, entry: PassEntry) -> str:
    guest = describe_guest(entry.guest_name, entry.plate)
    return f"{guest} · {format_instant(entry.entered_at, actor.timezone)}"
