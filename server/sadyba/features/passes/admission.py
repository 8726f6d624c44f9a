"""Checks passes at the gate and records entries."""

from datetime import datetime, timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import or_

from sadyba.core.access import GUARDS, Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.errors import ConflictError, InvalidFieldError, NotFoundError
from sadyba.core.text.formatting import format_instant
from sadyba.core.text.normalization import normalize_code
from sadyba.core.time.clock import get_now
from sadyba.features.notifications.audiences import match_household, match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.passes import queries
from sadyba.features.passes.models import Pass, PassEntry, PassRefusalReason, PassStatus, PassType
from sadyba.features.passes.operations import get_pass_path, load_pass, publish_pass_change
from sadyba.features.passes.schemas import PassEntryCreate, PassLookup, PassLookupResponse


def describe_refusal(actor: Actor, validity: PassLookupResponse) -> str:
    """Explain `validity.refusal_reason`, which must not be None."""

    def format_time(instant: datetime) -> str:
        return format_instant(instant, actor.timezone)

    if validity.used_at:
        return _("This pass was already used on %(time)s.", time=format_time(validity.used_at))
    if validity.revoked_at:
        return _("This pass was revoked on %(time)s.", time=format_time(validity.revoked_at))
    if validity.valid_to and validity.refusal_reason is PassRefusalReason.EXPIRED:
        last_valid_instant = validity.valid_to - timedelta(microseconds=1)
        return _("This pass expired on %(time)s.", time=format_time(last_valid_instant))
    return _("This pass isn't valid until %(time)s.", time=format_time(validity.valid_from))


def find_pass(actor: Actor, lookup: PassLookup) -> PassLookupResponse:
    try:
        if lookup.token:
            return queries.get_pass_by_token(actor, lookup.token)
        if lookup.code:
            return queries.get_pass_by_code(actor, normalize_code(lookup.code))
    except NotFoundError:
        raise NotFoundError("pass_not_found", _("There is no pass with this code.")) from None
    raise InvalidFieldError("code", _("Fill in this field."))


def look_up_pass(actor: Actor, lookup: PassLookup) -> PassLookupResponse:
    validity = find_pass(actor, lookup)
    if validity.refusal_reason:
        validity.refusal_message = describe_refusal(actor, validity)
    return validity


def compute_entry_time(fields: PassEntryCreate) -> datetime:
    """Use the phone's time only for an offline entry, and never one in the future."""
    now = get_now()
    return min(fields.entered_at, now) if fields.is_offline and fields.entered_at else now


def describe_guest(guest_name: str, plate: str | None) -> str:
    return f"{guest_name} ({plate})" if plate else guest_name


def describe_entry(actor: Actor, entry: PassEntry) -> str:
    guest = describe_guest(entry.guest_name, entry.plate)
    return f"{guest} · {format_instant(entry.entered_at, actor.timezone)}"


def notify_entry(actor: Actor, entry: PassEntry, validity: PassLookupResponse) -> None:
    household = match_household(entry.house_id, entry.household_id)
    path = get_pass_path(validity.id)
    if entry.flag_reason is None:
        content = NotificationContent(
            NotificationCategory.GUESTS,
            path,
            lambda: _("Your guest has arrived"),
            lambda: describe_entry(actor, entry),
        )
        notify_users(actor.town_id, household, content)
    else:
        content = NotificationContent(
            NotificationCategory.GUESTS,
            path,
            lambda: _("Check an offline entry to house %(number)s", number=validity.house_number),
            lambda: f"{describe_entry(actor, entry)}. {describe_refusal(actor, validity)}",
        )
        notify_users(actor.town_id, or_(household, match_roles(GUARDS)), content)


def consume_one_time_pass(guest_pass: Pass, entered_at: datetime) -> None:
    is_unused = guest_pass.status in (PassStatus.ACTIVE, PassStatus.EXPIRED)
    if guest_pass.type is PassType.ONE_TIME and is_unused:
        guest_pass.status = PassStatus.USED
        guest_pass.used_at = entered_at


def create_entry(actor: Actor, pass_id: UUID, fields: PassEntryCreate) -> UUID:
    """Record an entry. An offline one has already happened, so it is flagged, never refused."""
    guest_pass = load_pass(actor, pass_id, lock=True)
    claim = claim_record_id(PassEntry, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    entered_at = compute_entry_time(fields)
    validity = queries.get_pass_validity(actor, pass_id, entered_at)
    if validity.refusal_reason and not fields.is_offline:
        raise ConflictError(f"pass_{validity.refusal_reason}", describe_refusal(actor, validity))
    entry = PassEntry(
        id=claim.record_id,
        town_id=guest_pass.town_id,
        house_id=guest_pass.house_id,
        household_id=guest_pass.household_id,
        pass_id=guest_pass.id,
        pass_type=guest_pass.type,
        guard_id=actor.id,
        guest_name=guest_pass.guest_name,
        plate=guest_pass.plate,
        entered_at=entered_at,
        is_offline=fields.is_offline,
        flag_reason=validity.refusal_reason,
    )
    db.session.add(entry)
    consume_one_time_pass(guest_pass, entered_at)
    publish_pass_change(guest_pass)
    notify_entry(actor, entry, validity)
    return entry.id
