"""Checks passes at the gate and records the entries on them."""

from datetime import datetime
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import or_

from sadyba.core.access import GUARDS, Actor
from sadyba.core.errors import ConflictError, InvalidFieldError, NotFoundError
from sadyba.core.text.normalization import normalize_code
from sadyba.core.time.clock import get_now
from sadyba.features.notifications.audiences import match_household, match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.passes import queries
from sadyba.features.passes.entries import (
    add_entry,
    claim_gate_record,
    compute_record_time,
    describe_entry,
)
from sadyba.features.passes.models import (
    EntryReason,
    Pass,
    PassEntry,
    PassRefusalReason,
    PassStatus,
    PassType,
)
from sadyba.features.passes.operations import get_pass_path, load_pass, publish_pass_change
from sadyba.features.passes.schemas import (
    PassEntryCreate,
    PassLookup,
    PassLookupResponse,
    PassResponse,
)
from sadyba.features.passes.validity import describe_refusal, find_refusal_reason


def find_pass(actor: Actor, lookup: PassLookup) -> PassResponse:
    try:
        if lookup.token:
            return queries.get_pass_by_token(actor, lookup.token)
        if lookup.code:
            return queries.get_pass_by_code(actor, normalize_code(lookup.code))
    except NotFoundError:
        raise NotFoundError("pass_not_found", _("There is no pass with this code.")) from None
    raise InvalidFieldError("code", _("Fill in this field."))


def look_up_pass(actor: Actor, lookup: PassLookup) -> PassLookupResponse:
    guest_pass = find_pass(actor, lookup)
    reason = find_refusal_reason(guest_pass, get_now(), actor.timezone)
    message = describe_refusal(guest_pass, reason, actor.timezone) if reason else None
    return PassLookupResponse(**dict(guest_pass), refusal_reason=reason, refusal_message=message)


def notify_entry(actor: Actor, guest_pass: Pass, entry: PassEntry, details: PassResponse) -> None:
    household = match_household(guest_pass.house_id, guest_pass.household_id)
    path = get_pass_path(guest_pass.id)
    if reason := entry.flag_reason:
        content = NotificationContent(
            NotificationCategory.GUESTS,
            path,
            lambda: _("Check an offline entry to house %(number)s", number=details.house_number),
            lambda: (
                f"{describe_entry(actor, entry)}. "
                f"{describe_refusal(details, reason, actor.timezone)}"
            ),
        )
        notify_users(actor.town_id, or_(household, match_roles(GUARDS)), content)
    else:
        content = NotificationContent(
            NotificationCategory.GUESTS,
            path,
            lambda: _("Your guest has arrived"),
            lambda: describe_entry(actor, entry),
        )
        notify_users(actor.town_id, household, content)


def consume_one_time_pass(
    guest_pass: Pass, entered_at: datetime, reason: PassRefusalReason | None
) -> None:
    has_ended = reason in (PassRefusalReason.USED, PassRefusalReason.REVOKED)
    if guest_pass.type is PassType.ONE_TIME and not has_ended:
        guest_pass.status = PassStatus.USED
        guest_pass.used_at = entered_at
        publish_pass_change(guest_pass)


def create_entry(actor: Actor, pass_id: UUID, fields: PassEntryCreate) -> UUID:
    """Record an entry. An offline one has already happened, so it is flagged, never refused."""
    guest_pass = load_pass(actor, pass_id, lock=True)
    claim = claim_gate_record(PassEntry, actor, fields)
    if claim.is_retry:
        return claim.record_id
    entered_at = compute_record_time(fields, fields.entered_at)
    details = queries.get_pass(actor, pass_id)
    reason = find_refusal_reason(details, entered_at, actor.timezone)
    if reason and not fields.is_offline:
        raise ConflictError(f"pass_{reason}", describe_refusal(details, reason, actor.timezone))
    entry = PassEntry(
        id=claim.record_id,
        client_id=fields.client_id,
        town_id=guest_pass.town_id,
        house_id=guest_pass.house_id,
        household_id=guest_pass.household_id,
        reason=EntryReason.PASS,
        pass_id=guest_pass.id,
        pass_type=guest_pass.type,
        guard_id=claim.guard_id,
        guest_name=guest_pass.guest_name,
        plate=guest_pass.plate,
        entered_at=entered_at,
        is_offline=fields.is_offline,
        flag_reason=reason,
    )
    add_entry(entry)
    consume_one_time_pass(guest_pass, entered_at, reason)
    notify_entry(actor, guest_pass, entry, details)
    return entry.id
