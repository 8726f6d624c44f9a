"""The notifications and socket events of a request."""

from collections.abc import Callable
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import and_

from sadyba.core.access import GUARDS, MANAGERS, Actor, Role
from sadyba.core.messaging.realtime import (
    get_household_room,
    get_role_room,
    get_user_room,
    publish_event,
)
from sadyba.core.text.formatting import format_instant
from sadyba.features.notifications.audiences import (
    Audience,
    match_household,
    match_roles,
    match_users,
)
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.service_requests.models import (
    RequestMessage,
    RequestPriority,
    RequestStatus,
    ServiceRequest,
)
from sadyba.features.service_requests.scopes import is_staff

REQUEST_ROOM_PREFIX = "request"


def get_request_path(request_id: UUID) -> str:
    return f"/requests/{request_id}"


def list_staff_rooms(request: ServiceRequest) -> list[str]:
    assignee_rooms = [get_user_room(request.assignee_id)] if request.assignee_id else []
    return [get_role_room(request.town_id, Role.MANAGER), *assignee_rooms]


def publish_request_change(request: ServiceRequest) -> None:
    reporter_room = (
        get_household_room(request.household_id)
        if request.household_id
        else get_user_room(request.user_id)
    )
    rooms = [reporter_room, *list_staff_rooms(request)]
    publish_event("request:status", rooms, requestId=request.id)


def match_reporter(request: ServiceRequest) -> Audience:
    if request.house_id and request.household_id:
        return match_household(request.house_id, request.household_id)
    return and_(match_users([request.user_id]), match_roles(GUARDS))


def match_assignee(request: ServiceRequest) -> Audience:
    """Match the assignee, or every manager if there is none."""
    return match_users([request.assignee_id]) if request.assignee_id else match_roles(MANAGERS)


def match_other_side(request: ServiceRequest, actor: Actor | None) -> Audience:
    return match_reporter(request) if actor is None or is_staff(actor) else match_assignee(request)


def send_notification(
    request: ServiceRequest,
    actor: Actor | None,
    audience: Audience,
    render_title: Callable[[], str],
    render_body: Callable[[], str] | None = None,
) -> None:
    """Notify `audience`, except `actor`."""
    content = NotificationContent(
        NotificationCategory.REQUESTS,
        get_request_path(request.id),
        render_title,
        render_body or (lambda: request.title),
    )
    notify_users(request.town_id, audience, content, except_user_id=actor.id if actor else None)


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


def describe_new_request(request: ServiceRequest, actor: Actor) -> str:
    number = request.number
    if request.priority is RequestPriority.URGENT:
        return _("Urgent request № %(number)s", number=number)
    if house := actor.house_number:
        return _("New request № %(number)s from house %(house)s", number=number, house=house)
    return _("New request № %(number)s", number=number)


def announce_request(request: ServiceRequest, actor: Actor) -> None:
    publish_request_change(request)
    send_notification(
        request, actor, match_roles(MANAGERS), lambda: describe_new_request(request, actor)
    )
    if actor.is_manager:
        send_notification(
            request,
            actor,
            match_reporter(request),
            lambda: _("Management opened request № %(number)s for you", number=request.number),
        )


def announce_status(request: ServiceRequest, actor: Actor | None) -> None:
    """`actor` is None when the request closed automatically."""
    publish_request_change(request)
    audience = match_other_side(request, actor)
    if actor and request.assignee_id and request.status is RequestStatus.CLOSED:
        audience |= match_assignee(request)
    send_notification(request, actor, audience, lambda: describe_status(request))


def announce_reopening(request: ServiceRequest, actor: Actor) -> None:
    publish_request_change(request)
    send_notification(
        request,
        actor,
        match_other_side(request, actor) | match_assignee(request),
        lambda: _("Request № %(number)s was reopened", number=request.number),
    )


def announce_assignment(request: ServiceRequest, actor: Actor, previous_id: UUID | None) -> None:
    publish_request_change(request)
    if previous_id:
        publish_event("request:status", [get_user_room(previous_id)], requestId=request.id)
    if request.assignee_id:
        send_notification(
            request,
            actor,
            match_assignee(request),
            lambda: _("Request № %(number)s is assigned to you", number=request.number),
        )


def announce_deadline(request: ServiceRequest, job: ServiceRequest, actor: Actor) -> None:
    """`job` is `request` itself, or the main request that it is linked to."""
    publish_request_change(request)
    audience = match_reporter(request)
    send_notification(
        request,
        actor,
        audience | match_assignee(request) if request.assignee_id else audience,
        lambda: _(
            "Request № %(number)s is now due on %(time)s",
            number=request.number,
            time=format_instant(job.due_at, actor.timezone),
        ),
        lambda: request.due_reason or request.title,
    )


def announce_lateness(request: ServiceRequest) -> None:
    publish_event("request:status", list_staff_rooms(request), requestId=request.id)
    send_notification(
        request,
        None,
        match_roles(MANAGERS) | match_assignee(request),
        lambda: _("Request № %(number)s is late", number=request.number),
    )


def describe_message(message: RequestMessage) -> str:
    return message.text or _("A file is attached.")


def announce_message(request: ServiceRequest, message: RequestMessage, actor: Actor) -> None:
    room = f"{REQUEST_ROOM_PREFIX}:{request.id}"
    publish_event("message:new", [room], requestId=request.id, messageId=message.id)
    publish_request_change(request)
    send_notification(
        request,
        actor,
        match_other_side(request, actor),
        lambda: _("New message in request № %(number)s", number=request.number),
        lambda: describe_message(message),
    )


def announce_internal_message(
    request: ServiceRequest, message: RequestMessage, actor: Actor
) -> None:
    """Uses the staff's own rooms, because the reporter may have joined the request's room."""
    rooms = list_staff_rooms(request)
    publish_event("message:new", rooms, requestId=request.id, messageId=message.id)
    publish_event("request:status", rooms, requestId=request.id)
    send_notification(
        request,
        actor,
        match_roles(MANAGERS) if actor.id == request.assignee_id else match_assignee(request),
        lambda: _("Staff note in request № %(number)s", number=request.number),
        lambda: describe_message(message),
    )
