"""Issues and ends passes."""

import secrets
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from sadyba.core.access import Actor, Role
from sadyba.core.db.change_tracking import CURRENT_TRANSACTION_ID
from sadyba.core.db.database import HouseholdRecord, acquire_lock, db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record, select_count
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.core.time.clock import get_day_start, get_now, get_today
from sadyba.features.notifications.operations import delete_notifications
from sadyba.features.passes.entries import erase_entry_guests
from sadyba.features.passes.models import (
    ACTIVE_ROWS,
    Pass,
    PassEntry,
    PassKind,
    PassStatus,
    PassType,
)
from sadyba.features.passes.queries import (
    build_gate_scope,
    match_active_passes,
)
from sadyba.features.passes.schemas import PassCreate, PassUpdate

ONE_TIME_DURATIONS = {
    PassKind.GUEST: timedelta(hours=24),
    PassKind.TAXI: timedelta(hours=2),
    PassKind.COURIER: timedelta(hours=4),
}
MAX_DAYS_AHEAD = 365
MAX_ACTIVE_PASSES = 500
MAX_CODE_ATTEMPTS = 20
TOKEN_BYTES = 24


def get_pass_path(pass_id: UUID) -> str:
    return f"/passes/{pass_id}"


def get_gate_rooms(record: HouseholdRecord) -> list[str]:
    return [get_household_room(record.household_id), get_role_room(record.town_id, Role.GUARD)]


def publish_pass_change(guest_pass: Pass) -> None:
    publish_event("pass:changed", get_gate_rooms(guest_pass), passId=guest_pass.id)


def load_pass(actor: Actor, pass_id: UUID, *, lock: bool = False) -> Pass:
    scope = build_gate_scope(Pass, actor)
    return load_record(Pass, Pass.id == pass_id, scope, lock=lock)


def generate_code() -> str:
    return f"{secrets.randbelow(10**6):06}"


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTES)


def compute_valid_to(actor: Actor, fields: PassCreate, valid_from: datetime) -> datetime | None:
    if fields.valid_through and fields.valid_to:
        raise InvalidFieldError("validThrough", _("Set the last day or the end time, not both."))
    if fields.valid_through:
        return get_day_start(fields.valid_through + timedelta(days=1), actor.timezone)
    if fields.valid_to is None and fields.type is PassType.ONE_TIME:
        return valid_from + ONE_TIME_DURATIONS[fields.kind]
    return fields.valid_to


def check_validity_period(
    actor: Actor, valid_from: datetime, valid_to: datetime | None, end_field: str
) -> None:
    last_day = get_today(actor.timezone) + timedelta(days=MAX_DAYS_AHEAD)
    latest_end = get_day_start(last_day + timedelta(days=1), actor.timezone)
    limit_message = _("A pass can be issued up to %(count)s days ahead.", count=MAX_DAYS_AHEAD)
    if valid_from >= latest_end:
        raise InvalidFieldError("validFrom", limit_message)
    if valid_to is None:
        return
    if valid_to > latest_end:
        raise InvalidFieldError(end_field, limit_message)
    if valid_to <= max(valid_from, get_now()):
        raise InvalidFieldError(end_field, _("A pass must end in the future, after it starts."))


def check_active_pass_limit(actor: Actor) -> None:
    acquire_lock(f"active_passes:{actor.household_id}")
    pass_count = select_count(Pass.household_id == actor.household_id, match_active_passes())
    if db.session.execute(select(pass_count)).scalar_one() >= MAX_ACTIVE_PASSES:
        message = _(
            "A house can have up to %(count)s active passes. Revoke one first.",
            count=MAX_ACTIVE_PASSES,
        )
        raise ConflictError("pass_limit", message)


def insert_with_unique_code(**columns: Any) -> Pass:
    for _attempt in range(MAX_CODE_ATTEMPTS):
        guest_pass = db.session.scalar(
            insert(Pass)
            .values(code=generate_code(), token=generate_token(), **columns)
            .on_conflict_do_nothing(index_elements=["town_id", "code"], index_where=ACTIVE_ROWS)
            .returning(Pass)
        )
        if guest_pass:
            return guest_pass
    raise RuntimeError(f"No unused pass code found in {MAX_CODE_ATTEMPTS} attempts")


def create_pass(actor: Actor, fields: PassCreate) -> UUID:
    claim = claim_record_id(Pass, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    if fields.schedule and fields.type is not PassType.PERMANENT:
        raise InvalidFieldError("schedule", _("Only a permanent pass can have days and hours."))
    valid_from = fields.valid_from or get_now()
    valid_to = compute_valid_to(actor, fields, valid_from)
    end_field = "validThrough" if fields.valid_through else "validTo"
    check_validity_period(actor, valid_from, valid_to, end_field)
    check_active_pass_limit(actor)
    guest_pass = insert_with_unique_code(
        id=claim.record_id,
        town_id=actor.town_id,
        house_id=actor.house_id,
        household_id=actor.household_id,
        created_by=actor.id,
        type=fields.type,
        kind=fields.kind,
        guest_name=fields.guest_name,
        plate=fields.plate,
        valid_from=valid_from,
        valid_to=valid_to,
        schedule=fields.schedule.model_dump() if fields.schedule else None,
    )
    publish_pass_change(guest_pass)
    return guest_pass.id


def update_pass(actor: Actor, pass_id: UUID, changes: PassUpdate) -> None:
    guest_pass = load_pass(actor, pass_id, lock=True)
    if guest_pass.current_status is not PassStatus.ACTIVE:
        raise ConflictError("pass_not_active", _("This pass no longer works."))
    apply_changes(guest_pass, changes)
    publish_pass_change(guest_pass)


def mark_pass_revoked(guest_pass: Pass) -> None:
    guest_pass.status = PassStatus.REVOKED
    guest_pass.revoked_at = get_now()
    publish_pass_change(guest_pass)


def revoke_pass(actor: Actor, pass_id: UUID) -> None:
    guest_pass = load_pass(actor, pass_id, lock=True)
    status = guest_pass.current_status
    if status is PassStatus.ACTIVE:
        mark_pass_revoked(guest_pass)
    elif status is not PassStatus.REVOKED:
        raise ConflictError("pass_not_active", _("This pass has already been used or has expired."))


def mark_house_passes_changed(house_ids: list[UUID]) -> None:
    """Include the active passes in the next sync, because each has its house's address."""
    statement = update(Pass).where(Pass.house_id.in_(house_ids), match_active_passes())
    db.session.execute(statement.values(transaction_id=CURRENT_TRANSACTION_ID))


def end_member_passes(user_ids: list[UUID]) -> None:
    """Revoke the active passes that `user_ids` issued."""
    statement = select(Pass).where(Pass.created_by.in_(user_ids), match_active_passes())
    locking_statement = statement.order_by(Pass.id).with_for_update(key_share=True)
    for guest_pass in db.session.scalars(locking_statement).all():
        mark_pass_revoked(guest_pass)


def erase_member_passes(user_id: UUID) -> None:
    """Erase the guests' names and plates from the passes of `user_id` and from their entries."""
    is_issuer = Pass.created_by == user_id
    db.session.execute(update(Pass).where(is_issuer).values(guest_name="", plate=None))
    entered_pass_ids = erase_entry_guests(PassEntry.pass_id.in_(select(Pass.id).where(is_issuer)))
    for pass_id in set(filter(None, entered_pass_ids)):
        delete_notifications(get_pass_path(pass_id))
