from datetime import datetime, timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select, update

from sadyba.core.access import COMMUNITY, MANAGERS, Actor, require_role
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, InvalidFieldError, NotFoundError
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.assignments import ASSIGNEES, check_assignee
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.service_orders import announcements, pricing
from sadyba.features.service_orders.models import ServiceItem, ServiceOrder, ServiceOrderStatus
from sadyba.features.service_orders.queries import load_order
from sadyba.features.service_orders.schemas import (
    ServiceItemCreate,
    ServiceItemUpdate,
    ServiceOrderCreate,
    ServiceOrderStatusUpdate,
)

MAX_LEAD_TIME = timedelta(days=365)
STATUS_ROLES = {
    ServiceOrderStatus.NEW: MANAGERS,
    ServiceOrderStatus.CONFIRMED: MANAGERS,
    ServiceOrderStatus.DONE: ASSIGNEES,
    ServiceOrderStatus.CANCELLED: COMMUNITY,
}


def load_service_item(actor: Actor, item_id: UUID) -> ServiceItem:
    if actor.role not in COMMUNITY:
        raise NotFoundError
    in_town = ServiceItem.town_id == actor.town_id
    return load_record(ServiceItem, ServiceItem.id == item_id, in_town)


def publish_service_change(actor: Actor, item_id: UUID) -> None:
    publish_event("service:changed", [get_town_room(actor.town_id)], serviceId=item_id)


def create_service_item(actor: Actor, fields: ServiceItemCreate) -> UUID:
    claim = claim_record_id(ServiceItem, actor, fields.client_id)
    if not claim.is_retry:
        columns = fields.model_dump(by_alias=False, exclude={"client_id"})
        db.session.add(ServiceItem(id=claim.record_id, town_id=actor.town_id, **columns))
        publish_service_change(actor, claim.record_id)
    return claim.record_id


def update_service_item(actor: Actor, item_id: UUID, changes: ServiceItemUpdate) -> None:
    apply_changes(load_service_item(actor, item_id), changes)
    publish_service_change(actor, item_id)


def check_slot_start(slot_start: datetime) -> None:
    if slot_start <= get_now():
        raise InvalidFieldError("slotStart", _("This time has already passed."))
    if slot_start > get_now() + MAX_LEAD_TIME:
        message = _("You can order up to %(days)s days ahead.", days=MAX_LEAD_TIME.days)
        raise InvalidFieldError("slotStart", message)


def create_service_order(actor: Actor, fields: ServiceOrderCreate) -> UUID:
    claim = claim_record_id(ServiceOrder, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    item = load_service_item(actor, fields.service_id)
    if not item.active:
        raise ConflictError("service_inactive", _("This service is no longer offered."))
    check_slot_start(fields.slot_start)
    order = ServiceOrder(
        id=claim.record_id,
        town_id=actor.town_id,
        house_id=actor.house_id,
        household_id=actor.household_id,
        user_id=actor.id,
        service_id=item.id,
        service_name=item.name,
        price=item.price,
        unit=item.unit,
        quantity=fields.quantity,
        total=pricing.calculate_total(item, fields),
        slot_start=fields.slot_start,
        comment=fields.comment,
        status=ServiceOrderStatus.NEW,
    )
    db.session.add(order)
    announcements.announce_status(actor, order)
    return order.id


def set_service_order_status(
    actor: Actor, order_id: UUID, change: ServiceOrderStatusUpdate
) -> None:
    is_completion = change.status is ServiceOrderStatus.DONE
    if is_completion:
        lock_ledger(actor.town_id)
    order = load_order(actor, order_id, lock=True)
    require_role(actor, MANAGERS if change.is_paid_on_spot else STATUS_ROLES[change.status])
    if order.status is not change.status:
        pricing.require_open_order(order)
        if change.status is ServiceOrderStatus.NEW:
            raise ConflictError("invalid_status", _("This order is already confirmed."))
        if is_completion:
            pricing.require_agreed_total(actor, order)
        order.status = change.status
        order.reason = change.reason if actor.is_manager else None
        announcements.announce_status(actor, order)
        if is_completion and not change.is_paid_on_spot:
            pricing.charge_order(actor, order)
    if is_completion and change.is_paid_on_spot:
        pricing.mark_paid_on_spot(actor, order)


def assign_service_order(actor: Actor, order_id: UUID, assignee_id: UUID | None) -> None:
    order = load_order(actor, order_id, lock=True)
    previous_id = order.assignee_id
    if previous_id == assignee_id:
        return
    pricing.require_open_order(order)
    if assignee_id:
        check_assignee(order.town_id, assignee_id)
    order.assignee_id = assignee_id
    announcements.announce_assignment(actor, order, previous_id)


def end_order_assignments(user_ids: list[UUID]) -> None:
    statement = (
        update(ServiceOrder)
        .where(ServiceOrder.is_open, ServiceOrder.assignee_id.in_(user_ids))
        .values(assignee_id=None)
    )
    for order in db.session.scalars(statement.returning(ServiceOrder)):
        announcements.publish_order_change(order)


def end_member_orders(user_ids: list[UUID]) -> None:
    """Unassign the orders of `user_ids`, and cancel those of each house that they leave empty."""
    end_order_assignments(user_ids)
    house_ids = select(User.house_id).where(User.id.in_(user_ids))
    remaining_members = select(User.id).where(
        User.house_id == ServiceOrder.house_id, IS_MEMBER, User.id.not_in(user_ids)
    )
    statement = (
        update(ServiceOrder)
        .where(
            ServiceOrder.is_open, ServiceOrder.house_id.in_(house_ids), ~remaining_members.exists()
        )
        .values(status=ServiceOrderStatus.CANCELLED, reason=None)
    )
    for order in db.session.scalars(statement.returning(ServiceOrder)):
        announcements.publish_order_change(order)


def erase_member_orders(user_id: UUID) -> None:
    db.session.execute(
        update(ServiceOrder).where(ServiceOrder.user_id == user_id).values(comment="")
    )
