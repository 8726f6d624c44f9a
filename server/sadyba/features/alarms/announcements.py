"""Tells a household and the town's staff about an incident."""

from collections.abc import Callable, Sequence
from datetime import timedelta
from functools import partial
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import exists, select

from sadyba.core.access import GUARDS, Role
from sadyba.core.db.database import db
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.alarms.models import IncidentKind, SecurityEvent, SecurityEventType
from sadyba.features.notifications.audiences import Audience, match_household, match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.notifications.pushes import silence_pushes
from sadyba.features.towns.models import House
from sadyba.integrations.push_gateway import PushStyle

# How long after the latest news of a panic the presser's phone stays silent.
OPEN_PANIC_SILENCE = timedelta(hours=6)
RESOLVED_PANIC_SILENCE = timedelta(minutes=5)


def render_title(incident: SecurityEvent, house_number: str) -> str:
    match incident.kind or incident.type:
        case IncidentKind.BURGLARY:
            return _("Burglary · House %(number)s", number=house_number)
        case IncidentKind.FIRE:
            return _("Fire · House %(number)s", number=house_number)
        case IncidentKind.GAS:
            return _("Gas leak · House %(number)s", number=house_number)
        case IncidentKind.LEAK:
            return _("Water leak · House %(number)s", number=house_number)
        case IncidentKind.MEDICAL:
            return _("Medical alert · House %(number)s", number=house_number)
        case IncidentKind.DURESS:
            return _("Duress · House %(number)s", number=house_number)
        case SecurityEventType.PANIC:
            return _("Panic · House %(number)s", number=house_number)
        case SecurityEventType.ALARM:
            return _("Alarm · House %(number)s", number=house_number)
        case SecurityEventType.TAMPER:
            return _("Tampering · House %(number)s", number=house_number)
        case _:
            return _("Hub offline · House %(number)s", number=house_number)


def render_cause(incident: SecurityEvent) -> str:
    match incident.kind or incident.type:
        case IncidentKind.FIRE:
            return _("A fire detector has gone off.")
        case IncidentKind.GAS:
            return _("A gas detector has gone off.")
        case IncidentKind.LEAK:
            return _("A water leak detector has gone off.")
        case IncidentKind.MEDICAL:
            return _("Someone needs medical help.")
        case IncidentKind.DURESS:
            return _("Silent alarm: someone may be under threat. Don't call the house.")
        case SecurityEventType.PANIC:
            return _("Someone pressed the panic button.")
        case SecurityEventType.ALARM | IncidentKind.BURGLARY:
            return _("The home alarm has gone off.")
        case SecurityEventType.TAMPER:
            return _("Someone may have opened or moved an alarm device.")
        case _:
            return _("The alarm hub has lost its connection.")


def render_description(incident: SecurityEvent) -> str:
    cause = render_cause(incident)
    return cause + " " + _("Zone %(zone)s.", zone=incident.zone) if incident.zone else cause


def build_content(incident: SecurityEvent, render_body: Callable[[], str]) -> NotificationContent:
    house = db.session.get_one(House, incident.house_id)
    return NotificationContent(
        NotificationCategory.SECURITY,
        f"/incidents/{incident.id}",
        lambda: render_title(incident, house.address),
        render_body,
    )


def match_guards_to_notify(incident: SecurityEvent) -> Audience:
    """Duress skips a guard who lives in that house, unless the town has no other guard."""
    guards = match_roles(GUARDS)
    if incident.kind is not IncidentKind.DURESS:
        return guards
    account_ids = select(User.account_id).where(User.house_id == incident.house_id, IS_MEMBER)
    other_guards = guards & User.account_id.not_in(account_ids.correlate(None))
    has_other_guard = exists().where(User.town_id == incident.town_id, IS_MEMBER, other_guards)
    return other_guards if db.session.scalar(select(has_other_guard)) else guards


def notify_guards(
    incident: SecurityEvent,
    render_body: Callable[[], str],
    push_style: PushStyle = PushStyle.URGENT,
) -> UUID:
    """Return the notification's id."""
    content = build_content(incident, render_body)
    audience = match_guards_to_notify(incident)
    return notify_users(incident.town_id, audience, content, push_style=push_style)


def list_possible_pressers(incident: SecurityEvent) -> Sequence[UUID]:
    """A hub does not say who pressed its panic button, so it may be any member of the house."""
    if incident.actor_id:
        return [incident.actor_id]
    is_in_household = match_household(incident.house_id, incident.household_id)
    return db.session.scalars(
        select(User.id).where(is_in_household, IS_MEMBER).order_by(User.id)
    ).all()


def silence_presser(incident: SecurityEvent) -> None:
    """Whoever pressed Panic may be hiding, so no push of any kind may sound on their phones."""
    if incident.type is SecurityEventType.PANIC and incident.kind is not IncidentKind.MEDICAL:
        duration = RESOLVED_PANIC_SILENCE if incident.resolved_at else OPEN_PANIC_SILENCE
        for user_id in list_possible_pressers(incident):
            silence_pushes(user_id, duration)


def notify_household(
    incident: SecurityEvent,
    render_body: Callable[[], str],
    except_user_id: UUID | None = None,
    push_style: PushStyle = PushStyle.URGENT,
) -> None:
    if incident.kind is IncidentKind.DURESS:
        return
    silence_presser(incident)
    notify_users(
        incident.town_id,
        match_household(incident.house_id, incident.household_id),
        build_content(incident, render_body),
        except_user_id=except_user_id,
        push_style=push_style,
    )


def announce_incident(incident: SecurityEvent) -> None:
    """Announce the opening of `incident`. No other announcement sounds the siren."""
    render_body = partial(render_description, incident)
    # A power cut takes every hub offline at once, and a guard could miss a panic among the pushes.
    if incident.type is SecurityEventType.OFFLINE:
        notify_household(incident, render_body, push_style=PushStyle.ORDINARY)
        return
    incident.notification_id = notify_guards(incident, render_body, PushStyle.SIREN)
    notify_household(incident, render_body, incident.actor_id, PushStyle.SIREN)


def publish_incident_change(incident: SecurityEvent) -> None:
    rooms = [
        get_role_room(incident.town_id, Role.GUARD),
        get_role_room(incident.town_id, Role.MANAGER),
    ]
    if incident.kind is not IncidentKind.DURESS:
        rooms.insert(0, get_household_room(incident.household_id))
    publish_event("incident:changed", rooms, incidentId=incident.id)
