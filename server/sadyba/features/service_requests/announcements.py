"""The notifications and socket events of a request."""

from collections.abc import Callable
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import MANAGERS, Actor, Role
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.features.notifications.audiences import (
    Audience,
    match_household,
    match_roles,
    match_users,
)
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.service_requests.models import RequestMessage, RequestStatus, ServiceRequest

REQUEST_ROOM_PREFIX = "request"


def get_request_path(request_id: UUID) -> str:
    return f"/requests/{request_id}"


def publish_request_change(request: ServiceRequest) -> None:
    rooms = [get_household_room(request.household_id), get_role_room(request.town_id, Role.MANAGER)]
    publish_event("request:status", rooms, requestId=request.id)


def match_other_side(request: ServiceRequest, actor: Actor | None) -> Audience:
    """Match the assignee (else all managers) for a household `actor`, otherwise the household."""
    if actor is None or actor.is_manager:
        return match_household(request.house_id, request.household_id)
    return match_users([request.assignee_id]) if request.assignee_id else match_roles(MANAGERS)


def send_notification(
    request: ServiceRequest,
    audience: Audience,
    render_title: Callable[[], str],
    render_body: Callable[[], str] | None = None,
) -> None:
    content = NotificationContent(
        NotificationCategory.REQUESTS,
        get_request_path(request.id),
        render_title,
        render_body or (lambda: request.title),
    )
    notify_users(request.town_id, audience, content)


def describe_status(request: ServiceRequest) -> str:
    number = request.number
    match request.status:
        case RequestStatus.WAITING_RESIDENT:
            return _("Request № %(number)s needs your reply", number=number)
        case RequestStatus.RESOLVED:
            return _("Request № %(number)s is resolved", number=number)
        case RequestStatus.CLOSED:
            return _("Request № %(number)s is closed", number=number)
        case _:
            return _("Request № %(number)s is in progress", number=number)


def announce_request(request: ServiceRequest, actor: Actor) -> None:
    publish_request_change(request)
    send_notification(
        request,
        match_roles(MANAGERS),
        lambda: _(
            "New request № %(number)s from house %(house)s",
            number=request.number,
            house=actor.house_number,
        ),
    )


def announce_status(request: ServiceRequest, actor: Actor | None) -> None:
    """`actor` is None when the request closed automatically."""
    publish_request_change(request)
    send_notification(request, match_other_side(request, actor), lambda: describe_status(request))


def announce_reopening(request: ServiceRequest, actor: Actor) -> None:
    publish_request_change(request)
    send_notification(
        request,
        match_other_side(request, actor),
        lambda: _("Request № %(number)s was reopened", number=request.number),
    )


def announce_assignment(request: ServiceRequest, actor: Actor) -> None:
    publish_request_change(request)
    if request.assignee_id and request.assignee_id != actor.id:
        send_notification(
            request,
            match_users([request.assignee_id]),
            lambda: _("Request № %(number)s is assigned to you", number=request.number),
        )


def announce_message(request: ServiceRequest, message: RequestMessage, actor: Actor) -> None:
    room = f"{REQUEST_ROOM_PREFIX}:{request.id}"
    publish_event("message:new", [room], requestId=request.id, messageId=message.id)
    send_notification(
        request,
        match_other_side(request, actor),
        lambda: _("New message in request № %(number)s", number=request.number),
        lambda: message.text or _("A file is attached."),
    )
