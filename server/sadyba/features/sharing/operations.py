from datetime import datetime, timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import SQLColumnExpression, and_, select, update

from sadyba.core.access import COMMUNITY, MANAGERS, Actor, require_role
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.intervals import check_overlap
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, InvalidFieldError, NotFoundError
from sadyba.core.time.clock import get_now
from sadyba.features.files.attachments import set_attachments
from sadyba.features.files.models import AttachmentTarget
from sadyba.features.notifications.operations import delete_notifications
from sadyba.features.sharing.announcements import (
    announce_to_borrower,
    announce_to_managers,
    get_borrow_path,
    publish_item_change,
)
from sadyba.features.sharing.models import START_TOLERANCE, Borrow, BorrowStatus, SharedItem
from sadyba.features.sharing.queries import (
    build_borrow_scope,
    get_borrow,
)
from sadyba.features.sharing.schemas import (
    BorrowCreate,
    BorrowResponse,
    BorrowStatusUpdate,
    SharedItemCreate,
    SharedItemUpdate,
)

MAX_BORROW_HOURS = 72

STATUS_TRANSITIONS = {
    BorrowStatus.REQUESTED: {BorrowStatus.APPROVED, BorrowStatus.REJECTED, BorrowStatus.CANCELLED},
    BorrowStatus.APPROVED: {BorrowStatus.RETURNED, BorrowStatus.CANCELLED},
}


def load_shared_item(actor: Actor, item_id: UUID, *, lock: bool = False) -> SharedItem:
    if actor.role not in COMMUNITY:
        raise NotFoundError
    in_town = SharedItem.town_id == actor.town_id
    return load_record(SharedItem, SharedItem.id == item_id, in_town, lock=lock)


def load_borrow(actor: Actor, borrow_id: UUID, *, lock: bool = False) -> Borrow:
    scope = build_borrow_scope(actor)
    return load_record(Borrow, Borrow.id == borrow_id, scope, lock=lock)


def set_photo(actor: Actor, item: SharedItem, file_ids: list[UUID]) -> None:
    set_attachments(actor, AttachmentTarget.SHARED_ITEM, item.id, file_ids, images_only=True)


def create_shared_item(actor: Actor, fields: SharedItemCreate) -> UUID:
    claim = claim_record_id(SharedItem, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    item = SharedItem(
        id=claim.record_id,
        town_id=actor.town_id,
        kind=fields.kind,
        name=fields.name,
        rules=fields.rules,
    )
    db.session.add(item)
    set_photo(actor, item, fields.file_ids)
    publish_item_change(item)
    return item.id


def update_shared_item(actor: Actor, item_id: UUID, changes: SharedItemUpdate) -> None:
    item = load_shared_item(actor, item_id, lock=True)
    apply_changes(item, changes, exclude={"file_ids"})
    if changes.file_ids is not None:
        set_photo(actor, item, changes.file_ids)
    if not item.active:
        for borrow in cancel_borrows(Borrow.item_id == item.id, Borrow.is_upcoming):
            announce_to_borrower(borrow)
    publish_item_change(item)


def cancel_borrows(*conditions: SQLColumnExpression[bool]) -> list[Borrow]:
    statement = update(Borrow).where(*conditions).values(status=BorrowStatus.CANCELLED, reason=None)
    return list(db.session.scalars(statement.returning(Borrow)))


def check_borrow_interval(start: datetime, end: datetime) -> None:
    if end <= start:
        raise InvalidFieldError("end", _("The end must be after the start."))
    if end - start > timedelta(hours=MAX_BORROW_HOURS):
        message = _("You can borrow for at most %(hours)s hours.", hours=MAX_BORROW_HOURS)
        raise ConflictError("borrow_too_long", message, {"end": message})
    if start < get_now() - START_TOLERANCE or end <= get_now():
        raise InvalidFieldError("start", _("This time has already passed."))


def check_availability(item: SharedItem, borrow: Borrow) -> None:
    if not item.active:
        raise ConflictError("item_inactive", _("This item is no longer lent out."))
    error = ConflictError("item_taken", _("This item is already taken for part of this time."))
    check_overlap(borrow, and_(Borrow.item_id == item.id, Borrow.is_approved), error)


def create_borrow(actor: Actor, fields: BorrowCreate) -> UUID:
    claim = claim_record_id(Borrow, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    item = load_shared_item(actor, fields.item_id, lock=True)
    check_borrow_interval(fields.start, fields.end)
    borrow = Borrow(
        id=claim.record_id,
        town_id=actor.town_id,
        item_id=item.id,
        user_id=actor.id,
        start=fields.start,
        end=fields.end,
        status=BorrowStatus.REQUESTED,
        comment=fields.comment,
    )
    check_availability(item, borrow)
    db.session.add(borrow)
    announce_to_managers(borrow)
    return borrow.id


def check_transition(actor: Actor, borrow: BorrowResponse, status: BorrowStatus) -> None:
    if status not in STATUS_TRANSITIONS.get(borrow.status, ()):
        message = _("This isn't possible in the borrow's current status.")
        raise ConflictError("invalid_status", message)
    if status is BorrowStatus.CANCELLED and not borrow.can_cancel:
        message = (
            _("The item is still out. Mark it returned once it is back.")
            if actor.is_manager
            else _("This borrow has started. Ask the management to record the return.")
        )
        raise ConflictError("borrow_started", message)
    if status is BorrowStatus.RETURNED and not borrow.can_return:
        message = _("This borrow hasn't begun, so there is nothing to return. Cancel it instead.")
        raise ConflictError("borrow_not_started", message)
    if status is BorrowStatus.APPROVED and borrow.awaits_return:
        message = _("The previous borrower hasn't returned this item. Record the return first.")
        raise ConflictError("item_not_returned", message)


def set_borrow_status(actor: Actor, borrow_id: UUID, change: BorrowStatusUpdate) -> None:
    item = load_shared_item(actor, load_borrow(actor, borrow_id).item_id, lock=True)
    borrow = load_borrow(actor, borrow_id, lock=True)
    if change.status is not BorrowStatus.CANCELLED:
        require_role(actor, MANAGERS)
    # Unlike the stored row, the response accounts for the time that has passed.
    current = get_borrow(actor, borrow_id)
    if current.status is change.status:
        return
    check_transition(actor, current, change.status)
    if change.status is BorrowStatus.APPROVED:
        check_availability(item, borrow)
    if change.status is BorrowStatus.RETURNED:
        borrow.returned_at = get_now()
    borrow.status = change.status
    if actor.is_manager:
        borrow.reason = change.reason
        announce_to_borrower(borrow)
    else:
        borrow.reason = None
        announce_to_managers(borrow)


def end_member_borrows(user_ids: list[UUID]) -> None:
    """Cancel the borrows of `user_ids`, except those in use, whose return is still due."""
    for borrow in cancel_borrows(Borrow.user_id.in_(user_ids), Borrow.is_upcoming):
        publish_item_change(db.session.get_one(SharedItem, borrow.item_id))


def erase_member_borrows(user_id: UUID) -> None:
    # The managers' notifications name the borrower.
    for borrow_id in db.session.scalars(select(Borrow.id).where(Borrow.user_id == user_id)).all():
        delete_notifications(get_borrow_path(borrow_id))
    db.session.execute(update(Borrow).where(Borrow.user_id == user_id).values(comment=""))
