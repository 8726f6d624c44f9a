from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import exists, select, update

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError
from sadyba.core.messaging.realtime import publish_event
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.entry_requests.models import EntryRequest, EntryRequestStatus
from sadyba.features.entry_requests.queries import get_entry_request
from sadyba.features.entry_requests.schemas import EntryRequestCreate, EntryRequestResponse
from sadyba.features.notifications.audiences import match_household, match_users
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import (
    NotificationContent,
    delete_notifications,
    mark_path_read,
    notify_users,
)
from sadyba.features.passes.entries import add_entry, describe_guest, erase_entry_guests
from sadyba.features.passes.models import EntryReason, PassEntry
from sadyba.features.passes.operations import get_gate_rooms
from sadyba.features.passes.queries import build_gate_scope
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_active_house


def get_request_path(request_id: UUID) -> str:
    return f"/entry-requests/{request_id}"


def load_entry_request(actor: Actor, request_id: UUID, *, lock: bool = False) -> EntryRequest:
    scope = build_gate_scope(EntryRequest, actor)
    return load_record(EntryRequest, EntryRequest.id == request_id, scope, lock=lock)


def publish_request_change(request: EntryRequest) -> None:
    publish_event("entry-request:changed", get_gate_rooms(request), entryRequestId=request.id)


def require_members(house: House) -> None:
    if not db.session.scalar(select(exists().where(User.house_id == house.id, IS_MEMBER))):
        message = _("Nobody from house %(number)s uses the app yet.", number=house.address)
        raise ConflictError("house_has_no_members", message)


def create_entry_request(actor: Actor, fields: EntryRequestCreate) -> UUID:
    claim = claim_record_id(EntryRequest, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    house = load_active_house(actor, fields.house_id)
    require_members(house)
    request = EntryRequest(
        id=claim.record_id,
        town_id=actor.town_id,
        house_id=house.id,
        household_id=house.household_id,
        guard_id=actor.id,
        guest_name=fields.guest_name,
        plate=fields.plate,
    )
    db.session.add(request)
    publish_request_change(request)
    content = NotificationContent(
        NotificationCategory.ENTRY_REQUESTS,
        get_request_path(request.id),
        lambda: _("A visitor is at the gate. Let them in?"),
        lambda: describe_guest(request.guest_name, request.plate),
    )
    notify_users(actor.town_id, match_household(house.id, house.household_id), content)
    return request.id


def describe_outcome(request: EntryRequestResponse) -> str:
    match request.status:
        case EntryRequestStatus.APPROVED:
            return _("%(name)s has already let this visitor in.", name=request.decided_by_name)
        case EntryRequestStatus.DECLINED:
            return _("%(name)s has already declined this visitor.", name=request.decided_by_name)
        case EntryRequestStatus.CANCELLED:
            return _("The guard has cancelled this request.")
        case _:
            return _("Nobody answered in time, so this request has expired.")


def require_pending(actor: Actor, request_id: UUID) -> None:
    request = get_entry_request(actor, request_id)
    if request.status is not EntryRequestStatus.PENDING:
        raise ConflictError(f"entry_request_{request.status}", describe_outcome(request))


def record_entry(request: EntryRequest) -> UUID:
    entry = PassEntry(
        town_id=request.town_id,
        house_id=request.house_id,
        household_id=request.household_id,
        reason=EntryReason.APP_APPROVAL,
        guard_id=request.guard_id,
        guest_name=request.guest_name,
        plate=request.plate,
        entered_at=request.decided_at,
    )
    return add_entry(entry)


def notify_guard(actor: Actor, request: EntryRequest) -> None:
    def render_title() -> str:
        if request.status is EntryRequestStatus.APPROVED:
            return _("House %(number)s: let the visitor in", number=actor.house_number)
        return _("House %(number)s declined the visitor", number=actor.house_number)

    content = NotificationContent(
        NotificationCategory.ENTRY_REQUESTS,
        get_request_path(request.id),
        render_title,
        lambda: describe_guest(request.guest_name, request.plate),
    )
    notify_users(actor.town_id, match_users([request.guard_id]), content)


def decide_entry_request(actor: Actor, request_id: UUID, *, approved: bool) -> None:
    request = load_entry_request(actor, request_id, lock=True)
    status = EntryRequestStatus.APPROVED if approved else EntryRequestStatus.DECLINED
    is_retry = request.decided_by == actor.id and request.status is status
    if is_retry:
        return
    require_pending(actor, request_id)
    request.status = status
    request.decided_by = actor.id
    request.decided_at = get_now()
    if approved:
        request.entry_id = record_entry(request)
    mark_path_read(actor, get_request_path(request.id))
    publish_request_change(request)
    notify_guard(actor, request)


def cancel_entry_request(actor: Actor, request_id: UUID) -> None:
    request = load_entry_request(actor, request_id, lock=True)
    if request.status is EntryRequestStatus.CANCELLED:
        return
    require_pending(actor, request_id)
    request.status = EntryRequestStatus.CANCELLED
    publish_request_change(request)


def end_unanswered_request(request: EntryRequest, entry_id: UUID) -> None:
    """Link the entry that the guard logged without an answer, and withdraw the question."""
    request.entry_id = entry_id
    if request.current_status is EntryRequestStatus.PENDING:
        request.status = EntryRequestStatus.CANCELLED
    publish_request_change(request)


def erase_member_entry_requests(user_id: UUID) -> None:
    """Erase the visitors' names and plates from the requests that `user_id` answered."""
    is_decider = EntryRequest.decided_by == user_id
    erase_entry_guests(PassEntry.id.in_(select(EntryRequest.entry_id).where(is_decider)))
    request_ids = db.session.scalars(
        update(EntryRequest)
        .where(is_decider)
        .values(guest_name="", plate=None)
        .returning(EntryRequest.id)
    )
    for request_id in request_ids.all():
        delete_notifications(get_request_path(request_id))
