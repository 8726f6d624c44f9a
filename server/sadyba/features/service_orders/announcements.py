"""The socket events and notifications of service orders."""

from collections.abc import Callable
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import MANAGERS, Actor, Role
from sadyba.core.messaging.realtime import (
    get_household_room,
    get_role_room,
    get_user_room,
    publish_event,
)
from sadyba.core.text.formatting import format_instant, format_money
from sadyba.features.notifications.audiences import (
    Audience,
    match_household,
    match_roles,
    match_users,
)
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.service_orders.models import ServiceOrder, ServiceOrderStatus

STATUS_TITLES: dict[ServiceOrderStatus, Callable[[], str]] = {
    ServiceOrderStatus.NEW: lambda: _("New order"),
    ServiceOrderStatus.CONFIRMED: lambda: _("Order confirmed"),
    ServiceOrderStatus.DONE: lambda: _("Order completed"),
    ServiceOrderStatus.CANCELLED: lambda: _("Order cancelled"),
}


def publish_order_change(order: ServiceOrder) -> None:
    rooms = [get_household_room(order.household_id), get_role_room(order.town_id, Role.MANAGER)]
    if order.assignee_id:
        rooms.append(get_user_room(order.assignee_id))
    publish_event("order:changed", rooms, orderId=order.id)


def send_notification(
    order: ServiceOrder,
    actor: Actor | None,
    audience: Audience,
    render_title: Callable[[], str],
    render_body: Callable[[], str],
) -> None:
    """Notify `audience`, except `actor`."""
    path = f"/orders/{order.id}"
    content = NotificationContent(NotificationCategory.ORDERS, path, render_title, render_body)
    notify_users(order.town_id, audience, content, except_user_id=actor.id if actor else None)


def describe_order(actor: Actor, order: ServiceOrder) -> str:
    summary = f"{order.service_name}, {format_instant(order.slot_start, actor.timezone)}"
    if actor.house_number:
        return _("House %(number)s: %(order)s", number=actor.house_number, order=summary)
    return summary


def match_other_side(actor: Actor, order: ServiceOrder) -> Audience:
    household = match_household(order.house_id, order.household_id)
    return match_roles(MANAGERS) if actor.house_id else household


def announce_status(actor: Actor, order: ServiceOrder) -> None:
    publish_order_change(order)
    render_title = STATUS_TITLES[order.status]
    send_notification(
        order,
        actor,
        match_other_side(actor, order),
        render_title,
        lambda: ". ".join(filter(None, [describe_order(actor, order), order.reason])),
    )
    if order.assignee_id and order.status is ServiceOrderStatus.CANCELLED:
        technician = match_users([order.assignee_id]) & ~match_roles(MANAGERS)
        send_notification(
            order, actor, technician, render_title, lambda: describe_order(actor, order)
        )


def announce_assignment(actor: Actor, order: ServiceOrder, previous_id: UUID | None) -> None:
    publish_order_change(order)
    if previous_id:
        publish_event("order:changed", [get_user_room(previous_id)], orderId=order.id)
    if order.assignee_id:
        send_notification(
            order,
            actor,
            match_users([order.assignee_id]),
            lambda: _("An order is assigned to you"),
            lambda: describe_order(actor, order),
        )


def announce_total(actor: Actor, order: ServiceOrder, total: int) -> None:
    """Announce a manager's proposal, or the household's acceptance of it."""

    def render_title() -> str:
        if actor.is_manager:
            return _("A price awaits your agreement: %(amount)s", amount=format_money(total))
        return _("Price accepted: %(amount)s", amount=format_money(total))

    publish_order_change(order)
    audience = match_other_side(actor, order)
    send_notification(order, actor, audience, render_title, lambda: describe_order(actor, order))


def announce_lateness(order: ServiceOrder) -> None:
    publish_order_change(order)
    send_notification(
        order,
        None,
        match_roles(MANAGERS),
        lambda: _("An order is late"),
        lambda: order.service_name,
    )
