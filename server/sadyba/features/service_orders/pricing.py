"""An order's total: how it is agreed, and how it reaches the house's account."""

from datetime import timedelta
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.schemas import MAX_AMOUNT_KOPECKS
from sadyba.core.text.formatting import format_money
from sadyba.core.time.months import get_period
from sadyba.features.ledger.announcements import announce_bill
from sadyba.features.ledger.charges import NewCharge, create_charges, void_charges
from sadyba.features.ledger.models import Utility
from sadyba.features.service_orders.announcements import announce_total, publish_order_change
from sadyba.features.service_orders.models import ServiceItem, ServiceOrder
from sadyba.features.service_orders.queries import load_order
from sadyba.features.service_orders.schemas import ServiceOrderCreate
from sadyba.features.towns.operations import load_house

PAYMENT_PERIOD = timedelta(days=14)


def build_price_error() -> ConflictError:
    return ConflictError("price_changed", _("The price has changed. Check the new one."))


def require_open_order(order: ServiceOrder) -> None:
    if not order.is_open:
        raise ConflictError("order_closed", _("This order is already completed or cancelled."))


def calculate_total(item: ServiceItem, fields: ServiceOrderCreate) -> int | None:
    if "expected_price" in fields.model_fields_set and fields.expected_price != item.price:
        raise build_price_error()
    if item.price is None:
        return None
    total = item.price * fields.quantity
    if total > MAX_AMOUNT_KOPECKS:
        limit = format_money(MAX_AMOUNT_KOPECKS)
        raise InvalidFieldError(
            "quantity", _("The total can't be more than %(amount)s.", amount=limit)
        )
    return total


def propose_total(actor: Actor, order_id: UUID, total: int) -> None:
    """Proposing the agreed total withdraws an earlier proposal."""
    order = load_order(actor, order_id, lock=True)
    require_open_order(order)
    if total == order.total:
        order.proposed_total = None
        publish_order_change(order)
    elif total != order.proposed_total:
        order.proposed_total = total
        announce_total(actor, order, total)


def accept_total(actor: Actor, order_id: UUID, total: int) -> None:
    order = load_order(actor, order_id, lock=True)
    if (order.total, order.proposed_total) == (total, None):
        return
    require_open_order(order)
    if total != order.proposed_total:
        raise build_price_error()
    change = AuditChange(
        "order.price_agreed",
        lambda: _(
            "The price of the order “%(name)s” was agreed: %(amount)s",
            name=order.service_name,
            amount=format_money(total),
        ),
        order.id,
        order.house_id,
        before={"total": order.total},
        after={"total": total},
    )
    record_change(actor, change)
    order.total, order.proposed_total = total, None
    announce_total(actor, order, total)


def require_agreed_total(actor: Actor, order: ServiceOrder) -> None:
    """Only a manager may complete an order that has no total, which then costs nothing."""
    if order.proposed_total is not None or (order.total is None and not actor.is_manager):
        message = _("Management has to agree this order with the household first.")
        raise ConflictError("price_not_agreed", message)


def charge_order(actor: Actor, order: ServiceOrder) -> None:
    """The caller holds the ledger's lock. The ledger audits the charge."""
    if not order.total:
        return
    charge = NewCharge(
        house=load_house(actor, order.house_id),
        household_id=order.household_id,
        amount=order.total,
        utility=Utility.OTHER,
        label=order.service_name,
        period=get_period(actor.today),
        due_date=actor.today + PAYMENT_PERIOD,
        order_id=order.id,
    )
    create_charges(actor, [charge])
    order.bill_id = charge.id
    announce_bill(charge.id, lambda: _("A bill for your order"))


def mark_paid_on_spot(actor: Actor, order: ServiceOrder) -> None:
    """Also voids the bill, if a technician completed the order first."""
    total = order.total
    if order.is_paid_on_spot or not total:
        return
    if order.bill_id:
        void_charges(actor, [order.bill_id])
    order.is_paid_on_spot, order.bill_id = True, None
    change = AuditChange(
        "order.paid_on_spot",
        lambda: _(
            "The order “%(name)s” was paid on the spot: %(amount)s",
            name=order.service_name,
            amount=format_money(total),
        ),
        order.id,
        order.house_id,
        after={"total": total},
    )
    record_change(actor, change)
    publish_order_change(order)
