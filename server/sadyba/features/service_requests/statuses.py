"""Status changes, and their effect on the deadline and on linked requests."""

from datetime import timedelta
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import Actor, Role
from sadyba.core.db.database import db
from sadyba.core.errors import ConflictError, ForbiddenError
from sadyba.core.time.clock import get_now
from sadyba.features.service_requests import announcements
from sadyba.features.service_requests.jobs import (
    hand_over_job,
    load_linked_requests,
    unlink_request,
)
from sadyba.features.service_requests.models import (
    RequestStatus,
    RequestStatusChange,
    ServiceRequest,
)
from sadyba.features.service_requests.scopes import is_staff, load_request
from sadyba.features.service_requests.transitions import OPEN_STATUSES, get_allowed_statuses

REOPENING_PERIOD = timedelta(days=7)


def reject_closed_request(request: ServiceRequest) -> None:
    if request.is_closed:
        raise ConflictError(
            "request_closed", _("This request is closed. A new one is needed to continue.")
        )


def require_open_request(request: ServiceRequest) -> None:
    reject_closed_request(request)
    if request.status not in OPEN_STATUSES:
        raise ConflictError("request_resolved", _("This request is already resolved."))


def reject_linked_request(request: ServiceRequest) -> None:
    if request.parent_id:
        message = _("This request is part of a shared job. Change its main request instead.")
        raise ConflictError("request_linked", message)


def record_activity(request: ServiceRequest, actor: Actor) -> None:
    """Record a message or status change by `actor`, and which side has to answer next.

    A resolved request does not close by itself while the reporter awaits an answer.
    """
    now = request.updated_at = get_now()
    if is_staff(actor):
        request.answered_message_count = request.household_message_count
    if is_staff(actor) or request.status is RequestStatus.CLOSED:
        request.unanswered_since = None
    else:
        request.unanswered_since = request.unanswered_since or now
    if request.status is RequestStatus.RESOLVED:
        closes_at = request.closes_at or now + REOPENING_PERIOD
        request.closes_at = None if request.unanswered_since else closes_at


def set_status(request: ServiceRequest, actor: Actor, status: RequestStatus) -> None:
    now = get_now()
    if request.paused_at:
        request.due_at += now - request.paused_at
    request.paused_at = now if status is RequestStatus.WAITING_RESIDENT else None
    request.status = status
    request.closes_at = now if status is RequestStatus.CLOSED else None
    if status is not RequestStatus.CLOSED:
        request.resolved_at = now if status is RequestStatus.RESOLVED else None
        db.session.add(RequestStatusChange(request_id=request.id, status=status, created_at=now))
    record_activity(request, actor)


def check_transition(role: Role, request: ServiceRequest, status: RequestStatus) -> None:
    reject_closed_request(request)
    if status not in get_allowed_statuses(Role.MANAGER, request.status):
        raise ConflictError("invalid_transition", _("The request can't move to this status now."))
    if status not in get_allowed_statuses(role, request.status):
        raise ForbiddenError("manager_only", _("Only the management company can set this status."))


def change_status(request: ServiceRequest, actor: Actor, status: RequestStatus) -> None:
    """The caller has locked `request`."""
    if status is request.current_status:
        return
    check_transition(actor.role, request, status)
    is_reopening = request.status is RequestStatus.RESOLVED and status in OPEN_STATUSES
    set_status(request, actor, status)
    if is_reopening:
        unlink_request(request)
        announcements.announce_reopening(request, actor)
        return
    announcements.announce_status(request, actor)
    if status is RequestStatus.RESOLVED:
        for linked_request in load_linked_requests(request):
            change_status(linked_request, actor, status)
    elif status is RequestStatus.CLOSED:
        hand_over_job(request)


def update_status(actor: Actor, request_id: UUID, status: RequestStatus) -> None:
    change_status(load_request(actor, request_id, lock=True), actor, status)
