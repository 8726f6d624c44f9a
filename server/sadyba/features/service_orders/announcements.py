"""The socket events and notifications of service orders."""

from collections.abc import Callable

from flask_babel import gettext as _

from sadyba.core.access import MANAGERS, Actor, Role
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.core.text.formatting import format_instant
from sadyba.features.notifications.audiences import match_household, match_roles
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
    publish_event("order:changed", rooms, orderId=order.id)


def announce_order(actor: Actor, order: ServiceOrder) -> None:
    """Tell the household about a manager's change, and the managers about a household's."""

    def render_body() -> str:
        summary = f"{order.service_name}, {format_instant(order.slot_start, actor.timezone)}"
        if actor.is_manager:
            return ". ".join(filter(None, [summary, order.reason]))
        return _("House %(number)s: %(order)s", number=actor.house_number, order=summary)

    content = NotificationContent(
        NotificationCategory.ORDERS, f"/orders/{order.id}", STATUS_TITLES[order.status], render_body
    )
    household = match_household(order.house_id, order.household_id)
    notify_users(order.town_id, household if actor.is_manager else match_roles(MANAGERS), content)
    publish_order_change(order)
