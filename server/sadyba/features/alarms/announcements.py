"""Tells a household and the town's staff about an incident."""

from collections.abc import Callable
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import GUARDS, Role
from sadyba.core.db.database import db
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.features.alarms.models import SecurityEvent, SecurityEventType
from sadyba.features.notifications.audiences import match_household, match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.towns.models import House


def render_title(incident_type: SecurityEventType, house_number: str) -> str:
    match incident_type:
        case SecurityEventType.PANIC:
            return _("Panic · House %(number)s", number=house_number)
        case SecurityEventType.ALARM:
            return _("Alarm · House %(number)s", number=house_number)
        case SecurityEventType.TAMPER:
            return _("Tampering · House %(number)s", number=house_number)
        case _:
            return _("Hub offline · House %(number)s", number=house_number)


def render_description(incident_type: SecurityEventType) -> str:
    match incident_type:
        case SecurityEventType.PANIC:
            return _("Someone pressed the panic button.")
        case SecurityEventType.ALARM:
            return _("The home alarm has gone off.")
        case SecurityEventType.TAMPER:
            return _("Someone may have opened or moved an alarm device.")
        case _:
            return _("The alarm hub has lost its connection.")


def build_content(incident: SecurityEvent, render_body: Callable[[], str]) -> NotificationContent:
    house = db.session.get_one(House, incident.house_id)
    return NotificationContent(
        NotificationCategory.SECURITY,
        f"/incidents/{incident.id}",
        lambda: render_title(incident.type, house.number),
        render_body,
    )


def notify_guards(incident: SecurityEvent, render_body: Callable[[], str]) -> UUID:
    """Return the notification's id."""
    return notify_users(incident.town_id, match_roles(GUARDS), build_content(incident, render_body))


def notify_household(
    incident: SecurityEvent, render_body: Callable[[], str], except_user_id: UUID | None = None
) -> None:
    notify_users(
        incident.town_id,
        match_household(incident.house_id, incident.household_id),
        build_content(incident, render_body),
        except_user_id=except_user_id,
    )


def publish_incident_change(incident: SecurityEvent) -> None:
    rooms = [
        get_household_room(incident.household_id),
        get_role_room(incident.town_id, Role.GUARD),
        get_role_room(incident.town_id, Role.MANAGER),
    ]
    publish_event("incident:changed", rooms, incidentId=incident.id)
